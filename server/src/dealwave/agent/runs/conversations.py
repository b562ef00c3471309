"""A user's history of conversations."""

from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.dialects.postgresql import insert

from dealwave.accounts.models import User
from dealwave.accounts.permissions import require_member
from dealwave.agent.models import (
    ACTIVE_STATES,
    PROPOSAL_LIFETIME,
    Action,
    ActionStatus,
    Conversation,
    Run,
    RunState,
)
from dealwave.agent.runs.publishing import end_run, publish_deletion
from dealwave.agent.runs.scope import select_active_runs
from dealwave.agent.schemas import AgentConversation, AgentConversationPage
from dealwave.core.clock import get_current_time
from dealwave.core.database import DatabaseSession
from dealwave.core.errors import NotFoundError
from dealwave.core.pagination import Keyset, PageQuery

LATEST_FIRST = Keyset([Conversation.updated_at, Conversation.id])


async def lock_conversation(
    session: DatabaseSession, *, user: User, conversation_id: UUID
) -> Conversation:
    conversation = await session.get(Conversation, conversation_id, with_for_update=True)
    if conversation is None or conversation.user_id != user.id:
        raise NotFoundError(f"agent conversation {conversation_id} not found")
    return conversation


async def open_conversation(session: DatabaseSession, *, user: User, conversation_id: UUID) -> None:
    """Create or lock the conversation, and move it to the top of the history."""
    creation = insert(Conversation).values(id=conversation_id, user_id=user.id)
    await session.execute(creation.on_conflict_do_nothing())
    conversation = await lock_conversation(session, user=user, conversation_id=conversation_id)
    conversation.updated_at = get_current_time()


async def list_conversations(
    session: DatabaseSession, *, user: User, query: PageQuery
) -> AgentConversationPage:
    require_member(user)
    is_own_run = Run.conversation_id == Conversation.id
    title = select(Run.prompt).where(is_own_run, Run.prompt != "").order_by(Run.created_at).limit(1)
    pending_action_count = (
        select(func.count())
        .join_from(Action, Run)
        .where(is_own_run, Action.status == ActionStatus.PENDING)
        .where(Action.created_at > get_current_time() - PROPOSAL_LIFETIME)
    )
    statement = select(
        Conversation.id,
        Conversation.updated_at,
        title.label("title"),
        select(func.count()).where(is_own_run).label("run_count"),
        pending_action_count.label("pending_action_count"),
        exists().where(is_own_run, Run.state.in_(ACTIVE_STATES)).label("is_active"),
    ).where(Conversation.user_id == user.id, exists().where(is_own_run))
    result = await session.execute(LATEST_FIRST.select_page(statement, query))
    rows, next_cursor = LATEST_FIRST.split_page(result.all(), query)
    items = [AgentConversation.model_validate(row) for row in rows]
    return AgentConversationPage(items=items, next_cursor=next_cursor)


async def delete_conversation(
    session: DatabaseSession, *, user: User, conversation_id: UUID
) -> None:
    conversation = await lock_conversation(session, user=user, conversation_id=conversation_id)
    active_runs = select_active_runs(user).where(Run.conversation_id == conversation_id)
    for run in await session.scalars(active_runs.order_by(Run.id).with_for_update()):
        await end_run(session, run, RunState.CANCELLED)
    run_ids = (
        await session.scalars(select(Run.id).filter_by(conversation_id=conversation_id))
    ).all()
    publish_deletion(session, user_id=user.id, conversation_id=conversation_id, run_ids=run_ids)
    await session.flush()
    await session.delete(conversation)

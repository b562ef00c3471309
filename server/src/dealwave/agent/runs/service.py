"""Starting, reading and cancelling runs."""

from uuid import UUID

from sqlalchemy import exists, func, select

from dealwave.accounts.consent import require_ai_consent
from dealwave.accounts.models import User
from dealwave.accounts.permissions import require_member
from dealwave.agent.models import ACTIVE_STATES, Action, ActionStatus, Run, RunState
from dealwave.agent.runs.conversations import open_conversation
from dealwave.agent.runs.publishing import end_run, load_run_items, publish_deletion
from dealwave.agent.runs.scope import get_run, select_active_runs, select_visible_runs
from dealwave.agent.schemas import AgentRun, AgentRunCreate, AgentRunPage, AgentRunQuery
from dealwave.core.database import DatabaseSession
from dealwave.core.errors import RateLimitError
from dealwave.core.jobs import enqueue_job
from dealwave.core.pagination import Keyset
from dealwave.media.models import FilePurpose
from dealwave.media.service import claim_upload

MAX_ACTIVE_RUN_COUNT = 10
NEWEST_FIRST = Keyset([Run.created_at, Run.id])


async def get_run_item(session: DatabaseSession, *, user: User, run_id: UUID) -> AgentRun:
    [item] = await load_run_items(session, [await get_run(session, user=user, run_id=run_id)])
    return item


async def list_runs(session: DatabaseSession, *, user: User, query: AgentRunQuery) -> AgentRunPage:
    require_member(user)
    statement = select_visible_runs(user)
    if query.conversation_id is not None:
        statement = statement.where(Run.conversation_id == query.conversation_id)
    result = await session.scalars(NEWEST_FIRST.select_page(statement, query))
    runs, next_cursor = NEWEST_FIRST.split_page(result.all(), query)
    return AgentRunPage(items=await load_run_items(session, runs), next_cursor=next_cursor)


async def cancel_run(session: DatabaseSession, *, user: User, run_id: UUID) -> AgentRun:
    run = await get_run(session, user=user, run_id=run_id, for_update=True)
    if run.state in ACTIVE_STATES:
        await end_run(session, run, RunState.CANCELLED)
    return await get_run_item(session, user=user, run_id=run_id)


async def cancel_active_runs(session: DatabaseSession, *, user: User) -> None:
    for run in await session.scalars(select_active_runs(user).order_by(Run.id).with_for_update()):
        await end_run(session, run, RunState.CANCELLED)


async def discard_run(session: DatabaseSession, *, user: User, run_id: UUID) -> None:
    """Delete a replaced run, unless it is the record of a confirmed change."""
    run = await get_run(session, user=user, run_id=run_id, for_update=True)
    if run.state in ACTIVE_STATES:
        await end_run(session, run, RunState.CANCELLED)
    is_applied = exists().where(Action.run_id == run_id, Action.status == ActionStatus.CONFIRMED)
    if not await session.scalar(select(is_applied)):
        await session.delete(run)
        publish_deletion(
            session, user_id=user.id, conversation_id=run.conversation_id, run_ids=[run_id]
        )


async def create_run(session: DatabaseSession, *, user: User, request: AgentRunCreate) -> AgentRun:
    require_member(user)
    await require_ai_consent(session, user_id=user.id)
    await open_conversation(session, user=user, conversation_id=request.conversation_id)
    if await session.get(Run, request.id):
        return await get_run_item(session, user=user, run_id=request.id)
    if request.replaces_run_id is not None:
        await discard_run(session, user=user, run_id=request.replaces_run_id)
    active_counts = await session.scalars(select_active_runs(user).with_only_columns(func.count()))
    if active_counts.one() >= MAX_ACTIVE_RUN_COUNT:
        raise RateLimitError(
            f"a user can have at most {MAX_ACTIVE_RUN_COUNT} active runs", code="too_many_runs"
        )
    if request.voice_upload_id is not None:
        await claim_upload(
            session, user=user, upload_id=request.voice_upload_id, purpose=FilePurpose.VOICE_NOTE
        )

    run = Run(
        id=request.id,
        user_id=user.id,
        conversation_id=request.conversation_id,
        prompt=request.prompt or "",
        is_voice=request.voice_upload_id is not None,
        voice_file_id=request.voice_upload_id,
    )
    session.add(run)
    enqueue_job(session, "agent.execute_run", run_id=run.id)
    return await get_run_item(session, user=user, run_id=run.id)

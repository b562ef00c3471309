"""Runs as the API presents them, and their events."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from dealwave.agent.events import (
    AgentActionUpdatedEvent,
    AgentRunDoneEvent,
    AgentRunsDeletedEvent,
    AgentThreadUpdatedEvent,
)
from dealwave.agent.models import Action, ActionStatus, Run, RunState
from dealwave.agent.schemas import AgentRun, AgentRunFields, ProposedAction
from dealwave.applications.models import Application
from dealwave.core.database import DatabaseSession
from dealwave.core.events import publish_event
from dealwave.media.service import delete_files
from dealwave.media.urls import build_image_url

RunEvent = AgentThreadUpdatedEvent | AgentRunDoneEvent | AgentActionUpdatedEvent


def build_action_item(action: Action, logo_url: str | None) -> ProposedAction:
    return ProposedAction(
        id=action.id,
        run_id=action.run_id,
        kind=action.payload["kind"],
        payload=action.payload,
        status=ActionStatus.REJECTED if action.is_expired else action.status,
        logo_url=logo_url,
        expires_at=action.expires_at,
        is_expired=action.is_expired,
    )


async def load_run_items(session: DatabaseSession, runs: Sequence[Run]) -> list[AgentRun]:
    actions_by_run: defaultdict[UUID, list[ProposedAction]] = defaultdict(list)
    if done_run_ids := [run.id for run in runs if run.state is RunState.DONE]:
        statement = (
            select(Action, Application.logo_id)
            .join_from(Action, Application)
            .where(Action.run_id.in_(done_run_ids))
            .order_by(Action.position)
        )
        for action, logo_id in await session.execute(statement):
            logo_url = build_image_url(session.settings, logo_id)
            actions_by_run[action.run_id].append(build_action_item(action, logo_url))
    return [
        AgentRun(**dict(AgentRunFields.model_validate(run)), actions=actions_by_run[run.id])
        for run in runs
    ]


async def publish_run(
    session: DatabaseSession, run: Run, event_type: type[RunEvent] = AgentThreadUpdatedEvent
) -> AgentRun:
    """Increment the version of the locked `run` and send it to its user."""
    run.version += 1
    [item] = await load_run_items(session, [run])
    publish_event(session, event_type(run=item), audience="user", audience_id=run.user_id)
    return item


def publish_deletion(
    session: DatabaseSession, *, user_id: UUID, conversation_id: UUID, run_ids: Sequence[UUID]
) -> None:
    event = AgentRunsDeletedEvent(conversation_id=conversation_id, run_ids=run_ids)
    publish_event(session, event, audience="user", audience_id=user_id)


async def end_run(session: DatabaseSession, run: Run, state: RunState) -> None:
    run.state = state
    if run.voice_file_id is not None:
        await delete_files(session, file_ids=[run.voice_file_id])
    await publish_run(session, run, AgentRunDoneEvent)

"""An update carries the whole run, so a client that missed one is correct after the next."""

from typing import Literal
from uuid import UUID

from dealwave.agent.schemas import AgentRun
from dealwave.core.events import Event


class AgentThreadUpdatedEvent(Event):
    type: Literal["agent.thread.updated"] = "agent.thread.updated"
    run: AgentRun


class AgentRunDoneEvent(Event):
    """The run is done, failed or cancelled."""

    type: Literal["agent.run.done"] = "agent.run.done"
    run: AgentRun


class AgentActionUpdatedEvent(Event):
    type: Literal["agent.action.updated"] = "agent.action.updated"
    run: AgentRun


class AgentRunsDeletedEvent(Event):
    """A run was replaced, or its conversation deleted."""

    type: Literal["agent.runs.deleted"] = "agent.runs.deleted"
    conversation_id: UUID
    run_ids: list[UUID]

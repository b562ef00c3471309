from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from dealwave.core.clock import get_current_time
from dealwave.core.models import Entity, JsonObject

PROPOSAL_LIFETIME = timedelta(hours=24)


class RunState(StrEnum):
    PLANNING = "planning"
    RUNNING = "running"
    DONE = "done"
    FAILED = "failed"
    CANCELLED = "cancelled"


ACTIVE_STATES = (RunState.PLANNING, RunState.RUNNING)


class ActionKind(StrEnum):
    MOVE_STAGE = "move_stage"
    SET_LEAD = "set_lead"
    REQUEST_DOCUMENT = "request_document"


class ActionStatus(StrEnum):
    PENDING = "pending"
    CONFIRMED = "confirmed"
    REJECTED = "rejected"


class Conversation(Entity):
    __tablename__ = "agent_conversations"
    __table_args__ = (Index(None, "user_id", "updated_at", "id"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)


class Run(Entity):
    """One prompt and its answer. Every change locks the row and ends with `publish_run`."""

    __tablename__ = "agent_runs"
    __table_args__ = (
        Index(None, "conversation_id", "created_at", "id"),
        Index(None, "user_id", postgresql_where=text("state IN ('planning', 'running')")),
    )

    version: Mapped[int] = mapped_column(default=1)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("agent_conversations.id", ondelete="CASCADE")
    )
    # Empty until a voice prompt is transcribed.
    prompt: Mapped[str]
    is_voice: Mapped[bool]
    # The file is deleted when the run ends.
    voice_file_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("stored_files.id", ondelete="SET NULL"), index=True
    )
    state: Mapped[RunState] = mapped_column(default=RunState.PLANNING)
    # Each is an `AgentThread`.
    threads: Mapped[list[JsonObject]] = mapped_column(default=list)
    answer_markdown: Mapped[str | None]
    suggestions: Mapped[list[str]] = mapped_column(default=list)
    # Each is a `CallRecord`.
    call_records: Mapped[list[JsonObject]] = mapped_column(default=list)
    error_code: Mapped[str | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    # Renewed for as long as a worker executes the run.
    heartbeat_at: Mapped[datetime] = mapped_column(default=get_current_time)


class Action(Entity):
    """A change that the agent proposed. `id` is also the idempotency key of that change."""

    __tablename__ = "agent_actions"
    __table_args__ = (Index(None, "created_at", postgresql_where=text("status = 'pending'")),)

    run_id: Mapped[UUID] = mapped_column(
        ForeignKey("agent_runs.id", ondelete="CASCADE"), index=True
    )
    application_id: Mapped[UUID] = mapped_column(
        ForeignKey("applications.id", ondelete="CASCADE"), index=True
    )
    position: Mapped[int]
    # An `ActionPayload`.
    payload: Mapped[JsonObject]
    status: Mapped[ActionStatus] = mapped_column(default=ActionStatus.PENDING)
    # Null unless the user confirmed or rejected it.
    decided_at: Mapped[datetime | None]

    @property
    def expires_at(self) -> datetime:
        return self.created_at + PROPOSAL_LIFETIME

    @property
    def is_expired(self) -> bool:
        return self.decided_at is None and get_current_time() >= self.expires_at

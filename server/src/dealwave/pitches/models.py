from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dealwave.core.clock import get_current_time
from dealwave.core.models import Entity, JsonObject


class PitchState(StrEnum):
    """`PUBLISHED` is never stored: it is how the API reports a ready pitch with publications."""

    QUEUED = "queued"
    GENERATING = "generating"
    READY = "ready"
    FAILED = "failed"
    PUBLISHED = "published"


PENDING_STATES = (PitchState.QUEUED, PitchState.GENERATING)


class PitchStep(StrEnum):
    WEBSITE = "website"
    STORYBOARD = "storyboard"
    RENDER = "render"
    VERIFY = "verify"


class PitchFailure(StrEnum):
    CONSENT_WITHDRAWN = "consent_withdrawn"
    INVALID_DURATION = "invalid_duration"
    INTERRUPTED = "interrupted"
    RENDER_FAILED = "render_failed"


class PitchPublication(Entity):
    """Shows a pitch to the fund of one application."""

    __tablename__ = "pitch_publications"
    __table_args__ = (Index(None, "fund_id", "created_at"),)

    pitch_id: Mapped[UUID] = mapped_column(
        ForeignKey("pitch_videos.id", ondelete="CASCADE"), index=True
    )
    application_id: Mapped[UUID] = mapped_column(
        ForeignKey("applications.id", ondelete="CASCADE"), unique=True
    )
    fund_id: Mapped[UUID]


class PitchVideo(Entity):
    """One attempt. It belongs to the startup, so it outlives the application it was made from."""

    __tablename__ = "pitch_videos"

    startup_id: Mapped[UUID] = mapped_column(
        ForeignKey("startups.id", ondelete="CASCADE"), index=True
    )
    application_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("applications.id", ondelete="SET NULL"), index=True
    )
    requested_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    attempt_no: Mapped[int]
    # The `ApplicationFacts` at the time of the request.
    facts: Mapped[JsonObject]
    website: Mapped[str]
    logo_id: Mapped[UUID | None] = mapped_column(ForeignKey("stored_files.id", ondelete="SET NULL"))

    state: Mapped[PitchState] = mapped_column(default=PitchState.QUEUED, index=True)
    step: Mapped[PitchStep | None]
    render_progress: Mapped[float] = mapped_column(default=0)
    run_count: Mapped[int] = mapped_column(default=0)
    heartbeat_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # Names the storage directory. Each run sets its own, which also fences off an earlier run.
    playback_id: Mapped[UUID | None]
    duration_sec: Mapped[float | None]
    is_website_used: Mapped[bool] = mapped_column(default=False)
    error: Mapped[PitchFailure | None]

    publications: Mapped[list[PitchPublication]] = relationship(lazy="selectin", viewonly=True)


class PitchCredit(Entity):
    """One paid attempt."""

    __tablename__ = "pitch_credits"

    startup_id: Mapped[UUID] = mapped_column(
        ForeignKey("startups.id", ondelete="CASCADE"), index=True
    )

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Double, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from dealwave.core.clock import get_current_time
from dealwave.core.models import Base, Entity, JsonObject

# Two hours, and the padding that encoders add to each segment.
MAX_RECORDING_SEC = 2 * 3600 + 50


class RecordingState(StrEnum):
    PROCESSING = "processing"
    # The audio is playable, and transcription waits for a member's AI consent.
    UNTRANSCRIBED = "untranscribed"
    READY = "ready"
    FAILED = "failed"


class RecordingFailure(StrEnum):
    AUDIO_UNREADABLE = "audio_unreadable"
    AUDIO_TOO_LONG = "audio_too_long"
    TRANSCRIPTION_UNAVAILABLE = "transcription_unavailable"
    ATTEMPTS_EXHAUSTED = "attempts_exhausted"


class Recording(Entity):
    """One member's recording. It outlives its meeting and its application."""

    __tablename__ = "recordings"
    __table_args__ = (
        Index(None, "fund_id", "started_at", "id"),
        Index(None, "application_id", "started_at"),
        Index(None, "progressed_at", postgresql_where=text("state = 'processing'")),
    )

    fund_id: Mapped[UUID] = mapped_column(ForeignKey("funds.id"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    meeting_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("meetings.id", ondelete="SET NULL"), index=True
    )
    application_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("applications.id", ondelete="SET NULL")
    )
    title: Mapped[str]
    notes: Mapped[str] = mapped_column(default="")
    started_at: Mapped[datetime]
    # The phone's estimate until the audio is decoded.
    duration_sec: Mapped[float]
    # Stored files, in the order in which they were recorded.
    segment_file_ids: Mapped[list[UUID]] = mapped_column(default=list)

    state: Mapped[RecordingState] = mapped_column(default=RecordingState.PROCESSING)
    failure: Mapped[RecordingFailure | None]
    # Started attempts of the current processing step.
    attempt_count: Mapped[int] = mapped_column(default=0)
    progressed_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # The member whose consent covers the transcription; null means the author.
    requester_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    requested_at: Mapped[datetime] = mapped_column(default=get_current_time)

    # Both are empty until the audio is decoded.
    levels: Mapped[list[float]] = mapped_column(ARRAY(Double), default=list)
    chunk_ends_sec: Mapped[list[float]] = mapped_column(ARRAY(Double), default=list)
    unreadable_segment_count: Mapped[int] = mapped_column(default=0)
    transcribed_sec: Mapped[float] = mapped_column(default=0)
    is_draft: Mapped[bool] = mapped_column(default=False)
    # A `RecordingSummary`; null unless the recording is ready and contains speech.
    summary: Mapped[JsonObject | None]

    @property
    def is_playable(self) -> bool:
        return bool(self.chunk_ends_sec)

    @property
    def playback_directory_id(self) -> UUID:
        return self.segment_file_ids[0]

    @property
    def progress(self) -> float:
        return self.transcribed_sec / self.duration_sec if self.transcribed_sec else 0

    @property
    def consenting_user_id(self) -> UUID:
        return self.requester_id or self.author_id


class TranscriptLine(Base):
    __tablename__ = "transcript_lines"

    recording_id: Mapped[UUID] = mapped_column(
        ForeignKey("recordings.id", ondelete="CASCADE"), primary_key=True
    )
    start_sec: Mapped[float] = mapped_column(primary_key=True)
    text: Mapped[str]

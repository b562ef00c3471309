from datetime import datetime
from uuid import UUID

from pydantic import AwareDatetime, Field

from dealwave.applications.schemas import ApplicationCard
from dealwave.core.pagination import Page, PageQuery
from dealwave.core.schemas import MAX_TEXT_LENGTH, Name, Schema
from dealwave.recordings.models import RecordingFailure, RecordingState
from dealwave.recordings.summaries import RecordingSummary, TimedText

MAX_SEGMENT_COUNT = 2000


class RecordingCreate(Schema):
    """`upload_ids` are the audio segments in order. Without `title`, one is derived."""

    id: UUID
    upload_ids: list[UUID] = Field(min_length=1, max_length=MAX_SEGMENT_COUNT)
    started_at: AwareDatetime
    duration_sec: float = Field(ge=0, allow_inf_nan=False)
    title: Name | None = None
    meeting_id: UUID | None = None
    application_id: UUID | None = None


class RecordingUpdate(Schema):
    """An omitted field stays as it is; a null `application_id` removes the link."""

    title: Name | None = None
    application_id: UUID | None = None


class RecordingNotesUpdate(Schema):
    notes: str = Field(max_length=MAX_TEXT_LENGTH)
    expected_notes: str


class RecordingListQuery(PageQuery):
    meeting_id: UUID | None = None


class RecordingItem(Schema):
    """`progress` is the transcribed share of the audio, from 0 to 1."""

    id: UUID
    title: str
    author_id: UUID
    meeting_id: UUID | None
    application_name: str | None
    logo_url: str | None
    started_at: datetime
    duration_sec: float
    state: RecordingState
    progress: float


class RecordingPage(Page[RecordingItem]):
    pass


class RecordingDetail(RecordingItem):
    """A ready recording without a `summary` contains no speech."""

    application: ApplicationCard | None
    notes: str
    failure: RecordingFailure | None
    playback_url: str | None
    levels: list[float]
    unreadable_segment_count: int
    is_draft: bool
    summary: RecordingSummary | None
    can_delete: bool


class RecordingTranscript(Schema):
    lines: list[TimedText]


class RecordingCounts(Schema):
    processing_count: int

from datetime import datetime
from uuid import UUID

from dealwave.core.schemas import Schema
from dealwave.documents.models import DocumentStatus
from dealwave.recordings.summaries import RecordingSummary


class BriefRequest(Schema):
    id: UUID
    name: str
    status: DocumentStatus


class BriefComment(Schema):
    id: UUID
    author_id: UUID
    text: str
    created_at: datetime


class PreviousMeeting(Schema):
    id: UUID
    title: str
    start_at: datetime
    notes: str


class PreviousRecording(Schema):
    id: UUID
    title: str
    started_at: datetime
    is_draft: bool
    summary: RecordingSummary


class MeetingBrief(Schema):
    summary: str
    score_total: int
    previous_score_total: int | None
    score_changed_at: datetime | None
    risks: list[str]
    open_requests: list[BriefRequest]
    comments: list[BriefComment]
    previous_meeting: PreviousMeeting | None
    previous_recording: PreviousRecording | None

from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from dealwave.applications.models import ApplicationSource, PassReason, Stage
from dealwave.comments.schemas import CommentItem
from dealwave.core.pagination import Page
from dealwave.core.schemas import Schema
from dealwave.recordings.summaries import RecordingSummary


class ActivityEntry(Schema):
    id: UUID
    created_at: datetime


class CreationActivity(ActivityEntry):
    kind: Literal["creation"]
    source: ApplicationSource


class StageActivity(ActivityEntry):
    kind: Literal["stage_change"]
    actor_id: UUID
    from_stage: Stage
    to_stage: Stage
    pass_reason: PassReason | None


class DocumentActivity(ActivityEntry):
    """`actor_id` is null for a file that no member uploaded."""

    kind: Literal["document_added", "document_requested", "document_accepted"]
    actor_id: UUID | None
    name: str


class RecordingActivity(ActivityEntry):
    """`id` is the recording's id."""

    kind: Literal["recording"]
    actor_id: UUID
    title: str
    is_draft: bool
    summary: RecordingSummary


ActivityItem = Annotated[
    CommentItem | CreationActivity | DocumentActivity | RecordingActivity | StageActivity,
    Field(discriminator="kind"),
]


class ActivityPage(Page[ActivityItem]):
    total_count: int

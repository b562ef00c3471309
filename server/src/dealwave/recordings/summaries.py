"""Meeting summaries as other features read them."""

from enum import StrEnum

from sqlalchemy import Select

from dealwave.accounts.models import User
from dealwave.core.schemas import Schema
from dealwave.recordings.models import Recording
from dealwave.recordings.scope import select_visible_recordings


class NextStepShortcut(StrEnum):
    REQUEST_DOCUMENT = "request_document"
    SCHEDULE = "schedule"


class TimedText(Schema):
    start_sec: float
    text: str


class RecordingNextStep(Schema):
    text: str
    shortcut: NextStepShortcut | None
    document_name: str | None


class RecordingSummary(Schema):
    is_model_written: bool
    key_points: list[TimedText]
    next_steps: list[RecordingNextStep]


def select_summarized_recordings(user: User) -> Select[Recording]:
    return select_visible_recordings(user).where(Recording.summary.is_not(None))


def parse_summary(recording: Recording) -> RecordingSummary:
    """`recording` must be a row of `select_summarized_recordings`."""
    return RecordingSummary.model_validate(recording.summary)

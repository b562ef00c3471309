from typing import Literal
from uuid import UUID

from dealwave.core.database import DatabaseSession
from dealwave.core.events import Event, publish_event
from dealwave.recordings.models import Recording, RecordingState


class RecordingStateEvent(Event):
    """For the fund: a recording was added, was edited or reached another state."""

    type: Literal["meeting.state"] = "meeting.state"
    recording_id: UUID
    meeting_id: UUID | None
    state: RecordingState


class RecordingProgressEvent(Event):
    type: Literal["recording.progress"] = "recording.progress"
    recording_id: UUID
    meeting_id: UUID | None
    progress: float


class RecordingDeletedEvent(Event):
    type: Literal["recording.deleted"] = "recording.deleted"
    recording_id: UUID


def publish_recording(session: DatabaseSession, recording: Recording) -> None:
    event = RecordingStateEvent(
        recording_id=recording.id, meeting_id=recording.meeting_id, state=recording.state
    )
    publish_event(session, event, audience="fund", audience_id=recording.fund_id)

"""The state changes of a recording that is being processed."""

from dealwave.core.clock import get_current_time
from dealwave.core.database import DatabaseSession
from dealwave.core.jobs import enqueue_job
from dealwave.notifications.models import NotificationKind
from dealwave.notifications.service import NotificationContent, notify_users
from dealwave.recordings.events import publish_recording
from dealwave.recordings.models import Recording, RecordingFailure, RecordingState
from dealwave.recordings.summaries import RecordingSummary

PROCESSING_JOB_NAME = "media.process_recording"


def enqueue_next_step(session: DatabaseSession, recording: Recording) -> None:
    recording.attempt_count = 0
    recording.progressed_at = get_current_time()
    enqueue_job(session, PROCESSING_JOB_NAME, recording_id=recording.id)


async def notify_requester(session: DatabaseSession, recording: Recording, *, title: str) -> None:
    content = NotificationContent(
        kind=NotificationKind.RECORDING,
        title=title,
        body=recording.title,
        link_path=f"recordings/{recording.id}",
        deduplication_key=f"recording:{recording.id}:{recording.requested_at.isoformat()}",
    )
    await notify_users(session, content, user_ids=[recording.consenting_user_id])


async def mark_ready(
    session: DatabaseSession, recording: Recording, summary: RecordingSummary | None
) -> None:
    recording.state = RecordingState.READY
    recording.summary = summary.model_dump(mode="json") if summary else None
    publish_recording(session, recording)
    title = "Your meeting summary is ready" if summary else "No speech was found in your recording"
    await notify_requester(session, recording, title=title)


async def mark_failed(
    session: DatabaseSession, recording: Recording, failure: RecordingFailure
) -> None:
    recording.state = RecordingState.FAILED
    recording.failure = failure
    publish_recording(session, recording)
    await notify_requester(session, recording, title="Your recording could not be processed")


def mark_untranscribed(session: DatabaseSession, recording: Recording) -> None:
    recording.state = RecordingState.UNTRANSCRIBED
    publish_recording(session, recording)

"""The transactions before and after a processing step, which make the step safe to repeat."""

from uuid import UUID

from dealwave.accounts.consent import ConsentRequiredError, require_ai_consent
from dealwave.core.clock import get_current_time
from dealwave.core.database import DatabaseSession
from dealwave.recordings.lifecycle import mark_failed, mark_untranscribed
from dealwave.recordings.models import Recording, RecordingFailure, RecordingState

MAX_ATTEMPT_COUNT = 4


async def lock_processing_recording(
    session: DatabaseSession, recording_id: UUID
) -> Recording | None:
    """Return the recording if its processing may go on; without consent, that processing ends."""
    recording = await session.get(Recording, recording_id, with_for_update=True)
    if recording is None or recording.state is not RecordingState.PROCESSING:
        return None
    if not recording.is_playable:
        return recording
    try:
        await require_ai_consent(
            session, user_id=recording.consenting_user_id, requested_at=recording.requested_at
        )
    except ConsentRequiredError:
        mark_untranscribed(session, recording)
        return None
    return recording


async def begin_attempt(session: DatabaseSession, recording_id: UUID) -> Recording | None:
    recording = await lock_processing_recording(session, recording_id)
    if recording is None:
        return None
    if recording.attempt_count >= MAX_ATTEMPT_COUNT:
        await mark_failed(session, recording, RecordingFailure.ATTEMPTS_EXHAUSTED)
        return None
    recording.attempt_count += 1
    recording.progressed_at = get_current_time()
    return recording


async def lock_unless_superseded(session: DatabaseSession, snapshot: Recording) -> Recording | None:
    """Return the recording unless another attempt finished the step that `snapshot` began."""
    recording = await lock_processing_recording(session, snapshot.id)
    is_same_step = (
        recording is not None
        and recording.is_playable == snapshot.is_playable
        and recording.transcribed_sec == snapshot.transcribed_sec
        and recording.requested_at == snapshot.requested_at
    )
    return recording if is_same_step else None

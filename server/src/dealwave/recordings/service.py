"""Creating, editing and deleting recordings."""

from datetime import UTC, datetime
from uuid import UUID

from dealwave.accounts.consent import require_ai_consent
from dealwave.accounts.models import User
from dealwave.accounts.permissions import require_member
from dealwave.applications.models import Application
from dealwave.applications.scope import get_fund_application
from dealwave.audio.decoding import validate_duration
from dealwave.core.clock import get_current_time
from dealwave.core.database import DatabaseSession
from dealwave.core.errors import ConflictError, ForbiddenError
from dealwave.core.events import publish_event
from dealwave.core.schemas import MAX_NAME_LENGTH
from dealwave.media.models import FilePurpose
from dealwave.media.service import claim_upload, delete_files, get_upload, validate_file_size
from dealwave.meetings.models import Meeting
from dealwave.meetings.scope import select_visible_meetings
from dealwave.recordings.events import RecordingDeletedEvent, publish_recording
from dealwave.recordings.lifecycle import enqueue_next_step
from dealwave.recordings.models import MAX_RECORDING_SEC, Recording, RecordingState
from dealwave.recordings.schemas import RecordingCreate, RecordingNotesUpdate, RecordingUpdate
from dealwave.recordings.scope import can_delete_recording, find_application, get_recording

EARLIEST_START = datetime(2000, 1, 1, tzinfo=UTC)


def build_default_title(meeting: Meeting | None, application: Application | None) -> str:
    if meeting:
        return meeting.title
    if application:
        return f"Meeting with {application.name}"[:MAX_NAME_LENGTH]
    return "Meeting recording"


async def claim_segments(session: DatabaseSession, *, user: User, upload_ids: list[UUID]) -> None:
    total_bytes = 0
    for upload_id in upload_ids:
        segment = await claim_upload(
            session, user=user, upload_id=upload_id, purpose=FilePurpose.RECORDING
        )
        total_bytes += segment.size_bytes
    validate_file_size(FilePurpose.RECORDING, total_bytes)


async def create_recording(
    session: DatabaseSession, *, user: User, request: RecordingCreate
) -> Recording:
    """A link to a deleted row is dropped and a wrong clock corrected, so that no audio is lost."""
    fund_id = require_member(user)
    # The lock on the first upload makes a concurrent repetition wait for this transaction.
    await get_upload(session, user=user, upload_id=request.upload_ids[0])
    if await session.get(Recording, request.id):
        return await get_recording(session, user=user, recording_id=request.id)
    validate_duration(request.duration_sec, MAX_RECORDING_SEC)
    await claim_segments(session, user=user, upload_ids=request.upload_ids)
    meeting = await session.scalar(
        select_visible_meetings(user, include_cancelled=True).where(
            Meeting.id == request.meeting_id
        )
    )
    application = await find_application(session, user=user, application_id=request.application_id)
    recording = Recording(
        id=request.id,
        fund_id=fund_id,
        author_id=user.id,
        meeting_id=meeting.id if meeting else None,
        application_id=application.id if application else None,
        title=request.title or build_default_title(meeting, application),
        started_at=min(max(request.started_at, EARLIEST_START), get_current_time()).astimezone(UTC),
        duration_sec=request.duration_sec,
        segment_file_ids=request.upload_ids,
    )
    session.add(recording)
    await session.flush()
    enqueue_next_step(session, recording)
    publish_recording(session, recording)
    return recording


async def update_recording(
    session: DatabaseSession, *, user: User, recording_id: UUID, update: RecordingUpdate
) -> Recording:
    recording = await get_recording(session, user=user, recording_id=recording_id, for_update=True)
    if update.application_id is not None:
        await get_fund_application(session, user=user, application_id=update.application_id)
    if "application_id" in update.model_fields_set:
        recording.application_id = update.application_id
    if update.title is not None:
        recording.title = update.title
    publish_recording(session, recording)
    return recording


async def update_notes(
    session: DatabaseSession, *, user: User, recording_id: UUID, update: RecordingNotesUpdate
) -> Recording:
    recording = await get_recording(session, user=user, recording_id=recording_id, for_update=True)
    if recording.notes not in (update.expected_notes, update.notes):
        raise ConflictError("expectedNotes is stale", code="recording_notes_conflict")
    recording.notes = update.notes
    publish_recording(session, recording)
    return recording


async def request_transcription(
    session: DatabaseSession, *, user: User, recording_id: UUID
) -> Recording:
    """Continue a failed or untranscribed recording from its last finished step."""
    recording = await get_recording(session, user=user, recording_id=recording_id, for_update=True)
    if recording.state in (RecordingState.PROCESSING, RecordingState.READY):
        return recording
    # Decoding is no AI feature, so it can be retried without consent.
    if recording.is_playable:
        await require_ai_consent(session, user_id=user.id)
    recording.state = RecordingState.PROCESSING
    recording.failure = None
    recording.requester_id = user.id
    recording.requested_at = get_current_time()
    enqueue_next_step(session, recording)
    publish_recording(session, recording)
    return recording


async def delete_recording(session: DatabaseSession, *, user: User, recording_id: UUID) -> None:
    recording = await get_recording(session, user=user, recording_id=recording_id, for_update=True)
    if not can_delete_recording(user, recording):
        raise ForbiddenError("user must be the recording's author, a director or an administrator")
    await session.delete(recording)
    await delete_files(session, file_ids=recording.segment_file_ids)
    event = RecordingDeletedEvent(recording_id=recording.id)
    publish_event(session, event, audience="fund", audience_id=recording.fund_id)

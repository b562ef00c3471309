"""Recordings with stored transcripts, so that seeding runs no speech recogniser."""

from io import BytesIO

from sqlalchemy import select

from dealwave.core.clock import get_current_time
from dealwave.core.database import DatabaseSession
from dealwave.core.runtime import Runtime
from dealwave.core.schemas import Schema
from dealwave.media.models import FilePurpose
from dealwave.media.service import claim_file, store_file
from dealwave.meetings.models import Meeting
from dealwave.recordings.extraction import extract_summary
from dealwave.recordings.models import Recording, RecordingState, TranscriptLine
from dealwave.recordings.processing import apply_audio_profile, join_segments
from dealwave.recordings.summaries import TimedText
from dev.seed.context import begin_past_transaction, get_seeded_application, get_seeded_user
from dev.seed.datasets import DATA_DIRECTORY, read_dataset


class SeedRecording(Schema):
    title: str
    application: str
    author: str
    days_ago: float
    audio_file: str
    lines: tuple[TimedText, ...] = ()


async def create_recording(session: DatabaseSession, seed: SeedRecording) -> Recording:
    application = await get_seeded_application(session, seed.application)
    audio_file = await store_file(
        session,
        content=BytesIO((DATA_DIRECTORY / "audio" / seed.audio_file).read_bytes()),
        purpose=FilePurpose.RECORDING,
        name=seed.audio_file,
        content_type="audio/ogg",
    )
    await claim_file(session, audio_file, field="audio_file")
    meeting = await session.scalar(
        select(Meeting).where(
            Meeting.application_id == application.id,
            Meeting.title == seed.title,
            Meeting.start_at < get_current_time(),
        )
    )
    recording = Recording(
        fund_id=application.fund_id,
        author_id=(await get_seeded_user(session, seed.author)).id,
        meeting_id=meeting.id if meeting else None,
        application_id=application.id,
        title=seed.title,
        started_at=meeting.start_at if meeting else get_current_time(),
        segment_file_ids=[audio_file.id],
        state=RecordingState.UNTRANSCRIBED,
    )
    profile, _ = join_segments(session.storage, recording)
    apply_audio_profile(recording, profile)
    session.add(recording)
    await session.flush()
    return recording


def add_transcript(session: DatabaseSession, recording: Recording, seed: SeedRecording) -> None:
    session.add_all(TranscriptLine(recording_id=recording.id, **dict(line)) for line in seed.lines)
    recording.transcribed_sec = recording.duration_sec
    recording.summary = extract_summary(seed.lines).model_dump(mode="json")
    recording.state = RecordingState.READY


async def run_step(runtime: Runtime) -> None:
    for seed in map(SeedRecording.model_validate, read_dataset("recordings")["recordings"]):
        async with begin_past_transaction(runtime, days_ago=seed.days_ago) as session:
            recording = await create_recording(session, seed)
            if seed.lines:
                add_transcript(session, recording, seed)

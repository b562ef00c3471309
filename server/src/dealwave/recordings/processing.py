"""One job per step: decode the audio, transcribe each chunk in turn, then summarise."""

from collections.abc import Iterator
from uuid import UUID

from anyio import to_thread

from dealwave.audio.decoding import (
    AudioError,
    Samples,
    UnreadableAudioError,
    decode_file,
    limit_duration,
)
from dealwave.audio.loudness import build_waveform, find_chunk_boundaries
from dealwave.audio.playback import AudioProfile, read_playback_samples, write_playback_file
from dealwave.core.events import publish_event
from dealwave.core.runtime import Runtime
from dealwave.core.storage import MediaStorage
from dealwave.media.service import get_file_path
from dealwave.recordings.attempts import (
    begin_attempt,
    lock_unless_superseded,
)
from dealwave.recordings.events import RecordingProgressEvent, publish_recording
from dealwave.recordings.lifecycle import enqueue_next_step, mark_failed, mark_ready
from dealwave.recordings.models import (
    MAX_RECORDING_SEC,
    Recording,
    RecordingFailure,
    TranscriptLine,
)
from dealwave.recordings.reading import load_transcript
from dealwave.recordings.summarizer import summarize_transcript
from dealwave.transcription.service import create_transcriber, transcribe_speech
from dealwave.transcription.transcriber import TranscriptionError

# Short chunks keep estimated sentence times close and fit one window of Whisper-style models.
MIN_CHUNK_SEC = 20
MAX_CHUNK_SEC = 30


def join_segments(storage: MediaStorage, recording: Recording) -> tuple[AudioProfile, int]:
    """Write the playback file; also return the number of damaged segments that were skipped."""
    unreadable_ids = []

    def decode_segments() -> Iterator[Samples]:
        for file_id in recording.segment_file_ids:
            try:
                yield from decode_file(get_file_path(storage, file_id))
            except UnreadableAudioError:
                unreadable_ids.append(file_id)

    blocks = limit_duration(decode_segments(), MAX_RECORDING_SEC)
    profile = write_playback_file(blocks, storage.get_directory(recording.playback_directory_id))
    return profile, len(unreadable_ids)


def apply_audio_profile(recording: Recording, profile: AudioProfile) -> None:
    boundaries_sec = find_chunk_boundaries(
        profile.loudness, min_sec=MIN_CHUNK_SEC, max_sec=MAX_CHUNK_SEC
    )
    recording.duration_sec = profile.duration_sec
    recording.levels = build_waveform(profile.loudness)
    recording.chunk_ends_sec = [*boundaries_sec, profile.duration_sec]


async def decode_recording(runtime: Runtime, snapshot: Recording) -> None:
    profile, unreadable_count = await to_thread.run_sync(join_segments, runtime.storage, snapshot)
    async with runtime.begin_transaction() as session:
        recording = await lock_unless_superseded(session, snapshot)
        if recording is None:
            return
        apply_audio_profile(recording, profile)
        recording.unreadable_segment_count = unreadable_count
        enqueue_next_step(session, recording)
        publish_recording(session, recording)


async def transcribe_next_chunk(runtime: Runtime, snapshot: Recording) -> None:
    start_sec = snapshot.transcribed_sec
    end_sec = next(end_sec for end_sec in snapshot.chunk_ends_sec if end_sec > start_sec)
    directory = runtime.storage.get_directory(snapshot.playback_directory_id)
    samples = await to_thread.run_sync(read_playback_samples, directory, start_sec, end_sec)
    transcriber = create_transcriber(runtime.settings)
    utterances = await transcribe_speech(transcriber, samples)
    async with runtime.begin_transaction() as session:
        recording = await lock_unless_superseded(session, snapshot)
        if recording is None:
            return
        session.add_all(
            TranscriptLine(
                recording_id=recording.id,
                start_sec=start_sec + utterance.start_sec,
                text=utterance.text,
            )
            for utterance in utterances
        )
        recording.transcribed_sec = end_sec
        recording.is_draft = recording.is_draft or transcriber.is_draft
        enqueue_next_step(session, recording)
        event = RecordingProgressEvent(
            recording_id=recording.id, meeting_id=recording.meeting_id, progress=recording.progress
        )
        publish_event(session, event, audience="fund", audience_id=recording.fund_id)


async def summarize_recording(runtime: Runtime, snapshot: Recording) -> None:
    async with runtime.begin_transaction() as session:
        lines = await load_transcript(session, snapshot)
    summary = await summarize_transcript(runtime, snapshot, lines) if lines else None
    async with runtime.begin_transaction() as session:
        if recording := await lock_unless_superseded(session, snapshot):
            await mark_ready(session, recording, summary)


async def run_next_step(runtime: Runtime, snapshot: Recording) -> None:
    if not snapshot.is_playable:
        await decode_recording(runtime, snapshot)
    elif snapshot.transcribed_sec < snapshot.duration_sec:
        await transcribe_next_chunk(runtime, snapshot)
    else:
        await summarize_recording(runtime, snapshot)


async def process_recording(runtime: Runtime, recording_id: UUID) -> None:
    async with runtime.begin_transaction() as session:
        snapshot = await begin_attempt(session, recording_id)
    if snapshot is None:
        return
    try:
        await run_next_step(runtime, snapshot)
    except (AudioError, TranscriptionError) as error:
        async with runtime.begin_transaction() as session:
            if recording := await lock_unless_superseded(session, snapshot):
                await mark_failed(session, recording, RecordingFailure(error.code))

"""Voice notes: uploads that are short enough to decode within a request."""

from collections.abc import Iterator
from dataclasses import dataclass
from uuid import UUID

from anyio import to_thread

from dealwave.audio.decoding import Samples, decode_file, limit_duration
from dealwave.audio.loudness import build_waveform
from dealwave.audio.playback import write_playback_file
from dealwave.core.storage import MediaStorage
from dealwave.media.service import get_file_path

# Five minutes, and the time that a phone needs to stop its recorder.
MAX_VOICE_NOTE_SEC = 5 * 60 + 5


@dataclass(frozen=True)
class VoiceNote:
    duration_sec: float
    levels: list[float]


def decode_voice_note(storage: MediaStorage, file_id: UUID) -> Iterator[Samples]:
    return limit_duration(decode_file(get_file_path(storage, file_id)), MAX_VOICE_NOTE_SEC)


async def prepare_voice_note(storage: MediaStorage, file_id: UUID) -> VoiceNote:
    """Measure the upload and write its playback file. Invalid audio raises an `AudioError`."""
    profile = await to_thread.run_sync(
        write_playback_file, decode_voice_note(storage, file_id), storage.get_directory(file_id)
    )
    return VoiceNote(profile.duration_sec, build_waveform(profile.loudness))

"""Speech to text. Callers check the user's AI consent first."""

from collections.abc import Sequence
from uuid import UUID

import numpy as np
from anyio import to_thread

from dealwave.audio.decoding import Samples
from dealwave.audio.loudness import has_speech
from dealwave.audio.voice_notes import decode_voice_note
from dealwave.core.settings import Settings
from dealwave.core.storage import MediaStorage
from dealwave.transcription.remote import RemoteTranscriber
from dealwave.transcription.sphinx import SphinxTranscriber
from dealwave.transcription.transcriber import Transcriber, Utterance


def create_transcriber(settings: Settings, *, example_sentences: Sequence[str] = ()) -> Transcriber:
    """`example_sentences` restrict the built-in recogniser to their words; spell numbers out."""
    if settings.transcription_base_url:
        return RemoteTranscriber(settings)
    return SphinxTranscriber(example_sentences)


async def transcribe_speech(transcriber: Transcriber, samples: Samples) -> list[Utterance]:
    return await transcriber.transcribe_samples(samples) if has_speech(samples) else []


async def transcribe_voice_note(
    transcriber: Transcriber, storage: MediaStorage, file_id: UUID
) -> str:
    """Return the text of the upload, which is empty for silence."""
    blocks = await to_thread.run_sync(lambda: list(decode_voice_note(storage, file_id)))
    utterances = await transcribe_speech(transcriber, np.concatenate(blocks))
    return " ".join(utterance.text for utterance in utterances)

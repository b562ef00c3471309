"""Transcription by the operator's `/v1/audio/transcriptions` endpoint."""

import re
import wave
from dataclasses import dataclass
from io import BytesIO

from openai import AsyncOpenAI, OpenAIError
from pydantic import BaseModel, ValidationError

from dealwave.audio.decoding import SAMPLE_RATE_HZ, Samples
from dealwave.core.settings import Settings
from dealwave.transcription.transcriber import TranscriptionError, Utterance

REQUEST_TIMEOUT_SEC = 120
SENTENCE_PATTERN = re.compile(r"\S.*?(?:[.!?](?=\s)|[。！？]|$)")


class TranscriptionReply(BaseModel):
    text: str


def encode_wav(samples: Samples) -> bytes:
    buffer = BytesIO()
    with wave.open(buffer, "wb") as wav_file:
        wav_file.setnchannels(1)
        wav_file.setsampwidth(samples.itemsize)
        wav_file.setframerate(SAMPLE_RATE_HZ)
        wav_file.writeframes(samples.tobytes())
    return buffer.getvalue()


def split_into_utterances(text: str, duration_sec: float) -> list[Utterance]:
    """Estimate each sentence's time from its offset: not every server reports segment times."""
    text = " ".join(text.replace("\0", "").split())
    return [
        Utterance(duration_sec * match.start() / len(text), match.group())
        for match in SENTENCE_PATTERN.finditer(text)
    ]


@dataclass
class RemoteTranscriber:
    settings: Settings
    is_draft: bool = False

    async def transcribe_samples(self, samples: Samples) -> list[Utterance]:
        api_key = self.settings.transcription_api_key
        client = AsyncOpenAI(
            base_url=self.settings.transcription_base_url,
            # The client requires a key, also for a server that checks none.
            api_key=api_key.get_secret_value() if api_key else "none",
            timeout=REQUEST_TIMEOUT_SEC,
            # A retry inside the client would skip the consent check.
            max_retries=0,
        )
        try:
            async with client:
                response = await client.audio.transcriptions.with_raw_response.create(
                    file=("audio.wav", encode_wav(samples), "audio/wav"),
                    model=self.settings.transcription_model or "",
                    response_format="json",
                )
            reply = TranscriptionReply.model_validate_json(response.content)
        except (OpenAIError, ValidationError) as error:
            message = f"transcription request failed with {type(error).__name__}"
            raise TranscriptionError(message) from error
        return split_into_utterances(reply.text, len(samples) / SAMPLE_RATE_HZ)

"""The interface that the built-in and the operator's speech recognisers share."""

from dataclasses import dataclass
from http import HTTPStatus
from typing import Protocol

from dealwave.audio.decoding import Samples
from dealwave.core.errors import ServiceError


class TranscriptionError(ServiceError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    default_code = "transcription_unavailable"


@dataclass(frozen=True)
class Utterance:
    start_sec: float
    text: str


class Transcriber(Protocol):
    # Whether the app labels the output "Draft transcript".
    is_draft: bool

    async def transcribe_samples(self, samples: Samples) -> list[Utterance]: ...

"""A scripted OpenAI-compatible HTTP server for chat completions and transcriptions."""

import asyncio
import json
from collections import deque
from dataclasses import dataclass, field
from http import HTTPStatus
from typing import Annotated

from fastapi import FastAPI, Form, Response, UploadFile
from fastapi.responses import JSONResponse

from dealwave.core.models import JsonObject

# An object is sent as JSON text, a string as it is, and a status as an error response.
ScriptedReply = JsonObject | str | HTTPStatus


@dataclass(frozen=True)
class TranscriptionRequest:
    model: str
    audio: bytes


def build_error_response(status: HTTPStatus) -> Response:
    return JSONResponse({"error": {"message": status.phrase, "code": status.value}}, status)


def build_completion_response(model: str, reply: JsonObject | str) -> Response:
    content = reply if isinstance(reply, str) else json.dumps(reply)
    message = {"role": "assistant", "content": content}
    return JSONResponse(
        {
            "id": "chatcmpl-stand-in",
            "object": "chat.completion",
            "created": 0,
            "model": model,
            "choices": [{"index": 0, "finish_reason": "stop", "message": message}],
        }
    )


@dataclass
class StandInModelServer:
    """Answers each request with the next scripted reply, and with a 500 when none is left."""

    replies: deque[ScriptedReply] = field(default_factory=deque)
    transcripts: deque[str | HTTPStatus] = field(default_factory=deque)
    chat_requests: list[JsonObject] = field(default_factory=list)
    transcription_requests: list[TranscriptionRequest] = field(default_factory=list)
    _is_responding: asyncio.Event = field(default_factory=asyncio.Event)

    def __post_init__(self) -> None:
        self.resume_responses()

    def pause_responses(self) -> None:
        """Record requests but leave them unanswered until `resume_responses`."""
        self._is_responding.clear()

    def resume_responses(self) -> None:
        self._is_responding.set()

    async def complete_chat(self, body: JsonObject) -> Response:
        self.chat_requests.append(body)
        await self._is_responding.wait()
        reply = self.replies.popleft() if self.replies else HTTPStatus.INTERNAL_SERVER_ERROR
        if isinstance(reply, HTTPStatus):
            return build_error_response(reply)
        return build_completion_response(body["model"], reply)

    async def transcribe_audio(self, file: UploadFile, model: Annotated[str, Form()]) -> Response:
        self.transcription_requests.append(TranscriptionRequest(model, await file.read()))
        await self._is_responding.wait()
        text = self.transcripts.popleft() if self.transcripts else HTTPStatus.INTERNAL_SERVER_ERROR
        if isinstance(text, HTTPStatus):
            return build_error_response(text)
        return JSONResponse({"text": text})

    def build_app(self) -> FastAPI:
        app = FastAPI()
        app.post("/v1/chat/completions")(self.complete_chat)
        app.post("/v1/audio/transcriptions")(self.transcribe_audio)
        return app

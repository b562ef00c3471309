"""ASGI middleware that refuses a request body as soon as it exceeds its limit.

FastAPI's `max_body_size` answers in plain text, without an error code or the limit.
"""

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from dealwave.core.errors import PayloadTooLargeError
from dealwave.core.storage import MEGABYTE

DEFAULT_BODY_LIMIT_MB = 1
BODY_LIMIT_MB_BY_PATH_PREFIX = {"/uploads/": 9, "/apply/": 310}


def get_body_limit_mb(path: str) -> int:
    for prefix, limit_mb in BODY_LIMIT_MB_BY_PATH_PREFIX.items():
        if path.startswith(prefix):
            return limit_mb
    return DEFAULT_BODY_LIMIT_MB


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        limit_mb = get_body_limit_mb(scope["path"])
        received_bytes = 0

        def check_size(size_bytes: int) -> None:
            # FastAPI turns any other exception type raised while reading a body into a 400.
            if size_bytes > limit_mb * MEGABYTE:
                message = f"request body exceeds the limit of {limit_mb} MB"
                raise HTTPException(PayloadTooLargeError.status, message)

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(int(Headers(scope=scope).get("content-length", 0)))
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)

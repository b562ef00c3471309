"""The lifecycle of one WebSocket: authenticate, subscribe, forward events."""

import asyncio
from contextlib import suppress

import anyio
from anyio.streams.memory import MemoryObjectReceiveStream
from fastapi import WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from starlette.websockets import WebSocketState

from dealwave.accounts.events import AccessChangedEvent
from dealwave.accounts.service import list_startup_ids
from dealwave.auth.sessions import get_session_user
from dealwave.auth.tokens import AccessClaims, decode_access_token
from dealwave.core.clock import get_current_time
from dealwave.core.errors import UnauthorizedError
from dealwave.core.events import build_channel_name
from dealwave.core.runtime import Runtime
from dealwave.core.schemas import Schema
from dealwave.realtime.dispatcher import EventDispatcher
from dealwave.realtime.events import ConnectionReadyEvent, HeartbeatEvent

HANDSHAKE_TIMEOUT_SEC = 10
HEARTBEAT_INTERVAL_SEC = 20
CLOSE_CODE_UNAUTHORIZED = 4401
ACCESS_CHANGED_PAYLOAD = AccessChangedEvent().model_dump_json()


class AuthenticationMessage(Schema):
    access_token: str


async def receive_claims(websocket: WebSocket, runtime: Runtime) -> AccessClaims:
    frame = await websocket.receive()
    try:
        message = AuthenticationMessage.model_validate_json(frame.get("text") or "")
    except ValidationError as error:
        raise UnauthorizedError("first message must be JSON with accessToken") from error
    return decode_access_token(runtime.settings, message.access_token)


async def list_channels(runtime: Runtime, claims: AccessClaims) -> list[str]:
    async with runtime.begin_transaction() as session:
        user = await get_session_user(session, claims=claims)
        startup_ids = await list_startup_ids(session, user=user)
    channels = [build_channel_name("startup", startup_id) for startup_id in startup_ids]
    if user.fund_id is not None:
        channels.append(build_channel_name("fund", user.fund_id))
    return [*channels, build_channel_name("user", user.id)]


async def forward_events(
    websocket: WebSocket, events: MemoryObjectReceiveStream[str], claims: AccessClaims
) -> None:
    """Send events, and heartbeats in between, until the user's access changes."""
    payload = ConnectionReadyEvent().model_dump_json()
    while get_current_time() < claims.expires_at:
        await websocket.send_text(payload)
        if payload == ACCESS_CHANGED_PAYLOAD:
            return
        payload = HeartbeatEvent().model_dump_json()
        with anyio.move_on_after(HEARTBEAT_INTERVAL_SEC):
            payload = await events.receive()
    raise UnauthorizedError("access token expired")


async def serve_connection(
    websocket: WebSocket, runtime: Runtime, dispatcher: EventDispatcher
) -> None:
    await websocket.accept()
    close_code = status.WS_1012_SERVICE_RESTART
    try:
        async with asyncio.timeout(HANDSHAKE_TIMEOUT_SEC):
            claims = await receive_claims(websocket, runtime)
            await dispatcher.is_connected.wait()
        channels = await list_channels(runtime, claims)
        with dispatcher.subscribe_to(channels) as events:
            # An access change committed just before the subscription has no event to report it.
            if channels == await list_channels(runtime, claims):
                await forward_events(websocket, events, claims)
    except UnauthorizedError:
        close_code = CLOSE_CODE_UNAUTHORIZED
    except (TimeoutError, anyio.EndOfStream):
        close_code = status.WS_1013_TRY_AGAIN_LATER
    except WebSocketDisconnect:
        return
    if websocket.client_state is WebSocketState.CONNECTED:
        with suppress(WebSocketDisconnect):
            await websocket.close(close_code)

import operator
from functools import reduce
from http import HTTPStatus

from fastapi import APIRouter, HTTPException, WebSocket
from pydantic import RootModel, create_model

from dealwave.core.dependencies import RequestRuntime
from dealwave.core.events import Event
from dealwave.core.features import import_feature_modules
from dealwave.realtime.connection import serve_connection

router = APIRouter()


def build_event_union() -> type:
    import_feature_modules("events")
    event_classes = sorted(Event.__subclasses__(), key=lambda event_class: event_class.__name__)
    union = reduce(operator.or_, event_classes)
    return create_model("RealtimeEvent", __base__=RootModel, root=(union, ...))


@router.websocket("/ws")
async def open_socket(websocket: WebSocket, runtime: RequestRuntime) -> None:
    await serve_connection(websocket, runtime, websocket.app.state.event_dispatcher)


@router.get("/ws", response_model=build_event_union())
async def describe_socket() -> None:
    """Upgrade to a WebSocket and send `{"accessToken": ...}`; each message is a RealtimeEvent."""
    raise HTTPException(HTTPStatus.UPGRADE_REQUIRED, "/ws accepts only WebSocket connections")

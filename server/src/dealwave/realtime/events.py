from typing import Literal

from dealwave.core.events import Event


class ConnectionReadyEvent(Event):
    """The socket is authenticated and receives every event from now on."""

    type: Literal["connection.ready"] = "connection.ready"


class HeartbeatEvent(Event):
    type: Literal["connection.heartbeat"] = "connection.heartbeat"

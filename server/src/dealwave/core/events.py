"""Realtime events. A feature declares its `Event` subclasses in its `events` module."""

from typing import Literal
from uuid import UUID

from dealwave.core.database import DatabaseSession
from dealwave.core.schemas import Schema

Audience = Literal["fund", "startup", "user"]
CHANNEL_PREFIX = "events"


class Event(Schema):
    """Subclasses declare a literal `type` field with a default value."""


def build_channel_name(audience: Audience, audience_id: UUID) -> str:
    return f"{CHANNEL_PREFIX}:{audience}:{audience_id}"


def publish_event(
    session: DatabaseSession, event: Event, *, audience: Audience, audience_id: UUID
) -> None:
    """Send `event` to the audience's open sockets after `session` commits."""
    channel = build_channel_name(audience, audience_id)
    session.pending_events.append((channel, event.model_dump_json(by_alias=True)))

from typing import Literal
from uuid import UUID

from dealwave.applications.models import Application
from dealwave.chats.schemas import MessageItem
from dealwave.core.database import DatabaseSession
from dealwave.core.events import Event, publish_event


class MessageCreatedEvent(Event):
    type: Literal["message.created"] = "message.created"
    message: MessageItem


class MessageReadEvent(Event):
    type: Literal["message.read"] = "message.read"
    application_id: UUID
    message_ids: list[UUID]
    reader_id: UUID
    is_reader_founder: bool


def publish_to_thread(session: DatabaseSession, application: Application, event: Event) -> None:
    publish_event(session, event, audience="fund", audience_id=application.fund_id)
    if application.startup_id is not None:
        publish_event(session, event, audience="startup", audience_id=application.startup_id)

"""Reading a thread's messages."""

from uuid import UUID

from sqlalchemy import select

from dealwave.accounts.models import User
from dealwave.applications.scope import get_application
from dealwave.audio.playback import build_playback_url
from dealwave.chats.image_previews import PREVIEW_FILE_NAME
from dealwave.chats.models import Message
from dealwave.chats.schemas import (
    MessageImage,
    MessageItem,
    MessagePage,
    MessagePageQuery,
    MessageVoice,
)
from dealwave.core.database import DatabaseSession
from dealwave.core.settings import Settings
from dealwave.media.urls import build_file_link, build_media_url


def build_message_image(settings: Settings, message: Message) -> MessageImage | None:
    if message.file_id is None or message.image_aspect_ratio is None:
        return None
    url = build_media_url(settings, message.file_id, PREVIEW_FILE_NAME)
    return MessageImage(url=url, aspect_ratio=message.image_aspect_ratio)


def build_message_voice(settings: Settings, message: Message) -> MessageVoice | None:
    if message.file_id is None or message.duration_sec is None:
        return None
    url = build_playback_url(settings, message.file_id)
    return MessageVoice(url=url, duration_sec=message.duration_sec, levels=message.levels)


def build_message_item(settings: Settings, message: Message) -> MessageItem:
    return MessageItem(
        id=message.id,
        application_id=message.application_id,
        sequence=message.sequence,
        sender_id=message.sender_id,
        sender_name=message.sender.name,
        is_from_founder=message.is_from_founder,
        kind=message.kind,
        body=message.body,
        file=build_file_link(settings, message.file) if message.file else None,
        image=build_message_image(settings, message),
        voice=build_message_voice(settings, message),
        read_by=message.read_by,
        is_read=message.is_read,
        created_at=message.created_at,
    )


async def list_messages(
    session: DatabaseSession, *, user: User, application_id: UUID, query: MessagePageQuery
) -> MessagePage:
    await get_application(session, user=user, application_id=application_id)
    statement = select(Message).filter_by(application_id=application_id)
    if query.cursor is not None:
        statement = statement.where(Message.sequence < query.cursor)
    messages = await session.scalars(statement.order_by(Message.sequence.desc()).limit(query.limit))
    items = [build_message_item(session.settings, message) for message in messages]
    has_older_messages = bool(items) and items[-1].sequence > 1
    return MessagePage(
        items=items, next_cursor=str(items[-1].sequence) if has_older_messages else None
    )

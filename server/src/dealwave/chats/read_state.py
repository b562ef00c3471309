"""Unread counts and read marks."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, or_, select, update

from dealwave.accounts.models import Role, User
from dealwave.applications.models import Application
from dealwave.applications.scope import build_visibility_condition, get_application
from dealwave.chats.events import MessageReadEvent, publish_to_thread
from dealwave.chats.models import Message, UnreadMessage
from dealwave.core.database import DatabaseSession
from dealwave.notifications.inbox import mark_notifications_read
from dealwave.notifications.models import Notification, NotificationKind


def build_recipient_condition(user: User) -> ColumnElement[bool]:
    """Match the `UnreadMessage` rows of `user`. The caller limits them to visible applications."""
    is_own = UnreadMessage.user_id == user.id
    return or_(is_own, UnreadMessage.user_id.is_(None)) if user.role is Role.FOUNDER else is_own


async def count_unread_messages(session: DatabaseSession, *, user: User) -> int:
    statement = (
        select(func.count())
        .join_from(UnreadMessage, Application)
        .where(build_recipient_condition(user), build_visibility_condition(user))
    )
    return (await session.scalars(statement)).one()


async def find_first_unread_sequence(
    session: DatabaseSession, *, user: User, application: Application
) -> int | None:
    statement = select(func.min(UnreadMessage.sequence)).where(
        UnreadMessage.application_id == application.id, build_recipient_condition(user)
    )
    return (await session.scalars(statement)).one()


async def mark_messages_read(
    session: DatabaseSession, *, user: User, application_id: UUID, message_ids: Sequence[UUID]
) -> None:
    """Mark exactly `message_ids`, and every notification of the thread."""
    # The lock keeps two readers from updating the same messages in opposite orders.
    application = await get_application(
        session, user=user, application_id=application_id, for_update=True
    )
    is_founder = user.role is Role.FOUNDER
    result = await session.execute(
        update(Message)
        .where(Message.application_id == application_id, Message.id.in_(message_ids))
        .where(Message.sender_id != user.id, ~Message.read_by.contains([user.id]))
        .values(
            read_by=func.array_append(Message.read_by, user.id),
            is_read=or_(Message.is_read, Message.is_from_founder != is_founder),
        )
        .returning(Message.id, Message.sequence)
    )
    marked_messages = result.all()
    await session.execute(
        delete(UnreadMessage).where(
            UnreadMessage.application_id == application_id,
            UnreadMessage.sequence.in_([message.sequence for message in marked_messages]),
            build_recipient_condition(user),
        )
    )
    await mark_notifications_read(
        session,
        Notification.application_id == application_id,
        Notification.kind == NotificationKind.MESSAGE,
        user=user,
    )
    if marked_messages:
        event = MessageReadEvent(
            application_id=application_id,
            message_ids=[message.id for message in marked_messages],
            reader_id=user.id,
            is_reader_founder=is_founder,
        )
        publish_to_thread(session, application, event)

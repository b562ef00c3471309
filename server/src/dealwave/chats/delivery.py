"""Telling a message's recipients: unread counts, notifications and email."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from dealwave.accounts.models import Fund
from dealwave.accounts.service import (
    list_founder_emails,
    list_founder_user_ids,
)
from dealwave.applications.models import Application
from dealwave.chats.models import ChatThread, Message, MessageKind, UnreadMessage
from dealwave.chats.participants import list_notified_member_ids
from dealwave.core.database import DatabaseSession
from dealwave.mail.service import EmailContent, build_download_link, enqueue_email
from dealwave.notifications.models import NotificationKind
from dealwave.notifications.service import NotificationContent, build_text_excerpt, notify_users

SIGN_IN_EMAIL_INTERVAL = timedelta(hours=1)


def build_excerpt(message: Message) -> str:
    if message.kind is MessageKind.VOICE:
        return "Sent a voice note"
    if message.kind is MessageKind.FILE:
        return "Sent a photo" if message.image_aspect_ratio else f"Sent {message.body}"
    return build_text_excerpt(message.body)


def add_unread_row(session: DatabaseSession, message: Message, *, user_id: UUID | None) -> None:
    session.add(
        UnreadMessage(
            application_id=message.application_id, sequence=message.sequence, user_id=user_id
        )
    )


async def notify_recipients(
    session: DatabaseSession, message: Message, *, user_ids: set[UUID], thread_title: str
) -> None:
    recipient_ids = user_ids - {message.sender_id}
    for user_id in recipient_ids:
        add_unread_row(session, message, user_id=user_id)
    content = NotificationContent(
        kind=NotificationKind.MESSAGE,
        title=f"{message.sender.name} · {thread_title}",
        body=build_excerpt(message),
        link_path=f"chats/{message.application_id}",
        deduplication_key=f"message:{message.id}",
        application_id=message.application_id,
    )
    await notify_users(session, content, user_ids=recipient_ids)


async def find_previous_message_time(session: DatabaseSession, message: Message) -> datetime | None:
    statement = select(Message.created_at).filter_by(
        application_id=message.application_id, sequence=message.sequence - 1
    )
    return (await session.scalars(statement)).one_or_none()


async def email_founders_without_account(
    session: DatabaseSession, message: Message, *, startup_id: UUID, fund: Fund
) -> None:
    """Email the first message of a burst, because a notification needs a user row."""
    previous_time = await find_previous_message_time(session, message)
    if previous_time and message.created_at - previous_time < SIGN_IN_EMAIL_INTERVAL:
        return
    content = EmailContent(
        subject=f"{message.sender.name} from {fund.name} wrote to you",
        paragraphs=[build_excerpt(message), "Sign in to Dealwave with this address to reply."],
        link=build_download_link(session.settings),
    )
    for email in await list_founder_emails(session, startup_id=startup_id):
        enqueue_email(session, content, recipient=email)


async def deliver_to_founders(
    session: DatabaseSession, message: Message, *, startup_id: UUID, fund_id: UUID
) -> None:
    fund = await session.get_one(Fund, fund_id)
    if founder_ids := set(await list_founder_user_ids(session, startup_id=startup_id)):
        await notify_recipients(session, message, user_ids=founder_ids, thread_title=fund.name)
    else:
        add_unread_row(session, message, user_id=None)
        await email_founders_without_account(session, message, startup_id=startup_id, fund=fund)


async def deliver_to_members(
    session: DatabaseSession, message: Message, *, application: Application, thread: ChatThread
) -> None:
    member_ids = await list_notified_member_ids(session, application, thread)
    await notify_recipients(session, message, user_ids=member_ids, thread_title=application.name)

"""The thread list and one thread's header."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, and_, func, select

from dealwave.accounts.models import Fund, Role, User
from dealwave.applications.models import Application
from dealwave.applications.scope import build_visibility_condition, get_application
from dealwave.chats.history import build_message_item
from dealwave.chats.models import ChatThread, Message, UnreadMessage
from dealwave.chats.participants import get_thread_status, list_founder_names, list_member_names
from dealwave.chats.read_state import build_recipient_condition, find_first_unread_sequence
from dealwave.chats.schemas import ThreadDetail, ThreadPage, ThreadSummary
from dealwave.core.database import DatabaseSession
from dealwave.core.pagination import Keyset, PageQuery
from dealwave.core.settings import Settings
from dealwave.media.urls import build_image_url

LATEST_FIRST = Keyset([ChatThread.last_message_at, ChatThread.application_id])
IS_LAST_MESSAGE = Message.sequence == ChatThread.last_sequence


def select_summaries(
    user: User, is_preview_message: ColumnElement[bool] = IS_LAST_MESSAGE
) -> Select[*tuple[Any, ...]]:
    """Select the rows for `build_summaries`, including applications without a thread."""
    other_side = Fund if user.role is Role.FOUNDER else Application
    unread_count = (
        select(func.count())
        .where(UnreadMessage.application_id == Application.id, build_recipient_condition(user))
        .scalar_subquery()
    )
    return (
        select(Application.id, Application.name, Application.contact_name, Message)
        .add_columns(other_side.name.label("title"), other_side.logo_id)
        .add_columns(unread_count.label("unread_count"), *LATEST_FIRST.columns)
        .join_from(Application, Fund)
        .outerjoin(ChatThread, ChatThread.application_id == Application.id)
        .outerjoin(Message, and_(Message.application_id == Application.id, is_preview_message))
        .where(build_visibility_condition(user))
    )


def build_summaries(
    settings: Settings, rows: Iterable[Row[*tuple[Any, ...]]]
) -> list[ThreadSummary]:
    return [
        ThreadSummary(
            id=row.id,
            title=row.title,
            logo_url=build_image_url(settings, row.logo_id),
            application_name=row.name,
            contact_name=row.contact_name,
            preview_message=build_message_item(settings, row.Message) if row.Message else None,
            unread_count=row.unread_count,
        )
        for row in rows
    ]


async def list_threads(session: DatabaseSession, *, user: User, query: PageQuery) -> ThreadPage:
    """List the threads that `user` can read; each `preview_message` is the thread's last."""
    statement = select_summaries(user).where(ChatThread.application_id.is_not(None))
    result = await session.execute(LATEST_FIRST.select_page(statement, query))
    rows, next_cursor = LATEST_FIRST.split_page(result.all(), query)
    return ThreadPage(items=build_summaries(session.settings, rows), next_cursor=next_cursor)


async def get_thread(session: DatabaseSession, *, user: User, application_id: UUID) -> ThreadDetail:
    application = await get_application(session, user=user, application_id=application_id)
    thread = await session.get(ChatThread, application_id)
    rows = await session.execute(select_summaries(user).where(Application.id == application_id))
    [summary] = build_summaries(session.settings, rows)
    if user.role is Role.FOUNDER:
        participant_names = await list_member_names(session, application, thread)
    else:
        participant_names = await list_founder_names(session, application)
    return ThreadDetail(
        **dict(summary),
        status=await get_thread_status(session, user, application, thread),
        participant_names=participant_names,
        first_unread_sequence=await find_first_unread_sequence(
            session, user=user, application=application
        ),
    )

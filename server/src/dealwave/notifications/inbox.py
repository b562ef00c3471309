"""A user's own notifications: the list, the unread count and read marks."""

from sqlalchemy import ColumnElement, func, select, update

from dealwave.accounts.models import User
from dealwave.core.clock import get_current_time
from dealwave.core.database import DatabaseSession
from dealwave.core.events import publish_event
from dealwave.core.pagination import Keyset, PageQuery
from dealwave.notifications.events import NotificationsReadEvent
from dealwave.notifications.models import Notification
from dealwave.notifications.schemas import NotificationItem, NotificationPage

NEWEST_FIRST = Keyset([Notification.created_at, Notification.id])


async def list_notifications(
    session: DatabaseSession, *, user: User, query: PageQuery
) -> NotificationPage:
    statement = select(Notification).filter_by(user_id=user.id)
    rows = await session.scalars(NEWEST_FIRST.select_page(statement, query))
    notifications, next_cursor = NEWEST_FIRST.split_page(rows.all(), query)
    items = [NotificationItem.model_validate(notification) for notification in notifications]
    return NotificationPage(items=items, next_cursor=next_cursor)


async def count_unread_notifications(session: DatabaseSession, *, user: User) -> int:
    statement = select(func.count(Notification.id)).filter_by(user_id=user.id, read_at=None)
    return (await session.scalars(statement)).one()


async def mark_notifications_read(
    session: DatabaseSession, *conditions: ColumnElement[bool], user: User
) -> None:
    """Mark the user's notifications that meet every one of `conditions`."""
    marked_ids = await session.scalars(
        update(Notification)
        .filter_by(user_id=user.id, read_at=None)
        .where(*conditions)
        .values(read_at=get_current_time())
        .returning(Notification.id)
    )
    if marked_ids.first():
        publish_event(session, NotificationsReadEvent(), audience="user", audience_id=user.id)

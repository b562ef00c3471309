"""The one function through which every feature notifies users."""

from collections.abc import Iterable
from dataclasses import asdict, dataclass
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from dealwave.core.database import DatabaseSession
from dealwave.core.events import publish_event
from dealwave.core.text import truncate_text
from dealwave.notifications.events import NotificationCreatedEvent
from dealwave.notifications.models import EmailPolicy, Notification, NotificationKind
from dealwave.notifications.schemas import NotificationItem

MAX_EXCERPT_LENGTH = 200


@dataclass(frozen=True, kw_only=True)
class NotificationContent:
    """`link_path` is a deep link without its scheme, such as `applications/<id>`."""

    kind: NotificationKind
    title: str
    body: str
    link_path: str
    deduplication_key: str
    application_id: UUID | None = None
    email_policy: EmailPolicy = EmailPolicy.WHEN_UNREAD


def build_text_excerpt(text: str) -> str:
    """Shorten a user's text to the excerpt that a notification quotes."""
    return truncate_text(text, MAX_EXCERPT_LENGTH)


async def notify_users(
    session: DatabaseSession, content: NotificationContent, *, user_ids: Iterable[UUID]
) -> None:
    """Create one row per user who does not have `content.deduplication_key` yet."""
    rows = [{**asdict(content), "user_id": user_id} for user_id in sorted(set(user_ids))]
    if not rows:
        return
    statement = insert(Notification).on_conflict_do_nothing().returning(Notification)
    for notification in await session.scalars(statement, rows):
        event = NotificationCreatedEvent(notification=NotificationItem.model_validate(notification))
        publish_event(session, event, audience="user", audience_id=notification.user_id)

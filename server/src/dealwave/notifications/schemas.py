from datetime import datetime
from uuid import UUID

from pydantic import Field

from dealwave.core.pagination import Page
from dealwave.core.schemas import Schema
from dealwave.notifications.models import NotificationKind

MAX_READ_MARK_COUNT = 10_000


class NotificationItem(Schema):
    id: UUID
    kind: NotificationKind
    title: str
    body: str
    link_path: str
    created_at: datetime
    read_at: datetime | None


class NotificationPage(Page[NotificationItem]):
    pass


class UnreadNotificationCount(Schema):
    count: int


class NotificationReadMarks(Schema):
    notification_ids: list[UUID] = Field(max_length=MAX_READ_MARK_COUNT)

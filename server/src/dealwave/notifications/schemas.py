from datetime import datetime
from uuid import UUID

from dealwave.core.schemas import Schema
from dealwave.notifications.models import NotificationKind


class NotificationItem(Schema):
    id: UUID
    kind: NotificationKind
    title: str
    body: str
    link_path: str
    created_at: datetime
    read_at: datetime | None

from typing import Literal

from dealwave.core.events import Event
from dealwave.notifications.schemas import NotificationItem


class NotificationCreatedEvent(Event):
    type: Literal["notification.created"] = "notification.created"
    notification: NotificationItem

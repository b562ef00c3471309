from typing import Literal

from dealwave.core.events import Event
from dealwave.notifications.schemas import NotificationItem


class NotificationCreatedEvent(Event):
    type: Literal["notification.created"] = "notification.created"
    notification: NotificationItem


class NotificationsReadEvent(Event):
    """The user read notifications, possibly on another device."""

    type: Literal["notifications.read"] = "notifications.read"

from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query

from dealwave.auth.dependencies import CurrentUser
from dealwave.core.dependencies import RequestSession
from dealwave.core.pagination import PageQuery
from dealwave.notifications import inbox
from dealwave.notifications.models import Notification
from dealwave.notifications.schemas import (
    NotificationPage,
    NotificationReadMarks,
    UnreadNotificationCount,
)

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    query: Annotated[PageQuery, Query()], session: RequestSession, user: CurrentUser
) -> NotificationPage:
    return await inbox.list_notifications(session, user=user, query=query)


@router.get("/notifications/unread-count")
async def count_unread_notifications(
    session: RequestSession, user: CurrentUser
) -> UnreadNotificationCount:
    return UnreadNotificationCount(count=await inbox.count_unread_notifications(session, user=user))


@router.post("/notifications/read", status_code=HTTPStatus.NO_CONTENT)
async def mark_notifications_read(
    body: NotificationReadMarks, session: RequestSession, user: CurrentUser
) -> None:
    is_listed = Notification.id.in_(body.notification_ids)
    await inbox.mark_notifications_read(session, is_listed, user=user)


@router.post("/notifications/read-all", status_code=HTTPStatus.NO_CONTENT)
async def mark_all_notifications_read(session: RequestSession, user: CurrentUser) -> None:
    await inbox.mark_notifications_read(session, user=user)

from http import HTTPStatus

from fastapi import APIRouter, Response

from dealwave.auth.dependencies import CurrentUser
from dealwave.calendar_feed import service
from dealwave.calendar_feed.schemas import CalendarFeedLink
from dealwave.core.dependencies import RequestSession

router = APIRouter(tags=["calendarFeed"])


@router.get("/me/calendar-feed")
async def get_calendar_feed_link(session: RequestSession, user: CurrentUser) -> CalendarFeedLink:
    return await service.get_feed_link(session, user=user)


@router.post("/me/calendar-feed")
async def create_calendar_feed_link(session: RequestSession, user: CurrentUser) -> CalendarFeedLink:
    return await service.create_feed_link(session, user=user)


@router.delete("/me/calendar-feed", status_code=HTTPStatus.NO_CONTENT)
async def revoke_calendar_feed_link(session: RequestSession, user: CurrentUser) -> None:
    await service.revoke_feed_link(session, user=user)


@router.get("/calendars/{token}.ics", include_in_schema=False)
async def download_calendar_feed(token: str, session: RequestSession) -> Response:
    content = await service.render_feed(session, token=token)
    return Response(content, media_type="text/calendar", headers={"Cache-Control": "no-store"})

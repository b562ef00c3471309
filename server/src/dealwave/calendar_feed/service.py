"""A member's private subscription to their own meetings."""

from datetime import timedelta

from icalendar import Alarm, Event, vDuration
from sqlalchemy import delete, select

from dealwave.accounts.models import User
from dealwave.accounts.permissions import require_member
from dealwave.auth.tokens import generate_token
from dealwave.calendar_feed.schemas import CalendarFeedLink
from dealwave.core.clock import get_current_time
from dealwave.core.database import DatabaseSession
from dealwave.core.errors import NotFoundError
from dealwave.meetings.ical import build_calendar, build_event
from dealwave.meetings.models import CalendarSubscription, Meeting
from dealwave.meetings.participants import build_entry
from dealwave.meetings.scope import select_visible_meetings

HISTORY_LENGTH = timedelta(days=365)
REFRESH_INTERVAL = timedelta(minutes=15)


async def get_feed_link(session: DatabaseSession, *, user: User) -> CalendarFeedLink:
    require_member(user)
    subscription = await session.get(CalendarSubscription, user.id)
    if subscription is None:
        return CalendarFeedLink(url=None)
    return CalendarFeedLink(url=f"{session.settings.public_url}/calendars/{subscription.token}.ics")


async def create_feed_link(session: DatabaseSession, *, user: User) -> CalendarFeedLink:
    """The member's previous URL, if any, stops working."""
    require_member(user)
    await session.merge(CalendarSubscription(user_id=user.id, token=generate_token()))
    return await get_feed_link(session, user=user)


async def revoke_feed_link(session: DatabaseSession, *, user: User) -> None:
    require_member(user)
    await session.execute(
        delete(CalendarSubscription).where(CalendarSubscription.user_id == user.id)
    )


def build_feed_event(meeting: Meeting) -> Event:
    event = build_event(build_entry(meeting), meeting)
    if meeting.reminder_min is not None:
        alarm = Alarm()
        alarm.add("action", "DISPLAY")
        alarm.add("description", meeting.title)
        alarm.add("trigger", -timedelta(minutes=meeting.reminder_min))
        event.add_component(alarm)
    return event


async def render_feed(session: DatabaseSession, *, token: str) -> bytes:
    user = await session.scalar(
        select(User)
        .join(CalendarSubscription)
        .where(CalendarSubscription.token == token, User.removed_at.is_(None))
    )
    if user is None:
        raise NotFoundError("calendar subscription not found")
    statement = select_visible_meetings(user).where(
        Meeting.attendee_ids.contains([user.id]),
        Meeting.start_at > get_current_time() - HISTORY_LENGTH,
    )
    calendar = build_calendar("PUBLISH")
    calendar.add("x-wr-calname", "Dealwave")
    calendar.add("refresh-interval", vDuration(REFRESH_INTERVAL), parameters={"VALUE": "DURATION"})
    for meeting in await session.scalars(statement.order_by(Meeting.start_at)):
        calendar.add_component(build_feed_event(meeting))
    return bytes(calendar.to_ical())

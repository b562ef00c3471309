"""Who is busy, and when all attendees are free within their working hours."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from itertools import islice
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select

from dealwave.accounts.models import User
from dealwave.accounts.permissions import require_member
from dealwave.accounts.service import select_members
from dealwave.core.clock import get_current_time
from dealwave.core.database import DatabaseSession
from dealwave.meetings.models import Meeting
from dealwave.meetings.scope import build_overlap_condition
from dealwave.scheduling.models import MemberWorkingHours
from dealwave.scheduling.schemas import (
    Availability,
    AvailabilityQuery,
    BusyAttendee,
    FreeTimeQuery,
    FreeTimes,
    WorkingHours,
)
from dealwave.scheduling.series_conflicts import find_later_conflicts
from dealwave.scheduling.working_hours import build_working_hours, is_within_working_hours

SEARCH_HORIZON = timedelta(days=21)
START_INTERVAL = timedelta(minutes=15)
SUGGESTION_INTERVAL = timedelta(minutes=30)
SUGGESTION_COUNT = 3
EPOCH = datetime.fromtimestamp(0, UTC)


@dataclass(frozen=True)
class AttendeeCalendar:
    user_id: UUID
    zone: ZoneInfo
    working_hours: WorkingHours
    meetings: Sequence[Meeting]

    def is_working(self, start_at: datetime, end_at: datetime) -> bool:
        return is_within_working_hours(self.working_hours, self.zone, start_at, end_at)

    def is_free(self, start_at: datetime, end_at: datetime) -> bool:
        return self.is_working(start_at, end_at) and not find_busy_until(
            self.meetings, start_at, end_at
        )


def find_busy_until(
    meetings: Sequence[Meeting], start_at: datetime, end_at: datetime
) -> datetime | None:
    """Return the latest end of the `meetings` that overlap the period, if any does."""
    return max((item.end_at for item in meetings if item.overlaps(start_at, end_at)), default=None)


def round_up(instant: datetime, interval: timedelta) -> datetime:
    return instant + (EPOCH - instant) % interval


async def list_attended_meetings(
    session: DatabaseSession,
    *,
    fund_id: UUID,
    attendee_ids: Sequence[UUID],
    start_at: datetime,
    end_at: datetime,
) -> Sequence[Meeting]:
    """The result decides which times are free and is never sent to a founder."""
    statement = select(Meeting).where(
        Meeting.fund_id == fund_id,
        Meeting.cancelled_at.is_(None),
        Meeting.attendee_ids.overlap(attendee_ids),
        build_overlap_condition(start_at, end_at),
    )
    return (await session.scalars(statement)).all()


async def load_calendars(
    session: DatabaseSession, *, user: User, query: FreeTimeQuery
) -> list[AttendeeCalendar]:
    fund_id = require_member(user)
    meetings = await list_attended_meetings(
        session,
        fund_id=fund_id,
        attendee_ids=query.attendee_ids,
        start_at=query.start_at,
        end_at=query.start_at + SEARCH_HORIZON,
    )
    other_meetings = [meeting for meeting in meetings if meeting.id != query.ignored_meeting_id]
    statement = (
        select_members(fund_id)
        .add_columns(MemberWorkingHours)
        .outerjoin(MemberWorkingHours, MemberWorkingHours.user_id == User.id)
        .where(User.id.in_(query.attendee_ids))
        .order_by(User.name)
    )
    return [
        AttendeeCalendar(
            user_id=member.id,
            zone=ZoneInfo(member.time_zone),
            working_hours=build_working_hours(stored_hours),
            meetings=[meeting for meeting in other_meetings if member.id in meeting.attendee_ids],
        )
        for member, stored_hours in await session.execute(statement)
    ]


def iterate_free_starts(
    calendars: Sequence[AttendeeCalendar], query: FreeTimeQuery
) -> Iterator[datetime]:
    """Yield future starts from `query.start_at` on, whose periods do not overlap each other."""
    duration = timedelta(minutes=query.duration_min)
    start_at = round_up(max(query.start_at, get_current_time()), START_INTERVAL)
    while start_at + duration <= query.start_at + SEARCH_HORIZON:
        if all(calendar.is_free(start_at, start_at + duration) for calendar in calendars):
            yield start_at
            start_at = round_up(start_at + duration, SUGGESTION_INTERVAL)
        else:
            start_at += START_INTERVAL


async def find_free_times(
    session: DatabaseSession, *, user: User, query: FreeTimeQuery
) -> FreeTimes:
    calendars = await load_calendars(session, user=user, query=query)
    return FreeTimes(starts=list(iterate_free_starts(calendars, query)))


async def check_availability(
    session: DatabaseSession, *, user: User, query: AvailabilityQuery
) -> Availability:
    calendars = await load_calendars(session, user=user, query=query)
    period = (query.start_at, query.start_at + timedelta(minutes=query.duration_min))
    return Availability(
        busy_attendees=[
            BusyAttendee(user_id=calendar.user_id, busy_until=busy_until)
            for calendar in calendars
            if (busy_until := find_busy_until(calendar.meetings, *period))
        ],
        off_hours_user_ids=[
            calendar.user_id for calendar in calendars if not calendar.is_working(*period)
        ],
        suggestions=list(islice(iterate_free_starts(calendars, query), SUGGESTION_COUNT)),
        later_conflicts=await find_later_conflicts(
            session, user=user, query=query, member_ids=[calendar.user_id for calendar in calendars]
        ),
    )

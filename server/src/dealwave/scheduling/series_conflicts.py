"""Who is busy during the later occurrences of a series."""

from datetime import timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import or_

from dealwave.accounts.models import User
from dealwave.core.clock import get_current_time
from dealwave.core.database import DatabaseSession
from dealwave.meetings.models import Meeting
from dealwave.meetings.recurrence import expand_series
from dealwave.meetings.schemas import Recurrence
from dealwave.meetings.scope import build_overlap_condition, select_visible_meetings
from dealwave.scheduling.schemas import AvailabilityQuery, OccurrenceConflict


def is_edited_with(meeting: Meeting, edited_meeting: Meeting | None) -> bool:
    """Whether an edit of `edited_meeting` and its following occurrences includes `meeting`."""
    return (
        edited_meeting is not None
        and (meeting.series_id or meeting.id) == (edited_meeting.series_id or edited_meeting.id)
        and meeting.occurrence_index >= edited_meeting.occurrence_index
    )


async def find_later_conflicts(
    session: DatabaseSession, *, user: User, query: AvailabilityQuery, member_ids: list[UUID]
) -> list[OccurrenceConflict]:
    """`member_ids` are those of `query.attendee_ids` who are still members."""
    if query.frequency is None or query.until_date is None:
        return []
    recurrence = Recurrence(frequency=query.frequency, until_date=query.until_date)
    starts = expand_series(query.start_at, recurrence, ZoneInfo(query.time_zone or user.time_zone))
    duration = timedelta(minutes=query.duration_min)
    periods = [(start, start + duration) for start in starts[1:] if start > get_current_time()]
    if not periods:
        return []
    visible_meetings = select_visible_meetings(user)
    edited_meeting = await session.scalar(
        visible_meetings.where(Meeting.id == query.ignored_meeting_id)
    )
    statement = visible_meetings.where(
        Meeting.attendee_ids.overlap(member_ids),
        or_(*(build_overlap_condition(*period) for period in periods)),
    )
    meetings = [
        meeting
        for meeting in await session.scalars(statement)
        if not is_edited_with(meeting, edited_meeting)
    ]
    conflicts = []
    for start_at, end_at in periods:
        overlapping_meetings = [item for item in meetings if item.overlaps(start_at, end_at)]
        busy_user_ids = [
            user_id
            for user_id in member_ids
            if any(user_id in meeting.attendee_ids for meeting in overlapping_meetings)
        ]
        if busy_user_ids:
            conflicts.append(OccurrenceConflict(start_at=start_at, busy_user_ids=busy_user_ids))
    return conflicts

"""Creating a meeting or a series."""

from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from dealwave.accounts.models import User
from dealwave.accounts.permissions import require_member
from dealwave.applications.publishing import publish_application
from dealwave.applications.scope import get_application
from dealwave.core.clock import get_current_time
from dealwave.core.database import DatabaseSession
from dealwave.meetings.announcements import announce_change
from dealwave.meetings.models import Meeting
from dealwave.meetings.recurrence import derive_occurrence_id, expand_series
from dealwave.meetings.reminders import schedule_reminder
from dealwave.meetings.schemas import MeetingCreate
from dealwave.meetings.scope import select_visible_meetings
from dealwave.meetings.series import assign_recurrence
from dealwave.meetings.validation import validate_attendees, validate_founder_invitation


def build_occurrence(
    organizer: User, request: MeetingCreate, *, index: int, start_at: datetime
) -> Meeting:
    meeting = Meeting(
        id=derive_occurrence_id(request.id, index),
        fund_id=organizer.fund_id,
        application_id=request.application_id,
        organizer_id=organizer.id,
        title=request.title,
        start_at=start_at,
        duration_min=request.duration_min,
        time_zone=request.time_zone or organizer.time_zone,
        attendee_ids=request.attendee_ids or [organizer.id],
        invites_founders=request.invites_founders,
        location=request.location,
        notes=request.notes,
        reminder_min=request.reminder_min,
    )
    schedule_reminder(meeting)
    return meeting


def build_series(organizer: User, request: MeetingCreate) -> list[Meeting]:
    if request.recurrence is None:
        return [build_occurrence(organizer, request, index=0, start_at=request.start_at)]
    zone = ZoneInfo(request.time_zone or organizer.time_zone)
    series = [
        build_occurrence(organizer, request, index=index, start_at=start_at)
        for index, start_at in enumerate(expand_series(request.start_at, request.recurrence, zone))
    ]
    assign_recurrence(series, request.recurrence)
    return series


async def link_application(session: DatabaseSession, *, user: User, request: MeetingCreate) -> None:
    """Check the application of `request` and count the meeting as activity on it."""
    application = None
    if request.application_id:
        application = await get_application(
            session, user=user, application_id=request.application_id, for_update=True
        )
        application.last_activity_at = max(application.last_activity_at, get_current_time())
        await publish_application(session, application)
    if request.invites_founders:
        validate_founder_invitation(application)


async def store_meeting(
    session: DatabaseSession, *, organizer: User, request: MeetingCreate, actor_id: UUID | None
) -> Meeting:
    """Store and announce the meeting, and return its first occurrence."""
    series = build_series(organizer, request)
    fund_id = require_member(organizer)
    await validate_attendees(session, fund_id=fund_id, attendee_ids=series[0].attendee_ids)
    await link_application(session, user=organizer, request=request)
    session.add_all(series)
    await session.flush()
    await announce_change(session, series, previous_entries={}, actor_id=actor_id)
    return series[0]


async def create_meeting(
    session: DatabaseSession, *, user: User, request: MeetingCreate
) -> Meeting:
    require_member(user)
    statement = select_visible_meetings(user, include_cancelled=True)
    if stored_meeting := await session.scalar(statement.where(Meeting.id == request.id)):
        return stored_meeting
    return await store_meeting(session, organizer=user, request=request, actor_id=user.id)

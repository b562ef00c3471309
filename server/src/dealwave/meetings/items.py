"""Reading meetings for fund members."""

from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import distinct_on

from dealwave.accounts.models import User
from dealwave.accounts.permissions import require_member
from dealwave.applications.models import Application
from dealwave.core.clock import get_current_time
from dealwave.core.database import DatabaseSession
from dealwave.core.errors import FieldError
from dealwave.core.pagination import Keyset
from dealwave.media.urls import build_image_url
from dealwave.meetings.models import Meeting
from dealwave.meetings.schemas import (
    MeetingApplication,
    MeetingItem,
    MeetingListQuery,
    MeetingPage,
    Recurrence,
)
from dealwave.meetings.scope import build_ends_after_condition, select_visible_meetings

CHRONOLOGICAL_KEYSET = Keyset([Meeting.start_at, Meeting.id], is_descending=False)


def build_item(meeting: Meeting, application: MeetingApplication | None) -> MeetingItem:
    return MeetingItem(
        id=meeting.id,
        version=meeting.version,
        fund_id=meeting.fund_id,
        title=meeting.title,
        start_at=meeting.start_at,
        duration_min=meeting.duration_min,
        time_zone=meeting.time_zone,
        application_id=application.id if application else None,
        application=application,
        organizer_id=meeting.organizer_id,
        attendee_ids=meeting.attendee_ids,
        invites_founders=meeting.invites_founders and application is not None,
        location=meeting.location,
        notes=meeting.notes,
        reminder_min=meeting.reminder_min,
        series_id=meeting.series_id,
        occurrence_index=meeting.occurrence_index,
        recurrence=Recurrence.model_validate(meeting) if meeting.frequency else None,
        is_cancelled=meeting.cancelled_at is not None,
    )


async def load_items(session: DatabaseSession, meetings: Sequence[Meeting]) -> list[MeetingItem]:
    statement = select(Application.id, Application.name, Application.logo_id).where(
        Application.id.in_({meeting.application_id for meeting in meetings}),
        Application.deleted_at.is_(None),
    )
    applications = {
        row.id: MeetingApplication(
            id=row.id, name=row.name, logo_url=build_image_url(session.settings, row.logo_id)
        )
        for row in await session.execute(statement)
    }
    return [build_item(meeting, applications.get(meeting.application_id)) for meeting in meetings]


async def load_item(session: DatabaseSession, meeting: Meeting) -> MeetingItem:
    return (await load_items(session, [meeting]))[0]


async def list_meetings(
    session: DatabaseSession, *, user: User, query: MeetingListQuery
) -> MeetingPage:
    require_member(user)
    if query.start and query.end and query.end < query.start:
        raise FieldError({"end": "Choose an end after the start."})
    statement = select_visible_meetings(user)
    if query.start:
        statement = statement.where(build_ends_after_condition(query.start))
    if query.end:
        statement = statement.where(Meeting.start_at < query.end)
    if query.application_id:
        statement = statement.where(Meeting.application_id == query.application_id)
    rows = await session.scalars(CHRONOLOGICAL_KEYSET.select_page(statement, query))
    meetings, next_cursor = CHRONOLOGICAL_KEYSET.split_page(rows.all(), query)
    return MeetingPage(items=await load_items(session, meetings), next_cursor=next_cursor)


async def list_next_meetings(session: DatabaseSession, *, user: User) -> MeetingPage:
    """List, for each application, the first meeting that has not ended."""
    require_member(user)
    statement = (
        select_visible_meetings(user)
        .where(Meeting.application_id.is_not(None), build_ends_after_condition(get_current_time()))
        .ext(distinct_on(Meeting.application_id))
        .order_by(Meeting.application_id, Meeting.start_at)
    )
    meetings = (await session.scalars(statement)).all()
    return MeetingPage(items=await load_items(session, meetings), next_cursor=None)

"""A month of meetings around today, in the time zone of this machine."""

from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

import numpy as np
from pydantic import Field
from sqlalchemy import update
from tzlocal import get_localzone_name

from dealwave.accounts.models import User
from dealwave.core.clock import get_current_time
from dealwave.core.database import DatabaseSession
from dealwave.core.runtime import Runtime
from dealwave.core.schemas import Schema
from dealwave.funds.service import build_slug
from dealwave.meetings.creation import create_meeting
from dealwave.meetings.models import Frequency
from dealwave.meetings.schemas import MeetingCreate, Recurrence
from dealwave.notifications.models import Notification, NotificationKind
from dealwave.scheduling.availability import round_up
from dealwave.scheduling.proposals import create_proposal
from dealwave.scheduling.schemas import ProposalCreate
from dev.seed.context import (
    MAIN_FUND_SLUG,
    begin_past_transaction,
    get_seeded_application,
    get_seeded_user,
)
from dev.seed.datasets import read_dataset

LOCAL_ZONE = ZoneInfo((get_localzone_name() or "UTC").replace("Etc/UTC", "UTC"))
EARLIEST_TIME_TODAY = time(10)
LATEST_TIME_TODAY = time(18)
MIN_LEAD_TIME = timedelta(minutes=15)


class SeedMeeting(Schema):
    fund: str = MAIN_FUND_SLUG
    title: str
    application: str | None = None
    attendees: list[str]
    workday: int = 0
    workdays: tuple[int, ...] = ()
    local_time: time | None = Field(default=None, alias="time")
    offset_min: int = 0
    duration_min: int
    location: str = ""
    notes: str = ""


def load_meetings(key: str) -> list[SeedMeeting]:
    return [SeedMeeting.model_validate(item) for item in read_dataset("meetings")[key]]


def get_workday(offset: int) -> date:
    today = get_current_time().astimezone(LOCAL_ZONE).date()
    if offset == 0:
        return today
    workday = np.busday_offset(today, offset, roll="backward" if offset > 0 else "forward")
    return date.fromisoformat(str(workday))


def compute_start(item: SeedMeeting, day: date) -> datetime:
    if item.local_time:
        return datetime.combine(day, item.local_time, LOCAL_ZONE)
    next_half_hour = round_up(get_current_time() + MIN_LEAD_TIME, timedelta(minutes=30))
    earliest = datetime.combine(day, EARLIEST_TIME_TODAY, LOCAL_ZONE)
    latest = datetime.combine(day, LATEST_TIME_TODAY, LOCAL_ZONE)
    return min(max(next_half_hour, earliest), latest) + timedelta(minutes=item.offset_min)


async def build_request(
    session: DatabaseSession, item: SeedMeeting, start_at: datetime
) -> tuple[User, MeetingCreate]:
    attendees = [
        await get_seeded_user(session, f"{name}@{item.fund}.example") for name in item.attendees
    ]
    request = MeetingCreate(
        title=item.title,
        start_at=start_at,
        duration_min=item.duration_min,
        attendee_ids=[attendee.id for attendee in attendees],
        location=item.location,
        notes=item.notes,
    )
    if item.application:
        application = await get_seeded_application(session, item.application, item.fund)
        request.application_id = application.id
        request.invites_founders = True
        request.title = f"{item.title} with {application.name}"
        request.location = f"https://meet.{item.fund}.example/{build_slug(application.name)}"
    return attendees[0], request


async def seed_meeting(
    runtime: Runtime, item: SeedMeeting, day: date, recurrence: Recurrence | None = None
) -> None:
    start_at = compute_start(item, day)
    days_ago = max((get_current_time() - start_at).days + 2, 1)
    async with begin_past_transaction(runtime, days_ago=days_ago) as session:
        organizer, request = await build_request(session, item, start_at)
        request.recurrence = recurrence
        await create_meeting(session, user=organizer, request=request)


async def seed_proposal(runtime: Runtime, item: SeedMeeting) -> None:
    slots = [compute_start(item, get_workday(offset)) for offset in item.workdays]
    async with begin_past_transaction(runtime, days_ago=0.2) as session:
        organizer, meeting = await build_request(session, item, slots[0])
        assert meeting.application_id is not None
        request = ProposalCreate.model_validate({**dict(meeting), "slots": slots})
        await create_proposal(
            session, user=organizer, application_id=meeting.application_id, request=request
        )


async def mark_old_invitations_read(runtime: Runtime) -> None:
    is_old = Notification.created_at < get_current_time() - timedelta(hours=12)
    async with runtime.begin_transaction() as session:
        await session.execute(
            update(Notification)
            .where(Notification.kind == NotificationKind.MEETING, is_old)
            .values(read_at=Notification.created_at)
        )


async def run_step(runtime: Runtime) -> None:
    async with runtime.begin_transaction() as session:
        await session.execute(update(User).values(time_zone=LOCAL_ZONE.key))
    today = get_workday(0)
    first_monday = today - timedelta(weeks=3, days=today.weekday())
    weekly = Recurrence(frequency=Frequency.WEEKLY, until_date=today + timedelta(weeks=26))
    for item in load_meetings("weekly_meetings"):
        await seed_meeting(runtime, item, first_monday, weekly)
    for item in load_meetings("meetings"):
        await seed_meeting(runtime, item, get_workday(item.workday))
    for item in load_meetings("proposals"):
        await seed_proposal(runtime, item)
    await mark_old_invitations_read(runtime)

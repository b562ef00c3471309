from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from dealwave.core.schemas import Name, Schema, TimeZoneName
from dealwave.meetings.models import Frequency
from dealwave.meetings.schemas import AttendeeIds, DurationMin, Instant, Location

MINUTES_PER_DAY = 24 * 60
MAX_SLOT_COUNT = 5

IsoWeekday = Annotated[int, Field(ge=1, le=7)]


class WorkingHours(Schema):
    """Minutes after midnight in the member's time zone, on ISO weekdays (Monday is 1)."""

    weekdays: list[IsoWeekday] = Field(max_length=7)
    start_minute: int = Field(ge=0, lt=MINUTES_PER_DAY)
    end_minute: int = Field(ge=1, le=MINUTES_PER_DAY)


class FreeTimeQuery(Schema):
    start_at: Instant
    duration_min: DurationMin
    attendee_ids: AttendeeIds
    # The meeting being edited, which does not conflict with itself.
    ignored_meeting_id: UUID | None = None


class AvailabilityQuery(FreeTimeQuery):
    """With `frequency` and `until_date`, the later occurrences are checked too."""

    frequency: Frequency | None = None
    until_date: date | None = None
    time_zone: TimeZoneName | None = None


class FreeTimes(Schema):
    starts: list[datetime]


class BusyAttendee(Schema):
    user_id: UUID
    busy_until: datetime


class OccurrenceConflict(Schema):
    start_at: datetime
    busy_user_ids: list[UUID]


class Availability(Schema):
    """All fields but `later_conflicts` describe the first occurrence."""

    busy_attendees: list[BusyAttendee]
    off_hours_user_ids: list[UUID]
    suggestions: list[datetime]
    later_conflicts: list[OccurrenceConflict]


class ProposalCreate(Schema):
    id: UUID
    title: Name
    duration_min: DurationMin
    attendee_ids: AttendeeIds
    location: Location = ""
    slots: list[Instant] = Field(min_length=1, max_length=MAX_SLOT_COUNT)


class ProposalItem(Schema):
    """`open_slots` leaves out the slots that have passed or have been taken since."""

    id: UUID
    title: str
    duration_min: int
    open_slots: list[datetime]


class OpenProposal(Schema):
    proposal: ProposalItem | None


class SlotChoice(Schema):
    start_at: Instant


class FounderProposal(ProposalItem):
    application_id: UUID


class FounderMeeting(Schema):
    id: UUID
    application_id: UUID
    title: str
    start_at: datetime
    duration_min: int
    location: str


class FounderSchedule(Schema):
    """The founder's meetings that have not ended and the proposals that await a pick."""

    meetings: list[FounderMeeting]
    proposals: list[FounderProposal]

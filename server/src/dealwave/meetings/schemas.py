from datetime import UTC, date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AfterValidator, AwareDatetime, Field, StringConstraints

from dealwave.core.pagination import Page, PageQuery
from dealwave.core.schemas import MAX_TEXT_LENGTH, MAX_URL_LENGTH, Name, Schema, TimeZoneName
from dealwave.meetings.models import MAX_DURATION_MIN, Frequency

MIN_YEAR = 1970
MAX_YEAR = 2200
MAX_ATTENDEE_COUNT = 100
MAX_REMINDER_MIN = 7 * 24 * 60
DEFAULT_REMINDER_MIN = 10


def normalize_instant(instant: datetime) -> datetime:
    if not MIN_YEAR <= instant.year <= MAX_YEAR:
        raise ValueError(f"Choose a date between {MIN_YEAR} and {MAX_YEAR}.")
    # iCalendar has no fractions of a second.
    return instant.astimezone(UTC).replace(microsecond=0)


def remove_duplicates(ids: list[UUID]) -> list[UUID]:
    return list(dict.fromkeys(ids))


Instant = Annotated[AwareDatetime, AfterValidator(normalize_instant)]
DurationMin = Annotated[int, Field(ge=1, le=MAX_DURATION_MIN)]
ReminderMin = Annotated[int, Field(ge=1, le=MAX_REMINDER_MIN)]
AttendeeIds = Annotated[
    list[UUID],
    Field(min_length=1, max_length=MAX_ATTENDEE_COUNT),
    AfterValidator(remove_duplicates),
]
Location = Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_URL_LENGTH)]
Notes = Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_TEXT_LENGTH)]


class Recurrence(Schema):
    """`until_date` is inclusive, in the meeting's time zone."""

    frequency: Frequency
    until_date: date


class MeetingCreate(Schema):
    """`time_zone` defaults to the caller's, and `attendee_ids` to the caller alone."""

    id: UUID = Field(default_factory=uuid4)
    title: Name
    start_at: Instant
    duration_min: DurationMin
    time_zone: TimeZoneName | None = None
    recurrence: Recurrence | None = None
    application_id: UUID | None = None
    attendee_ids: AttendeeIds | None = None
    invites_founders: bool = False
    location: Location = ""
    notes: Notes = ""
    reminder_min: ReminderMin | None = DEFAULT_REMINDER_MIN


class SeriesScope(StrEnum):
    SINGLE = "single"
    FOLLOWING = "following"


class MeetingChangeRequest(Schema):
    """`base_version` is the version that the caller saw. A repeated `change_id` has no effect."""

    change_id: UUID
    base_version: int = Field(ge=1)
    scope: SeriesScope = SeriesScope.SINGLE


class MeetingUpdate(MeetingChangeRequest):
    """An omitted field keeps its value.

    Null clears `application_id`, `reminder_min` and `recurrence`.
    With `recurrence`, the change applies to the following occurrences whatever `scope` is.
    """

    title: Name | None = None
    start_at: Instant | None = None
    duration_min: DurationMin | None = None
    application_id: UUID | None = None
    attendee_ids: AttendeeIds | None = None
    invites_founders: bool | None = None
    location: Location | None = None
    notes: Notes | None = None
    reminder_min: ReminderMin | None = None
    recurrence: Recurrence | None = None

    @property
    def has_recurrence(self) -> bool:
        return "recurrence" in self.model_fields_set


class MeetingListQuery(PageQuery):
    """Selects the meetings that overlap the period from `start` to `end`."""

    start: Instant | None = None
    end: Instant | None = None
    application_id: UUID | None = None


class MeetingApplication(Schema):
    id: UUID
    name: str
    logo_url: str | None


class MeetingItem(Schema):
    """For fund members only, because it has the private notes."""

    id: UUID
    version: int
    fund_id: UUID
    title: str
    start_at: datetime
    duration_min: int
    time_zone: str
    application_id: UUID | None
    application: MeetingApplication | None
    organizer_id: UUID
    attendee_ids: list[UUID]
    invites_founders: bool
    location: str
    notes: str
    reminder_min: int | None
    series_id: UUID | None
    occurrence_index: int
    recurrence: Recurrence | None
    is_cancelled: bool


class MeetingPage(Page[MeetingItem]):
    pass

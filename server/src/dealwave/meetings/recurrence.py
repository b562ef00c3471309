"""The ids and start times of a series, which keeps its wall-clock time across clock changes.

As in RFC 5545, a local time that a clock change skips moves forward by the length of the gap, and
one that occurs twice means the first. `zoneinfo` resolves both this way when `fold` is 0.
"""

from collections.abc import Iterator, Sequence
from datetime import UTC, datetime
from itertools import islice, takewhile
from uuid import UUID
from zoneinfo import ZoneInfo

from dateutil.relativedelta import relativedelta
from dateutil.rrule import rrulestr

from dealwave.core.errors import FieldError
from dealwave.meetings.models import Frequency, Meeting
from dealwave.meetings.schemas import Recurrence

SHORTEST_MONTH_DAY_COUNT = 28
MAX_SERIES_LENGTH = relativedelta(years=1)
UUID_GROUP_MODULUS = 0x10000


def derive_occurrence_id(base_id: UUID, index: int) -> UUID:
    """Add `index` to the second group of `base_id`.

    The app derives the same ids, so that it can edit an occurrence that it added offline.
    """
    groups = str(base_id).split("-")
    groups[1] = f"{(int(groups[1], 16) + index) % UUID_GROUP_MODULUS:04x}"
    return UUID("-".join(groups))


def build_rule_text(frequency: Frequency, local_start: datetime) -> str:
    """Return an RRULE value. A month without the day of `local_start` uses its last day."""
    if frequency is Frequency.WEEKLY:
        return "FREQ=WEEKLY"
    if frequency is Frequency.BIWEEKLY:
        return "FREQ=WEEKLY;INTERVAL=2"
    if local_start.day <= SHORTEST_MONTH_DAY_COUNT:
        return "FREQ=MONTHLY"
    month_days = ",".join(map(str, range(SHORTEST_MONTH_DAY_COUNT, local_start.day + 1)))
    return f"FREQ=MONTHLY;BYMONTHDAY={month_days};BYSETPOS=-1"


def iterate_starts(start_at: datetime, frequency: Frequency, zone: ZoneInfo) -> Iterator[datetime]:
    local_start = start_at.astimezone(zone)
    rule = rrulestr(build_rule_text(frequency, local_start), dtstart=local_start)
    # The rule drops `fold`, so its first instant can differ from `start_at`.
    yield start_at
    for local_time in islice(rule, 1, None):
        yield local_time.astimezone(UTC)


def list_starts(start_at: datetime, recurrence: Recurrence, zone: ZoneInfo) -> list[datetime]:
    starts = iterate_starts(start_at, recurrence.frequency, zone)
    return list(
        takewhile(lambda start: start.astimezone(zone).date() <= recurrence.until_date, starts)
    )


def expand_series(start_at: datetime, recurrence: Recurrence, zone: ZoneInfo) -> list[datetime]:
    """List the starts after checking `recurrence.until_date`."""
    start_date = start_at.astimezone(zone).date()
    if recurrence.until_date < start_date:
        raise FieldError({"recurrence.untilDate": "The repeat cannot end before this meeting."})
    if recurrence.until_date > start_date + MAX_SERIES_LENGTH:
        raise FieldError({"recurrence.untilDate": "A meeting can repeat for at most one year."})
    return list_starts(start_at, recurrence, zone)


def compute_moved_starts(occurrences: Sequence[Meeting], start_at: datetime) -> list[datetime]:
    """Return the starts of consecutive `occurrences` after the first has moved to `start_at`."""
    first, *following = occurrences
    zone = first.zone
    local_start = start_at.astimezone(zone)
    if first.frequency and local_start.date() != first.local_date:
        return list(islice(iterate_starts(start_at, first.frequency, zone), len(occurrences)))
    # Each occurrence keeps its date, so a series on the 31st edited in February stays on the 31st.
    time_of_day = local_start.time().replace(fold=0)
    dates = [meeting.local_date for meeting in following]
    return [start_at, *(datetime.combine(day, time_of_day, zone).astimezone(UTC) for day in dates)]

"""Rearranging the rows of a series when its frequency or end date changes.

A series' id is that of its first row, and `occurrence_index` counts its rows from 0 without gaps.
"""

from collections.abc import Sequence
from datetime import datetime
from itertools import islice
from uuid import UUID

from dealwave.core.clock import get_current_time
from dealwave.meetings.models import Meeting
from dealwave.meetings.recurrence import (
    derive_occurrence_id,
    expand_series,
    iterate_starts,
    list_starts,
)
from dealwave.meetings.reminders import schedule_reminder
from dealwave.meetings.schemas import Recurrence


def move_occurrence(meeting: Meeting, start_at: datetime) -> None:
    if start_at != meeting.start_at:
        meeting.start_at = start_at
        schedule_reminder(meeting)


def cancel_occurrence(meeting: Meeting) -> None:
    meeting.cancelled_at = meeting.cancelled_at or get_current_time()
    meeting.remind_at = None


def detach_occurrence(meeting: Meeting) -> None:
    meeting.series_id = meeting.frequency = meeting.until_date = meeting.original_start_at = None
    meeting.occurrence_index = 0


def copy_occurrence(template: Meeting, *, meeting_id: UUID, start_at: datetime) -> Meeting:
    """The copy has no notes, because those of `template` may be its minutes."""
    meeting = Meeting(
        id=meeting_id,
        version=template.version,
        fund_id=template.fund_id,
        application_id=template.application_id,
        organizer_id=template.organizer_id,
        title=template.title,
        start_at=start_at,
        duration_min=template.duration_min,
        time_zone=template.time_zone,
        attendee_ids=template.attendee_ids,
        invites_founders=template.invites_founders,
        location=template.location,
        reminder_min=template.reminder_min,
    )
    schedule_reminder(meeting)
    return meeting


def assign_recurrence(series: Sequence[Meeting], recurrence: Recurrence) -> None:
    """Number the rows and give each the start that the recurring iCalendar event has for it."""
    first = series[0]
    first_start = first.original_start_at or first.start_at
    original_starts = islice(
        iterate_starts(first_start, recurrence.frequency, first.zone), len(series)
    )
    for index, (meeting, start_at) in enumerate(zip(series, original_starts, strict=True)):
        meeting.series_id = first.id
        meeting.occurrence_index = index
        meeting.frequency = recurrence.frequency
        meeting.until_date = recurrence.until_date
        meeting.original_start_at = start_at


def update_until_date(series: Sequence[Meeting]) -> None:
    """Moving or cancelling occurrences can change the date on which a series ends."""
    dates = [meeting.local_date for meeting in series if meeting.cancelled_at is None]
    if series[0].frequency is None or not dates:
        return
    for meeting in series:
        meeting.until_date = max(dates)


def restart_series(
    occurrences: Sequence[Meeting], recurrence: Recurrence | None, *, change_id: UUID
) -> list[Meeting]:
    """Return the series that starts with `occurrences[0]` and follows `recurrence`.

    An occurrence on one of its dates is reused, with its notes. The others are cancelled.
    """
    first, *following = occurrences
    starts = expand_series(first.start_at, recurrence, first.zone) if recurrence else []
    reusable = {item.local_date: item for item in following if item.cancelled_at is None}
    series = [first]
    for index, start_at in enumerate(starts[1:], start=1):
        meeting = reusable.get(start_at.astimezone(first.zone).date()) or copy_occurrence(
            first, meeting_id=derive_occurrence_id(change_id, index), start_at=start_at
        )
        move_occurrence(meeting, start_at)
        series.append(meeting)
    for meeting in occurrences:
        detach_occurrence(meeting)
        if meeting not in series:
            cancel_occurrence(meeting)
    if recurrence:
        assign_recurrence(series, recurrence)
    return series


def list_starts_from(
    series: Sequence[Meeting], meeting: Meeting, recurrence: Recurrence
) -> list[datetime]:
    """List the starts of `meeting` and of the occurrences that `recurrence` puts after it."""
    starts = expand_series(meeting.start_at, recurrence, meeting.zone)
    first_start = series[0].original_start_at
    if first_start is None or meeting.start_at != meeting.original_start_at:
        return starts
    # Counted from its first row, a series on the 31st that is extended in February stays on it.
    return list_starts(first_start, recurrence, meeting.zone)[meeting.occurrence_index :]


def change_series_end(
    series: Sequence[Meeting], meeting: Meeting, recurrence: Recurrence, *, change_id: UUID
) -> list[Meeting]:
    """Return `series` cut off at `recurrence.until_date`, or continued with copies of `meeting`."""
    starts = list_starts_from(series, meeting, recurrence)
    new_series = list(series)
    while new_series[-1].cancelled_at is not None:
        detach_occurrence(new_series.pop())
    remaining = new_series[meeting.occurrence_index :]
    for occurrence in remaining:
        if occurrence.local_date > recurrence.until_date:
            cancel_occurrence(occurrence)
    for index in range(len(remaining), len(starts)):
        meeting_id = derive_occurrence_id(change_id, index)
        new_series.append(copy_occurrence(meeting, meeting_id=meeting_id, start_at=starts[index]))
    assign_recurrence(new_series, recurrence)
    return new_series

"""Editing one occurrence, or one and those that follow it."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from dealwave.accounts.models import User
from dealwave.applications.scope import get_application
from dealwave.core.database import DatabaseSession
from dealwave.core.errors import ConflictError
from dealwave.meetings.announcements import announce_change
from dealwave.meetings.changes import check_conflict, get_targets, lock_series, record_change
from dealwave.meetings.models import Meeting, MeetingChange
from dealwave.meetings.participants import load_entries_by_participant
from dealwave.meetings.recurrence import compute_moved_starts
from dealwave.meetings.reminders import schedule_reminder
from dealwave.meetings.schemas import MeetingChangeRequest, MeetingUpdate, SeriesScope
from dealwave.meetings.scope import get_fund_meeting
from dealwave.meetings.series import (
    change_series_end,
    move_occurrence,
    restart_series,
    update_until_date,
)
from dealwave.meetings.validation import validate_attendees, validate_founder_invitation

CLEARABLE_FIELDS = {"application_id", "reminder_min"}
NON_COPIED_FIELDS = {"start_at", "recurrence", "notes", *MeetingChangeRequest.model_fields}


def update_fields(targets: Sequence[Meeting], update: MeetingUpdate) -> None:
    """`update.notes` does not replace notes that differ from those of the edited occurrence."""
    values = update.model_dump(exclude_unset=True, exclude=NON_COPIED_FIELDS)
    previous_notes = targets[0].notes
    for target in targets:
        if target.cancelled_at is not None:
            continue
        previous_reminder_min = target.reminder_min
        for field, value in values.items():
            if value is not None or field in CLEARABLE_FIELDS:
                setattr(target, field, value)
        if update.notes is not None and target.notes == previous_notes:
            target.notes = update.notes
        if target.application_id is None:
            target.invites_founders = False
        if target.reminder_min != previous_reminder_min:
            schedule_reminder(target)


def move_targets(targets: Sequence[Meeting], start_at: datetime) -> None:
    starts = compute_moved_starts(targets, start_at)
    for target, moved_start in zip(targets, starts, strict=True):
        if target.cancelled_at is None:
            move_occurrence(target, moved_start)


def update_schedule(
    series: Sequence[Meeting], targets: Sequence[Meeting], update: MeetingUpdate
) -> list[Sequence[Meeting]]:
    """Apply `update.start_at` and `update.recurrence`, and return the resulting series.

    A recurring event has one rule, so a new frequency splits the earlier occurrences off.
    """
    meeting = targets[0]
    frequency = update.recurrence.frequency if update.recurrence else None
    if update.has_recurrence and frequency is not meeting.frequency:
        earlier_series = series[: meeting.occurrence_index]
        move_occurrence(meeting, update.start_at or meeting.start_at)
        new_series = restart_series(targets, update.recurrence, change_id=update.change_id)
        return [earlier_series, new_series] if earlier_series else [new_series]
    if update.start_at:
        move_targets(targets, update.start_at)
    if update.recurrence:
        return [change_series_end(series, meeting, update.recurrence, change_id=update.change_id)]
    return [series]


async def validate_links(
    session: DatabaseSession, *, user: User, meeting: Meeting, update: MeetingUpdate
) -> None:
    added_ids = set(update.attendee_ids or []) - set(meeting.attendee_ids)
    await validate_attendees(session, fund_id=meeting.fund_id, attendee_ids=added_ids)
    if update.application_id is None and not update.invites_founders:
        return
    is_relinked = "application_id" in update.model_fields_set
    application = None
    if application_id := update.application_id if is_relinked else meeting.application_id:
        application = await get_application(session, user=user, application_id=application_id)
    keeps_invitation = update.invites_founders is None and meeting.invites_founders
    if update.invites_founders or keeps_invitation:
        validate_founder_invitation(application)


async def update_meeting(
    session: DatabaseSession, *, user: User, meeting_id: UUID, update: MeetingUpdate
) -> Meeting:
    meeting = await get_fund_meeting(session, user=user, meeting_id=meeting_id)
    series = await lock_series(session, meeting)
    if await session.get(MeetingChange, (meeting.id, update.change_id)):
        return meeting
    if meeting.cancelled_at is not None:
        raise ConflictError(
            f"meeting {meeting_id} is cancelled",
            code="meeting_cancelled",
            details={"title": meeting.title},
        )
    scope = SeriesScope.FOLLOWING if update.has_recurrence else update.scope
    targets = get_targets(series, meeting, scope)
    await check_conflict(session, targets, user=user, request=update)
    await validate_links(session, user=user, meeting=meeting, update=update)
    record_change(session, series, targets, user=user, change_id=update.change_id)
    previous_entries = await load_entries_by_participant(session, series)
    update_fields(targets, update)
    for new_series in update_schedule(series, targets, update):
        session.add_all(new_series)
        update_until_date(new_series)
        is_same_event = new_series[0] is series[0]
        await announce_change(
            session,
            new_series,
            previous_entries=previous_entries if is_same_event else {},
            actor_id=user.id,
        )
    return meeting

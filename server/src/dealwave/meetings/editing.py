"""Editing one occurrence, or one and those that follow it."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from dealwave.accounts.models import User
from dealwave.applications.scope import get_application
from dealwave.core.database import DatabaseSession
from dealwave.core.errors import ConflictError
from dealwave.meetings.announcements import AnnouncementKind, announce_change
from dealwave.meetings.changes import check_conflict, get_targets, lock_series, record_change
from dealwave.meetings.models import Meeting, MeetingChange
from dealwave.meetings.participants import load_entries_by_participant
from dealwave.meetings.recurrence import compute_moved_starts
from dealwave.meetings.reminders import schedule_reminder
from dealwave.meetings.schemas import MeetingUpdate, SeriesScope
from dealwave.meetings.scope import get_fund_meeting
from dealwave.meetings.series import (
    change_series_end,
    move_occurrence,
    restart_series,
    update_until_date,
)
from dealwave.meetings.validation import validate_attendees, validate_founder_invitation

SHARED_FIELDS = {"title", "duration_min", "attendee_ids", "location"}


def update_link(targets: Sequence[Meeting], update: MeetingUpdate) -> None:
    """An occurrence with another application than the edited one keeps its own invitation."""
    meeting = targets[0]
    is_relinked = "application_id" in update.model_fields_set
    if not is_relinked and update.invites_founders is None:
        return
    application_id = update.application_id if is_relinked else meeting.application_id
    invites_founders = (
        meeting.invites_founders if update.invites_founders is None else update.invites_founders
    )
    for target in targets:
        if is_relinked or target.application_id == application_id:
            target.application_id = application_id
            target.invites_founders = invites_founders and application_id is not None


def update_fields(targets: Sequence[Meeting], update: MeetingUpdate) -> None:
    """An occurrence with other notes than the edited one keeps them."""
    values = update.model_dump(include=SHARED_FIELDS, exclude_none=True)
    previous_notes = targets[0].notes
    for target in targets:
        for field, value in values.items():
            setattr(target, field, value)
        if update.notes is not None and target.notes == previous_notes:
            target.notes = update.notes
        if "reminder_min" in update.model_fields_set and update.reminder_min != target.reminder_min:
            target.reminder_min = update.reminder_min
            schedule_reminder(target)


def move_targets(targets: Sequence[Meeting], start_at: datetime) -> None:
    starts = compute_moved_starts(targets, start_at)
    for target, moved_start in zip(targets, starts, strict=True):
        if target.cancelled_at is None:
            move_occurrence(target, moved_start)


def update_schedule(
    series: Sequence[Meeting], targets: Sequence[Meeting], update: MeetingUpdate
) -> tuple[Sequence[Meeting], Sequence[Meeting]]:
    """Apply `update.start_at` and `update.recurrence`; return the split-off and the edited series.

    A recurring event has one rule, so a new frequency splits the earlier occurrences off.
    """
    meeting = targets[0]
    frequency = update.recurrence.frequency if update.recurrence else None
    if update.has_recurrence and frequency is not meeting.frequency:
        earlier_series = series[: meeting.occurrence_index]
        move_occurrence(meeting, update.start_at or meeting.start_at)
        new_series = restart_series(targets, update.recurrence, change_id=update.change_id)
        return earlier_series, new_series
    if update.start_at:
        move_targets(targets, update.start_at)
    if update.recurrence:
        series = change_series_end(series, meeting, update.recurrence, change_id=update.change_id)
    return [], series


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
    uncancelled_targets = [target for target in targets if target.cancelled_at is None]
    update_fields(uncancelled_targets, update)
    update_link(uncancelled_targets, update)
    earlier_series, series = update_schedule(series, targets, update)
    session.add_all(series)
    update_until_date(series)
    if earlier_series:
        update_until_date(earlier_series)
        await announce_change(
            session,
            earlier_series,
            previous_entries=previous_entries,
            actor_id=user.id,
            removal_kind=AnnouncementKind.REPLACEMENT,
        )
        previous_entries = {}
    await announce_change(session, series, previous_entries=previous_entries, actor_id=user.id)
    return meeting

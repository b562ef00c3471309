"""Editing and cancelling one occurrence, or one and those that follow it."""

from collections.abc import Sequence
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select

from dealwave.accounts.models import User
from dealwave.applications.scope import get_application
from dealwave.core.clock import get_current_time
from dealwave.core.database import DatabaseSession
from dealwave.core.errors import ConflictError
from dealwave.meetings.announcements import announce_change
from dealwave.meetings.models import Meeting, MeetingChange
from dealwave.meetings.participants import load_entries_by_participant
from dealwave.meetings.recurrence import compute_moved_starts
from dealwave.meetings.reminders import schedule_reminder
from dealwave.meetings.schemas import MeetingChangeRequest, MeetingUpdate, SeriesScope
from dealwave.meetings.scope import get_fund_meeting
from dealwave.meetings.validation import validate_attendees, validate_founder_invitation

CLEARABLE_FIELDS = {"application_id", "reminder_min"}


async def lock_series(session: DatabaseSession, meeting: Meeting) -> Sequence[Meeting]:
    """Lock and reload all occurrences in order; a meeting that does not repeat has one."""
    is_in_series = (
        Meeting.series_id == meeting.series_id if meeting.series_id else Meeting.id == meeting.id
    )
    statement = (
        select(Meeting)
        .where(is_in_series)
        .order_by(Meeting.occurrence_index)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return (await session.scalars(statement)).all()


def get_targets(
    series: Sequence[Meeting], meeting: Meeting, scope: SeriesScope
) -> Sequence[Meeting]:
    return series[meeting.occurrence_index :] if scope is SeriesScope.FOLLOWING else [meeting]


async def record_change(
    session: DatabaseSession,
    series: Sequence[Meeting],
    targets: Sequence[Meeting],
    *,
    user: User,
    request: MeetingChangeRequest,
) -> None:
    """Raise the version, unless a colleague changed a target after `request.base_version`.

    The user's own changes never conflict, because queued offline edits share one base version.
    """
    colleague_name = await session.scalar(
        select(User.name)
        .join(MeetingChange, MeetingChange.actor_id == User.id)
        .where(
            MeetingChange.meeting_id.in_([target.id for target in targets]),
            MeetingChange.version > request.base_version,
            User.id != user.id,
        )
        .order_by(MeetingChange.version.desc())
    )
    if colleague_name is not None:
        raise ConflictError(
            f"meeting was changed by another user after baseVersion {request.base_version}",
            code="meeting_conflict",
            details={"actorName": colleague_name, "title": targets[0].title},
        )
    for meeting in series:
        meeting.version += 1
        meeting.updated_at = get_current_time()
    session.add_all(
        MeetingChange(
            meeting_id=target.id,
            change_id=request.change_id,
            actor_id=user.id,
            version=target.version,
        )
        for target in targets
    )


def apply_update(targets: Sequence[Meeting], update: MeetingUpdate) -> None:
    values = update.model_dump(
        exclude_unset=True, exclude={"start_at", *MeetingChangeRequest.model_fields}
    )
    starts = [target.start_at for target in targets]
    if update.start_at:
        starts = compute_moved_starts(targets, update.start_at)
    for target, start_at in zip(targets, starts, strict=True):
        if target.cancelled_at is not None:
            continue
        previous_timing = (target.start_at, target.reminder_min)
        target.start_at = start_at
        for field, value in values.items():
            if value is not None or field in CLEARABLE_FIELDS:
                setattr(target, field, value)
        if target.application_id is None:
            target.invites_founders = False
        if (target.start_at, target.reminder_min) != previous_timing:
            schedule_reminder(target)


def update_until_date(series: Sequence[Meeting]) -> None:
    """Moving or cancelling occurrences can change the date on which a series ends."""
    starts = [meeting.start_at for meeting in series if meeting.cancelled_at is None]
    if series[0].frequency is None or not starts:
        return
    for meeting in series:
        meeting.until_date = max(starts).astimezone(ZoneInfo(meeting.time_zone)).date()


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
    targets = get_targets(series, meeting, update.scope)
    await record_change(session, series, targets, user=user, request=update)
    await validate_links(session, user=user, meeting=meeting, update=update)
    previous_entries = await load_entries_by_participant(session, series)
    apply_update(targets, update)
    update_until_date(series)
    await announce_change(session, series, previous_entries=previous_entries, actor_id=user.id)
    return meeting


async def cancel_meeting(
    session: DatabaseSession, *, user: User, meeting_id: UUID, request: MeetingChangeRequest
) -> Meeting:
    meeting = await get_fund_meeting(session, user=user, meeting_id=meeting_id)
    series = await lock_series(session, meeting)
    targets = [
        target
        for target in get_targets(series, meeting, request.scope)
        if target.cancelled_at is None
    ]
    if not targets:
        return meeting
    await record_change(session, series, targets, user=user, request=request)
    previous_entries = await load_entries_by_participant(session, series)
    for target in targets:
        target.cancelled_at = get_current_time()
        target.remind_at = None
    update_until_date(series)
    await announce_change(session, series, previous_entries=previous_entries, actor_id=user.id)
    return meeting

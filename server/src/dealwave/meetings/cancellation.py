"""Cancelling meetings. A cancelled meeting keeps its row."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from dealwave.accounts.models import User
from dealwave.core.clock import get_current_time
from dealwave.core.database import DatabaseSession
from dealwave.meetings.announcements import announce_change
from dealwave.meetings.changes import check_conflict, get_targets, lock_series, record_change
from dealwave.meetings.models import Meeting
from dealwave.meetings.participants import load_entries_by_participant
from dealwave.meetings.schemas import MeetingChangeRequest
from dealwave.meetings.scope import get_fund_meeting, select_visible_meetings
from dealwave.meetings.series import cancel_occurrence, update_until_date


async def cancel_targets(
    session: DatabaseSession,
    series: Sequence[Meeting],
    targets: Sequence[Meeting],
    *,
    user: User,
    change_id: UUID,
    notifies_founders: bool = True,
) -> None:
    record_change(session, series, targets, user=user, change_id=change_id)
    previous_entries = await load_entries_by_participant(session, series)
    for target in targets:
        cancel_occurrence(target)
    update_until_date(series)
    await announce_change(
        session,
        series,
        previous_entries=previous_entries,
        actor_id=user.id,
        notifies_founders=notifies_founders,
    )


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
    if targets:
        await check_conflict(session, targets, user=user, request=request)
        await cancel_targets(session, series, targets, user=user, change_id=request.change_id)
    return meeting


async def cancel_application_meetings(
    session: DatabaseSession, *, user: User, application_id: UUID
) -> None:
    """Cancel the meetings that have not started, before their application is deleted.

    Founders get only the email, because their notification would link to the application.
    """
    statement = select_visible_meetings(user).where(
        Meeting.application_id == application_id, Meeting.start_at > get_current_time()
    )
    # Each pass cancels the matching occurrences of one series, with one email per participant.
    while meeting := await session.scalar(statement.limit(1)):
        series = await lock_series(session, meeting)
        is_in_series = Meeting.id.in_([occurrence.id for occurrence in series])
        if targets := (await session.scalars(statement.where(is_in_series))).all():
            await cancel_targets(
                session, series, targets, user=user, change_id=uuid4(), notifies_founders=False
            )

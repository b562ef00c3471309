"""Locking, scope and conflict detection, which edits and cancellations share."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select

from dealwave.accounts.models import User
from dealwave.core.clock import get_current_time
from dealwave.core.database import DatabaseSession
from dealwave.core.errors import ConflictError
from dealwave.meetings.models import Meeting, MeetingChange
from dealwave.meetings.schemas import MeetingChangeRequest, SeriesScope


async def lock_series(session: DatabaseSession, meeting: Meeting) -> Sequence[Meeting]:
    """Lock and reload all occurrences in order; a meeting that does not repeat has one."""
    # Row locks do not cover the rows that a concurrent edit adds to the series or moves out of it.
    lock_key = func.hashtextextended(f"meetings:{meeting.fund_id}", 0)
    await session.execute(select(func.pg_advisory_xact_lock(lock_key)))
    await session.refresh(meeting)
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


async def check_conflict(
    session: DatabaseSession,
    targets: Sequence[Meeting],
    *,
    user: User,
    request: MeetingChangeRequest,
) -> None:
    """Raise `ConflictError` if a colleague changed a target after `request.base_version`.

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


def record_change(
    session: DatabaseSession,
    series: Sequence[Meeting],
    targets: Sequence[Meeting],
    *,
    user: User,
    change_id: UUID,
) -> None:
    for meeting in series:
        meeting.version += 1
        meeting.updated_at = get_current_time()
    session.add_all(
        MeetingChange(
            meeting_id=target.id, change_id=change_id, actor_id=user.id, version=target.version
        )
        for target in targets
    )

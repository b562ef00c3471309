"""Which meetings a user may see. Every query on meetings starts here."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, false, select

from dealwave.accounts.models import Role, User
from dealwave.accounts.permissions import require_member
from dealwave.applications.models import Application
from dealwave.applications.scope import build_visibility_condition
from dealwave.core.database import DatabaseSession
from dealwave.core.errors import NotFoundError
from dealwave.meetings.models import MAX_DURATION_MIN, Meeting


def build_scope_condition(user: User) -> ColumnElement[bool]:
    if user.removed_at is not None:
        return false()
    if user.role is not Role.FOUNDER:
        return Meeting.fund_id == user.fund_id
    application_ids = select(Application.id).where(build_visibility_condition(user))
    return and_(Meeting.invites_founders, Meeting.application_id.in_(application_ids))


def select_visible_meetings(user: User, *, include_cancelled: bool = False) -> Select[Meeting]:
    """Select the meetings of a member's fund, or those to which a founder is invited."""
    statement = select(Meeting).where(build_scope_condition(user))
    return statement if include_cancelled else statement.where(Meeting.cancelled_at.is_(None))


def build_ends_after_condition(instant: datetime) -> ColumnElement[bool]:
    """The bound on `start_at` is implied by the maximum duration and limits the index scan."""
    return and_(
        Meeting.start_at > instant - timedelta(minutes=MAX_DURATION_MIN),
        Meeting.start_at + Meeting.duration_min * timedelta(minutes=1) > instant,
    )


def build_overlap_condition(start: datetime, end: datetime) -> ColumnElement[bool]:
    return and_(build_ends_after_condition(start), Meeting.start_at < end)


async def get_fund_meeting(session: DatabaseSession, *, user: User, meeting_id: UUID) -> Meeting:
    """Return a meeting, cancelled or not, for an action that only fund members may take."""
    statement = select_visible_meetings(user, include_cancelled=True)
    meeting = await session.scalar(statement.where(Meeting.id == meeting_id))
    if meeting is None:
        raise NotFoundError(f"meeting {meeting_id} not found")
    require_member(user)
    return meeting

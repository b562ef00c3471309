"""Which recordings a user may see: members see their fund's, and founders none."""

from uuid import UUID

from sqlalchemy import Select, false, select

from dealwave.accounts.models import Role, User
from dealwave.applications.models import Application
from dealwave.applications.scope import select_visible_applications
from dealwave.core.database import DatabaseSession
from dealwave.core.errors import NotFoundError
from dealwave.recordings.models import Recording


def select_visible_recordings(user: User) -> Select[Recording]:
    is_member = user.fund_id is not None and user.removed_at is None
    return select(Recording).where(Recording.fund_id == user.fund_id if is_member else false())


async def get_recording(
    session: DatabaseSession, *, user: User, recording_id: UUID, for_update: bool = False
) -> Recording:
    statement = select_visible_recordings(user).where(Recording.id == recording_id)
    recording = await session.scalar(statement.with_for_update() if for_update else statement)
    if recording is None:
        raise NotFoundError(f"recording {recording_id} not found")
    return recording


def can_delete_recording(user: User, recording: Recording) -> bool:
    return user.id == recording.author_id or user.role is Role.DIRECTOR or user.is_admin


async def find_application(
    session: DatabaseSession, *, user: User, application_id: UUID | None
) -> Application | None:
    """Return the application that a recording refers to, unless it has been deleted."""
    statement = select_visible_applications(user).where(Application.id == application_id)
    return (await session.scalars(statement)).first()

"""Which applications a user may see. Every query on applications starts here."""

from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, Select, and_, false, select

from dealwave.accounts.models import Role, User
from dealwave.accounts.permissions import require_member
from dealwave.accounts.service import select_startup_ids
from dealwave.applications.models import Application
from dealwave.core.database import DatabaseSession
from dealwave.core.errors import NotFoundError

IS_NOT_DELETED = Application.deleted_at.is_(None)


def build_fund_condition(fund_id: UUID | BindParameter[UUID]) -> ColumnElement[bool]:
    return and_(Application.fund_id == fund_id, IS_NOT_DELETED)


def build_visibility_condition(user: User) -> ColumnElement[bool]:
    if user.removed_at is not None:
        return false()
    if user.role is Role.FOUNDER:
        return and_(Application.startup_id.in_(select_startup_ids(user.email)), IS_NOT_DELETED)
    return build_fund_condition(require_member(user))


def select_visible_applications(user: User) -> Select[Application]:
    return select(Application).where(build_visibility_condition(user))


async def get_application(
    session: DatabaseSession, *, user: User, application_id: UUID, for_update: bool = False
) -> Application:
    """Return an application of the member's fund or of the founder's startups."""
    statement = select_visible_applications(user).where(Application.id == application_id)
    if for_update:
        statement = statement.with_for_update(of=Application, key_share=True)
    application = await session.scalar(statement.execution_options(populate_existing=for_update))
    if application is None:
        raise NotFoundError(f"application {application_id} not found")
    return application


async def get_fund_application(
    session: DatabaseSession, *, user: User, application_id: UUID, for_update: bool = False
) -> Application:
    """As `get_application`, for an action that only fund members may take."""
    application = await get_application(
        session, user=user, application_id=application_id, for_update=for_update
    )
    require_member(user)
    return application


async def lock_application(session: DatabaseSession, *, application_id: UUID) -> Application | None:
    """Lock an application without a scope check, for a job that runs for no user."""
    return await session.get(
        Application, application_id, with_for_update={"key_share": True}, populate_existing=True
    )

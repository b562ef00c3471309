"""Who may write in a thread, whose names it shows and who is notified of a message."""

from uuid import UUID

from sqlalchemy import func, or_, select

from dealwave.accounts.models import Role, StartupFounder, User
from dealwave.accounts.service import select_members
from dealwave.applications.investment_manager import (
    find_investment_manager_id,
)
from dealwave.applications.models import Application
from dealwave.chats.models import ChatThread
from dealwave.chats.schemas import ThreadStatus
from dealwave.core.database import DatabaseSession


async def get_thread_status(
    session: DatabaseSession, user: User, application: Application, thread: ChatThread | None
) -> ThreadStatus:
    if application.startup_id is None:
        return ThreadStatus.FOUNDER_NOT_INVITED
    if (
        user.role is not Role.FOUNDER
        or thread
        or await find_investment_manager_id(session, application)
    ):
        return ThreadStatus.OPEN
    return ThreadStatus.AWAITING_FUND


async def list_founder_names(session: DatabaseSession, application: Application) -> list[str]:
    names = await session.scalars(
        select(func.coalesce(User.name, StartupFounder.name, StartupFounder.email))
        .outerjoin_from(StartupFounder, User, User.email == StartupFounder.email)
        .where(StartupFounder.startup_id == application.startup_id)
        .order_by(StartupFounder.created_at)
    )
    return list(names)


async def list_member_names(
    session: DatabaseSession, application: Application, thread: ChatThread | None
) -> list[str]:
    """Return the members whom founders know: their manager and those who have written."""
    member_ids = [
        await find_investment_manager_id(session, application),
        *(thread.participant_ids if thread else []),
    ]
    statement = select_members(application.fund_id).where(User.id.in_(member_ids))
    return list(await session.scalars(statement.with_only_columns(User.name).order_by(User.name)))


async def list_notified_member_ids(
    session: DatabaseSession, application: Application, thread: ChatThread
) -> set[UUID]:
    lead_id = application.lead_manager_id
    is_responsible = User.is_admin if lead_id is None else User.id == lead_id
    statement = select_members(application.fund_id).where(
        or_(is_responsible, User.id.in_(thread.participant_ids))
    )
    return set(await session.scalars(statement.with_only_columns(User.id)))

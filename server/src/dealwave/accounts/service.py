"""Lookups of users, members and founders."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import Select, select

from dealwave.accounts.events import AccessChangedEvent
from dealwave.accounts.models import Role, StartupFounder, User
from dealwave.core.database import DatabaseSession
from dealwave.core.errors import FieldError
from dealwave.core.events import publish_event


def select_members(fund_id: UUID) -> Select[User]:
    """Select the fund's current members, including those with a pending invitation."""
    return select(User).where(User.fund_id == fund_id, User.removed_at.is_(None))


async def find_member(session: DatabaseSession, fund_id: UUID, member_id: UUID) -> User | None:
    statement = select_members(fund_id).where(User.id == member_id)
    return (await session.scalars(statement)).one_or_none()


async def list_founder_user_ids(session: DatabaseSession, *, startup_id: UUID) -> Sequence[UUID]:
    """Omit the founders who have no user row yet."""
    statement = (
        select(User.id)
        .join(StartupFounder, StartupFounder.email == User.email)
        .where(StartupFounder.startup_id == startup_id, User.role == Role.FOUNDER)
    )
    return (await session.scalars(statement)).all()


async def list_founder_emails(session: DatabaseSession, *, startup_id: UUID) -> Sequence[str]:
    """Include the founders who have never signed in."""
    statement = select(StartupFounder.email).filter_by(startup_id=startup_id)
    return (await session.scalars(statement)).all()


def select_startup_ids(email: str | None) -> Select[UUID]:
    return select(StartupFounder.startup_id).where(StartupFounder.email == email)


async def list_startup_ids(session: DatabaseSession, *, user: User) -> Sequence[UUID]:
    if user.role is not Role.FOUNDER:
        return []
    statement = select_startup_ids(user.email).order_by(StartupFounder.created_at)
    return (await session.scalars(statement)).all()


async def find_user_by_email(session: DatabaseSession, *, email: str) -> User | None:
    return (await session.scalars(select(User).where(User.email == email))).one_or_none()


async def find_founder_by_email(session: DatabaseSession, *, email: str) -> StartupFounder | None:
    statement = select(StartupFounder).where(StartupFounder.email == email)
    return (await session.scalars(statement.order_by(StartupFounder.created_at))).first()


def derive_name_from_email(email: str) -> str:
    return email.partition("@")[0].replace(".", " ").title()


async def create_founder_user(session: DatabaseSession, *, email: str, name: str | None) -> User:
    user = User(
        id=uuid4(), email=email, name=name or derive_name_from_email(email), role=Role.FOUNDER
    )
    session.add(user)
    await session.flush()
    return user


def publish_access_change(session: DatabaseSession, *, user_id: UUID) -> None:
    publish_event(session, AccessChangedEvent(), audience="user", audience_id=user_id)


async def validate_founder_email(session: DatabaseSession, *, email: str, field: str) -> None:
    """Raise a `FieldError` for `field` when `email` belongs to a fund member."""
    user = await find_user_by_email(session, email=email)
    if user is not None and user.role is not Role.FOUNDER:
        raise FieldError({field: "This email belongs to a fund account. Use another address."})


async def add_founder(
    session: DatabaseSession, *, startup_id: UUID, email: str, name: str | None, field: str
) -> None:
    """Give `email` access to the startup's applications; `field` names it in a `FieldError`."""
    await validate_founder_email(session, email=email, field=field)
    if await session.get(StartupFounder, (startup_id, email)):
        return
    session.add(StartupFounder(startup_id=startup_id, email=email, name=name))
    if user := await find_user_by_email(session, email=email):
        publish_access_change(session, user_id=user.id)

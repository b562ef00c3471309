"""Lookups and a clock for seed steps."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta

import time_machine
from sqlalchemy import select

from dealwave.accounts.models import Fund, User
from dealwave.applications.models import Application
from dealwave.core.clock import get_current_time
from dealwave.core.database import DatabaseSession
from dealwave.core.runtime import Runtime

MAIN_FUND_SLUG = "northline"


def rewind_clock(*, days_ago: float) -> time_machine.travel:
    return time_machine.travel(get_current_time() - timedelta(days=days_ago))


@asynccontextmanager
async def begin_past_transaction(
    runtime: Runtime, *, days_ago: float
) -> AsyncIterator[DatabaseSession]:
    """Open a transaction during which the clock reads `days_ago` days earlier."""
    with rewind_clock(days_ago=days_ago):
        async with runtime.begin_transaction() as session:
            yield session


async def get_seeded_user(session: DatabaseSession, email: str) -> User:
    return (await session.scalars(select(User).where(User.email == email))).one()


async def get_seeded_application(
    session: DatabaseSession, name: str, fund_slug: str = MAIN_FUND_SLUG
) -> Application:
    statement = (
        select(Application).join(Fund).where(Application.name == name, Fund.slug == fund_slug)
    )
    return (await session.scalars(statement)).one()

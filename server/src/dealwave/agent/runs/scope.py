"""Runs are private to the user who asked."""

from uuid import UUID

from sqlalchemy import Select, select

from dealwave.accounts.models import User
from dealwave.agent.models import ACTIVE_STATES, Run
from dealwave.core.database import DatabaseSession
from dealwave.core.errors import NotFoundError


def select_visible_runs(user: User) -> Select[Run]:
    return select(Run).where(Run.user_id == user.id)


def select_active_runs(user: User) -> Select[Run]:
    return select_visible_runs(user).where(Run.state.in_(ACTIVE_STATES))


async def get_run(
    session: DatabaseSession, *, user: User, run_id: UUID, for_update: bool = False
) -> Run:
    statement = select_visible_runs(user).where(Run.id == run_id)
    run = await session.scalar(statement.with_for_update() if for_update else statement)
    if run is None:
        raise NotFoundError(f"agent run {run_id} not found")
    return run

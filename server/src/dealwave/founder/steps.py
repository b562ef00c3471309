"""Stored progress on the improvement plan."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from dealwave.accounts.models import User
from dealwave.applications.models import Application, AssessmentSource
from dealwave.applications.publishing import publish_to_founders
from dealwave.core.database import DatabaseSession
from dealwave.core.errors import NotFoundError
from dealwave.founder.models import ImprovementStep
from dealwave.founder.plan import build_steps
from dealwave.founder.schemas import PlanStep
from dealwave.founder.scope import get_own_application, is_decided
from dealwave.scoring.rubric import RubricResult


def can_promise_points(application: Application) -> bool:
    return application.score_source is AssessmentSource.RUBRIC and not is_decided(application)


async def load_steps(
    session: DatabaseSession, application: Application, result: RubricResult
) -> list[PlanStep]:
    """Return the plan and store its new steps, so that each stays listed once it is satisfied."""
    if is_decided(application):
        return []
    rows = await session.scalars(select(ImprovementStep).filter_by(application_id=application.id))
    is_ticked_by_key = {row.criterion_key: row.is_ticked for row in rows}
    steps = build_steps(
        result, is_ticked_by_key=is_ticked_by_key, promises_points=can_promise_points(application)
    )
    new_rows = [
        {"application_id": application.id, "criterion_key": key}
        for key in sorted({step.id for step in steps} - is_ticked_by_key.keys())
    ]
    if new_rows:
        await session.execute(insert(ImprovementStep).on_conflict_do_nothing(), new_rows)
    return steps


async def tick_step(
    session: DatabaseSession, *, user: User, application_id: UUID, step_id: str, is_ticked: bool
) -> None:
    application = await get_own_application(session, user=user, application_id=application_id)
    step = await session.get(ImprovementStep, (application_id, step_id))
    if step is None:
        raise NotFoundError(f"step '{step_id}' not found")
    step.is_ticked = is_ticked
    publish_to_founders(session, application)

"""The lead manager as founders know them."""

from uuid import UUID

from sqlalchemy import and_, case, exists, select

from dealwave.applications.models import Application, Stage, StageChange
from dealwave.core.database import DatabaseSession

MANAGED_STAGES = (Stage.IN_REVIEW, Stage.PIPELINE, Stage.PORTFOLIO)

# A move assigns the lead at once, so founders learn of the lead only when the move is revealed.
HAS_UNREVEALED_LEAD = and_(
    Application.stage != Application.founder_stage,
    exists()
    .where(StageChange.id == Application.latest_change_id, StageChange.has_assigned_lead)
    .correlate(Application),
)
INVESTMENT_MANAGER_ID = case(
    (
        and_(Application.founder_stage.in_(MANAGED_STAGES), ~HAS_UNREVEALED_LEAD),
        Application.lead_manager_id,
    )
)


async def find_investment_manager_id(
    session: DatabaseSession, application: Application
) -> UUID | None:
    statement = select(INVESTMENT_MANAGER_ID).where(Application.id == application.id)
    manager_id: UUID | None = await session.scalar(statement)
    return manager_id

"""The lead manager as founders know them."""

from sqlalchemy import and_, case, exists

from dealwave.applications.models import Application, Stage, StageChange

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

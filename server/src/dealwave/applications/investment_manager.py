"""The lead manager as founders know them."""

from sqlalchemy import case

from dealwave.applications.models import Application, Stage

MANAGED_STAGES = (Stage.IN_REVIEW, Stage.PIPELINE, Stage.PORTFOLIO)

# A swipe assigns the lead at once, so founders learn of the lead only with the revealed stage.
INVESTMENT_MANAGER_ID = case(
    (Application.founder_stage.in_(MANAGED_STAGES), Application.lead_manager_id)
)

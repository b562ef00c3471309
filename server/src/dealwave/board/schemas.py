from datetime import datetime
from uuid import UUID

from dealwave.applications.models import Stage
from dealwave.applications.schemas import CountryOption
from dealwave.core.schemas import Schema


class StageTotal(Schema):
    """The applications of one stage that ask in one currency."""

    stage: Stage
    currency: str
    application_count: int
    ask_total: float


class OwnStageChange(Schema):
    id: UUID
    application_id: UUID
    from_stage: Stage
    to_stage: Stage
    created_at: datetime


class BoardSummary(Schema):
    """`own_changes` lists the caller's changes of the last 25 hours that `totals` include."""

    totals: list[StageTotal]
    own_changes: list[OwnStageChange]


class FilterOptions(Schema):
    """The values that occur in the fund's applications, most frequent first."""

    sectors: list[str]
    countries: list[CountryOption]

from datetime import date
from enum import IntEnum
from uuid import UUID

from dealwave.applications.models import PassReason, Stage
from dealwave.core.schemas import Schema


class PeriodDays(IntEnum):
    MONTH = 30
    QUARTER = 90


class WeekCount(Schema):
    week_start: date
    count: int


class FunnelStep(Schema):
    """`conversion_percent` is relative to the step before; null for the first or after a zero."""

    stage: Stage
    count: int
    conversion_percent: int | None


class ManagerCount(Schema):
    manager_id: UUID
    name: str
    count: int
    previous_count: int


class PassReasonCount(Schema):
    reason: PassReason | None
    count: int
    previous_count: int


class PeriodFigures(Schema):
    """Figures over the applications that arrived in one period."""

    application_count: int
    average_score: int | None
    median_decision_hours: float | None
    funnel: list[FunnelStep]


class Analytics(Schema):
    days: int
    current: PeriodFigures
    previous: PeriodFigures
    weeks: list[WeekCount]
    managers: list[ManagerCount]
    pass_reasons: list[PassReasonCount]

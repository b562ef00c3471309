"""The SQL behind each field. Expressions are valid in a statement that joins `Fund`."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Decimal
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Label,
    Numeric,
    SQLColumnExpression,
    Text,
    case,
    cast,
    exists,
    func,
    literal,
    select,
)

from dealwave.accounts.models import User
from dealwave.agent.plans.fields import (
    MONEY_FIELDS,
    ColumnField,
    DateField,
    FlagField,
    NumberField,
    TextField,
)
from dealwave.applications.cards import TEAM_NAMES
from dealwave.applications.models import Application, ApplicationDocument
from dealwave.applications.schemas import ThesisFit
from dealwave.applications.thesis import THESIS_FIT
from dealwave.core.clock import get_current_time
from dealwave.meetings.models import Meeting
from dealwave.meetings.scope import build_ends_after_condition, select_visible_meetings
from dealwave.scoring.criterion import Category
from dealwave.scoring.facts import DocumentKind

Expression = SQLColumnExpression[Any]

MEMBER_ID_COLUMNS = {
    TextField.LEAD: Application.lead_manager_id,
    TextField.MOVED_BY: Application.stage_changed_by_id,
}
STORED_EXPRESSIONS: dict[ColumnField, Expression] = {
    NumberField.SCORE: Application.score_total,
    **{
        NumberField(f"{category}_score"): Application.scores[category.value].as_integer()
        for category in Category
    },
    NumberField.ASK: Application.ask_amount,
    NumberField.ROUND_SIZE: Application.round_size,
    NumberField.REVENUE: Application.monthly_revenue,
    NumberField.ANNUAL_REVENUE: Application.monthly_revenue * 12,
    NumberField.GROWTH: Application.monthly_growth_percent,
    NumberField.CUSTOMERS: Application.customer_count,
    NumberField.RUNWAY: Application.runway_months,
    NumberField.TEAM_SIZE: func.nullif(func.jsonb_array_length(Application.team), 0),
    NumberField.LIKES: func.cardinality(Application.liker_ids),
    NumberField.COMMENTS: Application.comment_count,
    NumberField.DOCUMENTS: Application.document_count,
    TextField.ID: cast(Application.id, Text),
    TextField.NAME: Application.name,
    TextField.DESCRIPTION: Application.description,
    TextField.STAGE: Application.stage,
    TextField.SECTOR: Application.sector,
    TextField.ROUND: Application.round,
    TextField.COUNTRY: Application.country,
    TextField.CITY: Application.city,
    **{
        field: select(User.name).where(User.id == member_id).scalar_subquery()
        for field, member_id in MEMBER_ID_COLUMNS.items()
    },
    TextField.PRODUCT_STAGE: Application.product_stage,
    TextField.PASS_REASON: Application.pass_reason,
    TextField.FOUNDERS: TEAM_NAMES,
    TextField.WEBSITE: Application.website,
    DateField.APPLIED: Application.created_at,
    DateField.MOVED: Application.stage_changed_at,
    DateField.LAST_ACTIVITY: Application.last_activity_at,
}


def count_days_since(instant: SQLColumnExpression[datetime]) -> Expression:
    elapsed_sec = func.extract("epoch", literal(get_current_time()) - instant)
    return func.floor(elapsed_sec / timedelta(days=1).total_seconds())


def build_document_check(kind: DocumentKind) -> ColumnElement[bool]:
    is_attached = ApplicationDocument.application_id == Application.id
    return exists().where(is_attached, ApplicationDocument.kind == kind)


@dataclass(frozen=True)
class ExpressionBuilder:
    user: User
    units_per_eur: dict[str, Decimal]

    def build_value(self, field: ColumnField) -> Expression:
        """Amounts are in each application's own currency."""
        applied_at = func.timezone(self.user.time_zone, Application.created_at)
        match field:
            case NumberField.INACTIVE_DAYS:
                return count_days_since(Application.last_activity_at)
            case NumberField.DAYS_IN_STAGE:
                return count_days_since(Application.stage_changed_at)
            case TextField.MONTH | TextField.WEEK:
                return func.date_trunc(field.value, applied_at)
        return STORED_EXPRESSIONS[field]

    def build_columns(self, fields: Sequence[ColumnField]) -> list[Label[Any]]:
        return [self.build_value(field).label(None) for field in fields]

    def build_comparable_value(self, field: ColumnField, currency: str | None = None) -> Expression:
        """Amounts are in `currency`, by default the user's, and NULL without an exchange rate."""
        if field not in MONEY_FIELDS:
            return self.build_value(field)
        currency = currency or self.user.currency
        rates = self.units_per_eur if currency in self.units_per_eur else {currency: Decimal(1)}
        source_rate = case(rates, value=Application.currency)
        return self.build_value(field) * literal(rates[currency], Numeric()) / source_rate

    def build_flag(self, field: FlagField | NumberField) -> ColumnElement[bool]:
        if isinstance(field, NumberField):
            return func.coalesce(self.build_value(field), 0) > 0
        upcoming_meetings = select_visible_meetings(self.user).where(
            Meeting.application_id == Application.id, build_ends_after_condition(get_current_time())
        )
        flags: dict[FlagField, ColumnElement[bool]] = {
            FlagField.FITS_THESIS: THESIS_FIT.in_([ThesisFit.FITS.value]),
            FlagField.HAS_LEAD: Application.lead_manager_id.is_not(None),
            FlagField.HAS_DECK: build_document_check(DocumentKind.DECK),
            FlagField.HAS_CAP_TABLE: build_document_check(DocumentKind.CAP_TABLE),
            FlagField.HAS_FINANCIAL_MODEL: build_document_check(DocumentKind.FINANCIAL_MODEL),
            FlagField.HAS_PITCH_VIDEO: Application.pitch_duration_sec.is_not(None),
            FlagField.HAS_OPEN_REQUEST: Application.open_request_name.is_not(None),
            FlagField.HAS_UPCOMING_MEETING: upcoming_meetings.exists(),
            FlagField.HAS_LIMITED_DATA: func.cardinality(Application.missing_categories) > 0,
            FlagField.HAS_APPLIED_BEFORE: Application.previous_decision.is_not(None),
            FlagField.IS_LIKED_BY_ME: Application.liker_ids.contains([self.user.id]),
            FlagField.IS_PRIVATE: Application.startup_id.is_(None),
        }
        return flags[field]

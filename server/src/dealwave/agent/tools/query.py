"""A plan's selection as a query that starts from the applications that the user may see."""

from dataclasses import dataclass
from decimal import Decimal
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, Select, true

from dealwave.accounts.models import User
from dealwave.agent.answers.formatting import (
    MISSING_VALUE,
    format_day,
    format_number,
)
from dealwave.agent.plans.fields import MONEY_FIELDS, ColumnField, DateField, NumberField, TextField
from dealwave.agent.plans.selection import Order, Selection, list_condition_fields
from dealwave.agent.tools.conditions import Filter, FilterBuilder
from dealwave.agent.tools.context import ToolContext
from dealwave.agent.tools.expressions import Expression, ExpressionBuilder
from dealwave.agent.tools.labels import UNIT_SUFFIXES, get_field_label, get_value_label
from dealwave.applications.cards import select_filtered_applications
from dealwave.applications.models import Application
from dealwave.applications.schemas import ApplicationFilter
from dealwave.core.money import REFERENCE_RATES, format_amount
from dealwave.core.text import truncate_text
from dealwave.currency.service import load_rates

DEFAULT_ORDER = Order(field=NumberField.SCORE)
MAX_CELL_LENGTH = 200
NO_MATCH_MESSAGE = "No applications match."


def describe_order(order: Order) -> str:
    noun = get_field_label(order.field).lower()
    if isinstance(order.field, NumberField):
        return f"{'highest' if order.is_descending else 'lowest'} {noun} first"
    if isinstance(order.field, DateField):
        return f"{noun}: {'newest' if order.is_descending else 'oldest'} first"
    return f"by {noun}"


@dataclass(frozen=True)
class ApplicationQuery:
    user: User
    selection: Selection
    expressions: ExpressionBuilder
    filters: list[Filter]

    @property
    def labels(self) -> list[str]:
        labels = [item.label for item in self.filters]
        return [*labels, describe_order(self.selection.order)] if self.selection.order else labels

    def select_matches(self) -> Select[Application]:
        """Select every match in order. The caller applies the selection's limit."""
        order = self.selection.order or DEFAULT_ORDER
        key = self.expressions.build_comparable_value(order.field)
        return (
            select_filtered_applications(self.user, ApplicationFilter())
            .where(*(item.clause for item in self.filters))
            .order_by((key.desc() if order.is_descending else key.asc()).nulls_last())
            .order_by(Application.score_total.desc(), Application.name, Application.id)
        )

    def select_ids(self) -> Select[UUID]:
        statement = self.select_matches().with_only_columns(Application.id).correlate(None)
        limit = self.selection.limit
        return statement.limit(limit) if limit else statement.order_by(None)

    def restrict_rows(self, application_id: Expression) -> ColumnElement[bool]:
        """Limit another table to the selection; an empty one also keeps unlinked rows."""
        is_empty = not self.filters and self.selection.limit is None
        return true() if is_empty else application_id.in_(self.select_ids())

    def format_value(self, field: ColumnField, value: Any, currency: str) -> str:  # noqa: ANN401 (its type depends on `field`)
        if value is None or value == []:
            return MISSING_VALUE
        match field:
            case NumberField() if field in MONEY_FIELDS:
                return format_amount(Decimal(value), currency)
            case NumberField():
                return format_number(value) + UNIT_SUFFIXES.get(field, "")
            case DateField():
                return format_day(value.astimezone(ZoneInfo(self.user.time_zone)))
            case TextField.MONTH:
                return f"{value:%b %Y}"
            case TextField.WEEK:
                return format_day(value)
            case TextField.FOUNDERS:
                return ", ".join(value)
        return truncate_text(get_value_label(field, value), MAX_CELL_LENGTH)


async def build_query(context: ToolContext, selection: Selection) -> ApplicationQuery:
    """Raise `ClarificationError` for an unknown or ambiguous name."""
    reference_rates = {currency: Decimal(rate) for currency, rate in REFERENCE_RATES.items()}
    daily_rates = (await load_rates(context.session)).units_per_eur
    expressions = ExpressionBuilder(context.user, reference_rates | daily_rates)
    filters: list[Filter] = []
    names_last = sorted(
        selection.conditions, key=lambda item: TextField.NAME in list_condition_fields(item)
    )
    for condition in names_last:
        filters.append(await FilterBuilder(context, expressions, filters).build_filter(condition))
    return ApplicationQuery(context.user, selection, expressions, filters)

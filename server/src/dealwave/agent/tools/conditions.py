"""Each condition of a plan as SQL, together with the words that the answer shows for it."""

import operator
from dataclasses import dataclass
from decimal import Decimal

from babel.numbers import get_currency_symbol
from sqlalchemy import ColumnElement, Numeric, Text, cast, func, literal, or_

from dealwave.agent.answers.formatting import format_number, format_period, join_words
from dealwave.agent.plans.fields import MONEY_FIELDS, DateField, NumberField, TextField
from dealwave.agent.plans.regions import expand_regions
from dealwave.agent.plans.selection import (
    Comparison,
    Condition,
    DateCondition,
    EitherCondition,
    FlagCondition,
    NumberCondition,
    TextCondition,
)
from dealwave.agent.tools.context import ToolContext
from dealwave.agent.tools.expressions import MEMBER_ID_COLUMNS, ExpressionBuilder
from dealwave.agent.tools.labels import (
    CONDITION_PREFIXES,
    FLAG_LABELS,
    UNIT_SUFFIXES,
    get_field_label,
    get_value_label,
)
from dealwave.agent.tools.names import describe_member, resolve_application, resolve_member
from dealwave.applications.models import Application

OPERATORS = {
    Comparison.ABOVE: operator.gt,
    Comparison.AT_LEAST: operator.ge,
    Comparison.BELOW: operator.lt,
    Comparison.AT_MOST: operator.le,
    Comparison.EXACTLY: operator.eq,
}


@dataclass(frozen=True)
class Filter:
    clause: ColumnElement[bool]
    label: str


@dataclass(frozen=True)
class FilterBuilder:
    """`earlier_filters` decide between applications that share a name."""

    context: ToolContext
    expressions: ExpressionBuilder
    earlier_filters: list[Filter]

    async def build_filter(self, condition: Condition) -> Filter:
        match condition:
            case NumberCondition():
                return self.build_number_filter(condition)
            case FlagCondition():
                return self.build_flag_filter(condition)
            case DateCondition():
                return self.build_date_filter(condition)
            case TextCondition():
                return await self.build_text_filter(condition)
            case EitherCondition():
                filters = [await self.build_filter(option) for option in condition.any_of]
                label = join_words([item.label for item in filters], "or")
                return Filter(or_(*(item.clause for item in filters)), label)

    def build_number_filter(self, condition: NumberCondition) -> Filter:
        field, currency = condition.field, condition.currency or self.context.user.currency
        value = self.expressions.build_comparable_value(field, currency)
        bound = literal(Decimal(str(condition.value)), Numeric())
        symbol = get_currency_symbol(currency, "en") if field in MONEY_FIELDS else ""
        bound_text = f"{symbol}{format_number(condition.value)}{UNIT_SUFFIXES.get(field, '')}"
        wording = f"{get_field_label(field)} {condition.comparison}".lower().replace("_", " ")
        return Filter(OPERATORS[condition.comparison](value, bound), f"{wording} {bound_text}")

    def build_flag_filter(self, condition: FlagCondition) -> Filter:
        if isinstance(condition.field, NumberField):
            noun = get_field_label(condition.field).lower()
            true_label, false_label = f"with {noun}", f"no {noun}"
        else:
            true_label, false_label = FLAG_LABELS[condition.field]
        flag = self.expressions.build_flag(condition.field)
        return Filter(flag, true_label) if condition.is_true else Filter(~flag, false_label)

    def build_date_filter(self, condition: DateCondition) -> Filter:
        instant = self.expressions.build_value(condition.field)
        clause = self.context.build_period_condition(instant, condition.period)
        if condition.field is DateField.MOVED:
            # Until the first move, `stage_changed_at` is the time of arrival.
            clause &= Application.latest_change_id.is_not(None)
        return Filter(clause, CONDITION_PREFIXES[condition.field] + format_period(condition.period))

    async def build_text_filter(self, condition: TextCondition) -> Filter:
        clause, value_labels = await self.match_values(condition.field, condition.values)
        label = CONDITION_PREFIXES.get(condition.field, "") + join_words(value_labels, "or")
        if condition.is_negated:
            return Filter(clause.is_not(True), f"not {label}")
        return Filter(clause, ", ".join(value_labels) if condition.field == "name" else label)

    async def match_values(
        self, field: TextField, values: list[str]
    ) -> tuple[ColumnElement[bool], list[str]]:
        if field is TextField.NAME:
            clauses = [item.clause for item in self.earlier_filters]
            matches = [await resolve_application(self.context, name, clauses) for name in values]
            return Application.id.in_(item.id for item in matches), [item.name for item in matches]
        if field in MEMBER_ID_COLUMNS:
            members = [await resolve_member(self.context, name) for name in values]
            names = [describe_member(self.context, member) for member in members]
            return MEMBER_ID_COLUMNS[field].in_(member.id for member in members), names
        if field is TextField.DESCRIPTION:
            texts = [func.normalize_search_text(value) for value in values]
            mentions = [func.strpos(Application.search_text, text) > 0 for text in texts]
            return or_(*mentions), [f"“{value}”" for value in values]

        stored_value = func.lower(cast(self.expressions.build_value(field), Text))
        accepted_values = expand_regions(values) if field is TextField.COUNTRY else values
        clause = stored_value.in_(func.lower(value) for value in accepted_values)
        if field is TextField.ID:
            return clause, ["from the earlier results"]
        return clause, [get_value_label(field, value) for value in values]

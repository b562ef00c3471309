"""Ranking, grouping and statistics: "top 5 by revenue", "average score per sector"."""

from dealwave.agent.grammar.numbers import Quantity
from dealwave.agent.grammar.rewriting import Replacement, Rule
from dealwave.agent.plans.calls import Measure, Statistic
from dealwave.agent.plans.fields import SCORE_FIELDS, ColumnField, DateField, NumberField, TextField
from dealwave.agent.plans.selection import Order
from dealwave.agent.vocabulary.kinds import Kind

# A larger number beside "best" is more likely a year or an amount.
MAX_LIMIT = 1000
GROUP_FIELDS = (
    TextField.STAGE,
    TextField.SECTOR,
    TextField.ROUND,
    TextField.COUNTRY,
    TextField.CITY,
    TextField.LEAD,
    TextField.PRODUCT_STAGE,
    TextField.PASS_REASON,
)
GROUP_FIELD_BY_UNIT = {"weeks": TextField.WEEK, "months": TextField.MONTH}


def add_limit(number: Quantity, kind: Kind, value: object) -> Replacement:
    is_limit = number.is_plain_integer and 1 <= number.value <= MAX_LIMIT
    return [(Kind.LIMIT, int(number.value)), (kind, value)] if is_limit else None


def limit_to_latest(relative: str, number: Quantity) -> Replacement:
    if relative not in ("last", "past"):
        return None
    return add_limit(number, Kind.ORDER, Order(field=DateField.APPLIED))


def order_by_field(direction: Order, field: ColumnField) -> Replacement:
    return [(Kind.ORDER, Order(field=field, is_descending=direction.is_descending))]


def order_by_date(order: Order, field: DateField) -> Replacement:
    return order_by_field(order, field) if order.field is DateField.APPLIED else None


def build_group(field: TextField) -> Replacement:
    return [(Kind.GROUP, field)] if field in GROUP_FIELDS else None


def build_time_group(unit: str) -> Replacement:
    return [(Kind.GROUP, GROUP_FIELD_BY_UNIT[unit])] if unit in GROUP_FIELD_BY_UNIT else None


def rank_groups(kind: Kind, value: object, field: TextField) -> Replacement:
    group = build_group(field)
    return group and [(kind, value), *group]


def build_measure(statistic: Statistic, field: NumberField) -> Replacement:
    return [(Kind.MEASURE, Measure(statistic=statistic, field=field))]


def build_total(field: NumberField) -> Replacement:
    return None if field in SCORE_FIELDS else build_measure(Statistic.TOTAL, field)


LIMIT_RULES = [
    Rule("TOP dash? NUMBER", lambda top, number: add_limit(number, Kind.TOP, top)),
    Rule("DIRECTION NUMBER", lambda order, number: add_limit(number, Kind.DIRECTION, order)),
    Rule("ORDER NUMBER", lambda order, number: add_limit(number, Kind.ORDER, order)),
]
ORDER_RULES = [
    Rule("NUMBER TOP", lambda number, top: add_limit(number, Kind.TOP, top)),
    Rule("NUMBER DIRECTION", lambda number, order: add_limit(number, Kind.DIRECTION, order)),
    Rule("NUMBER MOST", lambda number, order: add_limit(number, Kind.MOST, order)),
    Rule("NUMBER ORDER", lambda number, order: add_limit(number, Kind.ORDER, order)),
    Rule("opener|which NUMBER", lambda number: add_limit(number, Kind.WHICH, None)),
    Rule("DIRECTION|MOST FIELD", order_by_field),
    Rule("by? FIELD DIRECTION|MOST", lambda field, order: order_by_field(order, field)),
    Rule("MOST stale", lambda order: order_by_field(order, NumberField.INACTIVE_DAYS)),
    Rule("stale MOST", lambda order: order_by_field(order, NumberField.INACTIVE_DAYS)),
    Rule("ORDER DATE_FIELD", order_by_date),
    Rule("top FIELD", lambda field: [(Kind.TOP, None), (Kind.SORT_FIELD, field)]),
    Rule("by? STATISTIC FIELD", build_measure),
    Rule("count FIELD", build_total),
    Rule("sort reference? applications? by TEXT_FIELD", lambda field: [(Kind.SORT_FIELD, field)]),
    Rule("by FIELD|DATE_FIELD", lambda field: [(Kind.SORT_FIELD, field)]),
    Rule("by|which TEXT_FIELD", build_group),
    Rule("by|which UNIT", build_time_group),
    Rule("TOP TEXT_FIELD", lambda top, field: rank_groups(Kind.TOP, top, field)),
    Rule("MOST TEXT_FIELD", lambda order, field: rank_groups(Kind.MOST, order, field)),
    Rule("DIRECTION TEXT_FIELD", lambda order, field: rank_groups(Kind.DIRECTION, order, field)),
    Rule("who has MOST", lambda order: rank_groups(Kind.MOST, order, TextField.LEAD)),
]
# In "my next 3 meetings" and "the last 3 applications", the number is a limit.
EVENT_LIMIT_RULES = [
    Rule("RELATIVE NUMBER", lambda relative, number: add_limit(number, Kind.RELATIVE, relative))
]
APPLICATION_LIMIT_RULES = [Rule("RELATIVE NUMBER", limit_to_latest)]

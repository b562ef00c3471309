"""Units, bounds and ranges: "20%", "six months", "at least 75", "between 1 and 2 million"."""

from dataclasses import replace

from dealwave.agent.grammar.numbers import Quantity
from dealwave.agent.grammar.rewriting import Replacement, Rule
from dealwave.agent.plans.fields import NumberField
from dealwave.agent.plans.selection import Comparison
from dealwave.agent.vocabulary.kinds import Kind

Bounds = list[tuple[Comparison, Quantity]]

ONE_MONTH = Quantity(1, unit="months")
INCLUSIVE_COMPARISONS = {
    Comparison.ABOVE: Comparison.AT_LEAST,
    Comparison.BELOW: Comparison.AT_MOST,
}


def build_monthly_figure(quantity: Quantity, interval: Quantity) -> Replacement:
    """An amount a month is revenue, and a percentage a month is growth."""
    if interval != ONE_MONTH or (quantity.is_plain_integer and quantity.value <= 100):
        return None
    field = NumberField.GROWTH if quantity.unit == "percent" else NumberField.REVENUE
    return [(Kind.NUMBER, quantity), (Kind.FIELD, field)]


def build_bound(comparison: Comparison, quantity: Quantity) -> Replacement:
    return [(Kind.BOUNDS, [(comparison, quantity)])]


def build_trailing_bound(
    quantity: Quantity, field: NumberField | None, comparison: Comparison
) -> Replacement:
    bounds = [(INCLUSIVE_COMPARISONS.get(comparison, comparison), quantity)]
    return [(Kind.BOUNDS, bounds), (Kind.FIELD, field)] if field else [(Kind.BOUNDS, bounds)]


def build_range(first: Quantity, second: Quantity) -> Replacement:
    """The two ends share what only one of them states, as in "€1 to 2 million"."""
    if first.multiplier == 1 and first.value * second.multiplier <= second.value:
        first = replace(first, value=first.value * second.multiplier, multiplier=second.multiplier)
    first = replace(
        first, currency=first.currency or second.currency, unit=first.unit or second.unit
    )
    second = replace(second, currency=second.currency or first.currency)
    if first.unit == second.unit and first.value > second.value:
        first, second = second, first
    return [(Kind.BOUNDS, [(Comparison.AT_LEAST, first), (Comparison.AT_MOST, second)])]


UNIT_RULES = [
    Rule("NUMBER percent", lambda number: [(Kind.NUMBER, replace(number, unit="percent"))]),
    Rule(
        "NUMBER plus",
        lambda number: [(Kind.COMPARISON, Comparison.AT_LEAST), (Kind.NUMBER, number)],
    ),
    Rule("PLUS", lambda word: [(Kind.AND, word)]),
    Rule("NUMBER UNIT", lambda number, unit: [(Kind.DURATION, replace(number, unit=unit))]),
    Rule("NUMBER DURATION", build_monthly_figure),
    Rule(
        "NUMBER by UNIT", lambda number, unit: build_monthly_figure(number, Quantity(1, unit=unit))
    ),
    Rule(
        "COMPARISON dash NUMBER",
        lambda comparison, number: build_bound(comparison, replace(number, value=-number.value)),
    ),
    Rule("COMPARISON NUMBER|DURATION", build_bound),
    Rule("NUMBER|DURATION FIELD? and|or COMPARISON", build_trailing_bound),
]
RANGE_RULES = [
    Rule("between NUMBER|DURATION and NUMBER|DURATION", build_range),
    Rule("between? NUMBER|DURATION to|dash NUMBER|DURATION", build_range),
]

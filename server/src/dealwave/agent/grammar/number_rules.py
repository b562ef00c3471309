"""Conditions on numbers: "score above 75", "over 100 customers", "inactive for two weeks"."""

from dealwave.agent.grammar.numbers import Quantity
from dealwave.agent.grammar.quantity_rules import Bounds
from dealwave.agent.grammar.rewriting import Replacement, Rule, refuse_match
from dealwave.agent.grammar.tokens import IncompleteRequestError
from dealwave.agent.plans.fields import (
    CATEGORY_FIELDS,
    MONEY_FIELDS,
    SCORE_FIELDS,
    DateField,
    NumberField,
    TextField,
)
from dealwave.agent.plans.selection import Comparison, NumberCondition, Order, TextCondition
from dealwave.agent.vocabulary.kinds import Kind

MAX_SCORE = 100
MIN_PLAUSIBLE_SCORE = 11
MIN_PLAUSIBLE_AMOUNT = 1000
MILLION = 1_000_000
# The thresholds of the score colours and of the board's inactivity warning.
QUALITY_BOUNDS = {
    "strong": [(Comparison.AT_LEAST, Quantity(75))],
    "weak": [(Comparison.BELOW, Quantity(50))],
}
STALE_DURATION = Quantity(14, unit="days")

COUNT_FIELDS = (
    NumberField.CUSTOMERS,
    NumberField.TEAM_SIZE,
    NumberField.LIKES,
    NumberField.COMMENTS,
    NumberField.DOCUMENTS,
)
DAYS_PER_UNIT: dict[str, float] = {"days": 1, "weeks": 7, "months": 30, "years": 365}
# The units that each field accepts, with their factor to the field's own unit.
UNIT_FACTORS: dict[NumberField, dict[str, float]] = {
    **{field: {"percent": 1} for field in (*SCORE_FIELDS, NumberField.GROWTH)},
    NumberField.RUNWAY: {"months": 1, "quarters": 3, "years": 12},
    NumberField.INACTIVE_DAYS: DAYS_PER_UNIT,
    NumberField.DAYS_IN_STAGE: DAYS_PER_UNIT,
}
IDLE_TIME_FIELDS = {
    DateField.LAST_ACTIVITY: NumberField.INACTIVE_DAYS,
    DateField.MOVED: NumberField.DAYS_IN_STAGE,
}


def convert_to_bounds(amount: Bounds | Quantity) -> Bounds:
    """A bare duration is a minimum ("quiet for a week"); any other bare number is exact."""
    if not isinstance(amount, Quantity):
        return amount
    return [(Comparison.AT_LEAST if amount.unit in DAYS_PER_UNIT else Comparison.EXACTLY, amount)]


def require_plausible_value(field: NumberField, quantity: Quantity) -> None:
    """Refuse "raising under 2" and "team of 3", whose literal reading is never the intended one."""
    is_stated_revenue = field is NumberField.REVENUE and quantity.currency is not None
    if (
        field in MONEY_FIELDS
        and 0 < quantity.value < MIN_PLAUSIBLE_AMOUNT
        and not is_stated_revenue
    ):
        raise IncompleteRequestError("Give the amount with its size, such as 500k or 2M.")
    if field in SCORE_FIELDS and 0 < quantity.value < MIN_PLAUSIBLE_SCORE:
        raise IncompleteRequestError(
            "Scores run from 0 to 100. For an amount write 2M, and for people “team size”."
        )


def get_unit_factor(field: NumberField, quantity: Quantity) -> float | None:
    """Return None when `field` cannot be measured in the unit or currency of `quantity`."""
    if quantity.currency and field not in MONEY_FIELDS:
        return None
    if quantity.unit:
        return UNIT_FACTORS.get(field, {}).get(quantity.unit)
    if field is NumberField.RUNWAY and quantity.multiplier == MILLION:
        # A runway of "6m" is in months.
        return 1 / MILLION
    return 1 if quantity.multiplier == 1 or field in (*MONEY_FIELDS, *COUNT_FIELDS) else None


def compare_field(field: NumberField, amount: Bounds | Quantity) -> Replacement:
    conditions = []
    for comparison, quantity in convert_to_bounds(amount):
        factor = get_unit_factor(field, quantity)
        if factor is None:
            return None
        require_plausible_value(field, quantity)
        value, currency = quantity.value * factor, quantity.currency
        conditions.append(
            NumberCondition(field=field, comparison=comparison, value=value, currency=currency)
        )
    return [(Kind.CONDITIONS, conditions)]


def merge_fields(first: NumberField, second: NumberField) -> Replacement:
    """Read "team score", "score for team" and "making revenue" as one field each."""
    fields = {first, second}
    if fields & set(CATEGORY_FIELDS):
        fields.discard(NumberField.SCORE)
    return [(Kind.FIELD, fields.pop())] if len(fields) == 1 else None


def compare_count(amount: Bounds | Quantity, field: NumberField) -> Replacement:
    return compare_field(field, amount) if field in COUNT_FIELDS else None


def compare_category(score: NumberField, bounds: Bounds, category: NumberField) -> Replacement:
    is_category_score = score is NumberField.SCORE and category in CATEGORY_FIELDS
    return compare_field(category, bounds) if is_category_score else None


def share_bounds(first: NumberField, word: str, second: NumberField, bounds: Bounds) -> Replacement:
    """In "team and traction above 80", the bound applies to both scores."""
    # "A deck" is more likely the document than its score.
    are_scores = {first, second} <= set(CATEGORY_FIELDS) and first is not NumberField.DECK_SCORE
    if not are_scores or word not in ("and", "or"):
        return None
    left, right = compare_field(first, bounds), compare_field(second, bounds)
    return left and right and [*left, (Kind.OR if word == "or" else Kind.AND, word), *right]


def compare_two_fields(
    first: NumberField, first_bounds: Bounds, second: NumberField, second_bounds: Bounds
) -> Replacement:
    left, right = compare_field(first, first_bounds), compare_field(second, second_bounds)
    return [*left, *right] if left and right and first is not second else None


def join_bounds(first: Bounds, second: Bounds) -> Replacement:
    """Join bounds that point in opposite directions, as in "above 60 and below 80"."""
    is_lower = [item[0] in (Comparison.ABOVE, Comparison.AT_LEAST) for item in (*first, *second)]
    is_range = sorted(is_lower) == [False, True] and infer_field(first) is infer_field(second)
    if not is_range:
        return None
    [(_, lower)], [(_, upper)] = (first, second) if is_lower[0] else (second, first)
    if lower.unit == upper.unit and lower.value > upper.value:
        # No value is in such a range, so the second bound is about another field.
        refuse_match()
    return [(Kind.BOUNDS, [*first, *second])]


def compare_idle_time(field: DateField, amount: Bounds | Quantity) -> Replacement:
    return compare_field(IDLE_TIME_FIELDS[field], amount) if field in IDLE_TIME_FIELDS else None


def is_duration(amount: Bounds | Quantity) -> bool:
    return all(quantity.unit in DAYS_PER_UNIT for _, quantity in convert_to_bounds(amount))


def compare_inactivity(amount: Bounds | Quantity) -> Replacement:
    return compare_field(NumberField.INACTIVE_DAYS, amount) if is_duration(amount) else None


def compare_time_in_stage(stage: TextCondition, amount: Bounds | Quantity) -> Replacement:
    if stage.field is not TextField.STAGE or not is_duration(amount):
        return None
    conditions = compare_field(NumberField.DAYS_IN_STAGE, amount)
    return conditions and [(Kind.VALUE, stage), *conditions]


def compare_round_size(field: TextField, bounds: Bounds) -> Replacement:
    is_round_size = field is TextField.ROUND and infer_field(bounds) is NumberField.ASK
    return compare_field(NumberField.ROUND_SIZE, bounds) if is_round_size else None


def infer_field(bounds: Bounds) -> NumberField | None:
    """Without a field, "above 75" is about the score and "above €1M" about the ask."""
    _, quantity = bounds[-1]
    if quantity.unit:
        return None
    return NumberField.ASK if quantity.currency or quantity.value > MAX_SCORE else NumberField.SCORE


def compare_inferred_field(bounds: Bounds) -> Replacement:
    field = infer_field(bounds)
    return compare_field(field, bounds) if field else None


def rate_field(quality: str, field: NumberField = NumberField.SCORE) -> Replacement:
    """Only scores have thresholds, so "high growth" can order a list but not filter it."""
    if field in SCORE_FIELDS:
        return compare_field(field, QUALITY_BOUNDS[quality]) if quality in QUALITY_BOUNDS else None
    return [(Kind.IMPLIED_ORDER, Order(field=field, is_descending=quality in ("strong", "large")))]


NUMBER_RULES = [
    Rule("BOUNDS and|but BOUNDS", join_bounds),
    Rule("FIELD FIELD", merge_fields),
    Rule("BOUNDS|NUMBER FIELD", compare_count),
    Rule("FIELD BOUNDS FIELD BOUNDS", compare_two_fields),
    Rule("FIELD BOUNDS FIELD", compare_category),
    Rule("FIELD AND|OR FIELD BOUNDS", share_bounds),
    Rule("FIELD BOUNDS", compare_field),
    Rule("BOUNDS|DURATION FIELD", lambda amount, field: compare_field(field, amount)),
    Rule("TEXT_FIELD BOUNDS", compare_round_size),
    Rule("not has? DATE_FIELD BOUNDS|DURATION", compare_idle_time),
    Rule("stale? VALUE BOUNDS|DURATION", compare_time_in_stage),
    Rule("stale applications? BOUNDS|DURATION", compare_inactivity),
    Rule("BOUNDS", compare_inferred_field),
    Rule("QUALITY FIELD", rate_field),
    Rule("FIELD QUALITY", lambda field, quality: rate_field(quality, field)),
]
# These follow the rules for orders and years, which take precedence.
FALLBACK_NUMBER_RULES = [
    Rule("FIELD NUMBER|DURATION", compare_field),
    Rule("QUALITY", rate_field),
    Rule("stale", lambda: compare_inactivity(STALE_DURATION)),
]

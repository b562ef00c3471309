from dataclasses import dataclass
from decimal import Decimal

from dealwave.core.money import REFERENCE_RATES, format_amount
from dealwave.scoring.criterion import Criterion, format_count
from dealwave.scoring.facts import ROUND_LABELS, ApplicationFacts, Round, RubricInput

FULL_RUNWAY_MONTHS = 12
SHORT_RUNWAY_MONTHS = 9
DEFAULT_ROUND = Round.SEED


@dataclass(frozen=True)
class Thresholds:
    """The values that earn full points; lower values earn points in proportion."""

    monthly_revenue_eur: int
    monthly_growth_percent: int
    customer_count: int


THRESHOLDS_BY_ROUND = {
    Round.PRE_SEED: Thresholds(15_000, 30, 25),
    Round.SEED: Thresholds(60_000, 18, 80),
    Round.SERIES_A: Thresholds(250_000, 12, 200),
    Round.SERIES_B: Thresholds(800_000, 8, 400),
    Round.SERIES_C_PLUS: Thresholds(2_000_000, 5, 800),
}


def create_metric_criterion(field: str, label: str, max_points: int, advice: str) -> Criterion:
    return Criterion(key=field, field=field, label=label, max_points=max_points, advice=advice)


def score_revenue(facts: ApplicationFacts, funding_round: Round) -> Criterion:
    threshold_eur = THRESHOLDS_BY_ROUND[funding_round].monthly_revenue_eur
    rate = REFERENCE_RATES.get(facts.currency)
    threshold = threshold_eur * Decimal(rate or 1)
    advice = f"Reach {threshold:,.0f} {facts.currency if rate else 'EUR'} in monthly revenue"
    criterion = create_metric_criterion("monthly_revenue", "Revenue", 35, advice)
    if facts.monthly_revenue is None:
        return criterion
    revenue_text = f"{format_amount(facts.monthly_revenue, facts.currency)} a month"
    if facts.monthly_revenue == 0:
        criterion.award_points(0, "No revenue yet")
        criterion.risk = criterion.evidence
    elif rate is None:
        criterion.award_points(0.5, f"{revenue_text}; no reference rate, so neutral points")
    elif facts.monthly_revenue >= threshold:
        criterion.award_points(1, f"{revenue_text}, strong for {ROUND_LABELS[funding_round]}")
        criterion.strength = f"Revenue is strong for {ROUND_LABELS[funding_round]}"
    else:
        evidence = f"{revenue_text}; full points from {format_amount(threshold, facts.currency)}"
        criterion.award_points(float(facts.monthly_revenue / threshold), evidence)
    return criterion


def score_growth(growth_percent: float | None, threshold: int) -> Criterion:
    advice = f"Reach {threshold}% monthly growth"
    criterion = create_metric_criterion("monthly_growth_percent", "Growth", 30, advice)
    if growth_percent is None:
        return criterion
    growth_text = f"{growth_percent:g}% a month"
    if growth_percent >= threshold:
        criterion.award_points(1, growth_text)
        criterion.strength = f"Growing {growth_text}"
    else:
        evidence = f"{growth_text}; full points from {threshold}%"
        criterion.award_points(growth_percent / threshold, evidence)
    if growth_percent < threshold / 3:
        criterion.risk = f"Growth is {growth_text}"
    return criterion


def score_customers(customer_count: int | None, threshold: int) -> Criterion:
    advice = f"Reach {threshold} paying customers"
    criterion = create_metric_criterion("customer_count", "Customers", 20, advice)
    if customer_count is None:
        return criterion
    if customer_count >= threshold:
        criterion.award_points(1, f"{customer_count:,} paying")
        criterion.strength = format_count(customer_count, "paying customer")
    else:
        evidence = f"{customer_count} paying; full points from {threshold}"
        criterion.award_points(customer_count / threshold, evidence)
    return criterion


def score_runway(runway_months: int | None) -> Criterion:
    advice = f"Reach {FULL_RUNWAY_MONTHS} months of runway"
    criterion = create_metric_criterion("runway_months", "Runway", 15, advice)
    if runway_months is None:
        return criterion
    runway_text = format_count(runway_months, "month")
    if runway_months >= FULL_RUNWAY_MONTHS:
        criterion.award_points(1, runway_text)
    else:
        evidence = f"{runway_text}; full points from {FULL_RUNWAY_MONTHS}"
        criterion.award_points(runway_months / FULL_RUNWAY_MONTHS, evidence)
    if runway_months < SHORT_RUNWAY_MONTHS:
        criterion.risk = f"{runway_text} of runway"
    return criterion


def score_traction(rubric_input: RubricInput) -> list[Criterion]:
    facts = rubric_input.facts
    funding_round = facts.round or DEFAULT_ROUND
    thresholds = THRESHOLDS_BY_ROUND[funding_round]
    return [
        score_revenue(facts, funding_round),
        score_growth(facts.monthly_growth_percent, thresholds.monthly_growth_percent),
        score_customers(facts.customer_count, thresholds.customer_count),
        score_runway(facts.runway_months),
    ]

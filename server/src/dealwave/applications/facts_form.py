"""Facts as typed into a form. The public form and the app's forms all send this shape."""

import re
from decimal import Decimal
from typing import Annotated

from pydantic import Field, StringConstraints, ValidationError

from dealwave.core.amount_parsing import parse_amount
from dealwave.core.error_handlers import get_field_messages
from dealwave.core.errors import FieldError
from dealwave.core.models import JsonObject
from dealwave.core.schemas import Schema
from dealwave.scoring.facts import COMMON_SECTORS, MAX_METRIC_COUNT, MAX_TEAM_SIZE, ApplicationFacts

AMOUNT_FIELDS = ("askAmount", "roundSize", "monthlyRevenue")
QUANTITY_FIELDS = ("monthlyGrowthPercent", "customerCount", "runwayMonths")
PER_MONTH = r"(/ ?|per |a )?(month|mo)|monthly"
# Only a field's own unit is removed, so that a yearly figure is never read as a monthly one.
UNIT_PATTERN_BY_FIELD = {
    "monthlyRevenue": re.compile(rf"({PER_MONTH}|mrr)$", re.IGNORECASE),
    "monthlyGrowthPercent": re.compile(rf"%? ?({PER_MONTH}|mom)?$", re.IGNORECASE),
    "customerCount": re.compile(r"customers?$", re.IGNORECASE),
    "runwayMonths": re.compile(r"(months?|mos?|m)$", re.IGNORECASE),
}
YEARS_PATTERN = re.compile(r" ?(years?|yrs?)$", re.IGNORECASE)
MONTHS_PER_YEAR = 12
SECTOR_SEPARATOR_PATTERN = re.compile(r"[\s-]")

TypedText = Annotated[str, StringConstraints(strip_whitespace=True)]


class TeamMemberForm(Schema):
    name: TypedText = ""
    role: TypedText = ""
    is_full_time: bool = False
    is_technical: bool = False
    has_founded_before: bool = False
    experience_years: TypedText = ""


class MetricForm(Schema):
    label: TypedText = ""
    value: TypedText = ""


class FactsForm(Schema):
    """The fields of `ApplicationFacts` as text; an empty string means "not provided"."""

    name: TypedText = ""
    website: TypedText = ""
    description: TypedText = ""
    problem: TypedText = ""
    market: TypedText = ""
    business_model: TypedText = ""
    advantage: TypedText = ""
    use_of_funds: TypedText = ""
    sector: TypedText = ""
    round: TypedText = ""
    country: TypedText = ""
    city: TypedText = ""
    currency: TypedText = "USD"
    ask_amount: TypedText = ""
    round_size: TypedText = ""
    monthly_revenue: TypedText = ""
    monthly_growth_percent: TypedText = ""
    customer_count: TypedText = ""
    runway_months: TypedText = ""
    product_stage: TypedText = ""
    demo_url: TypedText = ""
    metrics: list[MetricForm] = Field(default=[], max_length=MAX_METRIC_COUNT)
    team: list[TeamMemberForm] = Field(default=[], max_length=MAX_TEAM_SIZE)


def parse_money(text: str, currency: str) -> Decimal:
    amount = parse_amount(text, default_currency=currency)
    if amount.currency != currency:
        raise ValueError(f"This is in {amount.currency}, but the currency is set to {currency}.")
    return amount.value


def parse_quantity(text: str) -> Decimal:
    message = "Enter one number, such as 12."
    try:
        amount = parse_amount(text.removeprefix("+"))
    except ValueError as error:
        raise ValueError(message) from error
    if amount.currency is not None:
        raise ValueError(message)
    return amount.value


def parse_number_field(field: str, text: str, currency: str) -> Decimal:
    if field == "runwayMonths" and YEARS_PATTERN.search(text):
        return parse_quantity(YEARS_PATTERN.sub("", text)) * MONTHS_PER_YEAR
    if unit_pattern := UNIT_PATTERN_BY_FIELD.get(field):
        text = unit_pattern.sub("", text)
    return parse_money(text, currency) if field in AMOUNT_FIELDS else parse_quantity(text)


def build_sector_key(sector: str) -> str:
    return SECTOR_SEPARATOR_PATTERN.sub("", sector).lower()


def normalize_sector(sector: str) -> str:
    """Spell a common sector as the thesis and filters do: "fin tech" is "Fintech"."""
    key = build_sector_key(sector)
    return next((common for common in COMMON_SECTORS if build_sector_key(common) == key), sector)


def parse_facts_form(form: FactsForm) -> ApplicationFacts:
    """Raise one `FieldError` with every invalid field, keyed like `askAmount` or `team.0.name`."""
    values: JsonObject = form.model_dump(by_alias=True, exclude_defaults=True)
    values["currency"] = form.currency
    if form.sector:
        values["sector"] = normalize_sector(form.sector)
    messages: dict[str, str] = {}
    for field in values.keys() & {*AMOUNT_FIELDS, *QUANTITY_FIELDS}:
        try:
            values[field] = parse_number_field(field, values.pop(field), form.currency.upper())
        except ValueError as error:
            messages[field] = str(error)
    for member in values.get("team", []):
        if "experienceYears" in member:
            member["experienceYears"] = YEARS_PATTERN.sub("", member["experienceYears"])
    try:
        facts = ApplicationFacts.model_validate(values)
    except ValidationError as error:
        raise FieldError(get_field_messages(error.errors()) | messages) from error
    if facts.ask_amount and facts.round_size and facts.ask_amount > facts.round_size:
        messages["roundSize"] = "The round cannot be smaller than the ask."
    if messages:
        raise FieldError(messages)
    return facts

"""Reading one cell as the value of a field."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal
from functools import partial
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter, ValidationError

from dealwave.core.amount_parsing import ParsedAmount, parse_amount
from dealwave.core.schemas import MAX_AMOUNT, Email, Name, normalize_web_url
from dealwave.imports import vocabulary
from dealwave.imports.dates import parse_date
from dealwave.imports.fields import ImportField, ParsedHeader
from dealwave.imports.list_cells import parse_metrics, parse_team
from dealwave.imports.numbers import parse_count, parse_month_count, parse_percent
from dealwave.imports.schemas import ColumnOptions, ImportOptions
from dealwave.imports.text import build_key
from dealwave.imports.vocabulary import parse_currency, parse_round, parse_term
from dealwave.scoring.facts import ApplicationFacts

CENT = Decimal("0.01")
PARSERS: dict[ImportField, Callable[[str], object]] = {
    ImportField.WEBSITE: normalize_web_url,
    ImportField.DEMO_URL: normalize_web_url,
    ImportField.ROUND: parse_round,
    ImportField.CUSTOMER_COUNT: parse_count,
    ImportField.RUNWAY_MONTHS: parse_month_count,
    ImportField.TEAM: parse_team,
    ImportField.METRICS: parse_metrics,
    ImportField.COUNTRY: partial(
        parse_term, value_by_key=vocabulary.COUNTRY_BY_KEY, noun="country"
    ),
    ImportField.PRODUCT_STAGE: partial(
        parse_term, value_by_key=vocabulary.PRODUCT_STAGE_BY_KEY, noun="product stage"
    ),
    ImportField.PASS_REASON: partial(
        parse_term, value_by_key=vocabulary.PASS_REASON_BY_KEY, noun="pass reason"
    ),
}
VALIDATORS: dict[str, TypeAdapter[Any]] = {
    ImportField.LOCATION: TypeAdapter(Name),
    ImportField.CONTACT_NAME: TypeAdapter(Name),
    ImportField.CONTACT_EMAIL: TypeAdapter(Email),
    **{
        name: TypeAdapter(field.rebuild_annotation())
        for name, field in ApplicationFacts.model_fields.items()
    },
}


@dataclass(frozen=True)
class Column:
    index: int
    label: str
    header: ParsedHeader
    options: ColumnOptions


def validate_value(field: ImportField, value: object) -> object:
    """Apply the limits that every other way of adding an application has."""
    try:
        return VALIDATORS[field].validate_python(value) if field in VALIDATORS else value
    except ValidationError as error:
        if field is ImportField.CONTACT_EMAIL:
            raise ValueError("This is not one email address.") from error
        if isinstance(value, int | float):
            raise ValueError("This number is out of range.") from error
        raise ValueError("This is too long or incomplete for its field.") from error


def parse_amount_cell(text: str, column: Column, default_currency: str) -> ParsedAmount:
    """The cell's own unit takes precedence over the header's, and that over the default."""
    if column.header.currency_word:
        default_currency = parse_currency(column.header.currency_word, default_currency)
    try:
        amount = parse_amount(
            text,
            decimal_mark=column.options.decimal_mark,
            default_currency=default_currency,
            default_multiplier=column.header.multiplier,
        )
    except ValueError as error:
        raise ValueError("This is not one amount, like 750000 or 1.5M.") from error
    if not 0 <= amount.value <= MAX_AMOUNT - CENT:
        raise ValueError("This amount is negative or too large.")
    return ParsedAmount(amount.value.quantize(CENT, ROUND_HALF_UP), amount.currency)


def parse_lead(text: str, options: ImportOptions, member_index: Mapping[str, UUID]) -> UUID | None:
    key = build_key(text)
    if text in options.lead_by_value:
        chosen_id = options.lead_by_value[text]
        if chosen_id is None:
            return None
        key = chosen_id.hex
    if key not in member_index:
        raise ValueError("This does not match one member of your team.")
    return member_index[key]


def parse_cell(
    text: str, column: Column, options: ImportOptions, member_index: Mapping[str, UUID]
) -> object:
    """Return None for valid text that the field cannot hold.

    Raise `ValueError` with user-facing text for an unreadable cell.
    """
    field = column.options.field
    match field:
        case ImportField.STAGE:
            chosen_stage = options.stage_by_value.get(text)
            return chosen_stage or parse_term(text, vocabulary.STAGE_BY_KEY, "stage")
        case ImportField.LEAD:
            return parse_lead(text, options, member_index)
        case ImportField.CREATED_AT:
            return parse_date(text, column.options.date_order)
        case ImportField.CURRENCY:
            return parse_currency(text, options.default_currency)
        case ImportField.MONTHLY_GROWTH:
            return validate_value(field, parse_percent(text, column.options.decimal_mark))
        case _:
            return validate_value(field, PARSERS[field](text) if field in PARSERS else text)

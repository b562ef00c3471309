"""Reading one cell as the value of a field."""

import re
from collections.abc import Callable, Mapping
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal
from functools import partial
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter, ValidationError

from dealwave.applications.schemas import Assessment
from dealwave.core.amount_parsing import DecimalMark, ParsedAmount, parse_amount
from dealwave.core.schemas import MAX_AMOUNT, Email, Name
from dealwave.imports import vocabulary
from dealwave.imports.dates import parse_date
from dealwave.imports.fields import ImportField, ParsedHeader
from dealwave.imports.list_cells import parse_findings, parse_metrics, parse_scores, parse_team
from dealwave.imports.numbers import clean_amount, parse_count, parse_month_count, parse_percent
from dealwave.imports.schemas import ColumnOptions, ImportOptions
from dealwave.imports.text import build_key
from dealwave.imports.vocabulary import parse_currency, parse_round, parse_term
from dealwave.imports.websites import parse_website
from dealwave.scoring.facts import ApplicationFacts

CENT = Decimal("0.01")
# Excel writes "?" for a character that the file's encoding lacks, such as "₹".
LOST_CURRENCY_SIGN = re.compile(r"\? ?[0-9]")
PARSERS: dict[ImportField, Callable[[str], object]] = {
    ImportField.WEBSITE: parse_website,
    ImportField.DEMO_URL: parse_website,
    ImportField.ROUND: parse_round,
    ImportField.CUSTOMER_COUNT: parse_count,
    ImportField.RUNWAY_MONTHS: parse_month_count,
    ImportField.TEAM: parse_team,
    ImportField.METRICS: parse_metrics,
    ImportField.CONTACT_EMAIL: lambda text: text.removeprefix("mailto:").rstrip(".,;"),
    ImportField.PLATFORM_SCORES: parse_scores,
    ImportField.PLATFORM_TOTAL: parse_count,
    ImportField.PLATFORM_STRENGTHS: parse_findings,
    ImportField.PLATFORM_RISKS: parse_findings,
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
        for name, field in (ApplicationFacts.model_fields | Assessment.model_fields).items()
    },
}


@dataclass(frozen=True)
class Column:
    index: int
    label: str
    header: ParsedHeader
    options: ColumnOptions


def parse_value(field: ImportField, text: str, decimal_mark: DecimalMark | None) -> object:
    """Apply the limits that every other way of adding an application has."""
    value: object = text
    try:
        if field is ImportField.MONTHLY_GROWTH:
            value = parse_percent(text, decimal_mark)
        elif field in PARSERS:
            value = PARSERS[field](text)
        return VALIDATORS[field].validate_python(value) if field in VALIDATORS else value
    except ValidationError as error:
        if field is ImportField.CONTACT_EMAIL:
            raise ValueError("This is not one email address.") from error
        if isinstance(value, int | float):
            raise ValueError("This number is out of range.") from error
        raise ValueError("This is too long or incomplete for its field.") from error


def parse_amount_cell(text: str, column: Column, default_currency: str) -> ParsedAmount:
    """The cell's own unit takes precedence over the header's, and that over the default."""
    if LOST_CURRENCY_SIGN.match(text):
        raise ValueError("Its currency sign was saved as “?”. Import the file as Excel instead.")
    if column.header.currency_word:
        default_currency = parse_currency(column.header.currency_word, default_currency)
    try:
        amount = parse_amount(
            clean_amount(text, column.header.multiplier),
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
        case _:
            return parse_value(field, text, column.options.decimal_mark)

"""A column's decimal mark, and numbers as spreadsheets hold them."""

import re
from collections.abc import Iterable
from decimal import Decimal

from dealwave.core.amount_parsing import DIGITS, DecimalMark, infer_decimal_mark, parse_amount

MONTH_UNIT = re.compile(r"\s*(months?|mths?|mos?|m)\.?$", re.IGNORECASE)
PERCENT_UNIT = re.compile(r"\s*%(\s*(mom|m/m|monthly|per month))?$", re.IGNORECASE)
APPROXIMATION = re.compile(r"^(~|≈|ca\.|circa|approx\.?|about|around)\s*", re.IGNORECASE)
# The "no cents" mark of "500.000,-", "500'000.-" and "5,00,000/-".
WHOLE_AMOUNT_MARK = re.compile(r"(?<=[0-9])[.,/][-–—]+(?!\s*[0-9])")
PREFIXED_CURRENCY = re.compile(
    r"(?<![a-z])([kmt])(€|(?:eur|usd|gbp|chf|sek|nok|dkk)\b)", re.IGNORECASE
)
# Nobody writes 750 as "750,000", so the mark is a group separator. That does not hold
# for "2.000M" or under "Ask (€M)", where it can be two million shown with three decimals.
ROUND_THOUSANDS = re.compile(
    r"(?<![0-9.,'’])(?<![0-9] )([1-9][0-9]{0,2})[.,]000(?![.,]?[0-9%]| ?(?:m|mio|mn|mm|million)\b)",
    re.IGNORECASE,
)


def split_currency_prefix(text: str) -> str:
    """Write "MEUR" as "m EUR", and "T€" (Tausend) as "k €"."""
    return PREFIXED_CURRENCY.sub(
        lambda match: f"{match[1].lower().replace('t', 'k')} {match[2]}", text
    )


def clean_number(text: str) -> str:
    return split_currency_prefix(WHOLE_AMOUNT_MARK.sub("", APPROXIMATION.sub("", text)))


def clean_amount(text: str, header_multiplier: int) -> str:
    """Ungroup "750,000" and "500.000", so that one column can hold both."""
    number = clean_number(text)
    return ROUND_THOUSANDS.sub(r"\g<1>000", number) if header_multiplier == 1 else number


def format_decimal(number: Decimal) -> str:
    """A fourth decimal keeps 1.234 from being read as a grouped integer."""
    digits = f"{number.normalize():f}"
    is_ambiguous = "." in digits and infer_decimal_mark(digits.removeprefix("-")) is None
    return f"{digits}0" if is_ambiguous else digits


def infer_column_decimal_mark(
    values: Iterable[str], header_multiplier: int
) -> tuple[DecimalMark | None, str | None]:
    """Return the mark that `values` prove, or else digits that depend on the mark."""
    proven_marks: set[DecimalMark] = set()
    ambiguous_digits = None
    for value in values:
        digit_groups = DIGITS.findall(value.casefold())
        if len(digit_groups) != 1:
            continue
        [digits] = digit_groups
        if mark := infer_decimal_mark(digits):
            proven_marks.add(mark)
        elif header_multiplier == 1 and ROUND_THOUSANDS.search(value):
            proven_marks.add("." if "," in digits else ",")
        elif "," in digits or "." in digits:
            ambiguous_digits = ambiguous_digits or digits
    return (proven_marks.pop(), None) if len(proven_marks) == 1 else (None, ambiguous_digits)


def parse_percent(text: str, decimal_mark: DecimalMark | None) -> float:
    digits = PERCENT_UNIT.sub("", clean_number(text).removeprefix("+"))
    message = "This is not one percentage, like 12%."
    try:
        amount = parse_amount(digits, decimal_mark=decimal_mark)
    except ValueError as error:
        raise ValueError(message) from error
    if amount.currency:
        raise ValueError(message)
    return float(amount.value)


def parse_count(text: str) -> int:
    message = "This is not one whole number."
    try:
        amount = parse_amount(clean_number(text))
    except ValueError as error:
        raise ValueError(message) from error
    if amount.currency or amount.value != amount.value.to_integral_value():
        raise ValueError(message)
    return int(amount.value)


def parse_month_count(text: str) -> int:
    return parse_count(MONTH_UNIT.sub("", text))

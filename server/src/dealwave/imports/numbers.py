"""A column's decimal mark, and the numbers that are not amounts."""

import re
from collections.abc import Iterable

from dealwave.core.amount_parsing import DIGITS, DecimalMark, infer_decimal_mark, parse_amount

MONTH_UNIT = re.compile(r"\s*(months?|mos?|m)\.?$", re.IGNORECASE)


def infer_column_decimal_mark(values: Iterable[str]) -> tuple[DecimalMark | None, str | None]:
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
        elif digits.endswith((",000", ".000")):
            # Nobody writes 750 as "750,000", so this is a group separator.
            proven_marks.add("." if "," in digits else ",")
            ambiguous_digits = ambiguous_digits or digits
        elif "," in digits or "." in digits:
            ambiguous_digits = ambiguous_digits or digits
    return (proven_marks.pop(), None) if len(proven_marks) == 1 else (None, ambiguous_digits)


def parse_percent(text: str, decimal_mark: DecimalMark | None) -> float:
    digits = text.removeprefix("+").removesuffix("%")
    return float(parse_amount(digits, decimal_mark=decimal_mark).value)


def parse_count(text: str) -> int:
    amount = parse_amount(text)
    if amount.currency or amount.value != amount.value.to_integral_value():
        raise ValueError("This is not a whole number.")
    return int(amount.value)


def parse_month_count(text: str) -> int:
    return parse_count(MONTH_UNIT.sub("", text))

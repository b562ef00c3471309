"""Numbers, dates and lists as an answer words them."""

from collections.abc import Sequence
from datetime import date
from decimal import Decimal

from babel.dates import format_interval
from babel.numbers import format_decimal

from dealwave.agent.plans.selection import Period

MISSING_VALUE = "–"


def format_number(value: float | Decimal) -> str:
    return format_decimal(value, "#,##0.##", locale="en")


def format_day(day: date) -> str:
    return f"{day.day} {day:%b %Y}"


def format_period(period: Period) -> str:
    if period.start and period.end:
        return format_interval(period.start, period.end, "yMMMd", locale="en_GB")
    if period.start:
        return f"since {format_day(period.start)}"
    return f"up to {format_day(period.end)}" if period.end else "at any time"


def join_words(words: Sequence[str], conjunction: str = "and") -> str:
    *leading_words, last_word = words
    return f"{', '.join(leading_words)} {conjunction} {last_word}" if leading_words else last_word

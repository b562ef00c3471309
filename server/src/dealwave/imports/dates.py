"""Dates as spreadsheets and people write them."""

import re
from collections.abc import Iterable, Sequence
from contextlib import suppress
from datetime import UTC, date, datetime, time, timedelta
from functools import lru_cache
from typing import Literal

from babel.dates import get_month_names
from dateutil import parser

from dealwave.core.clock import get_current_time

DateOrder = Literal["day_first", "month_first", "year_first"]

MONTH_COUNT = 12
MAX_DAY = 31
EARLIEST_DATE = datetime(1970, 1, 1, tzinfo=UTC)
MAX_TIME_ZONE_LEAD = timedelta(days=1)
# Noon UTC is on the same calendar day in nearly every time zone.
NOON = time(12, tzinfo=UTC)
SERIAL_NUMBER_EPOCH = date(1899, 12, 30)
SERIAL_NUMBER = re.compile(r"([0-9]{5})(?:[.,][0-9]+)?")
YEAR_LAST_DATE = re.compile(r"(?<![0-9:./-])([0-9]{1,2})[./ -] ?([0-9]{1,2})[./ -] ?[0-9]{2,4}\b")
SHORT_DATE = re.compile(r"([0-9]{2})[./-]([0-9]{2})[./-]([0-9]{2})(?![0-9])")
MAX_YEAR_SPREAD = 10
# As in "14 de marzo de 2025", "1er mars", "10:30 Uhr", "(GMT+1)" and "2025年3月14日".
DATE_FILLER = re.compile(r"\b(de|uhr)\b|(?<=\b1)er\b|\bг\.|\(.*\)|[年月日]", re.IGNORECASE)
MONTH_BY_LOCAL_NAME = {
    name.casefold().removesuffix("."): get_month_names("wide", locale="en")[number]
    for locale in ("de", "es", "fr", "it", "nl", "pl", "pt", "ru")
    for names in (
        get_month_names("wide", locale=locale),
        get_month_names("abbreviated", locale=locale),
    )
    for number, name in names.items()
} | {"mrz": "March"}


def is_year_first(values: Iterable[str]) -> bool:
    """True for dates such as 25-03-02 and 25-04-28, whose last numbers vary too much for years."""
    matches = list(filter(None, map(SHORT_DATE.match, values)))
    if not matches:
        return False
    firsts, middles, lasts = ([int(match[group]) for match in matches] for group in (1, 2, 3))
    first_spread, last_spread = max(firsts) - min(firsts), max(lasts) - min(lasts)
    return (
        max(middles) <= MONTH_COUNT < min(firsts)
        and max(lasts) <= MAX_DAY
        and first_spread <= MAX_YEAR_SPREAD < last_spread
    )


def infer_column_date_order(values: Sequence[str]) -> tuple[DateOrder | None, str | None]:
    """Return the order that `values` prove, or else a value that depends on the order."""
    if is_year_first(values):
        return "year_first", None
    proven_orders: set[DateOrder] = set()
    ambiguous_value = None
    for value in values:
        if match := YEAR_LAST_DATE.search(value):
            first, second = int(match[1]), int(match[2])
            if first > MONTH_COUNT >= second:
                proven_orders.add("day_first")
            elif second > MONTH_COUNT >= first:
                proven_orders.add("month_first")
            elif first != second and first <= MONTH_COUNT:
                ambiguous_value = ambiguous_value or value
    return (proven_orders.pop(), None) if len(proven_orders) == 1 else (None, ambiguous_value)


def parse_written_date(text: str, date_order: DateOrder | None) -> datetime:
    english_text = re.sub(
        r"[^\W\d]+",
        lambda word: MONTH_BY_LOCAL_NAME.get(word[0].casefold(), word[0]),
        DATE_FILLER.sub(" ", text),
    )
    is_day_first = date_order == "day_first" and YEAR_LAST_DATE.search(text) is not None
    # dateutil takes missing parts from `default`; two defaults reveal a missing year or month.
    first_reading, second_reading = (
        parser.parse(
            english_text,
            default=default,
            dayfirst=is_day_first,
            yearfirst=date_order == "year_first",
            ignoretz=True,
        )
        for default in (
            datetime.combine(date(2000, 1, 1), NOON),
            datetime.combine(date(2004, 3, 1), NOON),
        )
    )
    if first_reading != second_reading:
        raise ValueError("text has no year or no month")
    return first_reading


@lru_cache(maxsize=4096)
def parse_instant(text: str, date_order: DateOrder | None) -> datetime:
    if match := SERIAL_NUMBER.fullmatch(text):
        return datetime.combine(SERIAL_NUMBER_EPOCH + timedelta(days=int(match[1])), NOON)
    with suppress(ValueError):
        return datetime.combine(date.fromisoformat(text), NOON)
    with suppress(ValueError):
        return datetime.fromisoformat(text)
    if text.isdigit():
        raise ValueError("text has no separators that show the order of its parts")
    return parse_written_date(text, date_order)


def parse_date(text: str, date_order: DateOrder | None) -> datetime:
    """Raise `ValueError` with user-facing text unless `text` is a past date."""
    try:
        instant = parse_instant(text, date_order)
    except (ValueError, ArithmeticError) as error:
        raise ValueError("This is not a full date.") from error
    instant = instant.replace(tzinfo=instant.tzinfo or UTC)
    now = get_current_time()
    if not EARLIEST_DATE <= instant <= now + MAX_TIME_ZONE_LEAD:
        raise ValueError(f"This date is not between {EARLIEST_DATE.year} and today.")
    return min(instant, now)

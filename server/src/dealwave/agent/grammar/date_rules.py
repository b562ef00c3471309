"""Periods: "last week", "the past 30 days", "since 5 December", "on Friday"."""

from dataclasses import dataclass
from datetime import date, timedelta

from dateutil.relativedelta import relativedelta

from dealwave.agent.grammar.numbers import Quantity
from dealwave.agent.grammar.quantity_rules import Bounds
from dealwave.agent.grammar.rewriting import Replacement, Rule
from dealwave.agent.plans.fields import DateField
from dealwave.agent.plans.selection import Comparison, Period
from dealwave.agent.vocabulary.kinds import Kind

ONE_DAY = timedelta(days=1)
UNIT_LENGTHS = {
    "days": relativedelta(days=1),
    "weeks": relativedelta(weeks=1),
    "months": relativedelta(months=1),
    "quarters": relativedelta(months=3),
    "years": relativedelta(years=1),
}
CALENDAR_OFFSETS = {"last": -1, "this": 0, "next": 1}
BACKWARD_WORDS = ("last", "past")
YEAR_RANGE = range(1990, 2101)


def build_period(start: date | None, end: date | None) -> Replacement:
    return [(Kind.PERIOD, Period(start=start, end=end))]


def build_unit_period(start: date, unit: str) -> Replacement:
    return build_period(start, start + UNIT_LENGTHS[unit] - ONE_DAY)


def get_length(duration: Quantity) -> relativedelta:
    if duration.unit not in UNIT_LENGTHS or duration.value % 1:
        raise ValueError(f"duration must be a whole number of calendar units, got {duration}")
    return UNIT_LENGTHS[duration.unit] * duration.value


def build_year(number: Quantity) -> Replacement:
    is_year = number.is_plain_integer and number.value in YEAR_RANGE
    return build_unit_period(date(int(number.value), 1, 1), "years") if is_year else None


def build_open_period(boundary: str, period: Period) -> Replacement:
    if period.start is None or period.end is None or boundary == "onwards":
        return None
    return {
        "since": build_period(period.start, None),
        "after": build_period(period.end + ONE_DAY, None),
        "before": build_period(None, period.start - ONE_DAY),
        "until": build_period(None, period.end),
    }[boundary]


def extend_period(period: Period | None, boundary: str) -> Replacement:
    """The period "from March to date" has no end, and "to date" alone restricts nothing."""
    if boundary != "onwards":
        return None
    return build_period(period.start, None) if period else [(Kind.AND, boundary)]


def join_periods(first: Period, second: Period) -> Replacement:
    is_ordered = first.start and second.end and first.start <= second.end
    return build_period(first.start, second.end) if is_ordered else None


@dataclass(frozen=True)
class Calendar:
    """`prefers_future` decides which Friday or which March is meant when the prompt does not."""

    today: date
    prefers_future: bool

    def build_day(self, offset: int) -> Replacement:
        return build_unit_period(self.today + timedelta(days=offset), "days")

    def build_rolling_period(self, relative: str, duration: Quantity) -> Replacement:
        if relative in BACKWARD_WORDS:
            return build_period(self.today - get_length(duration) + ONE_DAY, self.today)
        return build_period(self.today, self.today + get_length(duration))

    def build_period_within(self, duration: Quantity) -> Replacement:
        return self.build_rolling_period("coming" if self.prefers_future else "past", duration)

    def build_relative_period(self, relative: str, unit: str) -> Replacement:
        if relative not in CALENDAR_OFFSETS:
            return self.build_rolling_period(relative, Quantity(1, unit=unit))
        today = self.today
        current_start = {
            "days": today,
            "weeks": today - timedelta(days=today.weekday()),
            "months": today.replace(day=1),
            "quarters": date(today.year, today.month - (today.month - 1) % 3, 1),
            "years": date(today.year, 1, 1),
        }[unit]
        offset = UNIT_LENGTHS[unit] * CALENDAR_OFFSETS[relative]
        return build_unit_period(current_start + offset, unit)

    def build_weekday(self, relative: str | None, weekday: int) -> Replacement:
        days_ahead = (weekday - self.today.weekday()) % 7
        if relative in BACKWARD_WORDS:
            return self.build_day(days_ahead - 7)
        if relative in ("next", "coming"):
            return self.build_day(days_ahead or 7)
        return self.build_day(days_ahead if self.prefers_future else -(-days_ahead % 7))

    def resolve_date(self, month: int, day: int, year: Quantity | None) -> date:
        """Without a `year`, take the nearest such date, or the latest one that is not ahead."""
        if year is not None:
            return date(int(year.value), month, day)
        horizon = self.today + relativedelta(months=6 if self.prefers_future else 0)
        is_ahead = (month, day) > (horizon.month, horizon.day)
        return date(horizon.year - is_ahead, month, day)

    def build_date(self, day: Quantity, month: int, year: Quantity | None) -> Replacement:
        if not day.is_plain_integer or day.value in YEAR_RANGE:
            return None
        return build_unit_period(self.resolve_date(month, int(day.value), year), "days")

    def build_day_range(
        self, first: Quantity, last: Quantity, month: int, year: Quantity | None
    ) -> Replacement:
        start = self.resolve_date(month, int(first.value), year)
        return build_period(start, start.replace(day=int(last.value)))

    def build_month(self, month: int, year: Quantity | None) -> Replacement:
        return build_unit_period(self.resolve_date(month, 1, year), "months")

    def build_relative_month(self, relative: str, month: int) -> Replacement:
        current_start = self.today.replace(day=1)
        months_ahead = (month - self.today.month) % 12
        if relative == "this":
            return build_unit_period(current_start.replace(month=month), "months")
        offset = months_ahead - 12 if relative in BACKWARD_WORDS else months_ahead or 12
        return build_unit_period(current_start + relativedelta(months=offset), "months")

    def build_quarter(self, quarter: int, year: Quantity | None) -> Replacement:
        return build_unit_period(self.resolve_date(3 * quarter - 2, 1, year), "quarters")

    def build_age_period(self, bounds: Bounds) -> Replacement:
        """A lower bound on the age is an upper bound on the date."""
        start = end = None
        for comparison, duration in bounds:
            if duration.unit not in UNIT_LENGTHS:
                return None
            day = self.today - get_length(duration)
            start, end = {
                Comparison.ABOVE: (start, day - ONE_DAY),
                Comparison.AT_LEAST: (start, day),
                Comparison.BELOW: (day + ONE_DAY, end),
                Comparison.AT_MOST: (day, end),
                Comparison.EXACTLY: (day, day),
            }[comparison]
        return build_period(start, end)

    def build_field_age(self, field: DateField, bounds: Bounds) -> Replacement:
        period = self.build_age_period(bounds) if field is DateField.APPLIED else None
        return period and [(Kind.DATE_FIELD, field), *period]

    def list_date_rules(self) -> list[Rule]:
        return [
            Rule("DAY_OFFSET", self.build_day),
            Rule("RELATIVE DURATION", self.build_rolling_period),
            Rule("within DURATION", self.build_period_within),
            Rule("RELATIVE UNIT", self.build_relative_period),
            Rule("RELATIVE? WEEKDAY", self.build_weekday),
            Rule(
                "MONTH NUMBER NUMBER?", lambda month, day, year: self.build_date(day, month, year)
            ),
            Rule("between? NUMBER and|to|dash NUMBER MONTH NUMBER?", self.build_day_range),
            Rule("NUMBER MONTH NUMBER?", self.build_date),
            Rule("RELATIVE MONTH", self.build_relative_month),
            Rule("MONTH NUMBER?", self.build_month),
            Rule("QUARTER NUMBER?", self.build_quarter),
            Rule("DURATION ago", lambda age: self.build_age_period([(Comparison.EXACTLY, age)])),
            Rule("BOUNDS ago", self.build_age_period),
            Rule("DATE_FIELD BOUNDS", self.build_field_age),
        ]


# These follow the rules that can give a number such as 2026 another meaning.
PERIOD_RULES = [
    Rule("NUMBER", build_year),
    Rule("between PERIOD and PERIOD", join_periods),
    Rule("PERIOD to|dash PERIOD", join_periods),
    Rule("BOUNDARY PERIOD", build_open_period),
    Rule("PERIOD? BOUNDARY", extend_period),
]

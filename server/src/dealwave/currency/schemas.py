from datetime import date

from dealwave.core.schemas import Schema


class ExchangeRateTable(Schema):
    """`rates` holds units per EUR. Without current rates it is empty and the dates are null."""

    rate_date: date | None
    valid_until: date | None
    rates: dict[str, float]

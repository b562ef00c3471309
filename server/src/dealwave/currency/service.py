"""The daily rate table. The app converts with it, so that conversion also works offline."""

from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal

from sqlalchemy import delete, func, select

from dealwave.core.clock import get_current_time
from dealwave.core.database import DatabaseSession
from dealwave.currency.models import ExchangeRate

MAX_RATE_AGE = timedelta(days=7)


@dataclass(frozen=True)
class RateTable:
    rate_date: date | None
    units_per_eur: dict[str, Decimal]

    @property
    def valid_until(self) -> date | None:
        return self.rate_date + MAX_RATE_AGE if self.rate_date else None


async def load_rates(session: DatabaseSession) -> RateTable:
    """Return the latest day's rates, or an empty table if they are older than `MAX_RATE_AGE`."""
    statement = select(ExchangeRate).where(
        ExchangeRate.rate_date == select(func.max(ExchangeRate.rate_date)).scalar_subquery(),
        ExchangeRate.rate_date >= get_current_time().date() - MAX_RATE_AGE,
    )
    rates = (await session.scalars(statement)).all()
    return RateTable(
        rate_date=rates[0].rate_date if rates else None,
        units_per_eur={rate.currency: rate.units_per_eur for rate in rates},
    )


async def store_rates(session: DatabaseSession, table: RateTable) -> None:
    await session.execute(delete(ExchangeRate).filter_by(rate_date=table.rate_date))
    session.add_all(
        ExchangeRate(rate_date=table.rate_date, currency=currency, units_per_eur=rate)
        for currency, rate in table.units_per_eur.items()
    )

from datetime import date
from decimal import Decimal

from sqlalchemy import Numeric
from sqlalchemy.orm import Mapped, mapped_column

from dealwave.core.models import Base


class ExchangeRate(Base):
    """One currency's rate on one day."""

    __tablename__ = "exchange_rates"

    rate_date: Mapped[date] = mapped_column(primary_key=True)
    currency: Mapped[str] = mapped_column(primary_key=True)
    units_per_eur: Mapped[Decimal] = mapped_column(Numeric)

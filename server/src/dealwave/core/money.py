"""Compact amount formatting and the fixed reference exchange rates."""

from decimal import Decimal
from functools import lru_cache

from babel.numbers import format_compact_currency

# Approximate units per EUR. They are fixed so that a score never moves with the daily rates.
REFERENCE_RATES = {
    "AED": "4", "ARS": "1500", "AUD": "1.7", "BRL": "6", "CAD": "1.5", "CHF": "0.95",
    "CLP": "1050", "CNY": "8", "COP": "4500", "CZK": "25", "DKK": "7.5", "EGP": "55",
    "EUR": "1", "GBP": "0.85", "HKD": "8.6", "HUF": "400", "IDR": "18000", "ILS": "4",
    "INR": "95", "ISK": "145", "JPY": "165", "KES": "145", "KRW": "1550", "KZT": "570",
    "MXN": "21", "MYR": "5", "NGN": "1700", "NOK": "11.5", "NZD": "1.9", "PHP": "63",
    "PKR": "310", "PLN": "4.3", "RON": "5", "RUB": "95", "SAR": "4.1", "SEK": "11",
    "SGD": "1.5", "THB": "38", "TRY": "45", "TWD": "35", "UAH": "46", "USD": "1.1",
    "VND": "28000", "ZAR": "20",
}  # fmt: skip


def convert_to_reference_eur(amount: Decimal | None, currency: str) -> Decimal | None:
    """Return None when `amount` is None or `currency` has no reference rate."""
    if amount is None or currency not in REFERENCE_RATES:
        return None
    return round(amount / Decimal(REFERENCE_RATES[currency]), 2)


@lru_cache(maxsize=4096)
def format_amount(amount: Decimal, currency: str) -> str:
    """Format as "€750K" or "$2.5M"."""
    return format_compact_currency(amount, currency, locale="en", fraction_digits=1)

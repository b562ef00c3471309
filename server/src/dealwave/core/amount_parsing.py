"""Numbers and amounts as people type them: "1.5M", "750 000", "€2,5 Mio", "20,00,000"."""

import re
import unicodedata
from dataclasses import dataclass
from decimal import Decimal
from typing import Literal

from dealwave.core.money import REFERENCE_RATES

DecimalMark = Literal[".", ","]

MAX_TEXT_LENGTH = 60
MULTIPLIER_WORDS = {
    10**3: ("k", "thousand", "thousands", "tsd", "тыс"),
    10**5: ("lakh", "lakhs", "lac", "lacs"),
    10**6: ("m", "mm", "mn", "mio", "mln", "million", "millions", "millionen", "millones", "млн"),
    10**7: ("cr", "crs", "crore", "crores"),
    10**9: ("b", "bn", "mrd", "billion", "billions"),
}
CURRENCY_WORDS = {
    "AUD": ("a$", "au$"),
    "BRL": ("r$",),
    "CAD": ("c$", "ca$"),
    "CNY": ("rmb",),
    "CZK": ("kč",),
    "EUR": ("€", "euro", "euros"),
    "GBP": ("£", "pound", "pounds"),
    "ILS": ("₪",),
    "INR": ("₹", "rs", "rupees"),
    "JPY": ("¥", "yen"),
    "KRW": ("₩",),
    "NGN": ("₦",),
    "PLN": ("zł",),
    "RUB": ("₽", "руб"),
    "SGD": ("s$",),
    "TRY": ("₺",),
    "UAH": ("₴",),
    "USD": ("$", "us$", "dollar", "dollars"),
}
# For these currencies a bare "$" is their own sign, not the US dollar's.
DOLLAR_SIGN_CURRENCIES = ("ARS", "AUD", "CAD", "CLP", "COP", "HKD", "MXN", "NZD", "SGD", "TWD")

MULTIPLIER_BY_WORD = {word: value for value, words in MULTIPLIER_WORDS.items() for word in words}
CURRENCY_BY_WORD = {code.lower(): code for code in REFERENCE_RATES} | {
    word: code for code, words in CURRENCY_WORDS.items() for word in words
}

DIGITS = re.compile(r"(?:(?<![a-z])[.,])?[0-9]+(?:[.,'’ ][0-9]+)*")
WORD = re.compile(r"(?:a|au|c|ca|r|s|us)\$|[^\W\d]+|[^\s.]")
# Spreadsheets save a large number in a narrow column as "1.5E+06".
SCIENTIFIC_NUMBER = re.compile(r"-?[0-9]+(?:[.,][0-9]+)?e[+-]?[0-9]{1,2}")
# Groups of three, or the Indian grouping of two before the last three.
GROUPED_INTEGER = re.compile(r"[0-9]*|[1-9][0-9]{0,2}(?:[.,'’ ][0-9]{2,3})*[.,'’ ][0-9]{3}")


class AmbiguousNumberError(ValueError):
    """The text has two readings, depending on the decimal mark."""


@dataclass(frozen=True)
class ParsedAmount:
    value: Decimal
    currency: str | None


def infer_decimal_mark(digits: str) -> DecimalMark | None:
    """Return the decimal mark that `digits` proves; "1,500" and "1500" prove none."""
    marks = re.findall(r"[.,]", digits)
    if not marks:
        return None
    is_last_a_point = marks[-1] == "."
    if marks.count(marks[-1]) > 1:
        return "," if is_last_a_point else "."
    if re.fullmatch(r"[1-9][0-9]{0,2}[.,][0-9]{3}", digits):
        return None
    return "." if is_last_a_point else ","


def parse_digits(digits: str, decimal_mark: DecimalMark | None) -> Decimal | None:
    integer, _, fraction = digits.partition(decimal_mark) if decimal_mark else (digits, "", "")
    if not GROUPED_INTEGER.fullmatch(integer) or not (fraction or "0").isdigit():
        return None
    return Decimal(re.sub(r"\D", "", integer) + (f".{fraction}" if fraction else ""))


def parse_amount(
    text: str,
    *,
    decimal_mark: DecimalMark | None = None,
    default_currency: str | None = None,
    default_multiplier: int = 1,
) -> ParsedAmount:
    """Raise `ValueError` with user-facing text when `text` is not one clear number.

    `decimal_mark` decides digits such as "1.500". Without it they are a grouped integer, because
    money has no third decimal, except before a multiplier ("1.500M"), where they are ambiguous.
    """
    unclear_message = f"“{text[:MAX_TEXT_LENGTH]}” is not one number. Write it like 750000 or 1.5M."
    normalized = unicodedata.normalize("NFKC", text).casefold().replace("−", "-").strip()
    if SCIENTIFIC_NUMBER.fullmatch(normalized):
        value = Decimal(normalized.replace(",", "."))
        return ParsedAmount(value * default_multiplier, default_currency)
    digit_groups = DIGITS.findall(normalized) if len(normalized) <= MAX_TEXT_LENGTH else []
    if len(digit_groups) != 1:
        raise ValueError(unclear_message)

    [digits] = digit_groups
    prefix, _, suffix = normalized.partition(digits)
    sign = -1 if "-" in prefix else 1
    words = WORD.findall(f"{prefix.replace('-', ' ')} {suffix}")
    if "mil" in words:
        raise ValueError(f"“mil” in “{text}” can mean thousand or million. Write k or M.")
    multipliers = [MULTIPLIER_BY_WORD[word] for word in words if word in MULTIPLIER_BY_WORD]
    currency_words = [word for word in words if word not in MULTIPLIER_BY_WORD]
    if "$" in currency_words and (
        len(currency_words) > 1 or default_currency in DOLLAR_SIGN_CURRENCIES
    ):
        currency_words.remove("$")
    currencies = {CURRENCY_BY_WORD.get(word) for word in currency_words}
    if None in currencies or len(currencies) > 1 or len(multipliers) > 1:
        raise ValueError(unclear_message)

    decimal_mark = infer_decimal_mark(digits) or decimal_mark
    if decimal_mark is None and multipliers and re.search(r"[.,]", digits):
        raise AmbiguousNumberError(f"“{text}” can be read in two ways. Write out the full number.")
    number = parse_digits(digits, decimal_mark)
    if number is None:
        raise ValueError(unclear_message)
    multiplier = multipliers[0] if multipliers else default_multiplier
    currency = currencies.pop() if currencies else default_currency
    return ParsedAmount(sign * number * multiplier, currency)

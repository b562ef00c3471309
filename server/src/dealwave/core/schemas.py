"""Base class and validated field types for request and response bodies."""

import re
from decimal import Decimal
from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from babel import Locale
from babel.numbers import list_currencies
from pydantic import (
    AfterValidator,
    BaseModel,
    ConfigDict,
    EmailStr,
    Field,
    HttpUrl,
    PlainSerializer,
    StringConstraints,
    ValidationError,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

MAX_NAME_LENGTH = 200
MAX_TEXT_LENGTH = 10_000
MAX_URL_LENGTH = 2_000
MAX_AMOUNT = 10**13

DOMAIN_NAME = re.compile(r"(?:[\w-]+\.)+[a-z][a-z0-9-]+\.?")

NON_COUNTRY_TERRITORIES = {"EU", "EZ", "QO", "UN", "XA", "XB", "ZZ"}
COUNTRY_NAMES: dict[str, str] = {
    code: name
    for code, name in Locale("en").territories.items()
    if code.isalpha() and code not in NON_COUNTRY_TERRITORIES
}


class Schema(BaseModel):
    """camelCase in JSON, snake_case in Python."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        populate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


get_currency_codes = cache(list_currencies)
get_time_zone_names = cache(available_timezones)


def normalize_currency(currency: str) -> str:
    code = currency.strip().upper()
    if code not in get_currency_codes():
        raise ValueError("Use a three-letter currency code, such as EUR.")
    return code


def normalize_country(country: str) -> str:
    code = country.strip().upper()
    if code not in COUNTRY_NAMES:
        raise ValueError("Use a two-letter country code, such as DE.")
    return code


def validate_time_zone(time_zone: str) -> str:
    if time_zone not in get_time_zone_names():
        raise ValueError("Use a time zone name, such as Europe/Berlin.")
    return time_zone


def normalize_web_url(text: str) -> str:
    """Return `text` as an absolute http(s) URL; a missing scheme defaults to https."""
    message = "Enter a web address, such as example.com."
    text = text.strip()
    try:
        url = HttpUrl(text if "://" in text else f"https://{text}")
    except ValidationError as error:
        raise ValueError(message) from error
    if url.username or not DOMAIN_NAME.fullmatch(url.host or ""):
        raise ValueError(message)
    normalized_url = str(url).removesuffix("/")
    # The scheme and percent-encoding lengthen the text, and stored values are validated again.
    if len(normalized_url) > MAX_URL_LENGTH:
        raise ValueError(f"Use an address of at most {MAX_URL_LENGTH:,} characters.")
    return normalized_url


Name = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_NAME_LENGTH)
]
LongText = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_TEXT_LENGTH)
]
Email = Annotated[EmailStr, AfterValidator(str.lower)]
CurrencyCode = Annotated[str, AfterValidator(normalize_currency)]
CountryCode = Annotated[str, AfterValidator(normalize_country)]
TimeZoneName = Annotated[str, AfterValidator(validate_time_zone)]
WebUrl = Annotated[str, Field(max_length=MAX_URL_LENGTH), AfterValidator(normalize_web_url)]
Amount = Annotated[
    Decimal,
    # Inclusive, so that a value is still valid after the database has rounded it to cents.
    Field(ge=0, le=MAX_AMOUNT),
    PlainSerializer(float, when_used="json"),
    WithJsonSchema({"type": "number", "minimum": 0}),
]

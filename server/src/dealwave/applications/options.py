"""The choices that forms offer for an application's facts."""

from functools import cache

from babel.numbers import get_currency_name

from dealwave.applications.schemas import CountryOption, CurrencyOption, FactOptions
from dealwave.core.money import REFERENCE_RATES
from dealwave.core.schemas import COUNTRY_NAMES
from dealwave.scoring.facts import COMMON_SECTORS


@cache
def build_fact_options() -> FactOptions:
    countries = [CountryOption(code=code, name=name) for code, name in COUNTRY_NAMES.items()]
    return FactOptions(
        sectors=list(COMMON_SECTORS),
        countries=sorted(countries, key=lambda country: country.name),
        currencies=[
            CurrencyOption(code=code, name=get_currency_name(code, locale="en"))
            for code in REFERENCE_RATES
        ],
    )

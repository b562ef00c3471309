from pydantic import Field

from dealwave.applications.facts_form import TypedText
from dealwave.core.schemas import COUNTRY_NAMES, CountryCode, CurrencyCode, Name
from dealwave.media.logo_edits import LogoEdit
from dealwave.scoring.facts import Round

MAX_SECTOR_COUNT = 100


class FundProfileUpdate(LogoEdit):
    """The cheque range is text as typed, such as "1.5M"; an empty bound is open."""

    name: Name
    currency: CurrencyCode
    sectors: list[Name] = Field(max_length=MAX_SECTOR_COUNT)
    rounds: list[Round] = Field(max_length=len(Round))
    countries: list[CountryCode] = Field(max_length=len(COUNTRY_NAMES))
    min_cheque: TypedText
    max_cheque: TypedText

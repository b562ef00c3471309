"""The words that spreadsheets use for stages, rounds, countries and currencies."""

import re
from collections.abc import Mapping
from typing import TypeVar

from babel import Locale

from dealwave.applications.models import PassReason, Stage
from dealwave.core.amount_parsing import parse_amount
from dealwave.core.schemas import COUNTRY_NAMES, normalize_currency
from dealwave.imports.text import build_key, build_term_key
from dealwave.scoring.facts import ProductStage, Round

ValueT = TypeVar("ValueT")

# An export writes the first term of each value.
STAGE_TERMS = {
    Stage.NEW: (
        "New", "new lead", "lead", "inbound", "inbox", "applied", "received", "submitted",
        "sourced", "prospect", "to review", "to be reviewed", "application received", "not started",
        "neu",
    ),
    Stage.IN_REVIEW: (
        "In review", "review", "reviewing", "under review", "screening", "evaluating", "evaluation",
        "contacted", "intro call", "first call", "first meeting", "meeting", "qualified",
        "in progress", "initial review", "initial screening", "initial contact",
    ),
    Stage.PIPELINE: (
        "Pipeline", "due diligence", "diligence", "dd", "deep dive", "partner meeting", "ic",
        "investment committee", "term sheet", "termsheet", "term sheet sent", "in dd",
        "negotiation", "closing",
    ),
    Stage.PORTFOLIO: (
        "Portfolio", "portfolio company", "invested", "funded", "won", "closed won", "investiert",
    ),
    Stage.PASSED: (
        "Passed", "pass", "rejected", "reject", "declined", "decline", "lost", "closed lost",
        "dead", "not a fit", "no fit", "not interested", "abgelehnt",
    ),
}  # fmt: skip
PASS_REASON_TERMS = {
    PassReason.THESIS: ("Outside thesis", "thesis", "out of scope", "not a fit"),
    PassReason.TOO_EARLY: ("Too early",),
    PassReason.TRACTION: ("Traction", "no traction"),
    PassReason.TEAM: ("Team",),
    PassReason.MARKET: ("Market", "market size", "competition"),
    PassReason.TERMS: ("Terms", "valuation"),
}
ROUND_TERMS = {
    Round.PRE_SEED: ("pre seed", "preseed", "angel", "friends family", "friends and family"),
    Round.SEED: ("seed", "late seed", "post seed", "pre series a", "pre a"),
    Round.SERIES_A: ("series a", "serie a", "a"),
    Round.SERIES_B: ("series b", "serie b", "b"),
    Round.SERIES_C_PLUS: ("series c plus", "c", *(f"series {letter}" for letter in "cdefghij")),
}
PRODUCT_STAGE_TERMS = {
    ProductStage.IDEA: ("idea", "concept"),
    ProductStage.PROTOTYPE: ("prototype", "mvp"),
    ProductStage.BETA: ("beta", "in beta", "pilot"),
    ProductStage.LIVE: ("live", "launched"),
}
COUNTRY_ALIASES = {
    "AE": ("uae",),
    "CI": ("ivory coast",),
    "CZ": ("czech republic",),
    "GB": ("uk", "u k", "great britain", "england", "scotland", "wales", "northern ireland"),
    "HK": ("hong kong",),
    "KR": ("korea", "republic of korea"),
    "NL": ("the netherlands", "holland"),
    "TR": ("turkey",),
    "US": ("us", "usa", "u s", "u s a", "united states of america"),
}
# What "Seed round", "Seed (SAFE)" and "Series A2" add to the round's name.
ROUND_QUALIFIER = re.compile(
    r"\b(bridge|convertible|equity|extension|financing|funding|ii|iii|round|safe|stage)\b|[0-9]"
)
# Valid entries of a round column for which `Round` has no member.
OTHER_FUNDING_TYPE = re.compile(
    r"\b(bridge|convertible|corporate|crowdfunding|debt|equity|grant|ipo|safe|secondary|unknown)\b"
)


def index_terms(terms_by_value: Mapping[ValueT, tuple[str, ...]]) -> dict[str, ValueT]:
    return {
        build_term_key(term): value for value, terms in terms_by_value.items() for term in terms
    }


STAGE_BY_KEY = index_terms(STAGE_TERMS)
PASS_REASON_BY_KEY = index_terms(PASS_REASON_TERMS)
ROUND_BY_KEY = index_terms(ROUND_TERMS)
PRODUCT_STAGE_BY_KEY = index_terms(PRODUCT_STAGE_TERMS)
COUNTRY_BY_NAME_KEY = index_terms(COUNTRY_ALIASES) | {
    build_term_key(spelling): code
    for language in ("de", "es", "fr", "en")
    for code, name in Locale(language).territories.items()
    if code in COUNTRY_NAMES
    for spelling in (name, name.replace("&", "and"))
}
COUNTRY_BY_KEY = {code.lower(): code for code in COUNTRY_NAMES} | COUNTRY_BY_NAME_KEY


def parse_term(text: str, value_by_key: Mapping[str, ValueT], noun: str) -> ValueT:
    value = value_by_key.get(build_term_key(text))
    if value is None:
        raise ValueError(f"This is not a {noun} that Dealwave knows.")
    return value


def build_round_key(text: str) -> str:
    return " ".join(ROUND_QUALIFIER.sub("", build_term_key(text)).split())


def parse_round(text: str) -> Round | None:
    key = build_round_key(text)
    if key not in ROUND_BY_KEY and OTHER_FUNDING_TYPE.search(text.casefold()):
        return None
    return parse_term(key, ROUND_BY_KEY, "round")


def parse_currency(text: str, default_currency: str) -> str:
    """Read a code, sign or name; `default_currency` decides which dollar "$" is."""
    try:
        return normalize_currency(build_key(text))
    except ValueError as code_error:
        try:
            amount = parse_amount(f"1 {text}", default_currency=default_currency)
        except ValueError:
            raise code_error from None
        return amount.currency or default_currency


def split_location(text: str) -> tuple[str | None, str | None]:
    """Return the city and country. Codes do not count: "San Jose, CA" is not in Canada."""
    parts = [part.strip() for part in text.split(",")]
    for index, part in reversed(list(enumerate(parts))):
        key = build_term_key(part)
        if key in COUNTRY_BY_NAME_KEY and key != "georgia":
            return ", ".join(dict.fromkeys(parts[:index])) or None, COUNTRY_BY_NAME_KEY[key]
    return text, None

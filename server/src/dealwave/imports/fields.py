"""What a column can be imported as, and the headers that name each field."""

import re
from dataclasses import dataclass
from enum import StrEnum

from dealwave.core.amount_parsing import CURRENCY_BY_WORD, MULTIPLIER_BY_WORD, WORD
from dealwave.imports.numbers import split_currency_prefix
from dealwave.imports.text import build_term_key


class ImportField(StrEnum):
    """A value equals the name of the field that it sets.

    That is a field of `ApplicationFacts`, `Assessment` or `NewApplication`.
    """

    NAME = "name"
    WEBSITE = "website"
    STAGE = "stage"
    LEAD = "lead_manager_id"
    CREATED_AT = "created_at"
    SECTOR = "sector"
    ROUND = "round"
    ASK_AMOUNT = "ask_amount"
    ROUND_SIZE = "round_size"
    CURRENCY = "currency"
    COUNTRY = "country"
    CITY = "city"
    LOCATION = "location"
    CONTACT_NAME = "contact_name"
    CONTACT_EMAIL = "contact_email"
    DESCRIPTION = "description"
    PROBLEM = "problem"
    MARKET = "market"
    BUSINESS_MODEL = "business_model"
    ADVANTAGE = "advantage"
    USE_OF_FUNDS = "use_of_funds"
    MONTHLY_REVENUE = "monthly_revenue"
    MONTHLY_GROWTH = "monthly_growth_percent"
    CUSTOMER_COUNT = "customer_count"
    RUNWAY_MONTHS = "runway_months"
    PRODUCT_STAGE = "product_stage"
    DEMO_URL = "demo_url"
    TEAM = "team"
    METRICS = "metrics"
    PASS_REASON = "pass_reason"
    PLATFORM_SCORES = "scores"
    PLATFORM_TOTAL = "score_total"
    PLATFORM_SUMMARY = "summary"
    PLATFORM_STRENGTHS = "strengths"
    PLATFORM_RISKS = "risks"
    EXTRA = "extra"
    IGNORED = "ignored"


AMOUNT_FIELDS = (ImportField.ASK_AMOUNT, ImportField.ROUND_SIZE, ImportField.MONTHLY_REVENUE)
DECIMAL_FIELDS = (*AMOUNT_FIELDS, ImportField.MONTHLY_GROWTH)
REPEATABLE_FIELDS = (ImportField.EXTRA, ImportField.IGNORED)

EXPORTED_ID_HEADER = "Dealwave ID"

# In order of preference; an export writes the first. Only a whole header matches, so that
# "Total funding" is not the ask and "Lead investor" is not the lead.
HEADERS = {
    ImportField.NAME: (
        "Company", "company name", "startup", "start up", "startup name", "name of company",
        "name of startup", "startup company name", "company startup", "startup company",
        "portfolio company", "legal name", "opportunity name", "organization name",
        "organisation name", "organization", "organisation", "company brand", "business name",
        "account name", "companies", "deal name", "deal", "project name", "project", "firma",
        "firmenname", "unternehmen", "entreprise", "société", "empresa", "компания", "название",
        "name", "nom", "nombre",
    ),
    ImportField.WEBSITE: (
        "Website", "company website", "website url", "web site", "company url", "homepage",
        "homepage url", "domain", "domains", "company domain", "domain name", "company domain name",
        "company website url", "website link", "website address", "web address", "url", "web",
        "site", "webseite", "site web", "sitio web", "сайт", "link",
    ),
    ImportField.STAGE: (
        "Pipeline stage", "deal stage", "deal status", "pipeline status", "status", "stage",
        "current stage", "phase", "decision", "statut", "estado", "статус",
    ),
    ImportField.LEAD: (
        "Lead", "lead manager", "deal lead", "deal owner", "company owner", "owner", "owners",
        "assigned to", "assignee", "investment manager", "manager", "responsible", "partner",
    ),
    ImportField.CREATED_AT: (
        "Date added", "date received", "date applied", "application date", "date submitted",
        "submission date", "submit date", "date of application", "created time", "submitted at",
        "submitted on", "submitted", "applied on", "applied", "received", "added on", "added",
        "created at", "created on", "created date", "date created", "create date", "created",
        "first contact", "timestamp", "date", "datum", "fecha", "дата",
    ),
    ImportField.SECTOR: (
        "Sector", "industry", "industries", "sectors", "vertical", "industry vertical",
        "industry sector", "sector industry", "category", "technology", "branche", "secteur",
        "отрасль",
    ),
    ImportField.ROUND: (
        "Round", "funding round", "round series", "series", "funding stage", "round type",
        "investment stage", "company stage", "stage round", "round stage", "runde", "раунд",
    ),
    ImportField.ASK_AMOUNT: (
        "Ask", "ask amount", "funding ask", "asking", "amount requested", "requested amount",
        "funding requested", "funding needed", "investment ask", "target raise", "amount sought",
        "funding sought", "seeking", "raising", "amount raising", "raise amount", "raise", "ticket",
        "ticket size", "check size", "cheque size", "amount", "betrag", "kapitalbedarf", "montant",
        "importe", "сумма",
    ),
    ImportField.ROUND_SIZE: ("Round size", "total round size", "total round", "round amount"),
    ImportField.CURRENCY: ("Currency", "ask currency", "ccy", "währung", "devise", "валюта"),
    ImportField.COUNTRY: (
        "Country", "country code", "hq country", "country region", "land", "pays", "país",
    ),
    ImportField.CITY: ("City", "hq city", "stadt", "ville", "ciudad", "город"),
    ImportField.LOCATION: (
        "Location", "headquarters", "headquarter", "headquarters location", "hq", "hq location",
    ),
    ImportField.CONTACT_NAME: (
        "Contact name", "contact person", "primary contact", "contact", "founder name", "founder",
        "your name", "ceo",
    ),
    ImportField.CONTACT_EMAIL: (
        "Contact email", "founder email", "founders email", "email", "e mail", "email address",
    ),
    ImportField.DESCRIPTION: (
        "Description", "company description", "short description", "about company", "about",
        "one liner", "what it does", "what they do", "elevator pitch", "summary", "tagline",
        "beschreibung", "descripción", "описание",
    ),
    ImportField.PROBLEM: ("Problem", "problem statement"),
    ImportField.MARKET: ("Market", "target market", "market size"),
    ImportField.BUSINESS_MODEL: ("Business model", "revenue model"),
    ImportField.ADVANTAGE: ("Advantage", "competitive advantage", "moat", "usp"),
    ImportField.USE_OF_FUNDS: ("Use of funds", "use of proceeds"),
    ImportField.MONTHLY_REVENUE: ("Monthly revenue", "mrr", "monthly recurring revenue"),
    ImportField.MONTHLY_GROWTH: (
        "Monthly growth (%)", "monthly growth percent", "mom growth", "growth mom",
    ),
    ImportField.CUSTOMER_COUNT: ("Customers", "customer count", "number of customers"),
    ImportField.RUNWAY_MONTHS: ("Runway (months)", "runway"),
    ImportField.PRODUCT_STAGE: ("Product stage", "product status"),
    ImportField.DEMO_URL: ("Demo link", "demo url", "demo"),
    ImportField.TEAM: ("Team members", "founders", "founder s", "founding team", "co founders"),
    ImportField.METRICS: ("Other metrics",),
    ImportField.PASS_REASON: ("Pass reason", "reason for passing", "rejection reason"),
    ImportField.PLATFORM_SCORES: ("Platform scores",),
    ImportField.PLATFORM_TOTAL: ("Platform total score",),
    ImportField.PLATFORM_SUMMARY: ("Platform summary",),
    ImportField.PLATFORM_STRENGTHS: ("Platform strengths",),
    ImportField.PLATFORM_RISKS: ("Platform risks",),
    # An imported application gets its own id and score.
    ImportField.IGNORED: ("Dealwave score", EXPORTED_ID_HEADER, "Dealwave external ID"),
}  # fmt: skip

# The wording of form questions, and notes such as "(required)" and "(dd/mm/yyyy)".
HEADER_FILLER = re.compile(
    r"^\d+[.)]|['’]s\b|\b[dmy]{2,4}([./-][dmy]{2,4})+\b"
    r"|\b(what is|the|your(?! name)|in|required|optional|utc)\b"
)
THOUSANDS_MARK = re.compile(r"\b000s?\b")


@dataclass(frozen=True)
class HeaderMatch:
    field: ImportField
    rank: int


@dataclass(frozen=True)
class ParsedHeader:
    """The parts of a header such as "Ask (€M)"; `currency_word` is empty without a currency."""

    key: str
    currency_word: str
    multiplier: int


MATCH_BY_KEY = {
    build_term_key(header).replace(" ", ""): HeaderMatch(field, rank)
    for field, headers in HEADERS.items()
    for rank, header in enumerate(headers)
}


def parse_header(label: str) -> ParsedHeader:
    text = label.casefold().replace("_", " ")
    text = THOUSANDS_MARK.sub(" k ", split_currency_prefix(HEADER_FILLER.sub(" ", text)))
    name_words, currency_word, multiplier = [], "", 1
    for word in WORD.findall(text):
        if word in CURRENCY_BY_WORD:
            currency_word += f" {word}"
        elif word in MULTIPLIER_BY_WORD:
            multiplier = MULTIPLIER_BY_WORD[word]
        else:
            name_words.append(build_term_key(word))
    return ParsedHeader("".join(name_words), currency_word.strip(), multiplier)


def match_header(label: str) -> HeaderMatch | None:
    return MATCH_BY_KEY.get(parse_header(label).key)

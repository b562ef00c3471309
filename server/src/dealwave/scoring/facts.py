"""The plain data that the rubric reads."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum

from pydantic import Field

from dealwave.core.schemas import Amount, CountryCode, CurrencyCode, LongText, Name, Schema, WebUrl

MAX_TEAM_SIZE = 20
MAX_METRIC_COUNT = 30


class Round(StrEnum):
    PRE_SEED = "pre_seed"
    SEED = "seed"
    SERIES_A = "series_a"
    SERIES_B = "series_b"
    SERIES_C_PLUS = "series_c_plus"


class ProductStage(StrEnum):
    IDEA = "idea"
    PROTOTYPE = "prototype"
    BETA = "beta"
    LIVE = "live"


class DocumentKind(StrEnum):
    DECK = "deck"
    FINANCIAL_MODEL = "financial_model"
    CAP_TABLE = "cap_table"
    OTHER = "other"


ROUND_LABELS = {
    Round.PRE_SEED: "Pre-seed",
    Round.SEED: "Seed",
    Round.SERIES_A: "Series A",
    Round.SERIES_B: "Series B",
    Round.SERIES_C_PLUS: "Series C+",
}
PRODUCT_STAGE_LABELS = {
    ProductStage.IDEA: "Idea",
    ProductStage.PROTOTYPE: "Prototype",
    ProductStage.BETA: "In beta",
    ProductStage.LIVE: "Live",
}
# Offered in forms. `sector` itself is free text, because imported data has its own sectors.
COMMON_SECTORS = (
    "Agritech", "AI", "Biotech", "Climate", "Consumer", "Deep tech", "Developer tools",
    "Education", "Fintech", "Health", "Industrial", "Logistics", "Marketplace", "Mobility",
    "Proptech", "SaaS", "Security",
)  # fmt: skip


class TeamMember(Schema):
    name: Name
    role: Name | None = None
    is_full_time: bool = False
    is_technical: bool = False
    has_founded_before: bool = False
    experience_years: int | None = Field(default=None, ge=0, le=80)


class Metric(Schema):
    label: Name
    value: Name


class ApplicationFacts(Schema):
    """What a startup tells a fund. Amounts are in `currency`; only `name` is required."""

    name: Name
    website: WebUrl | None = None
    description: LongText | None = None
    problem: LongText | None = None
    market: LongText | None = None
    business_model: LongText | None = None
    advantage: LongText | None = None
    use_of_funds: LongText | None = None
    sector: Name | None = None
    round: Round | None = None
    country: CountryCode | None = None
    city: Name | None = None
    currency: CurrencyCode = "USD"
    ask_amount: Amount | None = None
    round_size: Amount | None = None
    monthly_revenue: Amount | None = None
    monthly_growth_percent: float | None = Field(default=None, ge=-100, le=10_000)
    customer_count: int | None = Field(default=None, ge=0, le=2_000_000_000)
    runway_months: int | None = Field(default=None, ge=0, le=600)
    product_stage: ProductStage | None = None
    demo_url: WebUrl | None = None
    metrics: list[Metric] = Field(default=[], max_length=MAX_METRIC_COUNT)
    team: list[TeamMember] = Field(default=[], max_length=MAX_TEAM_SIZE)


class DeckAnalysis(Schema):
    """`page_count` is None for a file that is not a readable PDF."""

    page_count: int | None
    has_text: bool
    page_number_by_topic: dict[str, int]


@dataclass(frozen=True)
class ScoredDocument:
    """`deck_analysis` is None for other kinds and for a deck that a worker has yet to read."""

    kind: DocumentKind
    deck_analysis: DeckAnalysis | None = None


@dataclass(frozen=True)
class RubricInput:
    facts: ApplicationFacts
    documents: Sequence[ScoredDocument] = ()
    has_logo: bool = False

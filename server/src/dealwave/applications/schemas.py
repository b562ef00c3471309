"""Application bodies for fund members. Founders have their own schemas."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from dealwave.applications.models import (
    ApplicationSource,
    AssessmentSource,
    PassReason,
    Stage,
)
from dealwave.core.pagination import Page, PageQuery
from dealwave.core.schemas import Amount, LongText, Schema
from dealwave.media.schemas import FileLink
from dealwave.scoring.criterion import Category
from dealwave.scoring.facts import ApplicationFacts, DocumentKind, Round

Score = Annotated[int, Field(ge=0, le=100)]
Findings = Annotated[list[LongText], Field(max_length=20)]


class CategoryScores(Schema):
    application: Score
    deck: Score
    traction: Score
    team: Score
    product: Score
    materials: Score


class Assessment(Schema):
    """Values from the platform or a model; each non-null one replaces the rubric's."""

    scores: CategoryScores | None = None
    score_total: Score | None = None
    summary: LongText | None = None
    strengths: Findings | None = None
    risks: Findings | None = None


class ThesisFit(StrEnum):
    """`FITS`, or the first part of the fund's thesis that the application is outside of."""

    FITS = "fits"
    SECTOR = "sector"
    ROUND = "round"
    COUNTRY = "country"
    CHEQUE = "cheque"


class ApplicationCard(Schema):
    """The same for every member of the fund, so that one event can carry it."""

    id: UUID
    version: int
    name: str
    logo_url: str | None
    sector: str | None
    round: Round | None
    city: str | None
    country: str | None
    stage: Stage
    stage_changed_at: datetime
    stage_changed_by_id: UUID | None
    latest_change_id: UUID | None
    pass_reason: PassReason | None
    has_pass_note: bool
    lead_manager_id: UUID | None
    score_total: int
    scores: CategoryScores
    score_source: AssessmentSource
    missing_categories: list[Category]
    summary: str
    summary_source: AssessmentSource
    strengths: list[str]
    risks: list[str]
    currency: str
    ask_amount: Amount | None
    round_size: Amount | None
    monthly_revenue: Amount | None
    monthly_growth_percent: float | None
    customer_count: int | None
    runway_months: int | None
    team_names: list[str]
    thesis_fit: ThesisFit | None
    is_private: bool
    previous_decision: Stage | None
    document_count: int
    comment_count: int
    liker_ids: list[UUID]
    open_request_name: str | None
    pitch_duration_sec: float | None
    last_activity_at: datetime
    created_at: datetime


class ApplicationPage(Page[ApplicationCard]):
    pass


class CriterionScore(Schema):
    key: str
    label: str
    points: int
    max_points: int
    evidence: str


class CategoryExplanation(Schema):
    """`criteria` is empty when the platform supplied the category scores."""

    category: Category
    score: int
    is_provided: bool
    criteria: list[CriterionScore]


class DocumentItem(Schema):
    id: UUID
    kind: DocumentKind
    is_from_fund: bool
    file: FileLink
    created_at: datetime


class ExtraField(Schema):
    label: str
    value: str


class ApplicationDetail(ApplicationCard):
    facts: ApplicationFacts
    explanation: list[CategoryExplanation]
    documents: list[DocumentItem]
    extra_fields: list[ExtraField]
    source: ApplicationSource
    contact_email: str | None
    contact_name: str | None
    pass_note: str | None
    percentile: int | None
    previous_score_total: int | None
    score_changed_at: datetime | None
    updated_at: datetime


class ApplicationFilter(Schema):
    stage: Stage | None = None
    min_score: Score | None = None
    sectors: list[str] = Field(default=[], max_length=100)
    rounds: list[Round] = Field(default=[], max_length=100)
    countries: list[str] = Field(default=[], max_length=300)
    fits_thesis: bool = False
    lead_manager_id: UUID | None = None


class ApplicationSort(StrEnum):
    SCORE = "score"
    NEWEST = "newest"
    OLDEST = "oldest"
    RECENTLY_MOVED = "recently_moved"


class ApplicationListQuery(ApplicationFilter, PageQuery):
    sort: ApplicationSort = ApplicationSort.SCORE


class StageUpdate(Schema):
    stage: Stage
    expected_stage: Stage
    change_id: UUID


class PassReasonUpdate(Schema):
    pass_reason: PassReason | None


class CountryOption(Schema):
    code: str
    name: str


class CurrencyOption(Schema):
    code: str
    name: str


class FactOptions(Schema):
    sectors: list[str]
    countries: list[CountryOption]
    currencies: list[CurrencyOption]

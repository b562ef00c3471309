"""Bodies for founders. They list their fields, so a new fund-side field cannot reach them."""

from datetime import datetime
from uuid import UUID

from pydantic import Field

from dealwave.applications.facts_edits import EditableFacts, FactsEdit
from dealwave.applications.models import Stage
from dealwave.applications.schemas import CategoryExplanation, CategoryScores
from dealwave.core.pagination import Page
from dealwave.core.schemas import MAX_URL_LENGTH, Email, Name, Schema
from dealwave.documents.schemas import FounderDocumentRequest
from dealwave.media.schemas import FileLink
from dealwave.scoring.criterion import Category
from dealwave.scoring.facts import DocumentKind

MAX_DOCUMENT_COUNT = 50


class PublicFund(Schema):
    id: UUID
    name: str
    logo_url: str | None


class InvestmentManager(Schema):
    name: str
    photo_url: str | None


class PlanStep(Schema):
    """`points` is what the total gains if this step is done next; null promises nothing."""

    id: str
    text: str
    category: Category
    order: int
    done: bool
    is_satisfied: bool
    points: int | None
    # Above `points` when the gain depends on the content of the evidence.
    max_points: int | None
    field: str | None
    document_kind: DocumentKind | None


class ScoreGoal(Schema):
    """The total after the plan's first `stepCount` steps."""

    step_count: int
    score_total: int


class FounderApplicationSummary(Schema):
    id: UUID
    name: str
    startup_id: UUID
    fund: PublicFund
    stage: Stage
    is_decided: bool
    score_total: int
    scores: CategoryScores
    goal: ScoreGoal | None
    pass_note: str | None
    document_requests: list[FounderDocumentRequest]
    created_at: datetime


class FounderApplicationPage(Page[FounderApplicationSummary]):
    pass


class FounderDocument(Schema):
    id: UUID
    kind: DocumentKind
    file: FileLink
    is_being_read: bool


class FounderApplicationDetail(FounderApplicationSummary, EditableFacts):
    has_platform_score: bool
    missing_categories: list[Category]
    explanation: list[CategoryExplanation]
    steps: list[PlanStep]
    documents: list[FounderDocument]
    investment_manager: InvestmentManager | None


class StepUpdate(Schema):
    done: bool


class FounderDocumentCreate(Schema):
    upload_id: UUID
    kind: DocumentKind


class FundLinkQuery(Schema):
    fund_link: str = Field(max_length=MAX_URL_LENGTH)
    source_application_id: UUID


class FounderApplicationCreate(FundLinkQuery, FactsEdit):
    """`facts` and the logo are changes to those of the source application."""

    id: UUID
    document_ids: list[UUID] = Field(max_length=MAX_DOCUMENT_COUNT)


class CoFounder(Schema):
    email: str
    name: str
    photo_url: str | None
    has_signed_in: bool


class StartupTeam(Schema):
    id: UUID
    name: str
    fund_names: list[str]
    founders: list[CoFounder]


class StartupTeamPage(Page[StartupTeam]):
    pass


class CoFounderInvitation(Schema):
    email: Email
    name: Name | None = None

from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dealwave.core.clock import get_current_time
from dealwave.core.models import Entity, JsonObject
from dealwave.media.models import StoredFile
from dealwave.scoring.facts import DocumentKind, ProductStage, Round

SEARCH_TEXT_EXPRESSION = (
    "normalize_search_text(name || ' ' || coalesce(sector, '') || ' ' "
    """|| translate(jsonb_path_query_array(team, '$[*].name')::text, '[]",', '') || ' ' """
    "|| coalesce(contact_name, '') || ' ' || coalesce(description, ''))"
)


class Stage(StrEnum):
    NEW = "new"
    IN_REVIEW = "in_review"
    PIPELINE = "pipeline"
    PORTFOLIO = "portfolio"
    PASSED = "passed"


class PassReason(StrEnum):
    THESIS = "thesis"
    TOO_EARLY = "too_early"
    TRACTION = "traction"
    TEAM = "team"
    MARKET = "market"
    TERMS = "terms"


class ApplicationSource(StrEnum):
    FORM = "form"
    MANUAL = "manual"
    IMPORT = "import"
    PLATFORM = "platform"


class AssessmentSource(StrEnum):
    RUBRIC = "rubric"
    MODEL = "model"
    PLATFORM = "platform"


class Application(Entity):
    """A change to the entity locks it (`get_application`) and ends with `publish_application`."""

    __tablename__ = "applications"
    __table_args__ = (
        UniqueConstraint("fund_id", "external_id"),
        Index(None, "fund_id", "stage", "score_total", "id"),
        Index(None, "fund_id", "stage", "created_at", "id"),
        Index(None, "fund_id", "stage", "stage_changed_at", "id"),
        Index(None, "fund_id", "score_total", "id"),
        Index(None, "fund_id", "created_at", "id"),
        Index(
            None,
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
    )

    version: Mapped[int] = mapped_column(default=1)
    fund_id: Mapped[UUID] = mapped_column(ForeignKey("funds.id"))
    # Null while the application is private to the fund.
    startup_id: Mapped[UUID | None] = mapped_column(ForeignKey("startups.id"), index=True)
    source: Mapped[ApplicationSource]
    external_id: Mapped[str | None]
    import_id: Mapped[UUID | None] = mapped_column(index=True)
    contact_email: Mapped[str | None]
    contact_name: Mapped[str | None]
    logo_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("stored_files.id", ondelete="SET NULL"), index=True
    )
    # Imported columns without a matching fact, as {label, value}.
    extra_fields: Mapped[list[JsonObject]] = mapped_column(default=list)
    search_text: Mapped[str] = mapped_column(
        Computed(SEARCH_TEXT_EXPRESSION, persisted=True), deferred=True
    )
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)
    deleted_at: Mapped[datetime | None]

    # The fields of `ApplicationFacts`.
    name: Mapped[str]
    website: Mapped[str | None]
    description: Mapped[str | None]
    problem: Mapped[str | None]
    market: Mapped[str | None]
    business_model: Mapped[str | None]
    advantage: Mapped[str | None]
    use_of_funds: Mapped[str | None]
    sector: Mapped[str | None]
    round: Mapped[Round | None]
    country: Mapped[str | None]
    city: Mapped[str | None]
    currency: Mapped[str]
    ask_amount: Mapped[Decimal | None]
    round_size: Mapped[Decimal | None]
    monthly_revenue: Mapped[Decimal | None]
    monthly_growth_percent: Mapped[float | None]
    customer_count: Mapped[int | None]
    runway_months: Mapped[int | None]
    product_stage: Mapped[ProductStage | None]
    demo_url: Mapped[str | None]
    metrics: Mapped[list[JsonObject]]
    team: Mapped[list[JsonObject]]

    # The fund's decision.
    stage: Mapped[Stage]
    stage_changed_at: Mapped[datetime]
    stage_changed_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    latest_change_id: Mapped[UUID | None]
    pass_reason: Mapped[PassReason | None]
    lead_manager_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    last_activity_at: Mapped[datetime]
    # The stage of this startup's previous application to the fund when this one arrived.
    previous_decision: Mapped[Stage | None]

    # The decision as the founders know it.
    founder_stage: Mapped[Stage] = mapped_column(default=Stage.NEW)
    pass_note: Mapped[str | None]

    # Inputs that override the rubric, each an `Assessment`.
    platform_assessment: Mapped[JsonObject | None]
    model_assessment: Mapped[JsonObject | None]

    # Derived from the facts, documents and overrides; see `assessment`.
    score_total: Mapped[int]
    scores: Mapped[JsonObject]
    score_source: Mapped[AssessmentSource]
    missing_categories: Mapped[list[str]]
    summary: Mapped[str]
    summary_source: Mapped[AssessmentSource]
    strengths: Mapped[list[str]]
    risks: Mapped[list[str]]
    ask_reference_eur: Mapped[Decimal | None]
    previous_score_total: Mapped[int | None]
    score_changed_at: Mapped[datetime | None]

    # Copies for the card, maintained by the features that own the underlying rows.
    document_count: Mapped[int] = mapped_column(default=0)
    comment_count: Mapped[int] = mapped_column(default=0)
    liker_ids: Mapped[list[UUID]] = mapped_column(default=list)
    open_request_name: Mapped[str | None]
    pitch_duration_sec: Mapped[float | None]


class ApplicationDocument(Entity):
    __tablename__ = "application_documents"

    application_id: Mapped[UUID] = mapped_column(
        ForeignKey("applications.id", ondelete="CASCADE"), index=True
    )
    file_id: Mapped[UUID] = mapped_column(
        ForeignKey("stored_files.id", ondelete="CASCADE"), unique=True
    )
    kind: Mapped[DocumentKind]
    # Founders never receive a document that the fund attached.
    is_from_fund: Mapped[bool]
    deck_analysis: Mapped[JsonObject | None]
    read_attempt_count: Mapped[int] = mapped_column(default=0)

    file: Mapped[StoredFile] = relationship(lazy="joined", innerjoin=True)


class StageChange(Entity):
    """One stage move; `id` is the client's `changeId`. Undone rows are excluded from history."""

    __tablename__ = "stage_changes"
    __table_args__ = (Index(None, "fund_id", "created_at"),)

    application_id: Mapped[UUID] = mapped_column(
        ForeignKey("applications.id", ondelete="CASCADE"), index=True
    )
    fund_id: Mapped[UUID]
    actor_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    from_stage: Mapped[Stage]
    to_stage: Mapped[Stage]
    pass_reason: Mapped[PassReason | None]
    undone_at: Mapped[datetime | None]

    # What an undo restores.
    previous_change_id: Mapped[UUID | None]
    previous_activity_at: Mapped[datetime]
    has_assigned_lead: Mapped[bool]

"""Storing the rubric's result on an application, with platform and model overrides applied."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from dealwave.applications.models import Application, ApplicationDocument, AssessmentSource
from dealwave.applications.publishing import publish_application, publish_to_founders
from dealwave.applications.schemas import ApplicationCard, Assessment, CategoryExplanation
from dealwave.core.clock import get_current_time
from dealwave.core.database import DatabaseSession
from dealwave.core.models import ColumnValues, JsonObject
from dealwave.core.money import convert_to_reference_eur
from dealwave.scoring.criterion import Category
from dealwave.scoring.facts import ApplicationFacts, DeckAnalysis, RubricInput, ScoredDocument
from dealwave.scoring.rubric import RubricResult, apply_rubric, compute_total

# Changes this soon after submission, such as the deck being read, are part of the first score.
INITIAL_SCORING_PERIOD = timedelta(minutes=2)
# Changes within this period of each other are reported as one change.
SCORE_CHANGE_PERIOD = timedelta(days=1)


async def list_documents(
    session: DatabaseSession, *, application_id: UUID
) -> Sequence[ApplicationDocument]:
    statement = select(ApplicationDocument).filter_by(application_id=application_id)
    return (await session.scalars(statement.order_by(ApplicationDocument.created_at))).all()


def build_scored_document(document: ApplicationDocument) -> ScoredDocument:
    if document.deck_analysis is None:
        return ScoredDocument(document.kind)
    return ScoredDocument(document.kind, DeckAnalysis.model_validate(document.deck_analysis))


def is_scored(application: Application, document: ApplicationDocument) -> bool:
    """Once founders have access, their score must not reveal the files that the fund attached."""
    return application.startup_id is None or not document.is_from_fund


def evaluate_application(
    application: Application, documents: Sequence[ApplicationDocument]
) -> RubricResult:
    rubric_input = RubricInput(
        facts=ApplicationFacts.model_validate(application),
        documents=[
            build_scored_document(document)
            for document in documents
            if is_scored(application, document)
        ],
        has_logo=application.logo_id is not None,
    )
    return apply_rubric(rubric_input)


def build_override_values(override: Assessment, source: AssessmentSource) -> ColumnValues:
    values = override.model_dump(include={"summary", "strengths", "risks"}, exclude_none=True)
    if values:
        values["summary_source"] = source
    if override.scores is not None:
        values["scores"] = override.scores.model_dump()
        values["score_total"] = compute_total(values["scores"].values())
        values["missing_categories"] = []
        values["score_source"] = source
    if override.score_total is not None:
        values["score_total"] = override.score_total
        values["score_source"] = source
    return values


def build_score_values(
    result: RubricResult,
    *,
    model_assessment: JsonObject | None,
    platform_assessment: JsonObject | None,
) -> ColumnValues:
    values: ColumnValues = {
        "scores": {category.value: score for category, score in result.scores.items()},
        "score_total": result.total,
        "score_source": AssessmentSource.RUBRIC,
        "missing_categories": [category.value for category in result.missing_categories],
        "summary": result.summary,
        "summary_source": AssessmentSource.RUBRIC,
        "strengths": result.strengths,
        "risks": result.risks,
    }
    overrides_by_precedence = {
        AssessmentSource.MODEL: model_assessment,
        AssessmentSource.PLATFORM: platform_assessment,
    }
    for source, override in overrides_by_precedence.items():
        if override is not None:
            values |= build_override_values(Assessment.model_validate(override), source)
    return values


def apply_score(application: Application, result: RubricResult) -> None:
    values = build_score_values(
        result,
        model_assessment=application.model_assessment,
        platform_assessment=application.platform_assessment,
    )
    for column_name, value in values.items():
        setattr(application, column_name, value)
    application.ask_reference_eur = convert_to_reference_eur(
        application.ask_amount, application.currency
    )


def record_score_change(application: Application, previous_total: int) -> None:
    now = get_current_time()
    is_initial_scoring = now - application.created_at < INITIAL_SCORING_PERIOD
    if application.score_total == previous_total or is_initial_scoring:
        return
    if application.score_changed_at and now - application.score_changed_at < SCORE_CHANGE_PERIOD:
        return
    application.previous_score_total = previous_total
    application.score_changed_at = now


async def rescore_application(
    session: DatabaseSession, application: Application
) -> ApplicationCard:
    """Call it after changing the facts, logo, documents or overrides of a locked application."""
    documents = await list_documents(session, application_id=application.id)
    previous_total = application.score_total
    application.document_count = len(documents)
    apply_score(application, evaluate_application(application, documents))
    record_score_change(application, previous_total)
    publish_to_founders(session, application)
    return await publish_application(session, application)


def explain_score(application: Application, result: RubricResult) -> list[CategoryExplanation]:
    platform_assessment = Assessment.model_validate(application.platform_assessment or {})
    return [
        CategoryExplanation(
            category=category,
            score=application.scores[category],
            is_provided=category not in application.missing_categories,
            criteria=[] if platform_assessment.scores else result.criteria[category],
        )
        for category in Category
    ]

"""Everything that a fund member sees about one application."""

from uuid import UUID

from sqlalchemy import func

from dealwave.accounts.models import User
from dealwave.applications.assessment import evaluate_application, explain_score, list_documents
from dealwave.applications.cards import load_card
from dealwave.applications.models import Application, ApplicationDocument
from dealwave.applications.schemas import ApplicationDetail, DocumentItem
from dealwave.applications.scope import get_fund_application, select_visible_applications
from dealwave.core.database import DatabaseSession
from dealwave.core.settings import Settings
from dealwave.media.urls import build_file_link
from dealwave.scoring.facts import ApplicationFacts

MIN_PERCENTILE_SAMPLE_SIZE = 5


def build_document_item(settings: Settings, document: ApplicationDocument) -> DocumentItem:
    return DocumentItem(
        id=document.id,
        kind=document.kind,
        is_from_fund=document.is_from_fund,
        file=build_file_link(settings, document.file),
        created_at=document.created_at,
    )


async def compute_percentile(
    session: DatabaseSession, *, user: User, score_total: int
) -> int | None:
    """Return the percentage of the fund's other applications that score below `score_total`."""
    statement = select_visible_applications(user).with_only_columns(
        func.count().filter(Application.score_total < score_total), func.count()
    )
    lower_count, application_count = (await session.execute(statement)).one()
    if application_count < MIN_PERCENTILE_SAMPLE_SIZE:
        return None
    return 100 * lower_count // (application_count - 1)


async def get_application_detail(
    session: DatabaseSession, *, user: User, application_id: UUID
) -> ApplicationDetail:
    application = await get_fund_application(session, user=user, application_id=application_id)
    card = await load_card(session, application_id=application_id)
    documents = await list_documents(session, application_id=application_id)
    return ApplicationDetail(
        **dict(card),
        facts=ApplicationFacts.model_validate(application),
        explanation=explain_score(application, evaluate_application(application, documents)),
        documents=[build_document_item(session.settings, document) for document in documents],
        extra_fields=application.extra_fields,
        source=application.source,
        contact_email=application.contact_email,
        contact_name=application.contact_name,
        pass_note=application.pass_note,
        percentile=await compute_percentile(session, user=user, score_total=card.score_total),
        previous_score_total=application.previous_score_total,
        score_changed_at=application.score_changed_at,
        updated_at=application.updated_at,
    )

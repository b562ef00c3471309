"""Requests for a model-written summary of an application."""

from uuid import UUID

from sqlalchemy import select

from dealwave.accounts.consent import require_ai_consent
from dealwave.accounts.models import User
from dealwave.applications.models import Application, AssessmentSource
from dealwave.applications.scope import get_fund_application
from dealwave.core.database import DatabaseSession
from dealwave.core.errors import ConflictError
from dealwave.core.events import publish_event
from dealwave.core.jobs import enqueue_job
from dealwave.core.settings import Settings
from dealwave.llm.client import is_model_configured
from dealwave.summaries.events import AiSummaryUpdatedEvent
from dealwave.summaries.models import SummaryRequest
from dealwave.summaries.schemas import AiSummaryStatus


def is_summary_available(settings: Settings, application: Application) -> bool:
    is_from_platform = application.summary_source is AssessmentSource.PLATFORM
    return is_model_configured(settings) and not is_from_platform


def publish_summary_status(session: DatabaseSession, application: Application) -> None:
    event = AiSummaryUpdatedEvent()
    publish_event(session, event, audience="fund", audience_id=application.fund_id)


async def find_request(session: DatabaseSession, application: Application) -> SummaryRequest | None:
    statement = select(SummaryRequest).filter_by(application_id=application.id)
    return (await session.scalars(statement)).one_or_none()


async def enqueue_summary(session: DatabaseSession, user: User, application: Application) -> None:
    """Queue a summary of the locked `application`, unless one is pending."""
    if previous_request := await find_request(session, application):
        if previous_request.error_code is None:
            return
        await session.delete(previous_request)
        await session.flush()
    request = SummaryRequest(application_id=application.id, requester_id=user.id)
    session.add(request)
    await session.flush()
    enqueue_job(session, "media.write_application_summary", request_id=request.id)
    publish_summary_status(session, application)


async def get_summary_status(
    session: DatabaseSession, *, user: User, application_id: UUID
) -> AiSummaryStatus:
    application = await get_fund_application(session, user=user, application_id=application_id)
    request = await find_request(session, application)
    return AiSummaryStatus(
        is_available=is_summary_available(session.settings, application),
        is_pending=request is not None and request.error_code is None,
        error_code=request.error_code if request else None,
    )


async def request_summary(session: DatabaseSession, *, user: User, application_id: UUID) -> None:
    application = await get_fund_application(
        session, user=user, application_id=application_id, for_update=True
    )
    await require_ai_consent(session, user_id=user.id)
    if not is_summary_available(session.settings, application):
        raise ConflictError(
            "a summary needs LLM_BASE_URL and LLM_MODEL, and no summary from the platform",
            code="summary_unavailable",
        )
    await enqueue_summary(session, user, application)


async def enqueue_automatic_summary(
    session: DatabaseSession, *, user: User, application: Application
) -> None:
    """Queue a summary of a submission if its founder has consented and a model is configured."""
    if user.ai_consent_at is not None and is_summary_available(session.settings, application):
        await enqueue_summary(session, user, application)

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from dealwave.accounts.consent import ConsentRequiredError, require_ai_consent
from dealwave.applications.assessment import apply_score, evaluate_application, list_documents
from dealwave.applications.models import Application
from dealwave.applications.publishing import publish_application
from dealwave.applications.scope import lock_application
from dealwave.core.clock import get_current_time
from dealwave.core.jobs import Job, enqueue_job, enqueue_job_per_row
from dealwave.core.runtime import Runtime
from dealwave.llm.errors import ModelError, ModelFailure
from dealwave.scoring.facts import ApplicationFacts
from dealwave.summaries.models import SummaryRequest
from dealwave.summaries.schemas import WrittenSummary
from dealwave.summaries.service import publish_summary_status
from dealwave.summaries.writer import generate_summary

MAX_ATTEMPT_COUNT = 3
STALL_TIMEOUT = timedelta(minutes=2)


async def close_request(
    runtime: Runtime,
    request: SummaryRequest,
    *,
    summary: WrittenSummary | None = None,
    summarized_facts: ApplicationFacts | None = None,
    failure: ModelFailure | None = None,
) -> None:
    async with runtime.begin_transaction() as session:
        application = await lock_application(session, application_id=request.application_id)
        stored_request = await session.get(SummaryRequest, request.id)
        if application is None or stored_request is None:
            return
        if summarized_facts and summarized_facts != ApplicationFacts.model_validate(application):
            # The facts were edited while the model wrote, so its text is already out of date.
            enqueue_job(session, "media.write_application_summary", request_id=request.id)
            return
        publish_summary_status(session, application)
        if failure is not None:
            stored_request.error_code = failure
            return
        await session.delete(stored_request)
        if summary is not None and application.deleted_at is None:
            application.model_assessment = summary.model_dump()
            documents = await list_documents(session, application_id=application.id)
            # `rescore_application` would also signal the founders, who never see a summary.
            apply_score(application, evaluate_application(application, documents))
            await publish_application(session, application)


async def write_application_summary(runtime: Runtime, request_id: UUID) -> None:
    async with runtime.begin_transaction() as session:
        request = await session.get(SummaryRequest, request_id, with_for_update=True)
        if request is None or request.error_code is not None:
            return
        request.attempt_count += 1
        request.attempted_at = get_current_time()
        application = await session.get_one(Application, request.application_id)
    if request.attempt_count > MAX_ATTEMPT_COUNT:
        await close_request(runtime, request, failure=ModelFailure.UNAVAILABLE)
        return

    try:
        async with runtime.begin_transaction() as session:
            await require_ai_consent(
                session, user_id=request.requester_id, requested_at=request.created_at
            )
            documents = await list_documents(session, application_id=application.id)
        summary = await generate_summary(runtime, request, application, documents)
    except ConsentRequiredError:
        await close_request(runtime, request)
    except ModelError as error:
        await close_request(runtime, request, failure=error.failure)
    else:
        facts = ApplicationFacts.model_validate(application)
        await close_request(runtime, request, summary=summary, summarized_facts=facts)


async def requeue_summaries(runtime: Runtime) -> None:
    timeout = STALL_TIMEOUT + timedelta(seconds=runtime.settings.llm_timeout_sec)
    statement = select(SummaryRequest.id.label("request_id")).where(
        SummaryRequest.error_code.is_(None),
        SummaryRequest.attempted_at < get_current_time() - timeout,
    )
    await enqueue_job_per_row(runtime, "media.write_application_summary", statement)


JOBS = [
    # On the media queue, so that a slow model delays neither sign-in codes nor the agent.
    Job("media.write_application_summary", write_application_summary),
    Job("summaries.requeue_summaries", requeue_summaries, schedule=STALL_TIMEOUT),
]

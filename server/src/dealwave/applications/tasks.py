from datetime import timedelta
from uuid import UUID

from anyio import to_thread
from sqlalchemy import select

from dealwave.applications.assessment import is_scored, rescore_application
from dealwave.applications.editing import DECK_JOB_NAME
from dealwave.applications.models import ApplicationDocument
from dealwave.applications.scope import lock_application
from dealwave.core.clock import get_current_time
from dealwave.core.jobs import Job, enqueue_job_per_row
from dealwave.core.runtime import Runtime
from dealwave.media.service import get_file_path
from dealwave.scoring.deck_reader import UNREADABLE_DECK, read_deck
from dealwave.scoring.facts import DocumentKind

MAX_READ_ATTEMPT_COUNT = 3
STALL_TIMEOUT = timedelta(minutes=2)


async def read_deck_and_rescore(runtime: Runtime, document_id: UUID) -> None:
    async with runtime.begin_transaction() as session:
        document = await session.get(ApplicationDocument, document_id)
        if document is None or document.deck_analysis is not None:
            return
        document.read_attempt_count += 1

    analysis = UNREADABLE_DECK
    if document.read_attempt_count <= MAX_READ_ATTEMPT_COUNT:
        path = get_file_path(runtime.storage, document.file_id)
        analysis = await to_thread.run_sync(read_deck, path)

    async with runtime.begin_transaction() as session:
        application = await lock_application(session, application_id=document.application_id)
        document = await session.get(ApplicationDocument, document_id)
        if application is None or document is None:
            return
        document.deck_analysis = analysis.model_dump()
        if is_scored(application, document):
            await rescore_application(session, application)


async def requeue_unread_decks(runtime: Runtime) -> None:
    statement = select(ApplicationDocument.id.label("document_id")).where(
        ApplicationDocument.kind == DocumentKind.DECK,
        ApplicationDocument.deck_analysis.is_(None),
        ApplicationDocument.created_at < get_current_time() - STALL_TIMEOUT,
    )
    await enqueue_job_per_row(runtime, DECK_JOB_NAME, statement)


JOBS = [
    Job(DECK_JOB_NAME, read_deck_and_rescore),
    Job("applications.requeue_unread_decks", requeue_unread_decks, schedule=STALL_TIMEOUT),
]

from datetime import timedelta

from sqlalchemy import update

from dealwave.core.clock import get_current_time
from dealwave.core.jobs import Job, enqueue_job_per_row
from dealwave.core.runtime import Runtime
from dealwave.imports.models import PENDING_STATES, SpreadsheetImport
from dealwave.imports.processing import process_import
from dealwave.imports.service import PROCESSING_JOB_NAME

STALL_TIMEOUT = timedelta(minutes=2)


async def requeue_stalled_imports(runtime: Runtime) -> None:
    now = get_current_time()
    statement = (
        update(SpreadsheetImport)
        .where(SpreadsheetImport.state.in_(PENDING_STATES))
        .where(SpreadsheetImport.progressed_at < now - STALL_TIMEOUT)
        .values(progressed_at=now)
        .returning(SpreadsheetImport.id.label("import_id"))
    )
    await enqueue_job_per_row(runtime, PROCESSING_JOB_NAME, statement)


JOBS = [
    Job(PROCESSING_JOB_NAME, process_import),
    Job("imports.requeue_stalled", requeue_stalled_imports, schedule=timedelta(minutes=1)),
]

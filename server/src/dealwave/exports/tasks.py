from datetime import timedelta
from uuid import UUID

from sqlalchemy import update

from dealwave.core.clock import get_current_time
from dealwave.core.errors import ForbiddenError
from dealwave.core.jobs import Job, enqueue_job_per_row
from dealwave.core.runtime import Runtime
from dealwave.exports.models import ExportState, SpreadsheetExport
from dealwave.exports.service import EXPORT_JOB_NAME, store_export_file

MAX_ATTEMPT_COUNT = 3
STALL_TIMEOUT = timedelta(minutes=5)


async def write_export(runtime: Runtime, export_id: UUID) -> None:
    async with runtime.begin_transaction() as session:
        export = await session.get(SpreadsheetExport, export_id, with_for_update=True)
        if export is None or export.state is not ExportState.PENDING:
            return
        if export.attempt_count >= MAX_ATTEMPT_COUNT:
            export.state = ExportState.FAILED
            return
        export.attempt_count += 1
        export.progressed_at = get_current_time()

    async with runtime.begin_transaction() as session:
        try:
            export.file_id = (await store_export_file(session, export)).id
            export.state = ExportState.READY
        except ForbiddenError:
            # The member lost the right to export while the job was queued.
            export.state = ExportState.FAILED
        session.add(export)


async def requeue_stalled_exports(runtime: Runtime) -> None:
    now = get_current_time()
    statement = (
        update(SpreadsheetExport)
        .where(SpreadsheetExport.state == ExportState.PENDING)
        .where(SpreadsheetExport.progressed_at < now - STALL_TIMEOUT)
        .values(progressed_at=now)
        .returning(SpreadsheetExport.id.label("export_id"))
    )
    await enqueue_job_per_row(runtime, EXPORT_JOB_NAME, statement)


JOBS = [
    Job(EXPORT_JOB_NAME, write_export),
    Job("exports.requeue_stalled", requeue_stalled_exports, schedule=timedelta(minutes=1)),
]

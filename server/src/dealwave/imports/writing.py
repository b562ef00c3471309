"""Storing an import's applications, and removing them again."""

from collections import Counter

from sqlalchemy import exists, func, select, update

from dealwave.applications.creation import create_applications
from dealwave.applications.events import ApplicationsInvalidatedEvent
from dealwave.applications.models import Application
from dealwave.core.clock import get_current_time
from dealwave.core.database import DatabaseSession, insert_rows
from dealwave.core.events import publish_event
from dealwave.imports.models import ImportRow, ImportState, RowOutcome, SpreadsheetImport
from dealwave.imports.planning import PlannedRow
from dealwave.media.service import delete_files
from dealwave.meetings.models import Meeting
from dealwave.recordings.models import Recording

INITIAL_VERSION = 1


async def store_batch(
    session: DatabaseSession, record: SpreadsheetImport, batch: list[PlannedRow]
) -> None:
    """Store the rows with the counts, which tell a later attempt where to resume."""
    requests = [row.request for row in batch if row.request]
    await create_applications(session, fund_id=record.fund_id, requests=requests)
    reports = [row.report.model_dump() | {"import_id": record.id} for row in batch]
    await insert_rows(session, ImportRow, reports)
    outcome_counts = Counter(row.report.outcome for row in batch)
    record.created_count += outcome_counts[RowOutcome.CREATED]
    record.duplicate_count += outcome_counts[RowOutcome.DUPLICATE]
    record.skipped_count += outcome_counts[RowOutcome.SKIPPED]
    record.problem_row_count += sum(bool(row.report.problems) for row in batch)
    record.progressed_at = get_current_time()


async def remove_untouched_applications(session: DatabaseSession, record: SpreadsheetImport) -> int:
    """Soft-delete the applications that nobody has worked on, and return their count."""
    removed_ids = (
        update(Application)
        .where(
            Application.import_id == record.id,
            Application.version == INITIAL_VERSION,
            Application.last_activity_at == Application.created_at,
            ~exists().where(Meeting.application_id == Application.id),
            ~exists().where(Recording.application_id == Application.id),
        )
        .values(deleted_at=get_current_time())
        .returning(Application.id)
        .cte()
    )
    return (await session.execute(select(func.count()).select_from(removed_ids))).scalar_one()


async def finish_import(
    session: DatabaseSession, record: SpreadsheetImport, state: ImportState
) -> None:
    """Enter a final `state`, which needs neither the file nor the values copied from it."""
    record.state = state
    record.analysis = record.options = record.preview = None
    await delete_files(session, file_ids=[record.file_id])
    if record.created_count:
        event = ApplicationsInvalidatedEvent()
        publish_event(session, event, audience="fund", audience_id=record.fund_id)

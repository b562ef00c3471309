"""The job that performs an import's pending step. Every step is safe to repeat."""

import asyncio
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, suppress
from itertools import islice
from uuid import UUID

from sqlalchemy import func, select

from dealwave.core.clock import get_current_time
from dealwave.core.database import DatabaseSession
from dealwave.core.runtime import Runtime
from dealwave.imports.analysis import analyze_table
from dealwave.imports.errors import SpreadsheetError
from dealwave.imports.models import PENDING_STATES, ImportState, SpreadsheetImport
from dealwave.imports.planning import PlannedRow, build_preview, plan_rows
from dealwave.imports.reader import read_table
from dealwave.imports.schemas import ImportFailure, ImportOptions
from dealwave.imports.table import Table
from dealwave.imports.writing import finish_import, remove_untouched_applications, store_batch
from dealwave.media.service import get_file_path

BATCH_SIZE = 500
MAX_ATTEMPT_COUNT = 4


class StepSupersededError(Exception):
    """The import was discarded or changed, or another job finished the step."""


async def lock_record(session: DatabaseSession, snapshot: SpreadsheetImport) -> SpreadsheetImport:
    record = await session.get(SpreadsheetImport, snapshot.id, with_for_update=True)
    if record is None or (record.state, record.revision) != (snapshot.state, snapshot.revision):
        raise StepSupersededError
    return record


@asynccontextmanager
async def lock_fund_imports(runtime: Runtime, fund_id: UUID) -> AsyncIterator[None]:
    """Let one import of a fund write at a time. A killed process releases the lock."""
    async with runtime.begin_transaction() as session:
        lock_key = func.hashtextextended(f"imports:{fund_id}", 0)
        await session.execute(select(func.pg_advisory_xact_lock(lock_key)))
        yield


def read_import_table(runtime: Runtime, record: SpreadsheetImport) -> Table:
    path = get_file_path(runtime.storage, record.file_id)
    return read_table(path, record.sheet_name, record.encoding)


async def plan_remaining_rows(
    runtime: Runtime, snapshot: SpreadsheetImport
) -> Iterator[PlannedRow]:
    async with runtime.begin_transaction() as session:
        record = await lock_record(session, snapshot)
    table = read_import_table(runtime, record)
    async with runtime.begin_transaction() as session:
        return await plan_rows(
            session,
            fund_id=record.fund_id,
            table=table,
            options=ImportOptions.model_validate(record.options),
            import_id=record.id,
            start_index=record.processed_count,
        )


async def analyze_file(runtime: Runtime, snapshot: SpreadsheetImport) -> None:
    table = read_import_table(runtime, snapshot)
    async with runtime.begin_transaction() as session:
        mapping = await analyze_table(session, fund_id=snapshot.fund_id, table=table)
        record = await lock_record(session, snapshot)
        record.analysis = mapping.analysis.model_dump(mode="json")
        record.options = mapping.options.model_dump(mode="json")
        record.sheet_name = table.sheet_name
        record.row_count = len(table.rows)
        record.state = ImportState.ANALYZED


async def preview_rows(runtime: Runtime, snapshot: SpreadsheetImport) -> None:
    preview = build_preview(snapshot.fund_id, await plan_remaining_rows(runtime, snapshot))
    async with runtime.begin_transaction() as session:
        record = await lock_record(session, snapshot)
        record.preview = preview.model_dump(mode="json")
        record.state = ImportState.PREVIEWED


async def read_batch(planned_rows: Iterator[PlannedRow]) -> list[PlannedRow]:
    """Yield to the event loop after each row, so that a concurrent commit makes progress."""
    batch = []
    for row in islice(planned_rows, BATCH_SIZE):
        batch.append(row)
        await asyncio.sleep(0)
    return batch


async def commit_batch(
    runtime: Runtime, snapshot: SpreadsheetImport, batch: list[PlannedRow]
) -> None:
    async with runtime.begin_transaction() as session:
        await store_batch(session, await lock_record(session, snapshot), batch)


async def import_rows(runtime: Runtime, snapshot: SpreadsheetImport) -> None:
    async with lock_fund_imports(runtime, snapshot.fund_id):
        planned_rows = await plan_remaining_rows(runtime, snapshot)
        batch = await read_batch(planned_rows)
        while batch:
            # The next batch is parsed while PostgreSQL writes and indexes this one.
            commit_task = asyncio.create_task(commit_batch(runtime, snapshot, batch))
            try:
                batch = await read_batch(planned_rows)
            finally:
                await commit_task
        async with runtime.begin_transaction() as session:
            await finish_import(session, await lock_record(session, snapshot), ImportState.IMPORTED)


async def undo_rows(runtime: Runtime, snapshot: SpreadsheetImport) -> None:
    async with lock_fund_imports(runtime, snapshot.fund_id), runtime.begin_transaction() as session:
        removed_count = await remove_untouched_applications(session, snapshot)
        record = await lock_record(session, snapshot)
        record.removed_count = removed_count
        await finish_import(session, record, ImportState.UNDONE)


STEP_BY_STATE = {
    ImportState.ANALYZING: analyze_file,
    ImportState.PREVIEWING: preview_rows,
    ImportState.IMPORTING: import_rows,
    ImportState.UNDOING: undo_rows,
}


async def run_step(runtime: Runtime, snapshot: SpreadsheetImport) -> None:
    try:
        if snapshot.attempt_count > MAX_ATTEMPT_COUNT:
            raise SpreadsheetError("attempt_count is exhausted", code="import_interrupted")
        await STEP_BY_STATE[snapshot.state](runtime, snapshot)
    except SpreadsheetError as error:
        failure = ImportFailure(code=error.code, details=error.details or {})
        async with runtime.begin_transaction() as session:
            record = await lock_record(session, snapshot)
            record.failure = failure.model_dump()
            await finish_import(session, record, ImportState.FAILED)


async def process_import(runtime: Runtime, import_id: UUID) -> None:
    async with runtime.begin_transaction() as session:
        record = await session.get(SpreadsheetImport, import_id, with_for_update=True)
        if record is None or record.state not in PENDING_STATES:
            return
        record.attempt_count += 1
        record.progressed_at = get_current_time()
    with suppress(StepSupersededError):
        await run_step(runtime, record)

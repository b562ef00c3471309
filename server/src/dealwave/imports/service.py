"""What a member can do with an import. Slow steps are requested here and run as a job."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import defer

from dealwave.accounts.models import User
from dealwave.accounts.permissions import require_director_or_admin
from dealwave.applications.models import Application
from dealwave.applications.scope import build_visibility_condition
from dealwave.core.clock import get_current_time
from dealwave.core.database import DatabaseSession
from dealwave.core.errors import ConflictError, FieldError, NotFoundError
from dealwave.core.jobs import enqueue_job
from dealwave.core.pagination import Keyset, PageQuery
from dealwave.imports.analysis import validate_mapping
from dealwave.imports.code_pages import CodePage
from dealwave.imports.models import ImportRow, ImportState, RowOutcome, SpreadsheetImport
from dealwave.imports.schemas import (
    ImportMapping,
    ImportOptions,
    ImportPage,
    ImportSummary,
    RowReport,
    RowReportPage,
    RowReportQuery,
)
from dealwave.media.models import FilePurpose
from dealwave.media.service import claim_upload, delete_files, get_upload

PROCESSING_JOB_NAME = "media.process_import"
EDITABLE_STATES = (ImportState.ANALYZED, ImportState.PREVIEWING, ImportState.PREVIEWED)
IMPORT_KEYSET = Keyset([SpreadsheetImport.created_at, SpreadsheetImport.id])
ROW_KEYSET = Keyset([ImportRow.row_number], is_descending=False)


def require_state(record: SpreadsheetImport, states: Collection[ImportState]) -> None:
    if record.state not in states:
        raise ConflictError(f"state must be one of {', '.join(states)}, got '{record.state}'")


def request_step(session: DatabaseSession, record: SpreadsheetImport, state: ImportState) -> None:
    record.state = state
    record.revision += 1
    record.attempt_count = 0
    record.progressed_at = get_current_time()
    record.preview = record.failure = None
    enqueue_job(session, PROCESSING_JOB_NAME, import_id=record.id)


async def get_import(
    session: DatabaseSession, *, user: User, import_id: UUID, for_update: bool = False
) -> SpreadsheetImport:
    record = await session.get(SpreadsheetImport, import_id, with_for_update=for_update)
    if record is None or record.fund_id != user.fund_id:
        raise NotFoundError(f"import {import_id} not found")
    require_director_or_admin(user)
    return record


def get_mapping(record: SpreadsheetImport) -> ImportMapping:
    require_state(record, EDITABLE_STATES)
    return ImportMapping.model_validate(record)


async def list_imports(session: DatabaseSession, *, user: User, query: PageQuery) -> ImportPage:
    statement = (
        select(SpreadsheetImport)
        .filter_by(fund_id=require_director_or_admin(user))
        .options(defer(SpreadsheetImport.analysis), defer(SpreadsheetImport.preview))
    )
    records = (await session.scalars(IMPORT_KEYSET.select_page(statement, query))).all()
    page_records, next_cursor = IMPORT_KEYSET.split_page(records, query)
    items = [ImportSummary.model_validate(record) for record in page_records]
    return ImportPage(items=items, next_cursor=next_cursor)


async def create_import(
    session: DatabaseSession, *, user: User, upload_id: UUID
) -> SpreadsheetImport:
    """The import takes the upload's id, so a repeated request returns the stored row."""
    fund_id = require_director_or_admin(user)
    upload = await get_upload(session, user=user, upload_id=upload_id)
    if await session.get(SpreadsheetImport, upload_id):
        return await get_import(session, user=user, import_id=upload_id)
    await claim_upload(session, user=user, upload_id=upload_id, purpose=FilePurpose.SPREADSHEET)
    record = SpreadsheetImport(
        id=upload_id,
        fund_id=fund_id,
        file_id=upload_id,
        file_name=upload.name,
        state=ImportState.ANALYZING,
    )
    session.add(record)
    await session.flush()
    request_step(session, record, ImportState.ANALYZING)
    return record


async def select_sheet(
    session: DatabaseSession, *, user: User, import_id: UUID, sheet_name: str
) -> SpreadsheetImport:
    record = await get_import(session, user=user, import_id=import_id, for_update=True)
    if sheet_name not in get_mapping(record).analysis.sheet_names:
        raise FieldError({"sheetName": "Choose one of the workbook’s sheets."})
    record.sheet_name = sheet_name
    request_step(session, record, ImportState.ANALYZING)
    return record


async def select_encoding(
    session: DatabaseSession, *, user: User, import_id: UUID, encoding: CodePage
) -> SpreadsheetImport:
    record = await get_import(session, user=user, import_id=import_id, for_update=True)
    choices = get_mapping(record).analysis.encoding_choices
    if all(choice.encoding is not encoding for choice in choices):
        raise FieldError({"encoding": "Choose one of the spellings offered for this file."})
    record.encoding = encoding
    request_step(session, record, ImportState.ANALYZING)
    return record


async def preview_import(
    session: DatabaseSession, *, user: User, import_id: UUID, options: ImportOptions
) -> SpreadsheetImport:
    record = await get_import(session, user=user, import_id=import_id, for_update=True)
    mapping = ImportMapping(analysis=get_mapping(record).analysis, options=options)
    validate_mapping(mapping, record.encoding)
    record.options = options.model_dump(mode="json")
    request_step(session, record, ImportState.PREVIEWING)
    return record


async def start_import(
    session: DatabaseSession, *, user: User, import_id: UUID
) -> SpreadsheetImport:
    record = await get_import(session, user=user, import_id=import_id, for_update=True)
    if record.state not in (ImportState.IMPORTING, ImportState.IMPORTED):
        require_state(record, [ImportState.PREVIEWED])
        request_step(session, record, ImportState.IMPORTING)
    return record


async def undo_import(
    session: DatabaseSession, *, user: User, import_id: UUID
) -> SpreadsheetImport:
    record = await get_import(session, user=user, import_id=import_id, for_update=True)
    if record.state not in (ImportState.UNDOING, ImportState.UNDONE):
        require_state(record, [ImportState.IMPORTED, ImportState.FAILED])
        request_step(session, record, ImportState.UNDOING)
    return record


async def discard_import(session: DatabaseSession, *, user: User, import_id: UUID) -> None:
    record = await get_import(session, user=user, import_id=import_id, for_update=True)
    if record.created_count or record.state is ImportState.IMPORTING:
        raise ConflictError(f"import {import_id} has created applications and can only be undone")
    await session.delete(record)
    await delete_files(session, file_ids=[record.file_id])


async def list_rows(
    session: DatabaseSession, *, user: User, import_id: UUID, query: RowReportQuery
) -> RowReportPage:
    await get_import(session, user=user, import_id=import_id)
    is_linked = (Application.id == ImportRow.application_id) & build_visibility_condition(user)
    statement = (
        select(
            ImportRow.row_number,
            ImportRow.name,
            ImportRow.outcome,
            ImportRow.problems,
            Application.id.label("application_id"),
        )
        .outerjoin(Application, is_linked)
        .where(ImportRow.import_id == import_id)
    )
    if query.filter == "problems":
        statement = statement.where(func.jsonb_array_length(ImportRow.problems) > 0)
    if query.filter == "duplicates":
        statement = statement.where(ImportRow.outcome == RowOutcome.DUPLICATE)
    rows = (await session.execute(ROW_KEYSET.select_page(statement, query))).all()
    page_rows, next_cursor = ROW_KEYSET.split_page(rows, query)
    items = [RowReport.model_validate(row) for row in page_rows]
    return RowReportPage(items=items, next_cursor=next_cursor)

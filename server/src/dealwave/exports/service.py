"""Requesting an export and writing its file."""

from pathlib import Path
from uuid import UUID

from sqlalchemy import select

from dealwave.accounts.models import Fund, User
from dealwave.accounts.permissions import require_director_or_admin
from dealwave.accounts.service import select_members
from dealwave.applications.models import Application
from dealwave.applications.scope import select_visible_applications
from dealwave.core.database import DatabaseSession
from dealwave.core.errors import NotFoundError
from dealwave.core.jobs import enqueue_job
from dealwave.exports.columns import ExtraColumn, build_header, build_row, index_extra_fields
from dealwave.exports.models import ExportFormat, SpreadsheetExport
from dealwave.exports.schemas import ExportStatus
from dealwave.exports.writers import open_csv_writer, open_xlsx_writer
from dealwave.media.models import FilePurpose, StoredFile
from dealwave.media.service import get_file_path
from dealwave.media.urls import build_file_link

EXPORT_JOB_NAME = "media.write_export"
BATCH_SIZE = 1000
CONTENT_TYPES = {
    ExportFormat.CSV: "text/csv",
    ExportFormat.XLSX: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
}


async def get_export(session: DatabaseSession, *, user: User, export_id: UUID) -> ExportStatus:
    export = await session.scalar(
        select(SpreadsheetExport).filter_by(id=export_id, user_id=user.id)
    )
    if export is None:
        raise NotFoundError(f"export {export_id} not found")
    require_director_or_admin(user)
    stored_file = await session.get(StoredFile, export.file_id) if export.file_id else None
    file_link = build_file_link(session.settings, stored_file) if stored_file else None
    return ExportStatus(id=export.id, state=export.state, file=file_link)


async def create_export(
    session: DatabaseSession, *, user: User, export_format: ExportFormat
) -> ExportStatus:
    require_director_or_admin(user)
    export = SpreadsheetExport(user_id=user.id, format=export_format)
    session.add(export)
    await session.flush()
    enqueue_job(session, EXPORT_JOB_NAME, export_id=export.id)
    return ExportStatus(id=export.id, state=export.state, file=None)


async def write_applications(
    session: DatabaseSession, *, user: User, fund: Fund, export_format: ExportFormat, path: Path
) -> None:
    members = await session.scalars(select_members(fund.id))
    email_by_user_id = {member.id: member.email for member in members if member.email}
    statement = (
        select_visible_applications(user)
        .order_by(Application.created_at, Application.id)
        .execution_options(yield_per=BATCH_SIZE)
    )
    extra_columns: dict[ExtraColumn, str] = {}
    async for extra_fields in await session.stream_scalars(
        statement.with_only_columns(Application.extra_fields)
    ):
        extra_columns |= index_extra_fields(extra_fields)

    open_writer = open_csv_writer if export_format is ExportFormat.CSV else open_xlsx_writer
    with open_writer(path, build_header(extra_columns)) as write_row:
        async for application in await session.stream_scalars(statement):
            write_row(build_row(application, extra_columns, email_by_user_id))


async def store_export_file(session: DatabaseSession, export: SpreadsheetExport) -> StoredFile:
    """Call it first in its transaction: the header and the rows need one snapshot."""
    await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    user = await session.get_one(User, export.user_id)
    fund = await session.get_one(Fund, require_director_or_admin(user))
    # Not `store_file`, whose size limit is for uploads.
    stored_file = StoredFile(
        purpose=FilePurpose.SPREADSHEET,
        name=f"{fund.slug}-applications-{export.created_at.date()}.{export.format}",
        content_type=CONTENT_TYPES[export.format],
        size_bytes=0,
        received_bytes=0,
    )
    session.add(stored_file)
    await session.flush()
    session.storage.create_directory(stored_file.id)
    path = get_file_path(session.storage, stored_file.id)
    await write_applications(session, user=user, fund=fund, export_format=export.format, path=path)
    stored_file.size_bytes = stored_file.received_bytes = path.stat().st_size
    return stored_file

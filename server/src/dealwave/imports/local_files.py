"""Importing a file from the server's disk in the calling process."""

from collections import Counter
from collections.abc import Sequence
from pathlib import Path
from uuid import UUID

from pydantic import Field
from sqlalchemy import select

from dealwave.applications.models import Application, Stage
from dealwave.core.amount_parsing import DecimalMark
from dealwave.core.database import DatabaseSession
from dealwave.core.runtime import Runtime
from dealwave.core.schemas import Amount, CurrencyCode, Schema
from dealwave.funds.service import get_fund_by_slug
from dealwave.imports.analysis import analyze_table, validate_mapping
from dealwave.imports.code_pages import CodePage
from dealwave.imports.dates import DateOrder
from dealwave.imports.errors import SpreadsheetError
from dealwave.imports.fields import REPEATABLE_FIELDS, ImportField
from dealwave.imports.models import ImportRow, ImportState, RowOutcome, SpreadsheetImport
from dealwave.imports.planning import plan_rows
from dealwave.imports.processing import process_import
from dealwave.imports.schemas import CellProblem, ImportOptions, RowReport
from dealwave.imports.table import Table
from dealwave.media.models import FilePurpose
from dealwave.media.service import claim_file, store_file


class OptionOverrides(Schema):
    """`date_order` and `decimal_mark` apply to the columns that do not prove their own."""

    field_by_label: dict[str, ImportField] = Field(default_factory=dict)
    encoding: CodePage | None = None
    currency: CurrencyCode | None = None
    stage: Stage = Stage.NEW
    date_order: DateOrder | None = None
    decimal_mark: DecimalMark | None = None


class CreatedApplication(Schema):
    name: str
    website: str | None
    ask_amount: Amount | None
    currency: str


class RowError(CellProblem):
    row_number: int


class ImportResult(Schema):
    """`error_count` counts skipped rows; `row_errors` also lists the unreadable cells."""

    row_count: int
    created_count: int
    duplicate_count: int
    error_count: int
    applications: list[CreatedApplication]
    row_errors: list[RowError]


def apply_overrides(options: ImportOptions, labels: list[str], overrides: OptionOverrides) -> None:
    options.default_currency = overrides.currency or options.default_currency
    options.default_stage = overrides.stage
    reassigned_fields = set(overrides.field_by_label.values()).difference(REPEATABLE_FIELDS)
    for column in options.columns:
        column.date_order = column.date_order or overrides.date_order
        column.decimal_mark = column.decimal_mark or overrides.decimal_mark
        if column.field in reassigned_fields:
            column.field = ImportField.EXTRA
    for label, field in overrides.field_by_label.items():
        if label not in labels:
            raise SpreadsheetError(f"column must be one of {labels}, got '{label}'")
        options.columns[labels.index(label)].field = field


def build_result(
    reports: Sequence[RowReport], applications: list[CreatedApplication]
) -> ImportResult:
    outcome_counts = Counter(report.outcome for report in reports)
    return ImportResult(
        row_count=len(reports),
        created_count=outcome_counts[RowOutcome.CREATED],
        duplicate_count=outcome_counts[RowOutcome.DUPLICATE],
        error_count=outcome_counts[RowOutcome.SKIPPED],
        applications=applications,
        row_errors=[
            RowError(row_number=report.row_number, **problem.model_dump())
            for report in reports
            for problem in report.problems
        ],
    )


async def predict_result(
    session: DatabaseSession, *, fund_id: UUID, table: Table, options: ImportOptions
) -> ImportResult:
    reports, applications = [], []
    for row in await plan_rows(session, fund_id=fund_id, table=table, options=options):
        reports.append(row.report)
        if row.request:
            applications.append(CreatedApplication.model_validate(row.request.facts))
    return build_result(reports, applications)


async def load_result(session: DatabaseSession, *, import_id: UUID) -> ImportResult:
    select_rows = select(ImportRow).filter_by(import_id=import_id).order_by(ImportRow.row_number)
    report_rows = await session.execute(select_rows.with_only_columns(*ImportRow.__table__.c))
    reports = [RowReport.model_validate(row._asdict()) for row in report_rows]
    created_rows = await session.execute(
        select_rows.filter_by(outcome=RowOutcome.CREATED)
        .join(Application, Application.id == ImportRow.application_id)
        .with_only_columns(
            Application.name, Application.website, Application.ask_amount, Application.currency
        )
    )
    applications = [CreatedApplication.model_validate(row._asdict()) for row in created_rows]
    return build_result(reports, applications)


async def store_spreadsheet(session: DatabaseSession, path: Path) -> UUID:
    """Copy the file to storage, so that a worker can resume an interrupted import."""
    with path.open("rb") as content:
        stored_file = await store_file(
            session,
            content=content,
            purpose=FilePurpose.SPREADSHEET,
            name=path.name,
            content_type="application/octet-stream",
        )
    await claim_file(session, stored_file, field="file")
    return stored_file.id


async def import_local_file(
    runtime: Runtime,
    *,
    path: Path,
    table: Table,
    fund_slug: str,
    overrides: OptionOverrides,
    is_dry_run: bool = False,
) -> ImportResult:
    """Import `table`, which was read from `path`."""
    async with runtime.begin_transaction() as session:
        fund = await get_fund_by_slug(session, slug=fund_slug)
        mapping = await analyze_table(session, fund_id=fund.id, table=table)
        options = mapping.options
        apply_overrides(options, table.labels, overrides)
        validate_mapping(mapping, overrides.encoding)
        if is_dry_run:
            return await predict_result(session, fund_id=fund.id, table=table, options=options)
        record = SpreadsheetImport(
            fund_id=fund.id,
            file_id=await store_spreadsheet(session, path),
            file_name=path.name,
            sheet_name=table.sheet_name,
            encoding=overrides.encoding,
            state=ImportState.IMPORTING,
            options=options.model_dump(mode="json"),
            row_count=len(table.rows),
        )
        session.add(record)
    await process_import(runtime, record.id)
    async with runtime.begin_transaction() as session:
        return await load_result(session, import_id=record.id)

from datetime import datetime
from typing import Literal
from uuid import UUID

from dealwave.applications.models import Stage
from dealwave.core.amount_parsing import DecimalMark
from dealwave.core.pagination import Page, PageQuery
from dealwave.core.schemas import Amount, CurrencyCode, Schema
from dealwave.imports.code_pages import CodePage
from dealwave.imports.dates import DateOrder
from dealwave.imports.decoding import EncodingChoice
from dealwave.imports.fields import ImportField
from dealwave.imports.models import ImportState, RowOutcome
from dealwave.scoring.facts import Round


class ImportCreate(Schema):
    upload_id: UUID


class ImportSheetUpdate(Schema):
    sheet_name: str


class ImportEncodingUpdate(Schema):
    encoding: CodePage


class ColumnValue(Schema):
    """A distinct value, with the stage and the member that it would be read as."""

    text: str
    row_count: int
    stage: Stage | None
    lead_manager_id: UUID | None


class ColumnAnalysis(Schema):
    """An `ambiguous_` field holds a value whose reading the column does not decide."""

    label: str
    examples: list[str]
    values: list[ColumnValue]
    ambiguous_date: str | None
    ambiguous_number: str | None


class TableAnalysis(Schema):
    """`encoding_choices` is empty unless the file's encoding is ambiguous."""

    columns: list[ColumnAnalysis]
    sheet_names: list[str]
    encoding_choices: list[EncodingChoice]


class ColumnOptions(Schema):
    field: ImportField
    date_order: DateOrder | None
    decimal_mark: DecimalMark | None


class ImportOptions(Schema):
    """`stage_by_value` and `lead_by_value` override the guesses for a cell's exact text."""

    columns: list[ColumnOptions]
    stage_by_value: dict[str, Stage]
    lead_by_value: dict[str, UUID | None]
    default_currency: CurrencyCode
    default_stage: Stage


class ImportMapping(Schema):
    analysis: TableAnalysis
    options: ImportOptions


class CellProblem(Schema):
    column: str
    value: str
    message: str


class RowReport(Schema):
    row_number: int
    name: str
    outcome: RowOutcome
    application_id: UUID | None
    problems: list[CellProblem]


class RowReportQuery(PageQuery):
    filter: Literal["all", "problems", "duplicates"] = "all"


class RowReportPage(Page[RowReport]):
    pass


class PreviewApplication(Schema):
    id: UUID
    name: str
    sector: str | None
    round: Round | None
    stage: Stage
    ask_amount: Amount | None
    currency: str
    score_total: int
    created_at: datetime


class ImportPreview(Schema):
    """The counts cover the whole file; the lists hold its first entries."""

    created_count: int
    duplicate_count: int
    skipped_count: int
    problem_row_count: int
    applications: list[PreviewApplication]
    problem_rows: list[RowReport]


class ImportFailure(Schema):
    code: str
    details: dict[str, str]


class ImportSummary(Schema):
    id: UUID
    created_at: datetime
    file_name: str
    sheet_name: str | None
    encoding: CodePage | None
    state: ImportState
    failure: ImportFailure | None
    row_count: int
    processed_count: int
    created_count: int
    duplicate_count: int
    skipped_count: int
    problem_row_count: int
    removed_count: int


class ImportDetail(ImportSummary):
    preview: ImportPreview | None


class ImportPage(Page[ImportSummary]):
    pass

"""Deciding what happens to each row. The preview, the dry run and the import all use it."""

from collections import Counter
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from uuid import UUID

from dealwave.applications.creation import NewApplication, build_application_values
from dealwave.core.database import DatabaseSession
from dealwave.core.schemas import MAX_NAME_LENGTH
from dealwave.imports.duplicates import KnownApplications, load_known_applications
from dealwave.imports.fields import EXPORTED_ID_HEADER
from dealwave.imports.leads import load_member_index
from dealwave.imports.models import RowOutcome
from dealwave.imports.rows import RowReader
from dealwave.imports.schemas import (
    CellProblem,
    ImportOptions,
    ImportPreview,
    PreviewApplication,
    RowReport,
)
from dealwave.imports.table import WEB_OR_EMAIL_ADDRESS, Row, Table
from dealwave.imports.text import build_key

PREVIEW_APPLICATION_COUNT = 5
PREVIEW_PROBLEM_ROW_COUNT = 10
MISSING_NAME_KEYS = ("", "n a")
TOTAL_KEYS = ("total", "totals", "grand total", "subtotal", "sum", "summe", "gesamt")


@dataclass(frozen=True)
class PlannedRow:
    """`request` is set when the row creates an application."""

    report: RowReport
    request: NewApplication | None = None


def find_exported_row_numbers(table: Table) -> set[int]:
    """Return the first row of each application in a file that Dealwave exported."""
    if EXPORTED_ID_HEADER not in table.labels:
        return set()
    column_index = table.labels.index(EXPORTED_ID_HEADER)
    number_by_id = {row.get_cell(column_index): row.number for row in reversed(table.rows)}
    return {number for exported_id, number in number_by_id.items() if exported_id}


def find_skip_reason(row: Row, name: str, *, is_exported: bool) -> str | None:
    if is_exported and 0 < len(name) <= MAX_NAME_LENGTH:
        return None
    name_key = build_key(name)
    if name_key in MISSING_NAME_KEYS:
        return "This row has no company name."
    if len(name) > MAX_NAME_LENGTH:
        return f"The name is longer than {MAX_NAME_LENGTH} characters."
    if name_key in TOTAL_KEYS and not any(map(WEB_OR_EMAIL_ADDRESS.fullmatch, row.cells)):
        return "This row is a total, not a company."
    return None


def plan_row(
    row: Row,
    reader: RowReader,
    known: KnownApplications,
    import_id: UUID | None,
    *,
    is_exported: bool,
) -> PlannedRow:
    name = " ".join(row.get_cell(reader.name_column.index).split())

    def build_report(
        outcome: RowOutcome, application_id: UUID | None, problems: list[CellProblem]
    ) -> RowReport:
        return RowReport(
            row_number=row.number,
            name=name[:MAX_NAME_LENGTH],
            outcome=outcome,
            application_id=application_id,
            problems=problems,
        )

    if reason := find_skip_reason(row, name, is_exported=is_exported):
        problem = CellProblem(column=reader.name_column.label, value=name, message=reason)
        return PlannedRow(build_report(RowOutcome.SKIPPED, None, [problem]))
    draft = reader.read_row(row, name)
    request = draft.build_request(import_id)
    if duplicate_id := known.find_duplicate(name, request.facts.website, is_exported=is_exported):
        return PlannedRow(build_report(RowOutcome.DUPLICATE, duplicate_id, []))
    known.imported.add_application(request.id, name, request.facts.website)
    return PlannedRow(build_report(RowOutcome.CREATED, request.id, draft.problems), request)


async def plan_rows(
    session: DatabaseSession,
    *,
    fund_id: UUID,
    table: Table,
    options: ImportOptions,
    import_id: UUID | None = None,
    start_index: int = 0,
) -> Iterator[PlannedRow]:
    """Return a lazy iterator, which needs no open `session`."""
    reader = RowReader(table.labels, options, await load_member_index(session, fund_id=fund_id))
    known = await load_known_applications(session, fund_id=fund_id, import_id=import_id)
    exported_row_numbers = find_exported_row_numbers(table)
    return (
        plan_row(row, reader, known, import_id, is_exported=row.number in exported_row_numbers)
        for row in table.rows[start_index:]
    )


def build_preview(fund_id: UUID, planned_rows: Iterable[PlannedRow]) -> ImportPreview:
    outcome_counts: Counter[RowOutcome] = Counter()
    applications: list[PreviewApplication] = []
    problem_rows = []
    for row in planned_rows:
        outcome_counts[row.report.outcome] += 1
        if row.report.problems:
            problem_rows.append(row.report)
        if row.request and len(applications) < PREVIEW_APPLICATION_COUNT:
            values = build_application_values(fund_id, row.request)
            applications.append(PreviewApplication.model_validate(values))
    return ImportPreview(
        created_count=outcome_counts[RowOutcome.CREATED],
        duplicate_count=outcome_counts[RowOutcome.DUPLICATE],
        skipped_count=outcome_counts[RowOutcome.SKIPPED],
        problem_row_count=len(problem_rows),
        applications=applications,
        problem_rows=problem_rows[:PREVIEW_PROBLEM_ROW_COUNT],
    )

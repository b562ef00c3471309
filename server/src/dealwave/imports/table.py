"""Locating the header and the data rows in a grid of text cells."""

import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from itertools import islice

from dealwave.core.schemas import MAX_NAME_LENGTH
from dealwave.imports.decoding import EncodingChoice
from dealwave.imports.errors import SpreadsheetError
from dealwave.imports.fields import ImportField, match_header
from dealwave.imports.text import build_key

MAX_ROW_COUNT = 50_000
MAX_COLUMN_COUNT = 300
HEADER_SEARCH_ROW_COUNT = 30
MAX_HEADER_LENGTH = 60
WEB_OR_EMAIL_ADDRESS = re.compile(r"\S{2,}\.[a-z]{2,}(/\S*)?")


@dataclass(frozen=True, slots=True)
class Row:
    """`number` is the row's number in a spreadsheet program; `cells` has no trailing blanks."""

    number: int
    cells: list[str]

    def get_cell(self, column_index: int) -> str:
        return self.cells[column_index] if column_index < len(self.cells) else ""


@dataclass(frozen=True)
class Table:
    labels: list[str]
    rows: list[Row]
    sheet_name: str | None = None
    sheet_names: Sequence[str] = ()
    encoding_choices: Sequence[EncodingChoice] = ()


def score_header(cells: Sequence[str]) -> tuple[int, int]:
    """Return the number of fields that `cells` name, then the number of filled cells."""
    matches = [match_header(cell) for cell in cells if 0 < len(cell) <= MAX_HEADER_LENGTH]
    fields = {match.field for match in matches if match}
    # A data row can hold one such word by chance, for example the sector "Technology".
    is_header = len(fields) > 1 or ImportField.NAME in fields
    return len(fields) if is_header else 0, sum(map(bool, cells))


def score_grid(grid: Iterable[list[str]]) -> tuple[int, int]:
    return max(map(score_header, islice(grid, HEADER_SEARCH_ROW_COUNT)), default=(0, 0))


def validate_size(count: int, limit: int, unit: str) -> None:
    if count > limit:
        raise SpreadsheetError(
            f"a file is limited to {limit:,} {unit}",
            code=f"spreadsheet_too_many_{unit}",
            details={"limit": f"{limit:,}"},
        )


def collect_filled_rows(grid: Iterable[list[str]]) -> list[Row]:
    """Leave out blank rows and those of punctuation alone, such as a line of dashes."""
    rows: list[Row] = []
    for number, cells in enumerate(grid, start=1):
        while cells and not cells[-1]:
            cells.pop()
        if any(map(build_key, cells)):
            rows.append(Row(number, cells))
        validate_size(len(cells), MAX_COLUMN_COUNT, "columns")
        validate_size(len(rows) - HEADER_SEARCH_ROW_COUNT, MAX_ROW_COUNT, "rows")
    return rows


def find_header(rows: list[Row]) -> Row:
    """Return an empty row numbered 0 for a file that starts with its data."""
    no_header = Row(0, [])
    header = max(
        rows[:HEADER_SEARCH_ROW_COUNT], key=lambda row: score_header(row.cells), default=no_header
    )
    field_count, _ = score_header(header.cells)
    is_data = field_count == 0 and any(map(WEB_OR_EMAIL_ADDRESS.fullmatch, header.cells))
    return no_header if is_data else header


def build_table(grid: Iterable[list[str]]) -> Table:
    filled_rows = collect_filled_rows(grid)
    header = find_header(filled_rows)
    rows = [row for row in filled_rows if row.number > header.number and row.cells != header.cells]
    if not rows:
        raise SpreadsheetError("the file has no rows below its header", code="spreadsheet_empty")
    validate_size(len(rows), MAX_ROW_COUNT, "rows")
    column_count = max(len(row.cells) for row in [header, *rows])
    labels = [
        " ".join(header.get_cell(index).split())[:MAX_NAME_LENGTH] or f"Column {index + 1}"
        for index in range(column_count)
    ]
    return Table(labels, rows)

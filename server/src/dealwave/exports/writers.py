"""Streaming rows to a file, such that a spreadsheet program evaluates none of the text."""

import csv
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import UTC, datetime
from decimal import Decimal
from pathlib import Path

from openpyxl import Workbook
from openpyxl.cell import Cell, WriteOnlyCell
from openpyxl.styles import Font
from openpyxl.utils import get_column_letter

from dealwave.exports.columns import CellValue
from dealwave.imports.numbers import format_decimal
from dealwave.imports.text import FORMULA_START, clean_text, escape_formula

RowWriter = Callable[[list[CellValue]], object]

COLUMN_WIDTH_CHARACTERS = 22


def convert_to_naive_utc(instant: datetime) -> datetime:
    return instant.astimezone(UTC).replace(tzinfo=None, microsecond=0)


def format_csv_cell(value: CellValue) -> CellValue:
    if isinstance(value, str):
        return escape_formula(clean_text(value))
    if isinstance(value, Decimal | float):
        return format_decimal(Decimal(str(value)))
    return convert_to_naive_utc(value) if isinstance(value, datetime) else value


@contextmanager
def open_csv_writer(path: Path, header: list[CellValue]) -> Iterator[RowWriter]:
    # Excel reads UTF-8 only after a byte order mark.
    with path.open("w", encoding="utf-8-sig", newline="") as output:
        # Quoting keeps "a;=1+1" in one cell where the list separator is a semicolon.
        writer = csv.writer(output, quoting=csv.QUOTE_ALL)
        writer.writerow(map(format_csv_cell, header))
        yield lambda row: writer.writerow(map(format_csv_cell, row))


@contextmanager
def open_xlsx_writer(path: Path, header: list[CellValue]) -> Iterator[RowWriter]:
    workbook = Workbook(write_only=True)
    sheet = workbook.create_sheet("Applications")
    sheet.freeze_panes = "B2"

    def build_text_cell(text: str) -> Cell:
        text = clean_text(text)
        cell = WriteOnlyCell(sheet, text)
        cell.data_type = "s"
        if FORMULA_START.match(text):
            # Keeps the cell as text after it is edited.
            cell.quotePrefix = True
        return cell

    def convert_value(value: CellValue) -> Cell | CellValue:
        if isinstance(value, str):
            return build_text_cell(value)
        return convert_to_naive_utc(value) if isinstance(value, datetime) else value

    header_cells = [build_text_cell(str(label)) for label in header]
    for number, cell in enumerate(header_cells, start=1):
        cell.font = Font(bold=True)
        sheet.column_dimensions[get_column_letter(number)].width = COLUMN_WIDTH_CHARACTERS
    sheet.append(header_cells)
    yield lambda row: sheet.append([convert_value(value) for value in row])
    workbook.save(path)

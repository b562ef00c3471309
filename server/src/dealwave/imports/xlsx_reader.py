import re
import zlib
from collections.abc import Iterator
from contextlib import closing
from dataclasses import replace
from datetime import datetime, time
from decimal import Decimal
from io import BytesIO
from xml.etree.ElementTree import ParseError
from zipfile import BadZipFile, ZipFile

from openpyxl import Workbook, load_workbook

from dealwave.core.storage import MEGABYTE
from dealwave.imports.errors import SpreadsheetError
from dealwave.imports.numbers import format_decimal
from dealwave.imports.table import Table, build_table, score_grid
from dealwave.imports.text import clean_text

MAX_UNCOMPRESSED_SIZE_MB = 250
SPREADSHEET_PRECISION_DIGITS = 15
# Matches the currency of `[$€-407]#,##0`, `#,##0 "CHF"` and `£#,##0`, but not `[$-409]0`.
FORMAT_CURRENCY = re.compile(r'\[\$([^\]-]+)|"\s*([A-Z]{3})\s*"|(?<!\[)([A-Z]{0,2}\$|[€£₹¥₽₩₪])')
WORKBOOK_ERRORS = (BadZipFile, LookupError, OSError, ParseError, TypeError, ValueError, zlib.error)


def format_number(value: float, number_format: str) -> str:
    """Keep the percent sign or currency that the cell's format displays."""
    number = Decimal(f"{value:.{SPREADSHEET_PRECISION_DIGITS}g}")
    is_percent = "%" in number_format
    is_fraction = is_percent and not re.search(r'["\\]\s*%', number_format)
    digits = format_decimal(number * 100 if is_fraction else number)
    if currency_match := FORMAT_CURRENCY.search(number_format):
        return f"{''.join(currency_match.groups(''))} {digits}"
    return f"{digits}%" if is_percent else digits


def format_cell(value: object, number_format: str) -> str:
    if value is None:
        return ""
    if isinstance(value, datetime):
        return str(value.date() if value.time() == time.min else value.replace(microsecond=0))
    if isinstance(value, int | float) and not isinstance(value, bool):
        return format_number(value, number_format)
    return clean_text(str(value).replace("_x000D_", ""))


def iterate_sheet_rows(workbook: Workbook, sheet_name: str) -> Iterator[list[str]]:
    sheet = workbook[sheet_name]
    # Some programs store wrong dimensions, which would cut off rows.
    sheet.reset_dimensions()
    for cells in sheet.iter_rows():
        yield [format_cell(cell.value, cell.number_format) for cell in cells]


def read_sheet(workbook: Workbook, sheet_name: str | None) -> Table:
    sheet_names = [sheet.title for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
    if sheet_name is None:
        sheet_name = max(
            sheet_names, key=lambda name: score_grid(iterate_sheet_rows(workbook, name))
        )
    if sheet_name not in sheet_names:
        raise SpreadsheetError(f"sheet must be one of {sheet_names}, got '{sheet_name}'")
    table = build_table(iterate_sheet_rows(workbook, sheet_name))
    return replace(table, sheet_name=sheet_name, sheet_names=sheet_names)


def read_xlsx(content: bytes, sheet_name: str | None) -> Table:
    """Without `sheet_name`, read the visible sheet whose header names the most fields."""
    try:
        with ZipFile(BytesIO(content)) as archive:
            size_bytes = sum(member.file_size for member in archive.infolist())
        if size_bytes > MAX_UNCOMPRESSED_SIZE_MB * MEGABYTE:
            raise SpreadsheetError(
                f"a workbook is limited to {MAX_UNCOMPRESSED_SIZE_MB} MB uncompressed",
                code="spreadsheet_too_large",
                details={"limitMb": str(MAX_UNCOMPRESSED_SIZE_MB)},
            )
        with closing(load_workbook(BytesIO(content), read_only=True, data_only=True)) as workbook:
            return read_sheet(workbook, sheet_name)
    except WORKBOOK_ERRORS as error:
        raise SpreadsheetError(f"the file is not a readable XLSX workbook ({error})") from error

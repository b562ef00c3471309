import csv
from collections.abc import Iterator
from dataclasses import replace
from io import StringIO

from dealwave.imports.code_pages import CodePage
from dealwave.imports.decoding import decode_content
from dealwave.imports.errors import SpreadsheetError
from dealwave.imports.table import Table, build_table, score_grid
from dealwave.imports.text import clean_text, unescape_formula

DELIMITERS = ",;\t|"
DELIMITER_SAMPLE_LENGTH = 50_000


def detect_delimiter(text: str) -> str:
    """Unlike `csv.Sniffer`, this is not misled by title rows or decimal commas."""

    def score_delimiter(delimiter: str) -> tuple[int, int]:
        sample = StringIO(text[:DELIMITER_SAMPLE_LENGTH], newline="")
        return score_grid(csv.reader(sample, delimiter=delimiter, skipinitialspace=True))

    return max(DELIMITERS, key=score_delimiter)


def iterate_csv_rows(text: str) -> Iterator[list[str]]:
    # Without `strict`, an unclosed quote silently turns the following rows into one cell.
    reader = csv.reader(
        StringIO(text, newline=""),
        delimiter=detect_delimiter(text),
        skipinitialspace=True,
        strict=True,
    )
    row_number = 1
    try:
        for cells in reader:
            yield [unescape_formula(clean_text(cell)) for cell in cells]
            row_number += 1
    except csv.Error as error:
        raise SpreadsheetError(
            f"row {row_number} has an unclosed or misplaced quotation mark ({error})",
            code="spreadsheet_invalid_quote",
            details={"rowNumber": str(row_number)},
        ) from error


def read_csv(content: bytes, encoding: CodePage | None) -> Table:
    text, encoding_choices = decode_content(content, encoding)
    return replace(build_table(iterate_csv_rows(text)), encoding_choices=encoding_choices)

import csv
from collections.abc import Iterator
from io import StringIO
from math import inf

from charset_normalizer import from_bytes

from dealwave.imports.errors import SpreadsheetError
from dealwave.imports.table import Table, build_table, score_grid
from dealwave.imports.text import clean_text, unescape_formula

# Other Latin code pages are left out: they are mistaken for Windows-1252, the most common one.
ENCODINGS = ["utf_8", "utf_16", "utf_32", "cp1252", "cp1251", "cp932", "gb18030", "cp949"]
ENCODING_SAMPLE_COUNT = 200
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


def read_csv(content: bytes) -> Table:
    # The detector's measure of noise expects prose, and would reject or outrank "€1M" in UTF-8.
    matches = from_bytes(
        content, steps=ENCODING_SAMPLE_COUNT, threshold=inf, cp_isolation=ENCODINGS
    )
    decoded = min(matches, key=lambda match: match.encoding != "utf_8", default=None)
    if decoded is None:
        raise SpreadsheetError("the file is neither CSV text nor an XLSX workbook")
    return build_table(iterate_csv_rows(str(decoded)))

from pathlib import Path

from dealwave.imports.code_pages import CodePage
from dealwave.imports.csv_reader import read_csv
from dealwave.imports.errors import SpreadsheetError
from dealwave.imports.table import Table
from dealwave.imports.xlsx_reader import read_xlsx

ZIP_SIGNATURE = b"PK\x03\x04"
# PDF, PNG, JPEG, and the container of XLS and of password-protected XLSX.
UNSUPPORTED_SIGNATURES = (b"%PDF", b"\x89PNG", b"\xff\xd8\xff", b"\xd0\xcf\x11\xe0")


def read_table(
    path: Path, sheet_name: str | None = None, encoding: CodePage | None = None
) -> Table:
    """Choose the format by content, because a phone's picker may give no file extension."""
    content = path.read_bytes()
    if content.startswith(UNSUPPORTED_SIGNATURES):
        raise SpreadsheetError("the file must be saved as CSV, or as XLSX without a password")
    if content.startswith(ZIP_SIGNATURE):
        return read_xlsx(content, sheet_name)
    return read_csv(content, encoding)

from pathlib import Path
from typing import Annotated

import typer

from dealwave.applications.models import Stage
from dealwave.core.amount_parsing import DecimalMark
from dealwave.core.command_runner import exit_with_error, report_errors, run_command
from dealwave.core.runtime import Runtime
from dealwave.imports.code_pages import CodePage
from dealwave.imports.dates import DateOrder
from dealwave.imports.errors import SpreadsheetError
from dealwave.imports.local_files import ImportResult, OptionOverrides, import_local_file
from dealwave.imports.reader import read_table
from dealwave.imports.table import Table
from dealwave.media.models import FilePurpose
from dealwave.media.service import validate_file_size

REMEDY_BY_ERROR_CODE = {
    "import_ambiguous_date": "; pass --date-order day_first or --date-order month_first",
    "import_ambiguous_encoding": "; pass one of these names as --encoding",
    "import_ambiguous_number": "; pass --decimal-mark '.' or --decimal-mark ','",
    "import_name_missing": "; pass --column 'HEADER=name'",
}

commands = typer.Typer()


def read_file(path: Path, sheet_name: str | None, encoding: CodePage | None) -> Table:
    size_bytes = path.stat().st_size
    if size_bytes == 0:
        exit_with_error(f"the file '{path}' is empty")
    with report_errors():
        validate_file_size(FilePurpose.SPREADSHEET, size_bytes)
        table = read_table(path, sheet_name, encoding)
    if sheet_name is None and len(table.sheet_names) > 1:
        notice = f"Reading sheet '{table.sheet_name}' of {table.sheet_names}; see --sheet."
        typer.echo(notice, err=True)
    return table


def print_result(result: ImportResult, *, is_dry_run: bool) -> None:
    for error in result.row_errors:
        typer.echo(f"Row {error.row_number}, {error.column} {error.value!r}: {error.message}")
    typer.echo(
        f"Rows: {result.row_count}, created: {result.created_count}, "
        f"duplicates: {result.duplicate_count}, skipped: {result.error_count}."
    )
    if is_dry_run:
        typer.echo("Dry run: nothing was stored.")


@commands.command("import-applications")
def import_applications(
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False, help="A CSV or XLSX file.")],
    fund: Annotated[str, typer.Option(metavar="SLUG", help="The fund's slug.")],
    is_dry_run: Annotated[bool, typer.Option("--dry-run", help="Store nothing.")] = False,
    is_json: Annotated[bool, typer.Option("--json", help="Print the result as JSON.")] = False,
    currency: Annotated[
        str | None, typer.Option(help="For amounts without one. Default: the fund's.")
    ] = None,
    stage: Annotated[Stage, typer.Option(help="For rows without a known stage.")] = Stage.NEW,
    date_order: Annotated[DateOrder | None, typer.Option(help="Decides 03/04/2026.")] = None,
    decimal_mark: Annotated[DecimalMark | None, typer.Option(help="Decides 1.250.")] = None,
    encoding: Annotated[
        CodePage | None, typer.Option(help="Of a CSV file that is not Unicode.")
    ] = None,
    sheet: Annotated[str | None, typer.Option(help="The workbook's sheet to read.")] = None,
    column: Annotated[
        list[str] | None, typer.Option(metavar="HEADER=FIELD", help="Map a column; repeatable.")
    ] = None,
) -> None:
    """Import applications from a spreadsheet. They stay private to the fund."""

    async def run_import(runtime: Runtime) -> ImportResult:
        assignments = [assignment.rpartition("=") for assignment in column or []]
        overrides = OptionOverrides(
            field_by_label={label: field for label, _, field in assignments},
            encoding=encoding,
            currency=currency,
            stage=stage,
            date_order=date_order,
            decimal_mark=decimal_mark,
        )
        try:
            return await import_local_file(
                runtime,
                path=file,
                table=table,
                fund_slug=fund,
                overrides=overrides,
                is_dry_run=is_dry_run,
            )
        except SpreadsheetError as error:
            error.message += REMEDY_BY_ERROR_CODE.get(error.code, "")
            raise

    table = read_file(file, sheet, encoding)
    result = run_command(run_import)
    if is_json:
        # Bytes, so that the output is UTF-8 in every locale.
        typer.echo(result.model_dump_json(by_alias=True, indent=2).encode())
    else:
        print_result(result, is_dry_run=is_dry_run)

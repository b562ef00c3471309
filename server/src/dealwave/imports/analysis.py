"""Guessing how to import a table, and checking the options that a user chose."""

from collections import Counter
from collections.abc import Mapping
from uuid import UUID

from dealwave.accounts.models import Fund
from dealwave.applications.models import Stage
from dealwave.core.database import DatabaseSession
from dealwave.imports.code_pages import CodePage
from dealwave.imports.dates import infer_column_date_order
from dealwave.imports.errors import SpreadsheetError
from dealwave.imports.fields import (
    DECIMAL_FIELDS,
    HEADERS,
    REPEATABLE_FIELDS,
    HeaderMatch,
    ImportField,
    match_header,
    parse_header,
)
from dealwave.imports.leads import load_member_index
from dealwave.imports.numbers import infer_column_decimal_mark
from dealwave.imports.schemas import (
    ColumnAnalysis,
    ColumnOptions,
    ColumnValue,
    ImportMapping,
    ImportOptions,
    TableAnalysis,
)
from dealwave.imports.table import Table
from dealwave.imports.text import build_key, build_term_key, is_missing_value
from dealwave.imports.vocabulary import (
    PRODUCT_STAGE_BY_KEY,
    ROUND_BY_KEY,
    STAGE_BY_KEY,
    build_round_key,
)

EXAMPLE_COUNT = 3
MAX_LISTED_VALUE_COUNT = 50
MAX_SHORT_VALUE_LENGTH = 80
# Spreadsheets call each of these "Stage".
STAGE_FIELDS = (ImportField.STAGE, ImportField.ROUND, ImportField.PRODUCT_STAGE)


def is_known_value(field: ImportField, text: str) -> bool:
    if field is ImportField.ROUND:
        return build_round_key(text) in ROUND_BY_KEY
    value_by_key = STAGE_BY_KEY if field is ImportField.STAGE else PRODUCT_STAGE_BY_KEY
    return build_term_key(text) in value_by_key


def match_column(label: str, value_counts: Counter[str]) -> HeaderMatch | None:
    match = match_header(label)
    if match is None or match.field not in STAGE_FIELDS:
        return match

    def count_known_values(field: ImportField) -> int:
        return sum(count for value, count in value_counts.items() if is_known_value(field, value))

    field = max([match.field, *STAGE_FIELDS], key=count_known_values)
    return match if field is match.field else HeaderMatch(field, rank=len(HEADERS[field]))


def assign_fields(matches: list[HeaderMatch | None]) -> list[ImportField]:
    """Give each field to its best-ranked column; every other column is an extra field."""
    fields = [ImportField.EXTRA] * len(matches)
    candidates = [(match.rank, index, match.field) for index, match in enumerate(matches) if match]
    for _, index, field in sorted(candidates):
        if field not in fields or field in REPEATABLE_FIELDS:
            fields[index] = field
    return fields


def analyze_column(
    label: str, field: ImportField, value_counts: Counter[str], member_index: Mapping[str, UUID]
) -> tuple[ColumnAnalysis, ColumnOptions]:
    short_values = [
        value for value, _ in value_counts.most_common() if len(value) <= MAX_SHORT_VALUE_LENGTH
    ]
    date_order, ambiguous_date = infer_column_date_order(short_values)
    decimal_mark, ambiguous_number = infer_column_decimal_mark(
        short_values, parse_header(label).multiplier
    )
    is_categorical = (
        field in (ImportField.STAGE, ImportField.LEAD)
        or len(value_counts) <= MAX_LISTED_VALUE_COUNT
    )
    values = [
        ColumnValue(
            text=value,
            row_count=value_counts[value],
            stage=STAGE_BY_KEY.get(build_term_key(value)),
            lead_manager_id=member_index.get(build_key(value)),
        )
        for value in short_values[:MAX_LISTED_VALUE_COUNT]
        if is_categorical and not is_missing_value(value)
    ]
    analysis = ColumnAnalysis(
        label=label,
        examples=[value[:MAX_SHORT_VALUE_LENGTH] for value in list(value_counts)[:EXAMPLE_COUNT]],
        values=values,
        ambiguous_date=ambiguous_date,
        ambiguous_number=ambiguous_number,
    )
    return analysis, ColumnOptions(field=field, date_order=date_order, decimal_mark=decimal_mark)


async def analyze_table(session: DatabaseSession, *, fund_id: UUID, table: Table) -> ImportMapping:
    fund = await session.get_one(Fund, fund_id)
    member_index = await load_member_index(session, fund_id=fund_id)
    value_counts = [
        Counter(filter(None, (row.get_cell(index) for row in table.rows)))
        for index in range(len(table.labels))
    ]
    fields = assign_fields(list(map(match_column, table.labels, value_counts)))
    columns = [
        analyze_column(label, field, counts, member_index)
        for label, field, counts in zip(table.labels, fields, value_counts, strict=True)
    ]
    return ImportMapping(
        analysis=TableAnalysis(
            columns=[analysis for analysis, _ in columns],
            sheet_names=list(table.sheet_names),
            encoding_choices=list(table.encoding_choices),
        ),
        options=ImportOptions(
            columns=[options for _, options in columns],
            stage_by_value={},
            lead_by_value={},
            default_currency=fund.currency,
            default_stage=Stage.NEW,
        ),
    )


def validate_encoding(analysis: TableAnalysis, encoding: CodePage | None) -> None:
    if analysis.encoding_choices and encoding is None:
        readings = (
            f"{choice.examples} in {choice.encoding}" for choice in analysis.encoding_choices
        )
        raise SpreadsheetError(
            f"the file's encoding is ambiguous: its words read {' or '.join(readings)}",
            code="import_ambiguous_encoding",
        )


def validate_column(column: ColumnAnalysis, options: ColumnOptions) -> None:
    if options.field is ImportField.CREATED_AT and column.ambiguous_date and not options.date_order:
        raise SpreadsheetError(
            f"column '{column.label}' is ambiguous: '{column.ambiguous_date}' can be read "
            "with the day or the month first",
            code="import_ambiguous_date",
            details={"column": column.label},
        )
    if options.field in DECIMAL_FIELDS and column.ambiguous_number and not options.decimal_mark:
        raise SpreadsheetError(
            f"column '{column.label}' is ambiguous: '{column.ambiguous_number}' can be read "
            "with a decimal mark or a thousands separator",
            code="import_ambiguous_number",
            details={"column": column.label},
        )


def validate_mapping(mapping: ImportMapping, encoding: CodePage | None) -> None:
    validate_encoding(mapping.analysis, encoding)
    columns = mapping.analysis.columns
    field_counts = Counter(options.field for options in mapping.options.columns)
    if field_counts.total() != len(columns):
        raise SpreadsheetError(
            f"columns must have {len(columns)} entries, got {field_counts.total()}",
            code="validation_failed",
        )
    for field, count in field_counts.items():
        if count > 1 and field not in REPEATABLE_FIELDS:
            raise SpreadsheetError(
                f"field '{field}' must have one column, got {count}", code="validation_failed"
            )
    if ImportField.NAME not in field_counts:
        raise SpreadsheetError(
            f"no company name column among {[column.label for column in columns]}",
            code="import_name_missing",
        )
    for column, options in zip(columns, mapping.options.columns, strict=True):
        validate_column(column, options)

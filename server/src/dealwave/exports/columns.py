"""An application as spreadsheet cells, under the headers that an import recognises."""

from collections import Counter
from collections.abc import Iterable, Mapping
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from dealwave.applications.models import Application
from dealwave.core.models import JsonObject
from dealwave.core.schemas import COUNTRY_NAMES
from dealwave.imports.fields import HEADERS, ImportField
from dealwave.imports.list_cells import format_metric, format_team_member
from dealwave.imports.vocabulary import PASS_REASON_TERMS, STAGE_TERMS
from dealwave.scoring.facts import PRODUCT_STAGE_LABELS, ROUND_LABELS, Metric, TeamMember

CellValue = str | int | float | Decimal | datetime | None
# A label and its occurrence number, because an imported file can repeat a header.
ExtraColumn = tuple[str, int]

EXPORTED_FIELDS = [field for field in HEADERS if field is not ImportField.LOCATION]


def index_extra_fields(extra_fields: list[JsonObject]) -> dict[ExtraColumn, str]:
    label_counts: Counter[str] = Counter()
    value_by_column = {}
    for extra_field in extra_fields:
        label = extra_field["label"]
        label_counts[label] += 1
        value_by_column[label, label_counts[label]] = extra_field["value"]
    return value_by_column


def build_header(extra_columns: Iterable[ExtraColumn]) -> list[CellValue]:
    return [
        *(HEADERS[field][0] for field in EXPORTED_FIELDS),
        *(label for label, _ in extra_columns),
    ]


def build_cell(
    application: Application, field: ImportField, email_by_user_id: Mapping[UUID, str]
) -> CellValue:
    value = getattr(application, "score_total" if field is ImportField.IGNORED else field)
    if value is None:
        return None
    cell: CellValue = value
    match field:
        case ImportField.STAGE:
            cell = STAGE_TERMS[value][0]
        case ImportField.PASS_REASON:
            cell = PASS_REASON_TERMS[value][0]
        case ImportField.ROUND:
            cell = ROUND_LABELS[value]
        case ImportField.PRODUCT_STAGE:
            cell = PRODUCT_STAGE_LABELS[value]
        case ImportField.COUNTRY:
            cell = COUNTRY_NAMES[value]
        case ImportField.LEAD:
            cell = email_by_user_id.get(value)
        case ImportField.TEAM:
            cell = "\n".join(format_team_member(TeamMember.model_validate(item)) for item in value)
        case ImportField.METRICS:
            cell = "\n".join(format_metric(Metric.model_validate(item)) for item in value)
    return cell


def build_row(
    application: Application,
    extra_columns: Iterable[ExtraColumn],
    email_by_user_id: Mapping[UUID, str],
) -> list[CellValue]:
    extra_values = index_extra_fields(application.extra_fields)
    return [
        *(build_cell(application, field, email_by_user_id) for field in EXPORTED_FIELDS),
        *(extra_values.get(column) for column in extra_columns),
    ]

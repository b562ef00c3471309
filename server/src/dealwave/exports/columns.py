"""An application as spreadsheet cells, under the headers that an import recognises."""

from collections import Counter
from collections.abc import Iterable, Mapping
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from dealwave.applications.models import Application
from dealwave.applications.schemas import Assessment
from dealwave.core.models import JsonObject
from dealwave.core.schemas import COUNTRY_NAMES
from dealwave.imports.fields import HEADERS, ImportField
from dealwave.imports.list_cells import (
    format_findings,
    format_metric,
    format_scores,
    format_team_member,
)
from dealwave.imports.vocabulary import PASS_REASON_TERMS, STAGE_TERMS
from dealwave.scoring.facts import PRODUCT_STAGE_LABELS, ROUND_LABELS, Metric, TeamMember

CellValue = str | int | float | Decimal | datetime | None
# A label and its occurrence number, because an imported file can repeat a header.
ExtraColumn = tuple[str, int]

EXPORTED_FIELDS = [
    field for field in HEADERS if field not in (ImportField.LOCATION, ImportField.IGNORED)
]
ASSESSMENT_FIELDS = frozenset(Assessment.model_fields)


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
        *HEADERS[ImportField.IGNORED],
        *(label for label, _ in extra_columns),
    ]


def build_cell(
    source: Application | Assessment, field: ImportField, email_by_user_id: Mapping[UUID, str]
) -> CellValue:
    value = getattr(source, field)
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
        case ImportField.PLATFORM_SCORES:
            cell = format_scores(value)
        case ImportField.PLATFORM_STRENGTHS | ImportField.PLATFORM_RISKS:
            cell = format_findings(value)
    return cell


def build_row(
    application: Application,
    extra_columns: Iterable[ExtraColumn],
    email_by_user_id: Mapping[UUID, str],
) -> list[CellValue]:
    extra_values = index_extra_fields(application.extra_fields)
    assessment = Assessment.model_validate(application.platform_assessment or {})
    return [
        *(
            build_cell(
                assessment if field in ASSESSMENT_FIELDS else application, field, email_by_user_id
            )
            for field in EXPORTED_FIELDS
        ),
        application.score_total,
        str(application.id),
        application.external_id,
        *(extra_values.get(column) for column in extra_columns),
    ]

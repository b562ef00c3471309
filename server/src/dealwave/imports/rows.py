"""Converting one row into a new application."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from dealwave.applications.creation import NewApplication
from dealwave.applications.models import ApplicationSource, Stage
from dealwave.applications.schemas import Assessment, ExtraField
from dealwave.imports.cells import Column, parse_amount_cell, parse_cell
from dealwave.imports.fields import AMOUNT_FIELDS, ImportField, parse_header
from dealwave.imports.schemas import CellProblem, ImportOptions
from dealwave.imports.table import Row
from dealwave.imports.text import is_missing_value
from dealwave.imports.vocabulary import split_location
from dealwave.scoring.facts import ApplicationFacts

# Read last and in this order: amounts need the currency, and a pass reason needs the stage.
DEPENDENT_FIELDS = (*AMOUNT_FIELDS, ImportField.PASS_REASON)
FACT_NAMES = set(ApplicationFacts.model_fields)
ASSESSMENT_NAMES = set(Assessment.model_fields)


@dataclass
class RowDraft:
    """`values` is keyed by `ImportField` values."""

    values: dict[str, Any]
    extra_fields: list[ExtraField] = field(default_factory=list)
    problems: list[CellProblem] = field(default_factory=list)

    def build_request(self, import_id: UUID | None) -> NewApplication:
        values = dict(self.values)
        if location := values.pop(ImportField.LOCATION, None):
            city, country = split_location(location)
            values = {"city": city, "country": country} | values
        facts = {name: values.pop(name) for name in values.keys() & FACT_NAMES}
        assessment = {name: values.pop(name) for name in values.keys() & ASSESSMENT_NAMES}
        return NewApplication(
            facts=ApplicationFacts.model_validate(facts),
            source=ApplicationSource.IMPORT,
            extra_fields=self.extra_fields,
            import_id=import_id,
            platform_assessment=Assessment.model_validate(assessment) if assessment else None,
            **values,
        )


def get_reading_order(column: Column) -> int:
    column_field = column.options.field
    return DEPENDENT_FIELDS.index(column_field) if column_field in DEPENDENT_FIELDS else -1


class RowReader:
    def __init__(
        self, labels: list[str], options: ImportOptions, member_index: Mapping[str, UUID]
    ) -> None:
        self._options = options
        self._member_index = member_index
        columns = [
            Column(index, label, parse_header(label), options.columns[index])
            for index, label in enumerate(labels)
        ]
        column_by_field = {column.options.field: column for column in columns}
        self.name_column = column_by_field[ImportField.NAME]
        self._has_city_column = ImportField.CITY in column_by_field
        self._columns = [
            column
            for column in sorted(columns, key=get_reading_order)
            if column.options.field not in (ImportField.NAME, ImportField.IGNORED)
        ]

    def read_row(self, row: Row, name: str) -> RowDraft:
        currency, stage = self._options.default_currency, self._options.default_stage
        draft = RowDraft({"name": name, "currency": currency, "stage": stage})
        for column in self._columns:
            if text := row.get_cell(column.index):
                self._read_cell(draft, column, text)
        return draft

    def _read_cell(self, draft: RowDraft, column: Column, text: str) -> None:
        """Store the cell's value or, where the field cannot hold it, its text as an extra field."""
        column_field = column.options.field
        if column_field is not ImportField.EXTRA and is_missing_value(text):
            return
        try:
            value = self._parse_value(draft, column, text)
        except ValueError as error:
            value = None
            draft.problems.append(CellProblem(column=column.label, value=text, message=str(error)))
        if value is not None:
            draft.values[column_field.value] = value
        if value is None or (column_field is ImportField.LOCATION and self._has_city_column):
            draft.extra_fields.append(ExtraField(label=column.label, value=text))

    def _parse_value(self, draft: RowDraft, column: Column, text: str) -> object:
        column_field = column.options.field
        if column_field is ImportField.EXTRA:
            return None
        if column_field is ImportField.PASS_REASON and draft.values["stage"] is not Stage.PASSED:
            return None
        if column_field not in AMOUNT_FIELDS:
            return parse_cell(text, column, self._options, self._member_index)

        # An application has one currency, which its first amount sets.
        currency = draft.values["currency"]
        amount = parse_amount_cell(text, column, currency)
        if amount.currency != currency and not draft.values.keys().isdisjoint(AMOUNT_FIELDS):
            raise ValueError(f"The other amounts in this row are in {currency}.")
        draft.values["currency"] = amount.currency
        return amount.value

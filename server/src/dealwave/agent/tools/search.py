"""Listing and ranking applications."""

from dealwave.agent.answers.blocks import Cell, Table
from dealwave.agent.plans.calls import SearchCall
from dealwave.agent.plans.fields import ColumnField, FlagField, NumberField, TextField
from dealwave.agent.plans.regions import expand_regions
from dealwave.agent.plans.selection import Condition, TextCondition, list_condition_fields
from dealwave.agent.tools.context import (
    ToolContext,
    ToolResult,
    build_application_link,
    build_empty_result,
    build_table_result,
)
from dealwave.agent.tools.labels import get_field_label
from dealwave.agent.tools.observations import list_observations
from dealwave.agent.tools.query import NO_MATCH_MESSAGE, ApplicationQuery

# With the name, this many columns fit a phone without scrolling.
MIN_COLUMN_COUNT = 3
DEFAULT_COLUMNS = (TextField.STAGE, TextField.SECTOR, NumberField.ASK, TextField.ROUND)
IDENTITY_FIELDS = (TextField.ID, TextField.NAME)


def has_single_value(condition: Condition) -> bool:
    return (
        isinstance(condition, TextCondition)
        and not condition.is_negated
        and len(expand_regions(condition.values)) == 1
    )


def choose_columns(call: SearchCall) -> list[ColumnField]:
    """Show what was asked for, sorted by and filtered on, except values that all rows share."""
    conditions, order = call.selection.conditions, call.selection.order
    constant_fields = [
        field
        for item in conditions
        if has_single_value(item)
        for field in list_condition_fields(item)
    ]
    filtered_fields = [
        field
        for condition in conditions
        for field in list_condition_fields(condition)
        if not isinstance(field, FlagField) and field not in constant_fields
    ]
    fields = [*call.columns, *([order.field] if order else []), *filtered_fields, NumberField.SCORE]
    columns = [field for field in dict.fromkeys(fields) if field not in IDENTITY_FIELDS]
    padding = [field for field in DEFAULT_COLUMNS if field not in (*columns, *constant_fields)]
    return [*columns, *padding][: max(len(columns), MIN_COLUMN_COUNT)]


async def search_applications(
    context: ToolContext, call: SearchCall, query: ApplicationQuery
) -> ToolResult:
    columns = choose_columns(call)
    statement = query.select_matches().add_columns(*query.expressions.build_columns(columns))
    rows, match_count = await context.fetch_rows(statement, call.selection.limit)
    filters = query.labels if query.filters else ["All applications", *query.labels]
    if not rows:
        return build_empty_result(filters, NO_MATCH_MESSAGE)

    table_rows: list[list[Cell]] = []
    for application, *values in rows:
        cells = [
            query.format_value(field, value, application.currency)
            for field, value in zip(columns, values, strict=True)
        ]
        table_rows.append([build_application_link(application.id, application.name), *cells])
    applications = [row.Application for row in rows]
    return build_table_result(
        Table(["Startup", *map(get_field_label, columns)], table_rows),
        filters=filters,
        match_count=match_count,
        observations=list_observations(applications),
        application_ids=[application.id for application in applications],
    )

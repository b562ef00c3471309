"""Counts, averages, medians and totals, overall or by group."""

from collections.abc import Sequence
from decimal import Decimal

from sqlalchemy import Subquery, func, select

from dealwave.agent.answers.blocks import Caption, Paragraph, Table
from dealwave.agent.plans.calls import AggregateCall, Measure, Statistic
from dealwave.agent.plans.fields import MONEY_FIELDS, ColumnField, TextField
from dealwave.agent.tools.context import (
    ToolContext,
    ToolResult,
    build_empty_result,
    build_table_result,
)
from dealwave.agent.tools.expressions import Expression
from dealwave.agent.tools.labels import get_field_label
from dealwave.agent.tools.query import NO_MATCH_MESSAGE, ApplicationQuery
from dealwave.applications.models import Application, Stage
from dealwave.scoring.criterion import format_count

CHRONOLOGICAL_GROUPS = (TextField.MONTH, TextField.WEEK)


def get_measure_label(measure: Measure) -> str:
    return f"{measure.statistic} {get_field_label(measure.field)}".capitalize()


def build_statistic(measure: Measure, values: Subquery) -> Expression:
    value = values.c[measure.field]
    if measure.statistic is Statistic.MEDIAN:
        return func.percentile_cont(0.5).within_group(value)
    return func.avg(value) if measure.statistic is Statistic.AVERAGE else func.sum(value)


def select_values(call: AggregateCall, query: ApplicationQuery) -> Subquery:
    """Select one row per application, with a column named after each field that `call` uses."""
    fields: set[ColumnField] = {
        call.group_by or TextField.ID,
        *(measure.field for measure in call.measures),
    }
    columns: list[Expression] = [
        query.expressions.build_comparable_value(field).label(field) for field in fields
    ]
    statement = select(*columns).select_from(Application)
    if call.group_by is TextField.PASS_REASON:
        statement = statement.where(Application.stage == Stage.PASSED)
    return statement.where(Application.id.in_(query.select_ids())).subquery()


def format_figures(
    call: AggregateCall, query: ApplicationQuery, figures: Sequence[Decimal | None]
) -> list[str]:
    """Format a count followed by one figure per measure."""
    count, *statistics = figures
    return [f"{count:,}"] + [
        query.format_value(measure.field, figure and round(figure, 1), query.user.currency)
        for measure, figure in zip(call.measures, statistics, strict=True)
    ]


def list_filters(call: AggregateCall, query: ApplicationQuery) -> list[str]:
    default_label = "Passed" if call.group_by is TextField.PASS_REASON else "All applications"
    filters = query.labels or [default_label]
    if call.selection.limit:
        filters.append(f"first {call.selection.limit}")
    if any(measure.field in MONEY_FIELDS for measure in call.measures):
        filters.append(f"amounts in {query.user.currency}")
    return filters


async def count_values(
    context: ToolContext, call: AggregateCall, values: Subquery
) -> tuple[int, list[str]]:
    """Return the number of applications, and a note for each measure that leaves some out."""
    value_counts = [func.count(values.c[measure.field]) for measure in call.measures]
    statement = select(func.count(), *value_counts).select_from(values)
    total_count, *counts = (await context.session.execute(statement)).one()
    return total_count, [
        f"{get_measure_label(measure)} leaves out "
        f"{format_count(total_count - count, 'application')} without that figure."
        for measure, count in zip(call.measures, counts, strict=True)
        if count < total_count
    ]


async def aggregate_applications(
    context: ToolContext, call: AggregateCall, query: ApplicationQuery
) -> ToolResult:
    values, filters = select_values(call, query), list_filters(call, query)
    total_count, notes = await count_values(context, call, values)
    if total_count == 0:
        return build_empty_result(filters, NO_MATCH_MESSAGE)

    total_text = format_count(total_count, "application")
    headers = ["Applications", *map(get_measure_label, call.measures)]
    figures = [func.count(), *(build_statistic(measure, values) for measure in call.measures)]
    if call.group_by is None:
        row = (await context.session.execute(select(*figures).select_from(values))).one()
        table = Table(headers, [format_figures(call, query, row)])
        answer = table if call.measures else Paragraph(f"{total_text}.")
        return ToolResult(
            outcome=total_text, blocks=[Caption(filters), answer], observations=notes, has_data=True
        )

    group = values.c[call.group_by]
    ranked_figure = figures[1 if call.measures else 0]
    key = group if call.group_by in CHRONOLOGICAL_GROUPS else ranked_figure
    order = key.desc() if call.is_descending else key.asc()
    statement = select(group, *figures).group_by(group).order_by(order.nulls_last(), group)
    rows, group_count = await context.fetch_rows(statement, call.group_limit)
    table_rows = [
        [
            query.format_value(call.group_by, value, query.user.currency) if value else "None",
            *format_figures(call, query, group_figures),
        ]
        for value, *group_figures in rows
    ]
    group_label = get_field_label(call.group_by)
    return build_table_result(
        Table([group_label, *headers], table_rows),
        filters=[*filters, f"by {group_label.lower()}"],
        match_count=group_count,
        observations=[f"That is {total_text} in all.", *notes],
        application_ids=[],
    )

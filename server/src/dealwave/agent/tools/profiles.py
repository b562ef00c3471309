"""Describing one startup and comparing several."""

from dealwave.agent.answers.blocks import Block, BulletList, Caption, Heading, Paragraph, Table
from dealwave.agent.answers.formatting import MISSING_VALUE
from dealwave.agent.plans.calls import DescribeCall
from dealwave.agent.plans.fields import CATEGORY_FIELDS, ColumnField, NumberField, TextField
from dealwave.agent.tools.context import (
    ToolContext,
    ToolResult,
    build_application_link,
    build_empty_result,
    describe_count,
)
from dealwave.agent.tools.labels import get_field_label
from dealwave.agent.tools.observations import list_observations
from dealwave.agent.tools.query import NO_MATCH_MESSAGE, ApplicationQuery
from dealwave.applications.models import Application

MAX_COMPARED_COUNT = 6
PROFILE_FIELDS: list[ColumnField] = [
    NumberField.SCORE,
    TextField.STAGE,
    TextField.PASS_REASON,
    TextField.LEAD,
    TextField.SECTOR,
    TextField.ROUND,
    TextField.COUNTRY,
    NumberField.ASK,
    NumberField.REVENUE,
    NumberField.GROWTH,
    NumberField.CUSTOMERS,
    NumberField.RUNWAY,
    *CATEGORY_FIELDS,
]


def build_profile(application: Application, fact_rows: list[list[str]]) -> list[Block]:
    return [
        Heading(build_application_link(application.id, application.name)),
        Paragraph(application.summary),
        BulletList("Strengths", application.strengths),
        BulletList("Risks", application.risks),
        Table(["Fact", "Value"], fact_rows[: -len(CATEGORY_FIELDS)]),
    ]


def list_findings(applications: list[Application]) -> list[Block]:
    strengths = [f"{item.name}: {item.strengths[0]}" for item in applications if item.strengths]
    risks = [f"{item.name}: {item.risks[0]}" for item in applications if item.risks]
    return [BulletList("Main strengths", strengths), BulletList("Main risks", risks)]


async def describe_applications(
    context: ToolContext, call: DescribeCall, query: ApplicationQuery
) -> ToolResult:
    columns = query.expressions.build_columns(PROFILE_FIELDS)
    limit = min(call.selection.limit or MAX_COMPARED_COUNT, MAX_COMPARED_COUNT)
    rows, match_count = await context.fetch_rows(
        query.select_matches().add_columns(*columns), limit
    )
    if not rows:
        return build_empty_result(query.labels, NO_MATCH_MESSAGE)

    fact_rows = []
    for index, field in enumerate(PROFILE_FIELDS, start=1):
        cells = [query.format_value(field, row[index], row.Application.currency) for row in rows]
        if set(cells) != {MISSING_VALUE}:
            fact_rows.append([get_field_label(field), *cells])
    applications = [row.Application for row in rows]
    links = [build_application_link(item.id, item.name) for item in applications]
    blocks = (
        build_profile(applications[0], fact_rows)
        if len(applications) == 1
        else [Table(["Fact", *links], fact_rows), *list_findings(applications)]
    )
    return ToolResult(
        outcome=f"{match_count:,} found",
        blocks=[Caption([*query.labels, describe_count(len(rows), match_count)]), *blocks],
        observations=list_observations(applications),
        application_ids=[application.id for application in applications],
        has_data=True,
    )

"""The directors' analytics."""

from dealwave.agent.answers.blocks import Caption, Paragraph, Table
from dealwave.agent.answers.formatting import MISSING_VALUE
from dealwave.agent.plans.calls import AnalyticsCall
from dealwave.agent.tools.context import ToolContext, ToolResult
from dealwave.agent.tools.labels import STAGE_LABELS
from dealwave.agent.tools.query import ApplicationQuery
from dealwave.analytics.schemas import Analytics
from dealwave.analytics.service import get_analytics
from dealwave.core.errors import ForbiddenError
from dealwave.scoring.criterion import format_count


def list_trends(analytics: Analytics) -> list[str]:
    current = analytics.current
    trends = [
        f"{format_count(current.application_count, 'application')} arrived, against "
        f"{analytics.previous.application_count:,} in the period before."
    ]
    if current.average_score is not None:
        trends.append(f"The average score is {current.average_score}.")
    if current.median_decision_hours is not None:
        hours = format_count(round(current.median_decision_hours), "hour")
        trends.append(f"The median time to a first decision is {hours}.")
    return trends


def build_refusal(message: str) -> ToolResult:
    return ToolResult(
        outcome="not available",
        blocks=[Paragraph(message)],
        suggestions=["How many applications are in each stage?"],
    )


async def read_analytics(
    context: ToolContext, call: AnalyticsCall, query: ApplicationQuery
) -> ToolResult:
    try:
        analytics = await get_analytics(context.session, user=context.user, days=call.days)
    except ForbiddenError:
        return build_refusal("Analytics are available to directors only.")
    if query.labels:
        filters = ", ".join(query.labels)
        return build_refusal(f"Analytics cover the whole fund, so I cannot apply “{filters}”.")

    rows = [
        [
            STAGE_LABELS[step.stage],
            f"{step.count:,}",
            MISSING_VALUE if step.conversion_percent is None else f"{step.conversion_percent}%",
        ]
        for step in analytics.current.funnel
    ]
    return ToolResult(
        outcome=format_count(analytics.current.application_count, "application"),
        blocks=[
            Caption([f"Applied in the last {format_count(call.days, 'day')}"]),
            Table(["Stage", "Reached", "Conversion"], rows),
        ],
        observations=list_trends(analytics),
        has_data=True,
    )

"""Explaining a score from the rubric's criteria and evidence."""

from dealwave.agent.answers.blocks import Block, Caption, Heading, Paragraph, Table
from dealwave.agent.answers.formatting import MISSING_VALUE
from dealwave.agent.plans.calls import ExplainScoreCall
from dealwave.agent.tools.context import (
    ToolContext,
    ToolResult,
    build_application_link,
    build_empty_result,
    describe_count,
)
from dealwave.agent.tools.labels import CATEGORY_LABELS
from dealwave.agent.tools.query import NO_MATCH_MESSAGE, ApplicationQuery
from dealwave.applications.detail import get_application_detail
from dealwave.applications.models import AssessmentSource
from dealwave.applications.schemas import ApplicationDetail, CategoryExplanation
from dealwave.scoring.criterion import NOT_PROVIDED, Category

MAX_EXPLAINED_COUNT = 3


def describe_largest_gap(explanation: CategoryExplanation) -> str:
    if not explanation.is_provided:
        return NOT_PROVIDED
    gaps = [(item.max_points - item.points, item.label) for item in explanation.criteria]
    missing_points, label = max(gaps, default=(0, ""))
    return f"{label} (−{missing_points})" if missing_points else MISSING_VALUE


def explain_total(detail: ApplicationDetail) -> list[Block]:
    is_from_platform = detail.score_source is AssessmentSource.PLATFORM
    origin = "as supplied by the platform" if is_from_platform else "the mean of six categories"
    rows = [
        [CATEGORY_LABELS[item.category], str(item.score), describe_largest_gap(item)]
        for item in detail.explanation
    ]
    return [
        Paragraph(f"It scores {detail.score_total}, {origin}."),
        Table(["Category", "Score", "Largest gap"], rows),
    ]


def explain_category(detail: ApplicationDetail, category: Category) -> list[Block]:
    explanation = next(item for item in detail.explanation if item.category is category)
    origin = "" if explanation.criteria else ", as supplied by the platform"
    rows = [
        [item.label, f"{item.points} of {item.max_points}", item.evidence]
        for item in explanation.criteria
    ]
    return [
        Paragraph(f"Its {CATEGORY_LABELS[category].lower()} score is {explanation.score}{origin}."),
        Table(["Criterion", "Points", "Evidence"], rows),
    ]


def describe_range(detail: ApplicationDetail) -> str:
    weakest, *_, strongest = sorted(detail.explanation, key=lambda item: item.score)
    if weakest.score == strongest.score:
        return f"{detail.name} scores {weakest.score} in every category."
    high, low = (
        f"{CATEGORY_LABELS[item.category].lower()} ({item.score})" for item in (strongest, weakest)
    )
    return f"{detail.name} is strongest on {high} and weakest on {low}."


async def explain_scores(
    context: ToolContext, call: ExplainScoreCall, query: ApplicationQuery
) -> ToolResult:
    limit = min(call.selection.limit or MAX_EXPLAINED_COUNT, MAX_EXPLAINED_COUNT)
    rows, match_count = await context.fetch_rows(query.select_matches(), limit)
    if not rows:
        return build_empty_result(query.labels, NO_MATCH_MESSAGE)

    details = [
        await get_application_detail(context.session, user=context.user, application_id=item.id)
        for (item,) in rows
    ]
    blocks: list[Block] = [Caption([*query.labels, describe_count(len(rows), match_count)])]
    for detail in details:
        blocks.append(Heading(build_application_link(detail.id, detail.name)))
        blocks += (
            explain_category(detail, call.category) if call.category else explain_total(detail)
        )
    return ToolResult(
        outcome=f"{len(details)} explained",
        blocks=blocks,
        observations=[describe_range(detail) for detail in details],
        application_ids=[detail.id for detail in details],
        has_data=True,
    )

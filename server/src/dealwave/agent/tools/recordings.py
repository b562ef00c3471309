"""Reading the summaries of recorded meetings."""

from dealwave.agent.answers.blocks import Block, BulletList, Caption, Heading, Link
from dealwave.agent.answers.formatting import format_day, format_period, join_words
from dealwave.agent.plans.calls import RecordingsCall
from dealwave.agent.tools.context import ToolContext, ToolResult, build_empty_result, describe_count
from dealwave.agent.tools.names import describe_member, resolve_member
from dealwave.agent.tools.query import ApplicationQuery
from dealwave.recordings.models import Recording
from dealwave.recordings.summaries import RecordingSummary, select_summarized_recordings

MAX_RECORDING_COUNT = 5


def describe_recording(context: ToolContext, recording: Recording) -> list[Block]:
    summary = RecordingSummary.model_validate(recording.summary)
    day = format_day(recording.started_at.astimezone(context.zone))
    return [
        Heading(Link(recording.title, f"recordings/{recording.id}")),
        Caption([day, "from a draft transcript"] if recording.is_draft else [day]),
        BulletList("Key points", [point.text for point in summary.key_points]),
        BulletList("Next steps", [step.text for step in summary.next_steps]),
    ]


async def list_recordings(
    context: ToolContext, call: RecordingsCall, query: ApplicationQuery
) -> ToolResult:
    statement = (
        select_summarized_recordings(context.user)
        .where(query.restrict_rows(Recording.application_id))
        .order_by(Recording.started_at.desc(), Recording.id)
    )
    filters = ["Recorded meetings", *query.labels]
    if call.period:
        statement = statement.where(
            context.build_period_condition(Recording.started_at, call.period)
        )
        filters.append(format_period(call.period))
    if authors := [await resolve_member(context, name) for name in call.authors]:
        statement = statement.where(Recording.author_id.in_(author.id for author in authors))
        filters.append(
            f"by {join_words([describe_member(context, item) for item in authors], 'or')}"
        )
    rows, match_count = await context.fetch_rows(
        statement, min(call.limit or MAX_RECORDING_COUNT, MAX_RECORDING_COUNT)
    )
    if not rows:
        return build_empty_result(filters, "No meeting summaries match.")

    recordings = [recording for (recording,) in rows]
    summaries = [block for item in recordings for block in describe_recording(context, item)]
    return ToolResult(
        outcome=f"{match_count:,} found",
        blocks=[Caption([*filters, describe_count(len(rows), match_count)]), *summaries],
        application_ids=[item.application_id for item in recordings if item.application_id],
        has_data=True,
    )

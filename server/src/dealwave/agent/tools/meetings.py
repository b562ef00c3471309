"""Reading the fund's calendar."""

from sqlalchemy import and_

from dealwave.agent.answers.blocks import Cell, Link, Table
from dealwave.agent.answers.formatting import MISSING_VALUE, format_period, join_words
from dealwave.agent.plans.calls import MeetingsCall
from dealwave.agent.tools.context import (
    ToolContext,
    ToolResult,
    build_application_link,
    build_empty_result,
    build_table_result,
)
from dealwave.agent.tools.names import describe_member, resolve_member
from dealwave.agent.tools.observations import MAX_OBSERVATION_COUNT
from dealwave.agent.tools.query import ApplicationQuery
from dealwave.applications.models import Application
from dealwave.applications.scope import build_visibility_condition
from dealwave.core.clock import get_current_time
from dealwave.meetings.models import Meeting
from dealwave.meetings.scope import build_ends_after_condition, select_visible_meetings


def build_row(
    context: ToolContext, meeting: Meeting, application: Application | None
) -> list[Cell]:
    start_at = meeting.start_at.astimezone(context.zone)
    return [
        Link(meeting.title, f"meetings/{meeting.id}"),
        f"{start_at:%a} {start_at.day} {start_at:%b, %H:%M}",
        build_application_link(application.id, application.name) if application else MISSING_VALUE,
    ]


async def list_meetings(
    context: ToolContext, call: MeetingsCall, query: ApplicationQuery
) -> ToolResult:
    if call.period:
        is_in_period = context.build_period_condition(Meeting.start_at, call.period)
        filters = [format_period(call.period)]
    elif call.is_past:
        is_in_period, filters = Meeting.start_at < get_current_time(), ["Past meetings"]
    else:
        is_in_period, filters = build_ends_after_condition(get_current_time()), ["Upcoming"]
    attendees = [await resolve_member(context, name) for name in call.attendees]
    if attendees:
        filters.append(f"with {join_words([describe_member(context, item) for item in attendees])}")
    filters += query.labels

    is_linked = Application.id == Meeting.application_id
    statement = (
        select_visible_meetings(context.user)
        .add_columns(Application)
        .outerjoin(Application, and_(is_linked, build_visibility_condition(context.user)))
        .where(is_in_period, query.restrict_rows(Meeting.application_id))
        .where(Meeting.attendee_ids.contains([attendee.id for attendee in attendees]))
        .order_by(Meeting.start_at.desc() if call.is_past else Meeting.start_at, Meeting.id)
    )
    rows, match_count = await context.fetch_rows(statement, call.limit)
    if not rows:
        return build_empty_result(filters, "No meetings match.")

    applications = list(dict.fromkeys(row.Application for row in rows if row.Application))
    observations = [
        f"{application.name} has yet to send “{application.open_request_name}”."
        for application in applications
        if application.open_request_name
    ]
    return build_table_result(
        Table(["Meeting", "When", "Startup"], [build_row(context, *row) for row in rows]),
        filters=[*filters, f"{context.user.time_zone.replace('_', ' ')} time"],
        match_count=match_count,
        observations=observations[:MAX_OBSERVATION_COUNT],
        application_ids=[application.id for application in applications],
    )

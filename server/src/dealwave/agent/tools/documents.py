"""Listing document requests that are not accepted yet."""

from datetime import date

from dealwave.agent.answers.blocks import Cell, Table
from dealwave.agent.answers.formatting import format_day
from dealwave.agent.plans.calls import DocumentRequestsCall
from dealwave.agent.tools.context import (
    ToolContext,
    ToolResult,
    build_application_link,
    build_empty_result,
    build_table_result,
    get_local_date,
)
from dealwave.agent.tools.query import ApplicationQuery
from dealwave.applications.models import Application
from dealwave.documents.models import DocumentRequest, DocumentStatus
from dealwave.documents.scope import select_visible_requests


def describe_status(request: DocumentRequest, today: date) -> str:
    if request.status is DocumentStatus.UPLOADED:
        return "To review"
    return "Overdue" if request.due_date and request.due_date < today else "Requested"


async def list_document_requests(
    context: ToolContext, call: DocumentRequestsCall, query: ApplicationQuery
) -> ToolResult:
    today = get_local_date(context.user)
    is_requested = DocumentRequest.status == DocumentStatus.REQUESTED
    has_status, status_label = {
        "open": (DocumentRequest.status != DocumentStatus.ACCEPTED, "Not accepted yet"),
        "requested": (is_requested, "Not uploaded yet"),
        "overdue": (is_requested & (DocumentRequest.due_date < today), "Overdue"),
        "uploaded": (DocumentRequest.status == DocumentStatus.UPLOADED, "Uploaded, to review"),
    }[call.status]
    statement = (
        select_visible_requests(context.user)
        .add_columns(Application.name)
        .where(has_status, query.restrict_rows(DocumentRequest.application_id))
        .order_by(DocumentRequest.created_at, DocumentRequest.id)
    )
    rows, match_count = await context.fetch_rows(statement)
    filters = [status_label, *query.labels]
    if not rows:
        return build_empty_result(filters, "No document requests match.")

    table_rows: list[list[Cell]] = [
        [build_application_link(item.application_id, name), item.name, describe_status(item, today)]
        for item, name in rows
    ]
    oldest, startup_name = rows[0]
    requested_on = format_day(oldest.created_at.astimezone(context.zone))
    return build_table_result(
        Table(["Startup", "Document", "Status"], table_rows),
        filters=filters,
        match_count=match_count,
        observations=[f"{startup_name} was asked for “{oldest.name}” on {requested_on}."],
        application_ids=[request.application_id for request, _ in rows],
    )

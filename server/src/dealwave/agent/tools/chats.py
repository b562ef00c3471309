"""Listing founder chats by who owes a reply."""

from sqlalchemy import exists

from dealwave.agent.answers.blocks import Cell, Link, Table
from dealwave.agent.answers.formatting import format_day
from dealwave.agent.plans.calls import ChatsCall
from dealwave.agent.tools.context import (
    ToolContext,
    ToolResult,
    build_application_link,
    build_empty_result,
    build_table_result,
)
from dealwave.agent.tools.query import ApplicationQuery
from dealwave.applications.models import Application
from dealwave.chats.models import ChatThread, Message, UnreadMessage
from dealwave.chats.read_state import build_recipient_condition
from dealwave.chats.threads import select_summaries
from dealwave.core.text import truncate_text

MAX_PREVIEW_LENGTH = 60


def build_chat_link(message: Message) -> Link:
    preview = truncate_text(message.body, MAX_PREVIEW_LENGTH) or "Voice note"
    return Link(preview, f"chats/{message.application_id}")


async def list_chats(context: ToolContext, call: ChatsCall, query: ApplicationQuery) -> ToolResult:
    is_unread = exists().where(
        UnreadMessage.application_id == Application.id, build_recipient_condition(context.user)
    )
    has_status, status_label = {
        "awaiting_reply": (Message.is_from_founder.is_(True), "A founder wrote last"),
        "awaiting_founder": (Message.is_from_founder.is_(False), "The fund wrote last"),
        "unread": (is_unread.is_(True), "Unread"),
        "any": (Message.id.is_not(None), "All chats"),
    }[call.status]
    statement = (
        select_summaries(context.user)
        .where(has_status, query.restrict_rows(Application.id))
        .order_by(ChatThread.last_message_at, Application.id)
    )
    rows, match_count = await context.fetch_rows(statement)
    filters = [status_label, *query.labels]
    if not rows:
        return build_empty_result(filters, "No chats match.")

    table_rows: list[list[Cell]] = [
        [build_application_link(row.id, row.name), build_chat_link(row.Message)] for row in rows
    ]
    waiting_since = format_day(rows[0].last_message_at.astimezone(context.zone))
    observation = f"The chat with {rows[0].name} has been waiting since {waiting_since}."
    return build_table_result(
        Table(["Startup", "Last message"], table_rows),
        filters=filters,
        match_count=match_count,
        observations=[] if call.status == "any" else [observation],
        application_ids=[row.id for row in rows],
    )

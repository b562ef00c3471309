"""The tool behind each kind of call."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import Any

from dealwave.agent.tools.aggregate import aggregate_applications
from dealwave.agent.tools.analytics import read_analytics
from dealwave.agent.tools.chats import list_chats
from dealwave.agent.tools.context import ToolContext, ToolResult
from dealwave.agent.tools.documents import list_document_requests
from dealwave.agent.tools.meetings import list_meetings
from dealwave.agent.tools.profiles import describe_applications
from dealwave.agent.tools.proposals import (
    propose_document_requests,
    propose_leads,
    propose_stage_moves,
)
from dealwave.agent.tools.query import ApplicationQuery
from dealwave.agent.tools.recordings import list_recordings
from dealwave.agent.tools.scores import explain_scores
from dealwave.agent.tools.search import search_applications


@dataclass(frozen=True)
class Tool:
    step_text: str
    execute_call: Callable[[ToolContext, Any, ApplicationQuery], Awaitable[ToolResult]]


TOOLS = {
    "search_applications": Tool("Search applications", search_applications),
    "aggregate_applications": Tool("Work out the figures", aggregate_applications),
    "describe_applications": Tool("Read facts, strengths and risks", describe_applications),
    "explain_score": Tool("Read the score’s evidence", explain_scores),
    "list_meetings": Tool("Read the calendar", list_meetings),
    "list_recordings": Tool("Read meeting summaries", list_recordings),
    "list_document_requests": Tool("Check document requests", list_document_requests),
    "list_chats": Tool("Check founder chats", list_chats),
    "get_analytics": Tool("Read the fund’s analytics", read_analytics),
    "move_stage": Tool("Prepare the move", propose_stage_moves),
    "set_lead": Tool("Prepare the change of lead", propose_leads),
    "request_document": Tool("Prepare the request", propose_document_requests),
}

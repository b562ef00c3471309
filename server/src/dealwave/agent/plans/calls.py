"""The typed plan that either planner produces. The docstrings are part of the model's schema."""

from enum import StrEnum, auto
from typing import Annotated, Literal

from pydantic import ConfigDict, Field, StringConstraints

from dealwave.agent.plans.fields import ColumnField, NumberField, TextField
from dealwave.agent.plans.selection import Period, PlanModel, RowLimit, Selection
from dealwave.applications.models import Stage
from dealwave.core.models import JsonObject
from dealwave.core.schemas import Name
from dealwave.scoring.criterion import Category

MAX_THREAD_COUNT = 5
MAX_SUGGESTION_COUNT = 5
MAX_SENTENCE_LENGTH = 1000
MAX_ANALYTICS_DAYS = 366

Sentence = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_SENTENCE_LENGTH)
]


def require_tool_name(schema: JsonObject) -> None:
    """Make a model write `tool` first, although Python callers get it as a default."""
    schema["properties"] = {"tool": schema["properties"]["tool"], **schema["properties"]}
    schema["required"] = ["tool", *schema.get("required", [])]


class BaseCall(PlanModel):
    model_config = ConfigDict(json_schema_extra=require_tool_name)

    selection: Selection = Selection()


class SearchCall(BaseCall):
    """List or rank applications. `columns` adds fields that the user asks to see."""

    tool: Literal["search_applications"] = "search_applications"
    columns: list[ColumnField] = Field(default=[], max_length=10)


class Statistic(StrEnum):
    AVERAGE = auto()
    MEDIAN = auto()
    TOTAL = auto()


class Measure(PlanModel):
    statistic: Statistic
    field: NumberField


class AggregateCall(BaseCall):
    """Count applications and compute `measures`, overall or for each value of `group_by`."""

    tool: Literal["aggregate_applications"] = "aggregate_applications"
    measures: list[Measure] = Field(default=[], max_length=6)
    group_by: TextField | None = None
    is_descending: bool = True
    group_limit: RowLimit | None = None


class DescribeCall(BaseCall):
    """Describe one startup, or compare several side by side."""

    tool: Literal["describe_applications"] = "describe_applications"


class ExplainScoreCall(BaseCall):
    """Show where a startup's score, or one category of it, comes from."""

    tool: Literal["explain_score"] = "explain_score"
    category: Category | None = None


class MeetingsCall(BaseCall):
    """List meetings in `period`; without one, upcoming meetings or with `is_past` earlier ones."""

    tool: Literal["list_meetings"] = "list_meetings"
    period: Period | None = None
    is_past: bool = False
    attendees: list[Name] = Field(default=[], max_length=10)
    limit: RowLimit | None = None


class RecordingsCall(BaseCall):
    """Read the summaries of recorded meetings, newest first."""

    tool: Literal["list_recordings"] = "list_recordings"
    period: Period | None = None
    authors: list[Name] = Field(default=[], max_length=10)
    limit: RowLimit | None = None


class DocumentRequestsCall(BaseCall):
    """List document requests. `open` ones are not accepted yet; `uploaded` ones await review."""

    tool: Literal["list_document_requests"] = "list_document_requests"
    status: Literal["open", "requested", "overdue", "uploaded"] = "open"


class ChatsCall(BaseCall):
    """List founder chats. In `awaiting_reply` chats a founder wrote last."""

    tool: Literal["list_chats"] = "list_chats"
    status: Literal["awaiting_reply", "awaiting_founder", "unread", "any"] = "awaiting_reply"


class AnalyticsCall(BaseCall):
    """The whole fund's funnel over the last `days`, for directors. It takes no selection."""

    tool: Literal["get_analytics"] = "get_analytics"
    days: int = Field(default=30, ge=1, le=MAX_ANALYTICS_DAYS)


class MoveStageCall(BaseCall):
    """Propose moving the selected applications to `stage`."""

    tool: Literal["move_stage"] = "move_stage"
    stage: Stage


class SetLeadCall(BaseCall):
    """Propose a member as the lead of the selected applications; null removes the lead."""

    tool: Literal["set_lead"] = "set_lead"
    lead: Name | None


class RequestDocumentCall(BaseCall):
    """Propose asking the founders of the selected applications for a document."""

    tool: Literal["request_document"] = "request_document"
    document_name: Name


WriteCall = MoveStageCall | SetLeadCall | RequestDocumentCall
ToolCall = Annotated[
    SearchCall
    | AggregateCall
    | DescribeCall
    | ExplainScoreCall
    | MeetingsCall
    | RecordingsCall
    | DocumentRequestsCall
    | ChatsCall
    | AnalyticsCall
    | WriteCall,
    Field(discriminator="tool"),
]


class ThreadPlan(PlanModel):
    """One independent part of the request. Threads run concurrently, their calls in order."""

    title: Name
    calls: list[ToolCall] = Field(min_length=1, max_length=4)


class Plan(PlanModel):
    """Either `threads`, or a `reply` with `suggestions` when the tools cannot serve the prompt."""

    threads: list[ThreadPlan] = Field(default=[], max_length=MAX_THREAD_COUNT)
    needs_results: bool = False
    reply: Sentence | None = None
    suggestions: list[Sentence] = Field(default=[], max_length=MAX_SUGGESTION_COUNT)

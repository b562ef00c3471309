"""Thread titles for the calls that the rule planner produces."""

from dealwave.agent.answers.formatting import format_number, join_words
from dealwave.agent.plans.calls import AggregateCall, MeetingsCall, RequestDocumentCall, ToolCall
from dealwave.agent.plans.fields import NumberField, TextField
from dealwave.agent.plans.selection import (
    CURRENT_USER,
    NumberCondition,
    Selection,
    list_text_values,
)
from dealwave.agent.tools.aggregate import get_measure_label
from dealwave.agent.tools.labels import get_field_label, get_value_label
from dealwave.core.text import truncate_text

MAX_TITLE_LENGTH = 80
TITLE_TEMPLATES = {
    "search_applications": "{subject}",
    "describe_applications": "About {subject}",
    "explain_score": "Score of {subject}",
    "list_recordings": "Meeting summaries",
    "list_document_requests": "Document requests",
    "list_chats": "Founder chats",
    "get_analytics": "Fund analytics",
    "move_stage": "Move {subject}",
    "set_lead": "Lead of {subject}",
}


def describe_subject(selection: Selection) -> str:
    if names := list_text_values(selection.conditions, TextField.NAME):
        return join_words(names)
    adjectives = [
        get_value_label(field, values[0]).lower() if field is TextField.STAGE else values[0]
        for field in (TextField.STAGE, TextField.SECTOR)
        if len(values := list_text_values(selection.conditions, field)) == 1
    ]
    score_bounds = [
        f"{item.comparison.replace('_', ' ')} {format_number(item.value)}"
        for item in selection.conditions
        if isinstance(item, NumberCondition) and item.field is NumberField.SCORE
    ]
    return " ".join(
        [*adjectives, "applications", *(score_bounds if len(score_bounds) == 1 else [])]
    )


def describe_call(call: ToolCall) -> str:
    subject = describe_subject(call.selection)
    match call:
        case AggregateCall(measures=measures, group_by=group_by):
            figure = get_measure_label(measures[0]) if measures else f"Count of {subject}"
            return f"{figure} by {get_field_label(group_by).lower()}" if group_by else figure
        case MeetingsCall(attendees=attendees):
            return "Your meetings" if attendees == [CURRENT_USER] else "Meetings"
        case RequestDocumentCall(document_name=document_name):
            return f"{document_name} from {subject}"
    return TITLE_TEMPLATES[call.tool].format(subject=subject)


def build_title(call: ToolCall) -> str:
    title = truncate_text(describe_call(call), MAX_TITLE_LENGTH)
    return title[0].upper() + title[1:]

"""Calls that read meetings, recordings, document requests, chats and analytics."""

from dealwave.agent.grammar.date_rules import BACKWARD_WORDS
from dealwave.agent.grammar.tokens import IncompleteRequestError, NotUnderstoodError
from dealwave.agent.parsing.clause import Clause
from dealwave.agent.parsing.selections import take_selection
from dealwave.agent.plans.calls import (
    MAX_ANALYTICS_DAYS,
    AnalyticsCall,
    ChatsCall,
    DocumentRequestsCall,
    MeetingsCall,
    RecordingsCall,
    SearchCall,
    ToolCall,
)
from dealwave.agent.plans.fields import FlagField, NumberField, TextField
from dealwave.agent.plans.selection import (
    CURRENT_USER,
    Order,
    Period,
    Selection,
    TextCondition,
    list_condition_fields,
)
from dealwave.agent.vocabulary.kinds import Kind
from dealwave.applications.models import Stage

SINGULAR_NOUNS = {"meeting", "call", "appointment", "recording"}
BRIEFING_ROW_COUNT = 5
DOCUMENT_FLAGS = (FlagField.HAS_DECK, FlagField.HAS_CAP_TABLE, FlagField.HAS_FINANCIAL_MODEL)


def take_member_names(clause: Clause) -> list[str]:
    return [name for member in clause.take_values(Kind.MEMBER) for name in member.values]


def take_event_limit(clause: Clause, has_relative_word: bool) -> int | None:
    """A singular noun, as in "my next meeting", means one."""
    nouns = clause.take_values(Kind.MEETINGS, Kind.RECORDINGS)
    is_single = has_relative_word and not SINGULAR_NOUNS.isdisjoint(nouns)
    return clause.take_value(Kind.LIMIT) or (1 if is_single else None)


def build_meetings(clause: Clause) -> ToolCall:
    previous = clause.get_previous_call(MeetingsCall)
    relative_words = clause.take_values(Kind.RELATIVE)
    looks_back = any(word in BACKWARD_WORDS for word in relative_words)
    return MeetingsCall(
        period=clause.take_value(Kind.PERIOD) or (None if relative_words else previous.period),
        is_past=looks_back if relative_words else previous.is_past,
        attendees=take_member_names(clause) or previous.attendees,
        limit=take_event_limit(clause, bool(relative_words)),
        selection=take_selection(clause, MeetingsCall),
    )


def build_recordings(clause: Clause) -> ToolCall:
    previous = clause.get_previous_call(RecordingsCall)
    return RecordingsCall(
        period=clause.take_value(Kind.PERIOD) or previous.period,
        authors=take_member_names(clause) or previous.authors,
        limit=take_event_limit(clause, bool(clause.take_values(Kind.RELATIVE))),
        selection=take_selection(clause, RecordingsCall),
    )


def build_document_requests(clause: Clause) -> ToolCall:
    clause.take_values(Kind.DOCUMENT_REQUESTS)
    # "Cap table requests" are not the requests of startups that have a cap table.
    for token in clause.find_tokens(Kind.CONDITIONS):
        if not set(list_condition_fields(token.value[0])).isdisjoint(DOCUMENT_FLAGS):
            raise NotUnderstoodError(token)
    previous = clause.get_previous_call(DocumentRequestsCall)
    clause.discard_value(Kind.DOCUMENT_STATUS, "open")
    if any(token.value in ("overdue", "uploaded") for token in clause.tokens):
        clause.discard_value(Kind.DOCUMENT_STATUS, "requested")
    return DocumentRequestsCall(
        status=clause.take_value(Kind.DOCUMENT_STATUS) or previous.status,
        selection=take_selection(clause, DocumentRequestsCall),
    )


def build_chats(clause: Clause) -> ToolCall:
    # "Open" and "waiting for" describe chats as well as documents.
    is_plain_list = clause.has_kind(Kind.CHATS) and not clause.has_kind(Kind.DOCUMENT_STATUS)
    default_status = "any" if is_plain_list else clause.get_previous_call(ChatsCall).status
    clause.discard_value(Kind.CHATS, "any")
    clause.discard_value(Kind.DOCUMENT_STATUS, "open")
    clause.discard_value(Kind.DOCUMENT_STATUS, "requested")
    status = clause.take_value(Kind.CHATS) or default_status
    if status == "unread":
        # Unread messages are always the user's own, whoever leads the deal.
        clause.discard_value(
            Kind.MEMBER, TextCondition(field=TextField.LEAD, values=[CURRENT_USER])
        )
    return ChatsCall(status=status, selection=take_selection(clause, ChatsCall))


def build_analytics(clause: Clause) -> ToolCall:
    clause.take_values(Kind.ANALYTICS)
    period = clause.take_value(Kind.PERIOD)
    if period is None:
        return AnalyticsCall()
    ends_today = period.end is None or period.end >= clause.today
    day_count = (clause.today - period.start).days + 1 if period.start and ends_today else 0
    if not 1 <= day_count <= MAX_ANALYTICS_DAYS:
        raise IncompleteRequestError(
            "Analytics cover up to a year that ends today, such as “the last 90 days”."
        )
    return AnalyticsCall(days=day_count)


def build_briefing(clause: Clause) -> list[ToolCall]:
    clause.take_values(Kind.BRIEFING)
    best_new_applications = Selection(
        conditions=[TextCondition(field=TextField.STAGE, values=[Stage.NEW])],
        order=Order(field=NumberField.SCORE),
        limit=BRIEFING_ROW_COUNT,
    )
    return [
        MeetingsCall(period=Period(start=clause.today, end=clause.today), attendees=[CURRENT_USER]),
        ChatsCall(),
        DocumentRequestsCall(),
        SearchCall(selection=best_new_applications),
    ]

"""From a prompt to tool calls. Every word is either used or reported, never dropped."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import date

from pydantic import ValidationError

from dealwave.agent.grammar.lexer import tokenize_text
from dealwave.agent.grammar.reduction import reduce_tokens
from dealwave.agent.grammar.tokens import (
    IncompleteRequestError,
    NotUnderstoodError,
    Token,
    refuse_tokens,
)
from dealwave.agent.parsing import activity_calls, application_calls
from dealwave.agent.parsing.clause import Clause
from dealwave.agent.parsing.document_names import (
    extract_document_names,
    mark_fetch_verb,
    mark_request_verbs,
)
from dealwave.agent.parsing.follow_ups import find_followed_record, is_switch
from dealwave.agent.parsing.splitting import (
    QUESTION_WORDS,
    find_command_verb,
    has_kind,
    split_clauses,
)
from dealwave.agent.parsing.write_calls import add_implied_verb, build_changes
from dealwave.agent.plans.calls import MAX_THREAD_COUNT, SearchCall, ToolCall
from dealwave.agent.plans.conversation import CallRecord
from dealwave.agent.vocabulary.kinds import Kind
from dealwave.agent.vocabulary.lexicon import Lexicon

HELP_REPLY = (
    "I can search, rank, count and compare your applications, explain a score, and check "
    "meetings, document requests and chats. I can also propose a stage, a lead or a document "
    "request for you to confirm."
)
UNSUPPORTED_REPLY = (
    "I cannot do that. The only changes I can propose are a stage, a lead and a document request."
)
EMPTY_KINDS = {*QUESTION_WORDS, Kind.FILLER, Kind.AND, Kind.HAS, Kind.TO, Kind.HELP}
ACTIVITY_TOOLS = {
    Kind.ANALYTICS: "get_analytics",
    Kind.RECORDINGS: "list_recordings",
    Kind.MEETINGS: "list_meetings",
    Kind.CHATS: "list_chats",
    Kind.DOCUMENT_REQUESTS: "list_document_requests",
    Kind.DOCUMENT_STATUS: "list_document_requests",
}
CALL_BUILDERS: dict[str, Callable[[Clause], ToolCall]] = {
    "get_analytics": activity_calls.build_analytics,
    "list_recordings": activity_calls.build_recordings,
    "list_meetings": activity_calls.build_meetings,
    "list_chats": activity_calls.build_chats,
    "list_document_requests": activity_calls.build_document_requests,
    "explain_score": application_calls.build_explanation,
    "aggregate_applications": application_calls.build_aggregate,
}


def choose_tool(clause: Clause) -> str:
    if clause.has_kind(Kind.MEETINGS) and clause.has_kind(Kind.OVERVIEW) and clause.looks_back:
        return "list_recordings"
    for kind, tool in ACTIVITY_TOOLS.items():
        if clause.has_kind(kind):
            return tool
    if clause.has_kind(Kind.EXPLAIN):
        return "explain_score"
    if application_calls.is_aggregation(clause):
        return "aggregate_applications"
    asks_anew = clause.has_kind(
        *QUESTION_WORDS, Kind.COMPARE, Kind.FINDINGS, Kind.OVERVIEW, Kind.SORT
    )
    if clause.previous and (clause.is_switch or clause.has_kind(Kind.NARROW) or not asks_anew):
        return clause.previous.call.tool
    return "search_applications"


def build_read_calls(clause: Clause) -> list[ToolCall]:
    if clause.has_kind(Kind.BRIEFING):
        return activity_calls.build_briefing(clause)
    tool = choose_tool(clause)
    if tool in ACTIVITY_TOOLS.values():
        # These answers always state their count.
        clause.take_values(Kind.COUNT)
    return [CALL_BUILDERS.get(tool, application_calls.build_search)(clause)]


@dataclass(frozen=True)
class PromptParser:
    """`history` holds the calls of the previous answer."""

    lexicon: Lexicon
    today: date
    history: Sequence[CallRecord] = ()

    def parse_prompt(self, prompt: str) -> list[ToolCall]:
        """Raise `NotUnderstoodError` or `IncompleteRequestError` instead of guessing."""
        tokens = mark_request_verbs(prompt, tokenize_text(prompt, self.lexicon))
        tokens = add_implied_verb(mark_fetch_verb(tokens))
        if all(token.kind in EMPTY_KINDS for token in tokens):
            raise IncompleteRequestError(HELP_REPLY)
        if has_kind(tokens, [Kind.UNSUPPORTED]):
            raise IncompleteRequestError(UNSUPPORTED_REPLY)
        calls: list[ToolCall] = []
        for clause_tokens in split_clauses(tokens):
            previous = find_followed_record(clause_tokens, calls, self.history)
            try:
                new_calls = self.parse_clause(prompt, clause_tokens, previous)
            except ValidationError as error:
                raise NotUnderstoodError(*clause_tokens) from error
            are_searches = all(isinstance(call, SearchCall) for call in (*calls[-1:], *new_calls))
            if previous and calls and are_searches:
                # "Fintech deals, which have revenue" is one search.
                calls.pop()
            calls += new_calls
        if len(calls) > MAX_THREAD_COUNT:
            raise IncompleteRequestError(f"Ask me for at most {MAX_THREAD_COUNT} things at a time.")
        return calls

    def parse_clause(
        self, prompt: str, tokens: list[Token], previous: CallRecord | None
    ) -> list[ToolCall]:
        verb = find_command_verb(tokens)
        if verb and verb.kind is Kind.REQUEST:
            tokens = extract_document_names(prompt, tokens, verb)
        reduced_tokens = reduce_tokens(tokens, self.today, is_change=verb is not None)
        clause = Clause(reduced_tokens, self.today, previous, is_switch(tokens))
        refuse_tokens(clause.find_tokens(Kind.UNKNOWN))
        if verb:
            has_origin = any(token.value == "from" for token in tokens)
            calls = build_changes(clause, verb, has_origin=has_origin)
        else:
            calls = build_read_calls(clause)
        clause.require_consumed()
        return calls

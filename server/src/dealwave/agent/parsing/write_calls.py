"""Calls that propose a change. The verb must open the clause, so a question never proposes one."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import date

from dealwave.agent.grammar.rewriting import Replacement, Rule, rewrite_tokens
from dealwave.agent.grammar.tokens import (
    IncompleteRequestError,
    NotUnderstoodError,
    Token,
    refuse_tokens,
)
from dealwave.agent.parsing.clause import Clause
from dealwave.agent.parsing.selections import MISSING_REFERENCE_REPLY, take_selection
from dealwave.agent.plans.calls import MoveStageCall, RequestDocumentCall, SetLeadCall, ToolCall
from dealwave.agent.plans.fields import TextField
from dealwave.agent.plans.selection import Selection, TextCondition
from dealwave.agent.vocabulary.kinds import Kind

TARGET_KINDS = {TextField.STAGE: Kind.DESTINATION, TextField.LEAD: Kind.ASSIGNEE}
SINGULAR_REFERENCES = ("it", "its", "that one", "this one", "that deal", "this deal")
MISSING_TARGET_REPLIES = {
    Kind.MOVE: "Tell me which stage to move it to: new, in review, pipeline, portfolio or passed.",
    Kind.ASSIGN: "I can change a stage or a lead. Tell me the stage or the colleague’s name.",
    Kind.REQUEST: "Tell me which document to request, and from which startup.",
}


def mark_target(value: TextCondition) -> Replacement:
    is_target = value.field in TARGET_KINDS and len(value.values) == 1
    return [(TARGET_KINDS[value.field], value.values[0])] if is_target else None


def add_implied_verb(tokens: Sequence[Token]) -> list[Token]:
    """Read "Acme to pipeline" and "Acme -> Jonas" as commands."""
    match tokens:
        case [Token(Kind.NAME), Token(Kind.TO), Token(Kind.VALUE | Kind.MEMBER), *_]:
            return [replace(tokens[0], kind=Kind.ASSIGN, value="assign"), *tokens]
    return list(tokens)


def mark_targets(tokens: Sequence[Token], verb: Kind, *, has_origin: bool) -> list[Token]:
    """Find what "to" points at or, as in "put Acme in review", the one stage or member named.

    With `has_origin`, as in "move Acme from review", only "to" marks a target.
    """
    marked_tokens = rewrite_tokens(tokens, [Rule("to VALUE|MEMBER", mark_target)])
    words = [token for token in marked_tokens if token.kind is not Kind.AND]
    if has_origin or any(token.kind in TARGET_KINDS.values() for token in words):
        return words
    bare_target_rules = [Rule("VALUE|MEMBER", mark_target)]
    first_word = rewrite_tokens(words[:1], bare_target_rules)
    if verb is Kind.ASSIGN and [token.kind for token in first_word] == [Kind.ASSIGNEE]:
        return [*first_word, *words[1:]]
    return [*words[:-1], *rewrite_tokens(words[-1:], bare_target_rules)]


def require_clear_subject(clause: Clause) -> None:
    """Refuse words that a question can ignore, but that could mean "not this one" in a change."""
    refuse_tokens(clause.find_words("keep"))
    refuse_tokens(clause.find_tokens(Kind.NAME)[1:])
    if not clause.has_kind(Kind.DATE_FIELD):
        # In "pass on Acme tomorrow", the day is when to act and not a filter.
        for token in clause.find_tokens(Kind.PERIOD):
            if clause.has_kind(Kind.NAME) or (token.value.start or date.min) >= clause.today:
                raise NotUnderstoodError(token)
    shown_count = len(set(clause.previous.application_ids)) if clause.previous else 0
    if shown_count > 1 and clause.find_words(*SINGULAR_REFERENCES):
        raise IncompleteRequestError(MISSING_REFERENCE_REPLY)


def take_write_selection(clause: Clause) -> Selection:
    require_clear_subject(clause)
    is_superlative = clause.has_kind(Kind.ORDER, Kind.DIRECTION)
    has_limit = clause.has_kind(Kind.LIMIT)
    selection = take_selection(clause, MoveStageCall)
    clause.require_consumed()
    if not selection.conditions:
        raise IncompleteRequestError(MISSING_REFERENCE_REPLY)
    if is_superlative and not has_limit:
        # "Take the best new application" is about one.
        return selection.model_copy(update={"limit": 1})
    return selection


def build_changes(clause: Clause, verb: Token, *, has_origin: bool) -> list[ToolCall]:
    clause.take_value(verb.kind)
    stage = verb.value if verb.kind is Kind.DECISION else None
    lead = None
    if verb.kind in (Kind.MOVE, Kind.ASSIGN):
        clause.tokens = mark_targets(clause.tokens, verb.kind, has_origin=has_origin)
        stage, lead = clause.take_value(Kind.DESTINATION), clause.take_value(Kind.ASSIGNEE)
    elif verb.kind is Kind.DECISION:
        clause.tokens = rewrite_tokens(clause.tokens, [Rule("to VALUE|MEMBER", mark_target)])
        stage = clause.take_value(Kind.DESTINATION) or stage
    elif verb.kind is Kind.REQUEST and not clause.has_kind(Kind.APPLICATIONS):
        # "Ask Jonas for the deck" is not a request to the founders of all his deals.
        refuse_tokens(clause.find_tokens(Kind.MEMBER))
    # The field names in "set the lead of" and "change the stage of".
    if verb.kind is not Kind.DECISION:
        clause.discard_value(Kind.TEXT_FIELD, TextField.LEAD)
    clause.discard_value(Kind.TEXT_FIELD, TextField.STAGE)
    document_names = clause.take_values(Kind.DOCUMENT_NAME)
    selection = take_write_selection(clause)

    calls: list[ToolCall] = [
        RequestDocumentCall(selection=selection, document_name=name) for name in document_names
    ]
    if stage:
        calls.append(MoveStageCall(selection=selection, stage=stage))
    if lead or verb.kind is Kind.UNASSIGN:
        calls.append(SetLeadCall(selection=selection, lead=lead))
    if not calls:
        raise IncompleteRequestError(MISSING_TARGET_REPLIES[verb.kind])
    return calls

"""Calls that propose a change. The verb must open the clause, so a question never proposes one."""

from collections.abc import Sequence

from dealwave.agent.grammar.rewriting import Replacement, Rule, rewrite_tokens
from dealwave.agent.grammar.tokens import IncompleteRequestError, Token
from dealwave.agent.parsing.clause import Clause
from dealwave.agent.parsing.selections import MISSING_REFERENCE_REPLY, take_selection
from dealwave.agent.plans.calls import MoveStageCall, RequestDocumentCall, SetLeadCall, ToolCall
from dealwave.agent.plans.fields import TextField
from dealwave.agent.plans.selection import Selection, TextCondition
from dealwave.agent.vocabulary.kinds import Kind

TARGET_KINDS = {TextField.STAGE: Kind.DESTINATION, TextField.LEAD: Kind.ASSIGNEE}
MISSING_TARGET_REPLIES = {
    Kind.MOVE: "Tell me which stage to move it to: new, in review, pipeline, portfolio or passed.",
    Kind.ASSIGN: "I can change a stage or a lead. Tell me the stage or the colleague’s name.",
    Kind.REQUEST: "Tell me which document to request, and from which startup.",
}


def mark_target(value: TextCondition) -> Replacement:
    is_target = value.field in TARGET_KINDS and len(value.values) == 1
    return [(TARGET_KINDS[value.field], value.values[0])] if is_target else None


def mark_targets(tokens: Sequence[Token], verb: Kind) -> list[Token]:
    """Find what "to" points at or, as in "put Acme in review", the one stage or member named."""
    marked_tokens = rewrite_tokens(tokens, [Rule("to VALUE|MEMBER", mark_target)])
    words = [token for token in marked_tokens if token.kind is not Kind.AND]
    if any(token.kind in TARGET_KINDS.values() for token in words):
        return words
    bare_target_rules = [Rule("VALUE|MEMBER", mark_target)]
    first_word = rewrite_tokens(words[:1], bare_target_rules)
    if verb is Kind.ASSIGN and [token.kind for token in first_word] == [Kind.ASSIGNEE]:
        return [*first_word, *words[1:]]
    return [*words[:-1], *rewrite_tokens(words[-1:], bare_target_rules)]


def take_write_selection(clause: Clause) -> Selection:
    # The field names in "set the lead of" and "change the stage of".
    clause.discard_value(Kind.TEXT_FIELD, TextField.LEAD)
    clause.discard_value(Kind.TEXT_FIELD, TextField.STAGE)
    selection = take_selection(clause, MoveStageCall)
    clause.require_consumed()
    if not selection.conditions and selection.order is None:
        raise IncompleteRequestError(MISSING_REFERENCE_REPLY)
    if selection.order and selection.limit is None and clause.previous is None:
        # "Take the best new application" is about one.
        return selection.model_copy(update={"limit": 1})
    return selection


def build_changes(clause: Clause, verb: Token) -> list[ToolCall]:
    clause.take_value(verb.kind)
    stage = verb.value if verb.kind is Kind.DECISION else None
    lead = None
    if verb.kind in (Kind.MOVE, Kind.ASSIGN):
        clause.tokens = mark_targets(clause.tokens, verb.kind)
        stage, lead = clause.take_value(Kind.DESTINATION), clause.take_value(Kind.ASSIGNEE)
    elif verb.kind is Kind.DECISION:
        clause.tokens = rewrite_tokens(clause.tokens, [Rule("to VALUE|MEMBER", mark_target)])
        stage = clause.take_value(Kind.DESTINATION) or stage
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

"""Telling a follow-up ("only the fintech ones") from a new request."""

from collections.abc import Sequence

from dealwave.agent.grammar.tokens import Token
from dealwave.agent.parsing.splitting import (
    QUESTION_WORDS,
    SUBJECTS,
    WRITE_VERBS,
    has_kind,
    starts_with_kind,
)
from dealwave.agent.plans.calls import ToolCall, WriteCall
from dealwave.agent.plans.conversation import CallRecord
from dealwave.agent.plans.fields import TextField
from dealwave.agent.plans.selection import list_text_values
from dealwave.agent.vocabulary.kinds import Kind

# A prompt without a subject that opens with one of these continues the previous one.
CONTINUATION_KINDS = {Kind.NOT, Kind.HAS, Kind.BY, Kind.SORT, Kind.COMPARISON, Kind.BETWEEN}
# These alone, as in "how many?" or "why?", ask about the previous answer.
BARE_QUESTION_KINDS = {
    Kind.FILLER,
    Kind.AND,
    Kind.COUNT,
    Kind.EXPLAIN,
    Kind.OVERVIEW,
    Kind.COMPARE,
    Kind.FINDINGS,
}
FIELD_QUESTION_KINDS = {*QUESTION_WORDS, Kind.FILLER, Kind.AND, Kind.FIELD, Kind.TEXT_FIELD}
ANTECEDENT_KINDS = {Kind.APPLICATIONS, Kind.NAME, Kind.REFERENCE, Kind.NARROW}


def is_switch(tokens: Sequence[Token]) -> bool:
    """Whether the clause varies the previous request, as "What about health?" does."""
    opens_as_fragment = bool(tokens) and tokens[0].value in ("and", "in", "from")
    is_fragment = not has_kind(tokens, [*SUBJECTS, *WRITE_VERBS, Kind.NARROW, Kind.REFERENCE])
    return has_kind(tokens, [Kind.SWITCH]) or (opens_as_fragment and is_fragment)


def is_follow_up(tokens: Sequence[Token]) -> bool:
    if is_switch(tokens) or has_kind(tokens, [Kind.POSITION]):
        return True
    if all(token.kind in BARE_QUESTION_KINDS for token in tokens):
        return True
    if starts_with_kind(tokens, CONTINUATION_KINDS) and not has_kind(tokens, SUBJECTS):
        return True
    # In "startups and their revenue", the pronoun refers to the noun before it.
    nouns = [token for token in tokens if token.kind in ANTECEDENT_KINDS]
    asks_for_all = any(token.value in ("all", "everything") for token in tokens)
    is_narrowing = starts_with_kind(nouns, [Kind.NARROW]) and not asks_for_all
    return is_narrowing or starts_with_kind(nouns, [Kind.REFERENCE])


def asks_about_named_startup(tokens: Sequence[Token], record: CallRecord) -> bool:
    """Whether the clause asks only for a field, as "What is the runway?" does, after a name."""
    has_name = bool(list_text_values(record.call.selection.conditions, TextField.NAME))
    has_only_fields = all(token.kind in FIELD_QUESTION_KINDS for token in tokens)
    return has_name and has_only_fields and has_kind(tokens, [Kind.FIELD, Kind.TEXT_FIELD])


def find_followed_record(
    tokens: Sequence[Token], earlier_calls: Sequence[ToolCall], history: Sequence[CallRecord]
) -> CallRecord | None:
    """`earlier_calls` come from the same prompt, and `history` from the previous answer."""
    if earlier_calls:
        has_subject = has_kind(tokens, [*SUBJECTS, Kind.NAME, Kind.DOCUMENT_STATUS])
        is_continuation = is_follow_up(tokens) or not has_subject
        return CallRecord(call=earlier_calls[-1]) if is_continuation else None
    if history and asks_about_named_startup(tokens, history[-1]):
        return history[-1]
    if not history or not is_follow_up(tokens):
        return None
    reads = [record for record in history if not isinstance(record.call, WriteCall)]
    return reads[-1] if reads and not starts_with_kind(tokens, WRITE_VERBS) else history[-1]

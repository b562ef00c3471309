"""The order in which the rules are applied to one clause."""

from collections.abc import Sequence
from datetime import date

from dealwave.agent.grammar.date_rules import BACKWARD_WORDS, PERIOD_RULES, Calendar
from dealwave.agent.grammar.number_rules import FALLBACK_NUMBER_RULES, NUMBER_RULES
from dealwave.agent.grammar.order_rules import (
    APPLICATION_LIMIT_RULES,
    EVENT_LIMIT_RULES,
    LIMIT_RULES,
    ORDER_RULES,
)
from dealwave.agent.grammar.pass_reason_rules import PASS_REASON_RULES
from dealwave.agent.grammar.quantity_rules import RANGE_RULES, UNIT_RULES
from dealwave.agent.grammar.rewriting import Rule, rewrite_tokens
from dealwave.agent.grammar.tokens import Token
from dealwave.agent.grammar.value_rules import (
    ALTERNATIVE_NAME_RULES,
    DOCUMENT_RULES,
    EVENT_MEMBER_RULES,
    EXCEPTION_RULES,
    FLAG_RULES,
    OPEN_STAGE_RULES,
    UNREVIEWED_RULES,
    VALUE_RULES,
    build_inactivity_since,
)
from dealwave.agent.plans.fields import NumberField
from dealwave.agent.vocabulary.kinds import Kind

MOVE_KINDS = (Kind.MOVE, Kind.ASSIGN, Kind.DECISION, Kind.DATE_FIELD)
UNIVERSAL_WORDS = ("all", "any", "every", "everything", "anything", "everyone", "anyone")


def has_backward_word(tokens: Sequence[Token]) -> bool:
    return any(token.kind is Kind.RELATIVE and token.value in BACKWARD_WORDS for token in tokens)


def reduce_tokens(tokens: Sequence[Token], today: date, *, is_change: bool) -> list[Token]:
    kinds = {token.kind for token in tokens}
    looks_back = Kind.RECORDINGS in kinds or has_backward_word(tokens)
    prefers_future = Kind.MEETINGS in kinds and not looks_back
    is_about_events = bool(kinds & {Kind.MEETINGS, Kind.RECORDINGS})
    is_about_applications = kinds.isdisjoint([Kind.DOCUMENT_REQUESTS, Kind.CHATS]) and all(
        token.value is not NumberField.DOCUMENTS for token in tokens
    )
    has_universal_word = any(token.value in UNIVERSAL_WORDS for token in tokens)
    rules = [
        *(DOCUMENT_RULES if Kind.DOCUMENT_STATUS in kinds else []),
        *(UNREVIEWED_RULES if kinds.isdisjoint(MOVE_KINDS) else []),
        *(OPEN_STAGE_RULES if is_about_applications else []),
        *UNIT_RULES,
        *LIMIT_RULES,
        *Calendar(today, prefers_future).list_date_rules(),
        *RANGE_RULES,
        *(EVENT_LIMIT_RULES if is_about_events else APPLICATION_LIMIT_RULES),
        *(EVENT_MEMBER_RULES if is_about_events else []),
        *([] if is_change or is_about_events else ALTERNATIVE_NAME_RULES),
        *VALUE_RULES,
        *NUMBER_RULES,
        *ORDER_RULES,
        *PERIOD_RULES,
        Rule("stale PERIOD", build_inactivity_since),
        *FALLBACK_NUMBER_RULES,
        *PASS_REASON_RULES,
        *FLAG_RULES,
        *(EXCEPTION_RULES if has_universal_word else []),
    ]
    return rewrite_tokens((token for token in tokens if token.kind is not Kind.FILLER), rules)

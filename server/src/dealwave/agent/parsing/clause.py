"""One request's tokens, which a call builder must consume completely."""

from dataclasses import dataclass
from datetime import date
from typing import Any, TypeVar

from dealwave.agent.grammar.reduction import has_backward_word
from dealwave.agent.grammar.tokens import Token, refuse_tokens
from dealwave.agent.parsing.splitting import QUESTION_WORDS, has_kind
from dealwave.agent.plans.calls import BaseCall
from dealwave.agent.plans.conversation import CallRecord
from dealwave.agent.vocabulary.kinds import Kind

# Tokens that carry no condition once the rules have run.
STRUCTURAL_KINDS = {
    *QUESTION_WORDS,
    Kind.APPLICATIONS,
    Kind.HAS,
    Kind.AND,
    Kind.BUT,
    Kind.TO,
    Kind.SORT,
    Kind.OVERVIEW,
    Kind.NARROW,
    Kind.REFERENCE,
    Kind.SWITCH,
}

CallT = TypeVar("CallT", bound=BaseCall)


@dataclass
class Clause:
    """`previous` is the call that this clause follows up on.

    With `is_switch` ("what about health?") its conditions replace earlier ones on the same field.
    """

    tokens: list[Token]
    today: date
    previous: CallRecord | None
    is_switch: bool

    @property
    def looks_back(self) -> bool:
        return has_backward_word(self.tokens)

    def get_previous_call(self, call_type: type[CallT]) -> CallT:
        """Return the followed call if it is a `call_type`, or else one with default values."""
        call = self.previous.call if self.previous else None
        return call if isinstance(call, call_type) else call_type()

    def has_kind(self, *kinds: Kind) -> bool:
        return has_kind(self.tokens, kinds)

    def find_words(self, *words: str) -> list[Token]:
        return [token for token in self.tokens if token.value in words]

    def find_tokens(self, *kinds: Kind) -> list[Token]:
        return [token for token in self.tokens if token.kind in kinds]

    def take_tokens(self, *kinds: Kind) -> list[Token]:
        taken_tokens = self.find_tokens(*kinds)
        self.tokens = [token for token in self.tokens if token.kind not in kinds]
        return taken_tokens

    def take_values(self, *kinds: Kind) -> list[Any]:
        return [token.value for token in self.take_tokens(*kinds)]

    def take_value(self, *kinds: Kind) -> Any:  # noqa: ANN401 (its type depends on `kinds`)
        """Return the one value of `kinds`, or None. Two different values are an error."""
        tokens = self.take_tokens(*kinds)
        refuse_tokens([token for token in tokens if token.value != tokens[0].value])
        return tokens[0].value if tokens else None

    def discard_value(self, kind: Kind, value: object) -> None:
        self.tokens = [token for token in self.tokens if (token.kind, token.value) != (kind, value)]

    def require_consumed(self) -> None:
        refuse_tokens([token for token in self.tokens if token.kind not in STRUCTURAL_KINDS])

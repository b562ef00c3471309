from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from dealwave.agent.vocabulary.kinds import Kind


@dataclass(frozen=True)
class Token:
    """The meaning of the prompt's text from `start` to `end`."""

    kind: Kind
    value: Any
    start: int
    end: int


class NotUnderstoodError(Exception):
    """No rule gives `tokens` a meaning, so an answer would have to ignore them."""

    def __init__(self, *tokens: Token) -> None:
        super().__init__(f"no rule consumes the tokens {[token.kind for token in tokens]}")
        self.tokens = tokens


class IncompleteRequestError(Exception):
    """The words are understood but do not form a request; `reply` tells the user what to add."""

    def __init__(self, reply: str) -> None:
        super().__init__(reply)
        self.reply = reply


def refuse_tokens(tokens: Sequence[Token]) -> None:
    """Raise `NotUnderstoodError` unless `tokens` is empty."""
    if tokens:
        raise NotUnderstoodError(*tokens)

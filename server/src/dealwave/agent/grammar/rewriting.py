"""The grammar's engine: ordered rules that replace a sequence of tokens with their meaning."""

from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass
from functools import cache
from typing import NoReturn

from dealwave.agent.grammar.tokens import NotUnderstoodError, Token
from dealwave.agent.vocabulary.kinds import Kind
from dealwave.agent.vocabulary.lexicon import Symbol

# None leaves the matched tokens as they are.
Replacement = list[Symbol] | None


@dataclass(frozen=True)
class Rule:
    """`pattern` lists token kinds, with `a|b` for either and `a?` for an optional one.

    `build_replacement` receives the value of each kind in capitals, or None for an absent one.
    """

    pattern: str
    build_replacement: Callable[..., Replacement]


def refuse_match() -> NoReturn:
    """For a sequence that later rules would give a meaning that the user may not intend."""
    raise ValueError("the matched tokens have no single meaning")


@dataclass(frozen=True)
class PatternElement:
    kinds: frozenset[Kind]
    is_optional: bool
    is_argument: bool


@cache
def compile_pattern(pattern: str) -> list[PatternElement]:
    return [
        PatternElement(
            kinds=frozenset(map(Kind, text.lower().removesuffix("?").split("|"))),
            is_optional=text.endswith("?"),
            is_argument=text.isupper(),
        )
        for text in pattern.split()
    ]


def match_pattern(
    pattern: str, tokens: Sequence[Token], start_index: int
) -> tuple[list[object], int] | None:
    """Return the rule's arguments and the index after the match."""
    arguments: list[object] = []
    index = start_index
    for element in compile_pattern(pattern):
        is_present = index < len(tokens) and tokens[index].kind in element.kinds
        if not is_present and not element.is_optional:
            return None
        if element.is_argument:
            arguments.append(tokens[index].value if is_present else None)
        index += is_present
    return arguments, index


def apply_rule(rule: Rule, tokens: list[Token], index: int) -> None:
    match = match_pattern(rule.pattern, tokens, index)
    if match is None:
        return
    arguments, end_index = match
    try:
        replacement = rule.build_replacement(*arguments)
    except (ValueError, OverflowError) as error:
        # A number or a date is outside the range that a plan accepts, or the rule refuses.
        raise NotUnderstoodError(*tokens[index:end_index]) from error
    if replacement is not None:
        start, end = tokens[index].start, tokens[end_index - 1].end
        tokens[index:end_index] = [Token(kind, value, start, end) for kind, value in replacement]


def rewrite_tokens(source_tokens: Iterable[Token], rules: Iterable[Rule]) -> list[Token]:
    """Apply each rule from left to right, and again in place while that shortens the tokens."""
    tokens = list(source_tokens)
    for rule in rules:
        index = 0
        while index < (token_count := len(tokens)):
            apply_rule(rule, tokens, index)
            index += max(0, len(tokens) - token_count + 1)
    return tokens

"""Writing recognised speech as it would be typed: "voltgrid above seventy five"."""

from dealwave.agent.grammar.lexer import tokenize_text
from dealwave.agent.grammar.tokens import Token
from dealwave.agent.plans.selection import CURRENT_USER
from dealwave.agent.vocabulary.kinds import Kind
from dealwave.agent.vocabulary.lexicon import Lexicon
from dealwave.agent.vocabulary.words import build_phrase


def get_written_form(token: Token) -> str | None:
    if token.kind is Kind.NUMBER and token.value.is_plain_integer:
        return str(int(token.value.value))
    if token.kind in (Kind.NAME, Kind.MEMBER) and token.value.values != [CURRENT_USER]:
        return str(token.value.values[0])
    return None


def restore_spelling(text: str, lexicon: Lexicon) -> str:
    written_text = text
    for token in reversed(tokenize_text(text, lexicon)):
        # The tokens of a paraphrase stand for its meaning, not for its words.
        is_paraphrase = isinstance(lexicon.get(build_phrase(text[token.start : token.end])), str)
        if not is_paraphrase and (written_form := get_written_form(token)):
            written_text = f"{written_text[: token.start]}{written_form}{written_text[token.end :]}"
    return written_text

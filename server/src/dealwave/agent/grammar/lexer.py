"""From a prompt to tokens, by the longest phrase that the lexicon knows."""

from collections.abc import Sequence
from contextlib import suppress

from dealwave.agent.grammar.numbers import MAX_NUMBER_WORD_COUNT, parse_quantity
from dealwave.agent.grammar.tokens import Token
from dealwave.agent.plans.selection import Period
from dealwave.agent.vocabulary.kinds import Kind
from dealwave.agent.vocabulary.lexicon import Lexicon, Symbol, load_literal_lexicon
from dealwave.agent.vocabulary.words import Phrase, Word, split_words

MAX_PHRASE_WORD_COUNT = 16
# In capitals, these are not the pronouns.
ACRONYMS = {"US", "IT"}


def look_up_phrase(phrase: Phrase, lexicon: Lexicon) -> list[Symbol]:
    if len(phrase) <= MAX_NUMBER_WORD_COUNT and (quantity := parse_quantity(phrase)):
        return [(Kind.NUMBER, quantity)]
    meaning = lexicon.get(phrase)
    if isinstance(meaning, str):
        return [
            (token.kind, token.value) for token in tokenize_text(meaning, load_literal_lexicon())
        ]
    return [meaning] if meaning else []


def classify_unlisted_word(text: str) -> Symbol:
    if text[0] in '"“':
        return Kind.QUOTE, text[1:-1]
    if "-" in text:
        with suppress(ValueError):
            return Kind.PERIOD, Period(start=text, end=text)
    return Kind.UNKNOWN, text


def match_longest_phrase(
    text: str, words: Sequence[Word], lexicon: Lexicon
) -> tuple[list[Symbol], int]:
    """Return the meaning of the first of `words`, and how many words it covers."""
    for word_count in range(len(words), 0, -1):
        phrase_words = words[:word_count]
        symbols = look_up_phrase(tuple(word.text for word in phrase_words), lexicon)
        has_acronym = any(text[word.start : word.end] in ACRONYMS for word in phrase_words)
        if symbols and (not has_acronym or symbols[0][0] in (Kind.VALUE, Kind.NAME)):
            return symbols, word_count
    return [classify_unlisted_word(text[words[0].start : words[0].end])], 1


def tokenize_text(text: str, lexicon: Lexicon) -> list[Token]:
    """Adjacent unknown words become one token."""
    words = split_words(text)
    tokens: list[Token] = []
    index = 0
    while index < len(words):
        window = words[index : index + MAX_PHRASE_WORD_COUNT]
        symbols, word_count = match_longest_phrase(text, window, lexicon)
        start, end = window[0].start, window[word_count - 1].end
        if symbols[0][0] is Kind.UNKNOWN and tokens and tokens[-1].kind is Kind.UNKNOWN:
            start = tokens.pop().start
            symbols = [(Kind.UNKNOWN, text[start:end])]
        tokens += [Token(kind, value, start, end) for kind, value in symbols]
        index += word_count
    return tokens

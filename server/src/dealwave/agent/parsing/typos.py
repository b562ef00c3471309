"""Correcting a misspelt word when only one known word is very close to it."""

from collections.abc import Sequence

from dealwave.agent.grammar.tokens import Token
from dealwave.agent.vocabulary.lexicon import Lexicon
from dealwave.agent.vocabulary.words import Word, split_words

MIN_WORD_LENGTH = 5


def list_misspellings(word: str) -> set[str]:
    """Return `word` with a letter after the first one left out, doubled or swapped with the next.

    A replaced letter too often gives another word, as in "paused" and "passed".
    """
    splits = [(word[:index], word[index], word[index + 1 :]) for index in range(1, len(word))]
    return {
        misspelling
        for head, letter, tail in splits
        for misspelling in (
            head + tail,
            head + letter * 2 + tail,
            head + tail[:1] + letter + tail[1:],
        )
    }


def find_intended_word(word: str, lexicon: Lexicon) -> str | None:
    known_words = (phrase[0] for phrase in lexicon if len(phrase) == 1 and phrase[0][0] == word[0])
    matches = [known_word for known_word in known_words if word in list_misspellings(known_word)]
    has_one_meaning = all(lexicon[(match,)] == lexicon[(matches[0],)] for match in matches)
    return matches[0] if matches and has_one_meaning and len(word) >= MIN_WORD_LENGTH else None


def list_corrections(prompt: str, tokens: Sequence[Token], lexicon: Lexicon) -> dict[Word, str]:
    """Map each word of the unknown `tokens` that has a correction to that correction."""
    corrections = {}
    for word in split_words(prompt):
        is_unknown = any(token.start <= word.start < token.end for token in tokens)
        if is_unknown and (intended_word := find_intended_word(word.text, lexicon)):
            corrections[word] = intended_word
    return corrections


def apply_corrections(prompt: str, corrections: dict[Word, str]) -> str:
    corrected_prompt = prompt
    for word, text in reversed(corrections.items()):
        corrected_prompt = f"{corrected_prompt[: word.start]}{text}{corrected_prompt[word.end :]}"
    return corrected_prompt

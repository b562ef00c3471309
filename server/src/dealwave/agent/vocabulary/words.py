"""Splitting text into the words by which phrases are looked up."""

import re
import unicodedata
from dataclasses import dataclass

WORD_PATTERN = re.compile(
    r"""
      ["“][^"“”]+["”]          # quoted text
    | \d{4}-\d\d-\d\d          # an ISO date
    | (?:(?<!\w)\.)?\d+(?:[.,]\d+)*  # digits
    | [^\W\d_][^\W_]*          # a word
    | [-–−](?=\s?[\d$€£])      # a dash before a number; other dashes only separate words
    | \.(?=\s|$)               # the end of a sentence
    | [<>!]= | [,;?!\n<>=≥≤+%/&$€£¥₹]
    """,
    re.VERBOSE,
)

Phrase = tuple[str, ...]


@dataclass(frozen=True)
class Word:
    """`text` has no case or accents. `start` and `end` are offsets into the original text."""

    text: str
    start: int
    end: int


def normalize_word(text: str) -> str:
    decomposed = unicodedata.normalize("NFKD", text.casefold())
    return "".join(character for character in decomposed if not unicodedata.combining(character))


def split_words(text: str) -> list[Word]:
    return [Word(normalize_word(match[0]), *match.span()) for match in WORD_PATTERN.finditer(text)]


def build_phrase(text: str) -> Phrase:
    return tuple(word.text for word in split_words(text))

"""Splitting text into the words by which phrases are looked up."""

import re
import tomllib
import unicodedata
from dataclasses import dataclass
from functools import cache
from importlib.resources import files

from dealwave.core.models import JsonObject
from dealwave.core.text import fold_text

WORD_PATTERN = re.compile(
    r"""
      ["“][^"“”]+["”]          # quoted text
    | \d{4}-\d\d-\d\d          # an ISO date
    | \d*0['’]?s\b             # "the 80s", which is not the number 80
    | (?:(?<!\w)\.)?\d+(?:[.,]\d+)*  # digits
    | [^\W\d_][^\W_]*          # a word
    | (?<=\w)['’]d\b           # "why'd", unlike the days in "30d"
    | -+> | => | [<>!]= | <>   # arrows and operators
    | [-–−](?=\s?[\d$€£])      # a dash before a number
    | (?<!\S)[-!][^\W\d_]+     # "-seed" and "!seed", which can mean a negation
    | \.(?=\s|$)               # the end of a sentence
    | \n
    | [^\w\s\-–—−.:()'’‘`"“”…\u0300-\u036f]  # any symbol that does not merely separate words
    """,
    re.VERBOSE,
)

MATH_SYMBOL_CATEGORY = "Sm"

Phrase = tuple[str, ...]


@dataclass(frozen=True)
class Word:
    """`text` is unabbreviated, without case or accents. `start` and `end` index the original."""

    text: str
    start: int
    end: int


def read_table(name: str) -> JsonObject:
    return tomllib.loads(files(__package__).joinpath(f"{name}.toml").read_text("utf-8"))


def split_phrases(text: str) -> list[str]:
    return [phrase.strip() for phrase in text.split(",")]


@cache
def load_abbreviations() -> dict[str, str]:
    return {
        abbreviation: word
        for word, text in read_table("abbreviations").items()
        for abbreviation in split_phrases(text)
    }


def normalize_word(text: str) -> str:
    if unicodedata.category(text[0]) == MATH_SYMBOL_CATEGORY:
        # Decomposing "≠" would leave "=".
        return text
    word = fold_text(text)
    return load_abbreviations().get(word, word)


def split_words(text: str) -> list[Word]:
    return [Word(normalize_word(match[0]), *match.span()) for match in WORD_PATTERN.finditer(text)]


def build_phrase(text: str) -> Phrase:
    return tuple(word.text for word in split_words(text))

"""Cleaning and comparing the text of cells."""

import re
import unicodedata
from functools import lru_cache

from dealwave.core.text import fold_text

CONTROL_CHARACTERS = re.compile(r"[\x00-\x08\x0b-\x1f\x7f\u200b\ufeff\ufffe\uffff]")
PUNCTUATION = re.compile(r"[!-/:-@\[-`{-~\u2010-\u205e\u2212]")
LEADING_NUMBER = re.compile(r"^[0-9]{1,2} ")
# A leading apostrophe is matched too, so that escaping is reversible.
FORMULA_START = re.compile(r"'*[=+\-@\t\r]")
MISSING_VALUE_KEYS = {
    "", "n a", "na", "nan", "none", "null", "tbd", "tbc", "tba", "n d", "unknown",
    "undisclosed", "not disclosed", "not available", "not applicable", "k a",
}  # fmt: skip


def clean_text(text: str) -> str:
    text = text.replace("\r\n", "\n").replace("\r", "\n")
    return unicodedata.normalize("NFC", CONTROL_CHARACTERS.sub("", text)).strip()


@lru_cache(maxsize=4096)
def build_key(text: str) -> str:
    """Return the words of `text` without case, accents and punctuation."""
    return " ".join(PUNCTUATION.sub(" ", fold_text(text)).split())


@lru_cache(maxsize=4096)
def build_term_key(text: str) -> str:
    """As `build_key`, also without the numbering and emoji of "2. Screening" and "✅ Won"."""
    return " ".join(re.findall(r"\w+", LEADING_NUMBER.sub("", build_key(text))))


def is_missing_value(text: str) -> bool:
    return build_key(text) in MISSING_VALUE_KEYS


def escape_formula(text: str) -> str:
    """Prefix an apostrophe where a spreadsheet would evaluate a CSV cell."""
    return f"'{text}" if FORMULA_START.match(text) else text


def unescape_formula(text: str) -> str:
    return text[1:] if text.startswith("'") and FORMULA_START.match(text) else text

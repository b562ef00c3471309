"""Comparing and shortening users' text."""

import re
import unicodedata

# Marks of other scripts distinguish letters, as in Japanese "か" and "が".
LATIN_ACCENTS = re.compile(r"[\u0300-\u036f]")


def fold_text(text: str) -> str:
    """Remove case and accents, so that "zoe" matches "Zoë"."""
    return LATIN_ACCENTS.sub("", unicodedata.normalize("NFKD", text).casefold())


def truncate_text(text: str, max_length: int) -> str:
    return text if len(text) <= max_length else f"{text[: max_length - 1].rstrip()}…"

"""The topics that a pitch deck is expected to cover, and their detection in page text."""

import re
import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass


@dataclass(frozen=True)
class DeckTopic:
    key: str
    label: str
    max_points: int
    keywords: tuple[str, ...]


DECK_TOPICS = (
    DeckTopic("problem", "Problem", 10, ("problem", "pain point", "challenge", "status quo")),
    DeckTopic("solution", "Solution", 10, ("solution", "how it works", "our product")),
    DeckTopic("market", "Market", 10, ("market", "tam", "opportunity")),
    DeckTopic("traction", "Traction", 10, ("traction", "mrr", "arr", "growth", "retention")),
    DeckTopic(
        "business_model",
        "Business model",
        8,
        ("business model", "revenue model", "pricing", "unit economics", "subscription"),
    ),
    DeckTopic(
        "competition", "Competition", 8, ("competition", "competitor", "competitive", "alternative")
    ),
    DeckTopic("team", "Team", 8, ("team", "founder", "cofounder", "ceo")),
    DeckTopic(
        "funding", "Funding", 6, ("raising", "the ask", "use of funds", "financials", "projection")
    ),
)


def find_topic_pages(page_texts: Sequence[str]) -> dict[str, int]:
    """Map each topic's key to the first page number that has one of its keywords as a word."""
    page_number_by_topic: dict[str, int] = {}
    for page_number, page_text in enumerate(page_texts, start=1):
        # NFKC expands the ligatures (such as "fi") that PDF text layers contain.
        text = " ".join(unicodedata.normalize("NFKC", page_text).casefold().split())
        for topic in DECK_TOPICS:
            if any(re.search(rf"\b{keyword}s?\b", text) for keyword in topic.keywords):
                page_number_by_topic.setdefault(topic.key, page_number)
    return page_number_by_topic

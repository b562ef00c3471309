from dataclasses import dataclass
from pathlib import Path

import structlog
from pypdf import PdfReader

from dealwave.scoring.deck_topics import find_topic_pages
from dealwave.scoring.facts import DeckAnalysis

MAX_READ_PAGE_COUNT = 100
MIN_TEXT_LENGTH = 40
UNREADABLE_DECK = DeckAnalysis(page_count=None, has_text=False, page_number_by_topic={})

logger = structlog.get_logger()


@dataclass(frozen=True)
class DeckText:
    page_count: int
    page_texts: list[str]


def extract_deck_text(path: Path) -> DeckText | None:
    """Return None when `path` is not a readable PDF."""
    try:
        with path.open("rb") as content:
            pages = PdfReader(content).pages
            page_texts = [page.extract_text() for page in pages[:MAX_READ_PAGE_COUNT]]
            return DeckText(len(pages), page_texts)
    # pypdf raises built-in exception types as well as its own for a malformed file.
    except Exception as error:
        logger.info("deck is not a readable PDF", error=repr(error))
        return None


def read_deck(path: Path) -> DeckAnalysis:
    deck = extract_deck_text(path)
    if deck is None:
        return UNREADABLE_DECK
    return DeckAnalysis(
        page_count=deck.page_count,
        has_text=sum(len(text.strip()) for text in deck.page_texts) >= MIN_TEXT_LENGTH,
        page_number_by_topic=find_topic_pages(deck.page_texts),
    )

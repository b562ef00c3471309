from dealwave.scoring.criterion import Criterion, format_count
from dealwave.scoring.deck_topics import DECK_TOPICS, DeckTopic
from dealwave.scoring.facts import DocumentKind, RubricInput, ScoredDocument

MIN_PAGE_COUNT = 8
MAX_PAGE_COUNT = 25
NEUTRAL_FRACTION = 0.5
UNREADABLE_EVIDENCE = "The deck could not be read; neutral points"
PENDING_EVIDENCE = "The deck is being read"


def create_deck_criterion(key: str, label: str, max_points: int, advice: str) -> Criterion:
    return Criterion(
        key=f"deck_{key}",
        label=label,
        max_points=max_points,
        advice=advice,
        document_kind=DocumentKind.DECK,
    )


def score_presence(deck: ScoredDocument | None) -> Criterion:
    criterion = create_deck_criterion("attached", "Deck", 20, "Upload your pitch deck")
    if deck is None:
        criterion.risk = "No pitch deck yet"
    else:
        criterion.award_points(1, "Attached")
    return criterion


def score_length(deck: ScoredDocument | None) -> Criterion:
    page_range = f"{MIN_PAGE_COUNT} to {MAX_PAGE_COUNT}"
    criterion = create_deck_criterion("length", "Length", 10, f"Make the deck {page_range} slides")
    if deck is None:
        return criterion
    if deck.deck_analysis is None:
        criterion.award_points(0, PENDING_EVIDENCE)
    elif (page_count := deck.deck_analysis.page_count) is None:
        criterion.award_points(NEUTRAL_FRACTION, UNREADABLE_EVIDENCE)
    elif MIN_PAGE_COUNT <= page_count <= MAX_PAGE_COUNT:
        criterion.award_points(1, format_count(page_count, "slide"))
    else:
        evidence = f"{format_count(page_count, 'slide')}; full points for {page_range}"
        criterion.award_points(0.5, evidence)
    return criterion


def score_topic(deck: ScoredDocument | None, topic: DeckTopic) -> Criterion:
    advice = f"Add a {topic.label.lower()} slide"
    criterion = create_deck_criterion(topic.key, topic.label, topic.max_points, advice)
    if deck is None:
        return criterion
    if deck.deck_analysis is None:
        criterion.award_points(0, PENDING_EVIDENCE)
    elif not deck.deck_analysis.has_text:
        criterion.award_points(NEUTRAL_FRACTION, UNREADABLE_EVIDENCE)
    elif page_number := deck.deck_analysis.page_number_by_topic.get(topic.key):
        criterion.award_points(1, f"Mentioned on slide {page_number}")
    else:
        criterion.award_points(0, "Not found in the deck's text")
        criterion.risk = f"No {topic.label.lower()} slide found in the deck"
    return criterion


def score_one_deck(deck: ScoredDocument | None) -> list[Criterion]:
    topic_criteria = [score_topic(deck, topic) for topic in DECK_TOPICS]
    return [score_presence(deck), score_length(deck), *topic_criteria]


def score_deck(rubric_input: RubricInput) -> list[Criterion]:
    """Score the best of the attached decks, so that adding one never lowers the score."""
    decks = [document for document in rubric_input.documents if document.kind is DocumentKind.DECK]
    if not decks:
        return score_one_deck(None)
    return max(
        (score_one_deck(deck) for deck in decks),
        key=lambda criteria: sum(criterion.points for criterion in criteria),
    )

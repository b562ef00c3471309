"""The result of one rubric criterion, and the point rules that several categories share."""

from dataclasses import dataclass
from enum import StrEnum

from dealwave.scoring.facts import DocumentKind

NOT_PROVIDED = "Not provided"
FULL_ANSWER_LENGTH = 80
FRACTION_DIGIT_COUNT = 9


class Category(StrEnum):
    APPLICATION = "application"
    DECK = "deck"
    TRACTION = "traction"
    TEAM = "team"
    PRODUCT = "product"
    MATERIALS = "materials"


@dataclass(kw_only=True, slots=True)
class Criterion:
    """Following `advice` earns `max_points`, by editing `field` or uploading `document_kind`."""

    key: str
    label: str
    max_points: int
    advice: str
    field: str | None = None
    document_kind: DocumentKind | None = None
    points: int = 0
    evidence: str = NOT_PROVIDED
    strength: str | None = None
    risk: str | None = None

    @property
    def is_provided(self) -> bool:
        return self.evidence != NOT_PROVIDED

    @property
    def is_satisfied(self) -> bool:
        return self.points == self.max_points

    def award_points(self, fraction: float, evidence: str) -> None:
        """Award `fraction` of `max_points`, clamped to 0..1 and rounded down."""
        exact_points = self.max_points * min(max(fraction, 0), 1)
        # In floating point, 30 * (9.6 / 12) is just below 24.
        self.points = int(round(exact_points, FRACTION_DIGIT_COUNT))
        self.evidence = evidence


def format_count(count: int, noun: str) -> str:
    return f"{count:,} {noun}" if count == 1 else f"{count:,} {noun}s"


def score_answer(
    text: str | None, *, field: str, label: str, max_points: int, subject: str
) -> Criterion:
    """Score a written answer: half points when short, all from `FULL_ANSWER_LENGTH` characters."""
    advice = f"Describe {subject} in at least {FULL_ANSWER_LENGTH} characters"
    criterion = Criterion(key=field, field=field, label=label, max_points=max_points, advice=advice)
    if text and len(text) >= FULL_ANSWER_LENGTH:
        criterion.award_points(1, "Answered in full")
    elif text:
        criterion.award_points(
            0.5, f"Short answer; full points from {FULL_ANSWER_LENGTH} characters"
        )
    return criterion

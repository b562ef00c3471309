"""The rubric: a pure function from an application's facts and documents to its score."""

from collections.abc import Collection
from dataclasses import dataclass

from dealwave.scoring.application_criteria import score_application_answers
from dealwave.scoring.criterion import Category, Criterion
from dealwave.scoring.deck_criteria import score_deck
from dealwave.scoring.facts import RubricInput
from dealwave.scoring.materials_criteria import score_materials
from dealwave.scoring.product_criteria import score_product
from dealwave.scoring.summary import compose_summary
from dealwave.scoring.team_criteria import score_team
from dealwave.scoring.traction_criteria import score_traction

MAX_FINDING_COUNT = 4
CATEGORY_SCORERS = {
    Category.APPLICATION: score_application_answers,
    Category.DECK: score_deck,
    Category.TRACTION: score_traction,
    Category.TEAM: score_team,
    Category.PRODUCT: score_product,
    Category.MATERIALS: score_materials,
}
FINDING_PRIORITY = (
    Category.TRACTION,
    Category.TEAM,
    Category.PRODUCT,
    Category.DECK,
    Category.MATERIALS,
)


@dataclass(frozen=True)
class RubricResult:
    criteria: dict[Category, list[Criterion]]
    scores: dict[Category, int]
    total: int
    missing_categories: list[Category]
    summary: str
    strengths: list[str]
    risks: list[str]


def compute_total(scores: Collection[int]) -> int:
    """Return the mean of `scores`, rounded half up."""
    return int(sum(scores) / len(scores) + 0.5)


def apply_rubric(rubric_input: RubricInput) -> RubricResult:
    criteria = {category: scorer(rubric_input) for category, scorer in CATEGORY_SCORERS.items()}
    scores = {
        category: sum(criterion.points for criterion in criteria[category]) for category in criteria
    }
    ranked_criteria = [
        criterion for category in FINDING_PRIORITY for criterion in criteria[category]
    ]
    strengths = [criterion.strength for criterion in ranked_criteria if criterion.strength]
    risks = [criterion.risk for criterion in ranked_criteria if criterion.risk]
    return RubricResult(
        criteria=criteria,
        scores=scores,
        total=compute_total(scores.values()),
        missing_categories=[
            category
            for category in criteria
            if not any(criterion.is_provided for criterion in criteria[category])
        ],
        summary=compose_summary(rubric_input.facts),
        strengths=strengths[:MAX_FINDING_COUNT],
        risks=risks[:MAX_FINDING_COUNT],
    )

"""The improvement plan: a view of the rubric's result, as pure functions."""

from collections.abc import Mapping
from dataclasses import dataclass

from pydantic.alias_generators import to_camel

from dealwave.founder.schemas import PlanStep, ScoreGoal
from dealwave.scoring.criterion import Category, Criterion
from dealwave.scoring.deck_criteria import PENDING_EVIDENCE, UNREADABLE_EVIDENCE
from dealwave.scoring.facts import DocumentKind
from dealwave.scoring.rubric import RubricResult, compute_total

GOAL_STEP_COUNT = 4
MAX_CATEGORY_SCORE = 100
# All criteria of these categories read one input, which their first criterion asks for.
SINGLE_INPUT_CATEGORIES = (Category.DECK, Category.TEAM)
# What the text of an unreadable deck would earn is unknown, so this step has no points.
READABLE_DECK_CRITERION = Criterion(
    key="deck_readable",
    label="Readable deck",
    max_points=0,
    advice="Upload the deck as a PDF with selectable text",
    document_kind=DocumentKind.DECK,
)


@dataclass(frozen=True)
class Improvement:
    category: Category
    criterion: Criterion
    # Depending on its content, the evidence can also satisfy the category's other criteria.
    can_complete_category: bool = False

    @property
    def category_points(self) -> int:
        return self.criterion.max_points - self.criterion.points

    @property
    def max_category_points(self) -> int:
        return MAX_CATEGORY_SCORE if self.can_complete_category else self.category_points


def list_category_improvements(result: RubricResult, category: Category) -> list[Improvement]:
    criteria = result.criteria[category]
    if category in SINGLE_INPUT_CATEGORIES and category in result.missing_categories:
        return [Improvement(category, criteria[0], can_complete_category=True)]
    if any(criterion.evidence == PENDING_EVIDENCE for criterion in criteria):
        return []
    if any(criterion.evidence == UNREADABLE_EVIDENCE for criterion in criteria):
        return [Improvement(category, READABLE_DECK_CRITERION)]
    return [
        Improvement(category, criterion) for criterion in criteria if not criterion.is_satisfied
    ]


def list_improvements(result: RubricResult) -> list[Improvement]:
    """Return what founders can do now, the most valuable first."""
    improvements = [
        improvement
        for category in Category
        for improvement in list_category_improvements(result, category)
    ]
    return sorted(improvements, key=lambda improvement: -improvement.max_category_points)


def compute_gain(result: RubricResult, category: Category, category_points: int) -> int:
    scores = result.scores | {category: result.scores[category] + category_points}
    return compute_total(scores.values()) - result.total


def build_goal(result: RubricResult) -> ScoreGoal | None:
    improvements = [
        improvement
        for improvement in list_improvements(result)[:GOAL_STEP_COUNT]
        if improvement.category_points > 0
    ]
    scores = dict(result.scores)
    for improvement in improvements:
        scores[improvement.category] += improvement.category_points
    score_total = compute_total(scores.values())
    if score_total == result.total:
        return None
    return ScoreGoal(step_count=len(improvements), score_total=score_total)


def build_steps(
    result: RubricResult, *, is_ticked_by_key: Mapping[str, bool], promises_points: bool
) -> list[PlanStep]:
    """Return the open steps, then those of `is_ticked_by_key` that are now satisfied."""
    satisfied_improvements = [
        Improvement(category, criterion)
        for category, criteria in result.criteria.items()
        for criterion in criteria
        if criterion.is_satisfied and criterion.key in is_ticked_by_key
    ]
    steps = []
    for order, improvement in enumerate(list_improvements(result) + satisfied_improvements):
        criterion = improvement.criterion
        is_satisfied = improvement in satisfied_improvements
        has_points = promises_points and improvement.category_points > 0
        points = compute_gain(result, improvement.category, improvement.category_points)
        max_points = compute_gain(result, improvement.category, improvement.max_category_points)
        step = PlanStep(
            id=criterion.key,
            text=criterion.advice,
            category=improvement.category,
            order=order,
            done=is_satisfied or is_ticked_by_key.get(criterion.key, False),
            is_satisfied=is_satisfied,
            points=points if has_points else None,
            max_points=max_points if has_points else None,
            field=to_camel(criterion.field) if criterion.field else None,
            document_kind=criterion.document_kind,
        )
        steps.append(step)
    return steps

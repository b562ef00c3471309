from dealwave.scoring.criterion import Criterion, score_answer
from dealwave.scoring.facts import PRODUCT_STAGE_LABELS, ApplicationFacts, ProductStage, RubricInput

FRACTION_BY_STAGE = {
    ProductStage.IDEA: 0.2,
    ProductStage.PROTOTYPE: 0.5,
    ProductStage.BETA: 0.75,
    ProductStage.LIVE: 1,
}


def score_stage(facts: ApplicationFacts) -> Criterion:
    criterion = Criterion(
        key="product_stage",
        field="product_stage",
        label="Stage",
        max_points=45,
        advice="Launch the product and mark it as live",
    )
    stage = facts.product_stage
    if stage is not None:
        criterion.award_points(FRACTION_BY_STAGE[stage], PRODUCT_STAGE_LABELS[stage])
    if stage is ProductStage.LIVE:
        criterion.strength = "Product is live, with a demo" if facts.demo_url else "Product is live"
    if stage is ProductStage.IDEA:
        criterion.risk = "The product is still an idea"
    return criterion


def score_demo(facts: ApplicationFacts) -> Criterion:
    criterion = Criterion(
        key="demo_url", field="demo_url", label="Demo", max_points=25, advice="Link a product demo"
    )
    if facts.demo_url:
        criterion.award_points(1, "Demo linked")
    return criterion


def score_product(rubric_input: RubricInput) -> list[Criterion]:
    facts = rubric_input.facts
    advantage = score_answer(
        facts.advantage,
        field="advantage",
        label="Advantage",
        max_points=30,
        subject="what sets you apart",
    )
    return [score_stage(facts), score_demo(facts), advantage]

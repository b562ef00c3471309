from dealwave.core.money import format_amount
from dealwave.scoring.criterion import Criterion, score_answer
from dealwave.scoring.facts import ApplicationFacts, RubricInput

# field, label, max_points, subject
WRITTEN_ANSWERS = (
    ("description", "Pitch", 25, "what you do"),
    ("problem", "Problem", 20, "the problem"),
    ("market", "Market", 15, "your market"),
    ("business_model", "Business model", 15, "how you earn money"),
    ("use_of_funds", "Use of funds", 10, "your use of funds"),
)
FIELDS_EXPECTING_A_FIGURE = ("problem", "market", "business_model", "use_of_funds")
# field, label, max_points, advice
AMOUNT_ANSWERS = (
    ("ask_amount", "Ask", 10, "State how much you are asking for"),
    ("round_size", "Round size", 5, "State the size of the round"),
)


def score_written_answer(
    facts: ApplicationFacts, field: str, label: str, max_points: int, subject: str
) -> Criterion:
    text = getattr(facts, field)
    criterion = score_answer(text, field=field, label=label, max_points=max_points, subject=subject)
    if field not in FIELDS_EXPECTING_A_FIGURE:
        return criterion
    criterion.advice += ", with a figure"
    if criterion.is_satisfied and not any(character.isdigit() for character in text):
        criterion.award_points(0.7, "Answered; full points with a figure in digits")
        criterion.advice = f"Add a figure to your answer on {subject}"
    return criterion


def score_amount(
    facts: ApplicationFacts, field: str, label: str, max_points: int, advice: str
) -> Criterion:
    criterion = Criterion(key=field, field=field, label=label, max_points=max_points, advice=advice)
    if amount := getattr(facts, field):
        criterion.award_points(1, format_amount(amount, facts.currency))
    return criterion


def score_application_answers(rubric_input: RubricInput) -> list[Criterion]:
    facts = rubric_input.facts
    written_criteria = [score_written_answer(facts, *answer) for answer in WRITTEN_ANSWERS]
    return written_criteria + [score_amount(facts, *answer) for answer in AMOUNT_ANSWERS]

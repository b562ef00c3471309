from dataclasses import replace

from hypothesis import given, seed, settings
from hypothesis import strategies as st

from dealwave.scoring.deck_topics import DECK_TOPICS
from dealwave.scoring.facts import (
    ApplicationFacts,
    DeckAnalysis,
    DocumentKind,
    ProductStage,
    Round,
    RubricInput,
    ScoredDocument,
    TeamMember,
)
from dealwave.scoring.rubric import apply_rubric

SEED = 20270110
answers = st.none() | st.integers(1, 200).map(lambda length: "x" * length)
amounts = st.none() | st.integers(0, 10**12)
team_members = st.builds(
    TeamMember,
    name=st.just("Alex"),
    is_full_time=st.booleans(),
    is_technical=st.booleans(),
    has_founded_before=st.booleans(),
    experience_years=st.none() | st.integers(0, 80),
)
facts = st.builds(
    ApplicationFacts,
    name=st.just("Acme"),
    description=answers,
    advantage=answers,
    round=st.none() | st.sampled_from(Round),
    currency=st.sampled_from(["EUR", "JPY", "XOF"]),
    ask_amount=amounts,
    monthly_revenue=amounts,
    monthly_growth_percent=st.none() | st.floats(-100, 10_000),
    customer_count=st.none() | st.integers(0, 10**9),
    runway_months=st.none() | st.integers(0, 600),
    product_stage=st.none() | st.sampled_from(ProductStage),
    team=st.lists(team_members, max_size=5),
)
deck_analyses = st.builds(
    lambda values: DeckAnalysis(**values),
    st.fixed_dictionaries(
        {
            "page_count": st.none() | st.integers(0, 300),
            "has_text": st.booleans(),
            "page_number_by_topic": st.dictionaries(
                st.sampled_from([topic.key for topic in DECK_TOPICS]), st.integers(1, 100)
            ),
        }
    ),
)
documents = st.builds(ScoredDocument, st.sampled_from(DocumentKind), st.none() | deck_analyses)
rubric_inputs = st.builds(RubricInput, facts, st.lists(documents, max_size=4), st.booleans())


@seed(SEED)
@settings(deadline=None)
@given(rubric_inputs)
def test_scores_stay_between_0_and_100(rubric_input):
    result = apply_rubric(rubric_input)

    assert all(0 <= score <= 100 for score in [result.total, *result.scores.values()])


@seed(SEED)
@settings(deadline=None)
@given(rubric_inputs, documents)
def test_adding_a_document_never_lowers_a_score(rubric_input, document):
    scores_before = apply_rubric(rubric_input).scores

    extended_input = replace(rubric_input, documents=[*rubric_input.documents, document])

    scores_after = apply_rubric(extended_input).scores
    assert all(scores_after[category] >= score for category, score in scores_before.items())

from decimal import Decimal

import pytest

from dealwave.scoring.criterion import Category
from dealwave.scoring.deck_reader import read_deck
from dealwave.scoring.facts import ApplicationFacts, DocumentKind, RubricInput, ScoredDocument
from dealwave.scoring.rubric import apply_rubric, compute_total
from tests.support.files import build_pdf


def score_facts(documents=(), **facts):
    return apply_rubric(RubricInput(ApplicationFacts(name="Acme", **facts), documents))


@pytest.fixture
def read_content(tmp_path):
    def read_content(content):
        path = tmp_path / "deck"
        path.write_bytes(content)
        return read_deck(path)

    return read_content


def test_total_is_rounded_half_up():
    assert compute_total([74, 75, 74, 75, 74, 75]) == 75


@pytest.mark.parametrize("category", Category)
def test_category_has_one_hundred_points(category):
    assert sum(criterion.max_points for criterion in score_facts().criteria[category]) == 100


def test_categories_without_evidence_are_missing():
    assert score_facts().missing_categories == list(Category)


def test_exact_fraction_of_a_threshold_loses_no_point():
    result = score_facts(round="series_a", monthly_growth_percent=9.6)

    assert result.scores[Category.TRACTION] == 24


def test_zero_revenue_is_evidence():
    assert Category.TRACTION not in score_facts(monthly_revenue=0).missing_categories


@pytest.mark.parametrize(
    ("funding_round", "revenue", "currency", "expected_points"),
    [
        ("seed", 60_000, "EUR", 35),
        ("seed", 30_000, "EUR", 17),
        ("seed", 330_000, "SEK", 17),
        ("series_a", 60_000, "EUR", 8),
    ],
)
def test_revenue_points_follow_round_and_currency(
    funding_round, revenue, currency, expected_points
):
    result = score_facts(round=funding_round, monthly_revenue=revenue, currency=currency)

    assert result.scores[Category.TRACTION] == expected_points


@pytest.mark.parametrize(
    ("answer", "expected_points"), [("Hail costs 5%", 10), ("x" * 80, 14), ("x" * 79 + "5", 20)]
)
def test_problem_needs_length_and_a_figure(answer, expected_points):
    assert score_facts(problem=answer).scores[Category.APPLICATION] == expected_points


def test_short_runway_is_a_risk():
    assert "7 months of runway" in score_facts(runway_months=7).risks


def test_summary_is_composed_from_the_facts():
    result = score_facts(
        description="Sells kites", monthly_revenue=Decimal(62_000), customer_count=1
    )

    assert result.summary == "Sells kites. Earns $62K a month from 1 customer."


@pytest.mark.parametrize(
    "content", [build_pdf(*[""] * 3), b"not a PDF"], ids=["no text", "corrupt"]
)
def test_unreadable_deck_gets_neutral_points(read_content, content):
    result = score_facts([ScoredDocument(DocumentKind.DECK, read_content(content))])

    assert result.scores[Category.DECK] == 60


def test_only_the_first_hundred_pages_are_read(read_content):
    analysis = read_content(build_pdf(*["Filler text"] * 99, "Market", "Team"))

    assert analysis.page_number_by_topic == {"market": 100}

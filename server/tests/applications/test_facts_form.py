import pytest

from dealwave.applications.facts_form import FactsForm, TeamMemberForm, parse_facts_form
from dealwave.core.errors import FieldError


def get_field_errors(**fields):
    with pytest.raises(FieldError) as error_info:
        parse_facts_form(FactsForm(name="Acme", **fields))
    return error_info.value.fields


def test_experience_may_name_its_unit():
    member = TeamMemberForm(name="Ada", experience_years="5 years")

    facts = parse_facts_form(FactsForm(name="Acme", team=[member]))

    assert facts.team[0].experience_years == 5


@pytest.mark.parametrize("text", ["10-12%", "$12"])
def test_unclear_growth_gets_an_example_that_is_no_amount(text):
    errors = get_field_errors(monthly_growth_percent=text)

    assert errors == {"monthlyGrowthPercent": "Enter one number, such as 12."}


@pytest.mark.parametrize("text", ["2018", "acme.com,acme.io", "acme"])
def test_website_must_be_one_domain(text):
    assert get_field_errors(website=text).keys() == {"website"}


@pytest.mark.parametrize(
    ("field", "text", "expected_value"),
    [
        ("runway_months", "2 years", 24),
        ("runway_months", "1.5 yrs", 18),
        ("runway_months", "18m", 18),
        ("monthly_revenue", "40k/month", 40_000),
        ("monthly_revenue", "1.2M MRR", 1_200_000),
        ("monthly_growth_percent", "+12% MoM", 12),
        ("customer_count", "25 customers", 25),
        ("sector", "fin tech", "Fintech"),
        ("sector", "space tourism", "space tourism"),
    ],
)
def test_typed_value_is_normalized(field, text, expected_value):
    facts = parse_facts_form(FactsForm(name="Acme", **{field: text}))

    assert getattr(facts, field) == expected_value


@pytest.mark.parametrize(
    "values",
    [
        {"monthly_revenue": "480k year"},
        {"monthly_growth_percent": "200% a year"},
        {"team": [{"name": "Ann", "experience_years": "6 months"}]},
    ],
)
def test_number_with_another_unit_is_refused(values):
    assert len(get_field_errors(**values)) == 1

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

from http import HTTPStatus

import pytest

from dealwave.core.clock import get_current_time
from dealwave.pitches.model_script import write_script
from dealwave.pitches.models import PitchVideo
from dealwave.pitches.script import compose_script, extract_statement, extract_tagline
from dealwave.pitches.website import WebsiteSummary
from dealwave.scoring.facts import ApplicationFacts
from tests.support.consent import set_ai_consent

DESCRIPTION = "Runs payroll for 40 dairy farms in Ireland."


@pytest.fixture
def write_with_model(runtime, founder_client, model_server):
    async def write_with_model(reply):
        await set_ai_consent(founder_client)
        model_server.replies.append(reply)
        pitch = PitchVideo(requested_by_id=founder_client.user.id, created_at=get_current_time())
        facts = ApplicationFacts(name="Acme", description=DESCRIPTION)
        return await write_script(runtime, pitch, facts, WebsiteSummary())

    return write_with_model


def build_reply(**lines):
    return {"tagline": None, "description": None, "use_of_funds": None} | lines


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (f"{DESCRIPTION} Sold through vets.", DESCRIPTION),
        (
            "Payroll software that is sold to U.S. farms.",
            "Payroll software that is sold to U.S. farms.",
        ),
        ("Payroll 🚀\n for   farms", "Payroll for farms"),
        ("Cafe\u0301 для всех", "Café для всех"),
        ("Payroll for farms 🌾.", "Payroll for farms."),
        ("農場の給与計算", None),
        ("Saves farms ৳5M", None),
        (f"{DESCRIPTION} Known in Japan as 給与.", DESCRIPTION),
        (
            "Payroll software for dairy farms in the US. Sold through vets.",
            "Payroll software for dairy farms in the US.",
        ),
        (
            "Payroll software for farms around St. Louis.",
            "Payroll software for farms around St. Louis.",
        ),
    ],
)
def test_statement_is_the_drawable_opening_sentence(text, expected):
    assert extract_statement(text) == expected


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("Acme | Payroll for farms", "Payroll for farms"),
        ("Same-day payroll for farms – Acme", "Same-day payroll for farms"),
        ("Home - Acme", None),
        ("Welcome to Acme", None),
    ],
)
def test_tagline_is_the_descriptive_part_of_the_page_title(title, expected):
    assert extract_tagline(title, "Acme") == expected


def test_website_description_replaces_a_missing_one():
    script = compose_script(ApplicationFacts(name="Acme"), WebsiteSummary(description=DESCRIPTION))

    assert script.description == DESCRIPTION


async def test_configured_model_writes_the_script(write_with_model):
    script = await write_with_model(build_reply(description="Payday for 40 farms in Ireland."))

    assert script.description == "Payday for 40 farms in Ireland."


@pytest.mark.parametrize(
    "line", ["Payroll for 400 farms.", "Payroll that saves 40%.", "Payroll trusted by Danone."]
)
async def test_model_line_with_an_invented_fact_is_discarded(write_with_model, line):
    script = await write_with_model(build_reply(description=line))

    assert script.description == DESCRIPTION


async def test_model_cannot_add_a_use_of_funds(write_with_model):
    script = await write_with_model(build_reply(use_of_funds="Grow the sales team."))

    assert script.use_of_funds is None


async def test_model_failure_falls_back_to_the_founders_text(write_with_model):
    script = await write_with_model(HTTPStatus.INTERNAL_SERVER_ERROR)

    assert script.description == DESCRIPTION

import pytest

from dealwave.applications.models import Stage
from dealwave.search.service import MAX_RESULT_COUNT

VOLTGRID_FACTS = {
    "name": "Voltgrid",
    "sector": "Climate",
    "description": "Turns idle batteries into capacity.",
    "team": [{"name": "Zoë Müller"}],
}


async def get_results(client, text):
    return (await client.get("/search", params={"text": text})).json()


async def search_names(client, text):
    return [card["name"] for card in (await get_results(client, text))["items"]]


@pytest.mark.parametrize(
    "text",
    ["vo", "  VOLTGRID ", "grid", "climate", "batteries", "zoe muller", "Müller", "idle climate"],
)
async def test_text_matches_any_searched_field(manager_client, create_application, text):
    await create_application(**VOLTGRID_FACTS)
    await create_application(name="Ledgerly", sector="Fintech")

    assert await search_names(manager_client, text) == ["Voltgrid"]


@pytest.mark.parametrize("text", ["voltgird", "vlotgrid", "volgrid", "climte", "idle bateries"])
async def test_small_typos_are_tolerated(manager_client, create_application, text):
    await create_application(**VOLTGRID_FACTS)
    await create_application(name="Ledgerly", sector="Fintech")

    assert await search_names(manager_client, text) == ["Voltgrid"]


@pytest.mark.parametrize("text", ["Voltgrid GmbH", "Voltgrid, Inc.", "Voltgrid Pvt. Ltd."])
async def test_legal_form_does_not_hide_a_match(manager_client, create_application, text):
    await create_application(name="Voltgrid")

    assert await search_names(manager_client, text) == ["Voltgrid"]


@pytest.mark.parametrize(("text", "is_approximate"), [("voltgrid", False), ("voltgird", True)])
async def test_results_report_an_approximate_match(
    manager_client, create_application, text, is_approximate
):
    await create_application(name="Voltgrid")

    assert (await get_results(manager_client, text))["isApproximate"] is is_approximate


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        ("%", "100% Oat"),
        ("_", "snake_case"),
        ("'", "O'Hare Labs"),
        ("o’hare", "O'Hare Labs"),
        ('"', 'The "Box"'),
        ("\\", "Back\\slash"),
        ("/", "Either/Or"),
        ("電池", "東京電池"),
    ],
)
async def test_special_characters_stay_text(
    manager_client, create_application, text, expected_name
):
    await create_application(name=expected_name)
    await create_application(**VOLTGRID_FACTS)

    assert await search_names(manager_client, text) == [expected_name]


async def test_two_letters_match_only_the_start_of_a_word(manager_client, create_application):
    await create_application(name="Cobaltic", sector="AI")
    await create_application(name="Railfix", description="Maintains trains.")

    assert await search_names(manager_client, "ai") == ["Cobaltic"]


async def test_name_match_ranks_above_a_higher_score(manager_client, create_application):
    await create_application(name="Helio", description="Balances the grid.", score_total=90)
    await create_application(name="Voltgrid", score_total=10)

    assert await search_names(manager_client, "grid") == ["Voltgrid", "Helio"]


@pytest.mark.parametrize("stage", Stage)
async def test_every_stage_is_searched(manager_client, create_application, stage):
    await create_application(name="Voltgrid", stage=stage)

    assert await search_names(manager_client, "volt") == ["Voltgrid"]


async def test_results_past_the_limit_are_reported(manager_client, create_application):
    for index in range(MAX_RESULT_COUNT + 1):
        await create_application(name=f"Acme {index}")

    results = await get_results(manager_client, "acme")

    assert (len(results["items"]), results["hasMore"]) == (MAX_RESULT_COUNT, True)


async def test_statement_count_is_independent_of_the_result_count(
    manager_client, create_application, executed_statements
):
    for name in ["Acme One", "Acme Two", "Acme Three"]:
        await create_application(name=name)

    async def count_statements(text):
        executed_statements.clear()
        await get_results(manager_client, text)
        return len(executed_statements)

    assert await count_statements("acme") == await count_statements("three")


async def test_other_fund_finds_nothing(other_fund_client, create_application):
    await create_application(name="Voltgrid")

    assert await search_names(other_fund_client, "voltgrid") == []


async def test_founder_is_forbidden(founder_client):
    assert (await founder_client.get("/search?text=acme")).status_code == 403


@pytest.mark.parametrize("text", [" ", "a" * 201, "a\x00b"])
async def test_invalid_text_is_refused(manager_client, text):
    assert (await manager_client.get("/search", params={"text": text})).status_code == 422

from decimal import Decimal

import pytest

from dealwave.applications.models import Stage
from dealwave.funds.schemas import Thesis
from dealwave.funds.service import set_thesis

FITTING_FACTS = {"sector": "Climate", "round": "seed", "country": "DE", "ask_amount": 500_000}


async def list_names(client, **parameters):
    response = await client.get("/applications", params=parameters)
    return [card["name"] for card in response.json()["items"]]


async def test_list_is_filtered_by_stage(manager_client, create_application):
    await create_application(name="Waiting")
    await create_application(name="Decided", stage=Stage.PASSED)

    assert await list_names(manager_client, stage="new") == ["Waiting"]


@pytest.mark.parametrize(
    ("sort", "expected_names"),
    [("score", ["B", "C", "A"]), ("newest", ["C", "B", "A"]), ("oldest", ["A", "B", "C"])],
)
async def test_list_is_sorted(manager_client, create_application, sort, expected_names):
    for name, score_total in [("A", 10), ("B", 90), ("C", 50)]:
        await create_application(name=name, score_total=score_total)

    assert await list_names(manager_client, sort=sort) == expected_names


async def test_pages_of_equal_scores_have_no_gap_or_duplicate(manager_client, create_application):
    for name in "ABC":
        await create_application(name=name)
    first_page = (await manager_client.get("/applications?limit=2")).json()

    remaining_names = await list_names(manager_client, limit=2, cursor=first_page["nextCursor"])

    first_names = [card["name"] for card in first_page["items"]]
    assert sorted(first_names + remaining_names) == ["A", "B", "C"]


@pytest.mark.parametrize(("field", "value"), [("cursor", "invalid"), ("limit", 201)])
async def test_invalid_paging_gets_a_field_error(manager_client, field, value):
    response = await manager_client.get("/applications", params={field: value})

    assert response.json()["fields"].keys() == {field}


async def test_other_fund_lists_nothing(other_fund_client, create_application):
    await create_application()

    assert await list_names(other_fund_client) == []


async def test_other_funds_application_is_not_found(other_fund_client, create_application):
    application = await create_application()

    assert (await other_fund_client.get(f"/applications/{application.id}")).status_code == 404


async def test_founder_cannot_read_the_funds_view(founder_client, create_application):
    application = await create_application(founder=founder_client)

    assert (await founder_client.get(f"/applications/{application.id}")).status_code == 403


@pytest.mark.parametrize(
    ("changed_facts", "expected_fit"),
    [
        ({}, "fits"),
        ({"sector": "climate"}, "fits"),
        ({"sector": "Consumer", "country": "US"}, "sector"),
        ({"round": "series_b"}, "round"),
        ({"country": "US"}, "country"),
        ({"ask_amount": 5_000_000}, "cheque"),
        ({"ask_amount": 5_000_000, "currency": "SEK"}, "fits"),
        ({"sector": None}, None),
    ],
)
async def test_card_names_the_first_thesis_mismatch(
    manager_client, create_application, fund, save_row, changed_facts, expected_fit
):
    thesis = Thesis(
        sectors=["Climate"],
        rounds=["seed"],
        countries=["DE"],
        min_cheque=None,
        max_cheque=Decimal(1_000_000),
    )
    set_thesis(fund, thesis)
    await save_row(fund)
    application = await create_application(**FITTING_FACTS | changed_facts)

    response = await manager_client.get(f"/applications/{application.id}")

    assert response.json()["thesisFit"] == expected_fit


async def test_sector_filter_ignores_case(manager_client, create_application):
    await create_application(name="Acme", sector="robotics")

    response = await manager_client.get("/applications", params={"sectors": "Robotics"})

    assert [card["name"] for card in response.json()["items"]] == ["Acme"]

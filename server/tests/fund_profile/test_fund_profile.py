import pytest

from tests.support.files import build_image
from tests.support.requests import upload_file
from tests.support.sockets import drain_events

PROFILE_WITHOUT_THESIS = {
    "name": "Alder Ventures",
    "currency": "USD",
    "sectors": [],
    "rounds": [],
    "countries": [],
    "minCheque": "",
    "maxCheque": "",
}


async def update_fund(client, **fields):
    return await client.put("/fund", json=PROFILE_WITHOUT_THESIS | fields)


async def replace_logo(client):
    upload_id = await upload_file(client, build_image(), purpose="image")
    return (await update_fund(client, logoUploadId=upload_id)).json()["logoUrl"]


async def test_manager_cannot_update_fund(manager_client):
    assert (await update_fund(manager_client)).status_code == 403


async def test_cheque_range_is_parsed_as_typed(admin_client):
    response = await update_fund(admin_client, minCheque="$250k", maxCheque="2,5 M")

    thesis = response.json()["thesis"]
    assert (thesis["minCheque"], thesis["maxCheque"]) == (250_000, 2_500_000)


@pytest.mark.parametrize(
    ("fields", "invalid_field"),
    [
        ({"minCheque": "some"}, "minCheque"),
        ({"minCheque": "-5"}, "minCheque"),
        ({"maxCheque": "€1M"}, "maxCheque"),
        ({"maxCheque": "9" * 30}, "maxCheque"),
        ({"minCheque": "2M", "maxCheque": "1M"}, "maxCheque"),
        ({"minCheque": "1M", "currency": "MNT"}, "currency"),
    ],
)
async def test_invalid_cheque_range_is_field_error(admin_client, fields, invalid_field):
    response = await update_fund(admin_client, **fields)

    assert response.json()["fields"].keys() == {invalid_field}


@pytest.mark.parametrize(
    ("fields", "expected_fit"),
    [
        ({"sectors": ["climate"], "countries": ["DE"]}, "fits"),
        ({"sectors": ["Cl_mate", "%", "Climate\\"]}, "sector"),
        ({"rounds": ["series_a"]}, "round"),
        ({"maxCheque": "500K"}, "cheque"),
    ],
)
async def test_thesis_changes_fit_but_not_score(
    director_client, create_application, fields, expected_fit
):
    application = await create_application(
        sector="Climate", round="seed", country="DE", ask_amount=750_000
    )

    await update_fund(director_client, **fields)

    [card] = (await director_client.get("/applications")).json()["items"]
    assert (card["thesisFit"], card["scoreTotal"]) == (expected_fit, application.score_total)


async def test_update_makes_members_refetch_cards(admin_client, manager_client, open_socket):
    websocket = await open_socket(manager_client)

    await update_fund(admin_client, sectors=["Health"])

    assert {"type": "applications.invalidated"} in await drain_events(websocket, manager_client)


async def test_renaming_keeps_form_link(admin_client):
    response = await update_fund(admin_client, name="Alder Partners")

    assert response.json()["formUrl"].endswith("/apply/alder")


async def test_new_logo_deletes_previous_file(admin_client):
    previous_url = await replace_logo(admin_client)

    await replace_logo(admin_client)

    assert (await admin_client.get(previous_url)).status_code == 404

from uuid import uuid4

import pytest

from tests.support.files import build_image
from tests.support.requests import upload_file


async def create_deal(client, facts, **fields):
    return await client.post("/deals", json={"id": str(uuid4()), "facts": facts} | fields)


async def create_deal_with_logo(client):
    upload_id = await upload_file(client, build_image(), purpose="image")
    return (await create_deal(client, {"name": "Acme"}, logoUploadId=upload_id)).json()


async def list_duplicate_names(client, **params):
    response = await client.get("/deals/duplicates", params=params)
    return [card["name"] for card in response.json()["items"]]


async def test_name_alone_creates_private_deal(manager_client):
    card = (await create_deal(manager_client, {"name": "Acme"})).json()

    assert (card["name"], card["stage"], card["isPrivate"]) == ("Acme", "new", True)


async def test_every_invalid_field_is_reported(manager_client):
    facts = {"name": " ", "askAmount": "a lot", "team": [{"name": "Ann", "experienceYears": "x"}]}

    response = await create_deal(manager_client, facts)

    assert response.json()["fields"].keys() == {"name", "askAmount", "team.0.experienceYears"}


async def test_contact_email_receives_nothing(manager_client, deliver_emails):
    await create_deal(manager_client, {"name": "Acme"}, contactEmail="frida@acme.example")

    assert await deliver_emails() == []


async def test_repeated_create_stores_latest_input_once(manager_client):
    deal_id = str(uuid4())
    await create_deal(manager_client, {"name": "Acme"}, id=deal_id)

    await create_deal(manager_client, {"name": "Acme Robotics"}, id=deal_id)

    [card] = (await manager_client.get("/applications")).json()["items"]
    assert card["name"] == "Acme Robotics"


async def test_founder_cannot_create_deal(founder_client):
    assert (await create_deal(founder_client, {"name": "Acme"})).status_code == 403


@pytest.mark.parametrize("growth_percent", [12.345, -1.125, 0, 1e-07, 1500.5])
async def test_edit_keeps_unchanged_number_exactly(
    manager_client, create_application, growth_percent
):
    deal = await create_application(monthly_growth_percent=growth_percent)

    response = await manager_client.patch(f"/deals/{deal.id}", json={"facts": {"city": "Oslo"}})

    assert response.json()["monthlyGrowthPercent"] == growth_percent


async def test_edit_is_refused_once_founder_has_access(
    manager_client, founder_client, create_application
):
    deal = await create_application(founder=founder_client)

    response = await manager_client.patch(f"/deals/{deal.id}", json={"facts": {"city": "Oslo"}})

    assert response.json()["code"] == "founder_has_access"


async def test_deal_of_other_fund_returns_404(other_fund_client, create_application):
    deal = await create_application()

    assert (await other_fund_client.get(f"/deals/{deal.id}")).status_code == 404


@pytest.mark.parametrize(("fields", "has_logo"), [({}, True), ({"logoUploadId": None}, False)])
async def test_only_null_logo_upload_removes_logo(manager_client, fields, has_logo):
    card = await create_deal_with_logo(manager_client)

    response = await manager_client.patch(f"/deals/{card['id']}", json={"facts": {}} | fields)

    assert (response.json()["logoUrl"] is not None) == has_logo


async def test_invalid_logo_is_field_error(manager_client):
    upload_id = await upload_file(manager_client, b"not an image", purpose="image")

    response = await create_deal(manager_client, {"name": "Acme"}, logoUploadId=upload_id)

    assert response.json()["fields"].keys() == {"logo"}


@pytest.mark.parametrize(
    ("stored_name", "typed_name", "is_duplicate"),
    [
        ("Voltgrid", " VOLTGRID ", True),
        ("Voltgrid", "Voltgrids", True),
        ("Voltgrid", "Volt Grid", True),
        ("Acme GmbH", "Acme", True),
        ("Acme", "Acme, Inc.", True),
        ("Café Nórd", "cafe nord", True),
        ("Voltgrid", "Volta", False),
        ("Harvest Robotics", "Tidewater Robotics", False),
        ("Voltgrid", "%", False),
    ],
)
async def test_duplicate_is_found_by_name(
    manager_client, create_application, stored_name, typed_name, is_duplicate
):
    await create_application(name=stored_name)

    names = await list_duplicate_names(manager_client, name=typed_name)

    assert (stored_name in names) == is_duplicate


async def test_duplicate_is_found_by_website(manager_client, create_application):
    await create_application(name="Voltgrid", website="https://www.voltgrid.example")

    names = await list_duplicate_names(manager_client, name="VG", website="Voltgrid.example/about")

    assert names == ["Voltgrid"]


async def test_edited_deal_is_not_its_own_duplicate(manager_client, create_application):
    deal = await create_application()

    assert await list_duplicate_names(manager_client, name="Acme", excludedId=str(deal.id)) == []


async def test_duplicates_exclude_other_funds(other_fund_client, create_application):
    await create_application()

    assert await list_duplicate_names(other_fund_client, name="Acme") == []


async def test_logo_upload_cannot_belong_to_two_deals(manager_client):
    upload_id = await upload_file(manager_client, build_image(), purpose="image")
    body = {"facts": {"name": "Acme"}, "logoUploadId": upload_id}
    await manager_client.post("/deals", json=body | {"id": str(uuid4())})

    response = await manager_client.post("/deals", json=body | {"id": str(uuid4())})

    assert response.status_code == 409


async def test_repeated_create_keeps_its_logo(manager_client):
    upload_id = await upload_file(manager_client, build_image(), purpose="image")
    body = {"id": str(uuid4()), "facts": {"name": "Acme"}, "logoUploadId": upload_id}
    await manager_client.post("/deals", json=body)

    card = (await manager_client.post("/deals", json=body)).json()

    assert (await manager_client.get(card["logoUrl"])).status_code == 200

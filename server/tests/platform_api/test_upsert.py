import asyncio

import pytest

SCORES = {"application": 70, "deck": 71, "traction": 72, "team": 73, "product": 74, "materials": 75}


@pytest.fixture
async def api_key(admin_client):
    return (await admin_client.post("/api-keys", json={"name": "Website"})).json()


@pytest.fixture
def upsert_application(anonymous_client, api_key):
    async def upsert_application(**fields):
        return await anonymous_client.put(
            "/platform/applications/external-1",
            json={"name": "Nimbus"} | fields,
            headers={"Authorization": f"Bearer {api_key['secret']}"},
        )

    return upsert_application


async def get_detail(client, response):
    return (await client.get(f"/applications/{response.json()['id']}")).json()


async def test_simultaneous_upserts_create_one_application(upsert_application):
    responses = await asyncio.gather(upsert_application(), upsert_application())

    assert responses[0].json()["id"] == responses[1].json()["id"]


@pytest.mark.parametrize(("fields", "expected_total"), [({}, 73), ({"scoreTotal": 91}, 91)])
async def test_platform_scores_take_precedence(upsert_application, fields, expected_total):
    response = await upsert_application(scores=SCORES, **fields)

    assert response.json()["scoreTotal"] == expected_total


async def test_platform_summary_is_labelled(upsert_application, admin_client):
    response = await upsert_application(summary="Strong team.")

    detail = await get_detail(admin_client, response)
    assert (detail["summary"], detail["summarySource"]) == ("Strong team.", "platform")


async def test_update_keeps_omitted_fields(upsert_application, admin_client):
    await upsert_application(city="Oslo", scoreTotal=91)

    response = await upsert_application(sector="Climate")

    detail = await get_detail(admin_client, response)
    assert (detail["city"], detail["sector"], detail["scoreTotal"]) == ("Oslo", "Climate", 91)


async def test_contact_email_can_request_a_sign_in_code(upsert_application, anonymous_client):
    await upsert_application(contactEmail="nora@nimbus.example")

    response = await anonymous_client.post("/auth/code", json={"email": "nora@nimbus.example"})

    assert response.status_code == 204


async def test_contact_email_cannot_be_replaced(upsert_application):
    await upsert_application(contactEmail="nora@nimbus.example")

    response = await upsert_application(contactEmail="other@nimbus.example")

    assert response.json()["contactEmail"] == "nora@nimbus.example"


async def test_repeated_upsert_does_not_restore_a_deleted_account(
    upsert_application, founder_client, anonymous_client
):
    email = founder_client.user.email
    await upsert_application(contactEmail=email)
    await founder_client.delete("/me")

    (await upsert_application(contactEmail=email)).raise_for_status()

    assert (await anonymous_client.post("/auth/code", json={"email": email})).status_code == 403


async def test_misspelled_field_is_reported(upsert_application):
    assert (await upsert_application(askAmmount=5)).json()["fields"].keys() == {"askAmmount"}


async def test_revoked_key_is_refused(upsert_application, admin_client, api_key):
    await admin_client.delete(f"/api-keys/{api_key['id']}")

    assert (await upsert_application()).status_code == 401


async def test_key_list_omits_the_secret(admin_client, api_key):
    assert api_key["secret"] not in (await admin_client.get("/api-keys")).text

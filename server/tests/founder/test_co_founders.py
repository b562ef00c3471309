import pytest

from dealwave.accounts.models import Startup, StartupFounder
from tests.support.founders import list_names
from tests.support.requests import update_stage
from tests.support.sockets import receive_event


async def invite_co_founder(client, startup, email):
    return await client.post(f"/founder/startups/{startup.id}/founders", json={"email": email})


async def remove_co_founder(client, startup, email):
    return await client.delete(f"/founder/startups/{startup.id}/founders", params={"email": email})


@pytest.fixture
async def co_founder_client(founder_client, other_founder_client):
    await invite_co_founder(founder_client, founder_client.startup, other_founder_client.user.email)
    return other_founder_client


async def test_invitation_is_emailed(founder_client, deliver_emails):
    await invite_co_founder(founder_client, founder_client.startup, "Tom@Acme.example")

    [email] = await deliver_emails("tom@acme.example")

    assert email.subject == "Frida Holt added you to Acme on Dealwave"


async def test_invited_co_founder_is_listed_as_not_signed_in(founder_client):
    await invite_co_founder(founder_client, founder_client.startup, "tom@acme.example")

    [startup] = (await founder_client.get("/founder/startups")).json()["items"]

    founders = [(founder["name"], founder["hasSignedIn"]) for founder in startup["founders"]]
    assert founders == [("Frida Holt", True), ("Tom", False)]


async def test_co_founder_sees_nothing_of_other_startup(
    founder_client, co_founder_client, create_application, save_row
):
    other_startup = await save_row(Startup(name="Side project"))
    await save_row(StartupFounder(startup_id=other_startup.id, email=founder_client.user.email))
    other_application = await create_application(name="Side project", startup_id=other_startup.id)
    await create_application(founder=founder_client)

    detail_response = await co_founder_client.get(f"/founder/applications/{other_application.id}")

    assert detail_response.status_code == 404
    assert await list_names(co_founder_client) == ["Acme"]
    assert "Side project" not in (await co_founder_client.get("/founder/startups")).text


async def test_fund_member_email_is_field_error(founder_client, manager_client):
    email = manager_client.user.email

    response = await invite_co_founder(founder_client, founder_client.startup, email)

    assert "fund account" in response.json()["fields"]["email"]


async def test_invitation_to_other_startup_returns_404(founder_client, other_founder_client):
    email = founder_client.user.email

    response = await invite_co_founder(founder_client, other_founder_client.startup, email)

    assert response.status_code == 404


async def test_removed_co_founder_loses_access(
    founder_client, co_founder_client, create_application
):
    await create_application(founder=founder_client)

    await remove_co_founder(founder_client, founder_client.startup, co_founder_client.user.email)

    assert await list_names(co_founder_client) == []


async def test_removal_resets_socket(founder_client, co_founder_client, open_socket):
    websocket = await open_socket(co_founder_client)

    await remove_co_founder(founder_client, founder_client.startup, co_founder_client.user.email)

    assert await receive_event(websocket, "access.changed")


async def test_removal_deletes_notifications_about_startup(
    founder_client, co_founder_client, manager_client, create_application, reveal_stages
):
    application = await create_application(founder=founder_client)
    await update_stage(manager_client, application.id, stage="in_review")
    await reveal_stages(minutes=1)

    await remove_co_founder(founder_client, founder_client.startup, co_founder_client.user.email)

    assert (await co_founder_client.get("/notifications")).json()["items"] == []


async def test_removing_contact_makes_remaining_founder_contact(
    founder_client, co_founder_client, manager_client, create_application
):
    application = await create_application(founder=founder_client)

    await remove_co_founder(co_founder_client, founder_client.startup, founder_client.user.email)

    detail = (await manager_client.get(f"/applications/{application.id}")).json()
    assert detail["contactEmail"] == co_founder_client.user.email


async def test_last_founder_cannot_leave(founder_client):
    email = founder_client.user.email

    response = await remove_co_founder(founder_client, founder_client.startup, email)

    assert response.json()["code"] == "last_founder"

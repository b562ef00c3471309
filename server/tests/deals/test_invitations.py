import pytest

from dealwave.applications.models import ApplicationSource, Stage
from tests.support.discussions import attach_fund_file
from tests.support.founders import get_detail, list_names

FOUNDER_EMAIL = "frida@acme.example"


@pytest.fixture
async def deal(create_application):
    return await create_application(
        source=ApplicationSource.IMPORT, contact_email=FOUNDER_EMAIL, stage=Stage.PIPELINE
    )


async def invite_founder(client, deal, email=FOUNDER_EMAIL):
    return await client.post(f"/deals/{deal.id}/invitation", json={"contactEmail": email})


async def test_private_imported_application_is_invisible_to_its_contact(founder_client, deal):
    response = await founder_client.get(f"/founder/applications/{deal.id}")

    assert response.status_code == 404
    assert await list_names(founder_client) == []


async def test_contact_of_private_application_cannot_sign_in(anonymous_client, deal):
    response = await anonymous_client.post("/auth/code", json={"email": deal.contact_email})

    assert response.json()["code"] == "unknown_email"


async def test_invited_founder_sees_current_stage(manager_client, founder_client, deal):
    await invite_founder(manager_client, deal)

    assert (await get_detail(founder_client, deal.id))["stage"] == "pipeline"


async def test_invited_founder_sees_previewed_facts(manager_client, founder_client, deal):
    preview = (await manager_client.get(f"/deals/{deal.id}")).json()

    await invite_founder(manager_client, deal)

    assert (await get_detail(founder_client, deal.id))["facts"] == preview["facts"]


async def test_invitation_email_links_to_app(manager_client, deal, deliver_emails):
    await invite_founder(manager_client, deal)

    [email] = await deliver_emails(FOUNDER_EMAIL)

    assert "https://get.dealwave.example" in email.text


async def test_repeated_invitation_sends_one_email(manager_client, deal, deliver_emails):
    await invite_founder(manager_client, deal)

    response = await invite_founder(manager_client, deal)

    assert response.status_code == 200
    assert len(await deliver_emails()) == 1


async def test_fund_cannot_invite_second_person(manager_client, deal):
    await invite_founder(manager_client, deal)

    response = await invite_founder(manager_client, deal, "someone@else.example")

    assert response.json()["code"] == "founder_has_access"


async def test_fund_member_email_is_field_error(manager_client, deal):
    response = await invite_founder(manager_client, deal, manager_client.user.email)

    assert "fund account" in response.json()["fields"]["contactEmail"]


async def test_invitation_gives_co_founders_of_other_startup_no_access(
    manager_client, founder_client, other_founder_client, deal
):
    founders_path = f"/founder/startups/{founder_client.startup.id}/founders"
    await founder_client.post(founders_path, json={"email": other_founder_client.user.email})

    await invite_founder(manager_client, deal)

    assert await list_names(other_founder_client) == []


async def test_invitation_removes_points_of_fund_documents(manager_client, deal):
    await attach_fund_file(manager_client, deal, kind="cap_table")

    response = await invite_founder(manager_client, deal)

    assert response.json()["scoreTotal"] == deal.score_total

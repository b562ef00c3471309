import asyncio

import pytest

from dealwave.accounts.models import Role


async def invite_member(client, email="new@alder.example"):
    return await client.post("/members", json={"email": email, "role": "manager"})


async def test_invited_member_is_pending(admin_client):
    assert (await invite_member(admin_client)).json()["status"] == "invited"


async def test_invitation_can_be_sent_again(admin_client, deliver_emails):
    member = (await invite_member(admin_client)).json()

    await admin_client.post(f"/members/{member['id']}/invitation")

    assert len(await deliver_emails("new@alder.example")) == 2


async def test_second_invitation_names_the_existing_member(admin_client):
    await invite_member(admin_client)

    response = await invite_member(admin_client)

    assert "already in your team" in response.json()["fields"]["email"]


@pytest.mark.parametrize("email", ["otto@birch.example", "frida@acme.example"])
async def test_email_of_another_account_is_refused(
    admin_client, other_fund_client, founder_client, email
):
    response = await invite_member(admin_client, email)

    assert response.json()["fields"].keys() == {"email"}


async def test_revoked_invitation_cannot_sign_in(admin_client, anonymous_client):
    member = (await invite_member(admin_client)).json()

    await admin_client.delete(f"/members/{member['id']}")

    response = await anonymous_client.post("/auth/code", json={"email": "new@alder.example"})
    assert response.status_code == 403


async def test_role_change_applies_to_the_next_request(admin_client, manager_client):
    await admin_client.patch(f"/members/{manager_client.user.id}", json={"role": "director"})

    assert (await manager_client.get("/analytics")).status_code == 200


async def test_removed_member_loses_access(admin_client, manager_client):
    await admin_client.delete(f"/members/{manager_client.user.id}")

    assert (await manager_client.get("/applications")).status_code == 401


async def test_successor_takes_over_the_applications(
    admin_client, manager_client, colleague_client, create_application
):
    application = await create_application(lead_manager_id=manager_client.user.id)
    successor_id = str(colleague_client.user.id)

    await admin_client.delete(f"/members/{manager_client.user.id}?successorId={successor_id}")

    response = await admin_client.get(f"/applications/{application.id}")
    assert response.json()["leadManagerId"] == successor_id


async def test_successor_from_another_fund_is_refused(
    admin_client, manager_client, other_fund_client
):
    parameters = {"successorId": str(other_fund_client.user.id)}

    response = await admin_client.delete(f"/members/{manager_client.user.id}", params=parameters)

    assert response.status_code == 422


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("DELETE", "/members/{}", None),
        ("PATCH", "/members/{}", {"role": "manager"}),
        ("DELETE", "/me", None),
    ],
)
async def test_last_administrator_is_kept(admin_client, method, path, body):
    response = await admin_client.request(method, path.format(admin_client.user.id), json=body)

    assert response.json()["code"] == "last_admin"


async def test_two_administrators_cannot_both_leave(admin_client, create_member_client):
    second_admin_client = await create_member_client(Role.ADMIN)

    responses = await asyncio.gather(admin_client.delete("/me"), second_admin_client.delete("/me"))

    assert sorted(response.status_code for response in responses) == [204, 409]

import pytest

from dealwave.accounts.models import StartupFounder
from tests.support.files import build_image
from tests.support.requests import extract_code, upload_file


@pytest.fixture
def set_password(manager_client, deliver_emails):
    async def set_password(password, code_path="/me/password/code"):
        await manager_client.post(code_path, json={"email": manager_client.user.email})
        code = extract_code((await deliver_emails())[0])
        return await manager_client.put("/me/password", json={"code": code, "password": password})

    return set_password


async def test_new_password_signs_in(set_password, anonymous_client):
    await set_password("correct horse")

    credentials = {"email": "mara@alder.example", "password": "correct horse"}
    assert (await anonymous_client.post("/auth/login", json=credentials)).status_code == 200


@pytest.mark.parametrize("password", ["nine char", "я" * 37])
async def test_password_outside_the_limits_is_refused(set_password, password):
    response = await set_password(password)

    assert "10 characters and at most 72 bytes" in response.json()["fields"]["password"]


async def test_sign_in_code_cannot_set_a_password(set_password):
    response = await set_password("correct horse", code_path="/auth/code")

    assert response.json()["fields"].keys() == {"code"}


async def test_password_change_signs_other_devices_out(set_password, manager_client, create_client):
    await set_password("correct horse")
    second_device = await create_client(manager_client.user)

    await set_password("battery staple")

    assert (await second_device.get("/me")).status_code == 401


async def test_revoked_device_is_signed_out(manager_client, create_client):
    second_device = await create_client(manager_client.user)
    devices = (await manager_client.get("/me/devices")).json()["items"]
    [other_device] = [device for device in devices if not device["isCurrent"]]

    await manager_client.delete(f"/me/devices/{other_device['id']}")

    assert (await second_device.get("/me")).status_code == 401


async def test_photo_is_served_as_a_png(manager_client):
    upload_id = await upload_file(manager_client, build_image("JPEG"), purpose="image")

    await manager_client.put("/me/photo", json={"uploadId": upload_id})

    photo = await manager_client.get((await manager_client.get("/me")).json()["photoUrl"])
    assert photo.headers["content-type"] == "image/png"


async def test_hint_is_remembered_once(manager_client):
    await manager_client.put("/me/hints/board")

    response = await manager_client.put("/me/hints/board")

    assert response.json()["seenHints"] == ["board"]


async def test_deleted_member_is_anonymised(manager_client, admin_client):
    await manager_client.delete("/me")

    members = (await admin_client.get("/fund")).json()["members"]
    [deleted] = [member for member in members if member["status"] == "removed"]
    assert (deleted["name"], deleted["email"]) == ("Deleted user", None)


async def test_deleted_founders_email_is_unlinked(founder_client, anonymous_client):
    await founder_client.delete("/me")

    response = await anonymous_client.post("/auth/code", json={"email": "frida@acme.example"})
    assert response.status_code == 403


async def test_fund_keeps_a_deleted_founders_application(
    founder_client, manager_client, create_application
):
    application = await create_application(founder=founder_client)

    await founder_client.delete("/me")

    assert (await manager_client.get(f"/applications/{application.id}")).status_code == 200


async def test_deleted_founder_is_no_longer_the_contact(
    founder_client, manager_client, create_application
):
    email = founder_client.user.email
    application = await create_application(founder=founder_client, contact_email=email)

    await founder_client.delete("/me")

    detail = (await manager_client.get(f"/applications/{application.id}")).json()
    assert detail["contactEmail"] is None


async def test_co_founder_replaces_a_deleted_founder_as_the_contact(
    founder_client, manager_client, create_application, save_row
):
    email = founder_client.user.email
    application = await create_application(founder=founder_client, contact_email=email)
    await save_row(StartupFounder(startup_id=founder_client.startup.id, email="tom@acme.example"))

    await founder_client.delete("/me")

    detail = (await manager_client.get(f"/applications/{application.id}")).json()
    assert detail["contactEmail"] == "tom@acme.example"


async def test_new_account_with_a_deleted_founders_email_sees_no_old_application(
    founder_client, create_application, create_founder_client
):
    email = founder_client.user.email
    await create_application(founder=founder_client, contact_email=email)
    await founder_client.delete("/me")

    new_client = await create_founder_client(email)

    assert (await new_client.get("/founder/applications")).json()["items"] == []

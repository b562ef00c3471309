from urllib.parse import quote

import pytest

from tests.support.discussions import (
    get_detail,
    list_notification_titles,
    request_document,
    submit_requested_file,
)
from tests.support.requests import update_stage


@pytest.fixture
async def application(create_application, founder_client, colleague_client):
    return await create_application(
        founder=founder_client, lead_manager_id=colleague_client.user.id
    )


@pytest.fixture
async def request_id(manager_client, application):
    return (await request_document(manager_client, application, "Cap table")).json()["id"]


@pytest.fixture
async def uploaded_file(founder_client, request_id):
    return (await submit_requested_file(founder_client, request_id)).json()["file"]


async def reopen_request(client, request_id):
    return await client.post(
        f"/document-requests/{request_id}/reopen", json={"note": "Add options"}
    )


async def test_upload_sets_the_status_to_uploaded(founder_client, request_id):
    response = await submit_requested_file(founder_client, request_id)

    assert response.json()["status"] == "uploaded"


@pytest.mark.usefixtures("uploaded_file")
async def test_uploaded_cap_table_raises_the_materials_score(manager_client, application):
    detail = await get_detail(manager_client, application)

    assert detail["scores"]["materials"] == application.scores["materials"] + 20


@pytest.mark.usefixtures("uploaded_file")
async def test_score_change_does_not_invalidate_a_queued_stage_move(manager_client, application):
    response = await update_stage(manager_client, application.id, stage="in_review")

    assert response.json()["stage"] == "in_review"


@pytest.mark.usefixtures("uploaded_file")
async def test_upload_notifies_the_lead(colleague_client):
    assert await list_notification_titles(colleague_client) == ["Acme uploaded “Cap table”"]


async def test_replayed_upload_keeps_one_document(
    manager_client, founder_client, application, request_id, uploaded_file
):
    replay = await submit_requested_file(founder_client, request_id, upload_id=uploaded_file["id"])

    assert replay.status_code == 200
    assert (await get_detail(manager_client, application))["documentCount"] == 1


@pytest.mark.parametrize("name", ["Таблица долей.pdf", "股权结构表.pdf", "جدول.pdf"])
async def test_file_name_survives_upload_and_download(
    manager_client, founder_client, request_id, name
):
    await submit_requested_file(founder_client, request_id, name)
    [request] = (await manager_client.get("/document-requests")).json()["items"]

    download = await manager_client.get(request["file"]["url"])

    assert quote(name) in download.headers["content-disposition"]


async def test_another_startups_request_is_not_found(other_founder_client, request_id):
    assert (await submit_requested_file(other_founder_client, request_id)).status_code == 404


async def test_member_cannot_upload_for_the_founder(manager_client, request_id):
    assert (await submit_requested_file(manager_client, request_id)).status_code == 403


async def test_accept_before_an_upload_is_a_conflict(manager_client, request_id):
    assert (await manager_client.post(f"/document-requests/{request_id}/accept")).status_code == 409


@pytest.mark.usefixtures("uploaded_file")
async def test_founder_cannot_accept(founder_client, request_id):
    assert (await founder_client.post(f"/document-requests/{request_id}/accept")).status_code == 403


@pytest.mark.usefixtures("uploaded_file")
async def test_accepted_file_cannot_be_replaced(manager_client, founder_client, request_id):
    await manager_client.post(f"/document-requests/{request_id}/accept")

    assert (await submit_requested_file(founder_client, request_id)).status_code == 409


@pytest.mark.usefixtures("uploaded_file")
async def test_ask_again_shows_the_note_to_the_founder(manager_client, founder_client, request_id):
    await reopen_request(manager_client, request_id)

    [request] = (await founder_client.get("/founder/document-requests")).json()["items"]
    assert (request["status"], request["reviewNote"]) == ("requested", "Add options")


@pytest.mark.usefixtures("uploaded_file")
async def test_ask_again_emails_the_note(manager_client, request_id, deliver_emails):
    await reopen_request(manager_client, request_id)

    latest_email = (await deliver_emails("frida@acme.example"))[0]
    assert "Add options" in latest_email.text


@pytest.mark.usefixtures("uploaded_file")
async def test_second_upload_replaces_the_first(
    manager_client, founder_client, application, request_id
):
    await reopen_request(manager_client, request_id)

    await submit_requested_file(founder_client, request_id, "corrected.pdf")

    documents = (await get_detail(manager_client, application))["documents"]
    assert [document["file"]["name"] for document in documents] == ["corrected.pdf"]

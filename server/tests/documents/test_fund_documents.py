import pytest

from tests.support.discussions import (
    attach_fund_file,
    get_detail,
    request_document,
    submit_requested_file,
)
from tests.support.sockets import drain_events


@pytest.fixture
async def application(create_application, founder_client):
    return await create_application(founder=founder_client)


async def delete_document(client, application, document):
    return await client.delete(f"/applications/{application.id}/documents/{document['id']}")


async def test_attached_file_is_counted_on_the_card(manager_client, application):
    await attach_fund_file(manager_client, application)

    assert (await get_detail(manager_client, application))["documentCount"] == 1


async def test_attached_file_raises_a_private_applications_score(
    manager_client, create_application
):
    application = await create_application()

    await attach_fund_file(manager_client, application, kind="financial_model")

    assert (await get_detail(manager_client, application))["scoreTotal"] > application.score_total


async def test_attached_file_sends_no_event_to_the_founder(
    manager_client, founder_client, application, open_socket
):
    websocket = await open_socket(founder_client)

    await attach_fund_file(manager_client, application, kind="cap_table")

    assert await drain_events(websocket, founder_client) == []


async def test_replayed_attachment_returns_the_stored_document(manager_client, application):
    document = (await attach_fund_file(manager_client, application)).json()

    replay = await attach_fund_file(manager_client, application, upload_id=document["file"]["id"])

    assert replay.json()["id"] == document["id"]


async def test_upload_cannot_be_attached_to_two_applications(
    manager_client, application, create_application
):
    upload_id = (await attach_fund_file(manager_client, application)).json()["file"]["id"]

    response = await attach_fund_file(
        manager_client, await create_application(), upload_id=upload_id
    )

    assert response.status_code == 409


async def test_deleted_document_cannot_be_downloaded(manager_client, application):
    document = (await attach_fund_file(manager_client, application)).json()

    await delete_document(manager_client, application, document)

    assert (await manager_client.get(document["file"]["url"])).status_code == 404


async def test_fund_cannot_delete_a_founders_document(manager_client, founder_client, application):
    request = (await request_document(manager_client, application)).json()
    await submit_requested_file(founder_client, request["id"])
    [document] = (await get_detail(manager_client, application))["documents"]

    assert (await delete_document(manager_client, application, document)).status_code == 403


async def test_document_of_another_application_is_not_found(
    manager_client, application, create_application
):
    document = (await attach_fund_file(manager_client, application)).json()

    response = await delete_document(manager_client, await create_application(), document)

    assert response.status_code == 404


async def test_reading_the_funds_deck_sends_no_event_to_the_founder(
    manager_client, founder_client, create_application, open_socket, run_jobs
):
    application = await create_application(founder=founder_client)
    await attach_fund_file(manager_client, application, kind="deck")
    websocket = await open_socket(founder_client)

    await run_jobs()

    assert await drain_events(websocket, founder_client) == []

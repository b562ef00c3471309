from uuid import uuid4

import pytest

from dealwave.applications.models import Stage
from tests.support.discussions import attach_fund_file
from tests.support.founders import add_document, edit_facts, get_detail
from tests.support.sockets import receive_event


@pytest.fixture
async def application(create_application, founder_client, manager_client):
    return await create_application(
        founder=founder_client, city="Oslo", lead_manager_id=manager_client.user.id
    )


async def request_cap_table(client, application_id):
    body = {"id": str(uuid4()), "applicationId": str(application_id), "name": "Cap table"}
    await client.post("/document-requests", json=body)


async def list_file_names(manager_client, application_id):
    detail = (await manager_client.get(f"/applications/{application_id}")).json()
    return [document["file"]["name"] for document in detail["documents"]]


async def delete_document(client, application_id, document):
    return await client.delete(f"/founder/applications/{application_id}/documents/{document['id']}")


async def test_edit_keeps_omitted_facts(founder_client, application):
    response = await edit_facts(founder_client, application.id, askAmount="1.5M")

    facts = response.json()["facts"]
    assert (facts["askAmount"], facts["city"]) == ("1,500,000", "Oslo")


async def test_edit_sends_new_score_to_fund(
    founder_client, manager_client, application, open_socket
):
    websocket = await open_socket(manager_client)

    await edit_facts(founder_client, application.id, productStage="live")

    event = await receive_event(websocket, "application.updated")
    assert event["application"]["scoreTotal"] > application.score_total


@pytest.mark.parametrize("stage", [Stage.PASSED, Stage.PORTFOLIO])
async def test_decided_application_cannot_be_edited(founder_client, create_application, stage):
    application = await create_application(founder=founder_client, stage=stage, founder_stage=stage)

    response = await edit_facts(founder_client, application.id, city="Bergen")

    assert response.json()["code"] == "application_decided"


async def test_unrevealed_pass_does_not_block_edit(founder_client, create_application):
    application = await create_application(founder=founder_client, stage=Stage.PASSED)

    assert (await edit_facts(founder_client, application.id, city="Bergen")).status_code == 200


async def test_member_cannot_edit_through_founder_route(manager_client, application):
    assert (await edit_facts(manager_client, application.id, city="Bergen")).status_code == 403


async def test_new_deck_replaces_only_founder_deck(founder_client, manager_client, application):
    await attach_fund_file(manager_client, application, name="annotated.pdf", kind="deck")
    await add_document(founder_client, application.id, kind="deck", name="old.pdf")

    await add_document(founder_client, application.id, kind="deck", name="new.pdf")

    assert await list_file_names(manager_client, application.id) == ["annotated.pdf", "new.pdf"]


async def test_unasked_document_notifies_lead(founder_client, manager_client, application):
    await add_document(founder_client, application.id, kind="other")

    [notification] = (await manager_client.get("/notifications")).json()["items"]
    assert notification["title"] == "Acme added a document"


async def test_document_of_requested_kind_answers_request(
    founder_client, manager_client, application
):
    await request_cap_table(manager_client, application.id)

    await add_document(founder_client, application.id, kind="cap_table")

    [request] = (await get_detail(founder_client, application.id))["documentRequests"]
    assert request["status"] == "uploaded"


async def test_deleting_document_removes_its_points(founder_client, application):
    await add_document(founder_client, application.id, kind="cap_table")
    [document] = (await get_detail(founder_client, application.id))["documents"]

    await delete_document(founder_client, application.id, document)

    detail = await get_detail(founder_client, application.id)
    assert detail["scoreTotal"] == application.score_total


async def test_requested_document_cannot_be_deleted(founder_client, manager_client, application):
    await request_cap_table(manager_client, application.id)
    await add_document(founder_client, application.id, kind="cap_table")
    [document] = (await get_detail(founder_client, application.id))["documents"]

    assert (await delete_document(founder_client, application.id, document)).status_code == 409


async def test_deleting_fund_document_returns_404(founder_client, manager_client, application):
    document = (await attach_fund_file(manager_client, application)).json()

    assert (await delete_document(founder_client, application.id, document)).status_code == 404


async def test_list_statement_count_does_not_depend_on_page_size(
    founder_client, create_application, executed_statements
):
    for _ in range(5):
        await create_application(founder=founder_client)
    statement_counts = set()

    for limit in (1, 5):
        executed_statements.clear()
        await founder_client.get("/founder/applications", params={"limit": limit})
        statement_counts.add(len(executed_statements))

    assert len(statement_counts) == 1

import pytest

from tests.support.discussions import post_comment, request_document, submit_requested_file
from tests.support.recordings import build_summarized_recording
from tests.support.requests import update_stage


@pytest.fixture
async def application(create_application, founder_client):
    return await create_application(founder=founder_client)


async def get_activity(client, application, **params):
    return await client.get(f"/applications/{application.id}/activity", params=params)


async def list_kinds(client, application):
    return [item["kind"] for item in (await get_activity(client, application)).json()["items"]]


async def test_activity_merges_its_sources_newest_first(
    manager_client, founder_client, application
):
    await update_stage(manager_client, application.id, stage="in_review")
    request = (await request_document(manager_client, application)).json()
    await post_comment(manager_client, application)
    await submit_requested_file(founder_client, request["id"])
    await manager_client.post(f"/document-requests/{request['id']}/accept")

    assert await list_kinds(manager_client, application) == [
        "document_accepted",
        "document_added",
        "comment",
        "document_requested",
        "stage_change",
        "creation",
    ]


async def test_undone_stage_change_is_left_out(manager_client, application):
    card = (await update_stage(manager_client, application.id, stage="passed")).json()

    await manager_client.post(f"/stage-changes/{card['latestChangeId']}/undo")

    assert await list_kinds(manager_client, application) == ["creation"]


async def test_comment_item_equals_the_created_comment(manager_client, application):
    comment = (await post_comment(manager_client, application, "For @Mara")).json()

    response = await get_activity(manager_client, application)

    assert response.json()["items"][0] == comment


async def test_recording_appears_with_its_key_points(manager_client, application, save_row):
    recording = build_summarized_recording(
        application, manager_client.user, key_point="Churn is zero"
    )
    await save_row(recording)

    item = (await get_activity(manager_client, application)).json()["items"][0]

    assert item["summary"]["keyPoints"][0]["text"] == "Churn is zero"


async def test_cursor_continues_across_sources(manager_client, application):
    await post_comment(manager_client, application)
    cursor = (await get_activity(manager_client, application, limit=1)).json()["nextCursor"]

    page = (await get_activity(manager_client, application, cursor=cursor)).json()

    assert [item["kind"] for item in page["items"]] == ["creation"]


async def test_total_count_covers_every_page(manager_client, application):
    await post_comment(manager_client, application)

    assert (await get_activity(manager_client, application, limit=1)).json()["totalCount"] == 2


async def test_founder_cannot_read_activity(founder_client, application):
    assert (await get_activity(founder_client, application)).status_code == 403


async def test_another_funds_activity_is_not_found(other_fund_client, application):
    assert (await get_activity(other_fund_client, application)).status_code == 404


@pytest.mark.parametrize("path", ["/applications/{id}/activity", "/comments", "/document-requests"])
async def test_statement_count_does_not_depend_on_page_size(
    manager_client, founder_client, application, executed_statements, path
):
    for name in ("Cap table", "References", "Contracts"):
        request = (await request_document(manager_client, application, name)).json()
        await submit_requested_file(founder_client, request["id"])
        await post_comment(manager_client, application)

    async def count_statements(limit):
        executed_statements.clear()
        params = {"applicationId": str(application.id), "limit": limit}
        (await manager_client.get(path.format(id=application.id), params=params)).raise_for_status()
        return len(executed_statements)

    assert await count_statements(1) == await count_statements(50)

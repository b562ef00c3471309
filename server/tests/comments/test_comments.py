from uuid import uuid4

import pytest

from tests.support.discussions import get_detail, list_notification_titles, post_comment
from tests.support.sockets import drain_events


@pytest.fixture
async def application(create_application, founder_client):
    return await create_application(founder=founder_client)


@pytest.fixture
async def comment_path(manager_client, application):
    return f"/comments/{(await post_comment(manager_client, application)).json()['id']}"


async def list_comments(client, application, **params):
    return await client.get("/comments", params={"applicationId": str(application.id)} | params)


async def test_comments_are_paged_newest_first(manager_client, application):
    for text in ("first", "second", "third"):
        await post_comment(manager_client, application, text)

    first_page = (await list_comments(manager_client, application, limit=2)).json()
    response = await list_comments(manager_client, application, cursor=first_page["nextCursor"])

    comments = first_page["items"] + response.json()["items"]
    assert [comment["text"] for comment in comments] == ["third", "second", "first"]


async def test_replayed_comment_is_counted_once(manager_client, application):
    comment_id = uuid4()
    await post_comment(manager_client, application, comment_id=comment_id)

    replay = await post_comment(manager_client, application, comment_id=comment_id)

    assert replay.status_code == 200
    assert (await get_detail(manager_client, application))["commentCount"] == 1


async def test_id_of_a_colleagues_comment_is_a_conflict(
    manager_client, colleague_client, application
):
    comment_id = uuid4()
    await post_comment(manager_client, application, comment_id=comment_id)

    response = await post_comment(colleague_client, application, comment_id=comment_id)

    assert response.status_code == 409


@pytest.mark.parametrize("text", ["  \n", "x" * 10_001, "a\0b"], ids=["blank", "too long", "NUL"])
async def test_invalid_text_is_refused(manager_client, application, text):
    response = await post_comment(manager_client, application, text)

    assert response.status_code == 422


async def test_edit_marks_the_comment_as_edited(manager_client, comment_path):
    comment = (await manager_client.patch(comment_path, json={"text": "Call today"})).json()

    assert comment["text"] == "Call today"
    assert comment["editedAt"] is not None


async def test_delete_lowers_the_comment_count(manager_client, application, comment_path):
    await manager_client.delete(comment_path)

    assert (await get_detail(manager_client, application))["commentCount"] == 0


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_colleague_cannot_change_a_comment(director_client, comment_path, method):
    response = await director_client.request(method, comment_path, json={"text": "Mine"})

    assert response.status_code == 403


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_another_funds_comment_is_not_found(other_fund_client, comment_path, method):
    response = await other_fund_client.request(method, comment_path, json={"text": "Mine"})

    assert response.status_code == 404


async def test_founder_cannot_list_comments(founder_client, application):
    assert (await list_comments(founder_client, application)).status_code == 403


async def test_comment_sends_no_event_to_the_founder(
    manager_client, founder_client, application, open_socket
):
    websocket = await open_socket(founder_client)

    await post_comment(manager_client, application, "Ask @Frida Holt")

    assert await drain_events(websocket, founder_client) == []


async def test_mention_notifies_the_colleague(manager_client, colleague_client, application):
    await post_comment(manager_client, application, "@Colin West what do you think?")

    assert await list_notification_titles(colleague_client) == ["Mara Quinn mentioned you on Acme"]


async def test_mention_of_oneself_does_not_notify(manager_client, application):
    await post_comment(manager_client, application, "Note for @Mara")

    assert await list_notification_titles(manager_client) == []


async def test_mention_does_not_reach_another_fund(manager_client, other_fund_client, application):
    await post_comment(manager_client, application, f"@{other_fund_client.user.name} look")

    assert await list_notification_titles(other_fund_client) == []


async def test_repeated_edits_notify_a_colleague_once(
    manager_client, colleague_client, comment_path
):
    await manager_client.patch(comment_path, json={"text": "@Colin"})

    await manager_client.patch(comment_path, json={"text": "@Colin please look"})

    assert len(await list_notification_titles(colleague_client)) == 1


async def test_delete_removes_the_mention_notification(
    manager_client, colleague_client, application
):
    comment = (await post_comment(manager_client, application, "@Colin have a look")).json()

    await manager_client.delete(f"/comments/{comment['id']}")

    assert await list_notification_titles(colleague_client) == []


async def test_edit_updates_the_mention_notification(manager_client, colleague_client, application):
    comment = (await post_comment(manager_client, application, "@Colin offer 2M")).json()

    await manager_client.patch(f"/comments/{comment['id']}", json={"text": "@Colin offer 1M"})

    [notification] = (await colleague_client.get("/notifications")).json()["items"]
    assert notification["body"] == "@Colin offer 1M"

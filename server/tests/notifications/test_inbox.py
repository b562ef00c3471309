from tests.support.chats import count_unread_notifications
from tests.support.sockets import drain_events


async def list_notifications(client, **params):
    return (await client.get("/notifications", params=params)).json()["items"]


async def mark_read(client, notification):
    await client.post("/notifications/read", json={"notificationIds": [notification["id"]]})


async def test_notifications_are_paged_from_the_newest(manager_client, notify_client):
    await notify_client(manager_client, title="Older", minutes_ago=1)
    await notify_client(manager_client, title="Newer")

    first_page = (await manager_client.get("/notifications?limit=1")).json()
    next_items = await list_notifications(manager_client, cursor=first_page["nextCursor"])

    assert [item["title"] for item in first_page["items"] + next_items] == ["Newer", "Older"]


async def test_repeated_deduplication_key_notifies_once(manager_client, notify_client):
    await notify_client(manager_client, deduplication_key="mention:1")
    await notify_client(manager_client, deduplication_key="mention:1")

    assert len(await list_notifications(manager_client)) == 1


async def test_list_omits_other_users_notifications(
    manager_client, colleague_client, notify_client
):
    await notify_client(colleague_client)

    assert await list_notifications(manager_client) == []


async def test_read_mark_applies_to_the_listed_notification(manager_client, notify_client):
    await notify_client(manager_client)
    await notify_client(manager_client)

    await mark_read(manager_client, (await list_notifications(manager_client))[0])

    assert await count_unread_notifications(manager_client) == 1


async def test_read_mark_ignores_another_users_notification(
    manager_client, colleague_client, notify_client
):
    await notify_client(colleague_client)

    await mark_read(manager_client, (await list_notifications(colleague_client))[0])

    assert await count_unread_notifications(colleague_client) == 1


async def test_read_all_clears_the_count(manager_client, notify_client):
    await notify_client(manager_client)
    await notify_client(manager_client)

    await manager_client.post("/notifications/read-all")

    assert await count_unread_notifications(manager_client) == 0


async def test_other_devices_learn_of_a_read_mark(manager_client, notify_client, open_socket):
    await notify_client(manager_client)
    websocket = await open_socket(manager_client)

    await manager_client.post("/notifications/read-all")

    assert await drain_events(websocket, manager_client) == [{"type": "notifications.read"}]

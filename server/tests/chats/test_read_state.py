from tests.support.chats import (
    count_unread_messages,
    count_unread_notifications,
    get_thread,
    list_messages,
    mark_read,
    send_text,
)
from tests.support.sockets import receive_event


async def test_only_the_listed_messages_become_read(manager_client, founder_client, application):
    await send_text(founder_client, application, "off screen")
    visible_message = await send_text(founder_client, application, "on screen")

    await mark_read(manager_client, application, visible_message)

    messages = await list_messages(founder_client, application)
    read_states = {message["body"]: message["isRead"] for message in messages}
    assert read_states == {"off screen": False, "on screen": True}


async def test_thread_reports_its_remaining_unread_messages(
    manager_client, founder_client, application
):
    first_message = await send_text(founder_client, application)
    await send_text(founder_client, application)

    await mark_read(manager_client, application, first_message)

    thread = await get_thread(manager_client, application)
    assert (thread["unreadCount"], thread["firstUnreadSequence"]) == (1, 2)


async def test_colleague_does_not_count_as_the_other_side(
    manager_client, colleague_client, application
):
    await mark_read(colleague_client, application, await send_text(manager_client, application))

    [message] = await list_messages(manager_client, application)

    assert message["isRead"] is False


async def test_message_stays_unread_for_the_lead_when_a_colleague_reads_it(
    manager_client, colleague_client, founder_client, application
):
    await mark_read(colleague_client, application, await send_text(founder_client, application))

    assert await count_unread_messages(manager_client) == 1


async def test_repeated_read_mark_records_the_reader_once(
    manager_client, founder_client, application
):
    sent_message = await send_text(founder_client, application)
    await mark_read(manager_client, application, sent_message)

    await mark_read(manager_client, application, sent_message)

    [message] = await list_messages(founder_client, application)
    assert message["readBy"] == [str(manager_client.user.id)]


async def test_sender_receives_the_read_event(
    manager_client, founder_client, application, open_socket
):
    sent_message = await send_text(founder_client, application)
    websocket = await open_socket(founder_client)

    await mark_read(manager_client, application, sent_message)

    event = await receive_event(websocket, "message.read")
    assert event["messageIds"] == [sent_message.json()["id"]]


async def test_reading_a_thread_marks_only_its_notifications_read(
    manager_client, founder_client, application, new_application
):
    await send_text(manager_client, new_application)
    sent_message = await send_text(manager_client, application)

    await mark_read(founder_client, application, sent_message)

    assert await count_unread_notifications(founder_client) == 1

import pytest

from dealwave.accounts.models import StartupFounder
from tests.support.chats import get_thread, list_messages, send_text
from tests.support.requests import update_stage
from tests.support.sockets import drain_events


async def test_founder_without_a_manager_cannot_write(founder_client, new_application):
    response = await send_text(founder_client, new_application)

    assert (response.status_code, response.json()["code"]) == (403, "chat_awaiting_fund")


async def test_founder_can_write_first_to_their_manager(founder_client, application):
    response = await send_text(founder_client, application)

    assert response.status_code == 200


async def test_founder_can_write_once_the_fund_has_written(
    manager_client, founder_client, new_application
):
    await send_text(manager_client, new_application)

    response = await send_text(founder_client, new_application)

    assert response.status_code == 200


async def test_swipe_that_can_still_be_undone_does_not_change_the_founders_thread(
    manager_client, founder_client, new_application
):
    await update_stage(manager_client, new_application.id, stage="in_review")

    thread = await get_thread(founder_client, new_application)

    assert (thread["status"], thread["participantNames"]) == ("awaiting_fund", [])


async def test_private_application_accepts_no_message(manager_client, create_application):
    response = await send_text(manager_client, await create_application())

    assert (response.status_code, response.json()["code"]) == (409, "chat_not_invited")


async def test_any_member_can_read_a_thread(founder_client, colleague_client, application):
    await send_text(founder_client, application, "Our deck")

    [message] = await list_messages(colleague_client, application)

    assert message["body"] == "Our deck"


@pytest.fixture(params=["other_fund", "co_founder_of_another_startup"])
async def outsider_client(
    request, other_fund_client, other_founder_client, founder_client, save_row
):
    if request.param == "other_fund":
        return other_fund_client
    startup_id = other_founder_client.startup.id
    await save_row(StartupFounder(startup_id=startup_id, email=founder_client.user.email))
    return other_founder_client


async def test_thread_is_not_found_for_an_outsider(manager_client, outsider_client, application):
    await send_text(manager_client, application)

    responses = [
        await outsider_client.get(f"/chats/{application.id}"),
        await outsider_client.get(f"/chats/{application.id}/messages"),
        await outsider_client.post(f"/chats/{application.id}/read", json={"messageIds": []}),
        await send_text(outsider_client, application),
    ]

    assert {response.status_code for response in responses} == {404}


@pytest.mark.parametrize("path", ["/chats", "/chats/search", "/chats/search?text=valuation"])
async def test_lists_of_an_outsider_omit_the_thread(
    manager_client, outsider_client, application, path
):
    await send_text(manager_client, application, "valuation")

    response = await outsider_client.get(path)

    assert response.status_code == 200
    assert str(application.id) not in response.text


async def test_outsider_receives_no_event(
    manager_client, outsider_client, application, open_socket
):
    websocket = await open_socket(outsider_client)

    await send_text(manager_client, application)

    assert await drain_events(websocket, outsider_client) == []


async def test_founder_receives_the_message_without_the_funds_card(
    manager_client, founder_client, application, open_socket
):
    websocket = await open_socket(founder_client)

    await send_text(manager_client, application)

    events = await drain_events(websocket, founder_client)
    assert [event["type"] for event in events] == ["message.created", "notification.created"]

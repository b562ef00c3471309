import json

from websockets.asyncio.client import connect

from tests.support.requests import update_stage
from tests.support.sockets import drain_events, receive_event


async def test_colleague_receives_a_stage_change(
    manager_client, colleague_client, create_application, open_socket
):
    application = await create_application()
    websocket = await open_socket(colleague_client)

    await update_stage(manager_client, application.id, stage="in_review")

    event = await receive_event(websocket, "application.updated")
    assert event["application"]["stage"] == "in_review"


async def test_other_fund_receives_no_stage_change(
    manager_client, other_fund_client, create_application, open_socket
):
    application = await create_application()
    websocket = await open_socket(other_fund_client)

    await update_stage(manager_client, application.id, stage="in_review")

    assert await drain_events(websocket, other_fund_client) == []


async def test_founder_receives_no_event_for_a_swipe(
    manager_client, founder_client, create_application, open_socket
):
    application = await create_application(founder=founder_client)
    websocket = await open_socket(founder_client)

    await update_stage(manager_client, application.id, stage="passed")

    assert await drain_events(websocket, founder_client) == []


async def test_invalid_token_closes_the_socket(socket_url):
    async with connect(socket_url) as websocket:
        await websocket.send(json.dumps({"accessToken": "invalid"}))
        await websocket.wait_closed()

    assert websocket.close_code == 4401


async def test_sign_out_closes_the_socket(manager_client, open_socket):
    websocket = await open_socket(manager_client)

    await manager_client.post("/auth/logout")

    await websocket.wait_closed()
    assert websocket.close_code == 1012

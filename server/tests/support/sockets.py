import asyncio
import json

from tests.support.waiting import TIMEOUT_SEC


async def receive_events_until(websocket, event_type):
    """Return the events received up to and including the first one of `event_type`."""
    events = []
    async with asyncio.timeout(TIMEOUT_SEC):
        while not events or events[-1]["type"] != event_type:
            events.append(json.loads(await websocket.recv()))
    return events


async def receive_event(websocket, event_type):
    return (await receive_events_until(websocket, event_type))[-1]


async def drain_events(websocket, client):
    """Return the events published so far, using a profile update of `client` as the end marker."""
    await client.patch("/me", json={})
    return (await receive_events_until(websocket, "profile.updated"))[:-1]

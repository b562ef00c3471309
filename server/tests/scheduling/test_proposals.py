import asyncio
import re
from uuid import uuid4

import pytest
from sqlalchemy import delete

from dealwave.accounts.models import StartupFounder
from dealwave.core.clock import get_current_time
from tests.support.meetings import build_instant, create_meeting, list_field, list_meetings

SLOTS = [build_instant("10:00"), build_instant("14:00")]


@pytest.fixture
async def application(create_application, founder_client):
    return await create_application(founder=founder_client)


@pytest.fixture
async def pick_url(manager_client, founder_client, application, deliver_emails):
    await propose_times(manager_client, application)
    return extract_pick_url((await deliver_emails(founder_client.user.email))[0])


def extract_pick_url(email):
    return re.search(r"https://\S+/meet/\S+", email.text).group()


async def propose_times(client, application, **fields):
    body = {
        "id": str(uuid4()),
        "title": "Intro call",
        "durationMin": 30,
        "attendeeIds": [str(client.user.id)],
        "slots": SLOTS,
    }
    return await client.put(f"/applications/{application.id}/proposal", json=body | fields)


async def list_proposals(founder):
    return (await founder.get("/founder/schedule")).json()["proposals"]


async def pick_in_app(client, proposal, start_at):
    return await client.post(
        f"/founder/proposals/{proposal['id']}/pick", json={"startAt": start_at}
    )


async def test_pick_on_the_page_books_the_meeting_for_everyone(
    pick_url, anonymous_client, manager_client, deliver_emails
):
    await anonymous_client.post(pick_url, data={"startAt": SLOTS[1]})

    assert await list_field(manager_client, "startAt") == [SLOTS[1]]
    invited_emails = {email.recipient for email in await deliver_emails() if email.calendar}
    assert invited_emails == {"mara@alder.example", "frida@acme.example"}


async def test_page_shows_the_slots_in_the_zone_of_the_founder(
    manager_client, create_founder_client, create_application, anonymous_client, deliver_emails
):
    founder = await create_founder_client(
        "yui@acme.example", time_zone="Asia/Tokyo", first_signed_in_at=get_current_time()
    )
    await propose_times(manager_client, await create_application(founder=founder))

    response = await anonymous_client.get(extract_pick_url((await deliver_emails())[0]))

    assert "19:00–19:30" in response.text


async def test_slot_taken_meanwhile_is_not_offered(pick_url, anonymous_client, manager_client):
    await create_meeting(manager_client, startAt=SLOTS[0])

    response = await anonymous_client.get(pick_url)

    assert re.findall(r"\d\d:\d\d–\d\d:\d\d", response.text) == ["14:00–14:30"]


async def test_pick_of_a_slot_taken_meanwhile_books_nothing(
    pick_url, anonymous_client, manager_client
):
    await create_meeting(manager_client, startAt=SLOTS[0], title="Earlier booking")

    response = await anonymous_client.post(pick_url, data={"startAt": SLOTS[0]})

    assert "just been taken" in response.text
    assert await list_field(manager_client, "title") == ["Earlier booking"]


async def test_time_that_was_not_proposed_cannot_be_picked(pick_url, founder_client):
    [proposal] = await list_proposals(founder_client)

    response = await pick_in_app(founder_client, proposal, build_instant("16:00"))

    assert response.json()["code"] == "slot_taken"


async def test_two_simultaneous_picks_book_once(pick_url, anonymous_client, manager_client):
    responses = await asyncio.gather(
        *(anonymous_client.post(pick_url, data={"startAt": slot}) for slot in SLOTS)
    )

    assert len(await list_meetings(manager_client)) == 1
    assert responses[0].text == responses[1].text


async def test_simultaneous_picks_by_two_startups_book_one_slot_once(
    pick_url, manager_client, founder_client, other_founder_client, create_application
):
    await propose_times(manager_client, await create_application(founder=other_founder_client))
    picks = [
        pick_in_app(founder, (await list_proposals(founder))[0], SLOTS[0])
        for founder in (founder_client, other_founder_client)
    ]

    responses = await asyncio.gather(*picks)

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_founder_is_not_notified_of_their_own_pick_in_the_app(pick_url, founder_client):
    [proposal] = await list_proposals(founder_client)

    await pick_in_app(founder_client, proposal, SLOTS[0])

    newest_notification = (await founder_client.get("/notifications")).json()["items"][0]
    assert newest_notification["title"].startswith("Pick a time")


async def test_founder_of_another_startup_cannot_pick(
    pick_url, founder_client, other_founder_client
):
    [proposal] = await list_proposals(founder_client)

    response = await pick_in_app(other_founder_client, proposal, SLOTS[0])

    assert response.status_code == 404


async def test_new_proposal_replaces_the_open_one(
    pick_url, manager_client, founder_client, application
):
    await propose_times(manager_client, application, title="Second attempt")

    assert [item["title"] for item in await list_proposals(founder_client)] == ["Second attempt"]


async def test_withdrawn_proposal_closes_its_page(
    pick_url, manager_client, anonymous_client, application
):
    await manager_client.delete(f"/applications/{application.id}/proposal")

    assert (await anonymous_client.get(pick_url)).status_code == 404


async def test_link_of_a_removed_founder_stops_working(pick_url, anonymous_client, runtime):
    async with runtime.begin_transaction() as session:
        await session.execute(delete(StartupFounder))

    assert (await anonymous_client.get(pick_url)).status_code == 404


@pytest.mark.parametrize(
    "slots",
    [[], ["2020-01-06T10:00:00Z"], [build_instant(f"1{hour}:00") for hour in range(6)]],
)
async def test_proposal_needs_one_to_five_future_slots(manager_client, application, slots):
    response = await propose_times(manager_client, application, slots=slots)

    assert list(response.json()["fields"]) == ["slots"]


async def test_times_cannot_be_proposed_for_a_private_application(
    manager_client, create_application
):
    response = await propose_times(manager_client, await create_application())

    assert response.status_code == 422

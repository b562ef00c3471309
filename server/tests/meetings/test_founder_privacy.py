import pytest

from tests.support.meetings import create_meeting, update_meeting
from tests.support.sockets import drain_events

PRIVATE_NOTES = "Valuation is too high"


@pytest.fixture
async def meeting(manager_client, founder_client, create_application):
    application = await create_application(founder=founder_client)
    return await create_meeting(
        manager_client, application=application, invitesFounders=True, notes=PRIVATE_NOTES
    )


async def list_schedule(client):
    return (await client.get("/founder/schedule")).json()["meetings"]


async def test_founder_schedule_has_only_the_public_fields(meeting, founder_client):
    fields = ("id", "applicationId", "title", "startAt", "durationMin", "location")

    assert await list_schedule(founder_client) == [{field: meeting[field] for field in fields}]


async def test_founder_does_not_see_a_meeting_without_an_invitation(
    meeting, manager_client, founder_client
):
    await update_meeting(manager_client, meeting, invitesFounders=False)

    assert await list_schedule(founder_client) == []


async def test_founder_of_another_startup_does_not_see_the_meeting(meeting, other_founder_client):
    assert await list_schedule(other_founder_client) == []


@pytest.mark.parametrize(
    "path", ["/meetings", "/next-meetings", "/meetings/{id}", "/meetings/{id}/brief"]
)
async def test_invited_founder_cannot_use_the_member_routes(meeting, founder_client, path):
    response = await founder_client.get(path.format(id=meeting["id"]))

    assert response.status_code == 403


async def test_founder_invitation_has_no_notes(meeting, founder_client, deliver_emails):
    [email] = await deliver_emails(founder_client.user.email)

    assert PRIVATE_NOTES not in email.model_dump_json()


async def test_editing_notes_sends_founders_no_event(
    meeting, manager_client, founder_client, open_socket
):
    websocket = await open_socket(founder_client)

    await update_meeting(manager_client, meeting, notes="Changed")

    assert await drain_events(websocket, founder_client) == []


async def test_renaming_the_meeting_reaches_founders_live(
    meeting, manager_client, founder_client, open_socket
):
    websocket = await open_socket(founder_client)

    await update_meeting(manager_client, meeting, title="Renamed")

    assert {"type": "founder.meetings.changed"} in await drain_events(websocket, founder_client)

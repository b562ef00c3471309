from uuid import uuid4

import pytest

from dealwave.core.clock import get_current_time
from dealwave.meetings.models import Meeting
from tests.support.recordings import build_recording_request, create_recording
from tests.support.sockets import drain_events


@pytest.fixture
async def meeting(save_row, create_application, manager_client, founder_client):
    """A meeting that the founder attends."""
    application = await create_application(founder=founder_client)
    return await save_row(
        Meeting(
            fund_id=application.fund_id,
            application_id=application.id,
            organizer_id=manager_client.user.id,
            title="Intro call",
            start_at=get_current_time(),
            duration_min=30,
            invites_founders=True,
        )
    )


@pytest.fixture
def record_meeting(author_client, meeting, speech_server, run_jobs):
    async def record_meeting():
        speech_server.transcripts.append("Revenue doubled.")
        links = {"meetingId": str(meeting.id), "applicationId": str(meeting.application_id)}
        path = await create_recording(author_client, **links)
        await run_jobs()
        return path

    return record_meeting


async def test_founder_who_attended_gets_no_recording_transcript_or_summary(
    founder_client, record_meeting
):
    path = await record_meeting()

    responses = [
        await founder_client.get(url) for url in (path, f"{path}/transcript", "/recordings")
    ]

    assert [response.status_code for response in responses] == [404, 404, 403]


async def test_founder_who_attended_gets_no_event(founder_client, record_meeting, open_socket):
    websocket = await open_socket(founder_client)

    await record_meeting()

    assert await drain_events(websocket, founder_client) == []


async def test_other_fund_sees_no_recording(manager_client, other_fund_client):
    path = await create_recording(manager_client)

    assert (await other_fund_client.get(path)).status_code == 404
    assert (await other_fund_client.get("/recordings")).json()["items"] == []


async def test_two_attendees_each_keep_their_recording(manager_client, colleague_client, meeting):
    await create_recording(manager_client, meetingId=str(meeting.id))
    await create_recording(colleague_client, meetingId=str(meeting.id))
    await create_recording(manager_client, title="Another meeting")

    response = await manager_client.get("/recordings", params={"meetingId": str(meeting.id)})

    assert [item["title"] for item in response.json()["items"]] == ["Intro call", "Intro call"]


async def test_list_pages_from_newest_to_oldest(manager_client):
    await create_recording(manager_client, title="Older", startedAt="2026-01-01T10:00:00Z")
    await create_recording(manager_client, title="Newer", startedAt="2026-01-02T10:00:00Z")

    first_page = (await manager_client.get("/recordings?limit=1")).json()
    response = await manager_client.get("/recordings", params={"cursor": first_page["nextCursor"]})

    items = first_page["items"] + response.json()["items"]
    assert [item["title"] for item in items] == ["Newer", "Older"]


async def test_repeated_create_returns_the_stored_recording(manager_client, queued_jobs):
    body = await build_recording_request(manager_client)
    first_response = await manager_client.post("/recordings", json=body)

    second_response = await manager_client.post("/recordings", json=body)

    assert second_response.json() == first_response.json()
    assert len(queued_jobs) == 1


async def test_recording_is_accepted_after_its_links_were_deleted(
    manager_client, create_application
):
    application = await create_application(deleted_at=get_current_time())

    path = await create_recording(
        manager_client, applicationId=str(application.id), meetingId=str(uuid4())
    )

    recording = (await manager_client.get(path)).json()
    assert (recording["application"], recording["meetingId"]) == (None, None)


@pytest.mark.parametrize("started_at", ["0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00"])
async def test_recording_is_accepted_from_a_phone_with_a_wrong_clock(manager_client, started_at):
    body = await build_recording_request(manager_client, startedAt=started_at)

    assert (await manager_client.post("/recordings", json=body)).status_code == 200


async def test_upload_cannot_belong_to_two_recordings(manager_client):
    body = await build_recording_request(manager_client)
    await manager_client.post("/recordings", json=body)

    response = await manager_client.post("/recordings", json=body | {"id": str(uuid4())})

    assert response.status_code == 409


async def test_application_can_be_linked_afterwards(manager_client, create_application):
    application = await create_application(name="Voltgrid")
    path = await create_recording(manager_client)

    await manager_client.patch(path, json={"applicationId": str(application.id)})

    [item] = (await manager_client.get("/recordings")).json()["items"]
    assert item["applicationName"] == "Voltgrid"


async def test_application_of_another_fund_cannot_be_linked(other_fund_client, create_application):
    application = await create_application()
    path = await create_recording(other_fund_client)

    response = await other_fund_client.patch(path, json={"applicationId": str(application.id)})

    assert response.status_code == 404


async def test_renaming_keeps_the_linked_application(manager_client, create_application):
    application = await create_application(name="Voltgrid")
    path = await create_recording(manager_client, applicationId=str(application.id))

    recording = (await manager_client.patch(path, json={"title": "Demo"})).json()

    assert (recording["title"], recording["applicationName"]) == ("Demo", "Voltgrid")


async def test_notes_do_not_overwrite_an_unseen_edit(manager_client, colleague_client):
    path = await create_recording(manager_client)
    await colleague_client.put(f"{path}/notes", json={"notes": "Theirs", "expectedNotes": ""})

    response = await manager_client.put(
        f"{path}/notes", json={"notes": "Mine", "expectedNotes": ""}
    )

    assert response.status_code == 409


async def test_delete_removes_the_audio(author_client, record_meeting):
    path = await record_meeting()
    playback_url = (await author_client.get(path)).json()["playbackUrl"]

    await author_client.delete(path)

    assert (await author_client.get(playback_url)).status_code == 404


async def test_manager_cannot_delete_a_colleagues_recording(manager_client, colleague_client):
    path = await create_recording(manager_client)

    assert (await colleague_client.delete(path)).status_code == 403


async def test_processing_count_excludes_finished_recordings(author_client, record_meeting):
    await record_meeting()
    await create_recording(author_client)

    assert (await author_client.get("/recording-counts")).json() == {"processingCount": 1}

import pytest

from dealwave.comments.models import Comment
from dealwave.documents.models import DocumentRequest, DocumentStatus
from dealwave.scoring.facts import DocumentKind
from tests.support.meetings import cancel_meeting, create_meeting
from tests.support.recordings import build_summarized_recording


@pytest.fixture
async def application(create_application):
    return await create_application(score_total=84, previous_score_total=78, risks=["Short runway"])


@pytest.fixture
async def get_brief(manager_client, application):
    meeting = await create_meeting(manager_client, application=application)

    async def get_brief():
        return (await manager_client.get(f"/meetings/{meeting['id']}/brief")).json()

    return get_brief


async def test_brief_has_the_score_its_change_and_the_risks(get_brief):
    brief = await get_brief()

    assert (brief["scoreTotal"], brief["previousScoreTotal"]) == (84, 78)
    assert brief["risks"] == ["Short runway"]


async def test_brief_omits_accepted_document_requests(
    get_brief, application, manager_client, save_row
):
    for status in DocumentStatus:
        request = DocumentRequest(
            application_id=application.id,
            requested_by_id=manager_client.user.id,
            name="Cap table",
            kind=DocumentKind.CAP_TABLE,
            status=status,
        )
        await save_row(request)

    brief = await get_brief()

    assert [request["status"] for request in brief["openRequests"]] == ["requested", "uploaded"]


async def test_brief_has_the_three_latest_comments(
    get_brief, application, manager_client, save_row
):
    for text in "abcd":
        comment = Comment(
            application_id=application.id,
            fund_id=application.fund_id,
            author_id=manager_client.user.id,
            text=text,
        )
        await save_row(comment)

    assert [comment["text"] for comment in (await get_brief())["comments"]] == ["d", "c", "b"]


async def test_previous_meeting_is_the_latest_one_that_took_place(
    get_brief, application, manager_client
):
    _, expected_meeting, cancelled_meeting, _ = [
        await create_meeting(
            manager_client, application=application, startAt=f"{year}-01-06T10:00Z"
        )
        for year in (2020, 2021, 2022, 2039)
    ]
    await cancel_meeting(manager_client, cancelled_meeting)

    assert (await get_brief())["previousMeeting"]["id"] == expected_meeting["id"]


async def test_brief_has_the_summary_of_the_previous_recording(
    get_brief, application, manager_client, save_row
):
    recording = build_summarized_recording(application, manager_client.user, key_point="Signed")
    await save_row(recording)

    brief = await get_brief()

    assert brief["previousRecording"]["summary"]["keyPoints"][0]["text"] == "Signed"


async def test_brief_marks_a_summary_from_a_draft_transcript(
    get_brief, application, manager_client, save_row
):
    recording = build_summarized_recording(application, manager_client.user, key_point="Signed")
    recording.is_draft = True
    await save_row(recording)

    assert (await get_brief())["previousRecording"]["isDraft"] is True

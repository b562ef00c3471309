from uuid import uuid4

import pytest

from tests.support.meetings import (
    cancel_meeting,
    create_meeting,
    create_series,
    list_field,
    update_meeting,
)


@pytest.mark.parametrize(
    ("scope", "expected_titles"),
    [("single", ["Old", "New", "Old"]), ("following", ["Old", "New", "New"])],
)
async def test_edit_changes_the_occurrences_in_its_scope(manager_client, scope, expected_titles):
    series = await create_series(manager_client, title="Old")

    await update_meeting(manager_client, series[1], scope=scope, title="New")

    assert await list_field(manager_client, "title") == expected_titles


async def test_series_edit_keeps_the_rows_and_their_own_notes(manager_client):
    series = await create_series(manager_client)
    await update_meeting(manager_client, series[2], notes="Bring the report")

    await update_meeting(manager_client, series[0], scope="following", durationMin=60)

    assert await list_field(manager_client, "id") == [meeting["id"] for meeting in series]
    assert await list_field(manager_client, "notes") == ["", "", "Bring the report"]


async def test_series_edit_of_notes_keeps_the_own_notes_of_a_later_occurrence(manager_client):
    series = await create_series(manager_client, notes="Agenda")
    await update_meeting(manager_client, series[2], notes="Bring the report")

    await update_meeting(manager_client, series[0], scope="following", notes="New agenda")

    notes = await list_field(manager_client, "notes")
    assert notes == ["New agenda", "New agenda", "Bring the report"]


@pytest.mark.parametrize(("scope", "expected_indexes"), [("single", [0, 2]), ("following", [0])])
async def test_cancel_removes_the_occurrences_in_its_scope(manager_client, scope, expected_indexes):
    series = await create_series(manager_client)

    await cancel_meeting(manager_client, series[1], scope=scope)

    assert await list_field(manager_client, "occurrenceIndex") == expected_indexes


async def test_series_ends_with_its_last_remaining_occurrence(manager_client):
    series = await create_series(manager_client)

    await cancel_meeting(manager_client, series[2], scope="following")

    recurrences = await list_field(manager_client, "recurrence")
    assert {recurrence["untilDate"] for recurrence in recurrences} == {"2040-01-16"}


async def test_cancelled_meeting_keeps_its_notes(manager_client):
    meeting = await create_meeting(manager_client, notes="Ask about churn")

    await cancel_meeting(manager_client, meeting)

    stored_meeting = (await manager_client.get(f"/meetings/{meeting['id']}")).json()
    assert (stored_meeting["isCancelled"], stored_meeting["notes"]) == (True, "Ask about churn")


async def test_edit_based_on_a_version_that_a_colleague_changed_is_reported(
    manager_client, colleague_client
):
    meeting = await create_meeting(manager_client)
    await update_meeting(colleague_client, meeting, title="Colleague's title")

    response = await update_meeting(manager_client, meeting, title="Offline title")

    assert response.status_code == 409
    assert response.json()["details"]["actorName"] == "Colin West"
    assert await list_field(manager_client, "title") == ["Colleague's title"]


@pytest.mark.parametrize(("scope", "expected_status"), [("single", 200), ("following", 409)])
async def test_colleagues_change_to_a_later_occurrence_conflicts_only_with_a_series_edit(
    manager_client, colleague_client, scope, expected_status
):
    series = await create_series(manager_client)
    await update_meeting(colleague_client, series[2], title="Colleague's title")

    response = await update_meeting(manager_client, series[0], scope=scope, title="Offline title")

    assert response.status_code == expected_status


async def test_own_consecutive_edits_from_one_version_do_not_conflict(manager_client):
    meeting = await create_meeting(manager_client)
    await update_meeting(manager_client, meeting, title="Renamed")

    updated_meeting = (await update_meeting(manager_client, meeting, durationMin=60)).json()

    assert (updated_meeting["title"], updated_meeting["durationMin"]) == ("Renamed", 60)


async def test_replayed_edit_succeeds_without_overwriting_a_later_change(
    manager_client, colleague_client
):
    meeting = await create_meeting(manager_client)
    edit = {"changeId": str(uuid4()), "title": "First"}
    edited_meeting = (await update_meeting(manager_client, meeting, **edit)).json()
    await update_meeting(colleague_client, edited_meeting, title="Second")

    response = await update_meeting(manager_client, meeting, **edit)

    assert response.json()["title"] == "Second"


async def test_replayed_cancellation_sends_no_second_email(manager_client, deliver_emails):
    meeting = await create_meeting(manager_client)
    await cancel_meeting(manager_client, meeting)
    email_count = len(await deliver_emails())

    response = await cancel_meeting(manager_client, meeting)

    assert response.status_code == 200
    assert len(await deliver_emails()) == email_count


async def test_cancelled_meeting_cannot_be_edited(manager_client, colleague_client):
    meeting = await create_meeting(manager_client)
    await cancel_meeting(colleague_client, meeting)

    response = await update_meeting(manager_client, meeting, title="Renamed")

    assert response.json()["code"] == "meeting_cancelled"


async def test_edit_cannot_link_an_application_of_another_fund(
    other_fund_client, create_application
):
    meeting = await create_meeting(other_fund_client)
    application = await create_application()

    response = await update_meeting(other_fund_client, meeting, applicationId=str(application.id))

    assert response.status_code == 404


async def test_edit_cannot_add_a_member_of_another_fund(manager_client, other_fund_client):
    meeting = await create_meeting(manager_client)

    response = await update_meeting(
        manager_client, meeting, attendeeIds=[str(other_fund_client.user.id)]
    )

    assert list(response.json()["fields"]) == ["attendeeIds"]


async def test_series_invitation_skips_an_occurrence_linked_to_another_application(
    manager_client, founder_client, other_founder_client, create_application
):
    application = await create_application(founder=founder_client)
    other_application = await create_application(founder=other_founder_client)
    series = await create_series(manager_client, application=application)
    await update_meeting(manager_client, series[2], applicationId=str(other_application.id))

    await update_meeting(manager_client, series[0], scope="following", invitesFounders=True)

    assert await list_field(manager_client, "invitesFounders") == [True, True, False]


async def test_relinked_series_does_not_pass_a_later_invitation_to_the_new_founders(
    manager_client, founder_client, other_founder_client, create_application
):
    application = await create_application(founder=founder_client)
    other_application = await create_application(founder=other_founder_client)
    series = await create_series(manager_client, application=application)
    await update_meeting(manager_client, series[2], invitesFounders=True)

    await update_meeting(
        manager_client, series[0], scope="following", applicationId=str(other_application.id)
    )

    assert (await other_founder_client.get("/founder/schedule")).json()["meetings"] == []

import pytest
from icalendar import Calendar

from tests.support.meetings import create_meeting, create_series, list_field, update_meeting


@pytest.fixture
async def application(create_application, founder_client):
    return await create_application(founder=founder_client)


async def delete_application(client, application):
    (await client.delete(f"/applications/{application.id}")).raise_for_status()


async def test_deletion_cancels_only_the_upcoming_meetings_of_the_application(
    director_client, application
):
    await create_meeting(
        director_client, application=application, title="Held", startAt="2020-01-06T10:00:00Z"
    )
    await create_meeting(director_client, application=application, title="Upcoming")
    await create_meeting(director_client, title="Unrelated")

    await delete_application(director_client, application)

    assert await list_field(director_client, "title") == ["Held", "Unrelated"]


async def test_deletion_keeps_the_unlinked_occurrences_of_a_series(director_client, application):
    series = await create_series(director_client)
    await update_meeting(director_client, series[1], applicationId=str(application.id))

    await delete_application(director_client, application)

    assert await list_field(director_client, "occurrenceIndex") == [0, 2]


async def test_invited_founder_gets_one_cancellation_for_a_series(
    director_client, founder_client, application, deliver_emails
):
    await create_series(director_client, application=application, invitesFounders=True)

    await delete_application(director_client, application)

    cancellation, _ = await deliver_emails(founder_client.user.email)
    assert Calendar.from_ical(cancellation.calendar)["METHOD"] == "CANCEL"


async def test_founder_is_not_told_about_an_internal_meeting(
    director_client, founder_client, application, deliver_emails
):
    await create_meeting(director_client, application=application)

    await delete_application(director_client, application)

    assert await deliver_emails(founder_client.user.email) == []


async def test_attendee_is_notified_of_the_cancellation(
    director_client, colleague_client, application
):
    await create_meeting(director_client, application=application, attendees=[colleague_client])

    await delete_application(director_client, application)

    notifications = (await colleague_client.get("/notifications")).json()["items"]
    assert notifications[0]["title"] == "Cancelled: Intro call"

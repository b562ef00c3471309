from uuid import uuid4

import pytest

from tests.support.meetings import (
    build_instant,
    create_meeting,
    create_series,
    list_meetings,
    post_meeting,
)
from tests.support.sockets import drain_events


async def test_create_meeting_makes_the_caller_its_only_attendee_by_default(manager_client):
    meeting = await create_meeting(manager_client)

    assert meeting["attendeeIds"] == [str(manager_client.user.id)]


async def test_repeated_create_returns_the_stored_meeting_without_a_second_email(
    manager_client, deliver_emails
):
    meeting = await create_meeting(manager_client)

    repeated_meeting = await create_meeting(manager_client, id=meeting["id"])

    assert repeated_meeting == meeting
    assert len(await deliver_emails()) == 1


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"durationMin": 0}, "durationMin"),
        ({"durationMin": 10**12}, "durationMin"),
        ({"title": "  "}, "title"),
        ({"startAt": "2040-01-09T10:00:00"}, "startAt"),
        ({"startAt": "0001-01-01T00:00:00+14:00"}, "startAt"),
        ({"startAt": "9999-12-31T23:50:00Z"}, "startAt"),
        ({"timeZone": "Mars/Olympus"}, "timeZone"),
        ({"invitesFounders": True}, "invitesFounders"),
    ],
)
async def test_create_meeting_returns_a_field_error_for_invalid_input(
    manager_client, fields, expected_field
):
    response = await post_meeting(manager_client, **fields)

    assert list(response.json()["fields"]) == [expected_field]


@pytest.mark.parametrize("until_date", ["2040-01-08", "2041-01-10", "9999-12-31"])
async def test_series_must_end_between_its_start_and_a_year_later(manager_client, until_date):
    recurrence = {"frequency": "weekly", "untilDate": until_date}

    response = await post_meeting(manager_client, recurrence=recurrence)

    assert list(response.json()["fields"]) == ["recurrence.untilDate"]


async def test_application_of_another_fund_cannot_be_linked(other_fund_client, create_application):
    response = await post_meeting(other_fund_client, application=await create_application())

    assert response.status_code == 404


async def test_member_of_another_fund_cannot_attend(manager_client, other_fund_client):
    response = await post_meeting(manager_client, attendees=[other_fund_client])

    assert list(response.json()["fields"]) == ["attendeeIds"]


async def test_founders_of_a_private_application_cannot_be_invited(
    manager_client, create_application
):
    application = await create_application()

    response = await post_meeting(manager_client, application=application, invitesFounders=True)

    assert list(response.json()["fields"]) == ["invitesFounders"]


async def test_id_of_another_funds_meeting_returns_409(manager_client, other_fund_client):
    meeting = await create_meeting(manager_client)

    response = await post_meeting(other_fund_client, id=meeting["id"])

    assert response.status_code == 409


async def test_another_fund_cannot_read_a_meeting(manager_client, other_fund_client):
    meeting = await create_meeting(manager_client)

    assert await list_meetings(other_fund_client) == []
    assert (await other_fund_client.get(f"/meetings/{meeting['id']}")).status_code == 404


async def test_colleague_is_told_of_a_new_meeting_live(
    manager_client, colleague_client, open_socket
):
    websocket = await open_socket(colleague_client)

    await create_meeting(manager_client)

    assert {"type": "meetings.changed"} in await drain_events(websocket, colleague_client)


@pytest.mark.parametrize(
    ("day", "expected_count"),
    [("2040-01-08", 0), ("2040-01-09", 1), ("2040-01-10", 1), ("2040-01-11", 0)],
)
async def test_meeting_across_midnight_is_listed_for_both_days(manager_client, day, expected_count):
    await create_meeting(manager_client, startAt=build_instant("23:30"), durationMin=60)

    meetings = await list_meetings(
        manager_client, start=build_instant("00:00", day), end=build_instant("23:59", day)
    )

    assert len(meetings) == expected_count


async def test_list_meetings_continues_from_its_cursor(manager_client):
    series = await create_series(manager_client)
    first_page = (await manager_client.get("/meetings", params={"limit": 2})).json()

    assert await list_meetings(manager_client, cursor=first_page["nextCursor"]) == series[2:]


async def test_statement_count_of_a_list_does_not_depend_on_its_size(
    manager_client, create_application, executed_statements
):
    for _ in range(3):
        await create_meeting(manager_client, application=await create_application())
    statement_counts = []

    for limit in (1, 3):
        executed_statements.clear()
        await list_meetings(manager_client, limit=limit)
        statement_counts.append(len(executed_statements))

    assert statement_counts[0] == statement_counts[1]


async def test_next_meetings_has_the_first_upcoming_meeting_of_each_application(
    manager_client, create_application
):
    application = await create_application()
    expected_id = str(uuid4())
    await create_meeting(manager_client, application=application, startAt="2020-01-06T10:00:00Z")
    await create_series(manager_client, application=application, id=expected_id)

    response = await manager_client.get("/next-meetings")

    assert [meeting["id"] for meeting in response.json()["items"]] == [expected_id]

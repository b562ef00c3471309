import asyncio
from datetime import datetime
from uuid import UUID, uuid4

import pytest
from dateutil.rrule import rrulestr

from dealwave.meetings.recurrence import derive_occurrence_id
from tests.support.meetings import (
    build_instant,
    cancel_meeting,
    create_meeting,
    create_series,
    list_field,
    list_meetings,
    parse_events,
    update_meeting,
)


async def set_recurrence(client, meeting, frequency, until_date, **fields):
    recurrence = {"frequency": frequency, "untilDate": until_date}
    return await update_meeting(client, meeting, recurrence=recurrence, **fields)


async def list_days(client):
    return [start_at[5:10] for start_at in await list_field(client, "startAt")]


async def list_starts(client):
    return [datetime.fromisoformat(start_at) for start_at in await list_field(client, "startAt")]


def expand_event(email):
    [event] = parse_events(email.calendar)
    return list(rrulestr(event["RRULE"].to_ical().decode(), dtstart=event.start))


@pytest.mark.parametrize(
    ("frequency", "until_date", "expected_days"),
    [
        ("weekly", "2040-02-08", ["01-09", "01-16", "01-23", "01-30", "02-06"]),
        ("weekly", "2040-01-22", ["01-09", "01-16"]),
        ("biweekly", "2040-02-13", ["01-09", "01-16", "01-30", "02-13"]),
        ("monthly", "2040-03-31", ["01-09", "01-16", "02-16", "03-16"]),
    ],
)
async def test_new_recurrence_applies_from_the_edited_occurrence_on(
    manager_client, frequency, until_date, expected_days
):
    series = await create_series(manager_client)

    await set_recurrence(manager_client, series[1], frequency, until_date)

    assert await list_days(manager_client) == expected_days


async def test_single_meeting_can_be_made_to_repeat(manager_client):
    meeting = await create_meeting(manager_client)

    await set_recurrence(manager_client, meeting, "weekly", "2040-01-23")

    assert await list_field(manager_client, "seriesId") == [meeting["id"]] * 3


async def test_cleared_recurrence_leaves_the_edited_occurrence_as_a_single_meeting(manager_client):
    series = await create_series(manager_client)

    await update_meeting(manager_client, series[1], recurrence=None)

    assert await list_field(manager_client, "recurrence") == [
        {"frequency": "weekly", "untilDate": "2040-01-09"},
        None,
    ]


async def test_new_frequency_keeps_the_notes_of_occurrences_on_its_dates(manager_client):
    series = await create_series(manager_client)
    await update_meeting(manager_client, series[0], notes="Minutes")
    await update_meeting(manager_client, series[2], notes="Bring the report")

    await set_recurrence(manager_client, series[0], "biweekly", "2040-02-06")

    assert await list_field(manager_client, "notes") == ["Minutes", "Bring the report", ""]


async def test_new_frequency_counts_from_a_start_changed_with_it(manager_client):
    series = await create_series(manager_client)
    start_at = build_instant("15:00", "2040-01-10")

    await set_recurrence(manager_client, series[0], "biweekly", "2040-01-31", startAt=start_at)

    starts = await list_field(manager_client, "startAt")
    assert starts == [start_at, build_instant("15:00", "2040-01-24")]


@pytest.mark.parametrize(
    ("until_date", "expected_days"),
    [("2040-01-30", ["01-09", "01-23", "01-30"]), ("2040-01-16", ["01-09"])],
)
async def test_new_end_keeps_a_cancelled_occurrence_cancelled(
    manager_client, until_date, expected_days
):
    series = await create_series(manager_client)
    await cancel_meeting(manager_client, series[1])

    await set_recurrence(manager_client, series[0], "weekly", until_date)

    assert await list_days(manager_client) == expected_days


async def test_shortened_series_can_be_extended_again(manager_client):
    series = await create_series(manager_client)
    await set_recurrence(manager_client, series[0], "weekly", "2040-01-09")

    await set_recurrence(manager_client, series[0], "weekly", "2040-01-23")

    assert await list_days(manager_client) == ["01-09", "01-16", "01-23"]


async def test_series_on_the_31st_extended_from_february_stays_on_the_31st(manager_client):
    series = await create_series(
        manager_client,
        startAt=build_instant("10:00", "2040-01-31"),
        recurrence={"frequency": "monthly", "untilDate": "2040-02-29"},
    )

    await set_recurrence(manager_client, series[1], "monthly", "2040-03-31")

    assert await list_days(manager_client) == ["01-31", "02-29", "03-31"]


async def test_added_occurrence_has_the_id_that_the_app_derives(manager_client):
    series = await create_series(manager_client)
    change_id = uuid4()

    await set_recurrence(manager_client, series[1], "weekly", "2040-01-30", changeId=str(change_id))

    added_id = (await list_field(manager_client, "id"))[-1]
    assert UUID(added_id) == derive_occurrence_id(change_id, 2)


async def test_replayed_change_of_frequency_adds_nothing(manager_client):
    series = await create_series(manager_client)
    change = {"changeId": str(uuid4())}
    await set_recurrence(manager_client, series[1], "monthly", "2040-02-16", **change)

    await set_recurrence(manager_client, series[1], "monthly", "2040-02-16", **change)

    assert await list_days(manager_client) == ["01-09", "01-16", "02-16"]


async def test_simultaneous_extensions_add_each_occurrence_once(manager_client):
    series = await create_series(manager_client)

    await asyncio.gather(
        *(set_recurrence(manager_client, meeting, "weekly", "2040-01-30") for meeting in series)
    )

    assert await list_days(manager_client) == ["01-09", "01-16", "01-23", "01-30"]


async def test_new_series_can_be_edited_without_its_earlier_occurrences(manager_client):
    series = await create_series(manager_client, title="Old")
    await set_recurrence(manager_client, series[1], "monthly", "2040-02-16")

    await update_meeting(manager_client, series[1], scope="following", title="New")

    assert await list_field(manager_client, "title") == ["Old", "New", "New"]


@pytest.mark.parametrize("until_date", ["2040-01-15", "2041-01-17"])
async def test_end_date_outside_a_year_from_the_occurrence_gets_a_field_error(
    manager_client, until_date
):
    series = await create_series(manager_client)

    response = await set_recurrence(manager_client, series[1], "weekly", until_date)

    assert list(response.json()["fields"]) == ["recurrence.untilDate"]


async def test_new_recurrence_conflicts_with_a_colleagues_change_to_a_later_occurrence(
    manager_client, colleague_client
):
    series = await create_series(manager_client)
    await update_meeting(colleague_client, series[2], notes="Bring the report")

    response = await set_recurrence(manager_client, series[0], "monthly", "2040-03-31")

    assert response.status_code == 409


@pytest.mark.parametrize("frequency", ["weekly", "biweekly"])
async def test_recurrence_changed_on_the_first_occurrence_updates_the_emailed_event(
    manager_client, deliver_emails, frequency
):
    series = await create_series(manager_client)

    await set_recurrence(manager_client, series[0], frequency, "2040-02-06")

    update, invitation = await deliver_emails()
    assert update.subject == "Updated: Intro call"
    assert parse_events(update.calendar)[0].uid == parse_events(invitation.calendar)[0].uid
    assert expand_event(update) == await list_starts(manager_client)


async def test_frequency_changed_on_a_later_occurrence_emails_two_events_that_cover_the_series(
    manager_client, deliver_emails
):
    series = await create_series(manager_client)

    await set_recurrence(manager_client, series[1], "biweekly", "2040-02-13")

    invitation, replacement, _ = await deliver_emails()
    assert parse_events(invitation.calendar)[0].uid != parse_events(replacement.calendar)[0].uid
    emailed_starts = expand_event(replacement) + expand_event(invitation)
    assert emailed_starts == await list_starts(manager_client)


async def test_email_states_the_new_end_of_the_series(manager_client, deliver_emails):
    await create_series(manager_client)
    first, *_ = await list_meetings(manager_client)

    await set_recurrence(manager_client, first, "weekly", "2040-01-16")

    newest_email, _ = await deliver_emails()
    assert "repeats every week until Monday 16 January 2040" in newest_email.text


async def test_new_frequency_is_not_announced_as_a_cancellation(manager_client, deliver_emails):
    series = await create_series(manager_client)

    await set_recurrence(manager_client, series[1], "monthly", "2040-02-16")

    subjects = [email.subject for email in await deliver_emails()]
    assert subjects[:2] == ["Invitation: Intro call", "Repeat changed: Intro call"]

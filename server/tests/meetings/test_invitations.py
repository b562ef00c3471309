from datetime import datetime

import pytest
from dateutil.rrule import rrulestr
from icalendar import Calendar

from dealwave.core.clock import get_current_time
from tests.support.meetings import (
    build_instant,
    cancel_meeting,
    create_meeting,
    create_series,
    parse_events,
    parse_instant,
    update_meeting,
)


async def test_invitation_update_and_cancellation_share_a_uid_with_a_rising_sequence(
    manager_client, deliver_emails
):
    meeting = await create_meeting(manager_client)
    await update_meeting(manager_client, meeting, startAt=build_instant("11:00"))
    await cancel_meeting(manager_client, meeting)

    calendars = [Calendar.from_ical(email.calendar) for email in reversed(await deliver_emails())]

    assert [calendar["METHOD"] for calendar in calendars] == ["REQUEST", "REQUEST", "CANCEL"]
    assert [calendar.events[0]["SEQUENCE"] for calendar in calendars] == [0, 1, 2]
    assert len({calendar.events[0]["UID"] for calendar in calendars}) == 1


async def test_invitation_with_commas_newlines_and_non_latin_text_parses_back_unchanged(
    manager_client, deliver_emails
):
    title = "Встреча, 会議; اجتماع \\ 🚀 " * 5 + "end"
    location = "Straße 1, Raum 2\\Nord\nEND:VEVENT\n東京"
    await create_meeting(manager_client, title=title, location=location)

    [email] = await deliver_emails()

    [event] = parse_events(email.calendar)
    assert (event["SUMMARY"], event["LOCATION"]) == (title, location)


async def test_invitation_states_the_time_in_the_zone_of_its_recipient(
    manager_client, create_member_client, deliver_emails
):
    attendee = await create_member_client(time_zone="Asia/Tokyo")
    await create_meeting(manager_client, attendees=[attendee])

    [email] = await deliver_emails()

    assert "Monday 9 January 2040, 19:00–19:30 (Asia/Tokyo)" in email.text


async def test_invitation_uses_the_meetings_zone_for_a_founder_who_never_signed_in(
    manager_client, founder_client, create_application, deliver_emails
):
    application = await create_application(founder=founder_client)

    await create_meeting(
        manager_client, application=application, invitesFounders=True, timeZone="America/New_York"
    )

    [email] = await deliver_emails(founder_client.user.email)
    assert "05:00–05:30 (America/New York)" in email.text


async def test_editing_notes_sends_no_email(manager_client, deliver_emails):
    meeting = await create_meeting(manager_client)

    await update_meeting(manager_client, meeting, notes="Ask about churn")

    assert [email.subject for email in await deliver_emails()] == ["Invitation: Intro call"]


async def test_meeting_logged_after_it_ended_sends_no_email(manager_client, deliver_emails):
    await create_meeting(manager_client, startAt="2020-01-06T10:00:00Z")

    assert await deliver_emails() == []


async def test_attendee_taken_off_a_meeting_gets_a_cancellation(
    manager_client, colleague_client, deliver_emails
):
    meeting = await create_meeting(manager_client, attendees=[manager_client, colleague_client])

    await update_meeting(manager_client, meeting, attendeeIds=[str(manager_client.user.id)])

    newest_email, _ = await deliver_emails(colleague_client.user.email)
    assert Calendar.from_ical(newest_email.calendar)["METHOD"] == "CANCEL"


async def test_removed_member_gets_no_update(
    manager_client, colleague_client, save_row, deliver_emails
):
    meeting = await create_meeting(manager_client, attendees=[colleague_client])
    colleague_client.user.removed_at = get_current_time()
    await save_row(colleague_client.user)

    await update_meeting(manager_client, meeting, title="Renamed")

    assert [email.subject for email in await deliver_emails()] == ["Invitation: Intro call"]


@pytest.mark.parametrize("frequency", ["weekly", "biweekly", "monthly"])
async def test_series_is_one_invitation_whose_rule_gives_the_stored_starts(
    manager_client, deliver_emails, frequency
):
    series = await create_series(
        manager_client,
        startAt="2040-01-31T09:00:00+01:00",
        timeZone="Europe/Berlin",
        recurrence={"frequency": frequency, "untilDate": "2040-05-31"},
    )

    [email] = await deliver_emails()

    [event] = parse_events(email.calendar)
    rule = rrulestr(event["RRULE"].to_ical().decode(), dtstart=event.start)
    assert list(rule) == [datetime.fromisoformat(meeting["startAt"]) for meeting in series]


async def test_series_invitation_defines_its_time_zone(manager_client, deliver_emails):
    await create_series(manager_client, timeZone="Europe/Berlin")

    [email] = await deliver_emails()

    [time_zone] = Calendar.from_ical(email.calendar).timezones
    assert time_zone["TZID"] == "Europe/Berlin"


async def test_cancelled_occurrence_is_excluded_from_the_recurring_event(
    manager_client, deliver_emails
):
    series = await create_series(manager_client)

    await cancel_meeting(manager_client, series[1])

    [event] = parse_events((await deliver_emails())[0].calendar)
    assert event.exdates == [parse_instant("10:00", "2040-01-16")]


async def test_moved_occurrence_overrides_the_recurring_event(manager_client, deliver_emails):
    series = await create_series(manager_client)

    await update_meeting(manager_client, series[1], startAt=build_instant("15:00", "2040-01-17"))

    _, override = parse_events((await deliver_emails())[0].calendar)
    assert override["RECURRENCE-ID"].dt == parse_instant("10:00", "2040-01-16")
    assert override.start == parse_instant("15:00", "2040-01-17")

from datetime import timedelta

import pytest

from dealwave.core.clock import get_current_time
from tests.support.meetings import cancel_meeting, create_meeting, parse_events, update_meeting


async def create_feed_url(client):
    return (await client.post("/me/calendar-feed")).json()["url"]


@pytest.fixture
async def fetch_feed(manager_client, anonymous_client):
    feed_url = await create_feed_url(manager_client)
    return lambda: anonymous_client.get(feed_url)


async def test_feed_has_only_the_members_own_uncancelled_meetings(
    manager_client, colleague_client, fetch_feed
):
    await create_meeting(manager_client, title="Mine")
    await create_meeting(colleague_client, title="Colleague's")
    await cancel_meeting(manager_client, await create_meeting(manager_client))

    events = parse_events((await fetch_feed()).text)

    assert [event["SUMMARY"] for event in events] == ["Mine"]


async def test_feed_has_an_alarm_for_the_reminder(manager_client, fetch_feed):
    await create_meeting(manager_client, reminderMin=30)

    [event] = parse_events((await fetch_feed()).text)

    assert [alarm["TRIGGER"].dt for alarm in event.walk("VALARM")] == [timedelta(minutes=-30)]


async def test_feed_has_no_notes(manager_client, fetch_feed):
    await create_meeting(manager_client, notes="Confidential")

    assert "Confidential" not in (await fetch_feed()).raise_for_status().text


async def test_revoked_feed_returns_404(manager_client, fetch_feed):
    await manager_client.delete("/me/calendar-feed")

    assert (await fetch_feed()).status_code == 404


async def test_feed_of_a_removed_member_returns_404(manager_client, save_row, fetch_feed):
    manager_client.user.removed_at = get_current_time()
    await save_row(manager_client.user)

    assert (await fetch_feed()).status_code == 404


async def test_subscription_replaces_emailed_invitations(manager_client, deliver_emails):
    await create_feed_url(manager_client)

    await create_meeting(manager_client)

    assert await deliver_emails() == []


async def test_copy_emailed_before_the_subscription_is_still_updated(
    manager_client, deliver_emails
):
    meeting = await create_meeting(manager_client)
    await create_feed_url(manager_client)

    await update_meeting(manager_client, meeting, title="Renamed")

    assert (await deliver_emails())[0].subject == "Updated: Renamed"

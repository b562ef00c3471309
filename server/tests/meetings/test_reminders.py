import pytest
import time_machine

from dealwave.core.clock import get_current_time
from tests.support.meetings import (
    build_instant,
    cancel_meeting,
    create_meeting,
    parse_instant,
    update_meeting,
)


@pytest.fixture
def count_reminders_at(run_jobs, deliver_emails):
    """Run the beat job at `time` and return the number of reminder emails sent so far."""

    async def count_reminders_at(time):
        with time_machine.travel(parse_instant(time)):
            await run_jobs("meetings.send_reminders")
        return sum(email.subject.startswith("Reminder") for email in await deliver_emails())

    return count_reminders_at


async def test_reminder_is_sent_once_when_it_is_due(manager_client, count_reminders_at):
    await create_meeting(manager_client, reminderMin=10)

    counts = [await count_reminders_at(time) for time in ("09:49", "09:50", "09:51")]

    assert counts == [0, 1, 1]


async def test_reminder_follows_a_reschedule(manager_client, count_reminders_at):
    meeting = await create_meeting(manager_client, reminderMin=10)

    await update_meeting(manager_client, meeting, startAt=build_instant("15:00"))

    assert [await count_reminders_at(time) for time in ("09:50", "14:50")] == [0, 1]


async def test_renaming_a_meeting_does_not_repeat_its_reminder(manager_client, count_reminders_at):
    meeting = await create_meeting(manager_client)
    await count_reminders_at("09:50")

    await update_meeting(manager_client, meeting, title="Renamed")

    assert await count_reminders_at("09:55") == 1


async def test_cancelled_meeting_has_no_reminder(manager_client, count_reminders_at):
    await cancel_meeting(manager_client, await create_meeting(manager_client))

    assert await count_reminders_at("09:55") == 0


async def test_overdue_reminder_is_dropped_once_the_meeting_has_ended(
    manager_client, count_reminders_at
):
    await create_meeting(manager_client)

    assert await count_reminders_at("12:00") == 0


async def test_removed_member_gets_no_reminder(manager_client, save_row, count_reminders_at):
    await create_meeting(manager_client)
    manager_client.user.removed_at = get_current_time()
    await save_row(manager_client.user)

    assert await count_reminders_at("09:55") == 0


async def test_reminder_notification_links_to_the_meeting(manager_client, count_reminders_at):
    meeting = await create_meeting(manager_client)

    await count_reminders_at("09:55")

    [notification] = (await manager_client.get("/notifications")).json()["items"]
    assert notification["linkPath"] == f"meetings/{meeting['id']}"

from datetime import datetime

import pytest
import time_machine

from dealwave.core.clock import get_current_time
from dealwave.notifications.models import EmailPolicy

UNREAD_JOB = "notifications.send_unread_emails"
DIGEST_JOB = "notifications.send_daily_digests"
TWO_DAYS_MIN = 2 * 24 * 60


def set_tokyo_clock(time_of_day):
    return time_machine.travel(datetime.fromisoformat(f"2027-01-12T{time_of_day}+09:00"))


async def test_no_email_is_sent_within_ten_minutes(
    manager_client, notify_client, run_jobs, deliver_emails
):
    await notify_client(manager_client, minutes_ago=9)

    await run_jobs(UNREAD_JOB)

    assert await deliver_emails() == []


async def test_unread_notifications_share_one_email(
    manager_client, notify_client, run_jobs, deliver_emails
):
    await notify_client(manager_client, body="First remark", minutes_ago=11)
    await notify_client(manager_client, body="Second remark", minutes_ago=2)

    await run_jobs(UNREAD_JOB)

    [email] = await deliver_emails("mara@alder.example")
    assert "First remark" in email.text
    assert "Second remark" in email.text


async def test_single_notification_does_not_repeat_its_title(
    manager_client, notify_client, run_jobs, deliver_emails
):
    await notify_client(manager_client, body="First remark", minutes_ago=11)

    await run_jobs(UNREAD_JOB)

    [email] = await deliver_emails()
    assert email.text.startswith("First remark")


async def test_notification_is_emailed_once(
    manager_client, notify_client, run_jobs, deliver_emails
):
    await notify_client(manager_client, minutes_ago=11)

    await run_jobs(UNREAD_JOB, UNREAD_JOB)

    assert len(await deliver_emails()) == 1


async def test_read_notification_is_not_emailed(
    manager_client, notify_client, run_jobs, deliver_emails
):
    await notify_client(manager_client, minutes_ago=11)
    await manager_client.post("/notifications/read-all")

    await run_jobs(UNREAD_JOB)

    assert await deliver_emails() == []


async def test_policy_none_is_never_emailed(
    manager_client, notify_client, run_jobs, deliver_emails
):
    await notify_client(manager_client, email_policy=EmailPolicy.NONE, minutes_ago=TWO_DAYS_MIN)

    await run_jobs(UNREAD_JOB, DIGEST_JOB)

    assert await deliver_emails() == []


@pytest.mark.parametrize("policy", [EmailPolicy.WHEN_UNREAD, EmailPolicy.DAILY_DIGEST])
@pytest.mark.parametrize(
    "columns",
    [{"email_notifications": False}, {"removed_at": get_current_time()}],
    ids=["opted_out", "removed"],
)
async def test_opted_out_or_removed_user_gets_no_email(
    create_member_client, notify_client, run_jobs, deliver_emails, policy, columns
):
    client = await create_member_client(**columns)
    await notify_client(client, email_policy=policy, minutes_ago=TWO_DAYS_MIN)

    await run_jobs(UNREAD_JOB, DIGEST_JOB)

    assert await deliver_emails() == []


@pytest.mark.parametrize(
    ("time_of_day", "expected_subjects"), [("07:45", []), ("08:00", ["2 new applications"])]
)
async def test_digest_is_sent_at_eight_in_the_users_time_zone(
    create_member_client, notify_client, run_jobs, deliver_emails, time_of_day, expected_subjects
):
    client = await create_member_client(time_zone="Asia/Tokyo")
    with set_tokyo_clock("01:00"):
        await notify_client(client, email_policy=EmailPolicy.DAILY_DIGEST)
        await notify_client(client, email_policy=EmailPolicy.DAILY_DIGEST)

    with set_tokyo_clock(time_of_day):
        await run_jobs(UNREAD_JOB, DIGEST_JOB)

    assert [email.subject for email in await deliver_emails()] == expected_subjects

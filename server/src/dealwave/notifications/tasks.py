from datetime import timedelta

from celery.schedules import crontab

from dealwave.core.jobs import Job
from dealwave.core.runtime import Runtime
from dealwave.notifications.emails import email_pending_notifications, list_due_user_ids
from dealwave.notifications.models import EmailPolicy


async def send_due_emails(runtime: Runtime, policy: EmailPolicy) -> None:
    async with runtime.begin_transaction() as session:
        user_ids = await list_due_user_ids(session, policy=policy)
    for user_id in user_ids:
        async with runtime.begin_transaction() as session:
            await email_pending_notifications(session, user_id=user_id, policy=policy)


async def send_unread_emails(runtime: Runtime) -> None:
    await send_due_emails(runtime, EmailPolicy.WHEN_UNREAD)


async def send_daily_digests(runtime: Runtime) -> None:
    await send_due_emails(runtime, EmailPolicy.DAILY_DIGEST)


JOBS = [
    Job("notifications.send_unread_emails", send_unread_emails, schedule=timedelta(minutes=1)),
    # Time zone offsets are multiples of 15 minutes.
    Job("notifications.send_daily_digests", send_daily_digests, schedule=crontab(minute="*/15")),
]

"""The two emails that summarise unread notifications, and when each is due."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import func, select, update

from dealwave.accounts.models import User
from dealwave.core.clock import get_current_time
from dealwave.core.database import DatabaseSession
from dealwave.core.settings import Settings
from dealwave.mail.service import EmailContent, build_download_link, enqueue_email
from dealwave.notifications.models import EmailPolicy, Notification

UNREAD_EMAIL_DELAY = timedelta(minutes=10)
DIGEST_LOCAL_HOUR = 8
MAX_LISTED_COUNT = 20


def compute_cutoff(policy: EmailPolicy, time_zone: str) -> datetime:
    """Return the creation time up to which a notification with `policy` is due for its email."""
    if policy is EmailPolicy.WHEN_UNREAD:
        return get_current_time() - UNREAD_EMAIL_DELAY
    local_time = get_current_time().astimezone(ZoneInfo(time_zone))
    digest_time = local_time.replace(hour=DIGEST_LOCAL_HOUR, minute=0, second=0, microsecond=0)
    return digest_time if digest_time <= local_time else digest_time - timedelta(days=1)


async def list_due_user_ids(session: DatabaseSession, *, policy: EmailPolicy) -> list[UUID]:
    rows = await session.execute(
        select(User.id, User.time_zone, func.min(Notification.created_at))
        .join_from(Notification, User)
        .where(Notification.email_policy == policy, Notification.read_at.is_(None))
        .group_by(User.id)
    )
    return [
        user_id
        for user_id, time_zone, oldest_created_at in rows
        if oldest_created_at <= compute_cutoff(policy, time_zone)
    ]


def build_subject(policy: EmailPolicy, notifications: Sequence[Notification]) -> str:
    if policy is EmailPolicy.DAILY_DIGEST:
        return f"{len(notifications)} new applications"
    return f"{len(notifications)} unread updates in Dealwave"


def list_bullet_points(notifications: Sequence[Notification]) -> list[str]:
    bullet_points = [
        f"{notification.title}: {notification.body}" if notification.body else notification.title
        for notification in notifications[:MAX_LISTED_COUNT]
    ]
    if len(notifications) > MAX_LISTED_COUNT:
        bullet_points.append(f"and {len(notifications) - MAX_LISTED_COUNT} more in the app")
    return bullet_points


def build_summary_email(
    settings: Settings, policy: EmailPolicy, notifications: Sequence[Notification]
) -> EmailContent:
    first, *others = notifications
    return EmailContent(
        subject=build_subject(policy, notifications) if others else first.title,
        paragraphs=[] if others else [first.body],
        bullet_points=list_bullet_points(notifications) if others else [],
        link=build_download_link(settings),
        footnote="Open the Dealwave app for more. You can turn these emails off in its Settings.",
    )


async def email_pending_notifications(
    session: DatabaseSession, *, user_id: UUID, policy: EmailPolicy
) -> None:
    """Send one email that also covers notifications not yet due, so a burst is emailed once."""
    claimed_rows = await session.scalars(
        update(Notification)
        .filter_by(user_id=user_id, email_policy=policy, read_at=None)
        .values(email_policy=EmailPolicy.NONE)
        .returning(Notification)
    )
    notifications = sorted(claimed_rows, key=lambda notification: notification.created_at)
    user = await session.get_one(User, user_id)
    if notifications and user.email and user.email_notifications and user.removed_at is None:
        content = build_summary_email(session.settings, policy, notifications)
        enqueue_email(session, content, recipient=user.email)

"""Reminders before a meeting."""

from datetime import timedelta

from sqlalchemy import select

from dealwave.core.clock import get_current_time
from dealwave.core.database import DatabaseSession
from dealwave.mail.service import EmailContent, enqueue_email
from dealwave.meetings.models import Meeting
from dealwave.meetings.participants import build_entry, load_entries_by_participant
from dealwave.meetings.wording import describe_entry, format_period
from dealwave.notifications.models import EmailPolicy, NotificationKind
from dealwave.notifications.service import NotificationContent, notify_users


def schedule_reminder(meeting: Meeting) -> None:
    if meeting.reminder_min is None or meeting.start_at <= get_current_time():
        meeting.remind_at = None
    else:
        meeting.remind_at = meeting.start_at - timedelta(minutes=meeting.reminder_min)


async def send_reminder(session: DatabaseSession, meeting: Meeting) -> None:
    subject = f"Reminder: {meeting.title}"
    for participant in await load_entries_by_participant(session, [meeting]):
        if participant.accepts_reminder_emails:
            paragraphs = describe_entry(build_entry(meeting), participant.time_zone)
            enqueue_email(session, EmailContent(subject, paragraphs), recipient=participant.email)
        if participant.user_id is not None:
            content = NotificationContent(
                kind=NotificationKind.MEETING,
                title=subject,
                body=format_period(meeting.start_at, meeting.end_at, participant.time_zone),
                link_path=participant.build_link_path(meeting.id),
                deduplication_key=f"meeting_reminder:{meeting.id}:{meeting.version}",
                application_id=participant.founder_application_id,
                email_policy=EmailPolicy.NONE,
            )
            await notify_users(session, content, user_ids=[participant.user_id])


async def send_due_reminders(session: DatabaseSession) -> None:
    """Clearing `remind_at` under the row lock makes each reminder go out once."""
    now = get_current_time()
    statement = (
        select(Meeting)
        .where(Meeting.remind_at <= now)
        .with_for_update(key_share=True, skip_locked=True)
    )
    for meeting in (await session.scalars(statement)).all():
        meeting.remind_at = None
        if meeting.end_at > now:
            await send_reminder(session, meeting)

"""The optional note with which a member tells the founders of a pass."""

from uuid import UUID

from dealwave.accounts.models import Fund, User
from dealwave.accounts.service import list_founder_emails, list_founder_user_ids
from dealwave.applications.cards import load_card
from dealwave.applications.models import Application, Stage
from dealwave.applications.publishing import publish_application
from dealwave.applications.schemas import ApplicationCard
from dealwave.applications.scope import get_fund_application
from dealwave.applications.stages import build_stage_conflict
from dealwave.core.database import DatabaseSession
from dealwave.core.errors import ConflictError
from dealwave.founder.status import reveal_stage
from dealwave.mail.service import EmailContent, enqueue_email
from dealwave.notifications.models import EmailPolicy, NotificationKind
from dealwave.notifications.service import NotificationContent, notify_users


def build_note_email(application: Application, fund: Fund, author: User, text: str) -> EmailContent:
    return EmailContent(
        subject=f"A note from {fund.name} about {application.name}",
        paragraphs=[line for line in text.splitlines() if line.strip()],
        reply_to=author.email,
    )


def build_note_notification(application: Application, fund: Fund) -> NotificationContent:
    return NotificationContent(
        kind=NotificationKind.STATUS_CHANGED,
        title=f"A note from {fund.name}",
        body=f"The team wrote to you about its decision on {application.name}.",
        link_path=f"applications/{application.id}",
        deduplication_key=f"pass_note:{application.id}:{application.version}",
        application_id=application.id,
        email_policy=EmailPolicy.NONE,
    )


async def send_pass_note(
    session: DatabaseSession, *, user: User, application_id: UUID, text: str
) -> ApplicationCard:
    """Send one note per pass; repeating the same `text` succeeds without effect."""
    application = await get_fund_application(
        session, user=user, application_id=application_id, for_update=True
    )
    startup_id = application.startup_id
    if application.stage is not Stage.PASSED:
        message = f"stage must be 'passed', got '{application.stage}'"
        raise await build_stage_conflict(session, application, message)
    if startup_id is None:
        raise ConflictError(f"application {application_id} is private", code="pass_note_private")
    if application.pass_note == text:
        return await load_card(session, application_id=application_id)
    if application.pass_note is not None:
        raise ConflictError(f"application {application_id} has a pass note", code="pass_note_sent")

    application.pass_note = text
    fund = await session.get_one(Fund, application.fund_id)
    email = build_note_email(application, fund, user, text)
    for recipient in await list_founder_emails(session, startup_id=startup_id):
        enqueue_email(session, email, recipient=recipient)
    # `reveal_stage` notifies only founders who do not know of the pass yet.
    if application.founder_stage is Stage.PASSED:
        user_ids = await list_founder_user_ids(session, startup_id=startup_id)
        await notify_users(session, build_note_notification(application, fund), user_ids=user_ids)
    await reveal_stage(session, application)
    return await publish_application(session, application)

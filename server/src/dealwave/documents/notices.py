"""The emails and notifications of a document request."""

from uuid import UUID

from dealwave.accounts.models import Fund, User
from dealwave.accounts.service import list_founder_emails, list_founder_user_ids, select_members
from dealwave.applications.models import Application
from dealwave.core.database import DatabaseSession
from dealwave.documents.models import DocumentRequest
from dealwave.mail.service import EmailContent, build_download_link, enqueue_email
from dealwave.media.models import StoredFile
from dealwave.notifications.models import EmailPolicy, NotificationKind
from dealwave.notifications.service import NotificationContent, notify_users


def describe_request(request: DocumentRequest) -> list[str]:
    due_date = request.due_date
    due_text = due_date and f"Please upload it by {due_date.day} {due_date:%B %Y}."
    return [text for text in (request.review_note or request.note, due_text) if text]


async def notify_founders_of_request(
    session: DatabaseSession,
    request: DocumentRequest,
    *,
    application: Application,
    startup_id: UUID,
    member: User,
) -> None:
    """Email every founder at once, including those who have never signed in."""
    fund = await session.get_one(Fund, application.fund_id)
    action = "asked again for" if request.review_note else "requested"
    title = f"{fund.name} {action} “{request.name}”"
    details = describe_request(request)

    for email in await list_founder_emails(session, startup_id=startup_id):
        paragraphs = [
            f"{member.name} of {fund.name} {action} “{request.name}” from {application.name}.",
            *details,
            f"To upload it, open the Dealwave app and sign in with {email}.",
        ]
        link = build_download_link(session.settings)
        enqueue_email(session, EmailContent(title, paragraphs, link=link), recipient=email)

    content = NotificationContent(
        kind=NotificationKind.DOCUMENT,
        title=title,
        body=" ".join(details) or f"Upload it to your application for {application.name}.",
        link_path=f"applications/{application.id}",
        deduplication_key=f"document-request:{request.id}:{application.version}",
        application_id=application.id,
        email_policy=EmailPolicy.NONE,
    )
    founder_ids = await list_founder_user_ids(session, startup_id=startup_id)
    await notify_users(session, content, user_ids=founder_ids)


async def notify_fund_of_upload(
    session: DatabaseSession,
    request: DocumentRequest,
    *,
    application: Application,
    stored_file: StoredFile,
) -> None:
    """Notify the lead and the requester, unless they have left the fund."""
    content = NotificationContent(
        kind=NotificationKind.DOCUMENT,
        title=f"{application.name} uploaded “{request.name}”",
        body=f"{stored_file.name} is ready for your review.",
        link_path=f"applications/{application.id}?section=documents",
        deduplication_key=f"document-upload:{stored_file.id}",
        application_id=application.id,
    )
    member_ids = await session.scalars(
        select_members(application.fund_id)
        .where(User.id.in_([application.lead_manager_id, request.requested_by_id]))
        .with_only_columns(User.id)
    )
    await notify_users(session, content, user_ids=member_ids)

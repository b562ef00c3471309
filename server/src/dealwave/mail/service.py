"""Composition of outgoing email; `tasks` delivers it."""

from collections.abc import Sequence
from dataclasses import dataclass
from email.message import EmailMessage
from email.policy import SMTP
from email.utils import make_msgid
from uuid import uuid4

from dealwave.core.clock import get_current_time
from dealwave.core.database import DatabaseSession
from dealwave.core.jobs import enqueue_job
from dealwave.core.settings import Settings
from dealwave.core.templates import render_template
from dealwave.mail.models import OutgoingEmail

SEVEN_BIT_POLICY = SMTP.clone(cte_type="7bit")


@dataclass(frozen=True)
class EmailLink:
    label: str
    url: str


@dataclass(frozen=True)
class CalendarPart:
    """An iTIP message; `method` is REQUEST or CANCEL."""

    method: str
    icalendar_text: str


@dataclass(frozen=True)
class EmailContent:
    """All values are plain text; the HTML template escapes them."""

    subject: str
    paragraphs: Sequence[str]
    bullet_points: Sequence[str] = ()
    code: str | None = None
    link: EmailLink | None = None
    footnote: str | None = None
    calendar: CalendarPart | None = None
    reply_to: str | None = None


def build_download_link(settings: Settings) -> EmailLink | None:
    if settings.app_download_url is None:
        return None
    return EmailLink("Get the Dealwave app", settings.app_download_url)


def sanitize_header_text(text: str) -> str:
    """Remove line breaks, also those that the email library would decode from "=?utf-8?q?=0A?="."""
    return " ".join(text.split()).replace("=?", "= ?")


def build_mime_message(settings: Settings, content: EmailContent, recipient: str) -> EmailMessage:
    message = EmailMessage(policy=SEVEN_BIT_POLICY.clone(utf8=not recipient.isascii()))
    message["From"] = settings.mail_from
    message["To"] = recipient
    message["Subject"] = sanitize_header_text(content.subject)
    message["Date"] = get_current_time()
    message["Message-ID"] = make_msgid(domain=settings.mail_from_address.rpartition("@")[2])
    if content.reply_to:
        message["Reply-To"] = content.reply_to
    message.set_content(render_template("mail/message.txt", content=content))
    message.add_alternative(render_template("mail/message.html", content=content), subtype="html")
    if content.calendar:
        message.add_alternative(
            content.calendar.icalendar_text,
            subtype="calendar",
            cte="base64",
            params={"method": content.calendar.method},
        )
    return message


def enqueue_email(session: DatabaseSession, content: EmailContent, *, recipient: str) -> None:
    message = build_mime_message(session.settings, content, recipient)
    email = OutgoingEmail(id=uuid4(), recipient=recipient, mime_message=message.as_bytes())
    session.add(email)
    enqueue_job(session, "mail.send_email", email_id=email.id)

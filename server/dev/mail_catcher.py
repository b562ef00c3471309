"""An SMTP server that keeps messages in memory, with an inbox page and a JSON listing."""

from collections import deque
from email import message_from_bytes, policy
from pathlib import Path

import uvicorn
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from fastapi import FastAPI
from fastapi.responses import HTMLResponse
from jinja2 import Template

from dealwave.core.schemas import Schema
from dev.settings import DevEnvironment

MAX_MESSAGE_COUNT = 1000
INBOX_TEMPLATE = Template(Path(__file__).with_name("inbox.html").read_text(), autoescape=True)


class CaughtEmail(Schema):
    recipient: str
    subject: str
    date: str
    text: str
    html: str
    calendar: str | None


def parse_email(mime_message: bytes) -> CaughtEmail:
    message = message_from_bytes(mime_message, policy=policy.default)
    content_by_type = {
        part.get_content_type(): part.get_content()
        for part in message.walk()
        if not part.is_multipart()
    }
    return CaughtEmail(
        recipient=str(message["To"]),
        subject=str(message["Subject"]),
        date=str(message["Date"]),
        text=content_by_type.get("text/plain", ""),
        html=content_by_type.get("text/html", ""),
        calendar=content_by_type.get("text/calendar"),
    )


class Inbox:
    def __init__(self) -> None:
        self.emails: deque[CaughtEmail] = deque(maxlen=MAX_MESSAGE_COUNT)

    # aiosmtpd looks the hook up by this name.
    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        self.emails.appendleft(parse_email(envelope.original_content or b""))
        return "250 OK"


def create_inbox_app(inbox: Inbox) -> FastAPI:
    app = FastAPI(openapi_url=None)

    @app.get("/")
    async def render_inbox() -> HTMLResponse:
        return HTMLResponse(INBOX_TEMPLATE.render(emails=list(inbox.emails)))

    @app.get("/messages")
    async def list_messages(recipient: str | None = None) -> list[CaughtEmail]:
        """List messages, newest first."""
        return [email for email in list(inbox.emails) if recipient in (None, email.recipient)]

    return app


def main() -> None:
    environment = DevEnvironment()
    inbox = Inbox()
    Controller(
        inbox, hostname="127.0.0.1", port=environment.smtp_catcher_port, server_hostname="localhost"
    ).start()
    uvicorn.run(create_inbox_app(inbox), port=environment.inbox_port, log_level="warning")


if __name__ == "__main__":
    main()

from datetime import timedelta
from uuid import UUID

import aiosmtplib
import structlog
from sqlalchemy import select

from dealwave.core.clock import get_current_time
from dealwave.core.jobs import Job, enqueue_job_per_row
from dealwave.core.runtime import Runtime
from dealwave.core.settings import Settings
from dealwave.mail.models import OutgoingEmail

MAX_ATTEMPT_COUNT = 12
RETRY_BASE_DELAY = timedelta(seconds=15)
SMTP_TIMEOUT_SEC = 20
IMPLICIT_TLS_PORT = 465

logger = structlog.get_logger()


async def deliver_over_smtp(email: OutgoingEmail, settings: Settings) -> None:
    await aiosmtplib.send(
        email.mime_message,
        sender=settings.mail_from_address,
        recipients=[email.recipient],
        mail_options=[] if email.recipient.isascii() else ["SMTPUTF8"],
        hostname=settings.smtp_host,
        port=settings.smtp_port,
        username=settings.smtp_username,
        password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
        use_tls=settings.smtp_port == IMPLICIT_TLS_PORT,
        timeout=SMTP_TIMEOUT_SEC,
    )


async def send_email(runtime: Runtime, email_id: UUID) -> None:
    async with runtime.begin_transaction() as session:
        email = await session.get(OutgoingEmail, email_id, with_for_update={"skip_locked": True})
        if email is None or email.next_attempt_at > get_current_time():
            return
        try:
            await deliver_over_smtp(email, runtime.settings)
        except (aiosmtplib.SMTPException, OSError) as error:
            logger.warning("SMTP delivery failed", email_id=str(email_id), error=repr(error))
            email.next_attempt_at = get_current_time() + RETRY_BASE_DELAY * 2**email.attempt_count
            email.attempt_count += 1
            if email.attempt_count < MAX_ATTEMPT_COUNT:
                return
        await session.delete(email)


async def requeue_emails(runtime: Runtime) -> None:
    is_overdue = OutgoingEmail.next_attempt_at < get_current_time() - RETRY_BASE_DELAY
    statement = select(OutgoingEmail.id.label("email_id")).where(is_overdue)
    await enqueue_job_per_row(runtime, "mail.send_email", statement)


JOBS = [
    Job("mail.send_email", send_email),
    Job("mail.requeue_emails", requeue_emails, schedule=timedelta(seconds=30)),
]

"""Six-digit, single-use codes that prove control of an email address."""

import hmac
import secrets
from datetime import timedelta

from limits import RateLimitItemPerMinute
from sqlalchemy import delete, select

from dealwave.auth.models import EmailCode
from dealwave.core.clock import get_current_time
from dealwave.core.database import DatabaseSession
from dealwave.core.errors import FieldError
from dealwave.core.rate_limits import RateLimiter
from dealwave.core.settings import Settings
from dealwave.mail.service import EmailContent, enqueue_email

CODE_LIFETIME_MIN = 10
CODE_REQUEST_LIMIT = RateLimitItemPerMinute(5, 15, namespace="too_many_codes")
CODE_ATTEMPT_LIMIT = RateLimitItemPerMinute(
    5, CODE_LIFETIME_MIN, namespace="too_many_code_attempts"
)


def hash_code(settings: Settings, code: str) -> str:
    key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, f"email-code:{code}".encode(), "sha256").hex()


async def send_code(
    session: DatabaseSession, *, rate_limiter: RateLimiter, email: str, purpose: str, subject: str
) -> None:
    """Email a new code, which replaces any earlier one for `email` and `purpose`."""
    await rate_limiter.count_attempt(CODE_REQUEST_LIMIT, email)
    code = f"{secrets.randbelow(1_000_000):06d}"
    await session.execute(delete(EmailCode).filter_by(email=email, purpose=purpose))
    code_hash = hash_code(session.settings, code)
    session.add(EmailCode(email=email, purpose=purpose, code_hash=code_hash))
    instructions = (
        f"Enter this code within {CODE_LIFETIME_MIN} minutes. "
        "If you did not ask for it, you can ignore this email."
    )
    enqueue_email(session, EmailContent(subject, [instructions], code=code), recipient=email)


async def consume_code(
    session: DatabaseSession, *, rate_limiter: RateLimiter, email: str, purpose: str, code: str
) -> None:
    email_code = await session.scalar(
        select(EmailCode)
        .filter_by(email=email, purpose=purpose)
        .where(EmailCode.created_at > get_current_time() - timedelta(minutes=CODE_LIFETIME_MIN))
        .order_by(EmailCode.created_at.desc())
        .with_for_update()
    )
    if email_code is None:
        raise FieldError({"code": "This code has expired. Ask for a new one."})
    await rate_limiter.count_attempt(CODE_ATTEMPT_LIMIT, str(email_code.id))
    if not hmac.compare_digest(email_code.code_hash, hash_code(session.settings, code)):
        raise FieldError({"code": "That code is not right. Check the latest email."})
    await session.delete(email_code)

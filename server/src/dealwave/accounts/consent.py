"""The one consent check that guards every AI feature."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from dealwave.accounts.models import User
from dealwave.core.database import DatabaseSession
from dealwave.core.errors import ForbiddenError


class ConsentRequiredError(ForbiddenError):
    default_code = "ai_consent_required"


async def require_ai_consent(
    session: DatabaseSession, *, user_id: UUID, requested_at: datetime | None = None
) -> None:
    """Check the consent that is stored now.

    A job passes `requested_at`, the time of its request: consent given after that time means
    that it was withdrawn in between, which ends the job permanently.
    """
    consent_at = await session.scalar(
        select(User.ai_consent_at).where(User.id == user_id, User.removed_at.is_(None))
    )
    if consent_at is None or (requested_at is not None and consent_at > requested_at):
        raise ConsentRequiredError(f"user {user_id} has not consented to AI features")

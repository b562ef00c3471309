"""The free attempt and the credits of a startup. A failed attempt uses neither."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select

from dealwave.accounts.models import Startup
from dealwave.accounts.service import select_startup_ids
from dealwave.core.database import DatabaseSession
from dealwave.core.errors import ConflictError, NotFoundError
from dealwave.core.events import publish_event
from dealwave.pitches.events import PitchCreditGrantedEvent
from dealwave.pitches.models import PitchCredit, PitchState, PitchVideo
from dealwave.pitches.schemas import PitchAttemptKind

FREE_ATTEMPT_COUNT = 1

# Both correlate with `Startup` in the enclosing query.
USED_ATTEMPT_COUNT = (
    select(func.count(PitchVideo.id))
    .where(PitchVideo.startup_id == Startup.id, PitchVideo.state != PitchState.FAILED)
    .scalar_subquery()
)
CREDIT_COUNT = (
    select(func.count(PitchCredit.id)).where(PitchCredit.startup_id == Startup.id).scalar_subquery()
)


def classify_next_attempt(*, used_count: int, credit_count: int) -> PitchAttemptKind:
    if used_count < FREE_ATTEMPT_COUNT:
        return PitchAttemptKind.FREE
    if used_count < FREE_ATTEMPT_COUNT + credit_count:
        return PitchAttemptKind.CREDIT
    return PitchAttemptKind.PAYMENT_REQUIRED


def format_startups(startups: Sequence[Startup]) -> str:
    return ", ".join(f"{startup.id} ({startup.name})" for startup in startups)


async def grant_credit(
    session: DatabaseSession, *, founder_email: str, startup_id: UUID | None = None
) -> Startup:
    """Add one attempt; `startup_id` is required when `founder_email` has several startups."""
    email = founder_email.strip().lower()
    statement = select(Startup).where(Startup.id.in_(select_startup_ids(email)))
    if startup_id is not None:
        statement = statement.where(Startup.id == startup_id)
    startups = (await session.scalars(statement)).all()
    if not startups:
        raise NotFoundError(f"no matching startup has the founder email '{email}'")
    if len(startups) > 1:
        raise ConflictError(f"a startup id is required, one of: {format_startups(startups)}")
    [startup] = startups
    session.add(PitchCredit(startup_id=startup.id))
    publish_event(session, PitchCreditGrantedEvent(), audience="startup", audience_id=startup.id)
    return startup

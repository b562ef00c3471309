"""Sign-in by emailed code or by password."""

from limits import RateLimitItemPerMinute

from dealwave.accounts.events import FundUpdatedEvent
from dealwave.accounts.models import StartupFounder, User
from dealwave.accounts.service import (
    create_founder_user,
    find_founder_by_email,
    find_user_by_email,
)
from dealwave.auth.codes import consume_code, send_code
from dealwave.auth.passwords import verify_password
from dealwave.auth.schemas import (
    CodeSignInRequest,
    PasswordSignInRequest,
    SignInRequest,
    TokenPair,
)
from dealwave.auth.sessions import create_device_session
from dealwave.core.clock import get_current_time
from dealwave.core.database import DatabaseSession
from dealwave.core.errors import ForbiddenError, UnauthorizedError
from dealwave.core.events import publish_event
from dealwave.core.rate_limits import RateLimiter
from dealwave.core.schemas import get_time_zone_names

SIGN_IN_PURPOSE = "sign_in"
PASSWORD_FAILURE_LIMIT = RateLimitItemPerMinute(10, 15, namespace="too_many_password_attempts")


async def get_account(session: DatabaseSession, *, email: str) -> User | StartupFounder:
    """Return the user, or the founder record of an applicant who has never signed in."""
    user = await find_user_by_email(session, email=email)
    account = user or await find_founder_by_email(session, email=email)
    if account is None:
        raise ForbiddenError("No application found for this email", code="unknown_email")
    return account


def complete_sign_in(session: DatabaseSession, *, user: User, request: SignInRequest) -> TokenPair:
    if user.first_signed_in_at is None:
        user.first_signed_in_at = get_current_time()
        if request.time_zone in get_time_zone_names():
            user.time_zone = request.time_zone
        if user.fund_id is not None:
            publish_event(session, FundUpdatedEvent(), audience="fund", audience_id=user.fund_id)
    return create_device_session(session, user=user, device_name=request.device_name)


async def send_sign_in_code(
    session: DatabaseSession, *, rate_limiter: RateLimiter, email: str
) -> None:
    await get_account(session, email=email)
    await send_code(
        session,
        rate_limiter=rate_limiter,
        email=email,
        purpose=SIGN_IN_PURPOSE,
        subject="Your Dealwave sign-in code",
    )


async def sign_in_with_code(
    session: DatabaseSession, *, rate_limiter: RateLimiter, request: CodeSignInRequest
) -> TokenPair:
    account = await get_account(session, email=request.email)
    await consume_code(
        session,
        rate_limiter=rate_limiter,
        email=request.email,
        purpose=SIGN_IN_PURPOSE,
        code=request.code,
    )
    if isinstance(account, StartupFounder):
        account = await create_founder_user(session, email=account.email, name=account.name)
    return complete_sign_in(session, user=account, request=request)


async def sign_in_with_password(
    session: DatabaseSession, *, rate_limiter: RateLimiter, request: PasswordSignInRequest
) -> TokenPair:
    account = await get_account(session, email=request.email)
    # Counted before verification, so that concurrent guesses cannot exceed the limit.
    await rate_limiter.count_attempt(PASSWORD_FAILURE_LIMIT, request.email)
    if isinstance(account, User) and await verify_password(request.password, account.password_hash):
        await rate_limiter.reset_attempts(PASSWORD_FAILURE_LIMIT, request.email)
        return complete_sign_in(session, user=account, request=request)
    raise UnauthorizedError("password does not match", code="wrong_password")

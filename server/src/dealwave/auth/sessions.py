"""Device sessions: creation, token rotation, lookup and revocation."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import bindparam, delete, or_, select

from dealwave.accounts.models import User
from dealwave.accounts.service import publish_access_change
from dealwave.auth.models import DeviceSession
from dealwave.auth.schemas import TokenPair
from dealwave.auth.tokens import AccessClaims, create_access_token, generate_token, hash_token
from dealwave.core.clock import get_current_time
from dealwave.core.database import DatabaseSession
from dealwave.core.errors import NotFoundError, UnauthorizedError
from dealwave.core.settings import Settings

SESSION_IDLE_TIMEOUT = timedelta(days=90)

SELECT_SESSION_USER = (
    select(User)
    .join(DeviceSession)
    .where(DeviceSession.id == bindparam("device_session_id"), User.removed_at.is_(None))
)


def issue_tokens(settings: Settings, device_session: DeviceSession) -> TokenPair:
    refresh_token = generate_token()
    device_session.refresh_token_hash = hash_token(refresh_token)
    device_session.refreshed_at = get_current_time()
    access_token = create_access_token(settings, device_session_id=device_session.id)
    return TokenPair(access_token=access_token, refresh_token=refresh_token)


def create_device_session(session: DatabaseSession, *, user: User, device_name: str) -> TokenPair:
    device_session = DeviceSession(id=uuid4(), user_id=user.id, device_name=device_name)
    session.add(device_session)
    return issue_tokens(session.settings, device_session)


async def rotate_tokens(session: DatabaseSession, *, refresh_token: str) -> TokenPair:
    """`refresh_token` stays valid until its successor is used, in case a response is lost."""
    token_hash = hash_token(refresh_token)
    device_session = await session.scalar(
        select(DeviceSession)
        .where(
            or_(
                DeviceSession.refresh_token_hash == token_hash,
                DeviceSession.previous_refresh_token_hash == token_hash,
            ),
            DeviceSession.refreshed_at > get_current_time() - SESSION_IDLE_TIMEOUT,
        )
        .with_for_update()
    )
    if device_session is None:
        raise UnauthorizedError("refresh token is invalid, expired or revoked")
    device_session.previous_refresh_token_hash = token_hash
    return issue_tokens(session.settings, device_session)


async def get_session_user(session: DatabaseSession, *, claims: AccessClaims) -> User:
    parameters = {"device_session_id": claims.device_session_id}
    user = await session.scalar(SELECT_SESSION_USER, parameters)
    if user is None:
        raise UnauthorizedError("session is revoked")
    return user


async def revoke_session(
    session: DatabaseSession, *, user_id: UUID, device_session_id: UUID
) -> None:
    statement = delete(DeviceSession).filter_by(id=device_session_id, user_id=user_id)
    if await session.scalar(statement.returning(DeviceSession.id)) is None:
        raise NotFoundError(f"device session {device_session_id} not found")
    publish_access_change(session, user_id=user_id)


async def revoke_other_sessions(
    session: DatabaseSession, *, user_id: UUID, kept_session_id: UUID | None
) -> None:
    statement = delete(DeviceSession).filter_by(user_id=user_id)
    await session.execute(statement.where(DeviceSession.id.is_distinct_from(kept_session_id)))
    publish_access_change(session, user_id=user_id)


async def deactivate_user(session: DatabaseSession, user: User) -> None:
    """End every session and socket of `user` and free their email for a new account."""
    user.removed_at = get_current_time()
    user.email = user.password_hash = user.ai_consent_at = None
    user.is_admin = False
    await revoke_other_sessions(session, user_id=user.id, kept_session_id=None)

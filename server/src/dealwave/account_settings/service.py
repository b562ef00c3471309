"""A user's own photo, password, devices and account deletion."""

from uuid import UUID

from sqlalchemy import delete, select

from dealwave.account_settings.schemas import PasswordUpdate, SignedInDevice, SignedInDevicePage
from dealwave.accounts.models import Role, StartupFounder, User
from dealwave.applications.models import Application
from dealwave.applications.publishing import publish_application
from dealwave.auth.codes import consume_code, send_code
from dealwave.auth.models import DeviceSession
from dealwave.auth.passwords import hash_password
from dealwave.auth.sessions import deactivate_user, revoke_other_sessions
from dealwave.core.database import DatabaseSession
from dealwave.core.pagination import Keyset, PageQuery
from dealwave.core.rate_limits import RateLimiter
from dealwave.founder.co_founders import reassign_contact
from dealwave.media.models import FilePurpose
from dealwave.media.service import claim_upload, delete_files
from dealwave.notifications.models import Notification
from dealwave.profile.service import publish_profile_update
from dealwave.team.service import remove_from_fund

PASSWORD_PURPOSE = "set_password"
DELETED_USER_NAME = "Deleted user"
DEVICE_KEYSET = Keyset([DeviceSession.refreshed_at, DeviceSession.id])


async def update_photo(session: DatabaseSession, *, user: User, upload_id: UUID | None) -> None:
    if upload_id == user.photo_id:
        return
    if upload_id is not None:
        await claim_upload(session, user=user, upload_id=upload_id, purpose=FilePurpose.IMAGE)
    if user.photo_id is not None:
        await delete_files(session, file_ids=[user.photo_id])
    user.photo_id = upload_id
    publish_profile_update(session, user=user)


async def send_password_code(
    session: DatabaseSession, *, rate_limiter: RateLimiter, user: User
) -> None:
    await send_code(
        session,
        rate_limiter=rate_limiter,
        email=str(user.email),
        purpose=PASSWORD_PURPOSE,
        subject="Your code to set a Dealwave password",
    )


async def update_password(
    session: DatabaseSession,
    *,
    rate_limiter: RateLimiter,
    user: User,
    current_session_id: UUID,
    change: PasswordUpdate,
) -> None:
    await consume_code(
        session,
        rate_limiter=rate_limiter,
        email=str(user.email),
        purpose=PASSWORD_PURPOSE,
        code=change.code,
    )
    if user.password_hash is not None:
        await revoke_other_sessions(session, user_id=user.id, kept_session_id=current_session_id)
    user.password_hash = await hash_password(change.password)


async def list_devices(
    session: DatabaseSession, *, user: User, current_session_id: UUID, query: PageQuery
) -> SignedInDevicePage:
    statement = DEVICE_KEYSET.select_page(select(DeviceSession).filter_by(user_id=user.id), query)
    rows, next_cursor = DEVICE_KEYSET.split_page((await session.scalars(statement)).all(), query)
    devices = [
        SignedInDevice(
            id=row.id,
            device_name=row.device_name,
            is_current=row.id == current_session_id,
            created_at=row.created_at,
            last_active_at=row.refreshed_at,
        )
        for row in rows
    ]
    return SignedInDevicePage(items=devices, next_cursor=next_cursor)


async def unlink_founder_email(session: DatabaseSession, email: str) -> None:
    """Where `email` is an application's contact, a co-founder takes over, or nobody."""
    startup_ids = await session.scalars(
        delete(StartupFounder).filter_by(email=email).returning(StartupFounder.startup_id)
    )
    for startup_id in startup_ids.all():
        successor = await session.scalar(
            select(StartupFounder)
            .filter_by(startup_id=startup_id)
            .order_by(StartupFounder.created_at)
        )
        if successor is not None:
            await reassign_contact(session, removed_email=email, successor=successor)
            continue
        statement = select(Application).filter_by(startup_id=startup_id, contact_email=email)
        for application in await session.scalars(statement.with_for_update(key_share=True)):
            application.contact_email = None
            await publish_application(session, application)


async def delete_account(
    session: DatabaseSession, *, user: User, successor_id: UUID | None
) -> None:
    """Anonymise the user and unlink their email. Funds keep their records."""
    await update_photo(session, user=user, upload_id=None)
    await session.execute(delete(Notification).where(Notification.user_id == user.id))
    if user.role is Role.FOUNDER:
        await unlink_founder_email(session, str(user.email))
        await deactivate_user(session, user)
    else:
        await remove_from_fund(session, user, successor_id=successor_id)
    user.name = DELETED_USER_NAME

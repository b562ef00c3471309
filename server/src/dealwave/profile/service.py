"""The signed-in user's own profile and preferences."""

from dealwave.accounts.events import FundUpdatedEvent
from dealwave.accounts.models import Fund, Startup, User
from dealwave.accounts.service import list_startup_ids
from dealwave.core.clock import get_current_time
from dealwave.core.database import DatabaseSession
from dealwave.core.events import publish_event
from dealwave.media.urls import build_image_url
from dealwave.profile.events import ProfileUpdatedEvent
from dealwave.profile.schemas import MAX_SEEN_HINT_COUNT, ProfileUpdate, UserProfile


async def find_tenant(session: DatabaseSession, *, user: User) -> Fund | Startup | None:
    """Return the member's fund or the founder's first startup."""
    if user.fund_id is not None:
        return await session.get(Fund, user.fund_id)
    startup_ids = await list_startup_ids(session, user=user)
    return await session.get(Startup, startup_ids[0]) if startup_ids else None


async def get_profile(session: DatabaseSession, *, user: User) -> UserProfile:
    tenant = await find_tenant(session, user=user)
    return UserProfile(
        id=user.id,
        email=user.email,
        name=user.name,
        role=user.role,
        is_admin=user.is_admin,
        fund_id=user.fund_id,
        startup_id=tenant.id if isinstance(tenant, Startup) else None,
        tenant_name=tenant.name if tenant else None,
        photo_url=build_image_url(session.settings, user.photo_id),
        has_password=user.password_hash is not None,
        ai_consent=user.ai_consent_at is not None,
        ai_consent_at=user.ai_consent_at,
        seen_hints=user.seen_hints,
        currency=user.currency,
        time_zone=user.time_zone,
        email_notifications=user.email_notifications,
    )


def publish_profile_update(session: DatabaseSession, *, user: User) -> None:
    publish_event(session, ProfileUpdatedEvent(), audience="user", audience_id=user.id)
    if user.fund_id is not None:
        publish_event(session, FundUpdatedEvent(), audience="fund", audience_id=user.fund_id)


def update_profile(session: DatabaseSession, *, user: User, update: ProfileUpdate) -> None:
    for field, value in update.model_dump(exclude_none=True, exclude={"ai_consent"}).items():
        setattr(user, field, value)
    if update.ai_consent and user.ai_consent_at is None:
        user.ai_consent_at = get_current_time()
    if update.ai_consent is False:
        user.ai_consent_at = None
    publish_profile_update(session, user=user)


async def mark_hint_seen(session: DatabaseSession, *, user: User, hint_id: str) -> None:
    await session.refresh(user, with_for_update={"key_share": True})
    if hint_id not in user.seen_hints:
        user.seen_hints = [*user.seen_hints, hint_id][-MAX_SEEN_HINT_COUNT:]

from typing import Annotated

from fastapi import APIRouter, Path

from dealwave.auth.dependencies import CurrentUser
from dealwave.core.dependencies import RequestSession
from dealwave.profile import service
from dealwave.profile.schemas import ProfileUpdate, UserProfile

router = APIRouter(prefix="/me")


@router.get("", tags=["profile"])
async def get_profile(session: RequestSession, user: CurrentUser) -> UserProfile:
    return await service.get_profile(session, user=user)


@router.patch("")
async def update_profile(
    body: ProfileUpdate, session: RequestSession, user: CurrentUser
) -> UserProfile:
    service.update_profile(session, user=user, update=body)
    return await service.get_profile(session, user=user)


@router.put("/hints/{hint_id}")
async def mark_hint_seen(
    hint_id: Annotated[str, Path(max_length=50)], session: RequestSession, user: CurrentUser
) -> UserProfile:
    await service.mark_hint_seen(session, user=user, hint_id=hint_id)
    return await service.get_profile(session, user=user)

from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from dealwave.account_settings import service
from dealwave.account_settings.schemas import PasswordUpdate, PhotoUpdate, SignedInDevicePage
from dealwave.auth.dependencies import CurrentClaims, CurrentUser
from dealwave.auth.sessions import revoke_session
from dealwave.core.dependencies import RequestRuntime, RequestSession
from dealwave.core.pagination import PageQuery

router = APIRouter(prefix="/me")


@router.put("/photo", status_code=HTTPStatus.NO_CONTENT, tags=["profile"])
async def update_photo(body: PhotoUpdate, session: RequestSession, user: CurrentUser) -> None:
    await service.update_photo(session, user=user, upload_id=body.upload_id)


@router.post("/password/code", status_code=HTTPStatus.NO_CONTENT)
async def send_password_code(
    session: RequestSession, runtime: RequestRuntime, user: CurrentUser
) -> None:
    await service.send_password_code(session, rate_limiter=runtime.rate_limiter, user=user)


@router.put("/password", status_code=HTTPStatus.NO_CONTENT, tags=["profile", "devices"])
async def update_password(
    body: PasswordUpdate,
    session: RequestSession,
    runtime: RequestRuntime,
    user: CurrentUser,
    claims: CurrentClaims,
) -> None:
    await service.update_password(
        session,
        rate_limiter=runtime.rate_limiter,
        user=user,
        current_session_id=claims.device_session_id,
        change=body,
    )


@router.get("/devices", tags=["devices"])
async def list_devices(
    query: Annotated[PageQuery, Query()],
    session: RequestSession,
    user: CurrentUser,
    claims: CurrentClaims,
) -> SignedInDevicePage:
    return await service.list_devices(
        session, user=user, current_session_id=claims.device_session_id, query=query
    )


@router.delete("/devices/{device_id}", status_code=HTTPStatus.NO_CONTENT, tags=["devices"])
async def revoke_device(device_id: UUID, session: RequestSession, user: CurrentUser) -> None:
    await revoke_session(session, user_id=user.id, device_session_id=device_id)


@router.delete("", status_code=HTTPStatus.NO_CONTENT)
async def delete_account(
    session: RequestSession,
    user: CurrentUser,
    successor_id: Annotated[UUID | None, Query(alias="successorId")] = None,
) -> None:
    await service.delete_account(session, user=user, successor_id=successor_id)

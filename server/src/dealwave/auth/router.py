from http import HTTPStatus

from fastapi import APIRouter, Depends

from dealwave.auth import service
from dealwave.auth.dependencies import CurrentClaims, CurrentUser, disable_caching
from dealwave.auth.schemas import (
    CodeRequest,
    CodeSignInRequest,
    PasswordSignInRequest,
    RefreshRequest,
    TokenPair,
)
from dealwave.auth.sessions import revoke_session, rotate_tokens
from dealwave.core.dependencies import RequestRuntime, RequestSession

router = APIRouter(prefix="/auth", dependencies=[Depends(disable_caching)])


@router.post("/code", status_code=HTTPStatus.NO_CONTENT)
async def send_sign_in_code(
    body: CodeRequest, session: RequestSession, runtime: RequestRuntime
) -> None:
    await service.send_sign_in_code(session, rate_limiter=runtime.rate_limiter, email=body.email)


@router.post("/verify")
async def sign_in_with_code(
    body: CodeSignInRequest, session: RequestSession, runtime: RequestRuntime
) -> TokenPair:
    return await service.sign_in_with_code(session, rate_limiter=runtime.rate_limiter, request=body)


@router.post("/login")
async def sign_in_with_password(
    body: PasswordSignInRequest, session: RequestSession, runtime: RequestRuntime
) -> TokenPair:
    return await service.sign_in_with_password(
        session, rate_limiter=runtime.rate_limiter, request=body
    )


@router.post("/refresh")
async def refresh_tokens(body: RefreshRequest, session: RequestSession) -> TokenPair:
    return await rotate_tokens(session, refresh_token=body.refresh_token)


@router.post("/logout", status_code=HTTPStatus.NO_CONTENT)
async def sign_out(session: RequestSession, user: CurrentUser, claims: CurrentClaims) -> None:
    await revoke_session(session, user_id=user.id, device_session_id=claims.device_session_id)

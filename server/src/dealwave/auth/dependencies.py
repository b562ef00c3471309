from typing import Annotated

from fastapi import Depends, Response
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from dealwave.accounts.models import User
from dealwave.auth.sessions import get_session_user
from dealwave.auth.tokens import AccessClaims, decode_access_token
from dealwave.core.dependencies import RequestRuntime, RequestSession
from dealwave.core.errors import UnauthorizedError

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_access_claims(
    runtime: RequestRuntime, credentials: BearerCredentials
) -> AccessClaims:
    if credentials is None:
        raise UnauthorizedError("Authorization header with a bearer token is required")
    return decode_access_token(runtime.settings, credentials.credentials)


CurrentClaims = Annotated[AccessClaims, Depends(get_access_claims)]


async def disable_caching(response: Response) -> None:
    """Keep a response out of the phone's HTTP cache, which a sign-out does not clear."""
    response.headers["Cache-Control"] = "no-store"


async def get_current_user(
    session: RequestSession, claims: CurrentClaims, response: Response
) -> User:
    await disable_caching(response)
    return await get_session_user(session, claims=claims)


CurrentUser = Annotated[User, Depends(get_current_user)]

from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Query

from dealwave.auth.dependencies import BearerCredentials, CurrentUser
from dealwave.core.dependencies import RequestSession
from dealwave.core.pagination import PageQuery
from dealwave.core.schemas import MAX_NAME_LENGTH
from dealwave.platform_api import keys
from dealwave.platform_api.models import ApiKey
from dealwave.platform_api.schemas import (
    ApiKeyCreate,
    ApiKeyPage,
    CreatedApiKey,
    PlatformApplication,
    PlatformApplicationResult,
)
from dealwave.platform_api.upsert import upsert_application

router = APIRouter()


async def get_request_api_key(session: RequestSession, credentials: BearerCredentials) -> ApiKey:
    secret = credentials.credentials if credentials else ""
    return await keys.authenticate_api_key(session, secret=secret)


@router.get("/api-keys", tags=["apiKeys"])
async def list_api_keys(
    query: Annotated[PageQuery, Query()], session: RequestSession, user: CurrentUser
) -> ApiKeyPage:
    return await keys.list_api_keys(session, user=user, query=query)


@router.post("/api-keys", tags=["apiKeys"])
async def create_api_key(
    body: ApiKeyCreate, session: RequestSession, user: CurrentUser
) -> CreatedApiKey:
    return keys.create_api_key(session, user=user, name=body.name)


@router.delete("/api-keys/{key_id}", status_code=HTTPStatus.NO_CONTENT, tags=["apiKeys"])
async def revoke_api_key(key_id: UUID, session: RequestSession, user: CurrentUser) -> None:
    await keys.revoke_api_key(session, user=user, key_id=key_id)


@router.put("/platform/applications/{external_id}")
async def upsert_platform_application(
    external_id: Annotated[str, Path(max_length=MAX_NAME_LENGTH)],
    body: PlatformApplication,
    session: RequestSession,
    api_key: Annotated[ApiKey, Depends(get_request_api_key)],
) -> PlatformApplicationResult:
    application = await upsert_application(
        session, fund_id=api_key.fund_id, external_id=external_id, body=body
    )
    return PlatformApplicationResult.model_validate(application)

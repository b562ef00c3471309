"""A fund's API keys. The secret is returned once and stored only as a hash."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from dealwave.accounts.models import User
from dealwave.accounts.permissions import require_admin
from dealwave.auth.tokens import generate_token, hash_token
from dealwave.core.clock import get_current_time
from dealwave.core.database import DatabaseSession
from dealwave.core.errors import NotFoundError, UnauthorizedError
from dealwave.core.pagination import Keyset, PageQuery
from dealwave.platform_api.models import ApiKey
from dealwave.platform_api.schemas import ApiKeyPage, CreatedApiKey

SECRET_PREFIX = "dw_"
SECRET_SUFFIX_LENGTH = 4
# Writing `last_used_at` on every request would make a key's concurrent requests wait on its row.
USAGE_RESOLUTION = timedelta(minutes=1)
KEYSET = Keyset([ApiKey.created_at, ApiKey.id])


def create_api_key(session: DatabaseSession, *, user: User, name: str) -> CreatedApiKey:
    secret = f"{SECRET_PREFIX}{generate_token()}"
    api_key = ApiKey(
        id=uuid4(),
        fund_id=require_admin(user),
        name=name,
        secret_hash=hash_token(secret),
        secret_suffix=secret[-SECRET_SUFFIX_LENGTH:],
    )
    session.add(api_key)
    return CreatedApiKey(id=api_key.id, secret=secret)


async def list_api_keys(session: DatabaseSession, *, user: User, query: PageQuery) -> ApiKeyPage:
    statement = KEYSET.select_page(select(ApiKey).filter_by(fund_id=require_admin(user)), query)
    api_keys, next_cursor = KEYSET.split_page((await session.scalars(statement)).all(), query)
    return ApiKeyPage(items=api_keys, next_cursor=next_cursor)


async def revoke_api_key(session: DatabaseSession, *, user: User, key_id: UUID) -> None:
    api_key = await session.scalar(select(ApiKey).filter_by(id=key_id, fund_id=user.fund_id))
    if api_key is None:
        raise NotFoundError(f"API key {key_id} not found")
    require_admin(user)
    await session.delete(api_key)


async def authenticate_api_key(session: DatabaseSession, *, secret: str) -> ApiKey:
    api_key = await session.scalar(select(ApiKey).filter_by(secret_hash=hash_token(secret)))
    if api_key is None:
        raise UnauthorizedError("Authorization header must hold a valid API key as a bearer token")
    now = get_current_time()
    if api_key.last_used_at is None or now - api_key.last_used_at > USAGE_RESOLUTION:
        api_key.last_used_at = now
    return api_key

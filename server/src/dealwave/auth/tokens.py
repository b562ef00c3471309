"""Signed access tokens and random opaque tokens."""

import hashlib
import secrets
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import cache
from uuid import UUID

import jwt
from pydantic import SecretStr

from dealwave.core.clock import get_current_time
from dealwave.core.errors import UnauthorizedError
from dealwave.core.settings import Settings

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
JWT_ALGORITHM = "HS256"


@dataclass(frozen=True)
class AccessClaims:
    device_session_id: UUID
    expires_at: datetime


@cache
def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), JWT_ALGORITHM)


def create_access_token(settings: Settings, *, device_session_id: UUID) -> str:
    payload = {"sid": str(device_session_id), "exp": get_current_time() + ACCESS_TOKEN_LIFETIME}
    return jwt.encode(payload, load_signing_key(settings.secret_key), JWT_ALGORITHM)


def decode_access_token(settings: Settings, access_token: str) -> AccessClaims:
    try:
        payload = jwt.decode(
            access_token,
            load_signing_key(settings.secret_key),
            algorithms=[JWT_ALGORITHM],
            options={"require": ["sid", "exp"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("access token is invalid or expired") from error
    return AccessClaims(UUID(payload["sid"]), datetime.fromtimestamp(payload["exp"], UTC))


def generate_token() -> str:
    return secrets.token_urlsafe(32)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()

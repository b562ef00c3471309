from datetime import datetime
from uuid import UUID

from pydantic import Field

from dealwave.accounts.models import Role
from dealwave.core.schemas import CurrencyCode, Name, Schema, TimeZoneName

MAX_SEEN_HINT_COUNT = 200


class UserProfile(Schema):
    id: UUID
    email: str
    name: str
    role: Role
    is_admin: bool
    fund_id: UUID | None
    startup_id: UUID | None
    tenant_name: str | None
    photo_url: str | None
    has_password: bool
    ai_consent: bool
    ai_consent_at: datetime | None
    seen_hints: list[str]
    currency: str
    time_zone: str
    email_notifications: bool


class ProfileUpdate(Schema):
    """An omitted or null field keeps its value."""

    name: Name | None = None
    currency: CurrencyCode | None = None
    time_zone: TimeZoneName | None = None
    email_notifications: bool | None = None
    ai_consent: bool | None = None
    seen_hints: list[Name] | None = Field(default=None, max_length=MAX_SEEN_HINT_COUNT)

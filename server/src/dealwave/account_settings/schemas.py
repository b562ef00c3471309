from datetime import datetime
from uuid import UUID

from dealwave.auth.passwords import NewPassword
from dealwave.auth.schemas import SixDigitCode
from dealwave.core.pagination import Page
from dealwave.core.schemas import Schema


class PhotoUpdate(Schema):
    upload_id: UUID | None


class PasswordUpdate(Schema):
    code: SixDigitCode
    password: NewPassword


class SignedInDevice(Schema):
    id: UUID
    device_name: str
    is_current: bool
    created_at: datetime
    last_active_at: datetime


class SignedInDevicePage(Page[SignedInDevice]):
    pass

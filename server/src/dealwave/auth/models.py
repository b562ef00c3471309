from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from dealwave.core.clock import get_current_time
from dealwave.core.models import Entity


class DeviceSession(Entity):
    __tablename__ = "device_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    device_name: Mapped[str]
    refresh_token_hash: Mapped[str] = mapped_column(unique=True)
    previous_refresh_token_hash: Mapped[str | None] = mapped_column(index=True)
    refreshed_at: Mapped[datetime] = mapped_column(default=get_current_time)


class EmailCode(Entity):
    __tablename__ = "email_codes"

    email: Mapped[str] = mapped_column(index=True)
    # A code is accepted only for the purpose that it was sent for.
    purpose: Mapped[str]
    code_hash: Mapped[str]

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from dealwave.core.models import Entity


class ApiKey(Entity):
    __tablename__ = "api_keys"

    fund_id: Mapped[UUID] = mapped_column(ForeignKey("funds.id"), index=True)
    name: Mapped[str]
    secret_hash: Mapped[str] = mapped_column(unique=True)
    # The last characters of the secret, by which an administrator recognises the key.
    secret_suffix: Mapped[str]
    last_used_at: Mapped[datetime | None]

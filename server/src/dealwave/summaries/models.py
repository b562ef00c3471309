from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from dealwave.core.clock import get_current_time
from dealwave.core.models import Entity


class SummaryRequest(Entity):
    """Pending while `error_code` is null. The row is deleted on success and on withdrawal."""

    __tablename__ = "summary_requests"

    application_id: Mapped[UUID] = mapped_column(
        ForeignKey("applications.id", ondelete="CASCADE"), unique=True
    )
    # The user whose consent covers the request.
    requester_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    error_code: Mapped[str | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    attempted_at: Mapped[datetime] = mapped_column(default=get_current_time)

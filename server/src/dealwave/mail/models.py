from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from dealwave.core.clock import get_current_time
from dealwave.core.models import Entity


class OutgoingEmail(Entity):
    """A message awaiting SMTP delivery. The row is deleted once sent, as it may hold a code."""

    __tablename__ = "outgoing_emails"

    recipient: Mapped[str]
    mime_message: Mapped[bytes]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time)

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from dealwave.core.models import Entity


class NotificationKind(StrEnum):
    NEW_APPLICATION = "new_application"
    MENTION = "mention"
    LEAD_ASSIGNED = "lead_assigned"
    STATUS_CHANGED = "status_changed"
    DOCUMENT = "document"
    MESSAGE = "message"
    MEETING = "meeting"
    RECORDING = "recording"
    PITCH = "pitch"


class EmailPolicy(StrEnum):
    """`NONE` also fits an event whose feature sends its own email at once."""

    WHEN_UNREAD = "when_unread"
    DAILY_DIGEST = "daily_digest"
    NONE = "none"


class Notification(Entity):
    __tablename__ = "notifications"
    __table_args__ = (
        UniqueConstraint("user_id", "deduplication_key"),
        Index(None, "user_id", "created_at", "id"),
        Index(None, "email_policy", postgresql_where=text("read_at IS NULL")),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    application_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("applications.id", ondelete="CASCADE"), index=True
    )
    kind: Mapped[NotificationKind]
    title: Mapped[str]
    body: Mapped[str]
    link_path: Mapped[str]
    deduplication_key: Mapped[str]
    # Set to `NONE` once the email is enqueued.
    email_policy: Mapped[EmailPolicy]
    read_at: Mapped[datetime | None]

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Computed, Float, ForeignKey, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dealwave.accounts.models import User
from dealwave.core.models import Base, Entity
from dealwave.media.models import StoredFile


class MessageKind(StrEnum):
    TEXT = "text"
    FILE = "file"
    VOICE = "voice"


class ChatThread(Base):
    """An application's conversation. The row is created with the first message."""

    __tablename__ = "chat_threads"
    __table_args__ = (Index(None, "last_message_at", "application_id"),)

    application_id: Mapped[UUID] = mapped_column(
        ForeignKey("applications.id", ondelete="CASCADE"), primary_key=True
    )
    # The fund members who have written in the thread.
    participant_ids: Mapped[list[UUID]]
    last_sequence: Mapped[int]
    last_message_at: Mapped[datetime]


class Message(Entity):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("application_id", "sequence"),
        Index(
            None,
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
    )

    application_id: Mapped[UUID] = mapped_column(ForeignKey("applications.id", ondelete="CASCADE"))
    # The position in the thread, from 1 and without gaps.
    sequence: Mapped[int]
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    is_from_founder: Mapped[bool]
    kind: Mapped[MessageKind]
    # The text, the file's name, or empty for a voice note.
    body: Mapped[str]
    search_text: Mapped[str] = mapped_column(
        Computed("normalize_search_text(body)", persisted=True), deferred=True
    )
    file_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("stored_files.id", ondelete="SET NULL"), unique=True
    )
    # Width divided by height; set when the file is an image with a preview.
    image_aspect_ratio: Mapped[float | None]
    duration_sec: Mapped[float | None]
    levels: Mapped[list[float]] = mapped_column(ARRAY(Float), default=list)
    read_by: Mapped[list[UUID]] = mapped_column(default=list)
    # True once the other side has read it; the sender's colleagues do not count.
    is_read: Mapped[bool] = mapped_column(default=False)

    sender: Mapped[User] = relationship(lazy="joined")
    file: Mapped[StoredFile | None] = relationship(lazy="joined")


class UnreadMessage(Entity):
    """One row per recipient of a message, deleted when that recipient has seen it."""

    __tablename__ = "unread_messages"
    __table_args__ = (Index(None, "application_id", "user_id", "sequence"),)

    application_id: Mapped[UUID] = mapped_column(ForeignKey("applications.id", ondelete="CASCADE"))
    sequence: Mapped[int]
    # Null stands for the founders of a startup in which none has signed in yet.
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from dealwave.core.models import Entity


class Comment(Entity):
    __tablename__ = "comments"
    __table_args__ = (
        Index(None, "application_id", "created_at", "id"),
        Index(None, "fund_id", "created_at", "id"),
    )

    application_id: Mapped[UUID] = mapped_column(ForeignKey("applications.id", ondelete="CASCADE"))
    fund_id: Mapped[UUID]
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    text: Mapped[str]
    # The substrings of `text` that name a member, such as "@Maya Chen".
    mentions: Mapped[list[str]] = mapped_column(default=list)
    edited_at: Mapped[datetime | None]


class Like(Entity):
    __tablename__ = "likes"
    __table_args__ = (
        UniqueConstraint("application_id", "user_id"),
        Index(None, "fund_id", "created_at", "id"),
    )

    application_id: Mapped[UUID] = mapped_column(ForeignKey("applications.id", ondelete="CASCADE"))
    fund_id: Mapped[UUID]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))

from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from dealwave.core.models import Entity


class NewsPost(Entity):
    __tablename__ = "news_posts"
    __table_args__ = (Index(None, "fund_id", "created_at"),)

    fund_id: Mapped[UUID] = mapped_column(ForeignKey("funds.id"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    title: Mapped[str]
    text: Mapped[str]
    link_url: Mapped[str | None]

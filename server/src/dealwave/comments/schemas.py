from datetime import datetime
from typing import Literal
from uuid import UUID

from dealwave.core.pagination import Page, PageQuery
from dealwave.core.schemas import LongText, Schema


class ApplicationPageQuery(PageQuery):
    application_id: UUID


class CommentUpdate(Schema):
    text: LongText


class CommentCreate(CommentUpdate):
    id: UUID
    application_id: UUID


class CommentItem(Schema):
    """`kind` distinguishes it from the other items of an application's activity."""

    kind: Literal["comment"] = "comment"
    id: UUID
    application_id: UUID
    author_id: UUID
    text: str
    mentions: list[str]
    created_at: datetime
    edited_at: datetime | None


class CommentPage(Page[CommentItem]):
    total_count: int


class LikeCreate(Schema):
    application_id: UUID


class LikeItem(Schema):
    application_id: UUID
    user_id: UUID
    created_at: datetime


class LikePage(Page[LikeItem]):
    pass

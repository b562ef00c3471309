"""News posts, which directors and administrators write for their fund."""

from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.dialects.postgresql import insert

from dealwave.accounts.models import User
from dealwave.accounts.permissions import require_director_or_admin
from dealwave.core.database import DatabaseSession
from dealwave.core.errors import NotFoundError
from dealwave.core.events import publish_event
from dealwave.feed.events import NewsChangedEvent
from dealwave.feed.models import NewsPost
from dealwave.feed.schemas import NewsPostCreate


def select_visible_posts(user: User) -> Select[NewsPost]:
    return select(NewsPost).where(NewsPost.fund_id == user.fund_id)


async def get_post(session: DatabaseSession, *, user: User, post_id: UUID) -> NewsPost:
    post = await session.scalar(select_visible_posts(user).where(NewsPost.id == post_id))
    if post is None:
        raise NotFoundError(f"news post {post_id} not found")
    return post


async def create_post(session: DatabaseSession, *, user: User, request: NewsPostCreate) -> NewsPost:
    """A repeated `request.id` returns the stored post."""
    fund_id = require_director_or_admin(user)
    statement = insert(NewsPost).values(**request.model_dump(), fund_id=fund_id, author_id=user.id)
    await session.execute(statement.on_conflict_do_nothing())
    publish_event(session, NewsChangedEvent(), audience="fund", audience_id=fund_id)
    return await get_post(session, user=user, post_id=request.id)


async def delete_post(session: DatabaseSession, *, user: User, post_id: UUID) -> None:
    post = await get_post(session, user=user, post_id=post_id)
    fund_id = require_director_or_admin(user)
    await session.delete(post)
    publish_event(session, NewsChangedEvent(), audience="fund", audience_id=fund_id)

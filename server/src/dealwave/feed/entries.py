"""The order of the feed, derived from publications, likes, comments and news posts.

A new like moves its application's entry to the top, past the pages that a client has already read.
The cursor therefore carries the time of the first page, and later pages ignore newer activity.
"""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AwareDatetime, Field, TypeAdapter, ValidationError
from sqlalchemy import Subquery, func, literal, select, union_all

from dealwave.accounts.models import User
from dealwave.applications.models import Application, Stage
from dealwave.applications.scope import select_visible_applications
from dealwave.comments.models import Comment, Like
from dealwave.core.clock import get_current_time
from dealwave.core.database import DatabaseSession
from dealwave.core.errors import FieldError
from dealwave.core.pagination import Keyset, PageQuery
from dealwave.feed.models import NewsPost
from dealwave.feed.news import select_visible_posts
from dealwave.pitches.models import PitchPublication

ACTIVITY_WINDOW = timedelta(days=30)
CURSOR_SEPARATOR = "~"
SNAPSHOT_TIME_ADAPTER: TypeAdapter[datetime] = TypeAdapter(
    Annotated[
        AwareDatetime,
        Field(gt=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(3000, 1, 1, tzinfo=UTC)),
    ]
)


@dataclass(frozen=True)
class FeedEntry:
    """`ref_id` is the id of the news post, or else of the application."""

    type: Literal["pitch", "activity", "news"]
    id: UUID
    ref_id: UUID
    created_at: datetime


def select_entries(user: User, snapshot_at: datetime) -> Subquery:
    reactions = union_all(
        *(
            select(model.application_id, model.created_at).where(
                model.fund_id == user.fund_id,
                model.created_at.between(snapshot_at - ACTIVITY_WINDOW, snapshot_at),
            )
            for model in (Comment, Like)
        )
    ).subquery()
    applications = select_visible_applications(user).where(Application.stage != Stage.PASSED)
    pitches = (
        applications.join_from(Application, PitchPublication)
        .where(PitchPublication.fund_id == user.fund_id)
        .with_only_columns(
            literal("pitch").label("type"),
            PitchPublication.id,
            Application.id.label("ref_id"),
            PitchPublication.created_at,
        )
    )
    activity = (
        applications.join_from(Application, reactions, reactions.c.application_id == Application.id)
        .group_by(Application.id)
        .with_only_columns(
            literal("activity"), Application.id, Application.id, func.max(reactions.c.created_at)
        )
    )
    news = select_visible_posts(user).with_only_columns(
        literal("news"), NewsPost.id, NewsPost.id, NewsPost.created_at
    )
    return union_all(pitches, activity, news).subquery()


def parse_cursor(cursor: str | None) -> tuple[datetime, str | None]:
    """Return the snapshot time and the keyset cursor."""
    if not cursor:
        return get_current_time(), None
    snapshot_text, _, keyset_cursor = cursor.partition(CURSOR_SEPARATOR)
    try:
        return SNAPSHOT_TIME_ADAPTER.validate_python(snapshot_text), keyset_cursor
    except ValidationError as error:
        raise FieldError({"cursor": "Use the nextCursor of the previous page."}) from error


async def list_entries(
    session: DatabaseSession, *, user: User, query: PageQuery
) -> tuple[list[FeedEntry], str | None]:
    """Return one page of entries, newest first, and the cursor of the next page."""
    snapshot_at, keyset_cursor = parse_cursor(query.cursor)
    keyset_query = PageQuery(cursor=keyset_cursor, limit=query.limit)
    subquery = select_entries(user, snapshot_at)
    keyset = Keyset([subquery.c.created_at, subquery.c.id])
    result = await session.execute(keyset.select_page(select(subquery), keyset_query))
    rows, next_cursor = keyset.split_page(result.all(), keyset_query)
    if next_cursor is not None:
        snapshot_text = SNAPSHOT_TIME_ADAPTER.dump_python(snapshot_at, mode="json")
        next_cursor = f"{snapshot_text}{CURSOR_SEPARATOR}{next_cursor}"
    return [FeedEntry(*row) for row in rows], next_cursor

"""Loads the content of a page of feed entries, with one query per kind of content."""

from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import func, select

from dealwave.accounts.models import User
from dealwave.accounts.permissions import require_member
from dealwave.applications.cards import CARD_COLUMNS, build_card, select_filtered_applications
from dealwave.applications.models import Application
from dealwave.applications.schemas import ApplicationCard, ApplicationFilter
from dealwave.comments.models import Comment
from dealwave.core.database import DatabaseSession
from dealwave.core.pagination import PageQuery
from dealwave.feed.entries import list_entries
from dealwave.feed.models import NewsPost
from dealwave.feed.schemas import (
    ActivityFeedItem,
    FeedComment,
    FeedItem,
    FeedPage,
    NewsFeedItem,
    PitchFeedItem,
)
from dealwave.pitches.publications import load_playbacks

LATEST_COMMENT_COUNT = 2


async def load_cards(
    session: DatabaseSession, user: User, application_ids: Collection[UUID]
) -> dict[UUID, ApplicationCard]:
    rows = await session.execute(
        select_filtered_applications(user, ApplicationFilter())
        .where(Application.id.in_(application_ids))
        .with_only_columns(*CARD_COLUMNS)
    )
    return {row.id: build_card(session.settings, row) for row in rows}


async def load_latest_comments(
    session: DatabaseSession, application_ids: Collection[UUID]
) -> defaultdict[UUID, list[FeedComment]]:
    """Return each application's latest comments, newest first."""
    rank = func.row_number().over(
        partition_by=Comment.application_id, order_by=Comment.created_at.desc()
    )
    ranked = (
        select(Comment, rank.label("rank"))
        .where(Comment.application_id.in_(application_ids))
        .subquery()
    )
    statement = select(ranked).where(ranked.c.rank <= LATEST_COMMENT_COUNT).order_by(ranked.c.rank)
    comments: defaultdict[UUID, list[FeedComment]] = defaultdict(list)
    for row in await session.execute(statement):
        comments[row.application_id].append(FeedComment.model_validate(row))
    return comments


async def load_posts(session: DatabaseSession, post_ids: Collection[UUID]) -> dict[UUID, NewsPost]:
    posts = await session.scalars(select(NewsPost).where(NewsPost.id.in_(post_ids)))
    return {post.id: post for post in posts}


async def list_feed(session: DatabaseSession, *, user: User, query: PageQuery) -> FeedPage:
    require_member(user)
    entries, next_cursor = await list_entries(session, user=user, query=query)
    ref_ids = {entry.ref_id for entry in entries}
    cards = await load_cards(session, user, ref_ids)
    playbacks = await load_playbacks(session, application_ids=cards.keys())
    comments = await load_latest_comments(session, cards.keys())
    posts = await load_posts(session, ref_ids)

    # An entry whose content was deleted since `list_entries` matches no branch.
    items: list[FeedItem] = []
    for entry in entries:
        card = cards.get(entry.ref_id)
        if entry.type == "news" and entry.ref_id in posts:
            items.append(NewsFeedItem.model_validate(posts[entry.ref_id]))
        elif entry.type == "pitch" and card and card.id in playbacks:
            items.append(
                PitchFeedItem(
                    id=entry.id,
                    created_at=entry.created_at,
                    application=card,
                    playback=playbacks[card.id],
                )
            )
        elif entry.type == "activity" and card:
            items.append(
                ActivityFeedItem(
                    id=entry.id,
                    created_at=entry.created_at,
                    application=card,
                    latest_comments=comments[card.id],
                )
            )
    return FeedPage(items=items, next_cursor=next_cursor)

from datetime import datetime
from typing import Literal
from uuid import UUID

from dealwave.applications.schemas import ApplicationCard
from dealwave.core.pagination import Page
from dealwave.core.schemas import LongText, Name, Schema, WebUrl
from dealwave.pitches.schemas import PublishedPitch


class NewsPostCreate(Schema):
    id: UUID
    title: Name
    text: LongText
    link_url: WebUrl | None = None


class PitchFeedItem(PublishedPitch):
    type: Literal["pitch"] = "pitch"
    id: UUID
    created_at: datetime


class FeedComment(Schema):
    id: UUID
    author_id: UUID
    text: str
    created_at: datetime


class ActivityFeedItem(Schema):
    """The likes and comments on one application; `created_at` is the time of the latest."""

    type: Literal["activity"] = "activity"
    id: UUID
    created_at: datetime
    application: ApplicationCard
    latest_comments: list[FeedComment]


class NewsFeedItem(Schema):
    type: Literal["news"] = "news"
    id: UUID
    created_at: datetime
    author_id: UUID
    title: str
    text: str
    link_url: str | None


FeedItem = PitchFeedItem | ActivityFeedItem | NewsFeedItem


class FeedPage(Page[FeedItem]):
    pass

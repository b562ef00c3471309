from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from dealwave.auth.dependencies import CurrentUser
from dealwave.core.dependencies import RequestSession
from dealwave.core.pagination import PageQuery
from dealwave.feed import news, service
from dealwave.feed.schemas import FeedPage, NewsFeedItem, NewsPostCreate

router = APIRouter(tags=["feed"])


@router.get("/feed")
async def list_feed(
    query: Annotated[PageQuery, Query()], session: RequestSession, user: CurrentUser
) -> FeedPage:
    return await service.list_feed(session, user=user, query=query)


@router.post("/news-posts")
async def create_news_post(
    body: NewsPostCreate, session: RequestSession, user: CurrentUser
) -> NewsFeedItem:
    return NewsFeedItem.model_validate(await news.create_post(session, user=user, request=body))


@router.delete("/news-posts/{post_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_news_post(post_id: UUID, session: RequestSession, user: CurrentUser) -> None:
    await news.delete_post(session, user=user, post_id=post_id)

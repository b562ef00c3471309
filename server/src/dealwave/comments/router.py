from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from dealwave.applications.schemas import ApplicationCard
from dealwave.auth.dependencies import CurrentUser
from dealwave.comments import likes, service
from dealwave.comments.schemas import (
    ApplicationPageQuery,
    CommentCreate,
    CommentItem,
    CommentPage,
    CommentUpdate,
    LikeCreate,
    LikePage,
)
from dealwave.core.dependencies import RequestSession

router = APIRouter()


@router.get("/comments", tags=["activity"])
async def list_comments(
    query: Annotated[ApplicationPageQuery, Query()], session: RequestSession, user: CurrentUser
) -> CommentPage:
    return await service.list_comments(session, user=user, query=query)


@router.post("/comments")
async def create_comment(
    body: CommentCreate, session: RequestSession, user: CurrentUser
) -> CommentItem:
    comment = await service.create_comment(session, user=user, request=body)
    return CommentItem.model_validate(comment)


@router.patch("/comments/{comment_id}")
async def update_comment(
    comment_id: UUID, body: CommentUpdate, session: RequestSession, user: CurrentUser
) -> CommentItem:
    comment = await service.update_comment(
        session, user=user, comment_id=comment_id, text=body.text
    )
    return CommentItem.model_validate(comment)


@router.delete("/comments/{comment_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_comment(comment_id: UUID, session: RequestSession, user: CurrentUser) -> None:
    await service.delete_comment(session, user=user, comment_id=comment_id)


@router.get("/likes")
async def list_likes(
    query: Annotated[ApplicationPageQuery, Query()], session: RequestSession, user: CurrentUser
) -> LikePage:
    return await likes.list_likes(session, user=user, query=query)


@router.post("/likes")
async def add_like(body: LikeCreate, session: RequestSession, user: CurrentUser) -> ApplicationCard:
    return await likes.add_like(session, user=user, application_id=body.application_id)


@router.delete("/likes/{application_id}")
async def remove_like(
    application_id: UUID, session: RequestSession, user: CurrentUser
) -> ApplicationCard:
    return await likes.remove_like(session, user=user, application_id=application_id)

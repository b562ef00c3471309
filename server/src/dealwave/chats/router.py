from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from dealwave.auth.dependencies import CurrentUser
from dealwave.chats import history, read_state, search, sending, threads
from dealwave.chats.schemas import (
    ChatSearchQuery,
    ChatSearchResults,
    MessageCreate,
    MessageItem,
    MessagePage,
    MessagePageQuery,
    MessageReadMarks,
    ThreadDetail,
    ThreadPage,
    UnreadMessageCount,
)
from dealwave.core.dependencies import RequestSession
from dealwave.core.pagination import PageQuery

router = APIRouter()


@router.get("/chats", tags=["chats"])
async def list_chat_threads(
    query: Annotated[PageQuery, Query()], session: RequestSession, user: CurrentUser
) -> ThreadPage:
    return await threads.list_threads(session, user=user, query=query)


@router.get("/chats/search", tags=["chats"])
async def search_chats(
    query: Annotated[ChatSearchQuery, Query()], session: RequestSession, user: CurrentUser
) -> ChatSearchResults:
    return await search.search_chats(session, user=user, text=query.text)


@router.get("/chats/unread-count", tags=["chats"])
async def count_unread_messages(session: RequestSession, user: CurrentUser) -> UnreadMessageCount:
    return UnreadMessageCount(count=await read_state.count_unread_messages(session, user=user))


@router.get("/chats/{application_id}", tags=["chats"])
async def get_chat_thread(
    application_id: UUID, session: RequestSession, user: CurrentUser
) -> ThreadDetail:
    return await threads.get_thread(session, user=user, application_id=application_id)


@router.get("/chats/{application_id}/messages")
async def list_messages(
    application_id: UUID,
    query: Annotated[MessagePageQuery, Query()],
    session: RequestSession,
    user: CurrentUser,
) -> MessagePage:
    return await history.list_messages(
        session, user=user, application_id=application_id, query=query
    )


@router.post("/chats/{application_id}/messages")
async def send_message(
    application_id: UUID, body: MessageCreate, session: RequestSession, user: CurrentUser
) -> MessageItem:
    return await sending.send_message(
        session, user=user, application_id=application_id, request=body
    )


@router.post("/chats/{application_id}/read", status_code=HTTPStatus.NO_CONTENT)
async def mark_messages_read(
    application_id: UUID, body: MessageReadMarks, session: RequestSession, user: CurrentUser
) -> None:
    await read_state.mark_messages_read(
        session, user=user, application_id=application_id, message_ids=body.message_ids
    )

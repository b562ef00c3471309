from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from dealwave.auth.dependencies import CurrentUser
from dealwave.core.dependencies import RequestSession
from dealwave.meetings import cancellation, creation, editing, items
from dealwave.meetings.schemas import (
    MeetingChangeRequest,
    MeetingCreate,
    MeetingItem,
    MeetingListQuery,
    MeetingPage,
    MeetingUpdate,
)
from dealwave.meetings.scope import get_fund_meeting

router = APIRouter(tags=["meetings"])


@router.get("/meetings")
async def list_meetings(
    query: Annotated[MeetingListQuery, Query()], session: RequestSession, user: CurrentUser
) -> MeetingPage:
    return await items.list_meetings(session, user=user, query=query)


@router.get("/next-meetings")
async def list_next_meetings(session: RequestSession, user: CurrentUser) -> MeetingPage:
    return await items.list_next_meetings(session, user=user)


@router.post("/meetings")
async def create_meeting(
    body: MeetingCreate, session: RequestSession, user: CurrentUser
) -> MeetingItem:
    meeting = await creation.create_meeting(session, user=user, request=body)
    return await items.load_item(session, meeting)


@router.get("/meetings/{meeting_id}")
async def get_meeting(meeting_id: UUID, session: RequestSession, user: CurrentUser) -> MeetingItem:
    meeting = await get_fund_meeting(session, user=user, meeting_id=meeting_id)
    return await items.load_item(session, meeting)


@router.patch("/meetings/{meeting_id}")
async def update_meeting(
    meeting_id: UUID, body: MeetingUpdate, session: RequestSession, user: CurrentUser
) -> MeetingItem:
    meeting = await editing.update_meeting(session, user=user, meeting_id=meeting_id, update=body)
    return await items.load_item(session, meeting)


@router.post("/meetings/{meeting_id}/cancel")
async def cancel_meeting(
    meeting_id: UUID, body: MeetingChangeRequest, session: RequestSession, user: CurrentUser
) -> MeetingItem:
    meeting = await cancellation.cancel_meeting(
        session, user=user, meeting_id=meeting_id, request=body
    )
    return await items.load_item(session, meeting)

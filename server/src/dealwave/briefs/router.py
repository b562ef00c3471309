from uuid import UUID

from fastapi import APIRouter

from dealwave.auth.dependencies import CurrentUser
from dealwave.briefs.schemas import MeetingBrief
from dealwave.briefs.service import get_brief
from dealwave.core.dependencies import RequestSession

router = APIRouter()


@router.get("/meetings/{meeting_id}/brief", tags=["meetings", "activity"])
async def get_meeting_brief(
    meeting_id: UUID, session: RequestSession, user: CurrentUser
) -> MeetingBrief:
    return await get_brief(session, user=user, meeting_id=meeting_id)

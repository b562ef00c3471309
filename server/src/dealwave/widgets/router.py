from fastapi import APIRouter

from dealwave.auth.dependencies import CurrentUser
from dealwave.core.dependencies import RequestSession
from dealwave.widgets import service
from dealwave.widgets.schemas import TodayCounts

router = APIRouter()


@router.get("/today-counts", tags=["applicationLists", "boardSummary", "documentRequests"])
async def get_today_counts(session: RequestSession, user: CurrentUser) -> TodayCounts:
    return await service.get_today_counts(session, user=user)

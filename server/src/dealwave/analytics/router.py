from fastapi import APIRouter

from dealwave.analytics import service
from dealwave.analytics.schemas import Analytics, PeriodDays
from dealwave.auth.dependencies import CurrentUser
from dealwave.core.dependencies import RequestSession

router = APIRouter()


@router.get("/analytics")
async def get_analytics(
    session: RequestSession, user: CurrentUser, days: PeriodDays = PeriodDays.MONTH
) -> Analytics:
    return await service.get_analytics(session, user=user, days=days)

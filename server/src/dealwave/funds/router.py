from fastapi import APIRouter

from dealwave.auth.dependencies import CurrentUser
from dealwave.core.dependencies import RequestSession
from dealwave.funds import service
from dealwave.funds.schemas import FundProfile

router = APIRouter(tags=["fund"])


@router.get("/fund")
async def get_fund(session: RequestSession, user: CurrentUser) -> FundProfile:
    return await service.get_fund_profile(session, user=user)

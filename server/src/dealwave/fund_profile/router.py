from fastapi import APIRouter

from dealwave.auth.dependencies import CurrentUser
from dealwave.core.dependencies import RequestSession
from dealwave.fund_profile.schemas import FundProfileUpdate
from dealwave.fund_profile.service import update_fund_profile
from dealwave.funds.schemas import FundProfile
from dealwave.funds.service import get_fund_profile

router = APIRouter()


@router.put("/fund", tags=["fund", "profile"])
async def update_fund(
    body: FundProfileUpdate, session: RequestSession, user: CurrentUser
) -> FundProfile:
    await update_fund_profile(session, user=user, update=body)
    return await get_fund_profile(session, user=user)

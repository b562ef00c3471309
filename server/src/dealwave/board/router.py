from typing import Annotated

from fastapi import APIRouter, Query

from dealwave.applications.schemas import ApplicationFilter
from dealwave.auth.dependencies import CurrentUser
from dealwave.board import service
from dealwave.board.schemas import BoardSummary, FilterOptions
from dealwave.core.dependencies import RequestSession

router = APIRouter(prefix="/board")


@router.get("/summary", tags=["applicationLists", "boardSummary"])
async def get_board_summary(
    filters: Annotated[ApplicationFilter, Query()], session: RequestSession, user: CurrentUser
) -> BoardSummary:
    return await service.get_board_summary(session, user=user, filters=filters)


@router.get("/filter-options", tags=["applicationLists"])
async def get_filter_options(session: RequestSession, user: CurrentUser) -> FilterOptions:
    return await service.get_filter_options(session, user=user)

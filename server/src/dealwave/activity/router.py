from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from dealwave.activity import service
from dealwave.activity.schemas import ActivityPage
from dealwave.auth.dependencies import CurrentUser
from dealwave.core.dependencies import RequestSession
from dealwave.core.pagination import PageQuery

router = APIRouter()


@router.get("/applications/{application_id}/activity", tags=["activity"])
async def list_activity(
    application_id: UUID,
    query: Annotated[PageQuery, Query()],
    session: RequestSession,
    user: CurrentUser,
) -> ActivityPage:
    return await service.list_activity(
        session, user=user, application_id=application_id, query=query
    )

from typing import Annotated

from fastapi import APIRouter, Query

from dealwave.auth.dependencies import CurrentUser
from dealwave.core.dependencies import RequestSession
from dealwave.search import service
from dealwave.search.schemas import SearchQuery, SearchResults

router = APIRouter()


@router.get("/search", tags=["applicationLists"])
async def search_applications(
    query: Annotated[SearchQuery, Query()], session: RequestSession, user: CurrentUser
) -> SearchResults:
    return await service.search_applications(session, user=user, text=query.text)

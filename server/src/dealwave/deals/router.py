from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from dealwave.applications.schemas import ApplicationCard, ApplicationPage
from dealwave.auth.dependencies import CurrentUser
from dealwave.core.dependencies import RequestSession
from dealwave.deals import invitations, service
from dealwave.deals.duplicates import find_duplicates
from dealwave.deals.schemas import (
    DealCreate,
    DealInvitation,
    DealUpdate,
    DuplicateQuery,
    PrivateDeal,
)

router = APIRouter(prefix="/deals")


@router.post("", tags=["applicationLists"])
async def create_deal(
    body: DealCreate, session: RequestSession, user: CurrentUser
) -> ApplicationCard:
    return await service.create_deal(session, user=user, request=body)


@router.get("/duplicates")
async def search_duplicate_deals(
    query: Annotated[DuplicateQuery, Query()], session: RequestSession, user: CurrentUser
) -> ApplicationPage:
    return await find_duplicates(session, user=user, query=query)


@router.get("/{application_id}", tags=["privateDeals"])
async def get_private_deal(
    application_id: UUID, session: RequestSession, user: CurrentUser
) -> PrivateDeal:
    return await service.get_private_deal(session, user=user, application_id=application_id)


@router.patch("/{application_id}", tags=["applicationLists", "applicationDetails", "privateDeals"])
async def update_deal(
    application_id: UUID, body: DealUpdate, session: RequestSession, user: CurrentUser
) -> ApplicationCard:
    return await service.update_deal(session, user=user, application_id=application_id, update=body)


@router.post("/{application_id}/invitation", tags=["applicationLists", "applicationDetails"])
async def invite_founder(
    application_id: UUID, body: DealInvitation, session: RequestSession, user: CurrentUser
) -> ApplicationCard:
    return await invitations.invite_founder(
        session, user=user, application_id=application_id, invitation=body
    )

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from dealwave.applications import stages
from dealwave.applications.cards import list_cards
from dealwave.applications.detail import get_application_detail
from dealwave.applications.options import build_fact_options
from dealwave.applications.schemas import (
    ApplicationCard,
    ApplicationDetail,
    ApplicationListQuery,
    ApplicationPage,
    FactOptions,
    PassReasonUpdate,
    StageUpdate,
)
from dealwave.auth.dependencies import CurrentUser
from dealwave.core.dependencies import RequestSession

router = APIRouter()


@router.get("/applications", tags=["applicationLists"])
async def list_applications(
    query: Annotated[ApplicationListQuery, Query()], session: RequestSession, user: CurrentUser
) -> ApplicationPage:
    return await list_cards(session, user=user, query=query)


@router.get("/applications/{application_id}", tags=["applicationDetails"])
async def get_application(
    application_id: UUID, session: RequestSession, user: CurrentUser
) -> ApplicationDetail:
    return await get_application_detail(session, user=user, application_id=application_id)


@router.patch("/applications/{application_id}")
async def update_stage(
    application_id: UUID, body: StageUpdate, session: RequestSession, user: CurrentUser
) -> ApplicationCard:
    return await stages.update_stage(session, user=user, application_id=application_id, update=body)


@router.post("/stage-changes/{change_id}/undo")
async def undo_stage_change(
    change_id: UUID, session: RequestSession, user: CurrentUser
) -> ApplicationCard:
    return await stages.undo_stage_change(session, user=user, change_id=change_id)


@router.put("/stage-changes/{change_id}/pass-reason")
async def set_pass_reason(
    change_id: UUID, body: PassReasonUpdate, session: RequestSession, user: CurrentUser
) -> ApplicationCard:
    return await stages.set_pass_reason(
        session, user=user, change_id=change_id, pass_reason=body.pass_reason
    )


@router.get("/fact-options")
async def get_fact_options() -> FactOptions:
    return build_fact_options()

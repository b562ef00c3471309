from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from dealwave.applications.facts_edits import FactsEdit
from dealwave.auth.dependencies import CurrentUser
from dealwave.core.dependencies import RequestRuntime, RequestSession
from dealwave.core.pagination import PageQuery
from dealwave.core.schemas import Email
from dealwave.founder import applying, co_founders, editing
from dealwave.founder.listing import get_own_application_detail, list_own_applications
from dealwave.founder.schemas import (
    CoFounderInvitation,
    FounderApplicationCreate,
    FounderApplicationDetail,
    FounderApplicationPage,
    FounderDocumentCreate,
    FundLinkQuery,
    PublicFund,
    StartupTeamPage,
    StepUpdate,
)
from dealwave.founder.steps import tick_step

application_router = APIRouter(prefix="/applications", tags=["founderApplications"])
startup_router = APIRouter(prefix="/startups", tags=["founderStartups"])
router = APIRouter(prefix="/founder")


@application_router.get("")
async def list_founder_applications(
    query: Annotated[PageQuery, Query()], session: RequestSession, user: CurrentUser
) -> FounderApplicationPage:
    return await list_own_applications(session, user=user, query=query)


@application_router.post("")
async def apply_to_fund(
    body: FounderApplicationCreate, session: RequestSession, user: CurrentUser
) -> FounderApplicationDetail:
    await applying.apply_to_fund(session, user=user, request=body)
    return await get_own_application_detail(session, user=user, application_id=body.id)


@application_router.get("/{application_id}")
async def get_founder_application(
    application_id: UUID, session: RequestSession, user: CurrentUser
) -> FounderApplicationDetail:
    return await get_own_application_detail(session, user=user, application_id=application_id)


@application_router.patch("/{application_id}")
async def update_founder_application(
    application_id: UUID, body: FactsEdit, session: RequestSession, user: CurrentUser
) -> FounderApplicationDetail:
    await editing.edit_own_application(session, user=user, application_id=application_id, edit=body)
    return await get_own_application_detail(session, user=user, application_id=application_id)


@application_router.put("/{application_id}/steps/{step_id}", status_code=HTTPStatus.NO_CONTENT)
async def update_plan_step(
    application_id: UUID, step_id: str, body: StepUpdate, session: RequestSession, user: CurrentUser
) -> None:
    await tick_step(
        session, user=user, application_id=application_id, step_id=step_id, is_ticked=body.done
    )


@application_router.post("/{application_id}/documents", status_code=HTTPStatus.NO_CONTENT)
async def add_founder_document(
    application_id: UUID, body: FounderDocumentCreate, session: RequestSession, user: CurrentUser
) -> None:
    await editing.add_own_document(session, user=user, application_id=application_id, request=body)


@application_router.delete(
    "/{application_id}/documents/{document_id}", status_code=HTTPStatus.NO_CONTENT
)
async def delete_founder_document(
    application_id: UUID, document_id: UUID, session: RequestSession, user: CurrentUser
) -> None:
    await editing.delete_own_document(
        session, user=user, application_id=application_id, document_id=document_id
    )


@router.get("/fund-by-link")
async def search_fund_by_link(
    query: Annotated[FundLinkQuery, Query()], session: RequestSession, user: CurrentUser
) -> PublicFund:
    return await applying.preview_target_fund(session, user=user, query=query)


@startup_router.get("")
async def list_founder_startups(session: RequestSession, user: CurrentUser) -> StartupTeamPage:
    return await co_founders.list_startup_teams(session, user=user)


@startup_router.post("/{startup_id}/founders", status_code=HTTPStatus.NO_CONTENT)
async def invite_co_founder(
    startup_id: UUID,
    body: CoFounderInvitation,
    runtime: RequestRuntime,
    session: RequestSession,
    user: CurrentUser,
) -> None:
    await co_founders.invite_co_founder(
        session,
        rate_limiter=runtime.rate_limiter,
        user=user,
        startup_id=startup_id,
        invitation=body,
    )


@startup_router.delete("/{startup_id}/founders", status_code=HTTPStatus.NO_CONTENT)
async def remove_co_founder(
    startup_id: UUID, email: Email, session: RequestSession, user: CurrentUser
) -> None:
    await co_founders.remove_co_founder(session, user=user, startup_id=startup_id, email=email)


router.include_router(application_router)
router.include_router(startup_router)

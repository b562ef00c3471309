from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Query
from fastapi.responses import HTMLResponse

from dealwave.auth.dependencies import CurrentUser
from dealwave.core.dependencies import RequestSession
from dealwave.scheduling import availability, booking, pick_page, proposals, working_hours
from dealwave.scheduling.schemas import (
    Availability,
    AvailabilityQuery,
    FounderMeeting,
    FounderSchedule,
    FreeTimeQuery,
    FreeTimes,
    OpenProposal,
    ProposalCreate,
    SlotChoice,
    WorkingHours,
)

PROPOSAL_PATH = "/applications/{application_id}/proposal"

router = APIRouter()


@router.get("/me/working-hours", tags=["workingHours"])
async def get_working_hours(session: RequestSession, user: CurrentUser) -> WorkingHours:
    return await working_hours.get_working_hours(session, user=user)


@router.put("/me/working-hours", tags=["workingHours"], status_code=HTTPStatus.NO_CONTENT)
async def set_working_hours(body: WorkingHours, session: RequestSession, user: CurrentUser) -> None:
    await working_hours.set_working_hours(session, user=user, hours=body)


@router.get("/time-zones")
async def list_time_zones() -> list[str]:
    return working_hours.list_regional_time_zones()


@router.get("/availability", tags=["meetings"])
async def search_availability(
    query: Annotated[AvailabilityQuery, Query()], session: RequestSession, user: CurrentUser
) -> Availability:
    return await availability.check_availability(session, user=user, query=query)


@router.get("/free-times", tags=["meetings"])
async def search_free_times(
    query: Annotated[FreeTimeQuery, Query()], session: RequestSession, user: CurrentUser
) -> FreeTimes:
    return await availability.find_free_times(session, user=user, query=query)


@router.get(PROPOSAL_PATH, tags=["meetings"])
async def get_open_proposal(
    application_id: UUID, session: RequestSession, user: CurrentUser
) -> OpenProposal:
    return await proposals.get_open_proposal(session, user=user, application_id=application_id)


@router.put(PROPOSAL_PATH, tags=["meetings"], status_code=HTTPStatus.NO_CONTENT)
async def create_proposal(
    application_id: UUID, body: ProposalCreate, session: RequestSession, user: CurrentUser
) -> None:
    await proposals.create_proposal(session, user=user, application_id=application_id, request=body)


@router.delete(PROPOSAL_PATH, tags=["meetings"], status_code=HTTPStatus.NO_CONTENT)
async def withdraw_proposal(
    application_id: UUID, session: RequestSession, user: CurrentUser
) -> None:
    await proposals.withdraw_proposal(session, user=user, application_id=application_id)


@router.get("/founder/schedule", tags=["founderSchedule"])
async def get_founder_schedule(session: RequestSession, user: CurrentUser) -> FounderSchedule:
    return await booking.get_founder_schedule(session, user=user)


@router.post("/founder/proposals/{proposal_id}/pick", tags=["founderSchedule"])
async def pick_proposed_time(
    proposal_id: UUID, body: SlotChoice, session: RequestSession, user: CurrentUser
) -> FounderMeeting:
    return await booking.pick_slot(
        session, user=user, proposal_id=proposal_id, start_at=body.start_at
    )


@router.get("/meet/{token}", include_in_schema=False)
async def render_pick_page(token: str, session: RequestSession) -> HTMLResponse:
    return await pick_page.render_pick_page(session, token=token)


@router.post("/meet/{token}", include_in_schema=False)
async def submit_pick_page(
    token: str, form: Annotated[SlotChoice, Form()], session: RequestSession
) -> HTMLResponse:
    return await pick_page.submit_pick(session, token=token, start_at=form.start_at)

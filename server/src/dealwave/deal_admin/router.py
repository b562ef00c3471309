from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from dealwave.applications.schemas import ApplicationCard
from dealwave.auth.dependencies import CurrentUser
from dealwave.core.dependencies import RequestSession
from dealwave.deal_admin import deletion, leads
from dealwave.deal_admin.schemas import LeadUpdate

router = APIRouter(prefix="/applications/{application_id}")


@router.put("/lead")
async def set_lead(
    application_id: UUID, body: LeadUpdate, session: RequestSession, user: CurrentUser
) -> ApplicationCard:
    return await leads.set_lead(
        session, user=user, application_id=application_id, lead_manager_id=body.lead_manager_id
    )


@router.delete("", tags=["applicationLists"], status_code=HTTPStatus.NO_CONTENT)
async def delete_application(
    application_id: UUID, session: RequestSession, user: CurrentUser
) -> None:
    await deletion.delete_application(session, user=user, application_id=application_id)

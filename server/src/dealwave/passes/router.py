from uuid import UUID

from fastapi import APIRouter

from dealwave.applications.schemas import ApplicationCard
from dealwave.auth.dependencies import CurrentUser
from dealwave.core.dependencies import RequestSession
from dealwave.passes import service
from dealwave.passes.schemas import PassNoteCreate

router = APIRouter()


@router.post("/applications/{application_id}/pass-note", tags=["applicationDetails"])
async def send_pass_note(
    application_id: UUID, body: PassNoteCreate, session: RequestSession, user: CurrentUser
) -> ApplicationCard:
    return await service.send_pass_note(
        session, user=user, application_id=application_id, text=body.text
    )

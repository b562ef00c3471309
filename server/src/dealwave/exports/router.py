from uuid import UUID

from fastapi import APIRouter

from dealwave.auth.dependencies import CurrentUser
from dealwave.core.dependencies import RequestSession
from dealwave.exports import service
from dealwave.exports.schemas import ExportCreate, ExportStatus

router = APIRouter()


@router.post("/exports")
async def create_export(
    body: ExportCreate, session: RequestSession, user: CurrentUser
) -> ExportStatus:
    return await service.create_export(session, user=user, export_format=body.format)


@router.get("/exports/{export_id}")
async def get_export(export_id: UUID, session: RequestSession, user: CurrentUser) -> ExportStatus:
    return await service.get_export(session, user=user, export_id=export_id)

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from dealwave.auth.dependencies import CurrentUser
from dealwave.core.dependencies import RequestSession
from dealwave.summaries import service
from dealwave.summaries.schemas import AiSummaryStatus

router = APIRouter(prefix="/applications/{application_id}/ai-summary", tags=["aiSummaries"])


@router.get("")
async def get_ai_summary_status(
    application_id: UUID, session: RequestSession, user: CurrentUser
) -> AiSummaryStatus:
    return await service.get_summary_status(session, user=user, application_id=application_id)


@router.post("", status_code=HTTPStatus.ACCEPTED)
async def request_ai_summary(
    application_id: UUID, session: RequestSession, user: CurrentUser
) -> AiSummaryStatus:
    await service.request_summary(session, user=user, application_id=application_id)
    return await service.get_summary_status(session, user=user, application_id=application_id)

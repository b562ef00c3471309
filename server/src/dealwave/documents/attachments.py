"""Files that the fund attaches to an application. Founders never receive them."""

from uuid import UUID

from sqlalchemy import select

from dealwave.accounts.models import User
from dealwave.applications.assessment import list_documents, rescore_application
from dealwave.applications.editing import attach_document
from dealwave.applications.models import Application, ApplicationDocument
from dealwave.applications.publishing import publish_application
from dealwave.applications.scope import get_fund_application
from dealwave.core.database import DatabaseSession
from dealwave.core.errors import ForbiddenError, NotFoundError
from dealwave.documents.schemas import FundDocumentCreate
from dealwave.media.models import FilePurpose
from dealwave.media.service import claim_upload, delete_files


async def publish_attachment_change(session: DatabaseSession, application: Application) -> None:
    """The fund's files count towards the score only while the application is private."""
    if application.startup_id is None:
        await rescore_application(session, application)
        return
    application.document_count = len(await list_documents(session, application_id=application.id))
    await publish_application(session, application)


async def attach_fund_document(
    session: DatabaseSession, *, user: User, application_id: UUID, request: FundDocumentCreate
) -> ApplicationDocument:
    application = await get_fund_application(
        session, user=user, application_id=application_id, for_update=True
    )
    statement = select(ApplicationDocument).filter_by(
        application_id=application_id, file_id=request.upload_id
    )
    if stored_document := await session.scalar(statement):
        return stored_document
    stored_file = await claim_upload(
        session, user=user, upload_id=request.upload_id, purpose=FilePurpose.DOCUMENT
    )
    document = attach_document(
        session, application, stored_file=stored_file, kind=request.kind, is_from_fund=True
    )
    await publish_attachment_change(session, application)
    return document


async def delete_fund_document(
    session: DatabaseSession, *, user: User, application_id: UUID, document_id: UUID
) -> None:
    application = await get_fund_application(
        session, user=user, application_id=application_id, for_update=True
    )
    document = await session.get(ApplicationDocument, document_id)
    if document is None or document.application_id != application_id:
        raise NotFoundError(f"document {document_id} not found")
    if not document.is_from_fund:
        raise ForbiddenError(f"document {document_id} must have been attached by the fund")
    await delete_files(session, file_ids=[document.file_id])
    await publish_attachment_change(session, application)

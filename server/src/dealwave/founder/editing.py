"""A founder's changes to the facts and documents of an application."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import exists, select

from dealwave.accounts.models import User
from dealwave.applications.assessment import list_documents, rescore_application
from dealwave.applications.editing import attach_document
from dealwave.applications.facts_edits import FactsEdit, apply_facts_edit
from dealwave.applications.models import Application, ApplicationDocument
from dealwave.core.database import DatabaseSession
from dealwave.core.errors import ConflictError, NotFoundError
from dealwave.documents.models import DocumentRequest, DocumentStatus
from dealwave.documents.service import upload_requested_document
from dealwave.founder.defaults import update_startup_defaults
from dealwave.founder.schemas import MAX_DOCUMENT_COUNT, FounderDocumentCreate
from dealwave.founder.scope import get_own_application, is_decided
from dealwave.media.models import FilePurpose, StoredFile
from dealwave.media.service import claim_upload, delete_files
from dealwave.notifications.models import NotificationKind
from dealwave.notifications.service import NotificationContent, notify_users
from dealwave.scoring.facts import DocumentKind


async def edit_own_application(
    session: DatabaseSession, *, user: User, application_id: UUID, edit: FactsEdit
) -> None:
    application = await get_own_application(
        session, user=user, application_id=application_id, for_update=True
    )
    if is_decided(application):
        raise ConflictError(
            f"facts cannot change in stage '{application.founder_stage}'",
            code="application_decided",
        )
    await apply_facts_edit(session, application, user=user, edit=edit)
    await update_startup_defaults(
        session,
        application,
        fact_fields=edit.facts.model_fields_set,
        changes_logo=edit.changes_logo,
    )
    await rescore_application(session, application)


async def list_unrequested_documents(
    session: DatabaseSession, application: Application
) -> Sequence[ApplicationDocument]:
    """Return the founders' documents that answer no request, which they may therefore delete."""
    statement = (
        select(ApplicationDocument)
        .filter_by(application_id=application.id, is_from_fund=False)
        .where(~exists().where(DocumentRequest.file_id == ApplicationDocument.file_id))
    )
    return (await session.scalars(statement)).all()


async def delete_unrequested_decks(session: DatabaseSession, application: Application) -> None:
    documents = await list_unrequested_documents(session, application)
    file_ids = [document.file_id for document in documents if document.kind is DocumentKind.DECK]
    await delete_files(session, file_ids=file_ids)


async def find_open_request_id(
    session: DatabaseSession, application: Application, kind: DocumentKind
) -> UUID | None:
    if kind is DocumentKind.OTHER:
        return None
    request_ids = await session.scalars(
        select(DocumentRequest.id)
        .filter_by(application_id=application.id, kind=kind, status=DocumentStatus.REQUESTED)
        .order_by(DocumentRequest.created_at)
    )
    return request_ids.first()


async def notify_lead_of_upload(
    session: DatabaseSession, application: Application, stored_file: StoredFile
) -> None:
    if application.lead_manager_id is None:
        return
    content = NotificationContent(
        kind=NotificationKind.DOCUMENT,
        title=f"{application.name} added a document",
        body=stored_file.name,
        link_path=f"applications/{application.id}?section=documents",
        deduplication_key=f"document-upload:{stored_file.id}",
        application_id=application.id,
    )
    await notify_users(session, content, user_ids=[application.lead_manager_id])


async def add_own_document(
    session: DatabaseSession, *, user: User, application_id: UUID, request: FounderDocumentCreate
) -> None:
    """A deck replaces the previous one, and a file of a requested kind answers that request."""
    application = await get_own_application(
        session, user=user, application_id=application_id, for_update=True
    )
    documents = await list_documents(session, application_id=application_id)
    file_ids = [document.file_id for document in documents if not document.is_from_fund]
    if request.upload_id in file_ids:
        return
    if request.kind is DocumentKind.DECK:
        await delete_unrequested_decks(session, application)
    elif len(file_ids) >= MAX_DOCUMENT_COUNT:
        raise ConflictError(
            f"an application is limited to {MAX_DOCUMENT_COUNT} documents from its founders",
            code="too_many_documents",
            details={"limit": str(MAX_DOCUMENT_COUNT)},
        )

    if request_id := await find_open_request_id(session, application, request.kind):
        await upload_requested_document(
            session, user=user, request_id=request_id, upload_id=request.upload_id
        )
        return
    stored_file = await claim_upload(
        session, user=user, upload_id=request.upload_id, purpose=FilePurpose.DOCUMENT
    )
    attach_document(
        session, application, stored_file=stored_file, kind=request.kind, is_from_fund=False
    )
    await rescore_application(session, application)
    await notify_lead_of_upload(session, application, stored_file)


async def delete_own_document(
    session: DatabaseSession, *, user: User, application_id: UUID, document_id: UUID
) -> None:
    application = await get_own_application(
        session, user=user, application_id=application_id, for_update=True
    )
    document = await session.get(ApplicationDocument, document_id)
    if document is None or document.application_id != application_id or document.is_from_fund:
        raise NotFoundError(f"document {document_id} not found")
    if document not in await list_unrequested_documents(session, application):
        raise ConflictError(f"document {document_id} answers a document request")
    await delete_files(session, file_ids=[document.file_id])
    await rescore_application(session, application)

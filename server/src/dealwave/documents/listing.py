"""Document requests as the fund and as the founders see them."""

from dealwave.accounts.models import User
from dealwave.accounts.permissions import require_founder, require_member
from dealwave.applications.scope import get_application
from dealwave.core.database import DatabaseSession
from dealwave.core.pagination import Keyset
from dealwave.core.settings import Settings
from dealwave.documents.models import DocumentRequest
from dealwave.documents.schemas import (
    DocumentRequestItem,
    DocumentRequestPage,
    DocumentRequestQuery,
    FounderDocumentRequest,
    FounderDocumentRequestPage,
)
from dealwave.documents.scope import select_visible_requests
from dealwave.media.urls import build_file_link

REQUEST_KEYSET = Keyset([DocumentRequest.created_at, DocumentRequest.id])


def build_founder_request(settings: Settings, request: DocumentRequest) -> FounderDocumentRequest:
    return FounderDocumentRequest(
        id=request.id,
        application_id=request.application_id,
        name=request.name,
        note=request.note,
        due_date=request.due_date,
        kind=request.kind,
        status=request.status,
        review_note=request.review_note,
        file=build_file_link(settings, request.file) if request.file else None,
        created_at=request.created_at,
    )


def build_request_item(settings: Settings, request: DocumentRequest) -> DocumentRequestItem:
    shared_fields = dict(build_founder_request(settings, request))
    return DocumentRequestItem(**shared_fields, requested_by=request.requested_by_id)


async def load_request_page(
    session: DatabaseSession, *, user: User, query: DocumentRequestQuery
) -> tuple[list[DocumentRequest], str | None]:
    statement = select_visible_requests(user)
    if query.application_id is not None:
        await get_application(session, user=user, application_id=query.application_id)
        statement = statement.where(DocumentRequest.application_id == query.application_id)
    rows = await session.scalars(REQUEST_KEYSET.select_page(statement, query))
    return REQUEST_KEYSET.split_page(rows.all(), query)


async def list_fund_requests(
    session: DatabaseSession, *, user: User, query: DocumentRequestQuery
) -> DocumentRequestPage:
    require_member(user)
    requests, next_cursor = await load_request_page(session, user=user, query=query)
    items = [build_request_item(session.settings, request) for request in requests]
    return DocumentRequestPage(items=items, next_cursor=next_cursor)


async def list_founder_requests(
    session: DatabaseSession, *, user: User, query: DocumentRequestQuery
) -> FounderDocumentRequestPage:
    require_founder(user)
    requests, next_cursor = await load_request_page(session, user=user, query=query)
    items = [build_founder_request(session.settings, request) for request in requests]
    return FounderDocumentRequestPage(items=items, next_cursor=next_cursor)

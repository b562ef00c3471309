from datetime import date, datetime
from uuid import UUID, uuid4

from pydantic import Field

from dealwave.core.pagination import Page, PageQuery
from dealwave.core.schemas import LongText, Name, Schema
from dealwave.documents.models import DocumentStatus
from dealwave.media.schemas import FileLink
from dealwave.scoring.facts import DocumentKind


class DocumentRequestQuery(PageQuery):
    application_id: UUID | None = None


class DocumentRequestCreate(Schema):
    id: UUID = Field(default_factory=uuid4)
    application_id: UUID
    name: Name
    note: LongText | None = None
    due_date: date | None = None


class DocumentReview(Schema):
    note: LongText


class RequestedFileUpload(Schema):
    upload_id: UUID


class FundDocumentCreate(Schema):
    upload_id: UUID
    kind: DocumentKind


class FounderDocumentRequest(Schema):
    id: UUID
    application_id: UUID
    name: str
    note: str | None
    due_date: date | None
    kind: DocumentKind
    status: DocumentStatus
    review_note: str | None
    file: FileLink | None
    created_at: datetime


class FounderDocumentRequestPage(Page[FounderDocumentRequest]):
    pass


class DocumentRequestItem(FounderDocumentRequest):
    requested_by: UUID


class DocumentRequestPage(Page[DocumentRequestItem]):
    pass

from uuid import UUID

from pydantic import Field

from dealwave.core.schemas import Schema
from dealwave.media.models import FilePurpose


class UploadCreate(Schema):
    id: UUID
    purpose: FilePurpose
    name: str = Field(min_length=1, max_length=255)
    content_type: str = Field(max_length=255)
    size_bytes: int = Field(ge=0)


class UploadStatus(Schema):
    id: UUID
    upload_url: str
    offset: int
    size_bytes: int


class FileLink(Schema):
    """`url` is signed, expires, and is relative to the API's address."""

    id: UUID
    name: str
    content_type: str
    size_bytes: int
    url: str

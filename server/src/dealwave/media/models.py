from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from dealwave.core.models import Entity


class FilePurpose(StrEnum):
    """`IMAGE` is a logo or a profile photo; a picture in a chat is a `DOCUMENT`."""

    IMAGE = "image"
    DOCUMENT = "document"
    VOICE_NOTE = "voice_note"
    RECORDING = "recording"
    SPREADSHEET = "spreadsheet"


class StoredFile(Entity):
    """A user's file. `id` also names its storage directory."""

    __tablename__ = "stored_files"

    # Not a foreign key, which would form a cycle with `users.photo_id`.
    uploader_id: Mapped[UUID | None]
    purpose: Mapped[FilePurpose]
    name: Mapped[str]
    content_type: Mapped[str]
    size_bytes: Mapped[int] = mapped_column(BigInteger)
    received_bytes: Mapped[int] = mapped_column(BigInteger)
    # A file that no feature has claimed is deleted after `UNCLAIMED_FILE_LIFETIME`.
    is_claimed: Mapped[bool] = mapped_column(default=False)

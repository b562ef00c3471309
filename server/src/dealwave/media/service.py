"""Stored files: creation, claiming by a feature, and deletion."""

import shutil
import unicodedata
from collections.abc import Collection
from io import SEEK_END
from pathlib import Path
from typing import BinaryIO
from uuid import UUID, uuid4

from anyio import to_thread
from sqlalchemy import delete

from dealwave.accounts.models import User
from dealwave.core.database import DatabaseSession
from dealwave.core.errors import ConflictError, NotFoundError, PayloadTooLargeError, ServiceError
from dealwave.core.storage import MEGABYTE, MediaStorage
from dealwave.media.images import write_thumbnail
from dealwave.media.models import FilePurpose, StoredFile
from dealwave.media.schemas import UploadCreate
from dealwave.media.urls import ORIGINAL_FILE_NAME

SIZE_LIMIT_MB = {
    FilePurpose.IMAGE: 5,
    FilePurpose.DOCUMENT: 100,
    FilePurpose.VOICE_NOTE: 25,
    FilePurpose.RECORDING: 250,
    FilePurpose.SPREADSHEET: 25,
}


def get_file_path(storage: MediaStorage, file_id: UUID) -> Path:
    return storage.get_directory(file_id) / ORIGINAL_FILE_NAME


def validate_file_size(purpose: FilePurpose, size_bytes: int) -> None:
    limit_mb = SIZE_LIMIT_MB[purpose]
    if size_bytes == 0:
        raise ServiceError("sizeBytes must be greater than 0", code="file_empty")
    if size_bytes > limit_mb * MEGABYTE:
        raise PayloadTooLargeError(
            f"a file with purpose '{purpose}' is limited to {limit_mb} MB, got {size_bytes} bytes",
            code="file_too_large",
            details={"limitMb": str(limit_mb)},
        )


async def create_empty_file(
    session: DatabaseSession, *, request: UploadCreate, uploader_id: UUID | None
) -> StoredFile:
    validate_file_size(request.purpose, request.size_bytes)
    stored_file = StoredFile(
        id=request.id,
        uploader_id=uploader_id,
        purpose=request.purpose,
        name=unicodedata.normalize("NFC", request.name),
        content_type=request.content_type,
        size_bytes=request.size_bytes,
        received_bytes=0,
    )
    session.add(stored_file)
    await session.flush()
    return stored_file


async def store_file(
    session: DatabaseSession,
    *,
    content: BinaryIO,
    purpose: FilePurpose,
    name: str,
    content_type: str,
) -> StoredFile:
    """Store `content` that the server already holds. The result is unclaimed."""
    size_bytes = content.seek(0, SEEK_END)
    request = UploadCreate(
        id=uuid4(), purpose=purpose, name=name, content_type=content_type, size_bytes=size_bytes
    )
    stored_file = await create_empty_file(session, request=request, uploader_id=None)

    def copy_content() -> None:
        session.storage.create_directory(stored_file.id)
        content.seek(0)
        with get_file_path(session.storage, stored_file.id).open("wb") as destination:
            shutil.copyfileobj(content, destination)

    await to_thread.run_sync(copy_content)
    stored_file.received_bytes = size_bytes
    return stored_file


async def get_upload(session: DatabaseSession, *, user: User, upload_id: UUID) -> StoredFile:
    """Return the user's own upload, locked for this transaction."""
    stored_file = await session.get(StoredFile, upload_id, with_for_update=True)
    if stored_file is None or stored_file.uploader_id != user.id:
        raise NotFoundError(f"upload {upload_id} not found")
    return stored_file


def require_unclaimed(stored_file: StoredFile) -> None:
    """Rows never share a file, so that deleting one cannot affect another."""
    if stored_file.is_claimed:
        raise ConflictError(f"upload {stored_file.id} is already in use")


async def verify_image(session: DatabaseSession, stored_file: StoredFile, *, field: str) -> None:
    await to_thread.run_sync(write_thumbnail, session.storage.get_directory(stored_file.id), field)


async def claim_file(session: DatabaseSession, stored_file: StoredFile, *, field: str) -> None:
    """Keep `stored_file` permanently. An invalid image raises a `FieldError` for `field`."""
    if stored_file.purpose is FilePurpose.IMAGE and not stored_file.is_claimed:
        await verify_image(session, stored_file, field=field)
    stored_file.is_claimed = True


async def claim_upload(
    session: DatabaseSession,
    *,
    user: User,
    upload_id: UUID,
    purpose: FilePurpose,
    field: str = "uploadId",
) -> StoredFile:
    """Claim a complete upload of `user` that was created with `purpose`."""
    stored_file = await get_upload(session, user=user, upload_id=upload_id)
    require_unclaimed(stored_file)
    if stored_file.purpose is not purpose:
        raise ConflictError(f"upload purpose must be '{purpose}', got '{stored_file.purpose}'")
    if stored_file.received_bytes < stored_file.size_bytes:
        raise ConflictError(
            f"upload has {stored_file.received_bytes} of {stored_file.size_bytes} bytes",
            code="upload_incomplete",
        )
    await claim_file(session, stored_file, field=field)
    return stored_file


async def copy_file(session: DatabaseSession, *, file_id: UUID) -> StoredFile:
    """Return a claimed copy."""
    source = await session.get_one(StoredFile, file_id)
    with get_file_path(session.storage, file_id).open("rb") as content:
        copy = await store_file(
            session,
            content=content,
            purpose=source.purpose,
            name=source.name,
            content_type=source.content_type,
        )
    await claim_file(session, copy, field="file")
    return copy


async def delete_files(session: DatabaseSession, *, file_ids: Collection[UUID]) -> None:
    await session.execute(delete(StoredFile).where(StoredFile.id.in_(file_ids)))
    session.pending_media_deletions.extend(file_ids)

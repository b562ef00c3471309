"""Resumable uploads: chunks are written at their offset and the server reports its own."""

import os
from pathlib import Path
from uuid import UUID

from anyio import to_thread

from dealwave.accounts.models import User
from dealwave.core.database import DatabaseSession
from dealwave.core.errors import ConflictError, PayloadTooLargeError
from dealwave.media.models import StoredFile
from dealwave.media.schemas import UploadCreate, UploadStatus
from dealwave.media.service import (
    create_empty_file,
    delete_files,
    get_file_path,
    get_upload,
    require_unclaimed,
)


def build_upload_status(stored_file: StoredFile) -> UploadStatus:
    return UploadStatus(
        id=stored_file.id,
        upload_url=f"/uploads/{stored_file.id}/chunks",
        offset=stored_file.received_bytes,
        size_bytes=stored_file.size_bytes,
    )


async def create_upload(
    session: DatabaseSession, *, user: User, request: UploadCreate
) -> UploadStatus:
    """Start an upload; repeating `request.id` returns the offset to resume from."""
    if await session.get(StoredFile, request.id):
        return build_upload_status(await get_upload(session, user=user, upload_id=request.id))
    # The id is client-generated and names a directory, which may hold other, generated media.
    if session.storage.get_directory(request.id).exists():
        raise ConflictError(f"id {request.id} is already in use")
    stored_file = await create_empty_file(session, request=request, uploader_id=user.id)
    return build_upload_status(stored_file)


def write_chunk(path: Path, offset: int, chunk: bytes) -> None:
    with path.open("ab") as destination:
        # Discards the bytes of a chunk whose transaction did not commit.
        destination.truncate(offset)
        destination.write(chunk)
        destination.flush()
        os.fsync(destination.fileno())


async def append_chunk(
    session: DatabaseSession, *, user: User, upload_id: UUID, offset: int, chunk: bytes
) -> UploadStatus:
    """Append `chunk` when `offset` is the server's offset; any other offset changes nothing."""
    stored_file = await get_upload(session, user=user, upload_id=upload_id)
    if offset != stored_file.received_bytes:
        return build_upload_status(stored_file)
    if offset + len(chunk) > stored_file.size_bytes:
        raise PayloadTooLargeError(f"chunk ends past sizeBytes {stored_file.size_bytes}")
    session.storage.create_directory(upload_id)
    await to_thread.run_sync(write_chunk, get_file_path(session.storage, upload_id), offset, chunk)
    stored_file.received_bytes += len(chunk)
    return build_upload_status(stored_file)


async def cancel_upload(session: DatabaseSession, *, user: User, upload_id: UUID) -> None:
    stored_file = await get_upload(session, user=user, upload_id=upload_id)
    require_unclaimed(stored_file)
    await delete_files(session, file_ids=[upload_id])

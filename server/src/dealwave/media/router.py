from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, File, Form, Path
from fastapi.responses import FileResponse

from dealwave.auth.dependencies import CurrentUser
from dealwave.core.dependencies import RequestSession
from dealwave.core.errors import NotFoundError
from dealwave.media import uploads
from dealwave.media.models import StoredFile
from dealwave.media.schemas import UploadCreate, UploadStatus
from dealwave.media.urls import FILE_URL_LIFETIME_SEC, ORIGINAL_FILE_NAME, verify_signature

GENERATED_CONTENT_TYPES = {
    ".jpg": "image/jpeg",
    ".m3u8": "application/vnd.apple.mpegurl",
    ".m4a": "audio/mp4",
    ".png": "image/png",
    ".ts": "video/mp2t",
}
BINARY_CONTENT_TYPE = "application/octet-stream"
MEDIA_HEADERS = {
    "Cache-Control": f"private, max-age={FILE_URL_LIFETIME_SEC}",
    "X-Content-Type-Options": "nosniff",
}

router = APIRouter()


@router.post("/uploads")
async def create_upload(
    body: UploadCreate, session: RequestSession, user: CurrentUser
) -> UploadStatus:
    return await uploads.create_upload(session, user=user, request=body)


@router.post("/uploads/{upload_id}/chunks")
async def append_upload_chunk(
    upload_id: UUID,
    offset: Annotated[int, Form(ge=0)],
    chunk: Annotated[bytes, File()],
    session: RequestSession,
    user: CurrentUser,
) -> UploadStatus:
    return await uploads.append_chunk(
        session, user=user, upload_id=upload_id, offset=offset, chunk=chunk
    )


@router.delete("/uploads/{upload_id}", status_code=HTTPStatus.NO_CONTENT)
async def cancel_upload(upload_id: UUID, session: RequestSession, user: CurrentUser) -> None:
    await uploads.cancel_upload(session, user=user, upload_id=upload_id)


@router.get("/media/{directory_id}/{expires_at}/{signature}/{file_name}", include_in_schema=False)
async def download_media(
    directory_id: UUID,
    expires_at: int,
    signature: str,
    file_name: Annotated[str, Path(pattern=r"^[a-z0-9][a-z0-9_.-]*$", max_length=100)],
    session: RequestSession,
) -> FileResponse:
    """Serve generated media inline, and a user's own bytes only as an attachment."""
    verify_signature(session.settings, directory_id, expires_at, signature)
    path = session.storage.get_directory(directory_id) / file_name
    if not path.is_file():
        raise NotFoundError(f"media file '{file_name}' not found")
    is_original = file_name == ORIGINAL_FILE_NAME
    stored_file = await session.get(StoredFile, directory_id) if is_original else None
    return FileResponse(
        path,
        headers=MEDIA_HEADERS,
        media_type=GENERATED_CONTENT_TYPES.get(path.suffix, BINARY_CONTENT_TYPE),
        filename=stored_file.name if stored_file else None,
    )

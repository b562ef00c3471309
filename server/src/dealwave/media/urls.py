"""Expiring signed URLs, relative to the API's address.

A signature covers a whole storage directory, so the relative segment names in an HLS playlist
resolve to valid URLs.
"""

import hmac
import time
from uuid import UUID

from dealwave.core.errors import ForbiddenError
from dealwave.core.settings import Settings
from dealwave.media.models import StoredFile
from dealwave.media.schemas import FileLink

ORIGINAL_FILE_NAME = "original"
IMAGE_FILE_NAME = "image.png"
FILE_URL_LIFETIME_SEC = 4 * 3600
IMAGE_URL_LIFETIME_SEC = 7 * 24 * 3600


def compute_signature(settings: Settings, directory_id: UUID, expires_at: int) -> str:
    key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, f"media:{directory_id.hex}:{expires_at}".encode(), "sha256").hex()


def verify_signature(
    settings: Settings, directory_id: UUID, expires_at: int, signature: str
) -> None:
    expected_signature = compute_signature(settings, directory_id, expires_at)
    is_authentic = hmac.compare_digest(signature.encode(), expected_signature.encode())
    if not is_authentic or expires_at < time.time():
        raise ForbiddenError("media URL is expired or altered", code="invalid_media_url")


def build_media_url(
    settings: Settings,
    directory_id: UUID,
    file_name: str = ORIGINAL_FILE_NAME,
    lifetime_sec: int = FILE_URL_LIFETIME_SEC,
) -> str:
    """Return a URL that is valid for one to two times `lifetime_sec`.

    The expiry is rounded so that the URL stays the same between requests and clients can cache it.
    """
    expires_at = (int(time.time()) // lifetime_sec + 2) * lifetime_sec
    signature = compute_signature(settings, directory_id, expires_at)
    return f"/media/{directory_id}/{expires_at}/{signature}/{file_name}"


def build_image_url(settings: Settings, image_id: UUID | None) -> str | None:
    if image_id is None:
        return None
    return build_media_url(settings, image_id, IMAGE_FILE_NAME, IMAGE_URL_LIFETIME_SEC)


def build_file_link(settings: Settings, stored_file: StoredFile) -> FileLink:
    return FileLink(
        id=stored_file.id,
        name=stored_file.name,
        content_type=stored_file.content_type,
        size_bytes=stored_file.size_bytes,
        url=build_media_url(settings, stored_file.id),
    )

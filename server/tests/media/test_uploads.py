from datetime import timedelta
from hashlib import sha256
from random import Random
from urllib.parse import quote
from uuid import UUID

import pytest
import time_machine

from dealwave.core.storage import MEGABYTE
from dealwave.media.service import get_file_path
from dealwave.media.urls import build_media_url
from tests.support.requests import send_chunk, start_upload, upload_file

CONTENT = Random(1).randbytes(3000)


@pytest.fixture
async def partial_upload(manager_client):
    upload = (await start_upload(manager_client, size_bytes=len(CONTENT))).json()
    await send_chunk(manager_client, upload, offset=0, chunk=CONTENT[:1000])
    return upload


@pytest.fixture
async def download_url(manager_client, settings):
    upload_id = await upload_file(manager_client, CONTENT, name="Отчёт 年報.pdf")
    return build_media_url(settings, UUID(upload_id))


async def test_upload_interrupted_mid_chunk_resumes(manager_client, partial_upload, runtime):
    upload_id = UUID(partial_upload["id"])
    get_file_path(runtime.storage, upload_id).write_bytes(CONTENT[:1400])

    status = await start_upload(manager_client, id=str(upload_id), size_bytes=len(CONTENT))
    offset = status.json()["offset"]
    await send_chunk(manager_client, partial_upload, offset=offset, chunk=CONTENT[offset:])

    download = await manager_client.get(build_media_url(runtime.settings, upload_id))
    assert sha256(download.content).digest() == sha256(CONTENT).digest()


async def test_repeated_chunk_changes_nothing(manager_client, partial_upload, runtime):
    await send_chunk(manager_client, partial_upload, offset=0, chunk=CONTENT[:1000])

    path = get_file_path(runtime.storage, UUID(partial_upload["id"]))
    assert path.read_bytes() == CONTENT[:1000]


async def test_chunk_past_the_declared_size_is_refused(manager_client, partial_upload):
    response = await send_chunk(manager_client, partial_upload, offset=1000, chunk=CONTENT)

    assert response.status_code == 413


async def test_another_user_cannot_append_a_chunk(colleague_client, partial_upload):
    response = await send_chunk(colleague_client, partial_upload, offset=1000, chunk=b"x")

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("purpose", "limit_mb"),
    [("image", 5), ("document", 100), ("recording", 250), ("spreadsheet", 25)],
)
async def test_file_past_its_limit_is_refused_before_transfer(manager_client, purpose, limit_mb):
    size_bytes = limit_mb * MEGABYTE + 1

    response = await start_upload(manager_client, purpose=purpose, size_bytes=size_bytes)

    assert response.json()["details"] == {"limitMb": str(limit_mb)}


async def test_download_is_an_attachment_with_its_own_name(anonymous_client, download_url):
    response = await anonymous_client.get(download_url)

    expected = f"attachment; filename*=utf-8''{quote('Отчёт 年報.pdf')}"
    assert response.headers["content-disposition"] == expected


async def test_download_supports_ranges(anonymous_client, download_url):
    response = await anonymous_client.get(download_url, headers={"Range": "bytes=10-19"})

    assert response.content == CONTENT[10:20]


async def test_expired_media_url_is_refused(anonymous_client, download_url):
    with time_machine.travel(timedelta(hours=9)):
        response = await anonymous_client.get(download_url)

    assert response.status_code == 403


async def test_media_url_with_an_altered_expiry_is_refused(anonymous_client, download_url):
    expires_at = download_url.split("/")[3]

    response = await anonymous_client.get(download_url.replace(expires_at, f"{expires_at}0"))

    assert response.status_code == 403

"""API calls that tests of several features use to arrange their data."""

import re
from uuid import uuid4

from dealwave.core.storage import MEGABYTE

CHUNK_SIZE_BYTES = 8 * MEGABYTE


async def update_stage(client, application_id, *, stage, expected_stage="new", change_id=None):
    body = {"stage": stage, "expectedStage": expected_stage, "changeId": str(change_id or uuid4())}
    return await client.patch(f"/applications/{application_id}", json=body)


async def start_upload(client, *, size_bytes, purpose="document", name="file.pdf", **fields):
    body = {"id": str(uuid4()), "contentType": "application/pdf"} | fields
    return await client.post(
        "/uploads", json=body | {"purpose": purpose, "name": name, "sizeBytes": size_bytes}
    )


async def send_chunk(client, upload, *, offset, chunk):
    return await client.post(upload["uploadUrl"], data={"offset": offset}, files={"chunk": chunk})


async def upload_file(client, content, **fields):
    """Upload `content` and return the upload's id."""
    upload = (await start_upload(client, size_bytes=len(content), **fields)).json()
    for offset in range(0, len(content), CHUNK_SIZE_BYTES):
        chunk = content[offset : offset + CHUNK_SIZE_BYTES]
        await send_chunk(client, upload, offset=offset, chunk=chunk)
    return upload["id"]


def extract_code(email):
    return re.search(r"\b\d{6}\b", email.text).group()

"""Refusals name their limit.

The limits on upload sizes, deck pages, recording length, import rows, codes and passwords are
tested with their features.
"""

from io import BytesIO

import pytest
from PIL import Image

from dealwave.core.storage import MEGABYTE
from dealwave.media.models import FilePurpose
from dealwave.media.service import SIZE_LIMIT_MB
from dealwave.transcription.remote import encode_wav
from tests.support.chats import send_content, send_text
from tests.support.discussions import post_comment
from tests.support.recordings import build_recording_request, build_tones
from tests.support.requests import upload_file

TEXT_LIMIT_MESSAGE = "Use at most 10,000 characters."


@pytest.fixture
async def application(create_application, founder_client):
    return await create_application(founder=founder_client)


async def test_logo_over_50_megapixels_is_refused(founder_client, application):
    image = BytesIO()
    Image.new("1", (10_000, 5001)).save(image, "PNG")
    upload_id = await upload_file(founder_client, image.getvalue(), purpose="image")

    response = await founder_client.patch(
        f"/founder/applications/{application.id}", json={"facts": {}, "logoUploadId": upload_id}
    )

    assert response.json()["fields"] == {"logo": "Choose an image of 50 megapixels or less."}


@pytest.mark.parametrize(("field", "limit_mb"), [("logo", 5), ("deck", 100)])
async def test_form_refuses_a_file_over_its_limit(anonymous_client, fund, field, limit_mb):
    files = {field: ("file", bytes(limit_mb * MEGABYTE + 1))}

    response = await anonymous_client.post(f"/apply/{fund.slug}", files=files)

    assert f"Choose a file of {limit_mb} MB or less." in response.text


async def test_voice_note_over_five_minutes_is_refused(manager_client, application):
    audio = encode_wav(build_tones(duration_sec=310))
    upload_id = await upload_file(manager_client, audio, purpose="voice_note")

    response = await send_content(
        manager_client, application, {"kind": "voice", "uploadId": upload_id}
    )

    assert response.json()["details"] == {"limitMin": "5"}


async def test_recording_size_limit_covers_all_segments(manager_client, monkeypatch):
    monkeypatch.setitem(SIZE_LIMIT_MB, FilePurpose.RECORDING, 1)
    body = await build_recording_request(manager_client, bytes(MEGABYTE), bytes(1))

    response = await manager_client.post("/recordings", json=body)

    assert response.json()["details"] == {"limitMb": "1"}


async def test_message_of_10_000_characters_is_accepted(manager_client, application):
    assert (await send_text(manager_client, application, "я" * 10_000)).status_code == 200


async def test_longer_message_is_refused(manager_client, application):
    response = await send_text(manager_client, application, "x" * 10_001)

    assert list(response.json()["fields"].values()) == [TEXT_LIMIT_MESSAGE]


async def test_comment_over_10_000_characters_is_refused(manager_client, application):
    response = await post_comment(manager_client, application, "x" * 10_001)

    assert response.json()["fields"] == {"text": TEXT_LIMIT_MESSAGE}


async def test_prompt_over_10_000_characters_is_refused(manager_client):
    response = await manager_client.post("/agent/runs", json={"prompt": "x" * 10_001})

    assert response.json()["fields"] == {"prompt": TEXT_LIMIT_MESSAGE}


async def test_streamed_json_body_over_one_megabyte_is_refused(manager_client):
    async def stream_body():
        yield bytes(MEGABYTE)
        yield bytes(1)

    response = await manager_client.patch("/me", content=stream_body())

    assert response.json()["message"] == "request body exceeds the limit of 1 MB"


async def test_list_page_has_50_items_by_default(manager_client, create_application):
    for _ in range(51):
        await create_application()

    assert len((await manager_client.get("/applications")).json()["items"]) == 50


def test_every_list_page_has_the_same_default_and_maximum(app):
    page_sizes = {
        (parameter["schema"]["default"], parameter["schema"]["maximum"])
        for operations in app.openapi()["paths"].values()
        for parameter in operations.get("get", {}).get("parameters", [])
        if parameter["name"] == "limit"
    }

    assert page_sizes == {(50, 200)}

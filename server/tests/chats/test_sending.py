import asyncio
from uuid import uuid4

import numpy as np
import pytest

from dealwave.audio.decoding import SAMPLE_RATE_HZ
from dealwave.transcription.remote import encode_wav
from tests.support.chats import list_messages, send_content, send_text
from tests.support.files import build_image, build_pdf
from tests.support.requests import upload_file
from tests.support.sockets import receive_event


async def send_file(client, application, content, **upload_fields):
    upload_id = await upload_file(client, content, **upload_fields)
    return await send_content(client, application, {"kind": "file", "uploadId": upload_id})


def build_silence(duration_sec):
    return encode_wav(np.zeros(duration_sec * SAMPLE_RATE_HZ, np.int16))


async def send_voice_note(client, application, content):
    upload_id = await upload_file(client, content, purpose="voice_note", name="note.wav")
    return await send_content(client, application, {"kind": "voice", "uploadId": upload_id})


async def test_message_reaches_the_other_side_by_socket(
    manager_client, founder_client, application, open_socket
):
    websocket = await open_socket(founder_client)

    await send_text(manager_client, application, "Welcome")

    event = await receive_event(websocket, "message.created")
    assert event["message"]["body"] == "Welcome"


async def test_repeated_message_id_stores_one_message(manager_client, application):
    message_id = uuid4()
    first_response = await send_text(manager_client, application, message_id=message_id)

    second_response = await send_text(manager_client, application, message_id=message_id)

    assert second_response.json() == first_response.json()
    assert len(await list_messages(manager_client, application)) == 1


async def test_id_of_another_users_message_is_refused(manager_client, founder_client, application):
    message_id = uuid4()
    await send_text(manager_client, application, message_id=message_id)

    response = await send_text(founder_client, application, message_id=message_id)

    assert response.status_code == 409


async def test_concurrent_messages_get_consecutive_sequences(
    manager_client, founder_client, application
):
    clients = [manager_client, founder_client] * 2

    await asyncio.gather(*(send_text(client, application) for client in clients))

    messages = await list_messages(manager_client, application)
    assert [message["sequence"] for message in messages] == [4, 3, 2, 1]


async def test_next_page_is_unaffected_by_a_new_message(manager_client, application):
    for text in ("one", "two", "three"):
        await send_text(manager_client, application, text)
    page = (await manager_client.get(f"/chats/{application.id}/messages?limit=2")).json()
    await send_text(manager_client, application, "four")

    messages = await list_messages(manager_client, application, cursor=page["nextCursor"])

    assert [message["body"] for message in messages] == ["one"]


@pytest.mark.parametrize("text", ["  \n", "x" * 10_001, "a\x00b"], ids=["blank", "long", "nul"])
async def test_invalid_text_is_refused(manager_client, application, text):
    response = await send_text(manager_client, application, text)

    assert response.status_code == 422


async def test_message_counts_as_activity_on_the_card(manager_client, application):
    message = (await send_text(manager_client, application)).json()

    [card] = (await manager_client.get("/applications")).json()["items"]

    assert card["lastActivityAt"] == message["createdAt"]


async def test_recipient_downloads_the_sent_file(manager_client, founder_client, application):
    content = build_pdf("Cap table")
    await send_file(founder_client, application, content, name="株主名簿.pdf")

    [message] = await list_messages(manager_client, application)

    assert message["file"]["name"] == "株主名簿.pdf"
    assert (await manager_client.get(message["file"]["url"])).content == content


async def test_image_gets_an_inline_preview(founder_client, application):
    response = await send_file(founder_client, application, build_image(size=(400, 200)))

    image = response.json()["image"]
    assert image["aspectRatio"] == 2
    assert (await founder_client.get(image["url"])).headers["content-type"] == "image/jpeg"


async def test_damaged_image_is_sent_as_a_plain_file(founder_client, application):
    response = await send_file(founder_client, application, build_image()[:60], name="photo.png")

    assert response.status_code == 200
    assert response.json()["image"] is None


async def test_upload_cannot_be_attached_twice(founder_client, application):
    message = (await send_file(founder_client, application, b"text")).json()

    content = {"kind": "file", "uploadId": message["file"]["id"]}
    response = await send_content(founder_client, application, content)

    assert response.status_code == 409


async def test_voice_note_duration_is_measured_from_its_audio(manager_client, application):
    response = await send_voice_note(manager_client, application, build_silence(3))

    assert response.json()["voice"]["durationSec"] == pytest.approx(3, abs=0.1)


async def test_recipient_gets_a_playable_voice_note(manager_client, founder_client, application):
    await send_voice_note(manager_client, application, build_silence(1))

    [message] = await list_messages(founder_client, application)

    response = await founder_client.get(message["voice"]["url"])
    assert response.headers["content-type"] == "audio/mp4"


async def test_voice_note_without_audio_is_refused(manager_client, application):
    response = await send_voice_note(manager_client, application, b"not audio")

    assert (response.status_code, response.json()["code"]) == (422, "audio_unreadable")

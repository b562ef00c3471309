from uuid import uuid4

import numpy as np

from dealwave.audio.decoding import SAMPLE_RATE_HZ
from dealwave.core.clock import get_current_time
from dealwave.recordings.models import Recording, RecordingState
from dev.speech import encode_audio
from tests.support.requests import upload_file


def build_tones(duration_sec):
    """Three seconds of tone and one of silence in turn, which passes for speech."""
    times = np.arange(int(duration_sec * SAMPLE_RATE_HZ)) / SAMPLE_RATE_HZ
    return (8000 * np.sin(2 * np.pi * 440 * times) * (times % 4 < 3)).astype(np.int16)


def encode_tones(duration_sec, container_format="adts"):
    return encode_audio([build_tones(duration_sec)], container_format)


async def build_recording_request(client, *segments, **fields):
    upload_ids = [
        await upload_file(client, segment, purpose="recording", name="segment.aac")
        for segment in segments or [encode_tones(4)]
    ]
    defaults = {"id": str(uuid4()), "startedAt": "2026-01-12T10:00:00Z", "durationSec": 4}
    return defaults | {"uploadIds": upload_ids} | fields


async def create_recording(client, *segments, **fields):
    """Upload `segments` as one recording and return its path."""
    body = await build_recording_request(client, *segments, **fields)
    response = await client.post("/recordings", json=body)
    return f"/recordings/{response.raise_for_status().json()['id']}"


async def fetch_transcript_texts(client, path):
    return [line["text"] for line in (await client.get(f"{path}/transcript")).json()["lines"]]


def build_summarized_recording(application, author, *, key_point, title="Intro call", **columns):
    key_points = [{"start_sec": 4, "text": key_point}]
    return Recording(
        fund_id=application.fund_id,
        author_id=author.id,
        application_id=application.id,
        title=title,
        started_at=get_current_time(),
        duration_sec=60,
        state=RecordingState.READY,
        summary={"is_model_written": False, "key_points": key_points, "next_steps": []},
        **columns,
    )

import numpy as np
import pytest

from dealwave.audio.decoding import SAMPLE_RATE_HZ
from dealwave.audio.loudness import find_chunk_boundaries, measure_loudness
from dealwave.recordings import processing
from dev.speech import encode_audio, synthesize_samples
from tests.support.recordings import (
    build_recording_request,
    build_tones,
    create_recording,
    encode_tones,
    fetch_transcript_texts,
)

CORRUPT_AUDIO = b"not audio" * 500


@pytest.fixture
def process_segments(manager_client, run_jobs):
    async def process_segments(*segments):
        path = await create_recording(manager_client, *segments)
        await run_jobs()
        return (await manager_client.get(path)).json()

    return process_segments


async def test_built_in_recognizer_finds_key_words_in_synthesized_speech(author_client, run_jobs):
    speech = synthesize_samples("Our revenue grew twenty percent. I will send the financial model.")
    path = await create_recording(author_client, encode_audio([speech]))

    await run_jobs()

    words = " ".join(await fetch_transcript_texts(author_client, path)).split()
    assert {"revenue", "percent", "financial", "model"} <= set(words)


@pytest.mark.parametrize("container_format", ["adts", "ipod", "webm"])
async def test_aac_and_opus_both_decode(process_segments, container_format):
    recording = await process_segments(encode_tones(7, container_format))

    assert recording["durationSec"] == pytest.approx(7, abs=0.2)
    assert max(recording["levels"]) == 1


async def test_segments_are_joined_in_order(process_segments):
    silence = encode_audio([np.zeros(3 * SAMPLE_RATE_HZ, np.int16)])

    recording = await process_segments(silence, encode_tones(3))

    assert max(recording["levels"][:30]) == 0
    assert min(recording["levels"][35:60]) > 0.8


@pytest.mark.parametrize("container_format", ["adts", "webm"])
async def test_file_truncated_by_a_kill_keeps_its_audio(process_segments, container_format):
    audio = encode_tones(11, container_format)

    recording = await process_segments(audio[:-1001])

    assert recording["durationSec"] == pytest.approx(11, abs=0.5)


async def test_damaged_segment_is_skipped_and_reported(process_segments):
    recording = await process_segments(encode_tones(3), CORRUPT_AUDIO, encode_tones(3))

    assert recording["durationSec"] == pytest.approx(6, abs=0.3)
    assert recording["unreadableSegmentCount"] == 1


async def test_corrupt_file_fails_with_a_reason(process_segments):
    recording = await process_segments(CORRUPT_AUDIO)

    assert (recording["state"], recording["failure"]) == ("failed", "audio_unreadable")


async def test_recording_over_two_hours_is_refused(manager_client):
    body = await build_recording_request(manager_client, durationSec=121 * 60)

    response = await manager_client.post("/recordings", json=body)

    assert response.status_code == 422
    assert response.json()["details"] == {"limitMin": "120"}


async def test_audio_over_the_limit_fails_despite_an_understated_duration(
    process_segments, monkeypatch
):
    monkeypatch.setattr(processing, "MAX_RECORDING_SEC", 10)

    recording = await process_segments(encode_tones(6), encode_tones(6))

    assert (recording["state"], recording["failure"]) == ("failed", "audio_too_long")


@pytest.mark.parametrize("noise_amplitude", [0, 500])
async def test_recording_without_speech_is_ready_with_no_text(
    author_client, speech_server, run_jobs, noise_amplitude
):
    noise = np.random.default_rng(1).normal(0, noise_amplitude, 10 * SAMPLE_RATE_HZ)
    path = await create_recording(author_client, encode_audio([noise.astype(np.int16)]))

    await run_jobs()

    recording = (await author_client.get(path)).json()
    assert (recording["state"], recording["summary"]) == ("ready", None)
    assert speech_server.transcription_requests == []


async def test_playback_file_supports_range_requests(process_segments, anonymous_client):
    recording = await process_segments(encode_tones(4))

    response = await anonymous_client.get(recording["playbackUrl"], headers={"Range": "bytes=0-99"})

    assert (response.status_code, response.headers["content-type"]) == (206, "audio/mp4")


def test_chunks_are_cut_in_pauses():
    loudness = measure_loudness(build_tones(70))

    boundaries_sec = find_chunk_boundaries(loudness, min_sec=20, max_sec=30)

    assert [boundary_sec % 4 > 3 for boundary_sec in boundaries_sec] == [True, True]

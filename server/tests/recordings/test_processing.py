import asyncio
from datetime import timedelta
from http import HTTPStatus
from itertools import pairwise

import pytest
import time_machine

from dealwave.core.clock import get_current_time
from dealwave.core.jobs import run_job
from dealwave.recordings.attempts import MAX_ATTEMPT_COUNT
from dealwave.recordings.processing import MAX_CHUNK_SEC, MIN_CHUNK_SEC
from tests.support.consent import set_ai_consent
from tests.support.recordings import create_recording, encode_tones, fetch_transcript_texts
from tests.support.sockets import drain_events
from tests.support.waiting import wait_until


@pytest.fixture
async def partly_transcribed_path(author_client, speech_server, runtime, queued_jobs):
    """A recording of three chunks, of which the first is transcribed and the second is queued."""
    speech_server.transcripts.append("First.")
    queued_jobs.clear()
    path = await create_recording(author_client, encode_tones(70))
    await run_job(runtime, queued_jobs.pop())
    await run_job(runtime, queued_jobs.pop())
    return path


@pytest.fixture
def start_blocked_job(runtime, speech_server):
    """Run a job up to its transcription request, which then waits for `resume_responses`."""

    async def start_blocked_job(job):
        request_count = len(speech_server.transcription_requests)
        speech_server.pause_responses()
        task = asyncio.create_task(run_job(runtime, job))
        await wait_until(lambda: len(speech_server.transcription_requests) > request_count)
        return task

    return start_blocked_job


async def test_line_times_count_from_the_start_of_the_recording(
    author_client, partly_transcribed_path, speech_server, run_jobs
):
    speech_server.transcripts.extend(["Second.", "Third."])

    await run_jobs()

    lines = (await author_client.get(f"{partly_transcribed_path}/transcript")).json()["lines"]
    gaps_sec = [later["startSec"] - earlier["startSec"] for earlier, later in pairwise(lines)]
    assert [MIN_CHUNK_SEC <= gap_sec <= MAX_CHUNK_SEC for gap_sec in gaps_sec] == [True, True]


async def test_progress_is_published_after_each_chunk(
    colleague_client, partly_transcribed_path, speech_server, run_jobs, open_socket
):
    websocket = await open_socket(colleague_client)
    speech_server.transcripts.extend(["Second.", "Third."])

    await run_jobs()

    *progress_events, state_event = await drain_events(websocket, colleague_client)
    assert [event["progress"] for event in progress_events] == pytest.approx([0.7, 1], abs=0.1)
    assert (state_event["type"], state_event["state"]) == ("meeting.state", "ready")


async def test_killed_worker_resumes_without_duplicate_lines(
    author_client, partly_transcribed_path, speech_server, start_blocked_job, queued_jobs, run_jobs
):
    (await start_blocked_job(queued_jobs.pop())).cancel()
    speech_server.transcripts.extend(["Reply to the killed worker.", "Second.", "Third."])
    speech_server.resume_responses()

    with time_machine.travel(get_current_time() + timedelta(minutes=6)):
        await run_jobs("recordings.requeue_stalled")

    texts = await fetch_transcript_texts(author_client, partly_transcribed_path)
    assert texts == ["First.", "Second.", "Third."]


async def test_job_delivered_twice_stores_its_chunk_once(
    author_client, partly_transcribed_path, speech_server, start_blocked_job, queued_jobs
):
    job = queued_jobs.pop()
    tasks = [await start_blocked_job(job), await start_blocked_job(job)]
    speech_server.transcripts.extend(["Second.", "Second."])

    speech_server.resume_responses()
    await asyncio.gather(*tasks)

    texts = await fetch_transcript_texts(author_client, partly_transcribed_path)
    assert texts == ["First.", "Second."]


async def test_step_that_keeps_killing_workers_fails(
    author_client, partly_transcribed_path, start_blocked_job, queued_jobs, run_jobs
):
    for _ in range(MAX_ATTEMPT_COUNT):
        (await start_blocked_job(queued_jobs[0])).cancel()

    await run_jobs()

    recording = (await author_client.get(partly_transcribed_path)).json()
    assert recording["failure"] == "attempts_exhausted"


async def test_withdrawing_consent_stops_the_remaining_chunks(
    author_client, partly_transcribed_path, speech_server, run_jobs
):
    await set_ai_consent(author_client, has_consent=False)

    await run_jobs()

    assert len(speech_server.transcription_requests) == 1
    assert (await author_client.get(partly_transcribed_path)).json()["state"] == "untranscribed"


async def test_renewed_consent_does_not_revive_a_withdrawn_job(
    author_client, partly_transcribed_path, run_jobs
):
    await set_ai_consent(author_client, has_consent=False)
    await set_ai_consent(author_client)

    await run_jobs()

    assert (await author_client.get(partly_transcribed_path)).json()["state"] == "untranscribed"


async def test_speech_server_error_fails_with_a_reason(
    author_client, partly_transcribed_path, speech_server, run_jobs
):
    speech_server.transcripts.append(HTTPStatus.SERVICE_UNAVAILABLE)

    await run_jobs()

    recording = (await author_client.get(partly_transcribed_path)).json()
    assert (recording["state"], recording["failure"]) == ("failed", "transcription_unavailable")


async def test_retry_continues_from_the_failed_chunk(
    author_client, partly_transcribed_path, speech_server, run_jobs
):
    speech_server.transcripts.extend([HTTPStatus.SERVICE_UNAVAILABLE, "Second.", "Third."])
    await run_jobs()

    await author_client.post(f"{partly_transcribed_path}/transcribe")
    await run_jobs()

    texts = await fetch_transcript_texts(author_client, partly_transcribed_path)
    assert texts == ["First.", "Second.", "Third."]


async def test_audio_is_kept_playable_without_consent(manager_client, speech_server, run_jobs):
    path = await create_recording(manager_client)

    await run_jobs()

    recording = (await manager_client.get(path)).json()
    assert (await manager_client.get(recording["playbackUrl"])).status_code == 200
    assert speech_server.transcription_requests == []


async def test_transcribe_requires_consent(manager_client, run_jobs):
    path = await create_recording(manager_client)
    await run_jobs()

    response = await manager_client.post(f"{path}/transcribe")

    assert (response.status_code, response.json()["code"]) == (403, "ai_consent_required")


async def test_transcribe_runs_once_consent_is_given(manager_client, speech_server, run_jobs):
    path = await create_recording(manager_client)
    await run_jobs()
    await set_ai_consent(manager_client)
    speech_server.transcripts.append("Revenue is 1.5 million. We are hiring.")

    await manager_client.post(f"{path}/transcribe")
    await run_jobs()

    texts = await fetch_transcript_texts(manager_client, path)
    assert texts == ["Revenue is 1.5 million.", "We are hiring."]

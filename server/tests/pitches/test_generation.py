import multiprocessing
from io import BytesIO
from urllib.parse import urljoin
from uuid import UUID

import av
import pytest
from sqlalchemy import update

from dealwave.core.clock import get_current_time
from dealwave.pitches import storyboard
from dealwave.pitches.models import PitchStep, PitchVideo
from dealwave.pitches.runs import (
    HEARTBEAT_TIMEOUT,
    MAX_RUN_COUNT,
    RunSupersededError,
    report_step,
    start_run,
)
from tests.support.consent import set_ai_consent
from tests.support.pitch_worker import run_generation_job
from tests.support.pitches import get_latest_pitch, get_pitch_application, request_pitch
from tests.support.sockets import drain_events


@pytest.fixture
async def pitch_id(founder_client, pitch_application):
    return UUID((await request_pitch(founder_client, pitch_application)).json()["id"])


async def update_pitch(runtime, **columns):
    async with runtime.begin_transaction() as session:
        await session.execute(update(PitchVideo).values(**columns))


async def expire_heartbeat(runtime):
    await update_pitch(runtime, heartbeat_at=get_current_time() - HEARTBEAT_TIMEOUT)


@pytest.fixture
def kill_worker_mid_render(runtime, founder_client, pitch_id):
    async def kill_worker_mid_render():
        context = multiprocessing.get_context("spawn")
        worker = context.Process(target=run_generation_job, args=(runtime.settings, pitch_id))
        worker.start()
        while worker.is_alive() and not (await get_latest_pitch(founder_client))["renderProgress"]:
            worker.join(timeout=0.1)
        worker.kill()
        worker.join()
        assert (await get_latest_pitch(founder_client))["step"] == "render"
        await expire_heartbeat(runtime)

    return kill_worker_mid_render


async def download_segments(client, playlist_url):
    lines = (await client.get(playlist_url)).text.splitlines()
    urls = [urljoin(playlist_url, line) for line in lines if not line.startswith("#")]
    return BytesIO(b"".join([(await client.get(url)).content for url in urls]))


@pytest.mark.usefixtures("pitch_id")
async def test_job_produces_portrait_h264_of_the_reported_duration(founder_client, run_jobs):
    await run_jobs()

    playback = (await get_latest_pitch(founder_client))["playback"]
    with av.open(await download_segments(founder_client, playback["playlistUrl"])) as container:
        [stream] = container.streams.video
        assert (stream.cctx.name, stream.cctx.width, stream.cctx.height) == ("h264", 720, 1280)
        assert stream.average_rate == 30
        assert sum(1 for _ in container.decode(stream)) / 30 == playback["durationSec"]


async def test_unreachable_website_is_reported_on_a_ready_pitch(
    founder_client, pitch_application, run_jobs
):
    await request_pitch(founder_client, pitch_application, website="https://unreachable.example")

    await run_jobs()

    pitch = await get_latest_pitch(founder_client)
    assert (pitch["state"], pitch["isWebsiteUsed"]) == ("ready", False)


@pytest.mark.usefixtures("pitch_id")
async def test_video_shorter_than_ten_seconds_fails(founder_client, run_jobs, monkeypatch):
    monkeypatch.setattr(storyboard, "MIN_PLANNED_DURATION_SEC", 1)

    await run_jobs()

    pitch = await get_latest_pitch(founder_client)
    assert (pitch["state"], pitch["error"]) == ("failed", "invalid_duration")


async def test_pitch_of_a_killed_worker_is_rendered_again(
    founder_client, kill_worker_mid_render, run_jobs
):
    await kill_worker_mid_render()

    await run_jobs("pitches.requeue_stalled")

    assert (await get_latest_pitch(founder_client))["state"] == "ready"


async def test_pitch_killed_on_its_last_run_fails_and_keeps_the_free_attempt(
    runtime, founder_client, kill_worker_mid_render, run_jobs
):
    await update_pitch(runtime, run_count=MAX_RUN_COUNT - 1)
    await kill_worker_mid_render()

    await run_jobs("pitches.requeue_stalled")

    assert (await get_latest_pitch(founder_client))["error"] == "interrupted"
    assert (await get_pitch_application(founder_client))["nextAttempt"] == "free"


@pytest.mark.usefixtures("pitch_id")
async def test_withdrawn_consent_ends_the_job_even_when_given_again(founder_client, run_jobs):
    await set_ai_consent(founder_client, False)
    await set_ai_consent(founder_client)

    await run_jobs()

    assert (await get_latest_pitch(founder_client))["error"] == "consent_withdrawn"


async def test_duplicate_delivery_starts_no_second_run(runtime, pitch_id):
    await start_run(runtime, pitch_id)

    assert await start_run(runtime, pitch_id) is None


async def test_stalled_run_stops_once_another_has_started(runtime, pitch_id):
    stalled_run = await start_run(runtime, pitch_id)
    await expire_heartbeat(runtime)
    await start_run(runtime, pitch_id)

    with pytest.raises(RunSupersededError):
        await report_step(runtime, stalled_run, PitchStep.RENDER)


async def test_step_is_announced_to_the_founder(runtime, founder_client, pitch_id, open_socket):
    websocket = await open_socket(founder_client)

    await report_step(runtime, await start_run(runtime, pitch_id), PitchStep.WEBSITE)

    assert await drain_events(websocket, founder_client) == [
        {"type": "pitch.state", "pitchId": str(pitch_id), "state": "generating"}
    ]

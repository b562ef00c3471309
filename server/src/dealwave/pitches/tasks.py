from datetime import timedelta
from pathlib import Path
from uuid import UUID

import structlog
from anyio import from_thread, to_thread
from sqlalchemy import select

from dealwave.accounts.consent import ConsentRequiredError
from dealwave.core.clock import get_current_time
from dealwave.core.jobs import Job, enqueue_job_per_row
from dealwave.core.runtime import Runtime
from dealwave.media.service import get_file_path
from dealwave.pitches.model_script import write_script
from dealwave.pitches.models import PENDING_STATES, PitchFailure, PitchStep, PitchVideo
from dealwave.pitches.runs import (
    HEARTBEAT_TIMEOUT,
    PitchRun,
    RunSupersededError,
    complete_run,
    fail_run,
    report_step,
    start_run,
)
from dealwave.pitches.service import GENERATION_JOB_NAME
from dealwave.pitches.storyboard import build_storyboard
from dealwave.pitches.video.encoder import measure_duration_sec, render_video
from dealwave.pitches.video.scenes import Scene
from dealwave.pitches.website import WebsiteSummary, fetch_website_summary
from dealwave.scoring.facts import ApplicationFacts

MIN_DURATION_SEC = 10
MAX_DURATION_SEC = 20

logger = structlog.get_logger()


async def render_scenes(runtime: Runtime, run: PitchRun, scenes: list[Scene]) -> Path:
    """Return the output directory."""
    if run.pitch.logo_id is None:
        raise FileNotFoundError(f"the logo of pitch {run.pitch.id} was deleted")

    def report_progress(progress: float) -> None:
        from_thread.run(report_step, runtime, run, PitchStep.RENDER, progress)

    logo_path = get_file_path(runtime.storage, run.pitch.logo_id)
    output_directory = runtime.storage.create_directory(run.playback_id)
    await to_thread.run_sync(render_video, scenes, logo_path, output_directory, report_progress)
    return output_directory


async def execute_run(runtime: Runtime, run: PitchRun) -> None:
    await report_step(runtime, run, PitchStep.WEBSITE)
    website = await fetch_website_summary(runtime.integrations, run.pitch.website)

    await report_step(runtime, run, PitchStep.STORYBOARD)
    facts = ApplicationFacts.model_validate(run.pitch.facts)
    script = await write_script(runtime, run.pitch, facts, website or WebsiteSummary())
    scenes = build_storyboard(facts, script, run.pitch.website)

    output_directory = await render_scenes(runtime, run, scenes)

    await report_step(runtime, run, PitchStep.VERIFY, render_progress=1)
    duration_sec = await to_thread.run_sync(measure_duration_sec, output_directory)
    if not MIN_DURATION_SEC <= duration_sec <= MAX_DURATION_SEC:
        await fail_run(runtime, run, PitchFailure.INVALID_DURATION)
        return
    await complete_run(runtime, run, duration_sec=duration_sec, is_website_used=website is not None)


async def generate_pitch(runtime: Runtime, pitch_id: UUID) -> None:
    run = await start_run(runtime, pitch_id)
    if run is None:
        return
    try:
        await execute_run(runtime, run)
    except RunSupersededError:
        await to_thread.run_sync(runtime.storage.delete_directory, run.playback_id)
    except ConsentRequiredError:
        await fail_run(runtime, run, PitchFailure.CONSENT_WITHDRAWN)
    except Exception:
        # Whatever the cause, the founder gets the attempt back at once.
        logger.exception("pitch generation failed", pitch_id=str(pitch_id))
        await fail_run(runtime, run, PitchFailure.RENDER_FAILED)


async def requeue_stalled_pitches(runtime: Runtime) -> None:
    statement = select(PitchVideo.id.label("pitch_id")).where(
        PitchVideo.state.in_(PENDING_STATES),
        PitchVideo.heartbeat_at < get_current_time() - HEARTBEAT_TIMEOUT,
    )
    await enqueue_job_per_row(runtime, GENERATION_JOB_NAME, statement)


JOBS = [
    Job(GENERATION_JOB_NAME, generate_pitch),
    Job("pitches.requeue_stalled", requeue_stalled_pitches, schedule=timedelta(minutes=1)),
]

from datetime import timedelta

from sqlalchemy import update

from dealwave.core.clock import get_current_time
from dealwave.core.jobs import Job, enqueue_job_per_row
from dealwave.core.runtime import Runtime
from dealwave.recordings.lifecycle import PROCESSING_JOB_NAME
from dealwave.recordings.models import Recording, RecordingState
from dealwave.recordings.processing import process_recording

STALL_TIMEOUT = timedelta(minutes=5)


async def requeue_stalled_recordings(runtime: Runtime) -> None:
    now = get_current_time()
    statement = (
        update(Recording)
        .where(Recording.state == RecordingState.PROCESSING)
        .where(Recording.progressed_at < now - STALL_TIMEOUT)
        .values(progressed_at=now)
        .returning(Recording.id.label("recording_id"))
    )
    await enqueue_job_per_row(runtime, PROCESSING_JOB_NAME, statement)


JOBS = [
    Job(PROCESSING_JOB_NAME, process_recording),
    Job("recordings.requeue_stalled", requeue_stalled_recordings, schedule=timedelta(minutes=1)),
]

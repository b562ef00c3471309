from datetime import timedelta

from sqlalchemy import update

from dealwave.core.clock import get_current_time
from dealwave.core.jobs import Job, enqueue_job
from dealwave.core.runtime import Runtime
from dealwave.recordings.lifecycle import PROCESSING_JOB_NAME
from dealwave.recordings.models import Recording, RecordingState
from dealwave.recordings.processing import process_recording

STALL_TIMEOUT = timedelta(minutes=5)


async def requeue_stalled_recordings(runtime: Runtime) -> None:
    now = get_current_time()
    async with runtime.begin_transaction() as session:
        recording_ids = await session.scalars(
            update(Recording)
            .where(Recording.state == RecordingState.PROCESSING)
            .where(Recording.progressed_at < now - STALL_TIMEOUT)
            .values(progressed_at=now)
            .returning(Recording.id)
        )
        for recording_id in recording_ids:
            enqueue_job(session, PROCESSING_JOB_NAME, recording_id=recording_id)


JOBS = [
    Job(PROCESSING_JOB_NAME, process_recording),
    Job("recordings.requeue_stalled", requeue_stalled_recordings, schedule=timedelta(minutes=1)),
]

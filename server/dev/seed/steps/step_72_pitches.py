"""Queues pitches, which the worker renders and publishes after start-up."""

from dealwave.accounts.service import create_founder_user, find_user_by_email
from dealwave.core.clock import get_current_time
from dealwave.core.jobs import enqueue_job
from dealwave.core.runtime import Runtime
from dealwave.pitches.schemas import PitchCreate
from dealwave.pitches.service import request_pitch
from dev.seed.context import get_seeded_application
from dev.seed.datasets import load_startups, read_dataset
from dev.seed.pitch_publication import PUBLICATION_JOB_NAME


async def run_step(runtime: Runtime) -> None:
    startups_by_name = {startup.name: startup for startup in load_startups()}
    for name in read_dataset("feed")["pitches"]:
        startup = startups_by_name[name]
        email = startup.founder_email
        async with runtime.begin_transaction() as session:
            founder = await find_user_by_email(session, email=email)
            if founder is None:
                founder = await create_founder_user(session, email=email, name=startup.team[0].name)
            founder.ai_consent_at = get_current_time()
            application = await get_seeded_application(session, name)
            request = PitchCreate(application_id=application.id, website=startup.domain)
            pitch = await request_pitch(session, user=founder, request=request)
            enqueue_job(
                session,
                PUBLICATION_JOB_NAME,
                user_id=founder.id,
                pitch_id=pitch.id,
                application_id=application.id,
            )

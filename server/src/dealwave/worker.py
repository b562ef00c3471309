"""The Celery application that runs every feature's jobs and schedules."""

import asyncio
from functools import cache

from celery import Celery

from dealwave.core.broker import JobMessage, create_celery
from dealwave.core.integrations import Integrations
from dealwave.core.jobs import Job, load_jobs, run_job
from dealwave.core.runtime import Runtime
from dealwave.core.settings import Settings


def create_worker(settings: Settings, integrations: Integrations) -> Celery:
    celery = create_celery(settings)

    # First called by a task, so each forked process gets its own event loop and connections.
    @cache
    def get_process_context() -> tuple[asyncio.Runner, Runtime]:
        return asyncio.Runner(), Runtime(settings, integrations)

    def register_job(job: Job) -> None:
        @celery.task(name=job.name, shared=False)
        def run_task(**arguments: object) -> None:
            runner, runtime = get_process_context()
            runner.run(run_job(runtime, JobMessage(job.name, arguments)))

    jobs = load_jobs().values()
    for job in jobs:
        register_job(job)
    celery.conf.beat_schedule = {
        job.name: {"task": job.name, "schedule": job.schedule} for job in jobs if job.schedule
    }
    return celery

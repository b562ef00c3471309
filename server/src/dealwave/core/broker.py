"""Celery configuration, shared by the processes that send jobs and the workers that run them."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from functools import partial

from anyio import to_thread
from celery import Celery

from dealwave.core.models import JsonObject
from dealwave.core.settings import Settings

REDIS_TIMEOUT_SEC = 2
# Frees a worker process whose job hangs; the job's row then counts a failed attempt.
JOB_TIMEOUT_SEC = 30 * 60
DEDICATED_QUEUES = ("mail", "agent", "media")


@dataclass(frozen=True)
class JobMessage:
    name: str
    arguments: JsonObject


JobSender = Callable[[JobMessage], Awaitable[None]]


def create_celery(settings: Settings) -> Celery:
    """A job named `<queue>.<action>` runs on that dedicated queue; any other on `default`."""
    celery = Celery("dealwave", broker=settings.redis_url)
    celery.conf.update(
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_namespace}:",
            "socket_connect_timeout": REDIS_TIMEOUT_SEC,
        },
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        task_default_queue="default",
        task_queues={
            queue: {"exchange": queue, "routing_key": queue}
            for queue in ("default", *DEDICATED_QUEUES)
        },
        task_routes={f"{queue}.*": {"queue": queue} for queue in DEDICATED_QUEUES},
        task_acks_late=True,
        task_time_limit=JOB_TIMEOUT_SEC,
        task_ignore_result=True,
        worker_prefetch_multiplier=1,
        worker_enable_remote_control=False,
        worker_hijack_root_logger=False,
    )
    return celery


def create_celery_sender(settings: Settings) -> JobSender:
    celery = create_celery(settings)

    async def send_job(job: JobMessage) -> None:
        await to_thread.run_sync(partial(celery.send_task, job.name, kwargs=job.arguments))

    return send_job

"""Background jobs. A feature lists its `Job` definitions as `JOBS` in its `tasks` module."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta
from functools import cache

from celery.schedules import crontab
from pydantic import ConfigDict, validate_call
from pydantic_core import to_jsonable_python
from sqlalchemy import Executable

from dealwave.core.broker import JobMessage
from dealwave.core.database import DatabaseSession
from dealwave.core.features import import_feature_modules
from dealwave.core.runtime import Runtime


@dataclass(frozen=True)
class Job:
    """`handler` is called as `handler(runtime, **arguments)`; beat enqueues it on `schedule`."""

    name: str
    handler: Callable[..., Awaitable[None]]
    schedule: timedelta | crontab | None = None


def enqueue_job(session: DatabaseSession, name: str, /, **arguments: object) -> None:
    """Send the job to its queue after `session` commits."""
    session.pending_jobs.append(JobMessage(name, to_jsonable_python(arguments)))


async def enqueue_job_per_row(runtime: Runtime, name: str, statement: Executable) -> None:
    """The column labels of `statement` name the job's arguments."""
    async with runtime.begin_transaction() as session:
        for row in await session.execute(statement):
            enqueue_job(session, name, **row._asdict())


@cache
def load_jobs() -> dict[str, Job]:
    return {job.name: job for module in import_feature_modules("tasks") for job in module.JOBS}


async def run_job(runtime: Runtime, message: JobMessage) -> None:
    """Call the job's handler with `message.arguments` converted to the annotated types."""
    with_validation = validate_call(config=ConfigDict(arbitrary_types_allowed=True))
    await with_validation(load_jobs()[message.name].handler)(runtime, **message.arguments)

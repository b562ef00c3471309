"""Starting an attempt, stopping it when the user does, and recording how it failed."""

import asyncio
from datetime import timedelta
from uuid import UUID

import structlog

from dealwave.accounts.consent import ConsentRequiredError
from dealwave.agent.execution.pipeline import Answer, answer_prompt, store_answer
from dealwave.agent.execution.progress import RunEndedError, RunProgress
from dealwave.agent.models import ACTIVE_STATES, Run, RunState
from dealwave.core.clock import get_current_time
from dealwave.core.errors import ServiceError
from dealwave.core.runtime import Runtime
from dealwave.llm.errors import ModelError

MAX_ATTEMPT_COUNT = 2
HEARTBEAT_INTERVAL_SEC = 0.5
HEARTBEAT_TIMEOUT = timedelta(minutes=2)

logger = structlog.get_logger()


async def start_attempt(runtime: Runtime, run_id: UUID) -> RunProgress | None:
    """Return None when the run has ended or another worker is executing it."""
    async with runtime.begin_transaction() as session:
        run = await session.get(Run, run_id, with_for_update=True)
        if run is None or run.state not in ACTIVE_STATES:
            return None
        if run.attempt_count > 0 and run.heartbeat_at > get_current_time() - HEARTBEAT_TIMEOUT:
            return None
        run.attempt_count += 1
        run.heartbeat_at = get_current_time()
        run.threads = []
    return RunProgress(runtime, run.id, run.user_id, run.attempt_count)


async def monitor_work(progress: RunProgress, work: asyncio.Task[Answer]) -> None:
    """Raise on Stop or withdrawn consent, which interrupts even a pending model request."""
    while True:
        await asyncio.wait([work], timeout=HEARTBEAT_INTERVAL_SEC)
        if work.done():
            return
        await progress.renew_heartbeat()


async def record_failure(progress: RunProgress, error: BaseException) -> None:
    match error:
        case BaseExceptionGroup():
            await record_failure(progress, error.exceptions[0])
        case RunEndedError():
            pass
        case ConsentRequiredError():
            await progress.abort_run(RunState.CANCELLED, error.code)
        case ModelError():
            logger.warning("model request failed", failure=error.failure)
            await progress.abort_run(RunState.FAILED, error.failure)
        case ServiceError():
            await progress.abort_run(RunState.FAILED, error.code)
        case _:
            logger.error("agent run failed", run_id=str(progress.run_id), exc_info=error)
            await progress.abort_run(RunState.FAILED, "unknown")


async def execute_run(runtime: Runtime, run_id: UUID) -> None:
    progress = await start_attempt(runtime, run_id)
    if progress is None:
        return
    if progress.attempt_count > MAX_ATTEMPT_COUNT:
        await progress.abort_run(RunState.FAILED, "unknown")
        return
    try:
        async with asyncio.TaskGroup() as group:
            work = group.create_task(answer_prompt(progress))
            await monitor_work(progress, work)
        await store_answer(progress, work.result())
    except Exception as error:
        await record_failure(progress, error)

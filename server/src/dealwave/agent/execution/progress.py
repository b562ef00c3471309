"""A worker's writes to its run. Each one first checks that the run may continue."""

from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from dataclasses import dataclass
from uuid import UUID

from dealwave.accounts.consent import require_ai_consent
from dealwave.agent.models import ACTIVE_STATES, Run, RunState
from dealwave.agent.runs.publishing import end_run, publish_run
from dealwave.agent.schemas import AgentThread
from dealwave.core.clock import get_current_time
from dealwave.core.database import DatabaseSession
from dealwave.core.runtime import Runtime


class RunEndedError(Exception):
    """The run was cancelled, deleted or taken over by a later attempt."""


@dataclass(frozen=True)
class RunProgress:
    runtime: Runtime
    run_id: UUID
    user_id: UUID
    attempt_count: int

    async def lock_own_run(self, session: DatabaseSession) -> Run | None:
        run = await session.get(Run, self.run_id, with_for_update=True)
        is_own = run and run.state in ACTIVE_STATES and run.attempt_count == self.attempt_count
        return run if is_own else None

    @asynccontextmanager
    async def begin_update(self) -> AsyncIterator[tuple[DatabaseSession, Run]]:
        """Raise `RunEndedError` or `ConsentRequiredError` when the work must stop."""
        async with self.runtime.begin_transaction() as session:
            run = await self.lock_own_run(session)
            if run is None:
                raise RunEndedError(f"run {self.run_id} is no longer active")
            await require_ai_consent(session, user_id=run.user_id, requested_at=run.created_at)
            run.heartbeat_at = get_current_time()
            yield session, run

    async def renew_heartbeat(self) -> None:
        async with self.begin_update():
            pass

    async def set_prompt(self, prompt: str) -> None:
        async with self.begin_update() as (session, run):
            run.prompt = prompt
            await publish_run(session, run)

    async def add_threads(self, threads: Sequence[AgentThread]) -> None:
        async with self.begin_update() as (session, run):
            run.state = RunState.RUNNING
            run.threads = [*run.threads, *(thread.model_dump(mode="json") for thread in threads)]
            await publish_run(session, run)

    async def complete_step(self, thread_id: UUID, outcome: str | None = None) -> None:
        """Mark the thread's first open step as done, and append `outcome` to its text."""
        async with self.begin_update() as (session, run):
            threads = [AgentThread.model_validate(thread) for thread in run.threads]
            thread = next(thread for thread in threads if thread.id == thread_id)
            step = next(step for step in thread.steps if not step.done)
            step.done = True
            step.text += f": {outcome}" if outcome else ""
            thread.progress = sum(step.done for step in thread.steps) / len(thread.steps)
            run.threads = [thread.model_dump(mode="json") for thread in threads]
            await publish_run(session, run)

    async def abort_run(self, state: RunState, error_code: str) -> None:
        async with self.runtime.begin_transaction() as session:
            if run := await self.lock_own_run(session):
                run.error_code = error_code
                await end_run(session, run, state)

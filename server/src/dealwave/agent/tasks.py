from datetime import timedelta

from sqlalchemy import delete, select, update

from dealwave.accounts.models import User
from dealwave.agent.execution.supervision import HEARTBEAT_TIMEOUT, execute_run
from dealwave.agent.models import (
    ACTIVE_STATES,
    PROPOSAL_LIFETIME,
    Action,
    ActionStatus,
    Conversation,
    Run,
)
from dealwave.core.clock import get_current_time
from dealwave.core.jobs import Job, enqueue_job_per_row
from dealwave.core.runtime import Runtime


async def requeue_runs(runtime: Runtime) -> None:
    statement = select(Run.id.label("run_id")).where(
        Run.state.in_(ACTIVE_STATES), Run.heartbeat_at < get_current_time() - HEARTBEAT_TIMEOUT
    )
    await enqueue_job_per_row(runtime, "agent.execute_run", statement)


async def reject_expired_actions(runtime: Runtime) -> None:
    statement = update(Action).where(
        Action.status == ActionStatus.PENDING,
        Action.created_at <= get_current_time() - PROPOSAL_LIFETIME,
    )
    async with runtime.begin_transaction() as session:
        await session.execute(statement.values(status=ActionStatus.REJECTED))


async def delete_removed_users_history(runtime: Runtime) -> None:
    removed_user_ids = select(User.id).where(User.removed_at.is_not(None))
    async with runtime.begin_transaction() as session:
        await session.execute(
            delete(Conversation).where(Conversation.user_id.in_(removed_user_ids))
        )


JOBS = [
    Job("agent.execute_run", execute_run),
    Job("agent.requeue_runs", requeue_runs, schedule=timedelta(minutes=1)),
    Job("agent.reject_expired_actions", reject_expired_actions, schedule=timedelta(minutes=10)),
    Job("agent.delete_history", delete_removed_users_history, schedule=timedelta(hours=1)),
]

from datetime import timedelta

from dealwave.core.jobs import Job
from dealwave.core.runtime import Runtime
from dealwave.founder.status import reveal_stage, select_applications_due_for_reveal

REVEAL_INTERVAL = timedelta(seconds=10)
REVEAL_BATCH_SIZE = 200


async def reveal_due_stages(runtime: Runtime) -> None:
    # A locked row is being moved or edited; the next run evaluates it again.
    statement = (
        select_applications_due_for_reveal()
        .limit(REVEAL_BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    )
    async with runtime.begin_transaction() as session:
        for application in await session.scalars(statement):
            await reveal_stage(session, application)


JOBS = [Job("founder.reveal_due_stages", reveal_due_stages, schedule=REVEAL_INTERVAL)]

from datetime import timedelta

import pytest
from sqlalchemy import update

from dealwave.applications.models import Application


@pytest.fixture
def reveal_stages(runtime, run_jobs):
    """Backdate the stage changes and run the job. Advancing the clock would expire the tokens."""

    async def reveal_stages(**elapsed_time):
        changed_at = Application.stage_changed_at - timedelta(**elapsed_time)
        async with runtime.begin_transaction() as session:
            await session.execute(update(Application).values(stage_changed_at=changed_at))
        await run_jobs("founder.reveal_due_stages")

    return reveal_stages

from datetime import timedelta

from sqlalchemy import delete

from dealwave.core.clock import get_current_time
from dealwave.core.jobs import Job
from dealwave.core.runtime import Runtime
from dealwave.intake.models import FormDraft

# Shorter than the lifetime of unclaimed files, so that no draft outlives its attachments.
DRAFT_LIFETIME = timedelta(days=6)


async def delete_expired_drafts(runtime: Runtime) -> None:
    cutoff = get_current_time() - DRAFT_LIFETIME
    async with runtime.begin_transaction() as session:
        await session.execute(delete(FormDraft).where(FormDraft.created_at < cutoff))


JOBS = [Job("intake.delete_expired_drafts", delete_expired_drafts, schedule=timedelta(hours=1))]

from datetime import timedelta

from sqlalchemy import select

from dealwave.core.clock import get_current_time
from dealwave.core.jobs import Job
from dealwave.core.runtime import Runtime
from dealwave.media.models import StoredFile
from dealwave.media.service import delete_files

UNCLAIMED_FILE_LIFETIME = timedelta(days=7)
DELETION_BATCH_SIZE = 1000


async def delete_unclaimed_files(runtime: Runtime) -> None:
    cutoff = get_current_time() - UNCLAIMED_FILE_LIFETIME
    async with runtime.begin_transaction() as session:
        file_ids = await session.scalars(
            select(StoredFile.id)
            .where(~StoredFile.is_claimed, StoredFile.created_at < cutoff)
            .limit(DELETION_BATCH_SIZE)
            .with_for_update(skip_locked=True)
        )
        await delete_files(session, file_ids=file_ids.all())


JOBS = [Job("files.delete_unclaimed", delete_unclaimed_files, schedule=timedelta(hours=1))]

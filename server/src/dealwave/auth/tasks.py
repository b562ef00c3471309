from datetime import timedelta

from sqlalchemy import delete

from dealwave.auth.codes import CODE_LIFETIME_MIN
from dealwave.auth.models import DeviceSession, EmailCode
from dealwave.auth.sessions import SESSION_IDLE_TIMEOUT
from dealwave.core.clock import get_current_time
from dealwave.core.jobs import Job
from dealwave.core.runtime import Runtime


async def delete_expired_credentials(runtime: Runtime) -> None:
    code_cutoff = get_current_time() - timedelta(minutes=CODE_LIFETIME_MIN)
    idle_cutoff = get_current_time() - SESSION_IDLE_TIMEOUT
    async with runtime.begin_transaction() as session:
        await session.execute(delete(EmailCode).where(EmailCode.created_at < code_cutoff))
        await session.execute(delete(DeviceSession).where(DeviceSession.refreshed_at < idle_cutoff))


JOBS = [
    Job("auth.delete_expired_credentials", delete_expired_credentials, schedule=timedelta(hours=1))
]

from datetime import timedelta

from dealwave.core.jobs import Job
from dealwave.core.runtime import Runtime
from dealwave.meetings.reminders import send_due_reminders


async def send_reminders(runtime: Runtime) -> None:
    async with runtime.begin_transaction() as session:
        await send_due_reminders(session)


JOBS = [Job("meetings.send_reminders", send_reminders, schedule=timedelta(seconds=30))]

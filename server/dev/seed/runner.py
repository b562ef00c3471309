"""Runs `run_step(runtime)` of each module in `steps/`, in name order, through the real services."""

import pkgutil
from contextlib import aclosing
from datetime import timedelta
from importlib import import_module

import typer
from sqlalchemy import delete, select, update

from dealwave.accounts.models import Fund
from dealwave.core.clock import get_current_time
from dealwave.core.runtime import Runtime
from dealwave.core.settings import Settings
from dealwave.mail.models import OutgoingEmail
from dealwave.notifications.models import EmailPolicy, Notification
from dev.seed import steps
from dev.stand_ins.internet import DEV_INTEGRATIONS

UNREAD_PERIOD = timedelta(days=2)


async def discard_seeded_email(runtime: Runtime) -> None:
    async with runtime.begin_transaction() as session:
        await session.execute(delete(OutgoingEmail))
        await session.execute(update(Notification).values(email_policy=EmailPolicy.NONE))


async def mark_old_notifications_read(runtime: Runtime) -> None:
    cutoff = get_current_time() - UNREAD_PERIOD
    statement = update(Notification).where(Notification.created_at < cutoff).values(read_at=cutoff)
    async with runtime.begin_transaction() as session:
        await session.execute(statement)


async def seed_empty_database(settings: Settings) -> None:
    async with aclosing(Runtime(settings, DEV_INTEGRATIONS)) as runtime:
        async with runtime.begin_transaction() as session:
            if await session.scalar(select(Fund.id).limit(1)):
                return
        typer.echo("Seeding the development database...")
        for module in pkgutil.iter_modules(steps.__path__, prefix=f"{steps.__name__}."):
            await import_module(module.name).run_step(runtime)
        await discard_seeded_email(runtime)
        await mark_old_notifications_read(runtime)

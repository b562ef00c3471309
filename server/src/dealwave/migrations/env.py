import asyncio

from alembic import context
from sqlalchemy import Connection, NullPool
from sqlalchemy.ext.asyncio import create_async_engine

from dealwave.core.command_runner import load_settings
from dealwave.core.database import build_asyncpg_url
from dealwave.core.features import import_feature_modules
from dealwave.core.models import Base


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_migrate() -> None:
    database_url = context.config.attributes.get("database_url") or load_settings().database_url
    engine = create_async_engine(build_asyncpg_url(database_url), poolclass=NullPool)
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)


import_feature_modules("models")
asyncio.run(connect_and_migrate())

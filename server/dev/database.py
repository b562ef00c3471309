"""Creation of development and test databases on the server at DATABASE_URL."""

import asyncio

from sqlalchemy import NullPool, text
from sqlalchemy.ext.asyncio import create_async_engine

from dealwave.core.database import build_asyncpg_url
from dealwave.core.migrate import migrate_database


async def create_database(database_url: str, *, drop_existing: bool) -> None:
    url = build_asyncpg_url(database_url)
    engine = create_async_engine(
        url.set(database="postgres"), poolclass=NullPool, isolation_level="AUTOCOMMIT"
    )
    quoted_name = engine.dialect.identifier_preparer.quote(str(url.database))
    async with engine.connect() as connection:
        if drop_existing:
            await connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)")
        statement = text("SELECT true FROM pg_database WHERE datname = :name")
        if not await connection.scalar(statement, {"name": url.database}):
            await connection.exec_driver_sql(
                f"CREATE DATABASE {quoted_name} TEMPLATE template0 ENCODING 'UTF8'"
            )


def prepare_database(database_url: str, *, drop_existing: bool) -> None:
    asyncio.run(create_database(database_url, drop_existing=drop_existing))
    migrate_database(database_url)

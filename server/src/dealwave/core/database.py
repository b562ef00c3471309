"""The database engine and the session type that services receive."""

from uuid import UUID

from pydantic_core import from_json
from sqlalchemy import URL, insert, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine

from dealwave.core.broker import JobMessage
from dealwave.core.models import Base, ColumnValues
from dealwave.core.settings import Settings
from dealwave.core.storage import MediaStorage


class DatabaseSession(AsyncSession):
    """One transaction, with the side effects that are applied only after it commits."""

    def __init__(self, engine: AsyncEngine, *, settings: Settings, storage: MediaStorage) -> None:
        super().__init__(engine, expire_on_commit=False)
        self.settings = settings
        self.storage = storage
        self.pending_events: list[tuple[str, str]] = []
        self.pending_jobs: list[JobMessage] = []
        self.pending_media_deletions: list[UUID] = []


async def insert_rows(
    session: DatabaseSession, model: type[Base], rows: list[ColumnValues]
) -> None:
    """Insert `rows`, which all have the same keys, in one round trip."""
    # With an empty list, SQLAlchemy inserts one row of defaults.
    if rows:
        await session.execute(insert(model).execution_options(dml_strategy="raw"), rows)


def build_asyncpg_url(database_url: str) -> URL:
    """Convert a libpq-style `database_url`; asyncpg names the `sslmode` parameter `ssl`."""
    url = make_url(database_url)
    query = {"ssl" if key == "sslmode" else key: value for key, value in url.query.items()}
    return url.set(drivername="postgresql+asyncpg", query=query)


def create_database_engine(settings: Settings) -> AsyncEngine:
    return create_async_engine(
        build_asyncpg_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        hide_parameters=True,
        json_deserializer=from_json,
    )

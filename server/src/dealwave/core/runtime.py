"""The connections of one process (API, worker or CLI) and its transaction boundary."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import structlog
from anyio import to_thread
from kombu.exceptions import OperationalError
from redis import RedisError
from redis.asyncio import Redis

from dealwave.core.broker import REDIS_TIMEOUT_SEC
from dealwave.core.database import DatabaseSession, create_database_engine
from dealwave.core.features import import_feature_modules
from dealwave.core.integrations import Integrations
from dealwave.core.rate_limits import RateLimiter
from dealwave.core.settings import Settings
from dealwave.core.storage import MediaStorage

logger = structlog.get_logger()


class Runtime:
    def __init__(self, settings: Settings, integrations: Integrations) -> None:
        # Foreign keys name their tables as strings, so every model must be registered.
        import_feature_modules("models")
        self.settings = settings
        self.integrations = integrations
        self.engine = create_database_engine(settings)
        # The pool lets a new request overtake waiting ones; this semaphore serves them in order.
        self.request_slots = asyncio.Semaphore(settings.database_pool_size)
        self.redis: Redis = Redis.from_url(
            settings.redis_url,
            decode_responses=True,
            socket_connect_timeout=REDIS_TIMEOUT_SEC,
            socket_timeout=REDIS_TIMEOUT_SEC,
        )
        self.storage = MediaStorage(settings.media_directory)
        self.rate_limiter = RateLimiter(self.redis, settings.redis_namespace)
        self.send_job = integrations.create_job_sender(settings)

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[DatabaseSession]:
        """Commit when the block ends, then apply the side effects collected on the session."""
        session = DatabaseSession(self.engine, settings=self.settings, storage=self.storage)
        async with session:
            yield session
            await session.commit()
        await self._apply_side_effects(session)

    async def _apply_side_effects(self, session: DatabaseSession) -> None:
        for directory_id in session.pending_media_deletions:
            await to_thread.run_sync(self.storage.delete_directory, directory_id)
        try:
            for channel, payload in session.pending_events:
                await self.redis.publish(f"{self.settings.redis_namespace}:{channel}", payload)
            for job in session.pending_jobs:
                await self.send_job(job)
        except (RedisError, OperationalError):
            # The write is committed: clients refetch on reconnect and beat re-enqueues jobs.
            logger.exception("publishing events and jobs to Redis failed")

    async def aclose(self) -> None:
        await self.redis.aclose()
        await self.engine.dispose()

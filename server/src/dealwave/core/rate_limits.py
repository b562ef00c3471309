"""Request counters in Redis, shared by all API processes."""

from limits import RateLimitItem
from limits.aio.storage import RedisStorage
from limits.aio.strategies import MovingWindowRateLimiter
from redis.asyncio import Redis

from dealwave.core.errors import RateLimitError


class RateLimiter:
    def __init__(self, redis: Redis, namespace: str) -> None:
        storage = RedisStorage(
            "async+redis://",
            implementation="redispy",
            key_prefix=f"{namespace}:limits",
            # A documented option that the library's annotations omit.
            connection_pool=redis.connection_pool,  # type: ignore[arg-type]
        )
        self.strategy = MovingWindowRateLimiter(storage)

    async def count_attempt(self, limit: RateLimitItem, key: str) -> None:
        """Raise `RateLimitError`, with `limit.namespace` as its code, once `key` is over it."""
        if not await self.strategy.hit(limit, key):
            raise RateLimitError(f"rate limit of {limit} exceeded", code=limit.namespace)

    async def reset_attempts(self, limit: RateLimitItem, key: str) -> None:
        await self.strategy.clear(limit, key)

"""Request counters in Redis, shared by all API processes."""

from limits import RateLimitItem
from limits.aio.storage import RedisStorage
from limits.aio.strategies import MovingWindowRateLimiter

from dealwave.core.errors import RateLimitError
from dealwave.core.settings import Settings


class RateLimiter:
    def __init__(self, settings: Settings) -> None:
        storage = RedisStorage(
            f"async+{settings.redis_url}",
            implementation="redispy",
            key_prefix=f"{settings.redis_namespace}:limits",
        )
        self.strategy = MovingWindowRateLimiter(storage)

    async def count_attempt(self, limit: RateLimitItem, key: str) -> None:
        """Raise `RateLimitError`, with `limit.namespace` as its code, once `key` is over it."""
        if not await self.strategy.hit(limit, key):
            raise RateLimitError(f"rate limit of {limit} exceeded", code=limit.namespace)

    async def reset_attempts(self, limit: RateLimitItem, key: str) -> None:
        await self.strategy.clear(limit, key)

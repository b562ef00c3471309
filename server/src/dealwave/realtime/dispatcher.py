"""One Redis subscription per API process, fanned out to that process's sockets."""

import asyncio
from collections import defaultdict
from collections.abc import Iterator, Sequence
from contextlib import contextmanager, suppress

import anyio
import structlog
from anyio.streams.memory import MemoryObjectReceiveStream, MemoryObjectSendStream
from redis import RedisError
from redis.asyncio import Redis

from dealwave.core.events import CHANNEL_PREFIX
from dealwave.core.runtime import Runtime

MAX_BUFFERED_EVENT_COUNT = 1000
RECONNECT_DELAY_SEC = 1

logger = structlog.get_logger()


class EventDispatcher:
    """A subscriber's stream ends when it may have missed an event; its client then refetches."""

    def __init__(self, runtime: Runtime) -> None:
        self.settings = runtime.settings
        self.is_connected = asyncio.Event()
        self.streams_by_channel: dict[str, set[MemoryObjectSendStream[str]]] = defaultdict(set)
        self.listener_task = asyncio.create_task(self._listen_with_reconnects())

    @contextmanager
    def subscribe_to(self, channels: Sequence[str]) -> Iterator[MemoryObjectReceiveStream[str]]:
        sender, receiver = anyio.create_memory_object_stream[str](MAX_BUFFERED_EVENT_COUNT)
        for channel in channels:
            self.streams_by_channel[channel].add(sender)
        try:
            with sender, receiver:
                yield receiver
        finally:
            for channel in channels:
                self.streams_by_channel[channel].discard(sender)
                if not self.streams_by_channel[channel]:
                    del self.streams_by_channel[channel]

    async def _listen_with_reconnects(self) -> None:
        while True:
            try:
                await self._listen_for_events()
            except RedisError as error:
                logger.warning("Redis subscription lost", error=repr(error))
            self.is_connected.clear()
            for streams in self.streams_by_channel.values():
                for stream in streams:
                    stream.close()
            await asyncio.sleep(RECONNECT_DELAY_SEC)

    async def _listen_for_events(self) -> None:
        namespace_prefix = f"{self.settings.redis_namespace}:"
        redis = Redis.from_url(
            self.settings.redis_url,
            decode_responses=True,
            socket_timeout=None,
            socket_keepalive=True,
        )
        async with redis, redis.pubsub() as pubsub:
            await pubsub.psubscribe(f"{namespace_prefix}{CHANNEL_PREFIX}:*")
            async for message in pubsub.listen():
                if message["type"] == "pmessage":
                    channel = message["channel"].removeprefix(namespace_prefix)
                    self._dispatch_event(channel, message["data"])
                elif self.is_connected.is_set():
                    # A second confirmation means that the client library reconnected by itself.
                    return
                else:
                    self.is_connected.set()

    def _dispatch_event(self, channel: str, payload: str) -> None:
        for stream in self.streams_by_channel.get(channel, ()):
            try:
                stream.send_nowait(payload)
            except (anyio.WouldBlock, anyio.ClosedResourceError):
                stream.close()

    async def aclose(self) -> None:
        self.listener_task.cancel()
        with suppress(asyncio.CancelledError):
            await self.listener_task

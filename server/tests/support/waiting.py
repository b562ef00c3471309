import asyncio

TIMEOUT_SEC = 15
POLL_INTERVAL_SEC = 0.01


async def wait_until(condition):
    async with asyncio.timeout(TIMEOUT_SEC):
        while not condition():  # noqa: ASYNC110 (the condition has no event to wait on)
            await asyncio.sleep(POLL_INTERVAL_SEC)

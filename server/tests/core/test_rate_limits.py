from contextlib import aclosing

from dealwave.core.runtime import Runtime


async def test_redis_url_needs_no_port(runtime):
    settings = runtime.settings.model_copy(update={"redis_url": "redis://localhost"})

    async with aclosing(Runtime(settings, runtime.integrations)) as portless_runtime:
        assert portless_runtime.redis.get_connection_kwargs()["host"] == "localhost"

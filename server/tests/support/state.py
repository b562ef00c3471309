"""Resetting the database and Redis."""

from dealwave.core.features import import_feature_modules
from dealwave.core.models import Base

import_feature_modules("models")
DELETE_ALL_ROWS = "".join(
    f'DELETE FROM "{table}";' for table in reversed(Base.metadata.sorted_tables)
)


async def execute_statements(runtime, statements):
    """Run `statements` in one round trip."""
    async with runtime.engine.begin() as connection:
        await connection.exec_driver_sql(f"DO $$ BEGIN {statements} END $$")


async def clear_redis(runtime):
    for key in await runtime.redis.keys(f"{runtime.settings.redis_namespace}:*"):
        await runtime.redis.delete(key)

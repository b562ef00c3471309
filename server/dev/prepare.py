"""Check the services, then create, migrate and seed the development database."""

import asyncio
import shutil

import typer
from asyncpg import PostgresError
from redis import Redis, RedisError
from sqlalchemy.exc import DBAPIError

from dealwave.core.command_runner import exit_with_error
from dealwave.core.settings import Settings
from dev.database import prepare_database
from dev.seed.runner import seed_empty_database
from dev.settings import load_dev_settings

DATABASE_REMEDY_BY_SQLSTATE = {
    "28000": "Create the role (`sudo -u postgres createuser --createdb $USER`) or name another.",
    "28P01": "Correct the user name and password in it.",
    "42501": "Give its role the CREATEDB right, or name an existing database that the role owns.",
}
UNREACHABLE_REMEDY = "Start the server, or set the variable to its address in .env."


def prepare_redis(settings: Settings, *, reset: bool) -> None:
    try:
        with Redis.from_url(settings.redis_url) as redis:
            redis.ping()
            if reset:
                for key in redis.scan_iter(f"{settings.redis_namespace}:*"):
                    redis.delete(key)
    except RedisError as error:
        exit_with_error(f"REDIS_URL: {error} {UNREACHABLE_REMEDY}")


def prepare_postgres(settings: Settings, *, reset: bool) -> None:
    try:
        prepare_database(settings.database_url, drop_existing=reset)
    except OSError:
        exit_with_error(f"DATABASE_URL: PostgreSQL is unreachable. {UNREACHABLE_REMEDY}")
    except (PostgresError, DBAPIError) as error:
        cause = error.orig if isinstance(error, DBAPIError) else error
        remedy = DATABASE_REMEDY_BY_SQLSTATE.get(getattr(cause, "sqlstate", ""), "")
        exit_with_error(f"DATABASE_URL: {cause}. {remedy}")


def main(reset: bool = False, seed: bool = True) -> None:
    settings = load_dev_settings()
    prepare_redis(settings, reset=reset)
    prepare_postgres(settings, reset=reset)
    if reset:
        shutil.rmtree(settings.media_directory, ignore_errors=True)
    if seed:
        asyncio.run(seed_empty_database(settings))


if __name__ == "__main__":
    typer.run(main)

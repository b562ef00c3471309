"""Settings, runtime and one-line error reports for CLI commands."""

import asyncio
from collections.abc import Awaitable, Callable, Iterator
from contextlib import aclosing, contextmanager
from socket import gaierror
from typing import NoReturn, TypeVar

import typer
from asyncpg import PostgresError
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError

from dealwave.core.error_handlers import get_field_messages
from dealwave.core.errors import ServiceError
from dealwave.core.integrations import Integrations
from dealwave.core.runtime import Runtime
from dealwave.core.settings import Settings

ResultT = TypeVar("ResultT")


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Error: {message}", err=True)
    raise SystemExit(1)


def format_field_messages(messages: dict[str, str]) -> str:
    return "; ".join(f"{field}: {message}" for field, message in messages.items())


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        messages = get_field_messages(error.errors())
        exit_with_error(format_field_messages({key.upper(): messages[key] for key in messages}))


@contextmanager
def report_errors() -> Iterator[None]:
    try:
        yield
    except ServiceError as error:
        exit_with_error(format_field_messages(error.fields) if error.fields else error.message)
    except ValidationError as error:
        exit_with_error(format_field_messages(get_field_messages(error.errors())))
    except DBAPIError as error:
        exit_with_error(f"the database at DATABASE_URL reported: {error.orig}")
    except (ConnectionError, gaierror, PostgresError) as error:
        exit_with_error(f"cannot connect to the database at DATABASE_URL: {error}")


def run_command(action: Callable[[Runtime], Awaitable[ResultT]]) -> ResultT:
    async def run_with_runtime(settings: Settings) -> ResultT:
        async with aclosing(Runtime(settings, Integrations())) as runtime:
            return await action(runtime)

    with report_errors():
        return asyncio.run(run_with_runtime(load_settings()))

"""FastAPI dependencies for the runtime and the request's transaction."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from starlette.requests import HTTPConnection

from dealwave.core.database import DatabaseSession
from dealwave.core.runtime import Runtime


async def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


RequestRuntime = Annotated[Runtime, Depends(get_runtime)]


async def open_request_session(runtime: RequestRuntime) -> AsyncIterator[DatabaseSession]:
    async with runtime.request_slots, runtime.begin_transaction() as session:
        yield session


# scope="function" commits before the response is sent.
RequestSession = Annotated[DatabaseSession, Depends(open_request_session, scope="function")]

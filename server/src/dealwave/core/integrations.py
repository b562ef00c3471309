"""Collaborators that the dev entry point and the tests replace with stand-ins."""

import socket
from collections.abc import Awaitable, Callable
from dataclasses import dataclass

import anyio
import httpx

from dealwave.core.broker import JobSender, create_celery_sender
from dealwave.core.settings import Settings


async def resolve_host_with_dns(host: str) -> list[str]:
    records = await anyio.getaddrinfo(host, None, type=socket.SOCK_STREAM)
    return [socket_address[0] for *_, socket_address in records]


@dataclass(frozen=True)
class Integrations:
    """`create_http_transport` and `resolve_host` serve startup websites and exchange rates."""

    create_http_transport: Callable[[], httpx.AsyncBaseTransport] = httpx.AsyncHTTPTransport
    resolve_host: Callable[[str], Awaitable[list[str]]] = resolve_host_with_dns
    create_job_sender: Callable[[Settings], JobSender] = create_celery_sender

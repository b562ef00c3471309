"""Answers the server's outgoing HTTP requests in process; nothing is sent to any address."""

import httpx

from dealwave.core.integrations import Integrations
from dev.settings import EXCHANGE_RATES_URL
from dev.stand_ins.exchange_rates import serve_exchange_rates
from dev.stand_ins.websites import serve_startup_website

# Passes the public-address check of the website fetcher; the mock transport opens no connection.
PUBLIC_ADDRESS = "93.184.215.14"


def route_request(request: httpx.Request) -> httpx.Response:
    if request.url == EXCHANGE_RATES_URL:
        return serve_exchange_rates()
    return serve_startup_website(request.headers["host"])


async def resolve_to_public_address(_host: str) -> list[str]:
    return [PUBLIC_ADDRESS]


DEV_INTEGRATIONS = Integrations(
    create_http_transport=lambda: httpx.MockTransport(route_request),
    resolve_host=resolve_to_public_address,
)

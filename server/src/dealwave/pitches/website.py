"""Reads the title and description of a founder's website, with a guard against SSRF."""

import asyncio
from dataclasses import dataclass
from ipaddress import IPv6Address, ip_address, ip_network

import httpx
import structlog
from bs4 import BeautifulSoup, ParserRejectedMarkup

from dealwave.core.integrations import Integrations

FETCH_TIMEOUT_SEC = 8
MAX_REDIRECT_COUNT = 4
MAX_PAGE_BYTES = 512 * 1024
GLOBAL_UNICAST_NETWORK = ip_network("2000::/3")
REQUEST_HEADERS = {
    "Accept": "text/html",
    # A compressed body could expand far beyond `MAX_PAGE_BYTES` within one chunk.
    "Accept-Encoding": "identity",
    "User-Agent": "Dealwave/1.0 (video pitch)",
}

logger = structlog.get_logger()


class WebsiteError(Exception):
    pass


@dataclass(frozen=True)
class WebsiteSummary:
    title: str | None = None
    description: str | None = None


def is_public_address(text: str) -> bool:
    address = ip_address(text)
    # IPv4-mapped, NAT64 and 6to4 addresses can each embed a private IPv4 address.
    if isinstance(address, IPv6Address) and (
        address not in GLOBAL_UNICAST_NETWORK or address.sixtofour
    ):
        return False
    return address.is_global and not address.is_multicast


async def build_pinned_request(integrations: Integrations, url: httpx.URL) -> httpx.Request:
    """Address the request to the checked IP, so that a second DNS answer cannot redirect it."""
    if url.scheme != "https" or url.userinfo:
        raise WebsiteError(f"URL must be https without credentials, got scheme '{url.scheme}'")
    host = url.raw_host.decode()
    addresses = await integrations.resolve_host(host)
    if not addresses or not all(map(is_public_address, addresses)):
        raise WebsiteError(f"host '{host}' must resolve to public addresses, got {addresses}")
    return httpx.Request(
        "GET",
        url.copy_with(host=addresses[0]),
        headers={**REQUEST_HEADERS, "Host": url.netloc.decode()},
        extensions={"sni_hostname": host},
    )


async def read_page(response: httpx.Response) -> BeautifulSoup:
    """Parse the first `MAX_PAGE_BYTES` of the body."""
    response.raise_for_status()
    content_type = response.headers.get("Content-Type", "").lower()
    encoding = response.headers.get("Content-Encoding", "identity").lower()
    if "html" not in content_type or encoding != "identity":
        raise WebsiteError(f"expected uncompressed HTML, got '{content_type}' as '{encoding}'")
    content = b""
    async for chunk in response.aiter_bytes():
        content += chunk
        if len(content) >= MAX_PAGE_BYTES:
            break
    return BeautifulSoup(
        content[:MAX_PAGE_BYTES], "html.parser", from_encoding=response.charset_encoding
    )


async def fetch_page(integrations: Integrations, url: httpx.URL) -> BeautifulSoup:
    for _ in range(MAX_REDIRECT_COUNT + 1):
        request = await build_pinned_request(integrations, url)
        # One client per request: a pooled connection is keyed by IP, not by the verified host.
        async with httpx.AsyncClient(transport=integrations.create_http_transport()) as client:
            response = await client.send(request, stream=True)
            if not response.has_redirect_location:
                return await read_page(response)
        url = url.join(response.headers["Location"])
    raise WebsiteError(f"more than {MAX_REDIRECT_COUNT} redirects")


def find_meta_content(page: BeautifulSoup, name: str) -> str | None:
    tag = page.select_one(f'meta[content]:is([name="{name}" i], [property="{name}" i])')
    return str(tag["content"]).strip() if tag else None


async def fetch_website_summary(
    integrations: Integrations, url: str, *, timeout_sec: float = FETCH_TIMEOUT_SEC
) -> WebsiteSummary | None:
    """Return None when the site is refused or unreachable, or has no title or description."""
    try:
        async with asyncio.timeout(timeout_sec):
            page = await fetch_page(integrations, httpx.URL(url))
    except (
        WebsiteError,
        httpx.HTTPError,
        httpx.InvalidURL,
        OSError,
        ParserRejectedMarkup,
        ValueError,
    ) as error:
        logger.info("website not read", url=url, reason=repr(error))
        return None
    title = page.title.get_text(strip=True) if page.title else find_meta_content(page, "og:title")
    description = find_meta_content(page, "description") or find_meta_content(
        page, "og:description"
    )
    return WebsiteSummary(title, description) if title or description else None

"""The resolver and the transport are in-process stand-ins, so no test opens a connection."""

import asyncio
import gzip

import httpx
import pytest

from dealwave.core.integrations import Integrations
from dealwave.pitches.website import MAX_REDIRECT_COUNT, WebsiteSummary, fetch_website_summary
from dev.stand_ins.internet import PUBLIC_ADDRESS

HTML_HEADERS = {"Content-Type": "text/html"}


class FakeNetwork:
    def __init__(self):
        self.addresses_by_host = {}
        self.responses = []
        self.requests = []

    async def resolve_host(self, host):
        return self.addresses_by_host.get(host, [PUBLIC_ADDRESS])

    def handle_request(self, request):
        self.requests.append(request)
        return self.responses.pop(0)

    async def fetch_summary(self, **options):
        integrations = Integrations(
            create_http_transport=lambda: httpx.MockTransport(self.handle_request),
            resolve_host=self.resolve_host,
        )
        return await fetch_website_summary(integrations, "https://acme.example", **options)


@pytest.fixture
def network():
    return FakeNetwork()


def build_redirect(location):
    return httpx.Response(302, headers={"Location": location})


def build_page(content=b"<title>Acme</title>"):
    return httpx.Response(200, headers=HTML_HEADERS, content=content)


async def test_title_and_description_are_read_in_the_declared_encoding(network):
    html = '<meta charset="windows-1251"><title>Юг</title>'
    html += '<meta name="Description" content="A &amp; B">'
    network.responses = [build_page(html.encode("windows-1251"))]

    assert await network.fetch_summary() == WebsiteSummary("Юг", "A & B")


async def test_request_goes_to_the_checked_address_under_the_original_name(network):
    network.responses = [build_page()]

    await network.fetch_summary()

    [request] = network.requests
    assert request.url.host == PUBLIC_ADDRESS
    assert request.headers["Host"] == request.extensions["sni_hostname"] == "acme.example"


@pytest.mark.parametrize(
    "address",
    [
        "127.0.0.1", "10.0.0.8", "169.254.10.10", "100.64.0.1", "224.0.0.1", "0.0.0.0",
        "::1", "fd00::1", "::ffff:10.0.0.8", "64:ff9b::a00:8", "2002:a00:8::1",
    ],
)  # fmt: skip
async def test_host_with_a_non_public_address_is_not_requested(network, address):
    network.addresses_by_host = {"acme.example": [PUBLIC_ADDRESS, address]}

    assert await network.fetch_summary() is None
    assert network.requests == []


async def test_relative_redirect_keeps_the_host_name(network):
    network.responses = [build_redirect("/en/"), build_page()]

    await network.fetch_summary()

    request = network.requests[1]
    assert (request.headers["Host"], request.url.path) == ("acme.example", "/en/")


@pytest.mark.parametrize("location", ["https://internal.example", "http://acme.example"])
async def test_redirect_is_checked_like_the_first_url(network, location):
    network.addresses_by_host = {"internal.example": ["10.0.0.8"]}
    network.responses = [build_redirect(location)]

    assert await network.fetch_summary() is None
    assert len(network.requests) == 1


async def test_redirect_loop_ends_at_the_limit(network):
    network.responses = [build_redirect("/") for _ in range(20)]

    assert await network.fetch_summary() is None
    assert len(network.requests) == MAX_REDIRECT_COUNT + 1


async def test_endless_body_is_read_up_to_the_size_limit(network):
    async def stream_endless_page():
        yield b"<title>Acme</title>"
        while True:
            yield b" " * 65_536

    network.responses = [build_page(stream_endless_page())]

    assert await network.fetch_summary() == WebsiteSummary("Acme")


async def test_stalled_body_ends_at_the_timeout(network):
    async def stream_stalled_page():
        yield b"<title>Acme</title>"
        await asyncio.Event().wait()

    network.responses = [build_page(stream_stalled_page())]

    assert await network.fetch_summary(timeout_sec=0.01) is None


async def test_compressed_body_is_refused(network):
    headers = HTML_HEADERS | {"Content-Encoding": "gzip"}
    content = gzip.compress(b"<title>Acme</title>")
    network.responses = [httpx.Response(200, headers=headers, content=content)]

    assert await network.fetch_summary() is None


async def test_error_page_is_not_used(network):
    network.responses = [httpx.Response(503, html="<title>Down for maintenance</title>")]

    assert await network.fetch_summary() is None

from html import escape

import httpx

from dev.seed.datasets import load_startups, read_dataset


def serve_startup_website(host: str) -> httpx.Response:
    """Serve a home page for each seeded startup; any other `host` is unreachable."""
    for startup in load_startups():
        if startup.domain == host:
            tagline = read_dataset("feed")["taglines"].get(startup.name, "Home")
            title = f"<title>{escape(startup.name)} | {escape(tagline)}</title>"
            meta = f'<meta name="description" content="{escape(startup.description or "")}">'
            return httpx.Response(200, html=f"<!doctype html><head>{title}{meta}</head>")
    raise httpx.ConnectError(f"no stand-in website for host '{host}'")

"""Jinja rendering of emails and public pages; `.html` templates escape their values."""

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

PAGE_HEADERS = {
    "Content-Security-Policy": "default-src 'self'; frame-ancestors 'none'",
    "Referrer-Policy": "no-referrer",
    "Cache-Control": "no-store",
}

environment = Environment(
    loader=PackageLoader("dealwave"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def render_template(template_name: str, /, **context: object) -> str:
    return environment.get_template(template_name).render(context)


def render_page(template_name: str, /, status_code: int = 200, **context: object) -> HTMLResponse:
    return HTMLResponse(render_template(template_name, **context), status_code, PAGE_HEADERS)

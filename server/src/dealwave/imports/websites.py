"""A web address as it is pasted into a cell."""

import re

from dealwave.core.schemas import normalize_web_url

MARKDOWN_LINK = re.compile(r"\[[^\]]*\]\((\S+)\)")
MISTYPED_SCHEME = re.compile(r"^(https?)[:/]+", re.IGNORECASE)


def parse_website(text: str) -> str:
    """Raise `ValueError` with user-facing text unless `text` is exactly one address."""
    link = MARKDOWN_LINK.fullmatch(text)
    address = link[1] if link else text.strip("<>.,;")
    url = normalize_web_url(MISTYPED_SCHEME.sub(r"\1://", address))
    if len(address.split()) > 1:
        raise ValueError("This is not one web address, like example.com.")
    return url

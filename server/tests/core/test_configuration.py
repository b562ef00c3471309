import logging

import pytest
from pydantic import ValidationError

from dealwave.core.logs import configure_logging, redact_urls
from dealwave.core.settings import Settings

ROW_ID = "123e4567-e89b-12d3-a456-426614174000"


@pytest.mark.parametrize("secret_key", [None, "short", "change-me-" * 4])
def test_missing_or_placeholder_secret_is_refused(secret_key):
    with pytest.raises(ValidationError, match="secret_key"):
        Settings(database_url="postgresql:///a", redis_url="redis://", secret_key=secret_key)


@pytest.mark.parametrize(
    ("message", "expected"),
    [
        (
            f"GET /media/{ROW_ID}/1/{'a' * 64}/original",
            f"GET /media/{ROW_ID}/1/[redacted]/original",
        ),
        ("GET /search?text=secret HTTP/1.1", "GET /search HTTP/1.1"),
    ],
)
def test_logs_omit_url_credentials_and_queries(message, expected):
    assert redact_urls(None, "info", {"event": message}) == {"event": expected}


def test_disabled_access_log_stays_disabled(monkeypatch):
    access_logger = logging.getLogger("uvicorn.access")
    monkeypatch.setattr(access_logger, "handlers", [])
    monkeypatch.setattr(logging.root, "handlers", [])

    configure_logging(logging.root.level)

    assert access_logger.handlers == []

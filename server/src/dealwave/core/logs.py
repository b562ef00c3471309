"""JSON logs for this package and its libraries."""

import logging
import re

import structlog
from structlog.typing import EventDict, Processor, WrappedLogger

# Signed media URLs, calendar feeds and booking pages carry their credential as a path segment.
# The lookahead exempts UUIDs, which are row ids.
TOKEN_PATH_SEGMENT = re.compile(r"/(?![0-9a-f-]{36}\b)[\w-]{32,}")
QUERY_STRING = re.compile(r"\?\S+=\S*")


def redact_urls(_logger: WrappedLogger, _method_name: str, event: EventDict) -> EventDict:
    message = QUERY_STRING.sub("", str(event["event"]))
    event["event"] = TOKEN_PATH_SEGMENT.sub("/[redacted]", message)
    return event


def configure_logging(level: int = logging.INFO) -> None:
    shared_processors: list[Processor] = [
        structlog.stdlib.add_log_level,
        structlog.stdlib.add_logger_name,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.format_exc_info,
        redact_urls,
    ]
    structlog.configure(
        processors=[*shared_processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processor=structlog.processors.JSONRenderer(), foreign_pre_chain=shared_processors
        )
    )
    logging.basicConfig(handlers=[handler], level=level, force=True)
    for logger_name in ("uvicorn", "uvicorn.access"):
        uvicorn_logger = logging.getLogger(logger_name)
        # `--no-access-log` leaves that logger without a handler, and it must stay so.
        if uvicorn_logger.handlers:
            uvicorn_logger.handlers = [handler]

"""Typed errors that services raise; `error_handlers` maps them to HTTP responses."""

from http import HTTPStatus


class ServiceError(Exception):
    """`message` is technical; the app maps `code` to user-facing text and fills in `details`."""

    status = HTTPStatus.BAD_REQUEST
    default_code = "bad_request"

    def __init__(
        self, message: str, *, code: str | None = None, details: dict[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.message = message
        self.code = code or self.default_code
        self.details = details
        self.fields: dict[str, str] | None = None


class UnauthorizedError(ServiceError):
    status = HTTPStatus.UNAUTHORIZED
    default_code = "unauthorized"


class ForbiddenError(ServiceError):
    status = HTTPStatus.FORBIDDEN
    default_code = "forbidden"


class NotFoundError(ServiceError):
    status = HTTPStatus.NOT_FOUND
    default_code = "not_found"


class ConflictError(ServiceError):
    status = HTTPStatus.CONFLICT
    default_code = "conflict"


class PayloadTooLargeError(ServiceError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    default_code = "payload_too_large"


class RateLimitError(ServiceError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    default_code = "rate_limited"


class FieldError(ServiceError):
    """`fields` maps camelCase field names to user-facing text, shown beside each input."""

    status = HTTPStatus.UNPROCESSABLE_ENTITY
    default_code = "validation_failed"
    fields: dict[str, str]

    def __init__(self, fields: dict[str, str]) -> None:
        super().__init__(f"invalid fields: {', '.join(fields)}")
        self.fields = fields

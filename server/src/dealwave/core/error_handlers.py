"""The one mapping from exceptions to `{code, message}` responses."""

from collections.abc import Sequence
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic_core import ErrorDetails
from sqlalchemy.exc import DBAPIError
from starlette.exceptions import HTTPException

from dealwave.core.errors import ConflictError, FieldError, PayloadTooLargeError, ServiceError
from dealwave.core.schemas import Schema

SQLSTATE_DATA_EXCEPTION_CLASS = "22"
SQLSTATE_UNIQUE_VIOLATION = "23505"
INVALID_EMAIL_PREFIX = "value is not a valid email address: "
REQUEST_PARTS = ("body", "query", "path", "header")
MESSAGE_BY_ERROR_TYPE = {
    "missing": "Fill in this field.",
    "string_too_short": "Fill in this field.",
    "string_too_long": "Use at most {max_length:,} characters.",
    "too_long": "Use at most {max_length:,} entries.",
    "int_parsing": "Enter a whole number.",
    "int_from_float": "Enter a whole number.",
    "greater_than_equal": "Enter {ge} or more.",
    "less_than_equal": "Enter {le} or less.",
    "less_than": "Enter less than {lt}.",
}


class ErrorResponse(Schema):
    code: str
    message: str
    fields: dict[str, str] | None = None
    details: dict[str, str] | None = None


def build_error_response(error: ServiceError) -> JSONResponse:
    body = ErrorResponse.model_validate(error).model_dump(exclude_none=True)
    return JSONResponse(body, status_code=error.status)


def describe_validation_error(error: ErrorDetails) -> str:
    if template := MESSAGE_BY_ERROR_TYPE.get(error["type"]):
        return template.format_map(error.get("ctx", {}))
    return error["msg"].removeprefix("Value error, ").removeprefix(INVALID_EMAIL_PREFIX)


def get_field_messages(errors: Sequence[ErrorDetails]) -> dict[str, str]:
    """Key pydantic `errors` by dotted field path, such as `team.0.name`."""
    messages: dict[str, str] = {}
    for error in errors:
        location = error["loc"]
        if len(location) > 1 and location[0] in REQUEST_PARTS:
            location = location[1:]
        field_path = ".".join(str(part) for part in location)
        messages.setdefault(field_path, describe_validation_error(error))
    return messages


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ServiceError)
    async def handle_service_error(_request: Request, error: ServiceError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        return build_error_response(FieldError(get_field_messages(error.errors())))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        if error.status_code == PayloadTooLargeError.status:
            return build_error_response(PayloadTooLargeError(error.detail))
        body = {"code": HTTPStatus(error.status_code).name.lower(), "message": error.detail}
        return JSONResponse(body, status_code=error.status_code, headers=error.headers)

    @app.exception_handler(DBAPIError)
    async def handle_database_error(_request: Request, error: DBAPIError) -> JSONResponse:
        sqlstate = getattr(error.orig, "sqlstate", None) or ""
        if sqlstate.startswith(SQLSTATE_DATA_EXCEPTION_CLASS):
            message = "A value is out of range or contains a character that cannot be saved."
            return build_error_response(FieldError({"body": message}))
        if sqlstate == SQLSTATE_UNIQUE_VIOLATION:
            return build_error_response(ConflictError("a row with this unique key exists"))
        raise error

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        body = {"code": "internal_error", "message": "unexpected server error"}
        return JSONResponse(body, status_code=HTTPStatus.INTERNAL_SERVER_ERROR)

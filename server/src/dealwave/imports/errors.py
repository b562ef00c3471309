from http import HTTPStatus

from dealwave.core.errors import ServiceError


class SpreadsheetError(ServiceError):
    """The file or the options chosen for it cannot be imported."""

    status = HTTPStatus.UNPROCESSABLE_ENTITY
    default_code = "spreadsheet_unreadable"

from uuid import UUID

from dealwave.core.schemas import Schema
from dealwave.exports.models import ExportFormat, ExportState
from dealwave.media.schemas import FileLink


class ExportCreate(Schema):
    format: ExportFormat


class ExportStatus(Schema):
    id: UUID
    state: ExportState
    file: FileLink | None

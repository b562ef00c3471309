from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from dealwave.core.clock import get_current_time
from dealwave.core.models import Entity


class ExportFormat(StrEnum):
    CSV = "csv"
    XLSX = "xlsx"


class ExportState(StrEnum):
    PENDING = "pending"
    READY = "ready"
    FAILED = "failed"


class SpreadsheetExport(Entity):
    __tablename__ = "spreadsheet_exports"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    format: Mapped[ExportFormat]
    state: Mapped[ExportState] = mapped_column(default=ExportState.PENDING, index=True)
    # The file stays unclaimed, so its expiry deletes this row too.
    file_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("stored_files.id", ondelete="CASCADE"), index=True
    )
    attempt_count: Mapped[int] = mapped_column(default=0)
    progressed_at: Mapped[datetime] = mapped_column(default=get_current_time)

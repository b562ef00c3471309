from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from dealwave.core.clock import get_current_time
from dealwave.core.models import Base, Entity, JsonObject
from dealwave.imports.code_pages import CodePage


class ImportState(StrEnum):
    ANALYZING = "analyzing"
    ANALYZED = "analyzed"
    PREVIEWING = "previewing"
    PREVIEWED = "previewed"
    IMPORTING = "importing"
    IMPORTED = "imported"
    UNDOING = "undoing"
    UNDONE = "undone"
    FAILED = "failed"


class RowOutcome(StrEnum):
    CREATED = "created"
    DUPLICATE = "duplicate"
    SKIPPED = "skipped"


PENDING_STATES = (
    ImportState.ANALYZING,
    ImportState.PREVIEWING,
    ImportState.IMPORTING,
    ImportState.UNDOING,
)


class SpreadsheetImport(Entity):
    __tablename__ = "spreadsheet_imports"
    __table_args__ = (Index(None, "fund_id", "created_at", "id"),)

    fund_id: Mapped[UUID] = mapped_column(ForeignKey("funds.id"))
    # Not a foreign key, because the file is deleted once its rows are imported.
    file_id: Mapped[UUID]
    file_name: Mapped[str]
    sheet_name: Mapped[str | None]
    # Null unless a user chose it.
    encoding: Mapped[CodePage | None]
    state: Mapped[ImportState] = mapped_column(index=True)
    # Incremented for each requested step, so that a superseded job stores nothing.
    revision: Mapped[int] = mapped_column(default=0)
    attempt_count: Mapped[int] = mapped_column(default=0)
    progressed_at: Mapped[datetime] = mapped_column(default=get_current_time)

    # A `TableAnalysis`, `ImportOptions`, `ImportPreview` and `ImportFailure`.
    analysis: Mapped[JsonObject | None]
    options: Mapped[JsonObject | None]
    preview: Mapped[JsonObject | None]
    failure: Mapped[JsonObject | None]

    row_count: Mapped[int] = mapped_column(default=0)
    created_count: Mapped[int] = mapped_column(default=0)
    duplicate_count: Mapped[int] = mapped_column(default=0)
    skipped_count: Mapped[int] = mapped_column(default=0)
    problem_row_count: Mapped[int] = mapped_column(default=0)
    removed_count: Mapped[int] = mapped_column(default=0)

    @property
    def processed_count(self) -> int:
        return self.created_count + self.duplicate_count + self.skipped_count


class ImportRow(Base):
    """One line of an import's report."""

    __tablename__ = "import_rows"

    import_id: Mapped[UUID] = mapped_column(
        ForeignKey("spreadsheet_imports.id", ondelete="CASCADE"), primary_key=True
    )
    row_number: Mapped[int] = mapped_column(primary_key=True)
    name: Mapped[str]
    outcome: Mapped[RowOutcome]
    # The created or matching application. Not a foreign key: the report outlives it.
    application_id: Mapped[UUID | None]
    problems: Mapped[list[JsonObject]]

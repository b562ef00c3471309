from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dealwave.core.models import Entity
from dealwave.media.models import StoredFile
from dealwave.scoring.facts import DocumentKind


class DocumentStatus(StrEnum):
    REQUESTED = "requested"
    UPLOADED = "uploaded"
    ACCEPTED = "accepted"


class DocumentRequest(Entity):
    __tablename__ = "document_requests"

    application_id: Mapped[UUID] = mapped_column(
        ForeignKey("applications.id", ondelete="CASCADE"), index=True
    )
    requested_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    name: Mapped[str]
    note: Mapped[str | None]
    due_date: Mapped[date | None]
    kind: Mapped[DocumentKind]
    status: Mapped[DocumentStatus] = mapped_column(default=DocumentStatus.REQUESTED)
    # The latest upload. It stays attached after "Ask again", until the founders replace it.
    file_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("stored_files.id", ondelete="SET NULL"), index=True
    )
    # The reason given with "Ask again"; cleared by the next upload.
    review_note: Mapped[str | None]
    accepted_at: Mapped[datetime | None]
    accepted_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))

    file: Mapped[StoredFile | None] = relationship(lazy="joined")

from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dealwave.core.models import Base, Entity, JsonObject
from dealwave.media.models import StoredFile


class DraftFile(Base):
    __tablename__ = "form_draft_files"

    draft_id: Mapped[UUID] = mapped_column(
        ForeignKey("form_drafts.id", ondelete="CASCADE"), index=True
    )
    file_id: Mapped[UUID] = mapped_column(
        ForeignKey("stored_files.id", ondelete="CASCADE"), primary_key=True
    )
    # The name of the file input: "logo" or a `DocumentKind`.
    field: Mapped[str]

    file: Mapped[StoredFile] = relationship(lazy="joined", innerjoin=True)


class FormDraft(Entity):
    """A public form between its first POST and its submission. Its URL holds the token."""

    __tablename__ = "form_drafts"

    fund_id: Mapped[UUID] = mapped_column(ForeignKey("funds.id"))
    token_hash: Mapped[str] = mapped_column(unique=True)
    answers: Mapped[JsonObject]
    is_email_verified: Mapped[bool] = mapped_column(default=False)
    is_submitted: Mapped[bool] = mapped_column(default=False)

    files: Mapped[list[DraftFile]] = relationship(lazy="selectin", cascade="all, delete-orphan")

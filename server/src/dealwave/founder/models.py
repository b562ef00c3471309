from uuid import UUID

from sqlalchemy import ForeignKey, Index, and_
from sqlalchemy.orm import Mapped, mapped_column

from dealwave.applications.models import Application
from dealwave.core.models import Base

HAS_UNREVEALED_STAGE = and_(
    Application.stage != Application.founder_stage,
    Application.startup_id.is_not(None),
    Application.deleted_at.is_(None),
)
Index(
    "ix_applications_unrevealed_stage",
    Application.stage_changed_at,
    postgresql_where=HAS_UNREVEALED_STAGE,
)


class ImprovementStep(Base):
    """A step that founders have been shown. The rubric supplies its text and points."""

    __tablename__ = "improvement_steps"

    application_id: Mapped[UUID] = mapped_column(
        ForeignKey("applications.id", ondelete="CASCADE"), primary_key=True
    )
    criterion_key: Mapped[str] = mapped_column(primary_key=True)
    is_ticked: Mapped[bool] = mapped_column(default=False)

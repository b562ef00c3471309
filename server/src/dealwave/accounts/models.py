"""The tenants (funds and startups) and their users."""

from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from dealwave.core.clock import get_current_time
from dealwave.core.models import Base, Entity

DEFAULT_CURRENCY = "USD"


class Role(StrEnum):
    MANAGER = "manager"
    DIRECTOR = "director"
    ADMIN = "admin"
    FOUNDER = "founder"


class Fund(Entity):
    """An empty thesis list or a null cheque bound accepts any value."""

    __tablename__ = "funds"

    name: Mapped[str]
    slug: Mapped[str] = mapped_column(unique=True)
    logo_id: Mapped[UUID | None] = mapped_column(ForeignKey("stored_files.id", ondelete="SET NULL"))
    currency: Mapped[str] = mapped_column(default=DEFAULT_CURRENCY)
    thesis_sectors: Mapped[list[str]] = mapped_column(default=list)
    thesis_rounds: Mapped[list[str]] = mapped_column(default=list)
    thesis_countries: Mapped[list[str]] = mapped_column(default=list)
    min_cheque: Mapped[Decimal | None]
    max_cheque: Mapped[Decimal | None]
    # The cheque range at the reference rates, comparable with `Application.ask_reference_eur`.
    min_cheque_reference_eur: Mapped[Decimal | None]
    max_cheque_reference_eur: Mapped[Decimal | None]


class User(Entity):
    """A removed or deleted user keeps the row, for authorship, with `email` set to null."""

    __tablename__ = "users"

    email: Mapped[str | None] = mapped_column(unique=True)
    name: Mapped[str]
    role: Mapped[Role]
    fund_id: Mapped[UUID | None] = mapped_column(ForeignKey("funds.id"), index=True)
    is_admin: Mapped[bool] = mapped_column(default=False)
    photo_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("stored_files.id", ondelete="SET NULL")
    )
    password_hash: Mapped[str | None]
    ai_consent_at: Mapped[datetime | None]
    seen_hints: Mapped[list[str]] = mapped_column(default=list)
    currency: Mapped[str] = mapped_column(default=DEFAULT_CURRENCY)
    time_zone: Mapped[str] = mapped_column(default="UTC")
    email_notifications: Mapped[bool] = mapped_column(default=True)
    # Null while the invitation is pending.
    first_signed_in_at: Mapped[datetime | None]
    removed_at: Mapped[datetime | None]


class Startup(Entity):
    """The founders' defaults. No fund sees them."""

    __tablename__ = "startups"

    name: Mapped[str]
    website: Mapped[str | None]
    # The file belongs to the application or pitch that it was supplied for.
    logo_id: Mapped[UUID | None] = mapped_column(ForeignKey("stored_files.id", ondelete="SET NULL"))


class StartupFounder(Base):
    """Access is granted to an email, because the user row exists only after the first sign-in."""

    __tablename__ = "startup_founders"

    startup_id: Mapped[UUID] = mapped_column(
        ForeignKey("startups.id", ondelete="CASCADE"), primary_key=True
    )
    email: Mapped[str] = mapped_column(primary_key=True, index=True)
    name: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

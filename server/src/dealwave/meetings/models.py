from datetime import date, datetime, timedelta
from enum import StrEnum
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from dealwave.core.clock import get_current_time
from dealwave.core.models import Base, Entity

MAX_DURATION_MIN = 24 * 60


class Frequency(StrEnum):
    WEEKLY = "weekly"
    BIWEEKLY = "biweekly"
    MONTHLY = "monthly"


class Meeting(Entity):
    """One occurrence. A cancelled meeting keeps its row, and so its notes and recordings."""

    __tablename__ = "meetings"
    __table_args__ = (
        Index(None, "fund_id", "start_at", "id"),
        Index(None, "application_id", "start_at", "id"),
        Index(None, "remind_at", postgresql_where=text("remind_at IS NOT NULL")),
    )

    # Shared by all occurrences of a series; it rises with a change to any of them.
    version: Mapped[int] = mapped_column(default=1)
    fund_id: Mapped[UUID] = mapped_column(ForeignKey("funds.id"))
    application_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("applications.id", ondelete="SET NULL")
    )
    organizer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    title: Mapped[str]
    start_at: Mapped[datetime]
    duration_min: Mapped[int]
    # The zone whose wall-clock time a series keeps across clock changes.
    time_zone: Mapped[str] = mapped_column(default="UTC")
    attendee_ids: Mapped[list[UUID]] = mapped_column(default=list)
    invites_founders: Mapped[bool] = mapped_column(default=False)
    location: Mapped[str] = mapped_column(default="")
    # Never sent to founders or written to a calendar file.
    notes: Mapped[str] = mapped_column(default="")
    reminder_min: Mapped[int | None]
    # Null when no reminder is due any more.
    remind_at: Mapped[datetime | None]
    # The users whose calendars hold an emailed copy; a series keeps them on its first row.
    emailed_user_ids: Mapped[list[UUID]] = mapped_column(default=list)
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)
    cancelled_at: Mapped[datetime | None]

    occurrence_index: Mapped[int] = mapped_column(default=0)
    # All four are null unless the meeting repeats.
    series_id: Mapped[UUID | None] = mapped_column(index=True)
    frequency: Mapped[Frequency | None]
    until_date: Mapped[date | None]
    original_start_at: Mapped[datetime | None]

    @property
    def end_at(self) -> datetime:
        return self.start_at + timedelta(minutes=self.duration_min)

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.time_zone)

    @property
    def local_date(self) -> date:
        return self.start_at.astimezone(self.zone).date()

    def overlaps(self, start_at: datetime, end_at: datetime) -> bool:
        return self.start_at < end_at and self.end_at > start_at


class MeetingChange(Base):
    """One edit or cancellation of one occurrence; `change_id` is the client's `changeId`."""

    __tablename__ = "meeting_changes"

    meeting_id: Mapped[UUID] = mapped_column(
        ForeignKey("meetings.id", ondelete="CASCADE"), primary_key=True
    )
    change_id: Mapped[UUID] = mapped_column(primary_key=True)
    actor_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # The version of the meeting that the change produced.
    version: Mapped[int]


class CalendarSubscription(Base):
    """A member's private feed. `token` is stored as it is, so that the URL can be shown again."""

    __tablename__ = "calendar_subscriptions"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    token: Mapped[str] = mapped_column(unique=True)

from datetime import datetime
from uuid import UUID

from sqlalchemy import DateTime, ForeignKey, Integer
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from dealwave.core.models import Base, Entity


class MemberWorkingHours(Base):
    """The stored `WorkingHours` of a member who has changed the default."""

    __tablename__ = "member_working_hours"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    weekdays: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    start_minute: Mapped[int]
    end_minute: Mapped[int]


class MeetingProposal(Entity):
    """Times offered to an application's founders. Withdrawing it deletes the row."""

    __tablename__ = "meeting_proposals"

    fund_id: Mapped[UUID] = mapped_column(ForeignKey("funds.id"))
    application_id: Mapped[UUID] = mapped_column(
        ForeignKey("applications.id", ondelete="CASCADE"), index=True
    )
    organizer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    title: Mapped[str]
    duration_min: Mapped[int]
    attendee_ids: Mapped[list[UUID]]
    location: Mapped[str]
    slots: Mapped[list[datetime]] = mapped_column(ARRAY(DateTime(timezone=True)))
    # Null until a founder picks a slot.
    meeting_id: Mapped[UUID | None] = mapped_column(ForeignKey("meetings.id", ondelete="CASCADE"))


class ProposalLink(Base):
    """One founder's emailed link, which works only while `email` is a founder of the startup."""

    __tablename__ = "proposal_links"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    proposal_id: Mapped[UUID] = mapped_column(
        ForeignKey("meeting_proposals.id", ondelete="CASCADE"), index=True
    )
    email: Mapped[str]
    # The zone of the page until its script has read the browser's.
    time_zone: Mapped[str]

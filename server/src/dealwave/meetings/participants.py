"""Who takes part in a meeting, and what of it may leave the fund."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from dealwave.accounts.models import StartupFounder, User
from dealwave.accounts.service import derive_name_from_email, select_members
from dealwave.applications.models import Application
from dealwave.core.database import DatabaseSession
from dealwave.meetings.models import Frequency, Meeting


@dataclass(frozen=True)
class CalendarEntry:
    """The part of an occurrence that emails and calendar files show; it has no notes."""

    meeting_id: UUID
    title: str
    start_at: datetime
    end_at: datetime
    location: str
    frequency: Frequency | None


@dataclass(frozen=True)
class Participant:
    email: str
    name: str
    time_zone: str
    # Null for a founder who has never signed in.
    user_id: UUID | None = None
    accepts_reminder_emails: bool = True
    # Null for a fund member.
    founder_application_id: UUID | None = None

    def build_link_path(self, meeting_id: UUID) -> str:
        if self.founder_application_id:
            return f"applications/{self.founder_application_id}"
        return f"meetings/{meeting_id}"


EntriesByParticipant = dict[Participant, list[CalendarEntry]]


def build_entry(meeting: Meeting) -> CalendarEntry:
    return CalendarEntry(
        meeting.id,
        meeting.title,
        meeting.start_at,
        meeting.end_at,
        meeting.location,
        meeting.frequency,
    )


def build_participant(
    user: User, default_time_zone: str, founder_application_id: UUID | None = None
) -> Participant:
    return Participant(
        email=user.email or "",
        name=user.name,
        # A user's own zone is unknown until the first sign-in.
        time_zone=user.time_zone if user.first_signed_in_at else default_time_zone,
        user_id=user.id,
        accepts_reminder_emails=user.email_notifications,
        founder_application_id=founder_application_id,
    )


async def list_founders(
    session: DatabaseSession, *, application_id: UUID, default_time_zone: str
) -> list[Participant]:
    statement = (
        select(StartupFounder, User)
        .join(Application, Application.startup_id == StartupFounder.startup_id)
        .outerjoin(User, User.email == StartupFounder.email)
        .where(Application.id == application_id, Application.deleted_at.is_(None))
        .order_by(StartupFounder.created_at)
    )
    return [
        build_participant(user, default_time_zone, application_id)
        if user
        else Participant(
            email=founder.email,
            name=founder.name or derive_name_from_email(founder.email),
            time_zone=default_time_zone,
            founder_application_id=application_id,
        )
        for founder, user in await session.execute(statement)
    ]


async def load_entries_by_participant(
    session: DatabaseSession, series: Sequence[Meeting]
) -> EntriesByParticipant:
    """Map each current attendee and invited founder to their uncancelled occurrences."""
    members = (await session.scalars(select_members(series[0].fund_id))).all()
    founders_by_application_id = {
        application_id: await list_founders(
            session, application_id=application_id, default_time_zone=series[0].time_zone
        )
        for application_id in {meeting.application_id for meeting in series}
        if application_id
    }
    entries: EntriesByParticipant = defaultdict(list)
    for meeting in series:
        if meeting.cancelled_at is not None:
            continue
        participants = [
            build_participant(member, series[0].time_zone)
            for member in members
            if member.id in meeting.attendee_ids
        ]
        if meeting.invites_founders and meeting.application_id:
            participants += founders_by_application_id[meeting.application_id]
        for participant in participants:
            entries[participant].append(build_entry(meeting))
    return dict(entries)

"""The founder's side: their schedule, and picking a proposed time."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, select

from dealwave.accounts.models import Fund, User
from dealwave.accounts.permissions import require_founder
from dealwave.applications.models import Application
from dealwave.applications.scope import build_visibility_condition, lock_application
from dealwave.core.clock import get_current_time
from dealwave.core.database import DatabaseSession
from dealwave.core.errors import ConflictError, NotFoundError
from dealwave.meetings.creation import store_meeting
from dealwave.meetings.models import Meeting
from dealwave.meetings.schemas import MeetingCreate
from dealwave.meetings.scope import build_ends_after_condition, select_visible_meetings
from dealwave.scheduling.models import MeetingProposal
from dealwave.scheduling.proposals import list_hosts, list_open_slots, load_proposal_item
from dealwave.scheduling.schemas import FounderMeeting, FounderProposal, FounderSchedule


def select_visible_proposals(user: User) -> Select[MeetingProposal]:
    return select(MeetingProposal).join(Application).where(build_visibility_condition(user))


async def book_slot(
    session: DatabaseSession,
    proposal: MeetingProposal,
    *,
    start_at: datetime,
    actor_id: UUID | None,
) -> Meeting:
    """Return the proposal's meeting, which is at another time when a co-founder picked first."""
    # The fund's lock orders picks of one slot from different proposals; the application's lock
    # orders a pick and a withdrawal.
    await session.get(Fund, proposal.fund_id, with_for_update={"key_share": True})
    await lock_application(session, application_id=proposal.application_id)
    if not await session.get(MeetingProposal, proposal.id, populate_existing=True):
        raise NotFoundError(f"proposal {proposal.id} was withdrawn")
    if proposal.meeting_id is not None:
        return await session.get_one(Meeting, proposal.meeting_id)
    if start_at not in await list_open_slots(session, proposal):
        raise ConflictError(f"startAt {start_at.isoformat()} is not open", code="slot_taken")
    hosts = await list_hosts(session, proposal)
    request = MeetingCreate(
        title=proposal.title,
        start_at=start_at,
        duration_min=proposal.duration_min,
        application_id=proposal.application_id,
        attendee_ids=[host.id for host in hosts],
        invites_founders=True,
        location=proposal.location,
    )
    meeting = await store_meeting(session, organizer=hosts[0], request=request, actor_id=actor_id)
    proposal.meeting_id = meeting.id
    return meeting


def is_booking_current(proposal: MeetingProposal, meeting: Meeting) -> bool:
    """False once the booked meeting is cancelled or no longer includes the proposal's founders."""
    return (
        meeting.cancelled_at is None
        and meeting.invites_founders
        and meeting.application_id == proposal.application_id
    )


async def pick_slot(
    session: DatabaseSession, *, user: User, proposal_id: UUID, start_at: datetime
) -> FounderMeeting:
    proposal = await session.scalar(
        select_visible_proposals(user).where(MeetingProposal.id == proposal_id)
    )
    if proposal is None:
        raise NotFoundError(f"proposal {proposal_id} not found")
    require_founder(user)
    meeting = await book_slot(session, proposal, start_at=start_at, actor_id=user.id)
    if not is_booking_current(proposal, meeting):
        raise NotFoundError(f"proposal {proposal_id} is closed")
    return FounderMeeting.model_validate(meeting)


async def get_founder_schedule(session: DatabaseSession, *, user: User) -> FounderSchedule:
    require_founder(user)
    meetings = await session.scalars(
        select_visible_meetings(user)
        .where(build_ends_after_condition(get_current_time()))
        .order_by(Meeting.start_at)
    )
    open_proposals = await session.scalars(
        select_visible_proposals(user).where(MeetingProposal.meeting_id.is_(None))
    )
    proposals = [
        FounderProposal(
            **dict(await load_proposal_item(session, proposal)),
            application_id=proposal.application_id,
        )
        for proposal in open_proposals
    ]
    return FounderSchedule(
        meetings=[FounderMeeting.model_validate(meeting) for meeting in meetings],
        proposals=[proposal for proposal in proposals if proposal.open_slots],
    )

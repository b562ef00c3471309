"""Offering times to an application's founders. An application has at most one open proposal."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from dealwave.accounts.models import Fund, User
from dealwave.accounts.service import select_members
from dealwave.applications.models import Application
from dealwave.applications.scope import get_fund_application
from dealwave.auth.tokens import generate_token, hash_token
from dealwave.core.clock import get_current_time
from dealwave.core.database import DatabaseSession
from dealwave.core.errors import FieldError
from dealwave.core.events import publish_event
from dealwave.mail.service import EmailContent, EmailLink, enqueue_email
from dealwave.meetings.events import FounderMeetingsChangedEvent, MeetingsChangedEvent
from dealwave.meetings.participants import list_founders
from dealwave.meetings.validation import validate_attendees, validate_founder_invitation
from dealwave.meetings.wording import format_period
from dealwave.notifications.models import EmailPolicy, NotificationKind
from dealwave.notifications.service import NotificationContent, notify_users
from dealwave.scheduling.availability import find_busy_until, list_attended_meetings
from dealwave.scheduling.models import MeetingProposal, ProposalLink
from dealwave.scheduling.schemas import OpenProposal, ProposalCreate, ProposalItem


async def list_hosts(session: DatabaseSession, proposal: MeetingProposal) -> Sequence[User]:
    """List the proposal's attendees who are still members, its organizer first."""
    statement = (
        select_members(proposal.fund_id)
        .where(User.id.in_(proposal.attendee_ids))
        .order_by(User.id != proposal.organizer_id, User.name)
    )
    return (await session.scalars(statement)).all()


async def list_open_slots(session: DatabaseSession, proposal: MeetingProposal) -> list[datetime]:
    hosts = await list_hosts(session, proposal)
    future_slots = [slot for slot in proposal.slots if slot > get_current_time()]
    if not hosts or not future_slots:
        return []
    duration = timedelta(minutes=proposal.duration_min)
    meetings = await list_attended_meetings(
        session,
        fund_id=proposal.fund_id,
        attendee_ids=[host.id for host in hosts],
        start_at=future_slots[0],
        end_at=future_slots[-1] + duration,
    )
    return [slot for slot in future_slots if not find_busy_until(meetings, slot, slot + duration)]


async def load_proposal_item(session: DatabaseSession, proposal: MeetingProposal) -> ProposalItem:
    return ProposalItem(
        id=proposal.id,
        title=proposal.title,
        duration_min=proposal.duration_min,
        open_slots=await list_open_slots(session, proposal),
    )


async def find_open_proposal(
    session: DatabaseSession, application: Application
) -> MeetingProposal | None:
    statement = select(MeetingProposal).where(
        MeetingProposal.application_id == application.id, MeetingProposal.meeting_id.is_(None)
    )
    return (await session.scalars(statement)).one_or_none()


async def get_open_proposal(
    session: DatabaseSession, *, user: User, application_id: UUID
) -> OpenProposal:
    application = await get_fund_application(session, user=user, application_id=application_id)
    proposal = await find_open_proposal(session, application)
    return OpenProposal(proposal=await load_proposal_item(session, proposal) if proposal else None)


def publish_proposal_change(session: DatabaseSession, application: Application) -> None:
    publish_event(session, MeetingsChangedEvent(), audience="fund", audience_id=application.fund_id)
    if application.startup_id is not None:
        event = FounderMeetingsChangedEvent()
        publish_event(session, event, audience="startup", audience_id=application.startup_id)


def format_slot(proposal: MeetingProposal, slot: datetime, time_zone: str) -> str:
    return format_period(slot, slot + timedelta(minutes=proposal.duration_min), time_zone)


async def send_proposal(session: DatabaseSession, proposal: MeetingProposal, *, user: User) -> None:
    fund = await session.get_one(Fund, proposal.fund_id)
    subject = f"Pick a time to meet {fund.name}"
    summary = f"{user.name} proposes “{proposal.title}” ({proposal.duration_min} minutes)."
    founders = await list_founders(
        session, application_id=proposal.application_id, default_time_zone=user.time_zone
    )
    for founder in founders:
        token = generate_token()
        session.add(
            ProposalLink(
                token_hash=hash_token(token),
                proposal_id=proposal.id,
                email=founder.email,
                time_zone=founder.time_zone,
            )
        )
        email_content = EmailContent(
            subject=subject,
            paragraphs=[summary, "Pick the time that suits you and it is booked for everyone."],
            bullet_points=[
                format_slot(proposal, slot, founder.time_zone) for slot in proposal.slots
            ],
            link=EmailLink("Pick a time", f"{session.settings.public_url}/meet/{token}"),
            reply_to=user.email,
        )
        enqueue_email(session, email_content, recipient=founder.email)
    notification_content = NotificationContent(
        kind=NotificationKind.MEETING,
        title=subject,
        body=summary,
        link_path=f"applications/{proposal.application_id}",
        deduplication_key=f"proposal:{proposal.id}",
        application_id=proposal.application_id,
        email_policy=EmailPolicy.NONE,
    )
    user_ids = [founder.user_id for founder in founders if founder.user_id]
    await notify_users(session, notification_content, user_ids=user_ids)


async def withdraw_proposal(session: DatabaseSession, *, user: User, application_id: UUID) -> None:
    application = await get_fund_application(
        session, user=user, application_id=application_id, for_update=True
    )
    if proposal := await find_open_proposal(session, application):
        await session.delete(proposal)
        publish_proposal_change(session, application)


async def create_proposal(
    session: DatabaseSession, *, user: User, application_id: UUID, request: ProposalCreate
) -> None:
    """Replace the application's open proposal and email each founder a link."""
    application = await get_fund_application(
        session, user=user, application_id=application_id, for_update=True
    )
    stored_proposal = await session.get(MeetingProposal, request.id)
    if stored_proposal and stored_proposal.application_id == application.id:
        return
    validate_founder_invitation(application)
    await validate_attendees(
        session, fund_id=application.fund_id, attendee_ids=request.attendee_ids
    )
    proposal = MeetingProposal(
        **request.model_dump(exclude={"slots"}),
        slots=sorted(set(request.slots)),
        fund_id=application.fund_id,
        application_id=application.id,
        organizer_id=user.id,
    )
    if taken_slots := set(proposal.slots) - set(await list_open_slots(session, proposal)):
        slot_text = format_slot(proposal, min(taken_slots), user.time_zone)
        raise FieldError({"slots": f"{slot_text} is not free. Remove it and send again."})
    if previous_proposal := await find_open_proposal(session, application):
        await session.delete(previous_proposal)
    session.add(proposal)
    await session.flush()
    await send_proposal(session, proposal, user=user)
    publish_proposal_change(session, application)

"""The public page on which a founder picks a proposed time. The emailed token authorizes it."""

from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime, timedelta
from http import HTTPStatus

from fastapi.responses import HTMLResponse
from sqlalchemy import select

from dealwave.accounts.models import Fund, StartupFounder
from dealwave.applications.models import Application
from dealwave.auth.tokens import hash_token
from dealwave.core.database import DatabaseSession
from dealwave.core.errors import ConflictError, NotFoundError
from dealwave.core.templates import render_page
from dealwave.meetings.models import Meeting
from dealwave.meetings.participants import build_entry
from dealwave.meetings.wording import format_day, format_time_range
from dealwave.scheduling.booking import book_slot, is_booking_current
from dealwave.scheduling.models import MeetingProposal, ProposalLink
from dealwave.scheduling.proposals import list_hosts, list_open_slots


@dataclass(frozen=True)
class SlotText:
    start_at: str
    end_at: str
    day: str
    time_range: str


def build_slot_text(start_at: datetime, duration_min: int, time_zone: str) -> SlotText:
    end_at = start_at + timedelta(minutes=duration_min)
    return SlotText(
        start_at=start_at.isoformat(),
        end_at=end_at.isoformat(),
        day=format_day(start_at, time_zone),
        time_range=format_time_range(start_at, end_at, time_zone),
    )


async def find_link(session: DatabaseSession, token: str) -> ProposalLink | None:
    statement = (
        select(ProposalLink)
        .join(MeetingProposal)
        .join(Application)
        .join(StartupFounder, StartupFounder.startup_id == Application.startup_id)
        .where(
            ProposalLink.token_hash == hash_token(token),
            StartupFounder.email == ProposalLink.email,
            Application.deleted_at.is_(None),
        )
    )
    return (await session.scalars(statement)).one_or_none()


def render_closed_page() -> HTMLResponse:
    return render_page("scheduling/closed.html", status_code=HTTPStatus.NOT_FOUND)


async def render_pick_page(
    session: DatabaseSession, *, token: str, has_picked: bool = False
) -> HTMLResponse:
    link = await find_link(session, token)
    if link is None:
        return render_closed_page()
    proposal = await session.get_one(MeetingProposal, link.proposal_id)
    fund = await session.get_one(Fund, proposal.fund_id)
    if proposal.meeting_id is None:
        return render_page(
            "scheduling/pick.html",
            fund_name=fund.name,
            proposal=proposal,
            host_names=[host.name for host in await list_hosts(session, proposal)],
            slots=[
                build_slot_text(start_at, proposal.duration_min, link.time_zone)
                for start_at in await list_open_slots(session, proposal)
            ],
            time_zone=link.time_zone,
            is_slot_taken=has_picked,
        )
    meeting = await session.get_one(Meeting, proposal.meeting_id)
    if not is_booking_current(proposal, meeting):
        return render_closed_page()
    return render_page(
        "scheduling/booked.html",
        fund_name=fund.name,
        entry=build_entry(meeting),
        slot=build_slot_text(meeting.start_at, meeting.duration_min, link.time_zone),
        time_zone=link.time_zone,
    )


async def submit_pick(session: DatabaseSession, *, token: str, start_at: datetime) -> HTMLResponse:
    if link := await find_link(session, token):
        proposal = await session.get_one(MeetingProposal, link.proposal_id)
        # The page rendered next explains a taken slot or a withdrawn proposal.
        with suppress(ConflictError, NotFoundError):
            await book_slot(session, proposal, start_at=start_at, actor_id=None)
    return await render_pick_page(session, token=token, has_picked=True)

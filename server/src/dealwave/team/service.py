"""Administrators' management of their fund's members."""

from uuid import UUID

from sqlalchemy import update

from dealwave.accounts.events import FundUpdatedEvent
from dealwave.accounts.models import Fund, Role, User
from dealwave.accounts.permissions import require_admin, require_member
from dealwave.accounts.service import find_member, publish_access_change, select_members
from dealwave.applications.events import ApplicationsInvalidatedEvent
from dealwave.applications.models import Application
from dealwave.auth.sessions import deactivate_user
from dealwave.core.database import DatabaseSession
from dealwave.core.errors import ConflictError, FieldError, NotFoundError
from dealwave.core.events import publish_event
from dealwave.funds.members import add_member, send_invitation
from dealwave.funds.schemas import MemberInvitation
from dealwave.team.schemas import MemberUpdate


async def get_managed_member(session: DatabaseSession, *, user: User, member_id: UUID) -> User:
    member = await find_member(session, user.fund_id, member_id) if user.fund_id else None
    if member is None:
        raise NotFoundError(f"member {member_id} not found")
    require_admin(user)
    return member


async def require_another_admin(session: DatabaseSession, member: User) -> None:
    """A pending invitation does not count, because it may have gone to a mistyped address."""
    fund_id = require_member(member)
    # The lock stops two administrators from removing each other at the same time.
    await session.get_one(Fund, fund_id, with_for_update={"key_share": True})
    other_admins = select_members(fund_id).where(
        User.is_admin, User.id != member.id, User.first_signed_in_at.is_not(None)
    )
    if await session.scalar(other_admins) is None:
        raise ConflictError(f"member {member.id} is the last administrator", code="last_admin")


async def invite_member(
    session: DatabaseSession, *, user: User, invitation: MemberInvitation
) -> User:
    fund = await session.get_one(Fund, require_admin(user))
    if await session.scalar(select_members(fund.id).filter_by(email=invitation.email)):
        raise FieldError({"email": "This person is already in your team or invited to it."})
    return await add_member(session, fund=fund, invitation=invitation)


async def resend_invitation(session: DatabaseSession, *, user: User, member_id: UUID) -> None:
    member = await get_managed_member(session, user=user, member_id=member_id)
    if member.first_signed_in_at is not None or member.email is None:
        raise ConflictError(f"member {member_id} has already accepted the invitation")
    send_invitation(session, fund=await session.get_one(Fund, member.fund_id), email=member.email)


async def update_member(
    session: DatabaseSession, *, user: User, member_id: UUID, change: MemberUpdate
) -> User:
    member = await get_managed_member(session, user=user, member_id=member_id)
    is_admin = change.role is Role.ADMIN or (change.role is Role.DIRECTOR and change.is_admin)
    if member.is_admin and not is_admin:
        await require_another_admin(session, member)
    member.role = change.role
    member.is_admin = is_admin
    publish_event(session, FundUpdatedEvent(), audience="fund", audience_id=require_member(member))
    publish_access_change(session, user_id=member.id)
    return member


async def hand_over_applications(
    session: DatabaseSession, member: User, successor_id: UUID | None
) -> None:
    fund_id = require_member(member)
    if successor_id is not None:
        successor = await find_member(session, fund_id, successor_id)
        if successor is None or successor is member:
            raise FieldError({"successorId": "Choose another member of your fund."})
    await session.execute(
        update(Application)
        .where(Application.lead_manager_id == member.id)
        .values(lead_manager_id=successor_id, version=Application.version + 1)
    )
    publish_event(session, ApplicationsInvalidatedEvent(), audience="fund", audience_id=fund_id)


async def remove_from_fund(
    session: DatabaseSession, member: User, *, successor_id: UUID | None
) -> None:
    """End all access of `member`; their applications go to `successor_id` or lose their lead."""
    fund_id = require_member(member)
    if member.is_admin:
        await require_another_admin(session, member)
    await hand_over_applications(session, member, successor_id)
    await deactivate_user(session, member)
    publish_event(session, FundUpdatedEvent(), audience="fund", audience_id=fund_id)

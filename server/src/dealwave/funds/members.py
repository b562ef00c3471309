"""Invitation and presentation of fund members."""

from dealwave.accounts.events import FundUpdatedEvent
from dealwave.accounts.models import Fund, Role, User
from dealwave.accounts.service import (
    derive_name_from_email,
    find_founder_by_email,
    find_user_by_email,
)
from dealwave.core.database import DatabaseSession
from dealwave.core.errors import FieldError
from dealwave.core.events import publish_event
from dealwave.core.settings import Settings
from dealwave.funds.schemas import Member, MemberInvitation
from dealwave.mail.service import EmailContent, build_download_link, enqueue_email
from dealwave.media.urls import build_image_url


def get_member_status(user: User) -> str:
    if user.removed_at is not None:
        return "removed"
    return "invited" if user.first_signed_in_at is None else "active"


def build_member(settings: Settings, user: User) -> Member:
    return Member(
        id=user.id,
        name=user.name,
        email=user.email,
        role=user.role,
        is_admin=user.is_admin,
        photo_url=build_image_url(settings, user.photo_id),
        status=get_member_status(user),
    )


def send_invitation(session: DatabaseSession, *, fund: Fund, email: str) -> None:
    content = EmailContent(
        subject=f"Join {fund.name} on Dealwave",
        paragraphs=[
            f"You are invited to review applications with {fund.name}.",
            f"Open the Dealwave app and sign in with {email}. We will email you a code.",
        ],
        link=build_download_link(session.settings),
    )
    enqueue_email(session, content, recipient=email)


async def add_member(session: DatabaseSession, *, fund: Fund, invitation: MemberInvitation) -> User:
    email = invitation.email
    existing_user = await find_user_by_email(session, email=email)
    if existing_user or await find_founder_by_email(session, email=email):
        raise FieldError({"email": "This email already belongs to a Dealwave account."})
    member = User(
        email=email,
        name=invitation.name or derive_name_from_email(email),
        role=invitation.role,
        fund_id=fund.id,
        is_admin=invitation.role is Role.ADMIN,
        currency=fund.currency,
    )
    session.add(member)
    await session.flush()
    send_invitation(session, fund=fund, email=email)
    publish_event(session, FundUpdatedEvent(), audience="fund", audience_id=fund.id)
    return member

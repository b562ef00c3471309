"""Checks that a meeting links only to the caller's own fund."""

from collections.abc import Iterable
from uuid import UUID

from dealwave.accounts.models import User
from dealwave.accounts.service import select_members
from dealwave.applications.models import Application
from dealwave.core.database import DatabaseSession
from dealwave.core.errors import FieldError


async def validate_attendees(
    session: DatabaseSession, *, fund_id: UUID, attendee_ids: Iterable[UUID]
) -> None:
    member_ids = await session.scalars(select_members(fund_id).with_only_columns(User.id))
    if not set(attendee_ids) <= set(member_ids):
        raise FieldError({"attendeeIds": "Choose current members of your team."})


def validate_founder_invitation(application: Application | None) -> None:
    if application is None:
        raise FieldError({"invitesFounders": "Link an application to invite its founders."})
    if application.startup_id is None:
        message = f"{application.name} is private to your fund. Invite its founder first."
        raise FieldError({"invitesFounders": message})

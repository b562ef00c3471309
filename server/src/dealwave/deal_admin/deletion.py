"""Deleting an application together with its stored files."""

from uuid import UUID

from sqlalchemy import CompoundSelect, delete, select, union_all, update

from dealwave.accounts.models import User
from dealwave.accounts.permissions import require_director_or_admin
from dealwave.applications.events import ApplicationsInvalidatedEvent
from dealwave.applications.models import Application, ApplicationDocument
from dealwave.applications.publishing import publish_to_founders
from dealwave.applications.scope import get_fund_application
from dealwave.chats.models import Message
from dealwave.core.database import DatabaseSession
from dealwave.core.events import publish_event
from dealwave.media.service import delete_files
from dealwave.meetings.cancellation import cancel_application_meetings
from dealwave.meetings.models import Meeting


async def purge_application(session: DatabaseSession, *, application_id: UUID) -> None:
    """Delete the row and its files. Meetings, recordings and pitches are only unlinked."""
    select_file_ids: CompoundSelect[UUID | None] = union_all(
        select(Application.logo_id).where(Application.id == application_id),
        select(ApplicationDocument.file_id).where(
            ApplicationDocument.application_id == application_id
        ),
        select(Message.file_id).where(Message.application_id == application_id),
    )
    file_ids = [file_id for file_id in await session.scalars(select_file_ids) if file_id]
    # Otherwise, linking such a meeting to another application would invite its founders.
    linked_meetings = update(Meeting).where(Meeting.application_id == application_id)
    await session.execute(linked_meetings.values(invites_founders=False))
    await session.execute(delete(Application).where(Application.id == application_id))
    await delete_files(session, file_ids=file_ids)


async def delete_application(session: DatabaseSession, *, user: User, application_id: UUID) -> None:
    application = await get_fund_application(
        session, user=user, application_id=application_id, for_update=True
    )
    fund_id = require_director_or_admin(user)
    publish_event(session, ApplicationsInvalidatedEvent(), audience="fund", audience_id=fund_id)
    publish_to_founders(session, application)
    await cancel_application_meetings(session, user=user, application_id=application_id)
    await purge_application(session, application_id=application_id)

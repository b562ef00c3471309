"""Choosing the member who leads an application."""

from uuid import UUID

from dealwave.accounts.models import User
from dealwave.accounts.service import find_member
from dealwave.applications.cards import load_card
from dealwave.applications.investment_manager import find_investment_manager_id
from dealwave.applications.models import Application
from dealwave.applications.publishing import publish_application, publish_to_founders
from dealwave.applications.schemas import ApplicationCard
from dealwave.applications.scope import get_fund_application
from dealwave.core.clock import get_current_time
from dealwave.core.database import DatabaseSession
from dealwave.core.errors import FieldError
from dealwave.notifications.models import NotificationKind
from dealwave.notifications.service import NotificationContent, notify_users


async def validate_lead(session: DatabaseSession, *, fund_id: UUID, lead_manager_id: UUID) -> None:
    if await find_member(session, fund_id, lead_manager_id) is None:
        raise FieldError({"leadManagerId": "Choose a current member of your fund."})


def build_lead_notification(application: Application, actor: User) -> NotificationContent:
    return NotificationContent(
        kind=NotificationKind.LEAD_ASSIGNED,
        title=f"You now lead {application.name}",
        body=f"{actor.name} made you the lead.",
        link_path=f"applications/{application.id}",
        deduplication_key=f"lead:{application.id}:{application.version}",
        application_id=application.id,
    )


async def set_lead(
    session: DatabaseSession, *, user: User, application_id: UUID, lead_manager_id: UUID | None
) -> ApplicationCard:
    """Assign the lead, or remove it when `lead_manager_id` is None."""
    application = await get_fund_application(
        session, user=user, application_id=application_id, for_update=True
    )
    if application.lead_manager_id == lead_manager_id:
        return await load_card(session, application_id=application_id)
    if lead_manager_id is not None and lead_manager_id != user.id:
        await validate_lead(session, fund_id=application.fund_id, lead_manager_id=lead_manager_id)
        content = build_lead_notification(application, user)
        await notify_users(session, content, user_ids=[lead_manager_id])
    previous_manager_id = await find_investment_manager_id(session, application)
    application.lead_manager_id = lead_manager_id
    application.last_activity_at = get_current_time()
    if await find_investment_manager_id(session, application) != previous_manager_id:
        publish_to_founders(session, application)
    return await publish_application(session, application)

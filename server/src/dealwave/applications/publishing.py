"""Announcing a changed application to open screens."""

from uuid import UUID

from dealwave.applications.cards import load_card
from dealwave.applications.events import ApplicationUpdatedEvent, FounderApplicationUpdatedEvent
from dealwave.applications.models import Application
from dealwave.applications.schemas import ApplicationCard
from dealwave.core.clock import get_current_time
from dealwave.core.database import DatabaseSession
from dealwave.core.events import publish_event


def publish_card(session: DatabaseSession, card: ApplicationCard, *, fund_id: UUID) -> None:
    event = ApplicationUpdatedEvent(application=card)
    publish_event(session, event, audience="fund", audience_id=fund_id)


async def publish_application(
    session: DatabaseSession, application: Application
) -> ApplicationCard:
    """Increment the version of the locked `application` and send its card to the fund."""
    application.version += 1
    application.updated_at = get_current_time()
    card = await load_card(session, application_id=application.id)
    publish_card(session, card, fund_id=application.fund_id)
    return card


def publish_to_founders(session: DatabaseSession, application: Application) -> None:
    """Call it only for a change that founders can see, because the event's timing is a signal."""
    if application.startup_id is not None:
        event = FounderApplicationUpdatedEvent(application_id=application.id)
        publish_event(session, event, audience="startup", audience_id=application.startup_id)

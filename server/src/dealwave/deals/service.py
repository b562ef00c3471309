"""Deals that a fund enters and edits itself, until it invites their founder."""

from uuid import UUID

from dealwave.accounts.models import User
from dealwave.accounts.permissions import require_member
from dealwave.applications.assessment import rescore_application
from dealwave.applications.cards import load_card
from dealwave.applications.creation import NewApplication, create_application
from dealwave.applications.facts_edits import apply_facts_edit, build_editable_facts
from dealwave.applications.facts_form import parse_facts_form
from dealwave.applications.models import Application, ApplicationSource
from dealwave.applications.schemas import ApplicationCard
from dealwave.applications.scope import get_fund_application, select_visible_applications
from dealwave.core.database import DatabaseSession
from dealwave.core.errors import ForbiddenError
from dealwave.deals.schemas import DealCreate, DealUpdate, PrivateDeal
from dealwave.media.logo_edits import claim_logo


def require_private(application: Application) -> None:
    if application.startup_id is not None:
        raise ForbiddenError(
            f"application {application.id} must be private, but a founder has access",
            code="founder_has_access",
        )


async def get_private_deal(
    session: DatabaseSession, *, user: User, application_id: UUID
) -> PrivateDeal:
    application = await get_fund_application(session, user=user, application_id=application_id)
    require_private(application)
    return PrivateDeal(
        **dict(build_editable_facts(session.settings, application)),
        contact_name=application.contact_name,
        contact_email=application.contact_email,
        stage=application.stage,
    )


async def update_deal(
    session: DatabaseSession, *, user: User, application_id: UUID, update: DealUpdate
) -> ApplicationCard:
    application = await get_fund_application(
        session, user=user, application_id=application_id, for_update=True
    )
    require_private(application)
    await apply_facts_edit(session, application, user=user, edit=update)
    for field in update.model_fields_set & {"contact_name", "contact_email"}:
        setattr(application, field, getattr(update, field))
    return await rescore_application(session, application)


async def create_deal(
    session: DatabaseSession, *, user: User, request: DealCreate
) -> ApplicationCard:
    fund_id = require_member(user)
    # A form that is saved again after a lost response can hold newer input than the stored row.
    if await session.scalar(select_visible_applications(user).filter_by(id=request.id)):
        return await update_deal(session, user=user, application_id=request.id, update=request)
    new_application = NewApplication(
        id=request.id,
        facts=parse_facts_form(request.facts),
        source=ApplicationSource.MANUAL,
        contact_name=request.contact_name,
        contact_email=request.contact_email,
        logo_id=await claim_logo(session, user=user, edit=request),
    )
    await create_application(session, fund_id=fund_id, request=new_application)
    return await load_card(session, application_id=request.id)

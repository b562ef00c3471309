"""Giving a founder access to a private application."""

from uuid import UUID

from dealwave.accounts.models import Fund, User
from dealwave.applications.assessment import rescore_application
from dealwave.applications.cards import load_card
from dealwave.applications.creation import create_startup
from dealwave.applications.schemas import ApplicationCard
from dealwave.applications.scope import get_fund_application
from dealwave.core.database import DatabaseSession
from dealwave.deals.schemas import DealInvitation
from dealwave.deals.service import require_private
from dealwave.mail.service import EmailContent, build_download_link, enqueue_email
from dealwave.scoring.facts import ApplicationFacts


async def invite_founder(
    session: DatabaseSession, *, user: User, application_id: UUID, invitation: DealInvitation
) -> ApplicationCard:
    application = await get_fund_application(
        session, user=user, application_id=application_id, for_update=True
    )
    if application.startup_id is not None and application.contact_email == invitation.contact_email:
        return await load_card(session, application_id=application_id)
    require_private(application)

    # Always a new startup: an existing one of this email could be another company.
    startup = await create_startup(
        session,
        facts=ApplicationFacts.model_validate(application),
        founder_email=invitation.contact_email,
        founder_name=invitation.contact_name,
    )
    application.startup_id = startup.id
    application.contact_email = invitation.contact_email
    application.contact_name = invitation.contact_name
    application.founder_stage = application.stage

    fund = await session.get_one(Fund, application.fund_id)
    content = EmailContent(
        subject=f"{fund.name} invites you to follow {application.name} on Dealwave",
        paragraphs=[
            f"{user.name} of {fund.name} added {application.name} to the fund's deal flow.",
            "In the Dealwave app you can see where you stand, correct the details, "
            "share documents and talk to the team.",
            f"Sign in with {invitation.contact_email}. We will email you a code.",
        ],
        link=build_download_link(session.settings),
        reply_to=user.email,
    )
    enqueue_email(session, content, recipient=invitation.contact_email)
    # The fund's own files stop counting towards the score.
    return await rescore_application(session, application)

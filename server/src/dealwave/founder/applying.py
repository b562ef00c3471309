"""Applying to another fund with the answers of an earlier application."""

import re
from uuid import UUID

from sqlalchemy import func, or_, select

from dealwave.accounts.models import Fund, User
from dealwave.applications.assessment import list_documents
from dealwave.applications.creation import NewApplication, create_application
from dealwave.applications.facts_edits import parse_changed_facts
from dealwave.applications.models import Application, ApplicationDocument, ApplicationSource
from dealwave.applications.scope import select_visible_applications
from dealwave.core.database import DatabaseSession
from dealwave.core.errors import FieldError
from dealwave.founder.defaults import update_startup_defaults
from dealwave.founder.listing import build_public_fund
from dealwave.founder.schemas import FounderApplicationCreate, FundLinkQuery, PublicFund
from dealwave.founder.scope import DECIDED_STAGES, get_own_application
from dealwave.media.logo_edits import claim_logo
from dealwave.media.service import copy_file
from dealwave.summaries.service import enqueue_automatic_summary


async def get_fund_by_link(session: DatabaseSession, *, fund_link: str) -> Fund:
    """Accept this server's form link with or without its scheme, also inside pasted text."""
    server_address = session.settings.public_url.partition("://")[2]
    match = re.search(rf"{re.escape(server_address)}/apply/([a-z0-9-]+)", fund_link, re.IGNORECASE)
    fund = await session.scalar(select(Fund).filter_by(slug=match[1].lower())) if match else None
    if fund is None:
        raise FieldError({"fundLink": "No fund has this link. Paste the whole application link."})
    return fund


async def get_target_fund(
    session: DatabaseSession, *, user: User, source: Application, fund_link: str
) -> Fund:
    """Return the linked fund, unless it has an open application of the same company."""
    fund = await get_fund_by_link(session, fund_link=fund_link)
    # Each fund's invitation creates its own startup, so one company can have several.
    is_same_company = or_(
        Application.startup_id == source.startup_id,
        func.lower(Application.name) == func.lower(source.name),
    )
    open_applications = select_visible_applications(user).where(
        Application.fund_id == fund.id,
        Application.founder_stage.not_in(DECIDED_STAGES),
        is_same_company,
    )
    if await session.scalar(open_applications):
        raise FieldError({"fundLink": f"You already have an open application with {fund.name}."})
    return fund


async def preview_target_fund(
    session: DatabaseSession, *, user: User, query: FundLinkQuery
) -> PublicFund:
    source = await get_own_application(
        session, user=user, application_id=query.source_application_id
    )
    fund = await get_target_fund(session, user=user, source=source, fund_link=query.fund_link)
    return build_public_fund(session.settings, fund)


async def get_chosen_documents(
    session: DatabaseSession, source: Application, document_ids: list[UUID]
) -> list[ApplicationDocument]:
    documents = [
        document
        for document in await list_documents(session, application_id=source.id)
        if document.id in document_ids and not document.is_from_fund
    ]
    if len(documents) < len(set(document_ids)):
        message = "A document that you chose has been removed. Go back and choose again."
        raise FieldError({"documentIds": message})
    return documents


async def apply_to_fund(
    session: DatabaseSession, *, user: User, request: FounderApplicationCreate
) -> None:
    source = await get_own_application(
        session, user=user, application_id=request.source_application_id, for_update=True
    )
    if await session.scalar(select_visible_applications(user).filter_by(id=request.id)):
        return
    fund = await get_target_fund(session, user=user, source=source, fund_link=request.fund_link)
    facts = parse_changed_facts(source, request.facts)
    documents = await get_chosen_documents(session, source, request.document_ids)
    logo_id = await claim_logo(session, user=user, edit=request)
    if source.logo_id is not None and not request.changes_logo:
        logo_id = (await copy_file(session, file_id=source.logo_id)).id
    new_application = NewApplication(
        id=request.id,
        facts=facts,
        source=ApplicationSource.FORM,
        startup_id=source.startup_id,
        contact_email=user.email,
        contact_name=user.name,
        logo_id=logo_id,
    )
    copies = [
        (document.kind, await copy_file(session, file_id=document.file_id))
        for document in documents
    ]
    application = await create_application(
        session, fund_id=fund.id, request=new_application, documents=copies
    )
    await update_startup_defaults(
        session,
        application,
        fact_fields=request.facts.model_fields_set,
        changes_logo=request.changes_logo,
    )
    await enqueue_automatic_summary(session, user=user, application=application)

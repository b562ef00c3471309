"""Creating or updating an application by the platform's own id."""

from uuid import UUID

from sqlalchemy import func, select

from dealwave.accounts.models import Startup
from dealwave.accounts.service import select_startup_ids
from dealwave.applications.assessment import rescore_application
from dealwave.applications.creation import NewApplication, create_application, create_startup
from dealwave.applications.editing import merge_facts
from dealwave.applications.models import Application, ApplicationSource
from dealwave.applications.schemas import Assessment
from dealwave.core.database import DatabaseSession
from dealwave.platform_api.schemas import PlatformApplication
from dealwave.scoring.facts import ApplicationFacts


def extract_facts(body: PlatformApplication) -> ApplicationFacts:
    return ApplicationFacts.model_validate(body.model_dump(exclude_unset=True))


async def resolve_startup_id(session: DatabaseSession, body: PlatformApplication) -> UUID | None:
    """Use the contact's own startup of this name, or create one; a name alone matches nothing."""
    if body.contact_email is None:
        return None
    startup = await session.scalar(
        select(Startup).where(
            Startup.id.in_(select_startup_ids(body.contact_email)),
            func.lower(Startup.name) == func.lower(body.name),
        )
    )
    startup = startup or await create_startup(
        session, facts=body, founder_email=body.contact_email, founder_name=body.contact_name
    )
    return startup.id


async def update_contact(
    session: DatabaseSession, application: Application, body: PlatformApplication
) -> None:
    """Once founders have access, they decide the contact: one can leave or delete their account."""
    if application.startup_id is None and body.contact_email is not None:
        application.startup_id = await resolve_startup_id(session, body)
        application.contact_email = body.contact_email
    is_same_contact = body.contact_email in (None, application.contact_email)
    if is_same_contact and "contact_name" in body.model_fields_set:
        application.contact_name = body.contact_name


async def update_application(
    session: DatabaseSession, application: Application, body: PlatformApplication
) -> None:
    await update_contact(session, application, body)
    merge_facts(application, extract_facts(body))
    merged_values = (application.platform_assessment or {}) | body.model_dump(exclude_unset=True)
    application.platform_assessment = Assessment.model_validate(merged_values).model_dump()
    await rescore_application(session, application)


async def upsert_application(
    session: DatabaseSession, *, fund_id: UUID, external_id: str, body: PlatformApplication
) -> Application:
    # Makes concurrent requests for a new `external_id` run one after another.
    lock_key = func.hashtextextended(f"{fund_id}:{external_id}", 0)
    await session.execute(select(func.pg_advisory_xact_lock(lock_key)))
    statement = select(Application).filter_by(fund_id=fund_id, external_id=external_id)
    if application := await session.scalar(statement.with_for_update(key_share=True)):
        await update_application(session, application, body)
        return application
    request = NewApplication(
        facts=extract_facts(body),
        source=ApplicationSource.PLATFORM,
        startup_id=await resolve_startup_id(session, body),
        contact_email=body.contact_email,
        contact_name=body.contact_name,
        external_id=external_id,
        platform_assessment=Assessment.model_validate(body.model_dump()),
    )
    return await create_application(session, fund_id=fund_id, request=request)

"""The one path by which applications arrive: form, manual entry, import and platform API."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import select

from dealwave.accounts.models import Startup, User
from dealwave.accounts.service import add_founder, select_members
from dealwave.applications.assessment import build_score_values, rescore_application
from dealwave.applications.editing import attach_document
from dealwave.applications.models import Application, ApplicationSource, PassReason, Stage
from dealwave.applications.schemas import Assessment, ExtraField
from dealwave.core.clock import get_current_time
from dealwave.core.database import DatabaseSession, insert_rows
from dealwave.core.models import ColumnValues
from dealwave.core.money import convert_to_reference_eur
from dealwave.media.models import StoredFile
from dealwave.notifications.models import EmailPolicy, NotificationKind
from dealwave.notifications.service import NotificationContent, notify_users
from dealwave.scoring.facts import ApplicationFacts, DocumentKind, RubricInput
from dealwave.scoring.rubric import apply_rubric

EXTERNAL_SOURCES = (ApplicationSource.FORM, ApplicationSource.PLATFORM)


@dataclass(frozen=True, kw_only=True)
class NewApplication:
    """Without `startup_id` the application is private to the fund."""

    facts: ApplicationFacts
    source: ApplicationSource
    id: UUID = field(default_factory=uuid4)
    startup_id: UUID | None = None
    contact_email: str | None = None
    contact_name: str | None = None
    logo_id: UUID | None = None
    stage: Stage = Stage.NEW
    pass_reason: PassReason | None = None
    lead_manager_id: UUID | None = None
    created_at: datetime = field(default_factory=get_current_time)
    extra_fields: Sequence[ExtraField] = ()
    import_id: UUID | None = None
    external_id: str | None = None
    platform_assessment: Assessment | None = None


def build_application_values(fund_id: UUID, request: NewApplication) -> ColumnValues:
    """Return the scored row as plain values, which insert faster than an entity."""
    facts, assessment = request.facts, request.platform_assessment
    platform_assessment = assessment.model_dump() if assessment else None
    result = apply_rubric(RubricInput(facts, has_logo=request.logo_id is not None))
    return {
        **facts.model_dump(),
        **build_score_values(
            result, model_assessment=None, platform_assessment=platform_assessment
        ),
        "ask_reference_eur": convert_to_reference_eur(facts.ask_amount, facts.currency),
        "id": request.id,
        "fund_id": fund_id,
        "source": request.source,
        "startup_id": request.startup_id,
        "contact_email": request.contact_email,
        "contact_name": request.contact_name,
        "logo_id": request.logo_id,
        "stage": request.stage,
        "pass_reason": request.pass_reason,
        "lead_manager_id": request.lead_manager_id,
        "created_at": request.created_at,
        "stage_changed_at": request.created_at,
        "last_activity_at": request.created_at,
        "extra_fields": [extra_field.model_dump() for extra_field in request.extra_fields],
        "import_id": request.import_id,
        "external_id": request.external_id,
        "platform_assessment": platform_assessment,
    }


async def create_applications(
    session: DatabaseSession, *, fund_id: UUID, requests: Sequence[NewApplication]
) -> None:
    """Score and store a batch, without events or notifications."""
    rows = [build_application_values(fund_id, request) for request in requests]
    await insert_rows(session, Application, rows)


async def find_previous_decision(
    session: DatabaseSession, application: Application
) -> Stage | None:
    if application.startup_id is None:
        return None
    stages = await session.scalars(
        select(Application.stage)
        .filter_by(fund_id=application.fund_id, startup_id=application.startup_id, deleted_at=None)
        .where(Application.id != application.id)
        .order_by(Application.created_at.desc())
    )
    return stages.first()


async def notify_fund_of_application(session: DatabaseSession, application: Application) -> None:
    content = NotificationContent(
        kind=NotificationKind.NEW_APPLICATION,
        title=f"{application.name} applied",
        body=application.summary,
        link_path=f"applications/{application.id}",
        deduplication_key=f"application:{application.id}",
        application_id=application.id,
        email_policy=EmailPolicy.DAILY_DIGEST,
    )
    member_ids = await session.scalars(
        select_members(application.fund_id).with_only_columns(User.id)
    )
    await notify_users(session, content, user_ids=member_ids)


async def create_application(
    session: DatabaseSession,
    *,
    fund_id: UUID,
    request: NewApplication,
    documents: Sequence[tuple[DocumentKind, StoredFile]] = (),
) -> Application:
    """Store one application with its claimed `documents`, and announce it."""
    await create_applications(session, fund_id=fund_id, requests=[request])
    application = await session.get_one(Application, request.id)
    application.previous_decision = await find_previous_decision(session, application)
    is_external = request.source in EXTERNAL_SOURCES
    for kind, stored_file in documents:
        attach_document(
            session, application, stored_file=stored_file, kind=kind, is_from_fund=not is_external
        )
    await rescore_application(session, application)
    if is_external:
        await notify_fund_of_application(session, application)
    return application


async def create_startup(
    session: DatabaseSession,
    *,
    facts: ApplicationFacts,
    founder_email: str,
    founder_name: str | None,
) -> Startup:
    """Create a startup whose applications `founder_email` can see."""
    startup = Startup(name=facts.name)
    session.add(startup)
    await session.flush()
    await add_founder(
        session, startup_id=startup.id, email=founder_email, name=founder_name, field="contactEmail"
    )
    return startup

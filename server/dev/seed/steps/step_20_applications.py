from uuid import UUID, uuid4

from dealwave.applications.creation import NewApplication, create_application, create_startup
from dealwave.applications.models import Application, ApplicationSource, Stage
from dealwave.applications.schemas import StageUpdate
from dealwave.applications.stages import set_pass_reason, update_stage
from dealwave.core.database import DatabaseSession
from dealwave.core.jobs import run_job
from dealwave.core.runtime import Runtime
from dealwave.funds.service import get_fund_by_slug
from dealwave.media.models import StoredFile
from dealwave.scoring.facts import DocumentKind
from dev.seed.artwork import draw_deck, draw_slides, store_logo, store_pdf
from dev.seed.context import begin_past_transaction, get_seeded_user, rewind_clock
from dev.seed.datasets import SeedApplication, SeedStartup, load_startups

DOCUMENT_TITLES = {
    DocumentKind.DECK: "Pitch deck",
    DocumentKind.FINANCIAL_MODEL: "Financial model",
    DocumentKind.CAP_TABLE: "Cap table",
    DocumentKind.OTHER: "Customer references",
}


async def store_document(
    session: DatabaseSession, startup: SeedStartup, kind: DocumentKind
) -> StoredFile:
    title = DOCUMENT_TITLES[kind]
    if kind is DocumentKind.DECK:
        return await store_pdf(session, name=title, content=draw_deck(startup))
    content = draw_slides({title: f"Invented sample document for {startup.name}."}, startup.color)
    return await store_pdf(session, name=title, content=content)


async def submit_application(
    session: DatabaseSession, startup: SeedStartup, startup_id: UUID, fund_slug: str
) -> Application:
    fund = await get_fund_by_slug(session, slug=fund_slug)
    logo_id = None
    if startup.icon is not None:
        logo_id = (await store_logo(session, icon=startup.icon, color=startup.color)).id
    request = NewApplication(
        facts=startup.build_facts(),
        source=ApplicationSource.FORM,
        startup_id=startup_id,
        contact_email=startup.founder_email,
        contact_name=startup.team[0].name,
        logo_id=logo_id,
    )
    documents = [(kind, await store_document(session, startup, kind)) for kind in startup.documents]
    return await create_application(session, fund_id=fund.id, request=request, documents=documents)


async def replay_moves(runtime: Runtime, application_id: UUID, history: SeedApplication) -> None:
    current_stage = Stage.NEW
    for move in history.moves:
        async with begin_past_transaction(runtime, days_ago=move.days_ago) as session:
            user = await get_seeded_user(session, f"{history.member}@{history.fund}.example")
            update = StageUpdate(stage=move.stage, expected_stage=current_stage, change_id=uuid4())
            await update_stage(session, user=user, application_id=application_id, update=update)
            if move.pass_reason:
                await set_pass_reason(
                    session, user=user, change_id=update.change_id, pass_reason=move.pass_reason
                )
            application = await session.get_one(Application, application_id)
            application.founder_stage = current_stage = move.stage


async def run_step(runtime: Runtime) -> None:
    for seed_startup in load_startups():
        async with runtime.begin_transaction() as session:
            startup = await create_startup(
                session,
                facts=seed_startup.build_facts(),
                founder_email=seed_startup.founder_email,
                founder_name=seed_startup.team[0].name,
            )
        for history in seed_startup.applications:
            with rewind_clock(days_ago=history.days_ago):
                async with runtime.begin_transaction() as session:
                    application = await submit_application(
                        session, seed_startup, startup.id, history.fund
                    )
                # The deck is read here, so that scores are final before a worker has started.
                for job in session.pending_jobs:
                    await run_job(runtime, job)
            await replay_moves(runtime, application.id, history)

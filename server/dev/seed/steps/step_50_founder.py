from uuid import UUID, uuid4

from dealwave.accounts.models import Role
from dealwave.accounts.service import add_founder, list_startup_ids
from dealwave.applications.assessment import list_documents
from dealwave.applications.facts_form import FactsForm
from dealwave.applications.models import Application, Stage
from dealwave.applications.schemas import StageUpdate
from dealwave.applications.stages import update_stage
from dealwave.core.jobs import run_job
from dealwave.core.runtime import Runtime
from dealwave.deals.schemas import DealCreate
from dealwave.deals.service import create_deal
from dealwave.founder.applying import apply_to_fund
from dealwave.founder.schemas import FounderApplicationCreate
from dealwave.funds.schemas import FundCreate, MemberInvitation
from dealwave.funds.service import build_form_url, create_fund
from dealwave.scoring.facts import DocumentKind
from dev.seed.artwork import store_logo
from dev.seed.context import (
    begin_past_transaction,
    get_seeded_application,
    get_seeded_user,
    rewind_clock,
)
from dev.seed.datasets import read_dataset

FOUNDER_EMAIL = "amara@voltgrid.example"


def build_partner_email(fund_values: dict[str, str]) -> str:
    return f"partner@{fund_values['slug']}.example"


async def apply_to_new_fund(runtime: Runtime, fund_values: dict[str, str]) -> UUID:
    async with runtime.begin_transaction() as session:
        administrator = MemberInvitation(email=build_partner_email(fund_values), role=Role.ADMIN)
        fund = await create_fund(
            session, request=FundCreate(**fund_values, administrator=administrator)
        )
        logo = await store_logo(session, icon=fund_values["icon"], color=fund_values["color"])
        fund.logo_id = logo.id

    async with runtime.begin_transaction() as session:
        source = await get_seeded_application(session, "Voltgrid")
        documents = await list_documents(session, application_id=source.id)
        request = FounderApplicationCreate(
            id=uuid4(),
            source_application_id=source.id,
            fund_link=build_form_url(session.settings, fund),
            facts=FactsForm(monthly_revenue="44K", customer_count="30", demo_url=""),
            document_ids=[item.id for item in documents if item.kind is DocumentKind.DECK],
        )
        founder = await get_seeded_user(session, FOUNDER_EMAIL)
        await apply_to_fund(session, user=founder, request=request)
    for job in session.pending_jobs:
        await run_job(runtime, job)
    return request.id


async def run_step(runtime: Runtime) -> None:
    dataset = read_dataset("founder")
    with rewind_clock(days_ago=30):
        await apply_to_new_fund(runtime, dataset["waiting_fund"])
    with rewind_clock(days_ago=52):
        passed_id = await apply_to_new_fund(runtime, dataset["passing_fund"])

    async with begin_past_transaction(runtime, days_ago=45) as session:
        partner = await get_seeded_user(session, build_partner_email(dataset["passing_fund"]))
        update = StageUpdate(stage=Stage.PASSED, expected_stage=Stage.NEW, change_id=uuid4())
        await update_stage(session, user=partner, application_id=passed_id, update=update)
        application = await session.get_one(Application, passed_id)
        application.founder_stage = Stage.PASSED
        application.pass_note = dataset["pass_note"]

    async with runtime.begin_transaction() as session:
        founder = await get_seeded_user(session, FOUNDER_EMAIL)
        [startup_id] = await list_startup_ids(session, user=founder)
        await add_founder(
            session,
            startup_id=startup_id,
            email="tom@voltgrid.example",
            name="Tom Berg",
            field="email",
        )

    async with begin_past_transaction(runtime, days_ago=3) as session:
        manager = await get_seeded_user(session, "maya@northline.example")
        deal = DealCreate(id=uuid4(), **dataset["private_deal"])
        await create_deal(session, user=manager, request=deal)

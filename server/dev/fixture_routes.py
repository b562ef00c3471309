"""Routes with which each end-to-end test creates its own fund and applications."""

from uuid import UUID, uuid4

from fastapi import APIRouter

from dealwave.accounts.models import Role
from dealwave.applications.creation import NewApplication, create_application, create_startup
from dealwave.applications.models import ApplicationSource
from dealwave.applications.schemas import Assessment
from dealwave.core.dependencies import RequestSession
from dealwave.core.schemas import Schema
from dealwave.scoring.facts import ApplicationFacts
from dev.seed.accounts import create_founder_login, create_fund_with_logins
from dev.seed.datasets import DevAccount, load_accounts, load_funds

router = APIRouter(prefix="/dev", include_in_schema=False)


class FundFixture(Schema):
    id: UUID
    slug: str
    accounts: list[DevAccount]


class ApplicationFixtureRequest(Schema):
    fund_id: UUID
    facts: ApplicationFacts
    assessment: Assessment | None = None


class ApplicationFixture(Schema):
    id: UUID
    founder: DevAccount


def copy_to_domain(account: DevAccount, domain: str) -> DevAccount:
    return account.model_copy(update={"email": f"{account.email.partition('@')[0]}@{domain}"})


@router.post("/funds")
async def create_fund_fixture(session: RequestSession) -> FundFixture:
    """Create an empty fund with the members of the main seeded fund, on a unique email domain."""
    template = load_funds()[0].model_copy(update={"slug": f"fund-{uuid4().hex[:10]}"})
    accounts = [
        copy_to_domain(account, f"{template.slug}.example")
        for account in load_accounts()
        if account.tenant_name == template.name
    ]
    fund = await create_fund_with_logins(session, seed_fund=template, accounts=accounts)
    return FundFixture(id=fund.id, slug=fund.slug, accounts=accounts)


@router.post("/applications")
async def create_application_fixture(
    body: ApplicationFixtureRequest, session: RequestSession
) -> ApplicationFixture:
    """Create a new application with a founder who can sign in."""
    template = next(account for account in load_accounts() if account.role is Role.FOUNDER)
    founder = copy_to_domain(template, f"startup-{uuid4().hex[:10]}.example")
    startup = await create_startup(
        session, facts=body.facts, founder_email=founder.email, founder_name=founder.name
    )
    await create_founder_login(session, account=founder)
    request = NewApplication(
        facts=body.facts,
        source=ApplicationSource.FORM,
        startup_id=startup.id,
        contact_email=founder.email,
        contact_name=founder.name,
        platform_assessment=body.assessment,
    )
    application = await create_application(session, fund_id=body.fund_id, request=request)
    return ApplicationFixture(id=application.id, founder=founder)

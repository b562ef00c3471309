"""Funds and users that can sign in with the passwords in `dev/accounts.json`."""

from functools import cache

from dealwave.accounts.models import Fund, Role, User
from dealwave.accounts.service import create_founder_user, select_members
from dealwave.auth.passwords import password_context
from dealwave.core.clock import get_current_time
from dealwave.core.database import DatabaseSession
from dealwave.funds.members import add_member
from dealwave.funds.schemas import FundCreate, MemberInvitation
from dealwave.funds.service import create_fund
from dev.seed.datasets import DevAccount, SeedFund

# These passwords are public, so the lowest cost only makes test sign-ins faster.
MIN_BCRYPT_ROUNDS = 4


@cache
def hash_dev_password(password: str) -> str:
    return password_context.copy(bcrypt__rounds=MIN_BCRYPT_ROUNDS).hash(password)


def activate_login(user: User, account: DevAccount) -> None:
    user.password_hash = hash_dev_password(account.password)
    user.first_signed_in_at = get_current_time()


async def create_fund_with_logins(
    session: DatabaseSession, *, seed_fund: SeedFund, accounts: list[DevAccount]
) -> Fund:
    administrator = next(account for account in accounts if account.role is Role.ADMIN)
    request = FundCreate(
        name=seed_fund.name,
        slug=seed_fund.slug,
        currency=seed_fund.currency,
        administrator=MemberInvitation.model_validate(administrator),
    )
    fund = await create_fund(session, request=request)
    activate_login((await session.scalars(select_members(fund.id))).one(), administrator)
    for account in accounts:
        if account is not administrator:
            invitation = MemberInvitation.model_validate(account)
            activate_login(await add_member(session, fund=fund, invitation=invitation), account)
    return fund


async def create_founder_login(session: DatabaseSession, *, account: DevAccount) -> None:
    user = await create_founder_user(session, email=account.email, name=account.name)
    activate_login(user, account)

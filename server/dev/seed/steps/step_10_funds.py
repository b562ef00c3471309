from dealwave.accounts.models import Role
from dealwave.core.runtime import Runtime
from dealwave.funds.service import set_thesis
from dev.seed.accounts import create_founder_login, create_fund_with_logins
from dev.seed.artwork import store_logo
from dev.seed.context import begin_past_transaction
from dev.seed.datasets import load_accounts, load_funds


async def run_step(runtime: Runtime) -> None:
    async with begin_past_transaction(runtime, days_ago=200) as session:
        for seed_fund in load_funds():
            accounts = [item for item in load_accounts() if item.tenant_name == seed_fund.name]
            fund = await create_fund_with_logins(session, seed_fund=seed_fund, accounts=accounts)
            logo = await store_logo(session, icon=seed_fund.icon, color=seed_fund.color)
            fund.logo_id = logo.id
            set_thesis(fund, seed_fund.thesis)
        for account in load_accounts():
            if account.role is Role.FOUNDER:
                await create_founder_login(session, account=account)

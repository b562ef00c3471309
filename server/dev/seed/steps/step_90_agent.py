"""Two past conversations of the director, answered by the real pipeline."""

from uuid import uuid4

from dealwave.accounts.models import Role
from dealwave.agent.execution.supervision import execute_run
from dealwave.agent.runs.service import create_run
from dealwave.agent.schemas import AgentRunCreate
from dealwave.core.clock import get_current_time
from dealwave.core.runtime import Runtime
from dealwave.llm.client import is_model_configured
from dev.seed.context import get_seeded_user, rewind_clock
from dev.seed.datasets import load_accounts

PROMPTS_BY_DAYS_AGO = {
    3: ["What is the average score by sector?", "Compare Voltgrid and Ledgerly"],
    1: ["Which new applications score above 75?", "Only the fintech ones"],
}


async def hold_conversation(runtime: Runtime, email: str, prompts: list[str]) -> None:
    conversation_id = uuid4()
    for prompt in prompts:
        request = AgentRunCreate(conversation_id=conversation_id, prompt=prompt)
        async with runtime.begin_transaction() as session:
            user = await get_seeded_user(session, email)
            user.ai_consent_at = min(user.ai_consent_at or get_current_time(), get_current_time())
            await create_run(session, user=user, request=request)
        await execute_run(runtime, request.id)


async def run_step(runtime: Runtime) -> None:
    # Seeding must not wait for, or send anything to, a developer's model server.
    if is_model_configured(runtime.settings):
        return
    director = next(account for account in load_accounts() if account.role is Role.DIRECTOR)
    for days_ago, prompts in PROMPTS_BY_DAYS_AGO.items():
        with rewind_clock(days_ago=days_ago):
            await hold_conversation(runtime, director.email, prompts)

"""The planner that uses the operator's model server."""

from collections.abc import Sequence
from dataclasses import dataclass

from pydantic import BaseModel, Field

from dealwave.agent.answers.markdown import render_markdown
from dealwave.agent.planners.planner import CompletedCall, PlanningRequest
from dealwave.agent.plans.calls import Plan, Sentence
from dealwave.agent.plans.regions import CODES_BY_REGION
from dealwave.agent.plans.selection import CURRENT_USER
from dealwave.agent.tools.context import get_local_date
from dealwave.agent.vocabulary.fund_terms import list_distinct_values, list_member_names
from dealwave.applications.models import Application, PassReason, Stage
from dealwave.core.models import JsonObject
from dealwave.core.runtime import Runtime
from dealwave.llm.client import OutputT, generate_output
from dealwave.llm.errors import ModelError, ModelFailure
from dealwave.scoring.facts import ProductStage, Round

MAX_RESULT_LENGTH = 6000
MAX_SECTOR_COUNT = 100
PLAN_INSTRUCTIONS = f"""\
You plan tool calls for a member of a venture fund who asks about the fund's startup applications.
Give each independent request in `prompt` its own thread with a short title. Use `history` to
resolve follow-ups such as "only the fintech ones". Express every condition that the user states.
If the tools cannot express one, plan no threads: say so in `reply` and offer `suggestions`.
Propose a change only when `prompt` asks for it. Never state figures or rows in `reply`.
Set `needs_results` only if further calls depend on the results. You then receive `results`, and
plan the remaining threads or none.
Values of text conditions:
- stage: {", ".join(Stage)}
- round: {", ".join(Round)}
- product_stage: {", ".join(ProductStage)}
- pass_reason: {", ".join(PassReason)}
- country: an ISO 3166 alpha-2 code or one of {", ".join(CODES_BY_REGION)}
- sector: one of `sectors`
- name: a startup's name as the user wrote it
- lead, moved_by, attendees, authors: one of `members`, or "{CURRENT_USER}" for the user"""
TAKEAWAY_INSTRUCTIONS = (
    "A venture investor asked `prompt` and sees the tables in `results`. Write up to three "
    "takeaways, each one short plain-text sentence. Use only names and figures from `results`."
)


class Takeaways(BaseModel):
    takeaways: list[Sentence] = Field(max_length=5)


def describe_results(completed_calls: Sequence[CompletedCall]) -> list[JsonObject]:
    return [
        {
            "call": completed.call,
            "result": render_markdown(completed.result.blocks)[:MAX_RESULT_LENGTH],
            "observations": completed.result.observations,
        }
        for completed in completed_calls
    ]


@dataclass(frozen=True)
class ModelPlanner:
    runtime: Runtime
    request: PlanningRequest

    async def request_output(
        self, output_type: type[OutputT], instructions: str, **data: object
    ) -> OutputT:
        return await generate_output(
            self.runtime,
            output_type,
            instructions=instructions,
            data={**data, "prompt": self.request.prompt},
            user_id=self.request.user.id,
            requested_at=self.request.requested_at,
        )

    async def create_plan(self, completed_calls: Sequence[CompletedCall]) -> Plan:
        user = self.request.user
        async with self.runtime.begin_transaction() as session:
            member_names = await list_member_names(session, user)
            sectors = await list_distinct_values(session, user, Application.sector)
        plan = await self.request_output(
            Plan,
            PLAN_INSTRUCTIONS,
            today=f"{get_local_date(user):%A %Y-%m-%d}",
            user={"name": user.name, "role": user.role, "currency": user.currency},
            members=member_names,
            sectors=sectors[:MAX_SECTOR_COUNT],
            history=self.request.history,
            results=describe_results(completed_calls),
        )
        if not (plan.threads or plan.reply or completed_calls):
            raise ModelError(ModelFailure.EMPTY_REPLY)
        return plan

    async def write_takeaways(self, completed_calls: Sequence[CompletedCall]) -> list[str]:
        results = describe_results(completed_calls)
        output = await self.request_output(Takeaways, TAKEAWAY_INSTRUCTIONS, results=results)
        return output.takeaways

"""Running a plan's threads concurrently, each in its own transactions."""

import asyncio
import re
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID, uuid4

from dealwave.accounts.models import User
from dealwave.agent.answers.blocks import Paragraph
from dealwave.agent.execution.progress import RunProgress
from dealwave.agent.planners.planner import CompletedCall, Planner
from dealwave.agent.plans.calls import ThreadPlan, ToolCall, WriteCall
from dealwave.agent.plans.fields import TextField
from dealwave.agent.plans.selection import list_text_values
from dealwave.agent.schemas import AgentStep, AgentThread
from dealwave.agent.tools.context import ToolContext, ToolResult
from dealwave.agent.tools.names import ClarificationError
from dealwave.agent.tools.query import ApplicationQuery, build_query
from dealwave.agent.tools.registry import TOOLS
from dealwave.core.database import DatabaseSession


@dataclass(frozen=True)
class ThreadResult:
    title: str
    completed_calls: list[CompletedCall]
    takeaways: list[str]


def has_read_call(plan: ThreadPlan) -> bool:
    return not all(isinstance(call, WriteCall) for call in plan.calls)


def list_step_texts(plan: ThreadPlan) -> list[str]:
    step_texts = []
    for call in plan.calls:
        if call.selection.conditions:
            has_names = list_text_values(call.selection.conditions, TextField.NAME)
            step_texts.append("Look up" if has_names else "Set the filters")
        step_texts.append(TOOLS[call.tool].step_text)
    return [*step_texts, "Write the takeaways"] if has_read_call(plan) else step_texts


def build_clarification(error: ClarificationError, prompt: str) -> ToolResult:
    """Ask back, and offer the prompt with each possible name in place of the unclear one."""
    before, *after = re.split(re.escape(error.name), prompt, maxsplit=1, flags=re.IGNORECASE)
    return ToolResult(
        outcome="needs your answer" if error.choices else "not found",
        blocks=[Paragraph(error.question)],
        suggestions=[
            f"{before}{choice}{after[0]}" if after else choice for choice in error.choices
        ],
        needs_clarification=True,
    )


@dataclass(frozen=True)
class ThreadRunner:
    progress: RunProgress
    planner: Planner
    prompt: str

    async def run_threads(self, plans: Sequence[ThreadPlan]) -> list[ThreadResult]:
        threads = [
            AgentThread(
                id=uuid4(),
                run_id=self.progress.run_id,
                title=plan.title,
                steps=[AgentStep(text=text, done=False) for text in list_step_texts(plan)],
                progress=0,
            )
            for plan in plans
        ]
        await self.progress.add_threads(threads)
        async with asyncio.TaskGroup() as group:
            tasks = [
                group.create_task(self.run_thread(thread.id, plan))
                for thread, plan in zip(threads, plans, strict=True)
            ]
        return [task.result() for task in tasks]

    async def run_thread(self, thread_id: UUID, plan: ThreadPlan) -> ThreadResult:
        completed_calls = []
        for call in plan.calls:
            query = await self.resolve_selection(thread_id, call)
            result = query if isinstance(query, ToolResult) else await self.call_tool(call, query)
            completed_calls.append(CompletedCall(call, result))
            await self.progress.complete_step(thread_id, result.outcome)
        has_data = any(completed.result.has_data for completed in completed_calls)
        takeaways = await self.planner.write_takeaways(completed_calls) if has_data else []
        if has_read_call(plan):
            await self.progress.complete_step(thread_id, None if takeaways else "nothing to add")
        return ThreadResult(plan.title, completed_calls, takeaways)

    async def load_context(self, session: DatabaseSession) -> ToolContext:
        """Read the user for each step, so that a change of role applies at once."""
        return ToolContext(session, await session.get_one(User, self.progress.user_id))

    async def resolve_selection(
        self, thread_id: UUID, call: ToolCall
    ) -> ApplicationQuery | ToolResult:
        """Return the call's query, or a question back when a name in it is unclear."""
        try:
            async with self.progress.runtime.begin_transaction() as session:
                query = await build_query(await self.load_context(session), call.selection)
        except ClarificationError as error:
            await self.progress.complete_step(thread_id, error.name)
            return build_clarification(error, self.prompt)
        if call.selection.conditions:
            await self.progress.complete_step(thread_id, ", ".join(query.labels))
        return query

    async def call_tool(self, call: ToolCall, query: ApplicationQuery) -> ToolResult:
        try:
            async with self.progress.runtime.begin_transaction() as session:
                context = await self.load_context(session)
                return await TOOLS[call.tool].execute_call(context, call, query)
        except ClarificationError as error:
            return build_clarification(error, self.prompt)

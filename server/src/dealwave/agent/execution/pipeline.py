"""One run from prompt to answer: transcribe, plan, run the threads, store the result."""

from collections.abc import Sequence
from dataclasses import dataclass

from dealwave.accounts.models import User
from dealwave.agent.answers.blocks import Block, BulletList, Caption, Heading, Paragraph
from dealwave.agent.answers.markdown import render_markdown
from dealwave.agent.execution.history import expand_clarification, load_history
from dealwave.agent.execution.progress import RunProgress
from dealwave.agent.execution.threads import ThreadResult, ThreadRunner
from dealwave.agent.models import Action, RunState
from dealwave.agent.planners.model_planner import ModelPlanner
from dealwave.agent.planners.planner import CompletedCall, PlanningRequest
from dealwave.agent.planners.rule_planner import RulePlanner
from dealwave.agent.plans.calls import Plan
from dealwave.agent.plans.conversation import CallRecord
from dealwave.agent.runs.publishing import end_run
from dealwave.agent.schemas import ActionPayload
from dealwave.agent.voice.transcription import transcribe_prompt
from dealwave.llm.client import is_model_configured
from dealwave.scoring.criterion import format_count

MAX_PLANNING_STEP_COUNT = 3
PROPOSALS_ONLY_NOTE = "Nothing changes until you confirm."
STEP_LIMIT_NOTE = "I stopped at my limit of steps, so this answer may be incomplete."


@dataclass(frozen=True)
class Answer:
    results: list[ThreadResult]
    last_plan: Plan


def list_completed_calls(results: Sequence[ThreadResult]) -> list[CompletedCall]:
    return [completed for result in results for completed in result.completed_calls]


def list_proposals(results: Sequence[ThreadResult]) -> list[ActionPayload]:
    return [
        proposal for item in list_completed_calls(results) for proposal in item.result.proposals
    ]


def list_blocks(result: ThreadResult) -> list[Block]:
    return [block for completed in result.completed_calls for block in completed.result.blocks]


def compose_markdown(answer: Answer) -> str:
    sections, last_plan = list(filter(list_blocks, answer.results)), answer.last_plan
    # The reply comes first, because it can qualify the tables.
    blocks: list[Block] = [Paragraph(last_plan.reply)] if last_plan.reply else []
    proposal_count = len(list_proposals(answer.results))
    if proposal_count and sections:
        # On a small phone, the cards are out of sight below the tables.
        blocks.append(Caption([f"{format_count(proposal_count, 'change')} proposed below"]))
    for section in sections:
        if len(sections) > 1:
            blocks.append(Heading(section.title))
        blocks += [*list_blocks(section), BulletList("Takeaways", section.takeaways)]
    if last_plan.threads and last_plan.needs_results:
        blocks.append(Paragraph(STEP_LIMIT_NOTE))
    return render_markdown(blocks or [Paragraph(PROPOSALS_ONLY_NOTE)])


async def store_answer(progress: RunProgress, answer: Answer) -> None:
    completed_calls = list_completed_calls(answer.results)
    suggestions = [text for item in completed_calls for text in item.result.suggestions]
    async with progress.begin_update() as (session, run):
        run.answer_markdown = compose_markdown(answer)
        run.suggestions = list(dict.fromkeys([*suggestions, *answer.last_plan.suggestions]))
        run.call_records = [
            CallRecord(
                call=item.call,
                application_ids=item.result.application_ids,
                needs_clarification=item.result.needs_clarification,
            ).model_dump(mode="json")
            for item in completed_calls
        ]
        session.add_all(
            Action(
                run_id=run.id,
                application_id=proposal.application_id,
                position=position,
                payload=proposal.model_dump(mode="json"),
            )
            for position, proposal in enumerate(list_proposals(answer.results))
        )
        await end_run(session, run, RunState.DONE)


async def load_request(progress: RunProgress) -> PlanningRequest:
    async with progress.begin_update() as (session, run):
        user = await session.get_one(User, run.user_id)
        history = await load_history(session, run)
    prompt = run.prompt
    if not prompt and run.voice_file_id is not None:
        prompt = await transcribe_prompt(progress.runtime, user=user, file_id=run.voice_file_id)
        await progress.set_prompt(prompt)
    return PlanningRequest(user, expand_clarification(prompt, history), history, run.created_at)


async def answer_prompt(progress: RunProgress) -> Answer:
    request = await load_request(progress)
    planner_type = ModelPlanner if is_model_configured(progress.runtime.settings) else RulePlanner
    planner = planner_type(progress.runtime, request)
    runner = ThreadRunner(progress, planner, request.prompt)
    results: list[ThreadResult] = []
    for _ in range(MAX_PLANNING_STEP_COUNT):
        plan = await planner.create_plan(list_completed_calls(results))
        if plan.threads:
            results += await runner.run_threads(plan.threads)
        if not (plan.threads and plan.needs_results):
            break
    return Answer(results, plan)

"""The default planner, which needs no model."""

import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass, replace

from dealwave.agent.answers.formatting import join_words
from dealwave.agent.grammar.tokens import IncompleteRequestError, NotUnderstoodError
from dealwave.agent.parsing.parser import PromptParser
from dealwave.agent.parsing.refusals import (
    describe_problem,
    is_understood,
    list_close_examples,
    list_suggestions,
)
from dealwave.agent.parsing.typos import apply_corrections, list_corrections
from dealwave.agent.planners.planner import CompletedCall, PlanningRequest
from dealwave.agent.planners.titles import build_title
from dealwave.agent.plans.calls import MAX_SENTENCE_LENGTH, Plan, ThreadPlan
from dealwave.agent.tools.context import get_local_date
from dealwave.agent.vocabulary.fund_terms import FundTerms, find_similar_name, load_fund_terms
from dealwave.agent.vocabulary.kinds import Kind
from dealwave.core.runtime import Runtime
from dealwave.core.schemas import MAX_NAME_LENGTH

MAX_CORRECTION_COUNT = 3


def plan_threads(parser: PromptParser, prompt: str) -> list[ThreadPlan]:
    calls = parser.parse_prompt(prompt)
    return [ThreadPlan(title=build_title(call), calls=[call]) for call in calls]


def plan_corrected_prompt(
    parser: PromptParser, prompt: str, error: NotUnderstoodError
) -> Plan | None:
    """Return None unless correcting typos makes the whole prompt understood."""
    if error.tokens[0].kind is not Kind.UNKNOWN or len(prompt) > MAX_SENTENCE_LENGTH:
        return None
    corrections = list_corrections(prompt, error.tokens, parser.lexicon)
    corrected_prompt = apply_corrections(prompt, corrections)
    has_few_corrections = 0 < len(corrections) <= MAX_CORRECTION_COUNT
    if not has_few_corrections or not is_understood(parser, corrected_prompt):
        return None
    readings = [f"“{word.text}” as “{text}”" for word, text in corrections.items()]
    return Plan(
        reply=f"I read {join_words(readings)}.", threads=plan_threads(parser, corrected_prompt)
    )


@dataclass(frozen=True)
class RulePlanner:
    runtime: Runtime
    request: PlanningRequest

    async def create_plan(self, completed_calls: Sequence[CompletedCall]) -> Plan:
        user, prompt = self.request.user, unicodedata.normalize("NFC", self.request.prompt)
        async with self.runtime.begin_transaction() as session:
            terms = await load_fund_terms(session, user=user, prompt=prompt)
        answered_turns = [turn for turn in self.request.history if turn.records]
        history = answered_turns[-1].records if answered_turns else []
        parser = PromptParser(terms.build_lexicon(), get_local_date(user), history)
        try:
            return Plan(threads=plan_threads(parser, prompt))
        except IncompleteRequestError as error:
            return Plan(reply=error.reply, suggestions=list_close_examples(parser, prompt))
        except NotUnderstoodError as error:
            return await self.correct_or_refuse(parser, prompt, error)

    async def correct_or_refuse(
        self, parser: PromptParser, prompt: str, error: NotUnderstoodError
    ) -> Plan:
        text = prompt[error.tokens[0].start : error.tokens[0].end][:MAX_NAME_LENGTH]
        async with self.runtime.begin_transaction() as session:
            similar_name = await find_similar_name(session, user=self.request.user, text=text)
        if similar_name:
            # The lexicon holds only the names that the prompt spells correctly.
            lexicon = {**FundTerms([similar_name]).build_lexicon(), **parser.lexicon}
            parser = replace(parser, lexicon=lexicon)
        return plan_corrected_prompt(parser, prompt, error) or Plan(
            reply=describe_problem(prompt, error),
            suggestions=list_suggestions(parser, prompt, error, similar_name),
        )

    async def write_takeaways(self, completed_calls: Sequence[CompletedCall]) -> list[str]:
        return [text for completed in completed_calls for text in completed.result.observations]

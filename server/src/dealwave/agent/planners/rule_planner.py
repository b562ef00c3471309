"""The default planner, which needs no model."""

import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass, replace

from dealwave.agent.grammar.tokens import IncompleteRequestError, NotUnderstoodError
from dealwave.agent.parsing.parser import PromptParser
from dealwave.agent.parsing.refusals import describe_problem, list_close_examples, list_suggestions
from dealwave.agent.planners.planner import CompletedCall, PlanningRequest
from dealwave.agent.planners.titles import build_title
from dealwave.agent.plans.calls import Plan, ThreadPlan
from dealwave.agent.tools.context import get_local_date
from dealwave.agent.vocabulary.fund_terms import FundTerms, find_similar_name, load_fund_terms
from dealwave.core.runtime import Runtime
from dealwave.core.schemas import MAX_NAME_LENGTH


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
            calls = parser.parse_prompt(prompt)
        except IncompleteRequestError as error:
            return Plan(reply=error.reply, suggestions=list_close_examples(parser, prompt))
        except NotUnderstoodError as error:
            return await self.build_refusal(parser, prompt, error)
        return Plan(threads=[ThreadPlan(title=build_title(call), calls=[call]) for call in calls])

    async def build_refusal(
        self, parser: PromptParser, prompt: str, error: NotUnderstoodError
    ) -> Plan:
        text = prompt[error.tokens[0].start : error.tokens[0].end][:MAX_NAME_LENGTH]
        async with self.runtime.begin_transaction() as session:
            similar_name = await find_similar_name(session, user=self.request.user, text=text)
        if similar_name:
            # The lexicon holds only the names that the prompt spells correctly.
            lexicon = {**FundTerms([similar_name]).build_lexicon(), **parser.lexicon}
            parser = replace(parser, lexicon=lexicon)
        return Plan(
            reply=describe_problem(prompt, error),
            suggestions=list_suggestions(parser, prompt, error, similar_name),
        )

    async def write_takeaways(self, completed_calls: Sequence[CompletedCall]) -> list[str]:
        return [text for completed in completed_calls for text in completed.result.observations]

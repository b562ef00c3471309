"""The interface that the rule-based and the model-based planner share."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from dealwave.accounts.models import User
from dealwave.agent.plans.calls import Plan, ToolCall
from dealwave.agent.plans.conversation import Turn
from dealwave.agent.tools.context import ToolResult


@dataclass(frozen=True)
class PlanningRequest:
    """`history` holds the conversation's earlier turns, oldest first."""

    user: User
    prompt: str
    history: Sequence[Turn]
    requested_at: datetime


@dataclass(frozen=True)
class CompletedCall:
    call: ToolCall
    result: ToolResult


class Planner(Protocol):
    async def create_plan(self, completed_calls: Sequence[CompletedCall]) -> Plan:
        """Plan the first step or, given this run's `completed_calls`, the next one."""

    async def write_takeaways(self, completed_calls: Sequence[CompletedCall]) -> list[str]:
        """Return the takeaways of one thread."""

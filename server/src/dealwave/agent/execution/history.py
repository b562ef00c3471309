"""The conversation that a prompt continues."""

from collections.abc import Sequence

from sqlalchemy import select

from dealwave.agent.models import Run, RunState
from dealwave.agent.plans.conversation import Turn
from dealwave.agent.vocabulary.words import build_phrase
from dealwave.core.database import DatabaseSession

MAX_TURN_COUNT = 5
CHOICE_FILLERS = {"the", "one", "i", "mean", "meant", "please", ",", "."}


async def load_history(session: DatabaseSession, run: Run) -> list[Turn]:
    statement = (
        select(Run.prompt, Run.call_records.label("records"), Run.suggestions)
        .where(Run.conversation_id == run.conversation_id, Run.state == RunState.DONE)
        .where(Run.created_at <= run.created_at)
        .order_by(Run.created_at.desc())
        .limit(MAX_TURN_COUNT)
    )
    return [Turn(**row._asdict()) for row in reversed((await session.execute(statement)).all())]


def expand_clarification(prompt: str, history: Sequence[Turn]) -> str:
    """Turn "Acme Labs", in reply to "Which one do you mean?", into the whole request."""
    if not history or not any(record.needs_clarification for record in history[-1].records):
        return prompt
    words = set(build_phrase(prompt)) - CHOICE_FILLERS
    matches = [text for text in history[-1].suggestions if words <= set(build_phrase(text))]
    return matches[0] if len(matches) == 1 else prompt

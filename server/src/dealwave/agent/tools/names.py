"""Resolving the startup and member names in a plan, within the user's scope."""

from collections.abc import Callable, Sequence

from sqlalchemy import ColumnElement, func

from dealwave.accounts.models import Fund, User
from dealwave.accounts.permissions import require_member
from dealwave.accounts.service import select_members
from dealwave.agent.plans.calls import MAX_SUGGESTION_COUNT
from dealwave.agent.plans.selection import CURRENT_USER
from dealwave.agent.tools.context import ToolContext
from dealwave.agent.tools.labels import STAGE_LABELS
from dealwave.applications.models import Application
from dealwave.applications.scope import select_visible_applications

# Ways to tell applications apart, shortest first, each in words that a prompt can contain.
QUALIFIERS: list[Callable[[Application], str]] = [
    lambda _: "",
    lambda application: f" ({STAGE_LABELS[application.stage].lower()})",
    lambda application: f" (score {application.score_total})",
]


class ClarificationError(Exception):
    """`name` matches no row or several; each of `choices` can replace it in the prompt."""

    def __init__(self, question: str, name: str, choices: Sequence[str] = ()) -> None:
        super().__init__(question)
        self.question = question
        self.name = name
        self.choices = choices


def list_choices(applications: Sequence[Application]) -> list[str]:
    for get_qualifier in QUALIFIERS:
        choices = [f"{item.name}{get_qualifier(item)}" for item in applications]
        if len({choice.casefold() for choice in choices}) == len(choices):
            return choices
    return []


async def resolve_application(
    context: ToolContext, name: str, other_conditions: Sequence[ColumnElement[bool]]
) -> Application:
    """Match the whole name, else its beginning; `other_conditions` decide between namesakes."""
    stored_name = func.normalize_search_text(Application.name)
    given_name = func.normalize_search_text(name)
    statement = (
        select_visible_applications(context.user)
        .join_from(Application, Fund)
        .order_by(Application.last_activity_at.desc())
        .limit(MAX_SUGGESTION_COUNT)
    )
    for is_match in (stored_name == given_name, func.starts_with(stored_name, given_name)):
        matches = (await context.session.scalars(statement.where(is_match))).all()
        if len(matches) > 1:
            narrowed = await context.session.scalars(statement.where(is_match, *other_conditions))
            matches = narrowed.all() or matches
        if len(matches) == 1:
            return matches[0]
        if matches:
            question = f"More than one application matches “{name}”. Which one do you mean?"
            raise ClarificationError(question, name, list_choices(matches))
    raise ClarificationError(f"I found no application named “{name}”.", name)


async def resolve_member(context: ToolContext, name: str) -> User:
    """Match `CURRENT_USER`, a full name, or one word of a name."""
    if name == CURRENT_USER:
        return context.user
    stored_name = func.normalize_search_text(User.name)
    given_name = func.normalize_search_text(name)
    has_word = func.array_position(func.string_to_array(stored_name, " "), given_name) > 0
    statement = select_members(require_member(context.user)).order_by(User.name)
    for is_match in (stored_name == given_name, has_word):
        matches = (await context.session.scalars(statement.where(is_match))).all()
        if len(matches) == 1:
            return matches[0]
        if matches:
            question = f"More than one colleague is called “{name}”. Which one do you mean?"
            raise ClarificationError(question, name, [member.name for member in matches])
    raise ClarificationError(f"I found no colleague named “{name}”.", name)


def describe_member(context: ToolContext, member: User) -> str:
    return "you" if member.id == context.user.id else member.name

"""Finding threads by the other side's name, and messages by their text."""

from sqlalchemy import ColumnElement, and_, func, literal, true

from dealwave.accounts.models import Fund, Role, User
from dealwave.applications.models import Application
from dealwave.chats.models import Message
from dealwave.chats.schemas import ChatSearchResults, ThreadSummary
from dealwave.chats.threads import build_summaries, select_summaries
from dealwave.core.database import DatabaseSession

MAX_MATCH_COUNT = 30


def build_like_pattern(text: str) -> ColumnElement[str]:
    # Escaping comes last, because normalising turns a full-width percent sign into a wildcard.
    escaped_text = func.regexp_replace(func.normalize_search_text(text), r"[\\%_]", r"\\\&", "g")
    return literal("%").concat(escaped_text).concat("%")


def build_name_condition(user: User, text: str) -> ColumnElement[bool]:
    if not text:
        return true()
    pattern = build_like_pattern(text)
    second_name = Fund.name if user.role is Role.FOUNDER else Application.contact_name
    names = func.normalize_search_text(func.concat_ws(" ", Application.name, second_name))
    if user.role is Role.FOUNDER:
        return names.like(pattern)
    # `search_text` contains both names and has the index.
    return and_(Application.search_text.like(pattern), names.like(pattern))


async def search_names(session: DatabaseSession, *, user: User, text: str) -> list[ThreadSummary]:
    statement = select_summaries(user).where(
        Application.startup_id.is_not(None), build_name_condition(user, text)
    )
    statement = statement.order_by(Application.created_at.desc()).limit(MAX_MATCH_COUNT)
    return build_summaries(session.settings, await session.execute(statement))


async def search_messages(
    session: DatabaseSession, *, user: User, text: str
) -> list[ThreadSummary]:
    is_match = Message.search_text.like(build_like_pattern(text))
    statement = select_summaries(user, is_match).where(Message.id.is_not(None))
    statement = statement.order_by(Message.created_at.desc()).limit(MAX_MATCH_COUNT)
    return build_summaries(session.settings, await session.execute(statement))


async def search_chats(session: DatabaseSession, *, user: User, text: str) -> ChatSearchResults:
    """An empty `text` gives the newest applications on which a chat can be started."""
    return ChatSearchResults(
        name_matches=await search_names(session, user=user, text=text),
        message_matches=await search_messages(session, user=user, text=text) if text else [],
    )

"""The part of the vocabulary that comes from the fund's own rows."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from sqlalchemy import ColumnElement, SQLColumnExpression, func, select

from dealwave.accounts.models import User
from dealwave.accounts.permissions import require_member
from dealwave.accounts.service import select_members
from dealwave.agent.plans.fields import TextField
from dealwave.agent.vocabulary.kinds import Kind
from dealwave.agent.vocabulary.lexicon import (
    Entry,
    Lexicon,
    build_value_symbol,
    index_entries,
    load_base_lexicon,
)
from dealwave.agent.vocabulary.words import split_words
from dealwave.applications.models import Application
from dealwave.applications.scope import select_visible_applications
from dealwave.core.database import DatabaseSession

MIN_NAME_SIMILARITY = 0.3


@dataclass(frozen=True)
class FundTerms:
    startup_names: Sequence[str] = ()
    member_names: Sequence[str] = ()
    sectors: Sequence[str] = ()
    cities: Sequence[str] = ()

    def iterate_entries(self) -> Iterator[Entry]:
        """Of two entries with the same phrase, the later one wins."""
        for name in self.startup_names:
            for prefix in (name[: word.end] for word in split_words(name) if word.text.isalnum()):
                yield prefix, build_value_symbol(TextField.NAME, prefix, kind=Kind.NAME)
        for field, values in ((TextField.CITY, self.cities), (TextField.SECTOR, self.sectors)):
            yield from ((value, build_value_symbol(field, value)) for value in values)
        for name in self.member_names:
            for part in (*name.split(), name):
                # The longer phrases tell a colleague called Jordan or May from a country or month.
                for phrase in (part, f"{part}'s", f"led by {part}"):
                    yield phrase, build_value_symbol(TextField.LEAD, part, kind=Kind.MEMBER)
        for name in self.startup_names:
            yield name, build_value_symbol(TextField.NAME, name, kind=Kind.NAME)

    def build_lexicon(self) -> Lexicon:
        """A startup that is named like a word of the vocabulary is reached by quoting its name."""
        quoted_names = [
            (quotation, build_value_symbol(TextField.NAME, name, kind=Kind.NAME))
            for name in self.startup_names
            if '"' not in name
            for quotation in (f'"{name}"', f"“{name}”")
        ]
        return index_entries([*self.iterate_entries(), *quoted_names]) | load_base_lexicon()


async def list_distinct_values(
    session: DatabaseSession,
    user: User,
    column: SQLColumnExpression[str | None],
    *conditions: ColumnElement[bool],
) -> list[str]:
    statement = select_visible_applications(user).with_only_columns(column).where(*conditions)
    return [value for value in await session.scalars(statement.distinct()) if value]


async def list_member_names(session: DatabaseSession, user: User) -> Sequence[str]:
    statement = select_members(require_member(user)).with_only_columns(User.name)
    return (await session.scalars(statement)).all()


async def load_fund_terms(session: DatabaseSession, *, user: User, prompt: str) -> FundTerms:
    """Of the startups, load only those whose name begins with a word of `prompt`."""
    # `search_text` starts with the name, already normalised.
    first_word = func.substring(func.split_part(Application.search_text, " ", 1), "^[[:alnum:]]*")
    normalized_prompt = select(func.normalize_search_text(prompt)).scalar_subquery()
    is_mentioned = func.strpos(normalized_prompt, first_word) > 0
    return FundTerms(
        startup_names=await list_distinct_values(session, user, Application.name, is_mentioned),
        member_names=await list_member_names(session, user),
        sectors=await list_distinct_values(session, user, Application.sector),
        cities=await list_distinct_values(session, user, Application.city),
    )


async def find_similar_name(session: DatabaseSession, *, user: User, text: str) -> str | None:
    similarity = func.similarity(Application.name, text)
    statement = select_visible_applications(user).with_only_columns(Application.name)
    names = await session.scalars(
        statement.where(similarity >= MIN_NAME_SIMILARITY).order_by(similarity.desc()).limit(1)
    )
    return names.first()

"""Matching the names in a lead column to the fund's members."""

from collections import defaultdict
from uuid import UUID

from dealwave.accounts.service import select_members
from dealwave.core.database import DatabaseSession
from dealwave.imports.text import build_key


def list_name_keys(name: str) -> list[str]:
    """Return "maya chen", "chen maya", "maya", "chen", "maya c" and "mc"."""
    words = build_key(name).split()
    if len(words) <= 1:
        return words
    first, last = words[0], words[-1]
    initials = "".join(word[0] for word in words)
    return [" ".join(words), f"{last} {first}", first, last, f"{first} {last[0]}", initials]


async def load_member_index(session: DatabaseSession, *, fund_id: UUID) -> dict[str, UUID]:
    """Return member ids by every key that identifies exactly one current member."""
    ids_by_key = defaultdict(set)
    for member in await session.scalars(select_members(fund_id)):
        for key in (
            member.id.hex,
            build_key(member.email or member.name),
            *list_name_keys(member.name),
        ):
            ids_by_key[key].add(member.id)
    return {key: ids.pop() for key, ids in ids_by_key.items() if len(ids) == 1}

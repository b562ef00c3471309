"""Finding the members that a comment's text mentions."""

import re
from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID

from dealwave.accounts.models import User
from dealwave.core.text import fold_text

# An "@" after a word character is part of an email address.
MENTION_START_PATTERN = re.compile(r"(?<!\w)@")
WORD_END_PATTERN = re.compile(r"\S(?!\w)")


def index_members(members: Iterable[User]) -> dict[str, list[UUID]]:
    """Key member ids by normalized full name and first name."""
    member_ids_by_name = defaultdict(list)
    for member in members:
        full_name = fold_text(member.name)
        for name in {full_name, full_name.partition(" ")[0]}:
            member_ids_by_name[name].append(member.id)
    return dict(member_ids_by_name)


def find_mentions(text: str, members: Iterable[User]) -> dict[str, list[UUID]]:
    """Map each "@Full Name" or "@First" in `text` to the ids of the members with that name."""
    member_ids_by_name = index_members(members)
    max_name_length = max(map(len, member_ids_by_name), default=0)
    mentions = {}
    for start in MENTION_START_PATTERN.finditer(text):
        following_text = text[start.end() : start.end() + max_name_length + 1]
        names = [following_text[: end.end()] for end in WORD_END_PATTERN.finditer(following_text)]
        for name in reversed(names):
            if member_ids := member_ids_by_name.get(fold_text(name)):
                mentions[f"@{name}"] = member_ids
                break
    return mentions

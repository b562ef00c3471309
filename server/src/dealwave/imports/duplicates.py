"""Recognising companies that the fund already has."""

import re
from collections import defaultdict
from dataclasses import dataclass
from urllib.parse import urlsplit
from uuid import UUID

from sqlalchemy import select

from dealwave.applications.models import Application
from dealwave.core.database import DatabaseSession
from dealwave.deals.duplicates import LEGAL_FORM_PATTERN
from dealwave.imports.text import build_key

# On these hosts, the path identifies the company.
SHARED_HOSTS = {
    "angel.co", "apple.com", "bit.ly", "crunchbase.com", "docsend.com", "dropbox.com", "f6s.com",
    "facebook.com", "github.com", "google.com", "instagram.com", "linkedin.com", "linktr.ee",
    "medium.com", "notion.so", "pitch.com", "producthunt.com", "t.me", "tiktok.com",
    "twitter.com", "vk.com", "wellfound.com", "x.com", "ycombinator.com", "youtu.be",
    "youtube.com",
}  # fmt: skip


def build_name_key(name: str) -> str:
    return re.sub(LEGAL_FORM_PATTERN, "", build_key(name.replace(".", ""))).replace(" ", "")


def build_site_key(website: str | None) -> str | None:
    if website is None:
        return None
    url = urlsplit(website.lower())
    host = (url.hostname or "").removeprefix("www.")
    parent_host = ".".join(host.split(".")[-2:])
    return f"{parent_host}{url.path.rstrip('/')}" if parent_host in SHARED_HOSTS else host


class DuplicateIndex:
    def __init__(self) -> None:
        self._ids_by_name: dict[str, dict[str | None, UUID]] = defaultdict(dict)

    def add_application(self, application_id: UUID, name: str, website: str | None) -> None:
        self._ids_by_name[build_name_key(name)][build_site_key(website)] = application_id

    def find_duplicate(self, name: str, website: str | None) -> UUID | None:
        """Match on name and site, or on name alone when either side has no website."""
        id_by_site = self._ids_by_name.get(build_name_key(name), {})
        if website is None:
            return next(iter(id_by_site.values()), None)
        return id_by_site.get(build_site_key(website)) or id_by_site.get(None)


@dataclass(frozen=True)
class KnownApplications:
    earlier: DuplicateIndex
    imported: DuplicateIndex

    def find_duplicate(self, name: str, website: str | None, *, is_exported: bool) -> UUID | None:
        """An export can hold several applications of one company, so its rows are all kept."""
        earlier_id = self.earlier.find_duplicate(name, website)
        if earlier_id or is_exported:
            return earlier_id
        return self.imported.find_duplicate(name, website)


async def load_known_applications(
    session: DatabaseSession, *, fund_id: UUID, import_id: UUID | None
) -> KnownApplications:
    known = KnownApplications(earlier=DuplicateIndex(), imported=DuplicateIndex())
    statement = select(Application.id, Application.name, Application.website, Application.import_id)
    for row in await session.execute(statement.filter_by(fund_id=fund_id, deleted_at=None)):
        index = known.imported if import_id and row.import_id == import_id else known.earlier
        index.add_application(row.id, row.name, row.website)
    return known

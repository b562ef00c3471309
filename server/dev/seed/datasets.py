"""Typed access to the invented sample data in `data/` and to the test logins."""

import tomllib
from functools import cache
from pathlib import Path
from typing import Any

from pydantic import TypeAdapter

from dealwave.accounts.models import Role
from dealwave.applications.models import PassReason, Stage
from dealwave.core.schemas import Schema
from dealwave.funds.schemas import Thesis
from dealwave.funds.service import build_slug
from dealwave.scoring.facts import ApplicationFacts, DocumentKind
from dev.settings import PROJECT_DIRECTORY

DATA_DIRECTORY = Path(__file__).with_name("data")


class DevAccount(Schema):
    email: str
    password: str
    role: Role
    tenant_name: str
    name: str


class SeedFund(Schema):
    name: str
    slug: str
    currency: str
    icon: str
    color: str
    thesis: Thesis


class SeedMove(Schema):
    stage: Stage
    days_ago: float
    pass_reason: PassReason | None = None


class SeedApplication(Schema):
    """`member` is the local part of the email of the member who makes the `moves`."""

    fund: str
    days_ago: float
    member: str | None = None
    moves: tuple[SeedMove, ...] = ()


class SeedStartup(ApplicationFacts):
    """`icon` is a Lucide icon name; without it the startup has no logo."""

    icon: str | None = None
    color: str = "#1B5BF5"
    omitted_slides: tuple[str, ...] = ()
    documents: tuple[DocumentKind, ...] = ()
    applications: tuple[SeedApplication, ...]

    @property
    def domain(self) -> str:
        return f"{build_slug(self.name.split()[0])}.example"

    @property
    def founder_email(self) -> str:
        return f"{build_slug(self.team[0].name.split()[0])}@{self.domain}"

    def build_facts(self) -> ApplicationFacts:
        return ApplicationFacts.model_validate(self.model_dump() | {"website": self.domain})


def read_dataset(name: str) -> dict[str, Any]:
    return tomllib.loads((DATA_DIRECTORY / f"{name}.toml").read_text(encoding="utf-8"))


@cache
def load_accounts() -> list[DevAccount]:
    path = PROJECT_DIRECTORY / "dev" / "accounts.json"
    return TypeAdapter(list[DevAccount]).validate_json(path.read_bytes())


@cache
def load_funds() -> list[SeedFund]:
    return [SeedFund.model_validate(fund) for fund in read_dataset("funds")["funds"]]


@cache
def load_startups() -> list[SeedStartup]:
    return [SeedStartup.model_validate(item) for item in read_dataset("startups")["startups"]]

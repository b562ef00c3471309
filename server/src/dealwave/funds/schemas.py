from typing import Literal
from uuid import UUID

from dealwave.accounts.models import DEFAULT_CURRENCY, Role
from dealwave.core.schemas import Amount, CurrencyCode, Email, Name, Schema
from dealwave.scoring.facts import Round

MemberRole = Literal[Role.MANAGER, Role.DIRECTOR, Role.ADMIN]


class MemberInvitation(Schema):
    email: Email
    role: MemberRole
    name: Name | None = None


class FundCreate(Schema):
    name: Name
    slug: str | None = None
    currency: CurrencyCode = DEFAULT_CURRENCY
    administrator: MemberInvitation


class Member(Schema):
    id: UUID
    name: str
    email: str | None
    role: Role
    is_admin: bool
    photo_url: str | None
    status: Literal["invited", "active", "removed"]


class Thesis(Schema):
    sectors: list[str]
    rounds: list[Round]
    countries: list[str]
    min_cheque: Amount | None
    max_cheque: Amount | None


class FundProfile(Schema):
    """`members` includes removed members, whose names still appear in history."""

    id: UUID
    name: str
    slug: str
    logo_url: str | None
    form_url: str
    currency: str
    thesis: Thesis
    admin_ids: list[UUID]
    members: list[Member]

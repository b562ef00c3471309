import re

from sqlalchemy import select

from dealwave.accounts.models import Fund, User
from dealwave.accounts.permissions import require_member
from dealwave.core.database import DatabaseSession
from dealwave.core.errors import FieldError, NotFoundError
from dealwave.core.money import convert_to_reference_eur
from dealwave.core.settings import Settings
from dealwave.core.text import fold_text
from dealwave.funds.members import add_member, build_member
from dealwave.funds.schemas import FundCreate, FundProfile, Thesis
from dealwave.media.urls import build_image_url

# Letters that Unicode does not decompose into an ASCII letter and an accent.
ASCII_SPELLINGS = str.maketrans({"æ": "ae", "đ": "d", "ı": "i", "ł": "l", "ø": "o", "œ": "oe"})


def build_slug(text: str) -> str:
    ascii_text = fold_text(text).translate(ASCII_SPELLINGS).encode("ascii", "ignore").decode()
    return "-".join(re.findall(r"[a-z0-9]+", ascii_text))


def build_form_url(settings: Settings, fund: Fund) -> str:
    return f"{settings.public_url}/apply/{fund.slug}"


async def get_fund_by_slug(session: DatabaseSession, *, slug: str) -> Fund:
    fund = await session.scalar(select(Fund).where(Fund.slug == slug.lower()))
    if fund is None:
        raise NotFoundError(f"fund with slug '{slug}' not found")
    return fund


async def create_fund(session: DatabaseSession, *, request: FundCreate) -> Fund:
    """Create a fund and invite its first administrator."""
    slug = build_slug(request.slug or request.name)
    if not slug:
        raise FieldError({"slug": "Choose a slug with Latin letters or digits."})
    if await session.scalar(select(Fund.id).where(Fund.slug == slug)):
        raise FieldError({"slug": f"Another fund uses '{slug}'. Choose a different slug."})
    fund = Fund(name=request.name, slug=slug, currency=request.currency)
    session.add(fund)
    await session.flush()
    administrator = await add_member(session, fund=fund, invitation=request.administrator)
    administrator.is_admin = True
    return fund


def set_thesis(fund: Fund, thesis: Thesis) -> None:
    """Store `thesis`, whose cheque range is in `fund.currency`."""
    fund.thesis_sectors = thesis.sectors
    fund.thesis_rounds = [funding_round.value for funding_round in thesis.rounds]
    fund.thesis_countries = thesis.countries
    fund.min_cheque = thesis.min_cheque
    fund.max_cheque = thesis.max_cheque
    fund.min_cheque_reference_eur = convert_to_reference_eur(thesis.min_cheque, fund.currency)
    fund.max_cheque_reference_eur = convert_to_reference_eur(thesis.max_cheque, fund.currency)


async def get_fund_profile(session: DatabaseSession, *, user: User) -> FundProfile:
    fund = await session.get_one(Fund, require_member(user))
    users = await session.scalars(select(User).where(User.fund_id == fund.id).order_by(User.name))
    members = [build_member(session.settings, member) for member in users]
    return FundProfile(
        id=fund.id,
        name=fund.name,
        slug=fund.slug,
        logo_url=build_image_url(session.settings, fund.logo_id),
        form_url=build_form_url(session.settings, fund),
        currency=fund.currency,
        thesis=Thesis(
            sectors=fund.thesis_sectors,
            rounds=fund.thesis_rounds,
            countries=fund.thesis_countries,
            min_cheque=fund.min_cheque,
            max_cheque=fund.max_cheque,
        ),
        admin_ids=[member.id for member in members if member.is_admin],
        members=members,
    )

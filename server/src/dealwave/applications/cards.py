"""Reading applications as cards, with filters, sorting and paging."""

from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, bindparam, func, literal_column, select
from sqlalchemy.dialects.postgresql import JSONB

from dealwave.accounts.models import Fund, User
from dealwave.accounts.permissions import require_member
from dealwave.applications.models import Application
from dealwave.applications.schemas import (
    ApplicationCard,
    ApplicationFilter,
    ApplicationListQuery,
    ApplicationPage,
    ApplicationSort,
)
from dealwave.applications.scope import select_visible_applications
from dealwave.applications.thesis import THESIS_FIT, build_thesis_filter
from dealwave.core.database import DatabaseSession
from dealwave.core.pagination import Keyset
from dealwave.core.settings import Settings
from dealwave.media.urls import build_image_url

TEAM_NAMES = func.jsonb_path_query_array(
    Application.team, literal_column("'$[*].name'"), type_=JSONB
)
# Selecting columns skips the long written answers and the cost of building entities.
CARD_COLUMNS = [
    *(column for column in Application.__table__.c if column.name in ApplicationCard.model_fields),
    Application.logo_id,
    Application.startup_id.is_(None).label("is_private"),
    Application.pass_note.is_not(None).label("has_pass_note"),
    TEAM_NAMES.label("team_names"),
    THESIS_FIT.label("thesis_fit"),
]
CARD_COLUMN_NAMES = select(*CARD_COLUMNS).selected_columns.keys()
SELECT_CARD_BY_ID = (
    select(*CARD_COLUMNS)
    .join_from(Application, Fund)
    .where(Application.id == bindparam("application_id"))
)
KEYSET_BY_SORT = {
    ApplicationSort.SCORE: Keyset([Application.score_total, Application.id]),
    ApplicationSort.NEWEST: Keyset([Application.created_at, Application.id]),
    ApplicationSort.OLDEST: Keyset([Application.created_at, Application.id], is_descending=False),
    ApplicationSort.RECENTLY_MOVED: Keyset([Application.stage_changed_at, Application.id]),
}


def build_card(settings: Settings, row: Row[*tuple[Any, ...]]) -> ApplicationCard:
    """Convert a `row` of `CARD_COLUMNS`."""
    # `Row._asdict` takes as long as the validation.
    values = dict(zip(CARD_COLUMN_NAMES, row, strict=True))
    values["logo_url"] = build_image_url(settings, values["logo_id"])
    return ApplicationCard.model_validate(values)


async def load_card(session: DatabaseSession, *, application_id: UUID) -> ApplicationCard:
    """Read the card of an application whose visibility the caller has checked."""
    result = await session.execute(SELECT_CARD_BY_ID, {"application_id": application_id})
    return build_card(session.settings, result.one())


def select_filtered_applications(user: User, filters: ApplicationFilter) -> Select[Application]:
    """Select the member's applications that match `filters`, joined with `Fund`."""
    fund_id = require_member(user)
    statement = select_visible_applications(user).join_from(Application, Fund)
    if filters.stage is not None:
        statement = statement.where(Application.stage == filters.stage)
    if filters.min_score is not None:
        statement = statement.where(Application.score_total >= filters.min_score)
    if filters.sectors:
        lowercase_sectors = [func.lower(sector) for sector in filters.sectors]
        statement = statement.where(func.lower(Application.sector).in_(lowercase_sectors))
    if filters.rounds:
        statement = statement.where(Application.round.in_(filters.rounds))
    if filters.countries:
        statement = statement.where(Application.country.in_(filters.countries))
    if filters.fits_thesis:
        statement = statement.where(build_thesis_filter(fund_id))
    if filters.lead_manager_id is not None:
        statement = statement.where(Application.lead_manager_id == filters.lead_manager_id)
    return statement


async def list_cards(
    session: DatabaseSession, *, user: User, query: ApplicationListQuery
) -> ApplicationPage:
    keyset = KEYSET_BY_SORT[query.sort]
    statement = select_filtered_applications(user, query).with_only_columns(*CARD_COLUMNS)
    result = await session.execute(keyset.select_page(statement, query))
    rows, next_cursor = keyset.split_page(result.all(), query)
    cards = [build_card(session.settings, row) for row in rows]
    return ApplicationPage(items=cards, next_cursor=next_cursor)

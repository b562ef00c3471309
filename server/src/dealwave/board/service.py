"""Counts, totals and filter choices for the cards and the board."""

from datetime import datetime, timedelta

from sqlalchemy import func, select
from sqlalchemy.orm import InstrumentedAttribute

from dealwave.accounts.models import User
from dealwave.accounts.permissions import require_member
from dealwave.applications.cards import select_filtered_applications
from dealwave.applications.models import Application, StageChange
from dealwave.applications.schemas import ApplicationFilter, CountryOption
from dealwave.applications.scope import select_visible_applications
from dealwave.board.schemas import BoardSummary, FilterOptions, OwnStageChange, StageTotal
from dealwave.core.clock import get_current_time
from dealwave.core.database import DatabaseSession
from dealwave.core.schemas import COUNTRY_NAMES

# Covers the current day in any time zone, including the day on which daylight saving time ends.
OWN_CHANGES_PERIOD = timedelta(hours=25)
MAX_FILTER_OPTION_COUNT = 100


async def list_stage_totals(
    session: DatabaseSession, *, user: User, filters: ApplicationFilter
) -> list[StageTotal]:
    statement = (
        select_filtered_applications(user, filters)
        .with_only_columns(
            Application.stage,
            Application.currency,
            func.count().label("application_count"),
            func.coalesce(func.sum(Application.ask_amount), 0).label("ask_total"),
        )
        .group_by(Application.stage, Application.currency)
        .order_by(Application.stage, Application.currency)
    )
    return [StageTotal.model_validate(row) for row in await session.execute(statement)]


async def list_own_changes(
    session: DatabaseSession, *, user: User, since: datetime
) -> list[OwnStageChange]:
    statement = (
        select(StageChange)
        .filter_by(fund_id=user.fund_id, actor_id=user.id, undone_at=None)
        .where(StageChange.created_at >= since)
        .order_by(StageChange.created_at)
    )
    return [OwnStageChange.model_validate(change) for change in await session.scalars(statement)]


async def get_board_summary(
    session: DatabaseSession, *, user: User, filters: ApplicationFilter
) -> BoardSummary:
    since = get_current_time() - OWN_CHANGES_PERIOD
    return BoardSummary(
        totals=await list_stage_totals(session, user=user, filters=filters),
        own_changes=await list_own_changes(session, user=user, since=since),
    )


async def list_frequent_values(
    session: DatabaseSession, *, user: User, column: InstrumentedAttribute[str | None]
) -> list[str]:
    statement = (
        select_visible_applications(user)
        .with_only_columns(column)
        .group_by(column)
        .order_by(func.count().desc(), column)
        .limit(MAX_FILTER_OPTION_COUNT)
    )
    return [value for value in await session.scalars(statement) if value is not None]


def merge_spellings(values: list[str]) -> list[str]:
    """Keep the first of the `values` that differ only in case, which the filter ignores."""
    value_by_lowercase: dict[str, str] = {}
    for value in values:
        value_by_lowercase.setdefault(value.lower(), value)
    return list(value_by_lowercase.values())


async def get_filter_options(session: DatabaseSession, *, user: User) -> FilterOptions:
    require_member(user)
    sectors = merge_spellings(
        await list_frequent_values(session, user=user, column=Application.sector)
    )
    country_codes = await list_frequent_values(session, user=user, column=Application.country)
    countries = [CountryOption(code=code, name=COUNTRY_NAMES[code]) for code in country_codes]
    return FilterOptions(sectors=sectors, countries=countries)

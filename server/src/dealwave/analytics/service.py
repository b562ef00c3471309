"""A director's view of the fund over the last 30 or 90 days, in their own time zone."""

from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, DateTime, and_, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY

from dealwave.accounts.models import User
from dealwave.accounts.permissions import require_director
from dealwave.analytics.period_figures import compute_period_figures
from dealwave.analytics.schemas import Analytics, ManagerCount, PassReasonCount, WeekCount
from dealwave.applications.models import Application, Stage
from dealwave.applications.scope import build_visibility_condition
from dealwave.core.clock import get_current_time
from dealwave.core.database import DatabaseSession


def list_mondays(first_day: date, last_day: date) -> list[date]:
    first_monday = first_day - timedelta(days=first_day.weekday())
    week_count = (last_day - first_monday).days // 7 + 1
    return [first_monday + timedelta(weeks=index) for index in range(week_count)]


async def count_by_week(
    session: DatabaseSession, is_in_cohort: ColumnElement[bool], mondays: list[date], zone: ZoneInfo
) -> list[WeekCount]:
    week_starts = [datetime.combine(monday, time.min, zone) for monday in mondays]
    week_number = func.width_bucket(
        Application.created_at, literal(week_starts, ARRAY(DateTime(timezone=True)))
    )
    rows = await session.execute(
        select(week_number, func.count()).where(is_in_cohort).group_by(week_number)
    )
    count_by_week_number = dict(rows.all())
    return [
        WeekCount(week_start=monday, count=count_by_week_number.get(number, 0))
        for number, monday in enumerate(mondays, start=1)
    ]


async def count_by_manager(
    session: DatabaseSession, *, user: User, period_start: datetime
) -> list[ManagerCount]:
    rows = await session.execute(
        select(User.id, User.name, func.count())
        .join(Application, Application.lead_manager_id == User.id)
        .where(
            build_visibility_condition(user),
            Application.stage != Stage.PASSED,
            Application.stage_changed_at >= period_start,
        )
        .group_by(User.id)
        .order_by(func.count().desc(), User.name)
    )
    return [
        ManagerCount(manager_id=manager_id, name=name, count=count)
        for manager_id, name, count in rows
    ]


async def count_by_pass_reason(
    session: DatabaseSession,
    is_in_cohort: ColumnElement[bool],
    is_in_previous_cohort: ColumnElement[bool],
) -> list[PassReasonCount]:
    current_count = func.count().filter(is_in_cohort)
    rows = await session.execute(
        select(Application.pass_reason, current_count, func.count().filter(is_in_previous_cohort))
        .where(is_in_cohort | is_in_previous_cohort, Application.stage == Stage.PASSED)
        .group_by(Application.pass_reason)
        .having(current_count > 0)
        .order_by(current_count.desc(), Application.pass_reason)
    )
    return [
        PassReasonCount(reason=reason, count=count, previous_count=previous_count)
        for reason, count, previous_count in rows
    ]


async def get_analytics(session: DatabaseSession, *, user: User, days: int) -> Analytics:
    require_director(user)
    zone = ZoneInfo(user.time_zone)
    today = get_current_time().astimezone(zone).date()
    period_end = datetime.combine(today + timedelta(days=1), time.min, zone)
    period_start = period_end - timedelta(days=days)

    def build_cohort(start: datetime, end: datetime) -> ColumnElement[bool]:
        created_at = Application.created_at
        return and_(build_visibility_condition(user), created_at >= start, created_at < end)

    is_in_cohort = build_cohort(period_start, period_end)
    is_in_previous_cohort = build_cohort(period_start - timedelta(days=days), period_start)
    mondays = list_mondays(period_start.date(), today)
    return Analytics(
        days=days,
        current=await compute_period_figures(session, is_in_cohort),
        previous=await compute_period_figures(session, is_in_previous_cohort),
        weeks=await count_by_week(session, is_in_cohort, mondays, zone),
        managers=await count_by_manager(session, user=user, period_start=period_start),
        pass_reasons=await count_by_pass_reason(session, is_in_cohort, is_in_previous_cohort),
    )

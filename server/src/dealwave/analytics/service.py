"""A director's view of the fund over the last 30 or 90 days, in their own time zone."""

from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, DateTime, and_, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY

from dealwave.accounts.models import User
from dealwave.accounts.permissions import require_director
from dealwave.analytics.period_figures import compute_period_figures
from dealwave.analytics.schemas import Analytics, ManagerCount, PassReasonCount, WeekCount
from dealwave.applications.models import Application, Stage, StageChange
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
    session: DatabaseSession, *, user: User, previous_start: datetime, period_start: datetime
) -> list[ManagerCount]:
    previously_moved_ids = select(StageChange.application_id).where(
        StageChange.fund_id == user.fund_id,
        StageChange.created_at >= previous_start,
        StageChange.created_at < period_start,
        StageChange.undone_at.is_(None),
    )
    has_previously_arrived = and_(
        Application.created_at >= previous_start, Application.created_at < period_start
    )
    current_count = func.count().filter(Application.stage_changed_at >= period_start)
    previous_count = func.count().filter(
        has_previously_arrived | Application.id.in_(previously_moved_ids)
    )
    rows = await session.execute(
        select(User.id, User.name, current_count, previous_count)
        .join(Application, Application.lead_manager_id == User.id)
        .where(
            build_visibility_condition(user),
            Application.stage != Stage.PASSED,
            Application.stage_changed_at >= previous_start,
        )
        .group_by(User.id)
        .having(current_count > 0)
        .order_by(current_count.desc(), User.name)
    )
    return [
        ManagerCount(manager_id=manager_id, name=name, count=count, previous_count=previous_count)
        for manager_id, name, count, previous_count in rows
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
    previous_start = period_start - timedelta(days=days)

    def build_cohort(start: datetime, end: datetime) -> ColumnElement[bool]:
        created_at = Application.created_at
        return and_(build_visibility_condition(user), created_at >= start, created_at < end)

    is_in_cohort = build_cohort(period_start, period_end)
    is_in_previous_cohort = build_cohort(previous_start, period_start)
    mondays = list_mondays(period_start.date(), today)
    return Analytics(
        days=days,
        current=await compute_period_figures(session, is_in_cohort),
        previous=await compute_period_figures(session, is_in_previous_cohort),
        weeks=await count_by_week(session, is_in_cohort, mondays, zone),
        managers=await count_by_manager(
            session, user=user, previous_start=previous_start, period_start=period_start
        ),
        pass_reasons=await count_by_pass_reason(session, is_in_cohort, is_in_previous_cohort),
    )

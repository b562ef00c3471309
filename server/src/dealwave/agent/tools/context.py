"""What every tool receives and returns."""

from dataclasses import dataclass, field
from datetime import date, datetime, time, timedelta
from typing import Any, TypeVarTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, Row, Select, SQLColumnExpression, and_, func, select, true

from dealwave.accounts.models import User
from dealwave.agent.answers.blocks import Block, Caption, Link, Paragraph, Table
from dealwave.agent.plans.selection import Period
from dealwave.agent.schemas import ActionPayload
from dealwave.core.clock import get_current_time
from dealwave.core.database import DatabaseSession

DEFAULT_ROW_COUNT = 25
MAX_ROW_COUNT = 100

ColumnTs = TypeVarTuple("ColumnTs")


def get_local_date(user: User) -> date:
    return get_current_time().astimezone(ZoneInfo(user.time_zone)).date()


@dataclass(frozen=True)
class ToolContext:
    session: DatabaseSession
    user: User

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.user.time_zone)

    def build_period_condition(
        self, instant: SQLColumnExpression[Any], period: Period
    ) -> ColumnElement[bool]:
        bounds: list[ColumnElement[bool]] = []
        if period.start:
            bounds.append(instant >= datetime.combine(period.start, time.min, self.zone))
        if period.end:
            day_after = period.end + timedelta(days=1)
            bounds.append(instant < datetime.combine(day_after, time.min, self.zone))
        return and_(true(), *bounds)

    async def fetch_rows(
        self, statement: Select[*ColumnTs], limit: int | None = None
    ) -> tuple[list[Row[*ColumnTs]], int]:
        """Return the rows to show and the number of all matching rows."""
        row_limit = min(limit or DEFAULT_ROW_COUNT, MAX_ROW_COUNT)
        rows = list(await self.session.execute(statement.limit(row_limit)))
        if len(rows) < row_limit:
            return rows, len(rows)
        count = select(func.count()).select_from(statement.order_by(None).subquery())
        return rows, (await self.session.scalars(count)).one()


@dataclass(frozen=True, kw_only=True)
class ToolResult:
    """`outcome` completes the step's text; `observations` are takeaways computed from the rows."""

    outcome: str
    blocks: list[Block]
    observations: list[str] = field(default_factory=list)
    application_ids: list[UUID] = field(default_factory=list)
    proposals: list[ActionPayload] = field(default_factory=list)
    suggestions: list[str] = field(default_factory=list)
    has_data: bool = False
    needs_clarification: bool = False


def build_application_link(application_id: UUID, name: str) -> Link:
    return Link(name, f"applications/{application_id}")


def describe_count(shown_count: int, match_count: int) -> str:
    if shown_count < match_count:
        return f"showing {shown_count} of {match_count:,}"
    return f"{match_count:,} found"


def build_empty_result(filters: list[str], message: str) -> ToolResult:
    return ToolResult(outcome="none found", blocks=[Caption(filters), Paragraph(message)])


def build_table_result(
    table: Table,
    *,
    filters: list[str],
    match_count: int,
    observations: list[str],
    application_ids: list[UUID],
) -> ToolResult:
    return ToolResult(
        outcome=f"{match_count:,} found",
        blocks=[Caption([*filters, describe_count(len(table.rows), match_count)]), table],
        observations=observations,
        application_ids=application_ids,
        has_data=True,
    )

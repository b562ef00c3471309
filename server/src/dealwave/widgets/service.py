"""The counts of the Fund today widget that the app cannot derive from its cache."""

from datetime import UTC, datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import func

from dealwave.accounts.models import User
from dealwave.accounts.permissions import require_member
from dealwave.applications.models import Application, Stage
from dealwave.applications.scope import select_visible_applications
from dealwave.core.clock import get_current_time
from dealwave.core.database import DatabaseSession
from dealwave.documents.models import DocumentRequest, DocumentStatus
from dealwave.documents.scope import select_visible_requests
from dealwave.widgets.schemas import TodayCounts


async def get_today_counts(session: DatabaseSession, *, user: User) -> TodayCounts:
    """Count the undecided arrivals of the user's current day, and the documents to review."""
    require_member(user)
    zone = ZoneInfo(user.time_zone)
    day_start = datetime.combine(get_current_time().astimezone(zone).date(), time.min, zone)
    arrivals = select_visible_applications(user).where(
        Application.stage == Stage.NEW, Application.created_at >= day_start
    )
    documents = select_visible_requests(user).where(
        DocumentRequest.status == DocumentStatus.UPLOADED
    )
    arrival_counts = await session.scalars(arrivals.with_only_columns(func.count(Application.id)))
    document_counts = await session.scalars(
        documents.with_only_columns(func.count(DocumentRequest.id))
    )
    return TodayCounts(
        arrival_count=arrival_counts.one(),
        day_ends_at=(day_start + timedelta(days=1)).astimezone(UTC),
        document_count=document_counts.one(),
    )

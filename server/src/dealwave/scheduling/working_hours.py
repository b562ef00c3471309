from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from dealwave.accounts.models import User
from dealwave.accounts.permissions import require_member
from dealwave.core.database import DatabaseSession
from dealwave.core.errors import FieldError
from dealwave.core.schemas import get_time_zone_names
from dealwave.scheduling.models import MemberWorkingHours
from dealwave.scheduling.schemas import WorkingHours

DEFAULT_WORKING_HOURS = WorkingHours(
    weekdays=[1, 2, 3, 4, 5], start_minute=9 * 60, end_minute=18 * 60
)


def list_regional_time_zones() -> list[str]:
    """Omit abbreviations and the `Etc/GMT+N` zones, whose sign is inverted."""
    names = (name for name in get_time_zone_names() if "/" in name and not name.startswith("Etc/"))
    return ["UTC", *sorted(names)]


def build_working_hours(stored_hours: MemberWorkingHours | None) -> WorkingHours:
    return WorkingHours.model_validate(stored_hours) if stored_hours else DEFAULT_WORKING_HOURS


def is_within_working_hours(
    hours: WorkingHours, zone: ZoneInfo, start_at: datetime, end_at: datetime
) -> bool:
    local_start = start_at.astimezone(zone)
    midnight = local_start.replace(hour=0, minute=0, second=0)
    return (
        local_start.isoweekday() in hours.weekdays
        and midnight + timedelta(minutes=hours.start_minute) <= local_start
        and end_at.astimezone(zone) <= midnight + timedelta(minutes=hours.end_minute)
    )


async def get_working_hours(session: DatabaseSession, *, user: User) -> WorkingHours:
    require_member(user)
    return build_working_hours(await session.get(MemberWorkingHours, user.id))


async def set_working_hours(session: DatabaseSession, *, user: User, hours: WorkingHours) -> None:
    require_member(user)
    if not hours.weekdays:
        raise FieldError({"weekdays": "Keep at least one working day."})
    if hours.end_minute <= hours.start_minute:
        raise FieldError({"endMinute": "Your working day must end after it starts."})
    await session.merge(MemberWorkingHours(user_id=user.id, **hours.model_dump()))

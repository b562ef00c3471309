"""Meeting times as text for emails, notifications and public pages."""

from datetime import datetime
from zoneinfo import ZoneInfo

from dealwave.meetings.participants import CalendarEntry


def format_day(instant: datetime, time_zone: str) -> str:
    local_time = instant.astimezone(ZoneInfo(time_zone))
    return f"{local_time:%A} {local_time.day} {local_time:%B %Y}"


def format_time_range(start_at: datetime, end_at: datetime, time_zone: str) -> str:
    zone = ZoneInfo(time_zone)
    return f"{start_at.astimezone(zone):%H:%M}–{end_at.astimezone(zone):%H:%M}"


def format_period(start_at: datetime, end_at: datetime, time_zone: str) -> str:
    time_range = format_time_range(start_at, end_at, time_zone)
    return f"{format_day(start_at, time_zone)}, {time_range} ({time_zone.replace('_', ' ')})"


def describe_entry(entry: CalendarEntry, time_zone: str) -> list[str]:
    paragraphs = [f"When: {format_period(entry.start_at, entry.end_at, time_zone)}"]
    return [*paragraphs, f"Where: {entry.location}"] if entry.location else paragraphs

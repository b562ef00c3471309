"""iCalendar events and iTIP messages (RFC 5545 and 5546)."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import datetime, timedelta
from uuid import UUID

from icalendar import Calendar, Event, vCalAddress, vRecur, vText

from dealwave.meetings.models import Frequency, Meeting
from dealwave.meetings.participants import CalendarEntry, Participant
from dealwave.meetings.recurrence import build_rule_text

# A VTIMEZONE needs the clock change that precedes the first occurrence.
TIME_ZONE_MARGIN = timedelta(days=400)


class LiteralText(vText):
    """`vText` writes a backslash followed by "N" as a line break; this keeps both characters."""

    def to_ical(self) -> bytes:
        return rb"\\".join(vText(part).to_ical() for part in self.split("\\"))


def build_calendar(method: str) -> Calendar:
    calendar = Calendar()
    calendar.add("prodid", "-//Dealwave//Calendar//EN")
    calendar.add("version", "2.0")
    calendar.add("method", method)
    return calendar


def build_event(entry: CalendarEntry, meeting: Meeting) -> Event:
    """Describe `entry` under the UID and SEQUENCE of `meeting`."""
    event = Event()
    event.add("uid", f"{meeting.id}@dealwave")
    event.add("sequence", meeting.version - 1)
    event.add("dtstamp", meeting.updated_at)
    event.add("summary", LiteralText(entry.title))
    event.add("dtstart", entry.start_at)
    event.add("dtend", entry.end_at)
    if entry.location:
        event.add("location", LiteralText(entry.location))
    return event


def build_series_events(
    entries: Sequence[CalendarEntry], series: Sequence[Meeting], frequency: Frequency
) -> list[Event]:
    """Describe `entries` as one recurring event, because an iTIP message has only one UID.

    Occurrences without an entry are excluded, and those that differ from the rule are overridden.
    """
    first = series[0]
    zone = first.zone
    rule_starts: dict[UUID, datetime] = {
        meeting.id: meeting.original_start_at or meeting.start_at for meeting in series
    }
    duration = entries[0].end_at - entries[0].start_at

    def build_rule_entry(meeting_id: UUID) -> CalendarEntry:
        start_at = rule_starts[meeting_id]
        return replace(
            entries[0], meeting_id=meeting_id, start_at=start_at, end_at=start_at + duration
        )

    master = build_event(build_rule_entry(first.id), first)
    master.start = local_start = rule_starts[first.id].astimezone(zone)
    master.end = (rule_starts[first.id] + duration).astimezone(zone)
    last_start = rule_starts[entries[-1].meeting_id]
    rule_text = f"{build_rule_text(frequency, local_start)};UNTIL={last_start:%Y%m%dT%H%M%SZ}"
    master.add("rrule", vRecur.from_ical(rule_text))
    included_ids = {entry.meeting_id for entry in entries}
    for meeting_id, start_at in rule_starts.items():
        if meeting_id not in included_ids and start_at < last_start:
            master.add("exdate", start_at.astimezone(zone))

    events = [master]
    for entry in entries:
        if entry != build_rule_entry(entry.meeting_id):
            override = build_event(entry, first)
            override.add("recurrence-id", rule_starts[entry.meeting_id].astimezone(zone))
            events.append(override)
    return events


def build_address(email: str, name: str) -> vCalAddress:
    # A parameter value cannot contain a line break.
    return vCalAddress(f"mailto:{email}", params={"CN": " ".join(name.split())})


def build_itip_message(
    method: str,
    entries: Sequence[CalendarEntry],
    series: Sequence[Meeting],
    *,
    organizer: vCalAddress,
    recipient: Participant,
) -> str:
    """A REQUEST replaces the recipient's whole event with `entries`; a CANCEL removes it."""
    first = series[0]
    if first.frequency and method == "REQUEST":
        events = build_series_events(entries, series, first.frequency)
    else:
        events = [build_event(entries[0], first)]
    calendar = build_calendar(method)
    for event in events:
        event.add("status", "CANCELLED" if method == "CANCEL" else "CONFIRMED")
        event.add("organizer", organizer)
        attendee = build_address(recipient.email, recipient.name)
        event.add("attendee", attendee, parameters={"RSVP": "FALSE"})
        calendar.add_component(event)
    dates = [(meeting.original_start_at or meeting.start_at).date() for meeting in series]
    calendar.add_missing_timezones(dates[0] - TIME_ZONE_MARGIN, dates[-1] + TIME_ZONE_MARGIN)
    return str(calendar.to_ical(), "utf-8")

"""Telling each participant what a change means for their own calendar."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from dealwave.accounts.models import Fund, User
from dealwave.core.clock import get_current_time
from dealwave.core.database import DatabaseSession
from dealwave.core.events import publish_event
from dealwave.mail.service import CalendarPart, EmailContent, enqueue_email
from dealwave.meetings.events import FounderMeetingsChangedEvent, MeetingsChangedEvent
from dealwave.meetings.ical import build_address, build_itip_message
from dealwave.meetings.models import CalendarSubscription, Frequency, Meeting
from dealwave.meetings.participants import (
    CalendarEntry,
    EntriesByParticipant,
    Participant,
    load_entries_by_participant,
)
from dealwave.meetings.wording import describe_entry, format_day, format_period
from dealwave.notifications.models import EmailPolicy, NotificationKind
from dealwave.notifications.service import NotificationContent, notify_users

FREQUENCY_LABELS = {
    Frequency.WEEKLY: "every week",
    Frequency.BIWEEKLY: "every two weeks",
    Frequency.MONTHLY: "every month",
}


class AnnouncementKind(StrEnum):
    INVITATION = "Invitation"
    UPDATE = "Updated"
    CANCELLATION = "Cancelled"
    REPLACEMENT = "Repeat changed"


@dataclass(frozen=True)
class Announcement:
    kind: AnnouncementKind
    participant: Participant
    changed_entries: list[CalendarEntry]
    current_entries: list[CalendarEntry]

    @property
    def subject(self) -> str:
        return f"{self.kind}: {self.changed_entries[0].title}"


def build_announcement(
    participant: Participant,
    previous: list[CalendarEntry],
    current: list[CalendarEntry],
    removal_kind: AnnouncementKind,
) -> Announcement | None:
    """Return None when the participant's entries differ only in meetings that have ended."""
    if all(entry.end_at < get_current_time() for entry in set(previous) ^ set(current)):
        return None
    if not previous:
        return Announcement(AnnouncementKind.INVITATION, participant, current, current)
    if updated_entries := [entry for entry in current if entry not in previous]:
        return Announcement(AnnouncementKind.UPDATE, participant, updated_entries, current)
    removed_entries = [entry for entry in previous if entry not in current]
    return Announcement(removal_kind, participant, removed_entries, current)


def describe_announcement(announcement: Announcement) -> list[str]:
    time_zone = announcement.participant.time_zone
    changed_entries, current_entries = announcement.changed_entries, announcement.current_entries
    paragraphs = describe_entry(changed_entries[0], time_zone)
    if len(changed_entries) > 1:
        paragraphs.append(f"This covers {len(changed_entries)} meetings, starting with this one.")
    if announcement.kind is AnnouncementKind.REPLACEMENT:
        paragraphs.append(
            "The old repeat ends here. Everyone in the new one gets a new invitation."
        )
    elif len(current_entries) > 1 and (frequency := current_entries[-1].frequency):
        last_day = format_day(current_entries[-1].start_at, time_zone)
        paragraphs.append(f"The series repeats {FREQUENCY_LABELS[frequency]} until {last_day}.")
    return paragraphs


async def build_email(
    session: DatabaseSession, announcement: Announcement, series: Sequence[Meeting]
) -> EmailContent:
    first = series[0]
    organizer = await session.get_one(User, first.organizer_id)
    fund = await session.get_one(Fund, first.fund_id)
    paragraphs = describe_announcement(announcement)
    method = "REQUEST" if announcement.current_entries else "CANCEL"
    icalendar_text = build_itip_message(
        method,
        announcement.current_entries or announcement.changed_entries,
        series,
        # Calendars ignore an invitation whose organizer is the recipient or is not the sender.
        organizer=build_address(session.settings.mail_from_address, organizer.name),
        recipient=announcement.participant,
    )
    return EmailContent(
        subject=announcement.subject,
        paragraphs=[*paragraphs, f"Organised by {organizer.name}, {fund.name}."],
        calendar=CalendarPart(method, icalendar_text),
        reply_to=organizer.email,
    )


async def send_email(
    session: DatabaseSession, announcement: Announcement, series: Sequence[Meeting]
) -> None:
    """A subscriber is emailed only to keep current a copy that was sent before they subscribed."""
    participant, first = announcement.participant, series[0]
    if participant.user_id and participant.user_id not in first.emailed_user_ids:
        if await session.get(CalendarSubscription, participant.user_id):
            return
        first.emailed_user_ids = [*first.emailed_user_ids, participant.user_id]
    content = await build_email(session, announcement, series)
    enqueue_email(session, content, recipient=participant.email)


def build_notification(announcement: Announcement, first: Meeting) -> NotificationContent:
    entry = announcement.changed_entries[0]
    return NotificationContent(
        kind=NotificationKind.MEETING,
        title=announcement.subject,
        body=format_period(entry.start_at, entry.end_at, announcement.participant.time_zone),
        link_path=announcement.participant.build_link_path(entry.meeting_id),
        deduplication_key=f"meeting:{first.id}:{first.version}",
        application_id=announcement.participant.founder_application_id,
        email_policy=EmailPolicy.NONE,
    )


async def announce_change(
    session: DatabaseSession,
    series: Sequence[Meeting],
    *,
    previous_entries: EntriesByParticipant,
    actor_id: UUID | None,
    notifies_founders: bool = True,
    removal_kind: AnnouncementKind = AnnouncementKind.CANCELLATION,
) -> None:
    """The actor gets the email, which their own calendar needs, and no notification."""
    publish_event(session, MeetingsChangedEvent(), audience="fund", audience_id=series[0].fund_id)
    current_entries = await load_entries_by_participant(session, series)
    for participant in previous_entries | current_entries:
        announcement = build_announcement(
            participant,
            previous_entries.get(participant, []),
            current_entries.get(participant, []),
            removal_kind,
        )
        if announcement is None:
            continue
        await send_email(session, announcement, series)
        user_id = participant.user_id
        if user_id is None:
            continue
        is_founder = participant.founder_application_id is not None
        if user_id != actor_id and (notifies_founders or not is_founder):
            content = build_notification(announcement, series[0])
            await notify_users(session, content, user_ids=[user_id])
        if is_founder:
            event = FounderMeetingsChangedEvent()
            publish_event(session, event, audience="user", audience_id=user_id)

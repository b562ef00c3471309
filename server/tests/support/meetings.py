"""Meeting requests for tests. The dates are far ahead, because past meetings send no email."""

from datetime import UTC, datetime
from uuid import uuid4

from icalendar import Calendar

MONDAY = "2040-01-09"
WEEKLY_FOR_THREE_WEEKS = {"frequency": "weekly", "untilDate": "2040-01-23"}


def build_instant(time, day=MONDAY):
    return f"{day}T{time}:00Z"


def parse_instant(time, day=MONDAY):
    return datetime.fromisoformat(f"{day}T{time}").replace(tzinfo=UTC)


async def post_meeting(client, *, application=None, attendees=None, **fields):
    body = {
        "id": str(uuid4()),
        "title": "Intro call",
        "startAt": build_instant("10:00"),
        "durationMin": 30,
        "timeZone": "UTC",
    }
    if application:
        body["applicationId"] = str(application.id)
    if attendees:
        body["attendeeIds"] = [str(attendee.user.id) for attendee in attendees]
    return await client.post("/meetings", json=body | fields)


async def create_meeting(client, **fields):
    return (await post_meeting(client, **fields)).raise_for_status().json()


async def list_meetings(client, **params):
    response = await client.get("/meetings", params={"limit": 200} | params)
    return response.raise_for_status().json()["items"]


async def list_field(client, field):
    return [meeting[field] for meeting in await list_meetings(client)]


async def create_series(client, **fields):
    await create_meeting(client, **{"recurrence": WEEKLY_FOR_THREE_WEEKS} | fields)
    return await list_meetings(client)


def build_change(meeting, fields):
    return {"changeId": str(uuid4()), "baseVersion": meeting["version"]} | fields


async def update_meeting(client, meeting, **fields):
    return await client.patch(f"/meetings/{meeting['id']}", json=build_change(meeting, fields))


async def cancel_meeting(client, meeting, **fields):
    path = f"/meetings/{meeting['id']}/cancel"
    return await client.post(path, json=build_change(meeting, fields))


def parse_events(icalendar_text):
    return Calendar.from_ical(icalendar_text).events

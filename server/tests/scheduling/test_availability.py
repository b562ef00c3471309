import pytest

from tests.support.meetings import (
    WEEKLY_FOR_THREE_WEEKS,
    build_instant,
    create_meeting,
    create_series,
    post_meeting,
)


async def check_availability(client, attendees, start_at, **params):
    attendee_ids = [str(attendee.user.id) for attendee in attendees]
    query = {"startAt": start_at, "durationMin": 30, "attendeeIds": attendee_ids} | params
    return (await client.get("/availability", params=query)).raise_for_status().json()


async def test_availability_names_the_busy_attendee(manager_client, colleague_client):
    await create_meeting(colleague_client, durationMin=45)

    availability = await check_availability(
        manager_client, [manager_client, colleague_client], build_instant("10:15")
    )

    assert availability["busyAttendees"] == [
        {"userId": str(colleague_client.user.id), "busyUntil": build_instant("10:45")}
    ]


async def test_suggestions_are_the_next_three_times_when_all_attendees_are_free(
    manager_client, colleague_client
):
    await create_meeting(colleague_client, startAt=build_instant("10:00"))
    await create_meeting(manager_client, startAt=build_instant("11:00"), durationMin=120)

    availability = await check_availability(
        manager_client, [manager_client, colleague_client], build_instant("10:00")
    )

    assert availability["suggestions"] == list(map(build_instant, ["10:30", "13:00", "13:30"]))


async def test_suggestions_skip_the_weekend(manager_client):
    friday_evening = build_instant("18:00", "2040-01-06")

    availability = await check_availability(manager_client, [manager_client], friday_evening)

    assert availability["suggestions"][0] == build_instant("09:00")


async def test_suggestions_follow_the_working_hours_and_zone_of_each_attendee(
    manager_client, create_member_client
):
    attendee = await create_member_client(time_zone="America/New_York")
    hours = {"weekdays": [1], "startMinute": 11 * 60, "endMinute": 17 * 60}
    await attendee.put("/me/working-hours", json=hours)

    availability = await check_availability(
        manager_client, [manager_client, attendee], build_instant("10:00")
    )

    assert availability["offHoursUserIds"] == [str(attendee.user.id)]
    assert availability["suggestions"][0] == build_instant("16:00")


async def test_edited_meeting_does_not_conflict_with_itself(manager_client):
    meeting = await create_meeting(manager_client)

    availability = await check_availability(
        manager_client, [manager_client], meeting["startAt"], ignoredMeetingId=meeting["id"]
    )

    assert availability["busyAttendees"] == []


async def test_conflict_does_not_block_a_meeting(manager_client):
    await create_meeting(manager_client)

    assert (await post_meeting(manager_client)).status_code == 200


async def test_availability_reveals_nothing_about_another_fund(manager_client, other_fund_client):
    meeting = await create_meeting(other_fund_client)

    availability = await check_availability(manager_client, [other_fund_client], meeting["startAt"])

    assert availability["busyAttendees"] == []


@pytest.mark.parametrize("fields", [{"endMinute": 480}, {"weekdays": []}])
async def test_empty_working_hours_get_a_field_error(manager_client, fields):
    hours = {"weekdays": [1], "startMinute": 540, "endMinute": 1080} | fields

    response = await manager_client.put("/me/working-hours", json=hours)

    assert response.json()["fields"].keys() == fields.keys()


async def test_series_reports_who_is_busy_during_a_later_occurrence(
    manager_client, colleague_client
):
    await create_meeting(colleague_client, startAt=build_instant("10:15", "2040-01-23"))

    availability = await check_availability(
        manager_client,
        [manager_client, colleague_client],
        build_instant("10:00"),
        **WEEKLY_FOR_THREE_WEEKS,
    )

    assert availability["laterConflicts"] == [
        {
            "startAt": build_instant("10:00", "2040-01-23"),
            "busyUserIds": [str(colleague_client.user.id)],
        }
    ]


async def test_later_occurrences_are_checked_at_their_local_time_after_a_clock_change(
    manager_client,
):
    meeting = await create_meeting(manager_client, startAt="2040-03-26T09:00:00+02:00")
    rule = {"frequency": "weekly", "untilDate": "2040-04-02", "timeZone": "Europe/Berlin"}

    availability = await check_availability(
        manager_client, [manager_client], "2040-03-19T09:00:00+01:00", **rule
    )

    assert [item["startAt"] for item in availability["laterConflicts"]] == [meeting["startAt"]]


async def test_edited_series_does_not_conflict_with_itself(manager_client):
    first, *_ = await create_series(manager_client)

    availability = await check_availability(
        manager_client,
        [manager_client],
        first["startAt"],
        ignoredMeetingId=first["id"],
        **WEEKLY_FOR_THREE_WEEKS,
    )

    assert availability["laterConflicts"] == []


async def test_later_conflicts_reveal_nothing_about_another_fund(manager_client, other_fund_client):
    first, *_ = await create_series(other_fund_client)

    availability = await check_availability(
        manager_client, [other_fund_client], first["startAt"], **WEEKLY_FOR_THREE_WEEKS
    )

    assert availability["laterConflicts"] == []

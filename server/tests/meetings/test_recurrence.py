from datetime import datetime
from zoneinfo import ZoneInfo

from tests.support.meetings import create_series, list_field, update_meeting

BERLIN = "Europe/Berlin"


async def create_starts(client, start_at, frequency, until_date, time_zone=BERLIN):
    recurrence = {"frequency": frequency, "untilDate": until_date}
    series = await create_series(
        client, startAt=start_at, timeZone=time_zone, recurrence=recurrence
    )
    return [meeting["startAt"] for meeting in series]


def format_berlin_times(starts):
    return {
        f"{datetime.fromisoformat(start).astimezone(ZoneInfo(BERLIN)):%H:%M}" for start in starts
    }


async def test_weekly_meeting_in_berlin_stays_at_nine_across_both_clock_changes(manager_client):
    starts = await create_starts(
        manager_client, "2027-03-01T09:00:00+01:00", "weekly", "2027-11-08"
    )

    assert len(starts) == 37
    assert format_berlin_times(starts) == {"09:00"}


async def test_time_skipped_by_a_clock_change_moves_forward_on_that_day_only(manager_client):
    starts = await create_starts(
        manager_client, "2027-03-21T02:30:00+01:00", "weekly", "2027-04-04"
    )

    assert starts == ["2027-03-21T01:30:00Z", "2027-03-28T01:30:00Z", "2027-04-04T00:30:00Z"]


async def test_time_that_occurs_twice_gives_one_meeting_at_the_first(manager_client):
    starts = await create_starts(
        manager_client, "2027-10-24T02:30:00+02:00", "weekly", "2027-11-07"
    )

    assert starts == ["2027-10-24T00:30:00Z", "2027-10-31T00:30:00Z", "2027-11-07T01:30:00Z"]


async def test_monthly_meeting_from_the_31st_uses_the_last_day_of_shorter_months(manager_client):
    starts = await create_starts(manager_client, "2027-01-31T10:00:00Z", "monthly", "2027-04-30")

    assert [start[:10] for start in starts] == [
        "2027-01-31",
        "2027-02-28",
        "2027-03-31",
        "2027-04-30",
    ]


async def test_until_date_is_inclusive_in_the_time_zone_of_the_meeting(manager_client):
    starts = await create_starts(
        manager_client, "2027-01-04T20:00:00-08:00", "biweekly", "2027-01-18", "America/Los_Angeles"
    )

    assert starts == ["2027-01-05T04:00:00Z", "2027-01-19T04:00:00Z"]


async def test_occurrence_ids_count_up_in_the_second_group_of_the_series_id(manager_client):
    series = await create_series(manager_client, id="6ba7b810-ffff-41d1-80b4-00c04fd430c8")

    assert [meeting["id"].split("-")[1] for meeting in series] == ["ffff", "0000", "0001"]


async def test_moved_series_keeps_its_new_local_time_across_a_clock_change(manager_client):
    recurrence = {"frequency": "weekly", "untilDate": "2027-04-05"}
    first, *_ = await create_series(
        manager_client, startAt="2027-03-22T09:00:00+01:00", timeZone=BERLIN, recurrence=recurrence
    )

    await update_meeting(
        manager_client, first, scope="following", startAt="2027-03-23T11:00:00+01:00"
    )

    assert await list_field(manager_client, "startAt") == [
        "2027-03-23T10:00:00Z",
        "2027-03-30T09:00:00Z",
        "2027-04-06T09:00:00Z",
    ]


async def test_series_on_the_31st_keeps_its_dates_when_its_time_changes_in_february(manager_client):
    recurrence = {"frequency": "monthly", "untilDate": "2027-03-31"}
    _, february, _ = await create_series(
        manager_client, startAt="2027-01-31T10:00:00Z", recurrence=recurrence
    )

    await update_meeting(
        manager_client, february, scope="following", startAt="2027-02-28T15:00:00Z"
    )

    assert (await list_field(manager_client, "startAt"))[-1] == "2027-03-31T15:00:00Z"

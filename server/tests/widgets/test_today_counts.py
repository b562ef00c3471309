from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from dealwave.applications.models import Stage
from dealwave.core.clock import get_current_time
from tests.support.discussions import request_document, submit_requested_file


async def get_counts(client):
    return (await client.get("/today-counts")).json()


async def test_arrival_count_includes_a_new_application_of_today(
    manager_client, create_application
):
    await create_application()

    assert (await get_counts(manager_client))["arrivalCount"] == 1


async def test_arrival_count_excludes_an_earlier_day(manager_client, create_application):
    await create_application(created_at=get_current_time() - timedelta(days=2))

    assert (await get_counts(manager_client))["arrivalCount"] == 0


async def test_arrival_count_excludes_a_decided_application(manager_client, create_application):
    await create_application(stage=Stage.PASSED)

    assert (await get_counts(manager_client))["arrivalCount"] == 0


async def test_arrival_count_excludes_another_fund(other_fund_client, create_application):
    await create_application()

    assert (await get_counts(other_fund_client))["arrivalCount"] == 0


async def test_day_ends_at_midnight_in_the_users_time_zone(manager_client):
    await manager_client.patch("/me", json={"timeZone": "Asia/Tokyo"})

    day_end = datetime.fromisoformat((await get_counts(manager_client))["dayEndsAt"])

    assert day_end.astimezone(ZoneInfo("Asia/Tokyo")).time() == time.min


async def test_document_count_includes_only_uploaded_requests(
    manager_client, founder_client, create_application
):
    application = await create_application(founder=founder_client)
    await request_document(manager_client, application, "Financial model")
    response = await request_document(manager_client, application, "Cap table")
    await submit_requested_file(founder_client, response.json()["id"])

    assert (await get_counts(manager_client))["documentCount"] == 1


async def test_founder_is_forbidden(founder_client):
    assert (await founder_client.get("/today-counts")).status_code == 403

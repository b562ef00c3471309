from uuid import uuid4

import pytest

from dealwave.applications.models import Stage
from dealwave.core.clock import get_current_time
from tests.support.requests import update_stage


async def get_summary(client, **parameters):
    return (await client.get("/board/summary", params=parameters)).json()


async def count_applications(client, **parameters):
    summary = await get_summary(client, **parameters)
    return sum(total["applicationCount"] for total in summary["totals"])


async def test_totals_are_grouped_by_stage_and_currency(manager_client, create_application):
    await create_application(currency="EUR", ask_amount=500_000)
    await create_application(currency="EUR", ask_amount=250_000)
    await create_application(currency="USD", ask_amount=100_000)
    await create_application(currency="EUR", stage=Stage.PIPELINE)

    summary = await get_summary(manager_client)

    assert summary["totals"] == [
        {"stage": "new", "currency": "EUR", "applicationCount": 2, "askTotal": 750_000},
        {"stage": "new", "currency": "USD", "applicationCount": 1, "askTotal": 100_000},
        {"stage": "pipeline", "currency": "EUR", "applicationCount": 1, "askTotal": 0},
    ]


@pytest.mark.parametrize(
    "filters", [{"minScore": 75}, {"sectors": "Climate"}, {"rounds": "seed"}, {"countries": "DE"}]
)
async def test_totals_follow_the_filters(manager_client, create_application, filters):
    await create_application(score_total=75, sector="Climate", round="seed", country="DE")
    await create_application(score_total=74, sector="Health", round="series_a", country="FR")

    assert await count_applications(manager_client, **filters) == 1


async def test_totals_follow_the_thesis_filter(manager_client, create_application, fund, save_row):
    fund.thesis_sectors = ["Climate"]
    await save_row(fund)
    for sector in ["climate", "Health", None]:
        await create_application(sector=sector)

    assert await count_applications(manager_client, fitsThesis=True) == 1


async def test_totals_follow_the_lead_filter(manager_client, create_application):
    await create_application(lead_manager_id=manager_client.user.id)
    await create_application()

    assert await count_applications(manager_client, leadManagerId=str(manager_client.user.id)) == 1


async def test_totals_exclude_deleted_applications(manager_client, create_application):
    await create_application(deleted_at=get_current_time())

    assert await count_applications(manager_client) == 0


async def test_totals_exclude_other_funds(other_fund_client, create_application):
    await create_application()

    assert await count_applications(other_fund_client) == 0


async def test_own_changes_exclude_colleagues(manager_client, colleague_client, create_application):
    await update_stage(manager_client, (await create_application()).id, stage="in_review")
    await update_stage(colleague_client, (await create_application()).id, stage="passed")

    summary = await get_summary(manager_client)

    assert [change["toStage"] for change in summary["ownChanges"]] == ["in_review"]


async def test_own_changes_exclude_undone_changes(manager_client, create_application):
    application, change_id = await create_application(), uuid4()
    await update_stage(manager_client, application.id, stage="passed", change_id=change_id)
    await manager_client.post(f"/stage-changes/{change_id}/undo")

    assert (await get_summary(manager_client))["ownChanges"] == []


async def test_filter_options_list_the_most_frequent_first(manager_client, create_application):
    await create_application(sector="Climate")
    await create_application(sector="Health", country="DE")
    await create_application(sector="Health")

    response = await manager_client.get("/board/filter-options")

    assert response.json() == {
        "sectors": ["Health", "Climate"],
        "countries": [{"code": "DE", "name": "Germany"}],
    }


async def test_filter_options_merge_sectors_that_differ_in_case(manager_client, create_application):
    for sector in ("robotics", "Robotics", "Robotics"):
        await create_application(sector=sector)

    response = await manager_client.get("/board/filter-options")

    assert response.json()["sectors"] == ["Robotics"]


async def test_filter_options_exclude_other_funds(other_fund_client, create_application):
    await create_application(sector="Climate", country="DE")

    response = await other_fund_client.get("/board/filter-options")

    assert response.json() == {"sectors": [], "countries": []}


@pytest.mark.parametrize("path", ["/board/summary", "/board/filter-options"])
async def test_founder_is_forbidden(founder_client, path):
    assert (await founder_client.get(path)).status_code == 403

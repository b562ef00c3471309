"""The expected figures are worked out from the table in `history`, not from the queries."""

from datetime import UTC, datetime
from uuid import uuid4

import pytest
import time_machine

from dealwave.accounts.models import Role
from dealwave.applications.models import Stage
from tests.support.requests import update_stage

# A Wednesday. The 30-day period starts on 16 February and the previous one on 17 January.
NOW = datetime(2021, 3, 17, 12, tzinfo=UTC)


def build_time(month, day, hour=0):
    return datetime(2021, month, day, hour, tzinfo=UTC)


@pytest.fixture
async def history(create_application, manager_client):
    # arrival, score, moves
    rows = [
        (
            build_time(2, 16),
            90,
            [
                (build_time(2, 16, 10), "in_review"),
                (build_time(3, 1), "pipeline"),
                (build_time(3, 2), "passed"),
            ],
        ),
        (build_time(2, 21, 23), 71, [(build_time(2, 23, 5), "portfolio")]),
        (build_time(3, 8), 40, [(build_time(3, 8, 2), "passed")]),
        (build_time(2, 15, 23), 20, [(build_time(2, 16, 23), "in_review")]),
    ]
    for created_at, score_total, moves in rows:
        application = await create_application(created_at=created_at, score_total=score_total)
        stage = "new"
        for moved_at, next_stage in moves:
            with time_machine.travel(moved_at, tick=False):
                await update_stage(
                    manager_client, application.id, stage=next_stage, expected_stage=stage
                )
            stage = next_stage


async def get_analytics(client, days=30):
    with time_machine.travel(NOW):
        return (await client.get("/analytics", params={"days": days})).json()


def get_counts(rows):
    return [row["count"] for row in rows]


async def test_weeks_without_applications_are_zero(director_client, history):
    analytics = await get_analytics(director_client)

    assert get_counts(analytics["weeks"]) == [2, 0, 0, 1, 0]


async def test_weeks_follow_the_directors_time_zone(create_member_client, history):
    client = await create_member_client(Role.DIRECTOR, time_zone="Asia/Tokyo")

    assert get_counts((await get_analytics(client))["weeks"]) == [2, 1, 0, 1, 0]


async def test_skipped_and_left_stages_count_as_reached(director_client, history):
    funnel = (await get_analytics(director_client))["current"]["funnel"]

    steps = [(step["count"], step["conversionPercent"]) for step in funnel]
    assert steps == [(3, None), (2, 67), (2, 100), (1, 50)]


@pytest.mark.parametrize(
    ("period", "figure", "expected"),
    [
        ("current", "averageScore", 67),
        ("current", "medianDecisionHours", 10),
        ("previous", "applicationCount", 1),
        ("previous", "averageScore", 20),
        ("previous", "medianDecisionHours", 24),
    ],
)
async def test_period_figure(director_client, history, period, figure, expected):
    assert (await get_analytics(director_client))[period][figure] == expected


async def test_managers_count_only_cards_on_the_board(director_client, history):
    [manager] = (await get_analytics(director_client))["managers"]

    assert (manager["name"], manager["count"]) == ("Mara Quinn", 2)


async def test_managers_previous_count_has_arrivals_and_moves(
    director_client, manager_client, create_application, history
):
    application = await create_application(created_at=build_time(1, 1))
    with time_machine.travel(build_time(2, 1), tick=False):
        await update_stage(manager_client, application.id, stage="pipeline")

    [manager] = (await get_analytics(director_client))["managers"]

    assert manager["previousCount"] == 2


async def test_passes_are_grouped_by_reason(director_client, create_application):
    for reason in ["team", "team", None]:
        await create_application(created_at=NOW, stage=Stage.PASSED, pass_reason=reason)
    await create_application(created_at=build_time(2, 1), stage=Stage.PASSED, pass_reason="team")

    analytics = await get_analytics(director_client)

    assert analytics["passReasons"] == [
        {"reason": "team", "count": 2, "previousCount": 1},
        {"reason": None, "count": 1, "previousCount": 0},
    ]


async def test_undone_change_does_not_count(director_client, create_application):
    application = await create_application(created_at=NOW)
    change_id = uuid4()
    await update_stage(director_client, application.id, stage="pipeline", change_id=change_id)
    await director_client.post(f"/stage-changes/{change_id}/undo")

    current = (await get_analytics(director_client))["current"]

    assert (get_counts(current["funnel"]), current["medianDecisionHours"]) == ([1, 0, 0, 0], None)


async def test_other_funds_applications_do_not_count(
    director_client, create_application, other_fund
):
    await create_application(created_at=NOW, fund_id=other_fund.id)

    assert (await get_analytics(director_client))["current"]["applicationCount"] == 0


@pytest.mark.parametrize("role", [Role.MANAGER, Role.ADMIN])
async def test_other_roles_are_refused(create_member_client, role):
    client = await create_member_client(role)

    assert (await client.get("/analytics")).status_code == 403

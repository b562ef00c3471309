import pytest

from dealwave.applications.models import AssessmentSource
from tests.support.files import build_image, build_pdf
from tests.support.founders import add_document, edit_facts, get_detail
from tests.support.requests import upload_file

PROBLEM_SLIDE = "Problem: commercial batteries sit idle for most of the day."
SOLO_FOUNDER = {"name": "Frida", "isFullTime": True}


@pytest.fixture
async def application(create_application, founder_client):
    return await create_application(
        founder=founder_client, currency="EUR", runway_months=5, team=[SOLO_FOUNDER]
    )


def find_step(detail, step_id):
    return next(step for step in detail["steps"] if step["id"] == step_id)


def compute_promised_total(detail, step_id):
    return detail["scoreTotal"] + find_step(detail, step_id)["points"]


def list_deck_steps(detail):
    return [step for step in detail["steps"] if step["category"] == "deck"]


async def tick_step(client, application_id, step_id):
    path = f"/founder/applications/{application_id}/steps/{step_id}"
    return await client.put(path, json={"done": True})


async def test_steps_are_ordered_by_points(founder_client, application):
    detail = await get_detail(founder_client, application.id)

    points = [step["maxPoints"] for step in detail["steps"]]

    assert points == sorted(points, reverse=True)


@pytest.mark.parametrize(
    ("step_id", "value"),
    [
        ("description", "x" * 80),
        ("ask_amount", "1M"),
        ("website", "acme.example"),
        ("demo_url", "acme.example/demo"),
        ("product_stage", "live"),
        ("monthly_revenue", "60,000"),
        ("monthly_growth_percent", "18%"),
        ("runway_months", "12"),
        ("team_size", [SOLO_FOUNDER, {"name": "Tom", "isFullTime": True}]),
        ("team_technical", [SOLO_FOUNDER | {"isTechnical": True}]),
    ],
)
async def test_editing_field_of_step_gains_promised_points(
    founder_client, application, step_id, value
):
    detail = await get_detail(founder_client, application.id)
    facts = {find_step(detail, step_id)["field"]: value}

    response = await edit_facts(founder_client, application.id, **facts)

    assert response.json()["scoreTotal"] == compute_promised_total(detail, step_id)


@pytest.mark.parametrize("kind", ["financial_model", "cap_table", "other"])
async def test_uploading_document_gains_promised_points(founder_client, application, kind):
    detail = await get_detail(founder_client, application.id)

    await add_document(founder_client, application.id, kind=kind)

    score_total = (await get_detail(founder_client, application.id))["scoreTotal"]
    assert score_total == compute_promised_total(detail, f"{kind}_document")


async def test_adding_logo_gains_promised_points(founder_client, application):
    detail = await get_detail(founder_client, application.id)
    upload_id = await upload_file(founder_client, build_image(), purpose="image")

    response = await founder_client.patch(
        f"/founder/applications/{application.id}", json={"facts": {}, "logoUploadId": upload_id}
    )

    assert response.json()["scoreTotal"] == compute_promised_total(detail, "logo")


async def test_adding_slide_gains_promised_points(founder_client, application, run_jobs):
    await add_document(
        founder_client, application.id, kind="deck", content=build_pdf(PROBLEM_SLIDE)
    )
    await run_jobs()
    detail = await get_detail(founder_client, application.id)

    new_deck = build_pdf(PROBLEM_SLIDE, "Competition")
    await add_document(founder_client, application.id, kind="deck", content=new_deck)
    await run_jobs()

    score_total = (await get_detail(founder_client, application.id))["scoreTotal"]
    assert score_total == compute_promised_total(detail, "deck_competition")


async def test_completing_goal_steps_reaches_goal_score(founder_client, application, run_jobs):
    await add_document(
        founder_client, application.id, kind="deck", content=build_pdf(PROBLEM_SLIDE)
    )
    await run_jobs()
    goal = (await get_detail(founder_client, application.id))["goal"]

    response = await edit_facts(
        founder_client,
        application.id,
        productStage="live",
        monthlyRevenue="60K",
        monthlyGrowthPercent="18",
        advantage="x" * 80,
    )

    assert goal == {"stepCount": 4, "scoreTotal": response.json()["scoreTotal"]}


async def test_missing_deck_is_one_step_with_range_of_points(founder_client, application):
    [step] = list_deck_steps(await get_detail(founder_client, application.id))

    assert (step["text"], step["points"], step["maxPoints"]) == ("Upload your pitch deck", 4, 17)


async def test_unreadable_deck_is_one_step_without_points(founder_client, application, run_jobs):
    await add_document(founder_client, application.id, kind="deck", content=build_pdf(""))
    await run_jobs()

    [step] = list_deck_steps(await get_detail(founder_client, application.id))

    assert (step["id"], step["points"], step["done"]) == ("deck_readable", None, False)


async def test_ticking_step_does_not_change_score(founder_client, application):
    detail_before = await get_detail(founder_client, application.id)

    await tick_step(founder_client, application.id, "demo_url")

    detail = await get_detail(founder_client, application.id)
    assert find_step(detail, "demo_url")["done"]
    assert detail["scoreTotal"] == detail_before["scoreTotal"]


async def test_supplying_evidence_ticks_step(founder_client, application):
    await get_detail(founder_client, application.id)

    response = await edit_facts(founder_client, application.id, demoUrl="acme.example/demo")

    assert find_step(response.json(), "demo_url")["done"]


async def test_removing_evidence_reopens_step(founder_client, application):
    await get_detail(founder_client, application.id)
    await edit_facts(founder_client, application.id, demoUrl="acme.example/demo")

    response = await edit_facts(founder_client, application.id, demoUrl="")

    assert not find_step(response.json(), "demo_url")["done"]


async def test_ticking_unknown_step_returns_404(founder_client, application):
    assert (await tick_step(founder_client, application.id, "unknown")).status_code == 404


async def test_platform_score_promises_no_points(founder_client, create_application):
    application = await create_application(
        founder=founder_client, score_source=AssessmentSource.PLATFORM
    )

    detail = await get_detail(founder_client, application.id)

    assert detail["goal"] is None
    assert {step["points"] for step in detail["steps"]} == {None}

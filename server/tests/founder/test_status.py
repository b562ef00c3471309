from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine

from dealwave.applications.models import Stage
from dealwave.core.clock import get_current_time
from dealwave.notifications.tasks import JOBS as NOTIFICATION_JOBS
from tests.support.discussions import list_notification_titles
from tests.support.founders import get_detail
from tests.support.requests import update_stage
from tests.support.sockets import drain_events


@pytest.fixture
async def application(create_application, founder_client):
    return await create_application(founder=founder_client)


async def send_notification_emails(run_jobs):
    with time_machine.travel(get_current_time() + timedelta(days=1)):
        await run_jobs(*(job.name for job in NOTIFICATION_JOBS if job.schedule))


@pytest.mark.parametrize(
    ("stage", "elapsed_sec", "expected_stage"),
    [
        ("in_review", 10, "new"),
        ("in_review", 30, "in_review"),
        ("passed", 3500, "new"),
        ("passed", 3600, "passed"),
    ],
)
async def test_stage_reaches_founder_after_its_delay(
    manager_client, founder_client, application, reveal_stages, stage, elapsed_sec, expected_stage
):
    await update_stage(manager_client, application.id, stage=stage)

    await reveal_stages(seconds=elapsed_sec)

    assert (await get_detail(founder_client, application.id))["stage"] == expected_stage


@pytest.mark.parametrize("stage", [Stage.NEW, Stage.IN_REVIEW])
async def test_unrevealed_move_changes_nothing_in_founder_response(
    manager_client, founder_client, create_application, stage
):
    application = await create_application(founder=founder_client, stage=stage, founder_stage=stage)
    detail_before = await get_detail(founder_client, application.id)

    await update_stage(manager_client, application.id, stage="pipeline", expected_stage=stage)

    assert await get_detail(founder_client, application.id) == detail_before


@pytest.mark.parametrize("stage", ["in_review", "passed"])
async def test_undone_swipe_never_reaches_founder(
    manager_client, founder_client, application, reveal_stages, open_socket, stage
):
    detail_before = await get_detail(founder_client, application.id)
    websocket = await open_socket(founder_client)
    change_id = uuid4()
    await update_stage(manager_client, application.id, stage=stage, change_id=change_id)
    await reveal_stages(seconds=4)

    await manager_client.post(f"/stage-changes/{change_id}/undo")
    await reveal_stages(hours=2)

    assert await get_detail(founder_client, application.id) == detail_before
    assert await drain_events(websocket, founder_client) == []


async def test_revealed_take_names_investment_manager(
    manager_client, founder_client, application, reveal_stages
):
    await update_stage(manager_client, application.id, stage="in_review")

    await reveal_stages(minutes=1)

    detail = await get_detail(founder_client, application.id)
    assert detail["investmentManager"]["name"] == "Mara Quinn"


async def test_revealed_stage_notifies_founder_once(
    manager_client, founder_client, application, reveal_stages
):
    await update_stage(manager_client, application.id, stage="in_review")

    await reveal_stages(minutes=1)
    await reveal_stages(minutes=2)

    assert await list_notification_titles(founder_client) == ["Alder Ventures is reviewing Acme"]


@pytest.mark.parametrize(("stage", "expected_email_count"), [("in_review", 1), ("passed", 0)])
async def test_unread_status_is_emailed_unless_it_is_a_pass(
    manager_client,
    application,
    reveal_stages,
    run_jobs,
    deliver_emails,
    stage,
    expected_email_count,
):
    await update_stage(manager_client, application.id, stage=stage)
    await reveal_stages(hours=2)

    await send_notification_emails(run_jobs)

    assert len(await deliver_emails()) == expected_email_count


async def test_restoring_passed_application_clears_its_note(
    manager_client, founder_client, create_application, reveal_stages
):
    application = await create_application(
        founder=founder_client, stage=Stage.PASSED, founder_stage=Stage.PASSED, pass_note="Sorry."
    )
    await update_stage(manager_client, application.id, stage="in_review", expected_stage="passed")

    await reveal_stages(minutes=1)

    assert (await manager_client.get(f"/applications/{application.id}")).json()["passNote"] is None


async def test_passed_application_shows_fund_note(founder_client, create_application):
    application = await create_application(
        founder=founder_client, stage=Stage.PASSED, founder_stage=Stage.PASSED, pass_note="Sorry."
    )

    assert (await get_detail(founder_client, application.id))["passNote"] == "Sorry."

import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import func, select, update

from dealwave.agent.models import Action, ActionStatus
from dealwave.applications.models import StageChange
from dealwave.core.clock import get_current_time
from tests.support.agent import reload_run
from tests.support.requests import update_stage


async def decide_action(client, run, decision="confirm", index=0):
    return await client.post(f"/agent/actions/{run['actions'][index]['id']}/{decision}")


async def get_card(client, application):
    return (await client.get(f"/applications/{application.id}")).json()


@pytest.fixture
async def application(create_application, founder_client):
    return await create_application(founder=founder_client)


@pytest.fixture
async def move_run(application, manager_client, ask_agent):
    return await ask_agent(manager_client, "Move Acme to pipeline")


@pytest.fixture
async def expired_run(runtime, move_run):
    async with runtime.begin_transaction() as session:
        await session.execute(
            update(Action).values(created_at=get_current_time() - timedelta(days=1))
        )
    return move_run


async def test_confirm_moves_the_application(manager_client, application, move_run):
    await decide_action(manager_client, move_run)

    assert (await get_card(manager_client, application))["stage"] == "pipeline"


async def test_double_confirm_applies_once(runtime, manager_client, move_run):
    responses = await asyncio.gather(*(decide_action(manager_client, move_run) for _ in range(2)))

    assert [response.json()["status"] for response in responses] == ["confirmed", "confirmed"]
    async with runtime.begin_transaction() as session:
        assert await session.scalar(select(func.count(StageChange.id))) == 1


async def test_rejected_action_cannot_be_confirmed(manager_client, application, move_run):
    await decide_action(manager_client, move_run, "reject")

    response = await decide_action(manager_client, move_run)

    assert response.status_code == 409
    assert (await get_card(manager_client, application))["stage"] == "new"


async def test_colleague_cannot_confirm(colleague_client, move_run):
    assert (await decide_action(colleague_client, move_run)).status_code == 404


async def test_stale_move_names_who_decided(
    manager_client, colleague_client, application, move_run
):
    await update_stage(colleague_client, application.id, stage="passed")

    error = (await decide_action(manager_client, move_run)).json()

    assert (error["code"], error["details"]["actorName"]) == ("stage_conflict", "Colin West")


async def test_expired_action_reads_as_rejected_before_beat_runs(manager_client, expired_run):
    [action] = (await reload_run(manager_client, expired_run))["actions"]

    assert (action["status"], action["isExpired"]) == ("rejected", True)


async def test_expired_action_cannot_be_confirmed_before_beat_runs(manager_client, expired_run):
    response = await decide_action(manager_client, expired_run)

    assert (response.status_code, response.json()["code"]) == (409, "action_expired")


@pytest.mark.usefixtures("expired_run")
async def test_beat_rejects_expired_actions(runtime, run_jobs):
    await run_jobs("agent.reject_expired_actions")

    async with runtime.begin_transaction() as session:
        assert await session.scalar(select(Action.status)) is ActionStatus.REJECTED


async def test_confirm_sets_the_lead(manager_client, colleague_client, application, ask_agent):
    run = await ask_agent(manager_client, "Assign Acme to Colin")

    await decide_action(manager_client, run)

    card = await get_card(manager_client, application)
    assert card["leadManagerId"] == str(colleague_client.user.id)


async def test_lead_proposal_is_stale_after_a_colleague_takes_the_deal(
    manager_client, colleague_client, application, ask_agent
):
    run = await ask_agent(manager_client, "Assign Acme to me")
    await update_stage(colleague_client, application.id, stage="in_review")

    assert (await decide_action(manager_client, run)).json()["code"] == "lead_conflict"


@pytest.mark.usefixtures("colleague_client", "application")
async def test_confirmed_move_keeps_its_lead_proposal_valid(manager_client, ask_agent):
    run = await ask_agent(manager_client, "Take Acme and assign it to Colin")
    await decide_action(manager_client, run, index=0)

    response = await decide_action(manager_client, run, index=1)

    assert response.json()["status"] == "confirmed"


async def test_confirm_requests_the_document(manager_client, application, ask_agent):
    run = await ask_agent(manager_client, "Request a cap table from Acme")

    await decide_action(manager_client, run)

    assert (await get_card(manager_client, application))["openRequestName"] == "Cap table"


async def test_change_to_too_many_applications_is_not_proposed(
    manager_client, create_application, ask_agent
):
    for index in range(21):
        await create_application(name=f"Acme{index}")

    run = await ask_agent(manager_client, "Pass on all new applications")

    assert run["actions"] == []
    assert "That would change 21 applications" in run["answerMarkdown"]

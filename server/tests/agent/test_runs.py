from datetime import timedelta
from uuid import UUID, uuid4

import time_machine

from dealwave.agent.execution.supervision import start_attempt
from dealwave.core.clock import get_current_time
from tests.support.agent import reload_run
from tests.support.consent import set_ai_consent
from tests.support.sockets import drain_events, receive_events_until


async def test_create_run_returns_403_without_consent(manager_client):
    response = await manager_client.post("/agent/runs", json={"prompt": "Show my deals"})

    assert (response.status_code, response.json()["code"]) == (403, "ai_consent_required")


async def test_create_run_returns_403_for_a_founder(founder_client):
    await set_ai_consent(founder_client)

    response = await founder_client.post("/agent/runs", json={"prompt": "Show my deals"})

    assert response.status_code == 403


async def test_repeated_create_stores_one_run(manager_client, start_run):
    run_id = str(uuid4())
    await start_run(manager_client, id=run_id)

    await start_run(manager_client, id=run_id)

    assert len((await manager_client.get("/agent/runs")).json()["items"]) == 1


async def test_colleague_cannot_read_a_run(manager_client, colleague_client, ask_agent):
    run = await ask_agent(manager_client)

    assert (await colleague_client.get(f"/agent/runs/{run['id']}")).status_code == 404


async def test_colleague_cannot_continue_a_conversation(
    manager_client, colleague_client, ask_agent
):
    run = await ask_agent(manager_client)
    await set_ai_consent(colleague_client)

    body = {"prompt": "Only mine", "conversationId": run["conversationId"]}

    assert (await colleague_client.post("/agent/runs", json=body)).status_code == 404


async def test_each_step_sends_a_progress_event(manager_client, open_socket, ask_agent):
    websocket = await open_socket(manager_client)

    await ask_agent(manager_client)

    events = await receive_events_until(websocket, "agent.run.done")
    updates = [event["run"] for event in events if event["type"] == "agent.thread.updated"]
    assert [run["threads"][0]["progress"] for run in updates] == [0, 1 / 3, 2 / 3, 1]


async def test_colleague_receives_no_agent_event(
    manager_client, colleague_client, open_socket, ask_agent
):
    websocket = await open_socket(colleague_client)

    await ask_agent(manager_client)

    events = await drain_events(websocket, colleague_client)
    assert [event for event in events if event["type"].startswith("agent.")] == []


async def test_stopped_run_gets_no_answer(manager_client, start_run, run_jobs):
    run = await start_run(manager_client)

    await manager_client.post(f"/agent/runs/{run['id']}/cancel")
    await run_jobs()

    run = await reload_run(manager_client, run)
    assert (run["state"], run["answerMarkdown"]) == ("cancelled", None)


async def test_delete_active_cancels_only_the_callers_runs(
    manager_client, colleague_client, start_run
):
    own_run, other_run = await start_run(manager_client), await start_run(colleague_client)

    await manager_client.delete("/agent/runs/active")

    assert (await reload_run(manager_client, own_run))["state"] == "cancelled"
    assert (await reload_run(colleague_client, other_run))["state"] == "planning"


async def test_run_stays_cancelled_when_consent_is_given_again(manager_client, start_run, run_jobs):
    run = await start_run(manager_client)
    await set_ai_consent(manager_client, False)
    await set_ai_consent(manager_client, True)

    await run_jobs()

    assert (await reload_run(manager_client, run))["state"] == "cancelled"


async def test_beat_restarts_a_run_whose_worker_died(
    runtime, manager_client, start_run, run_jobs, queued_jobs
):
    run = await start_run(manager_client)
    queued_jobs.clear()
    await start_attempt(runtime, UUID(run["id"]))

    with time_machine.travel(get_current_time() + timedelta(minutes=3)):
        await run_jobs("agent.requeue_runs")

    assert (await reload_run(manager_client, run))["state"] == "done"


async def test_correction_replaces_the_misheard_run(manager_client, ask_agent):
    misheard_run = await ask_agent(manager_client, "Show few applications")

    await ask_agent(manager_client, after=misheard_run, replacesRunId=misheard_run["id"])

    runs = (await manager_client.get("/agent/runs")).json()["items"]
    assert [run["prompt"] for run in runs] == ["Show new applications"]


async def test_history_titles_a_conversation_with_its_first_prompt(manager_client, ask_agent):
    first_run = await ask_agent(manager_client)
    await ask_agent(manager_client, "Only fintech", after=first_run)

    [conversation] = (await manager_client.get("/agent/conversations")).json()["items"]

    assert (conversation["title"], conversation["runCount"]) == ("Show new applications", 2)


async def test_deleting_a_conversation_deletes_its_runs(manager_client, start_run):
    run = await start_run(manager_client)

    await manager_client.delete(f"/agent/conversations/{run['conversationId']}")

    assert (await manager_client.get("/agent/runs")).json()["items"] == []


async def test_deleting_a_conversation_tells_other_devices(manager_client, open_socket, start_run):
    run = await start_run(manager_client)
    websocket = await open_socket(manager_client)

    await manager_client.delete(f"/agent/conversations/{run['conversationId']}")

    *_, event = await receive_events_until(websocket, "agent.runs.deleted")
    assert event["runIds"] == [run["id"]]


async def test_replacing_a_run_tells_other_devices(manager_client, open_socket, ask_agent):
    run = await ask_agent(manager_client)
    websocket = await open_socket(manager_client)

    await ask_agent(manager_client, after=run, replacesRunId=run["id"])

    *_, event = await receive_events_until(websocket, "agent.runs.deleted")
    assert event["runIds"] == [run["id"]]

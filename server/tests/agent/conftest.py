import pytest

from tests.support.consent import set_ai_consent


@pytest.fixture
def start_run():
    """Give consent and queue a run without executing it."""

    async def start_run(client, prompt="Show new applications", **fields):
        await set_ai_consent(client)
        response = await client.post("/agent/runs", json={"prompt": prompt, **fields})
        return response.raise_for_status().json()

    return start_run


@pytest.fixture
def ask_agent(start_run, run_jobs):
    """Return the finished run; `after` is an earlier run of the same conversation."""

    async def ask_agent(client, prompt="Show new applications", after=None, **fields):
        if after:
            fields["conversationId"] = after["conversationId"]
        run = await start_run(client, prompt, **fields)
        await run_jobs()
        return (await client.get(f"/agent/runs/{run['id']}")).json()

    return ask_agent

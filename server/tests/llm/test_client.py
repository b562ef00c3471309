import json

import pytest
from pydantic import BaseModel

from dealwave.accounts.consent import ConsentRequiredError
from dealwave.core.clock import get_current_time
from dealwave.llm.client import generate_output
from tests.support.consent import set_ai_consent


class Greeting(BaseModel):
    text: str


async def generate_greeting(runtime, client):
    return await generate_output(
        runtime,
        Greeting,
        instructions="Greet the startup.",
        data={"name": "Acme"},
        user_id=client.user.id,
        requested_at=get_current_time(),
    )


async def test_generate_output_returns_the_validated_reply(runtime, manager_client, model_server):
    await set_ai_consent(manager_client)
    model_server.replies.append({"text": "Hello"})

    assert await generate_greeting(runtime, manager_client) == Greeting(text="Hello")


async def test_generate_output_sends_data_apart_from_instructions(
    runtime, manager_client, model_server
):
    await set_ai_consent(manager_client)
    model_server.replies.append({"text": "Hello"})

    await generate_greeting(runtime, manager_client)

    system_message, user_message = model_server.chat_requests[0]["messages"]
    assert "Acme" not in system_message["content"]
    assert json.loads(user_message["content"]) == {"name": "Acme"}


async def test_generate_output_sends_nothing_without_consent(runtime, manager_client, model_server):
    with pytest.raises(ConsentRequiredError):
        await generate_greeting(runtime, manager_client)

    assert model_server.chat_requests == []

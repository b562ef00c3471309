from uuid import UUID

import numpy as np
import pytest

from dealwave.audio.decoding import SAMPLE_RATE_HZ
from dev.speech import encode_audio, synthesize_speech
from tests.support.agent import list_row_names
from tests.support.consent import set_ai_consent
from tests.support.requests import upload_file


@pytest.fixture
async def upload_id(manager_client):
    speech = synthesize_speech("Which applications score above seventy five?")
    return await upload_file(manager_client, speech, purpose="voice_note")


async def test_built_in_recogniser_answers_a_spoken_question(
    manager_client, create_application, upload_id, ask_agent
):
    await create_application(name="Medora", score_total=75)
    await create_application(name="Ledgerly", score_total=76)

    run = await ask_agent(manager_client, None, voiceUploadId=upload_id)

    assert list_row_names(run) == ["Ledgerly"]


async def test_operators_transcript_becomes_the_prompt(
    manager_client, create_application, speech_server, upload_id, ask_agent
):
    await create_application(name="Voltgrid")
    speech_server.transcripts.append("Does voltgrid score above seventy five?")

    run = await ask_agent(manager_client, None, voiceUploadId=upload_id)

    assert run["prompt"] == "Does Voltgrid score above 75?"


async def test_no_audio_reaches_the_speech_server_after_withdrawal(
    manager_client, speech_server, upload_id, start_run, run_jobs
):
    await start_run(manager_client, None, voiceUploadId=upload_id)
    await set_ai_consent(manager_client, False)

    await run_jobs()

    assert speech_server.transcription_requests == []


async def test_voice_note_is_deleted_when_its_run_ends(
    runtime, manager_client, upload_id, start_run
):
    await start_run(manager_client, None, voiceUploadId=upload_id)

    await manager_client.delete("/agent/runs/active")

    assert not runtime.storage.get_directory(UUID(upload_id)).exists()


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        (encode_audio([np.zeros(SAMPLE_RATE_HZ, np.int16)]), "no_speech"),
        (b"not audio", "audio_unreadable"),
    ],
    ids=["silence", "not audio"],
)
async def test_unusable_voice_note_fails_the_run(manager_client, ask_agent, content, expected_code):
    upload_id = await upload_file(manager_client, content, purpose="voice_note")

    run = await ask_agent(manager_client, None, voiceUploadId=upload_id)

    assert (run["state"], run["errorCode"]) == ("failed", expected_code)

import asyncio
from http import HTTPStatus
from io import BytesIO

import pytest

from dealwave.accounts.models import User
from dealwave.applications.editing import attach_document
from dealwave.applications.models import Application, AssessmentSource
from dealwave.media.models import FilePurpose
from dealwave.media.service import store_file
from dealwave.scoring.facts import DocumentKind
from dealwave.summaries.service import enqueue_automatic_summary
from tests.support.consent import set_ai_consent
from tests.support.files import build_pdf
from tests.support.waiting import wait_until

SUMMARY = {"summary": "Acme sells anvils.", "strengths": ["Loyal buyer"], "risks": ["One buyer"]}


@pytest.fixture
async def application(create_application, founder_client):
    return await create_application(founder=founder_client)


async def request_summary(client, application):
    await set_ai_consent(client)
    return await client.post(f"/applications/{application.id}/ai-summary")


async def get_card(client, application):
    return (await client.get(f"/applications/{application.id}")).json()


async def test_model_writes_summary_strengths_and_risks(
    manager_client, application, model_server, run_jobs
):
    model_server.replies.append(SUMMARY)
    await request_summary(manager_client, application)

    await run_jobs()

    card = await get_card(manager_client, application)
    assert card == card | SUMMARY | {"summarySource": "model"}


async def test_model_receives_the_deck(
    runtime, manager_client, application, model_server, run_jobs
):
    async with runtime.begin_transaction() as session:
        deck = await store_file(
            session,
            content=BytesIO(build_pdf("Anvils by air mail")),
            purpose=FilePurpose.DOCUMENT,
            name="deck.pdf",
            content_type="application/pdf",
        )
        attach_document(
            session, application, stored_file=deck, kind=DocumentKind.DECK, is_from_fund=False
        )
    await request_summary(manager_client, application)

    await run_jobs()

    assert "Anvils by air mail" in model_server.chat_requests[0]["messages"][-1]["content"]


@pytest.mark.usefixtures("model_server")
async def test_request_returns_403_without_consent(manager_client, application):
    response = await manager_client.post(f"/applications/{application.id}/ai-summary")

    assert (response.status_code, response.json()["code"]) == (403, "ai_consent_required")


@pytest.mark.usefixtures("model_server")
async def test_request_returns_404_for_another_fund(other_fund_client, application):
    assert (await request_summary(other_fund_client, application)).status_code == 404


async def test_request_returns_409_without_a_model(manager_client, application):
    assert (await request_summary(manager_client, application)).status_code == 409


@pytest.mark.usefixtures("model_server")
async def test_request_returns_409_for_a_platform_summary(manager_client, create_application):
    application = await create_application(summary_source=AssessmentSource.PLATFORM)

    assert (await request_summary(manager_client, application)).status_code == 409


async def test_withdrawal_ends_a_queued_summary(
    manager_client, application, model_server, run_jobs
):
    await request_summary(manager_client, application)
    await set_ai_consent(manager_client, False)

    await run_jobs()

    status = (await manager_client.get(f"/applications/{application.id}/ai-summary")).json()
    assert (model_server.chat_requests, status["isPending"]) == ([], False)


async def test_summary_is_rewritten_when_facts_change_during_the_request(
    runtime, manager_client, application, model_server, run_jobs
):
    model_server.replies += [SUMMARY, SUMMARY | {"summary": "Acme sells rockets."}]
    model_server.pause_responses()
    await request_summary(manager_client, application)
    worker = asyncio.create_task(run_jobs())
    await wait_until(lambda: model_server.chat_requests)

    async with runtime.begin_transaction() as session:
        (await session.get_one(Application, application.id)).description = "Rockets"
    model_server.resume_responses()
    await worker

    assert (await get_card(manager_client, application))["summary"] == "Acme sells rockets."


async def test_model_failure_is_reported(manager_client, application, model_server, run_jobs):
    model_server.replies.append(HTTPStatus.TOO_MANY_REQUESTS)
    await request_summary(manager_client, application)

    await run_jobs()

    status = (await manager_client.get(f"/applications/{application.id}/ai-summary")).json()
    assert status["errorCode"] == "model_busy"


@pytest.mark.parametrize(("has_consent", "expected_source"), [(True, "model"), (False, "rubric")])
async def test_automatic_summary_follows_the_founders_consent(
    runtime,
    manager_client,
    founder_client,
    application,
    model_server,
    run_jobs,
    has_consent,
    expected_source,
):
    model_server.replies.append(SUMMARY)
    await set_ai_consent(founder_client, has_consent)
    async with runtime.begin_transaction() as session:
        founder = await session.get_one(User, founder_client.user.id)
        await enqueue_automatic_summary(session, user=founder, application=application)

    await run_jobs()

    assert (await get_card(manager_client, application))["summarySource"] == expected_source

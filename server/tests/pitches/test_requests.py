import asyncio
from uuid import UUID

import pytest

from dealwave.accounts.models import StartupFounder
from dealwave.core.errors import ConflictError
from dealwave.pitches.attempts import grant_credit
from dealwave.pitches.models import PitchFailure
from dealwave.pitches.runs import fail_run, start_run
from dev.seed.artwork import store_logo
from tests.support.consent import set_ai_consent
from tests.support.files import build_image
from tests.support.pitches import build_pitch_request, get_pitch_application, request_pitch


async def add_credit(runtime, client):
    async with runtime.begin_transaction() as session:
        await grant_credit(session, founder_email=client.user.email)


async def request_pitch_without_upload(client, application):
    body = {"applicationId": str(application.id), "website": "acme.example"}
    return await client.post("/pitches", json=body)


@pytest.mark.parametrize(
    "logo", [build_image("GIF"), build_image("PNG")[:-60]], ids=["renamed GIF", "truncated PNG"]
)
async def test_logo_is_refused_by_its_content(founder_client, pitch_application, logo):
    response = await request_pitch(founder_client, pitch_application, logo=logo)

    assert response.json()["fields"] == {"logo": "This file is not a readable PNG or JPG image."}


async def test_logo_is_required_when_none_is_known(founder_client, pitch_application):
    response = await request_pitch_without_upload(founder_client, pitch_application)

    assert response.json()["fields"] == {"logo": "Choose your logo."}


async def test_application_logo_needs_no_upload(runtime, founder_client, create_application):
    async with runtime.begin_transaction() as session:
        logo = await store_logo(session, icon="zap", color="#12A37A")
    application = await create_application(founder=founder_client, logo_id=logo.id)
    await set_ai_consent(founder_client)

    response = await request_pitch_without_upload(founder_client, application)

    assert response.json()["state"] == "queued"


@pytest.mark.parametrize("website", ["http://acme.example", "ftp://acme.example", "acme", ""])
async def test_website_must_be_an_https_url(founder_client, pitch_application, website):
    response = await request_pitch(founder_client, pitch_application, website=website)

    assert list(response.json()["fields"]) == ["website"]


async def test_request_requires_consent(founder_client, create_application):
    application = await create_application(founder=founder_client)

    response = await request_pitch(founder_client, application)

    assert response.json()["code"] == "ai_consent_required"


async def test_application_of_another_startup_is_not_found(other_founder_client, pitch_application):
    response = await request_pitch(other_founder_client, pitch_application)

    assert response.status_code == 404


async def test_fund_member_cannot_request_a_pitch(manager_client, pitch_application):
    response = await request_pitch(manager_client, pitch_application)

    assert response.json()["code"] == "forbidden"


async def test_simultaneous_requests_start_one_job(founder_client, pitch_application, queued_jobs):
    bodies = [await build_pitch_request(founder_client, pitch_application) for _ in range(2)]

    responses = await asyncio.gather(
        *(founder_client.post("/pitches", json=body) for body in bodies)
    )

    assert responses[0].json()["id"] == responses[1].json()["id"]
    assert len(queued_jobs) == 1


async def test_free_attempt_is_shared_by_the_applications_of_a_startup(
    founder_client, create_ready_pitch, create_application, other_fund
):
    await create_ready_pitch()
    other_application = await create_application(founder=founder_client, fund_id=other_fund.id)

    response = await request_pitch(founder_client, other_application)

    assert response.status_code == 402


async def test_attempt_of_another_startup_is_not_counted(
    other_founder_client, create_ready_pitch, create_application
):
    await create_application(founder=other_founder_client)

    await create_ready_pitch()

    assert (await get_pitch_application(other_founder_client))["nextAttempt"] == "free"


async def test_credit_allows_a_second_attempt(
    runtime, founder_client, pitch_application, create_ready_pitch
):
    await create_ready_pitch()
    await add_credit(runtime, founder_client)

    response = await request_pitch(founder_client, pitch_application)

    assert response.json()["attemptNo"] == 2


async def test_credit_is_spent_by_one_attempt(
    runtime, founder_client, pitch_application, create_ready_pitch
):
    await add_credit(runtime, founder_client)
    await create_ready_pitch()
    await create_ready_pitch()

    response = await request_pitch(founder_client, pitch_application)

    assert response.status_code == 402


async def test_credit_for_a_founder_of_two_startups_requires_the_startup_id(
    runtime, founder_client, other_founder_client, save_row
):
    await save_row(
        StartupFounder(startup_id=other_founder_client.startup.id, email=founder_client.user.email)
    )

    with pytest.raises(ConflictError, match=str(other_founder_client.startup.id)):
        await add_credit(runtime, founder_client)


async def test_failed_attempt_can_be_repeated_with_the_same_upload(
    founder_client, pitch_application, runtime
):
    body = await build_pitch_request(founder_client, pitch_application)
    pitch_id = UUID((await founder_client.post("/pitches", json=body)).json()["id"])
    await fail_run(runtime, await start_run(runtime, pitch_id), PitchFailure.RENDER_FAILED)

    response = await founder_client.post("/pitches", json=body)

    assert response.json()["state"] == "queued"

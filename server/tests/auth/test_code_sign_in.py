from datetime import timedelta

import pytest
import time_machine

from dealwave.accounts.models import Startup, StartupFounder
from tests.support.requests import extract_code

EMAIL = "mara@alder.example"


@pytest.fixture
def request_code(anonymous_client, manager_client, deliver_emails):
    async def request_code(email=EMAIL):
        await anonymous_client.post("/auth/code", json={"email": email})
        return extract_code((await deliver_emails())[0])

    return request_code


async def verify_code(client, code, email=EMAIL):
    return await client.post("/auth/verify", json={"email": email, "code": code})


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


async def test_emailed_code_signs_the_user_in(anonymous_client, request_code):
    tokens = (await verify_code(anonymous_client, await request_code())).json()

    headers = {"Authorization": f"Bearer {tokens['accessToken']}"}
    assert (await anonymous_client.get("/me", headers=headers)).json()["email"] == EMAIL


async def test_email_matches_regardless_of_case_and_spaces(anonymous_client, request_code):
    code = await request_code(" Mara@Alder.Example ")

    response = await verify_code(anonymous_client, code, email="MARA@alder.example ")

    assert response.status_code == 200


async def test_unknown_email_is_refused(anonymous_client):
    response = await anonymous_client.post("/auth/code", json={"email": "nobody@acme.example"})

    assert response.status_code == 403
    assert response.json()["message"] == "No application found for this email"


async def test_applicant_becomes_a_user_at_the_first_code(anonymous_client, request_code, save_row):
    startup = await save_row(Startup(name="Acme"))
    await save_row(StartupFounder(startup_id=startup.id, email="new@acme.example"))
    code = await request_code("new@acme.example")

    response = await verify_code(anonymous_client, code, email="new@acme.example")

    assert response.status_code == 200


async def test_code_is_single_use(anonymous_client, request_code):
    code = await request_code()
    await verify_code(anonymous_client, code)

    response = await verify_code(anonymous_client, code)

    assert response.status_code == 422


async def test_code_expires_after_ten_minutes(anonymous_client, request_code):
    code = await request_code()

    with time_machine.travel(timedelta(minutes=10, seconds=1)):
        response = await verify_code(anonymous_client, code)

    assert "expired" in response.json()["fields"]["code"]


async def test_correct_code_is_refused_after_five_wrong_attempts(anonymous_client, request_code):
    code = await request_code()
    for _ in range(5):
        await verify_code(anonymous_client, build_wrong_code(code))

    response = await verify_code(anonymous_client, code)

    assert response.json()["code"] == "too_many_code_attempts"


async def test_sixth_code_request_is_rate_limited(anonymous_client, request_code):
    for _ in range(5):
        await request_code()

    response = await anonymous_client.post("/auth/code", json={"email": EMAIL})

    assert response.status_code == 429

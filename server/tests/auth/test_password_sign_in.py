import pytest

from dev.seed.accounts import hash_dev_password

EMAIL = "pat@alder.example"
PASSWORD = "p" * 72


@pytest.fixture(autouse=True)
async def member_with_password(reset_state, create_member_client):
    await create_member_client(email=EMAIL, password_hash=hash_dev_password(PASSWORD))


async def log_in(client, password):
    return await client.post("/auth/login", json={"email": EMAIL, "password": password})


async def test_correct_password_returns_both_tokens(anonymous_client):
    response = await log_in(anonymous_client, PASSWORD)

    assert response.json().keys() == {"accessToken", "refreshToken"}


@pytest.mark.parametrize("password", ["another password", PASSWORD + "x", "", "with\0nul byte"])
async def test_wrong_password_is_refused(anonymous_client, password):
    response = await log_in(anonymous_client, password)

    assert response.json()["code"] == "wrong_password"


async def test_correct_password_is_refused_after_ten_failures(anonymous_client):
    for _ in range(10):
        await log_in(anonymous_client, "another password")

    response = await log_in(anonymous_client, PASSWORD)

    assert response.status_code == 429


async def test_successful_sign_ins_do_not_count_as_failures(anonymous_client):
    responses = [await log_in(anonymous_client, PASSWORD) for _ in range(11)]

    assert responses[-1].status_code == 200

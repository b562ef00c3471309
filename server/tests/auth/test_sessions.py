from datetime import timedelta

import time_machine


async def refresh_tokens(client, refresh_token):
    return await client.post("/auth/refresh", json={"refreshToken": refresh_token})


async def test_access_token_expires(manager_client):
    with time_machine.travel(timedelta(minutes=16)):
        response = await manager_client.get("/me")

    assert response.status_code == 401


async def test_refresh_token_works_again_after_a_lost_response(manager_client):
    await refresh_tokens(manager_client, manager_client.tokens.refresh_token)

    response = await refresh_tokens(manager_client, manager_client.tokens.refresh_token)

    assert response.status_code == 200


async def test_refresh_token_is_refused_once_its_successor_is_used(manager_client):
    successor = (await refresh_tokens(manager_client, manager_client.tokens.refresh_token)).json()
    await refresh_tokens(manager_client, successor["refreshToken"])

    response = await refresh_tokens(manager_client, manager_client.tokens.refresh_token)

    assert response.status_code == 401


async def test_sign_out_revokes_the_access_token(manager_client):
    await manager_client.post("/auth/logout")

    assert (await manager_client.get("/me")).status_code == 401


async def test_sign_out_keeps_other_devices_signed_in(manager_client, create_client):
    second_device = await create_client(manager_client.user)

    await manager_client.post("/auth/logout")

    assert (await second_device.get("/me")).status_code == 200


async def test_token_response_is_not_cacheable(manager_client):
    response = await refresh_tokens(manager_client, manager_client.tokens.refresh_token)

    assert response.headers["cache-control"] == "no-store"


async def test_signed_in_response_is_not_cacheable(manager_client):
    assert (await manager_client.get("/applications")).headers["cache-control"] == "no-store"

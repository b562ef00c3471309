import asyncio

import pytest

from tests.support.discussions import add_like, get_detail


@pytest.fixture
async def application(create_application, founder_client):
    return await create_application(founder=founder_client)


async def test_repeated_like_is_stored_once(manager_client, application):
    await add_like(manager_client, application)

    response = await add_like(manager_client, application)

    assert response.json()["likerIds"] == [str(manager_client.user.id)]


async def test_concurrent_likes_are_both_on_the_card(manager_client, colleague_client, application):
    await asyncio.gather(
        add_like(manager_client, application), add_like(colleague_client, application)
    )

    assert len((await get_detail(manager_client, application))["likerIds"]) == 2


async def test_unlike_keeps_a_colleagues_like(manager_client, colleague_client, application):
    await add_like(manager_client, application)
    await add_like(colleague_client, application)

    await manager_client.delete(f"/likes/{application.id}")

    likes = (await manager_client.get(f"/likes?applicationId={application.id}")).json()["items"]
    assert [like["userId"] for like in likes] == [str(colleague_client.user.id)]


async def test_unlike_without_a_like_succeeds(manager_client, application):
    assert (await manager_client.delete(f"/likes/{application.id}")).status_code == 200


async def test_founder_cannot_like(founder_client, application):
    assert (await add_like(founder_client, application)).status_code == 403

from urllib.parse import urljoin

import pytest
from sqlalchemy import delete

from dealwave.applications.models import Application
from dealwave.pitches.models import PitchCredit
from tests.support.pitches import SEGMENT_FILE_NAME, list_feed_items, publish_pitch, request_pitch


@pytest.fixture
async def published_pitch_id(founder_client, pitch_application, create_ready_pitch):
    pitch_id = await create_ready_pitch()
    await publish_pitch(founder_client, pitch_id, pitch_application)
    return pitch_id


@pytest.fixture
async def other_application(create_application, founder_client, other_fund):
    return await create_application(founder=founder_client, fund_id=other_fund.id)


async def get_published_pitch(client, application):
    return await client.get(f"/applications/{application.id}/pitch")


async def get_video_urls(client, application):
    playlist_url = (await get_published_pitch(client, application)).json()["playback"][
        "playlistUrl"
    ]
    return [playlist_url, urljoin(playlist_url, SEGMENT_FILE_NAME)]


async def get_status_codes(client, urls):
    return [(await client.get(url)).status_code for url in urls]


async def assert_pitch_is_invisible(client, application):
    assert await list_feed_items(client) == []
    assert (await get_published_pitch(client, application)).status_code == 404
    assert (await client.get(f"/applications/{application.id}")).json()["pitchDurationSec"] is None


@pytest.mark.usefixtures("published_pitch_id")
async def test_selected_fund_gets_the_playlist_and_segments(manager_client, pitch_application):
    urls = await get_video_urls(manager_client, pitch_application)

    assert await get_status_codes(manager_client, urls) == [200, 200]


@pytest.mark.usefixtures("published_pitch_id")
async def test_card_carries_the_duration_of_the_published_pitch(manager_client):
    [card] = (await manager_client.get("/applications")).json()["items"]

    assert card["pitchDurationSec"] == 15


async def test_pitch_is_invisible_before_it_is_published(
    manager_client, pitch_application, create_ready_pitch
):
    await create_ready_pitch()

    await assert_pitch_is_invisible(manager_client, pitch_application)


async def test_unpublished_pitch_is_invisible(
    founder_client, manager_client, pitch_application, published_pitch_id
):
    await founder_client.delete(f"/pitches/{published_pitch_id}/publications")

    await assert_pitch_is_invisible(manager_client, pitch_application)


@pytest.mark.usefixtures("published_pitch_id")
async def test_unselected_fund_gets_no_playlist_or_segment_url(
    other_fund_client, other_application, pitch_application
):
    await assert_pitch_is_invisible(other_fund_client, other_application)
    assert (await get_published_pitch(other_fund_client, pitch_application)).status_code == 404
    assert (await other_fund_client.get("/pitches")).status_code == 403


async def test_deselected_fund_loses_the_urls_that_it_already_has(
    founder_client, manager_client, pitch_application, other_application, published_pitch_id
):
    urls = await get_video_urls(manager_client, pitch_application)

    await publish_pitch(founder_client, published_pitch_id, other_application)

    assert await get_status_codes(manager_client, urls) == [404, 404]


async def test_remaining_fund_keeps_the_video_when_another_is_deselected(
    founder_client, other_fund_client, pitch_application, other_application, published_pitch_id
):
    await publish_pitch(founder_client, published_pitch_id, pitch_application, other_application)

    await publish_pitch(founder_client, published_pitch_id, other_application)

    urls = await get_video_urls(other_fund_client, other_application)
    assert await get_status_codes(other_fund_client, urls) == [200, 200]


async def test_pitch_outlives_the_application_that_it_was_made_from(
    runtime,
    founder_client,
    other_fund_client,
    pitch_application,
    other_application,
    published_pitch_id,
):
    await publish_pitch(founder_client, published_pitch_id, other_application)

    async with runtime.begin_transaction() as session:
        await session.execute(delete(Application).where(Application.id == pitch_application.id))

    assert (await get_published_pitch(other_fund_client, other_application)).status_code == 200


@pytest.mark.usefixtures("published_pitch_id")
async def test_newer_pitch_replaces_the_published_one(
    founder_client, pitch_application, create_ready_pitch, save_row
):
    await save_row(PitchCredit(startup_id=founder_client.startup.id))

    await publish_pitch(founder_client, await create_ready_pitch(), pitch_application)

    pitches = (await founder_client.get("/pitches")).json()["items"]
    assert [pitch["state"] for pitch in pitches] == ["published", "ready"]


async def test_queued_pitch_cannot_be_published(founder_client, pitch_application):
    pitch = (await request_pitch(founder_client, pitch_application)).json()

    response = await publish_pitch(founder_client, pitch["id"], pitch_application)

    assert response.status_code == 409


async def test_pitch_cannot_be_published_to_an_application_of_another_startup(
    founder_client, other_founder_client, create_application, published_pitch_id
):
    application = await create_application(founder=other_founder_client)

    response = await publish_pitch(founder_client, published_pitch_id, application)

    assert response.status_code == 404


async def test_founder_of_another_startup_cannot_unpublish(
    other_founder_client, published_pitch_id
):
    response = await other_founder_client.delete(f"/pitches/{published_pitch_id}/publications")

    assert response.status_code == 404

import pytest

from tests.support.files import build_image
from tests.support.pitches import get_pitch_application, request_pitch
from tests.support.requests import update_stage, upload_file


async def test_options_do_not_reveal_a_recent_pass(
    founder_client, manager_client, pitch_application
):
    await update_stage(manager_client, pitch_application.id, stage="passed")

    assert (await get_pitch_application(founder_client))["isPassed"] is False


async def test_topics_without_an_answer_are_reported(founder_client, create_application):
    await create_application(founder=founder_client, description="農場の給与計算", ask_amount=500)

    assert (await get_pitch_application(founder_client))["missingTopics"] == ["traction", "team"]


@pytest.mark.parametrize(
    ("facts", "expected"),
    [
        ({"name": "さくら農園"}, ["name"]),
        ({"description": "رواتب المزارع", "team": [{"name": "山田"}]}, ["description", "team"]),
        ({"name": "Ферма 🌾"}, []),
    ],
)
async def test_topics_in_a_script_that_the_font_lacks_are_reported(
    founder_client, create_application, facts, expected
):
    await create_application(founder=founder_client, **facts)

    assert (await get_pitch_application(founder_client))["undrawableTopics"] == expected


async def test_website_of_the_last_attempt_is_offered(founder_client, pitch_application):
    await request_pitch(founder_client, pitch_application, website="https://video.example")

    assert (await get_pitch_application(founder_client))["website"] == "https://video.example"


async def test_website_edited_after_an_attempt_is_offered(founder_client, pitch_application):
    await request_pitch(founder_client, pitch_application)

    edit = {"facts": {"website": "https://rebrand.example"}}
    await founder_client.patch(f"/founder/applications/{pitch_application.id}", json=edit)

    assert (await get_pitch_application(founder_client))["website"] == "https://rebrand.example"


async def test_logo_edited_after_an_attempt_is_offered(founder_client, pitch_application):
    await request_pitch(founder_client, pitch_application)
    logo_id = await upload_file(founder_client, build_image(), purpose="image")

    edit = {"facts": {}, "logoUploadId": logo_id}
    await founder_client.patch(f"/founder/applications/{pitch_application.id}", json=edit)

    assert logo_id in (await get_pitch_application(founder_client))["logoUrl"]

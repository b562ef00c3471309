from uuid import UUID

import pytest

from dealwave.pitches.runs import complete_run, start_run
from dealwave.pitches.video.format import PLAYLIST_FILE_NAME
from tests.support.consent import set_ai_consent
from tests.support.pitches import SEGMENT_FILE_NAME, request_pitch


@pytest.fixture
async def pitch_application(create_application, founder_client):
    """A nearly empty application of `founder_client`, who has consented to AI features."""
    await set_ai_consent(founder_client)
    return await create_application(founder=founder_client)


@pytest.fixture
def create_ready_pitch(runtime, founder_client, pitch_application):
    """Request a pitch and complete it with placeholder files, because rendering takes seconds."""

    async def create_ready_pitch():
        pitch_id = (await request_pitch(founder_client, pitch_application)).json()["id"]
        run = await start_run(runtime, UUID(pitch_id))
        output_directory = runtime.storage.create_directory(run.playback_id)
        for file_name in (PLAYLIST_FILE_NAME, SEGMENT_FILE_NAME):
            (output_directory / file_name).touch()
        await complete_run(runtime, run, duration_sec=15, is_website_used=True)
        return pitch_id

    return create_ready_pitch

"""A fund's own view of an application must not reach its founders on any channel."""

import json
import re
from uuid import uuid4

import pytest

from tests.support.discussions import attach_fund_file
from tests.support.founders import edit_facts
from tests.support.requests import update_stage
from tests.support.sockets import drain_events

PRIVATE_TEXT = "fund-only"
PRIVATE_FIELDS = (
    "commentCount",
    "extraFields",
    "leadManagerId",
    "likerIds",
    "notes",
    "passReason",
    "percentile",
    "recordingUrl",
    "risks",
    "strengths",
    "summary",
    "thesisFit",
    "transcript",
)
PRIVATE_CONTENT = re.compile(rf'{PRIVATE_TEXT}|too.early|"({"|".join(PRIVATE_FIELDS)})"', re.I)


@pytest.fixture
async def application(create_application, founder_client):
    return await create_application(
        founder=founder_client,
        extra_fields=[{"label": "Source", "value": PRIVATE_TEXT}],
        platform_assessment={
            "summary": PRIVATE_TEXT,
            "strengths": [PRIVATE_TEXT],
            "risks": [PRIVATE_TEXT],
        },
    )


@pytest.fixture
def review_application(manager_client, founder_client, application, reveal_stages):
    """Take, discuss and pass on the application, revealing each stage."""

    async def create_row(path, **fields):
        body = {"id": str(uuid4()), "applicationId": str(application.id)} | fields
        (await manager_client.post(path, json=body)).raise_for_status()

    async def review_application():
        await update_stage(manager_client, application.id, stage="in_review")
        await reveal_stages(minutes=1)
        await create_row("/comments", text=PRIVATE_TEXT)
        await create_row("/likes")
        await create_row("/document-requests", name="Cap table")
        await attach_fund_file(manager_client, application, name=f"{PRIVATE_TEXT}.pdf")
        await edit_facts(founder_client, application.id, productStage="live")
        response = await update_stage(
            manager_client, application.id, stage="passed", expected_stage="in_review"
        )
        reason_path = f"/stage-changes/{response.json()['latestChangeId']}/pass-reason"
        await manager_client.put(reason_path, json={"passReason": "too_early"})
        await reveal_stages(hours=2)

    return review_application


def list_readable_paths(app, application_id):
    """Return every GET route that needs no id other than the application's."""
    templates = [path for path, methods in app.openapi()["paths"].items() if "get" in methods]
    paths = [template.replace("{application_id}", str(application_id)) for template in templates]
    return [path for path in paths if "{" not in path]


async def test_responses_contain_nothing_private(
    app, founder_client, application, review_application
):
    await review_application()
    params = {"applicationId": str(application.id)}

    text_by_path = {
        path: (await founder_client.get(path, params=params)).text
        for path in list_readable_paths(app, application.id)
    }

    assert "Cap table" in text_by_path[f"/founder/applications/{application.id}"]
    assert [path for path, text in text_by_path.items() if PRIVATE_CONTENT.search(text)] == []


async def test_events_contain_nothing_private(founder_client, open_socket, review_application):
    websocket = await open_socket(founder_client)

    await review_application()

    events = await drain_events(websocket, founder_client)
    assert events
    assert not PRIVATE_CONTENT.search(json.dumps(events))


async def test_emails_contain_nothing_private(founder_client, deliver_emails, review_application):
    await review_application()

    emails = await deliver_emails(founder_client.user.email)

    assert emails
    assert not any(PRIVATE_CONTENT.search(email.model_dump_json()) for email in emails)


async def test_application_of_other_startup_returns_404(other_founder_client, application):
    response = await other_founder_client.get(f"/founder/applications/{application.id}")

    assert response.status_code == 404

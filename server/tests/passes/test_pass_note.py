import pytest
from sqlalchemy import select

from dealwave.applications.models import Application, Stage
from dealwave.notifications.models import Notification

NOTE = "Hi Frida,\n\nThank you for <b>applying</b>."


async def send_note(client, application, text=NOTE):
    return await client.post(f"/applications/{application.id}/pass-note", json={"text": text})


@pytest.fixture
async def passed_application(create_application, founder_client):
    return await create_application(founder=founder_client, stage=Stage.PASSED)


async def test_note_is_emailed_as_text(manager_client, passed_application, deliver_emails):
    await send_note(manager_client, passed_application)

    [email] = await deliver_emails("frida@acme.example")
    assert "Thank you for &lt;b&gt;applying&lt;/b&gt;." in email.html


async def test_note_reveals_the_pass_at_once(manager_client, passed_application, runtime):
    await send_note(manager_client, passed_application)

    async with runtime.begin_transaction() as session:
        application = await session.get_one(Application, passed_application.id)
    assert (application.founder_stage, application.pass_note) == (Stage.PASSED, NOTE)


@pytest.mark.parametrize("founder_stage", [Stage.NEW, Stage.PASSED])
async def test_note_notifies_the_founder_once(
    manager_client, founder_client, create_application, runtime, founder_stage
):
    application = await create_application(
        founder=founder_client, stage=Stage.PASSED, founder_stage=founder_stage
    )

    await send_note(manager_client, application)

    async with runtime.begin_transaction() as session:
        recipient_ids = (await session.scalars(select(Notification.user_id))).all()
    assert recipient_ids == [founder_client.user.id]


async def test_repeated_request_sends_one_email(manager_client, passed_application, deliver_emails):
    await send_note(manager_client, passed_application)

    response = await send_note(manager_client, passed_application)

    assert response.status_code == 200
    assert len(await deliver_emails()) == 1


async def test_second_note_is_refused(manager_client, colleague_client, passed_application):
    await send_note(manager_client, passed_application)

    response = await send_note(colleague_client, passed_application, "Not for us.")

    assert response.json()["code"] == "pass_note_sent"


async def test_note_needs_a_passed_application(manager_client, founder_client, create_application):
    application = await create_application(founder=founder_client, stage=Stage.PIPELINE)

    assert (await send_note(manager_client, application)).json()["code"] == "stage_conflict"


async def test_private_application_gets_no_note(manager_client, create_application):
    application = await create_application(stage=Stage.PASSED, contact_email="ida@acme.example")

    assert (await send_note(manager_client, application)).json()["code"] == "pass_note_private"


@pytest.mark.parametrize("text", [" ", "a" * 10_001], ids=["blank", "too_long"])
async def test_invalid_text_gets_a_field_error(manager_client, passed_application, text):
    response = await send_note(manager_client, passed_application, text)

    assert response.json()["fields"].keys() == {"text"}


async def test_other_funds_application_is_not_found(other_fund_client, passed_application):
    assert (await send_note(other_fund_client, passed_application)).status_code == 404


async def test_founder_is_forbidden(founder_client, passed_application):
    assert (await send_note(founder_client, passed_application)).status_code == 403

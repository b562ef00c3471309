import pytest

from dealwave.accounts.models import Role, Startup, StartupFounder, User
from tests.support.chats import count_unread_messages, count_unread_notifications, send_text

INVITED_EMAIL = "nora@nimbus.example"


@pytest.fixture
async def application_without_user(save_row, create_application):
    startup = await save_row(Startup(name="Nimbus"))
    await save_row(StartupFounder(startup_id=startup.id, email=INVITED_EMAIL))
    return await create_application(startup_id=startup.id)


async def test_lead_gets_a_notification_that_opens_the_thread(
    manager_client, founder_client, application
):
    await send_text(founder_client, application, "Any news?")

    [notification] = (await manager_client.get("/notifications")).json()["items"]

    assert (notification["title"], notification["body"]) == ("Frida Holt · Acme", "Any news?")
    assert notification["linkPath"] == f"chats/{application.id}"


async def test_sender_is_not_notified(manager_client, application):
    await send_text(manager_client, application)

    assert await count_unread_notifications(manager_client) == 0


async def test_member_who_wrote_is_notified(colleague_client, founder_client, application):
    await send_text(colleague_client, application)

    await send_text(founder_client, application)

    assert await count_unread_notifications(colleague_client) == 1


async def test_administrator_is_notified_without_a_lead(
    manager_client, admin_client, new_application
):
    await send_text(manager_client, new_application)

    assert await count_unread_notifications(admin_client) == 1


async def test_administrator_is_not_notified_with_a_lead(founder_client, admin_client, application):
    await send_text(founder_client, application)

    assert await count_unread_notifications(admin_client) == 0


async def test_founder_who_never_signed_in_gets_one_email_for_a_burst(
    manager_client, application_without_user, deliver_emails
):
    await send_text(manager_client, application_without_user, "Can we talk?")
    await send_text(manager_client, application_without_user, "Tomorrow works")

    [email] = await deliver_emails(INVITED_EMAIL)

    assert "Can we talk?" in email.text


async def test_message_sent_before_the_first_sign_in_is_unread(
    manager_client, application_without_user, create_client, save_row
):
    await send_text(manager_client, application_without_user)

    user = await save_row(User(email=INVITED_EMAIL, name="Nora", role=Role.FOUNDER))

    assert await count_unread_messages(await create_client(user)) == 1

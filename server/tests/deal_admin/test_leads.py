import pytest

from dealwave.applications.models import Stage
from dealwave.core.clock import get_current_time
from tests.support.discussions import list_notification_titles
from tests.support.sockets import drain_events


@pytest.fixture
async def application(create_application):
    return await create_application()


async def set_lead(client, application, lead):
    body = {"leadManagerId": lead and str(lead.id)}
    return await client.put(f"/applications/{application.id}/lead", json=body)


async def test_new_lead_is_notified(manager_client, colleague_client, application):
    await set_lead(manager_client, application, colleague_client.user)

    assert await list_notification_titles(colleague_client) == ["You now lead Acme"]


async def test_repeated_assignment_notifies_once(manager_client, colleague_client, application):
    await set_lead(manager_client, application, colleague_client.user)

    await set_lead(manager_client, application, colleague_client.user)

    assert len(await list_notification_titles(colleague_client)) == 1


async def test_assigning_oneself_does_not_notify(manager_client, application):
    await set_lead(manager_client, application, manager_client.user)

    assert await list_notification_titles(manager_client) == []


async def test_lead_can_be_removed(manager_client, application):
    await set_lead(manager_client, application, manager_client.user)

    assert (await set_lead(manager_client, application, None)).json()["leadManagerId"] is None


async def test_lead_from_another_fund_is_refused(manager_client, other_fund_client, application):
    response = await set_lead(manager_client, application, other_fund_client.user)

    assert response.json()["fields"] == {"leadManagerId": "Choose a current member of your fund."}


async def test_removed_member_is_refused_as_lead(manager_client, create_member_client, application):
    removed_client = await create_member_client(removed_at=get_current_time())

    assert (await set_lead(manager_client, application, removed_client.user)).status_code == 422


@pytest.mark.parametrize(("stage", "expected_count"), [(Stage.NEW, 0), (Stage.IN_REVIEW, 1)])
async def test_founder_gets_an_event_only_for_a_new_investment_manager(
    manager_client, founder_client, create_application, open_socket, stage, expected_count
):
    application = await create_application(founder=founder_client, stage=stage, founder_stage=stage)
    websocket = await open_socket(founder_client)

    await set_lead(manager_client, application, manager_client.user)

    assert len(await drain_events(websocket, founder_client)) == expected_count

from datetime import timedelta
from uuid import uuid4

import pytest

from dealwave.core.clock import get_current_time
from tests.support.discussions import get_detail, list_notification_titles, request_document
from tests.support.sockets import receive_event


@pytest.fixture
async def application(create_application, founder_client):
    return await create_application(founder=founder_client)


async def test_request_is_emailed_with_its_note_and_due_date(
    manager_client, application, deliver_emails
):
    due_date = get_current_time().date() + timedelta(days=7)

    await request_document(manager_client, application, note="Fully diluted", dueDate=str(due_date))

    [email] = await deliver_emails("frida@acme.example")
    assert email.subject == "Alder Ventures requested “Cap table”"
    assert "Fully diluted" in email.text
    assert f"{due_date.day} {due_date:%B %Y}" in email.text


async def test_request_notifies_the_founder_in_the_app(manager_client, founder_client, application):
    await request_document(manager_client, application)

    assert await list_notification_titles(founder_client) == [
        "Alder Ventures requested “Cap table”"
    ]


async def test_request_reaches_the_founders_open_screen(
    manager_client, founder_client, application, open_socket
):
    websocket = await open_socket(founder_client)

    await request_document(manager_client, application)

    event = await receive_event(websocket, "founder.application.updated")
    assert event["applicationId"] == str(application.id)


async def test_replayed_request_sends_one_email(manager_client, application, deliver_emails):
    request_id = str(uuid4())
    await request_document(manager_client, application, id=request_id)

    replay = await request_document(manager_client, application, id=request_id)

    assert replay.status_code == 200
    assert len(await deliver_emails()) == 1


async def test_second_open_request_with_the_same_name_is_refused(manager_client, application):
    await request_document(manager_client, application, "Cap table")

    response = await request_document(manager_client, application, " cap TABLE ")

    assert "already have an open request" in response.json()["fields"]["name"]


@pytest.mark.parametrize("due_date", ["0001-01-01", "2020-01-01", "9999-12-31"])
async def test_due_date_out_of_range_is_refused(manager_client, application, due_date):
    response = await request_document(manager_client, application, dueDate=due_date)

    assert list(response.json()["fields"]) == ["dueDate"]


async def test_request_on_a_private_application_is_refused(manager_client, create_application):
    response = await request_document(manager_client, await create_application())

    assert response.json()["code"] == "founder_not_invited"


@pytest.mark.parametrize(
    ("name", "expected_kind"),
    [
        ("Fully diluted cap-table", "cap_table"),
        ("Capitalisation table", "cap_table"),
        ("2027 financials", "financial_model"),
        ("Financial model", "financial_model"),
        ("Latest deck", "deck"),
        ("Capex table", "other"),
        ("Board deck", "other"),
    ],
)
async def test_kind_follows_the_name(manager_client, application, name, expected_kind):
    response = await request_document(manager_client, application, name)

    assert response.json()["kind"] == expected_kind


async def test_card_names_the_oldest_open_request(manager_client, application):
    await request_document(manager_client, application, "Cap table")
    await request_document(manager_client, application, "References")

    assert (await get_detail(manager_client, application))["openRequestName"] == "Cap table"


async def test_withdrawal_clears_the_cards_open_request(manager_client, application):
    request = (await request_document(manager_client, application)).json()

    await manager_client.delete(f"/document-requests/{request['id']}")

    assert (await get_detail(manager_client, application))["openRequestName"] is None


async def test_founder_cannot_withdraw_a_request(manager_client, founder_client, application):
    request = (await request_document(manager_client, application)).json()

    assert (await founder_client.delete(f"/document-requests/{request['id']}")).status_code == 403


async def test_founder_lists_only_their_own_requests(
    manager_client, founder_client, other_founder_client, application, create_application
):
    await request_document(manager_client, application, "Cap table")
    await request_document(
        manager_client, await create_application(founder=other_founder_client), "References"
    )

    response = await founder_client.get("/founder/document-requests")

    assert [request["name"] for request in response.json()["items"]] == ["Cap table"]


async def test_another_fund_lists_no_requests(manager_client, other_fund_client, application):
    await request_document(manager_client, application)

    assert (await other_fund_client.get("/document-requests")).json()["items"] == []

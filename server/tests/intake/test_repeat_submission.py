import pytest

from dealwave.applications.models import Stage
from tests.support.files import build_image
from tests.support.founders import add_document


@pytest.fixture
def submit_again(submit_form, anonymous_client, founder_client):
    async def submit_again(choice, **answers):
        draft_path = await submit_form(contactEmail=founder_client.user.email, **answers)
        return await anonymous_client.post(f"{draft_path}/choice", data={"choice": choice})

    return submit_again


async def test_known_founder_is_asked_first(submit_form, founder_client, list_details):
    await submit_form(contactEmail=founder_client.user.email)

    assert await list_details() == []


async def test_update_keeps_fields_left_blank(
    submit_again, create_application, founder_client, list_details
):
    existing = await create_application(founder=founder_client, city="Oslo", ask_amount=100)

    await submit_again(f"update-{existing.id}", sector="Climate")

    [application] = await list_details()
    expected = {"city": "Oslo", "sector": "Climate", "askAmount": 100, "currency": "USD"}
    assert application["facts"].items() >= expected.items()


async def test_update_cannot_relabel_a_kept_amount(
    submit_again, create_application, founder_client
):
    existing = await create_application(founder=founder_client, round_size=900, currency="USD")

    response = await submit_again(f"update-{existing.id}", askAmount="500", currency="EUR")

    assert "earlier amounts are in USD" in response.text


@pytest.mark.parametrize("stage", [Stage.PASSED, Stage.PORTFOLIO])
async def test_closed_application_is_never_overwritten(
    submit_again, create_application, founder_client, list_details, stage
):
    existing = await create_application(founder=founder_client, stage=stage)

    await submit_again(f"update-{existing.id}")

    assert [application["name"] for application in await list_details()] == ["Acme", "Nimbus"]


async def test_new_round_shows_the_earlier_decision(
    submit_again, create_application, founder_client, list_details
):
    await create_application(founder=founder_client, stage=Stage.PASSED)

    await submit_again(f"startup-{founder_client.startup.id}")

    assert (await list_details())[1]["previousDecision"] == "passed"


async def test_another_founders_application_cannot_be_chosen(
    submit_again, create_application, other_founder_client
):
    existing = await create_application(founder=other_founder_client)

    response = await submit_again(f"update-{existing.id}")

    assert response.status_code == 422


async def test_private_application_is_not_matched(submit_form, create_application, list_details):
    await create_application(name="Nimbus", contact_email="nora@nimbus.example")

    await submit_form()

    assert [application["isPrivate"] for application in await list_details()] == [True, False]


async def test_update_replaces_the_deck(
    submit_form, anonymous_client, founder_client, create_application, list_details
):
    application = await create_application(founder=founder_client)
    await add_document(founder_client, application.id, kind="deck", name="old.pdf")
    draft_path = await submit_form(
        contactEmail=founder_client.user.email, files={"deck": ("new.pdf", b"content")}
    )

    await anonymous_client.post(f"{draft_path}/choice", data={"choice": f"update-{application.id}"})

    [detail] = await list_details()
    assert [document["file"]["name"] for document in detail["documents"]] == ["new.pdf"]


async def test_update_cannot_raise_the_ask_above_the_kept_round(
    submit_again, create_application, founder_client
):
    existing = await create_application(founder=founder_client, round_size=900, currency="EUR")

    response = await submit_again(f"update-{existing.id}", askAmount="1000")

    assert "the ask would be larger than the round" in response.text


async def test_update_renames_the_startup(submit_again, create_application, founder_client):
    existing = await create_application(founder=founder_client)

    await submit_again(f"update-{existing.id}", name="Nimbus")

    [startup] = (await founder_client.get("/founder/startups")).json()["items"]
    assert startup["name"] == "Nimbus"


async def test_attached_logo_is_offered_for_the_other_applications(
    submit_again, create_application, founder_client, other_fund
):
    await create_application(founder=founder_client, fund_id=other_fund.id)

    await submit_again(
        f"startup-{founder_client.startup.id}", files={"logo": ("logo.png", build_image())}
    )

    applications = (await founder_client.get("/pitch-options")).json()["applications"]
    assert [item["logoUrl"] is not None for item in applications] == [True, True]

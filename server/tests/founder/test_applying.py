from uuid import uuid4

import pytest

from dealwave.applications.models import Stage
from tests.support.consent import set_ai_consent
from tests.support.discussions import attach_fund_file
from tests.support.files import build_image
from tests.support.founders import add_document, get_detail, list_names
from tests.support.requests import upload_file

BIRCH_LINK = "https://api.dealwave.example/apply/birch"
ALDER_LINK = "https://api.dealwave.example/apply/alder"

pytestmark = pytest.mark.usefixtures("other_fund")


@pytest.fixture
async def source(create_application, founder_client):
    return await create_application(founder=founder_client, city="Oslo", ask_amount=500_000)


async def apply_to_fund(client, source, **fields):
    body = {
        "id": str(uuid4()),
        "sourceApplicationId": str(source.id),
        "fundLink": BIRCH_LINK,
        "facts": {},
        "documentIds": [],
    }
    return await client.post("/founder/applications", json=body | fields)


async def test_other_fund_receives_prefilled_and_changed_answers(
    founder_client, other_fund_client, source
):
    await apply_to_fund(founder_client, source, facts={"askAmount": "2M"})

    [card] = (await other_fund_client.get("/applications")).json()["items"]
    assert (card["city"], card["askAmount"]) == ("Oslo", 2_000_000)


async def test_changed_answers_leave_source_unchanged(founder_client, source):
    await apply_to_fund(founder_client, source, facts={"askAmount": "2M"})

    assert (await get_detail(founder_client, source.id))["facts"]["askAmount"] == "500,000"


@pytest.mark.parametrize(
    "fund_link",
    [
        "api.dealwave.example/apply/birch",
        " HTTPS://API.dealwave.example/apply/Birch/?utm_source=site ",
        f"Apply here: {BIRCH_LINK}.",
    ],
)
async def test_link_is_recognised_as_pasted(founder_client, source, fund_link):
    params = {"fundLink": fund_link, "sourceApplicationId": str(source.id)}

    response = await founder_client.get("/founder/fund-by-link", params=params)

    assert response.json()["name"] == "Birch Capital"


@pytest.mark.parametrize("fund_link", ["birch", "other.example/apply/birch", f"{BIRCH_LINK}-two"])
async def test_unknown_link_is_field_error(founder_client, source, fund_link):
    response = await apply_to_fund(founder_client, source, fundLink=fund_link)

    assert response.json()["fields"]["fundLink"].startswith("No fund has this link")


async def test_fund_with_open_application_is_refused(founder_client, source):
    response = await apply_to_fund(founder_client, source, fundLink=ALDER_LINK)

    assert "already have an open application" in response.json()["fields"]["fundLink"]


async def test_applying_after_pass_shows_fund_previous_decision(
    founder_client, manager_client, create_application
):
    source = await create_application(
        founder=founder_client, stage=Stage.PASSED, founder_stage=Stage.PASSED
    )

    await apply_to_fund(founder_client, source, fundLink=ALDER_LINK)

    [card] = (await manager_client.get("/applications?stage=new")).json()["items"]
    assert card["previousDecision"] == "passed"


async def test_repeated_request_creates_one_application(founder_client, source):
    application_id = str(uuid4())
    await apply_to_fund(founder_client, source, id=application_id)

    response = await apply_to_fund(founder_client, source, id=application_id)

    assert response.status_code == 200
    assert len(await list_names(founder_client)) == 2


async def test_only_chosen_documents_are_sent(founder_client, source):
    await add_document(founder_client, source.id, kind="other", name="references.pdf")
    await add_document(founder_client, source.id, kind="cap_table", name="cap table.pdf")
    [references, _cap_table] = (await get_detail(founder_client, source.id))["documents"]

    response = await apply_to_fund(founder_client, source, documentIds=[references["id"]])

    assert [item["file"]["name"] for item in response.json()["documents"]] == ["references.pdf"]


async def test_sent_document_survives_deletion_of_original(founder_client, source):
    await add_document(founder_client, source.id, kind="other", content=b"references")
    [original] = (await get_detail(founder_client, source.id))["documents"]
    response = await apply_to_fund(founder_client, source, documentIds=[original["id"]])
    [copy] = response.json()["documents"]

    await founder_client.delete(f"/founder/applications/{source.id}/documents/{original['id']}")

    assert (await founder_client.get(copy["file"]["url"])).content == b"references"


async def test_sent_logo_survives_removal_of_original(founder_client, source):
    source_path = f"/founder/applications/{source.id}"
    upload_id = await upload_file(founder_client, build_image(), purpose="image")
    await founder_client.patch(source_path, json={"facts": {}, "logoUploadId": upload_id})
    logo_url = (await apply_to_fund(founder_client, source)).json()["logoUrl"]

    await founder_client.patch(source_path, json={"facts": {}, "logoUploadId": None})

    assert (await founder_client.get(logo_url)).status_code == 200


async def test_fund_document_cannot_be_sent(founder_client, manager_client, source):
    document = (await attach_fund_file(manager_client, source)).json()

    response = await apply_to_fund(founder_client, source, documentIds=[document["id"]])

    assert response.json()["fields"].keys() == {"documentIds"}


@pytest.mark.parametrize(("has_consent", "expected_source"), [(True, "model"), (False, "rubric")])
async def test_model_writes_the_summary_only_with_consent(
    founder_client, other_fund_client, source, model_server, run_jobs, has_consent, expected_source
):
    model_server.replies.append({"summary": "Anvils.", "strengths": [], "risks": []})
    await set_ai_consent(founder_client, has_consent)
    await apply_to_fund(founder_client, source)

    await run_jobs()

    [card] = (await other_fund_client.get("/applications")).json()["items"]
    assert card["summarySource"] == expected_source

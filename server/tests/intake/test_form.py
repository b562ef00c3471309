import pytest
from bs4 import BeautifulSoup

from tests.support.files import build_image, build_pdf

DECK = ("Дек.pdf", build_pdf("The problem is hail", "Our team knows the weather and the market"))


def find_element(response, selector):
    return BeautifulSoup(response.text, "html.parser").select_one(selector)


async def test_application_does_not_count_before_the_code(post_form, list_details):
    await post_form()

    assert await list_details() == []


async def test_wrong_code_submits_nothing(post_form, anonymous_client, list_details):
    draft_path = (await post_form()).headers["location"]

    await anonymous_client.post(f"{draft_path}/code", data={"code": "12"})

    assert await list_details() == []


async def test_choice_without_a_code_submits_nothing(post_form, anonymous_client, list_details):
    draft_path = (await post_form()).headers["location"]

    await anonymous_client.post(f"{draft_path}/choice", data={"choice": "new-company"})

    assert await list_details() == []


async def test_typed_values_are_stored_in_clean_form(submit_form, list_details):
    await submit_form(askAmount="750 000", roundSize="€2,5 Mio", website=" nimbus.example ")

    [application] = await list_details()
    expected = {"askAmount": 750_000, "roundSize": 2_500_000, "website": "https://nimbus.example"}
    assert application["facts"].items() >= expected.items()


async def test_blank_team_rows_are_skipped(submit_form, list_details):
    await submit_form(**{"team.0.name": " ", "team.1.name": "Nora", "team.1.isFullTime": "on"})

    assert (await list_details())[0]["teamNames"] == ["Nora"]


async def test_founder_gets_a_receipt_with_the_app_link(submit_form, deliver_emails, settings):
    await submit_form()

    receipt, _code_email = await deliver_emails("nora@nimbus.example")
    assert settings.app_download_url in receipt.text


async def test_deck_is_read_by_a_job(submit_form, run_jobs, list_details):
    await submit_form(files={"deck": DECK})

    await run_jobs()

    assert (await list_details())[0]["scores"]["deck"] == 20 + 5 + 10 + 10 + 8


@pytest.mark.parametrize(
    ("field", "value", "expected_text"),
    [
        ("name", " ", "Fill in this field"),
        ("askAmount", "1-2M", "is not one number"),
        ("askAmount", "$500K", "the currency is set to EUR"),
        ("website", "not a site", "Enter a web address"),
        ("contactEmail", "nora", "@-sign"),
        ("contactEmail", "mara@alder.example", "belongs to a fund account"),
        ("description", "x" * 10_001, "at most 10,000 characters"),
    ],
    ids=lambda value: value[:20],
)
async def test_error_appears_by_its_field(post_form, manager_client, field, value, expected_text):
    response = await post_form(**{field: value})

    assert expected_text in find_element(response, f"#{field}-note").text


@pytest.mark.parametrize(
    ("content", "expected_text"),
    [
        pytest.param(build_image("GIF"), "not a readable PNG or JPG", id="gif"),
        pytest.param(b"0" * (5 * 1024 * 1024 + 1), "5 MB or less", id="bytes"),
        pytest.param(build_image(size=(7100, 7100)), "50 megapixels or less", id="pixels"),
    ],
)
async def test_invalid_logo_is_explained(post_form, content, expected_text):
    response = await post_form(files={"logo": ("logo.png", content)})

    assert expected_text in find_element(response, "#logo-note").text


async def test_typed_text_is_kept_as_text_after_an_error(post_form):
    description = '</textarea><b>"Bold" & more</b>'

    response = await post_form(description=description, askAmount="a lot")

    assert find_element(response, "#description").text == description


async def test_attachment_is_kept_after_an_error(post_form, submit_form, list_details):
    response = await post_form(files={"deck": DECK}, askAmount="a lot")

    await submit_form(token=find_element(response, "[name=token]")["value"])

    [document] = (await list_details())[0]["documents"]
    assert document["file"]["name"] == "Дек.pdf"


async def test_consent_box_starts_unticked(anonymous_client, fund):
    response = await anonymous_client.get("/apply/alder")

    assert not find_element(response, "[name=aiConsent]").has_attr("checked")


async def test_unknown_fund_gets_a_page(anonymous_client):
    response = await anonymous_client.get("/apply/missing")

    assert find_element(response, "h1").text == "This form is not available"


@pytest.mark.parametrize(
    ("answers", "expected_source"), [({"aiConsent": "on"}, "model"), ({}, "rubric")]
)
async def test_model_writes_the_summary_only_with_the_consent_box(
    submit_form, list_details, model_server, run_jobs, answers, expected_source
):
    model_server.replies.append({"summary": "Hail alerts.", "strengths": [], "risks": []})
    await submit_form(**answers)

    await run_jobs()

    assert (await list_details())[0]["summarySource"] == expected_source

import csv
from io import BytesIO, StringIO

import pytest
from openpyxl import load_workbook

from dealwave.applications.models import PassReason, Stage
from dealwave.applications.schemas import CategoryScores

FORMULA = '=HYPERLINK("https://acme.example")'
COMPARED_KEYS = (
    "facts", "stage", "passReason", "leadManagerId", "scoreTotal", "extraFields", "contactEmail",
)  # fmt: skip
ASSESSMENT_KEYS = ("scores", "scoreTotal", "summary", "summarySource", "strengths", "risks")


@pytest.fixture
def download_export(director_client, run_jobs):
    async def download_export(export_format):
        export = (await director_client.post("/exports", json={"format": export_format})).json()
        await run_jobs()
        export = (await director_client.get(f"/exports/{export['id']}")).json()
        return (await director_client.get(export["file"]["url"])).content

    return download_export


@pytest.fixture
def reimport_export(download_export, importer, director_client):
    async def reimport_export(export_format):
        """Replace the fund's applications with those of their export, and return the new ones."""
        content = await download_export(export_format)
        for application in await importer.list_applications():
            (await director_client.delete(f"/applications/{application['id']}")).raise_for_status()
        await importer.import_file(content)
        return await importer.list_applications()

    return reimport_export


def read_csv_names(content):
    return [row["Company"] for row in csv.DictReader(StringIO(content.decode("utf-8-sig")))]


@pytest.mark.parametrize("export_format", ["csv", "xlsx"])
async def test_export_imports_again_unchanged(
    reimport_export, importer, create_application, director_client, export_format
):
    await create_application(
        name="+Müller; 北京",
        website="mueller.example/de",
        description='- Line "one"\n- Line two',
        problem="'=kept with its apostrophe",
        round="series_c_plus",
        country="NA",
        city="Windhoek",
        currency="CAD",
        ask_amount="1250.50",
        round_size=3_000_000,
        monthly_growth_percent=-2.125,
        customer_count=0,
        product_stage="beta",
        metrics=[{"label": "Churn", "value": "2%"}],
        team=[
            {"name": "Ann Lee, PhD", "role": "CEO", "is_full_time": True, "experience_years": 8},
            {"name": "Bo Chen"},
        ],
        stage=Stage.PASSED,
        pass_reason=PassReason.THESIS,
        lead_manager_id=director_client.user.id,
        contact_email="ann@mueller.example",
        extra_fields=[{"label": "Ask", "value": "1-2M"}, {"label": "@Note", "value": FORMULA}],
    )
    [original] = await importer.list_applications()

    [copy] = await reimport_export(export_format)

    assert [copy[key] for key in COMPARED_KEYS] == [original[key] for key in COMPARED_KEYS]
    assert original["createdAt"].startswith(copy["createdAt"].removesuffix("Z"))


@pytest.mark.parametrize("export_format", ["csv", "xlsx"])
async def test_platform_assessment_imports_again(
    reimport_export, importer, admin_client, anonymous_client, export_format
):
    secret = (await admin_client.post("/api-keys", json={"name": "Platform"})).json()["secret"]
    await anonymous_client.put(
        "/platform/applications/external-1",
        headers={"Authorization": f"Bearer {secret}"},
        json={
            "name": "Acme",
            "scores": dict.fromkeys(CategoryScores.model_fields, 60) | {"team": 95},
            "scoreTotal": 81,
            "summary": "Strong team.",
            "strengths": ["Repeat founders", "Signed pilots:\n- Oslo"],
            "risks": ["-20% margin"],
        },
    )
    [original] = await importer.list_applications()

    [copy] = await reimport_export(export_format)

    assert [copy[key] for key in ASSESSMENT_KEYS] == [original[key] for key in ASSESSMENT_KEYS]


async def test_two_applications_of_one_company_import_again(reimport_export, create_application):
    await create_application(name="Acme", round="seed")
    await create_application(name="Acme", round="series_a")

    copies = await reimport_export("csv")

    assert {copy["round"] for copy in copies} == {"seed", "series_a"}


async def test_export_adds_nothing_to_its_own_fund(download_export, importer, create_application):
    await create_application(name="Acme")

    await importer.import_file(await download_export("csv"))

    assert await importer.list_names() == ["Acme"]


@pytest.mark.parametrize("name", [FORMULA, "+1 Labs", "-Minus", "@Home"])
async def test_csv_cell_that_begins_like_a_formula_is_escaped(
    download_export, create_application, name
):
    await create_application(name=name)

    assert read_csv_names(await download_export("csv")) == [f"'{name}"]


async def test_xlsx_cell_that_begins_like_a_formula_is_text(download_export, create_application):
    await create_application(name=FORMULA)

    cell = load_workbook(BytesIO(await download_export("xlsx"))).active["A2"]

    assert (cell.value, cell.data_type) == (FORMULA, "s")


async def test_export_omits_other_funds(download_export, create_application, other_fund):
    await create_application(name="Acme")
    await create_application(name="Bolt", fund_id=other_fund.id)

    assert read_csv_names(await download_export("csv")) == ["Acme"]


async def test_manager_cannot_export(manager_client):
    response = await manager_client.post("/exports", json={"format": "csv"})

    assert response.status_code == 403


async def test_export_is_not_found_for_another_user(director_client, other_fund_client):
    export = (await director_client.post("/exports", json={"format": "csv"})).json()

    response = await other_fund_client.get(f"/exports/{export['id']}")

    assert response.status_code == 404

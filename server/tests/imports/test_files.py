from datetime import date

import pytest

from dealwave.imports.table import MAX_ROW_COUNT
from tests.support.files import build_image, build_pdf
from tests.support.imports import build_workbook


@pytest.mark.parametrize(
    "content",
    [
        "Company,Ask\nAcme,1500000",
        "Company;Ask\r\nAcme;1.500.000,00\r\n;\r\n",
        "Company\tAsk\rAcme\t1,500,000\r",
        "sep=|\nCompany|Ask\nAcme|1.5M",
        '\ufeff" STARTUP_NAME ", "Raising"\n"Acme", "1 500 000"',
        "Deal flow, 2026, all partners\n\nCompany;Ask\n\nAcme;1,5 Mio\nTotal;1,5 Mio",
        "Basics,Money\nCompany,Ask\nAcme,1.5E+06\nCompany,Ask",
        pytest.param(
            build_workbook({"Deals": [["Our deals"], [], ["Company", "Ask"], ["Acme", 1.5e6]]}),
            id="xlsx",
        ),
    ],
)
async def test_file_is_read_as_saved(importer, content):
    await importer.import_file(content)

    [application] = await importer.list_applications()
    assert (application["name"], application["askAmount"]) == ("Acme", 1_500_000)


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param("Company,Ask\n", "spreadsheet_empty", id="header only"),
        pytest.param('Company\n"Acme\nBolt\n', "spreadsheet_invalid_quote", id="open quote"),
        pytest.param(build_pdf("Deals"), "spreadsheet_unreadable", id="pdf"),
        pytest.param(bytes(range(256)), "spreadsheet_unreadable", id="binary"),
        pytest.param(build_image(), "spreadsheet_unreadable", id="image"),
        pytest.param(build_workbook({"Deals": []})[:500], "spreadsheet_unreadable", id="truncated"),
        pytest.param(
            "Company\n" + "Acme\n" * (MAX_ROW_COUNT + 1), "spreadsheet_too_many_rows", id="long"
        ),
    ],
)
async def test_unusable_file_fails_with_its_cause(importer, content, expected_code):
    url = await importer.analyze_file(content)

    assert (await importer.get_json(url))["failure"]["code"] == expected_code


async def test_line_of_dashes_is_not_a_row(importer):
    url = await importer.analyze_file("Company,Ask\n---,---\nAcme,500")

    assert (await importer.get_json(url))["rowCount"] == 1


async def test_first_row_is_imported_when_there_is_no_header(importer):
    content = "Acme,acme.example\nBolt,bolt.example"

    await importer.import_file(content, column_changes={0: {"field": "name"}})

    assert await importer.list_names() == ["Acme", "Bolt"]


async def test_workbook_cell_formats_give_currency_and_percent(importer):
    content = build_workbook(
        {"Deals": [["Company", "Ask", "MoM growth"], ["Acme", 750_000, 0.12345]]},
        number_formats={"B2": "[$£-809]#,##0", "C2": "0.0%"},
    )

    facts = (await importer.import_application(content))["facts"]

    assert (facts["currency"], facts["monthlyGrowthPercent"]) == ("GBP", 12.345)


async def test_workbook_date_cell_needs_no_date_order(importer):
    content = build_workbook({"Deals": [["Company", "Date"], ["Acme", date(2025, 4, 3)]]})

    application = await importer.import_application(content)

    assert application["createdAt"].startswith("2025-04-03")


async def test_sheet_with_the_applications_is_chosen(importer):
    content = build_workbook({"Notes": [["Read", "me"]], "Deals": [["Company"], ["Acme"]]})

    await importer.import_file(content)

    assert await importer.list_names() == ["Acme"]


async def test_another_sheet_can_be_selected(importer, director_client, run_jobs):
    sheets = {"Open": [["Company"], ["Acme"]], "Closed": [["Company"], ["Bolt"]]}
    url = await importer.analyze_file(build_workbook(sheets))

    await director_client.put(f"{url}/sheet", json={"sheetName": "Closed"})
    await run_jobs()

    mapping = await importer.get_json(f"{url}/mapping")
    assert mapping["analysis"]["columns"][0]["examples"] == ["Bolt"]

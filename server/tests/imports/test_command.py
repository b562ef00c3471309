import json

import pytest

AMBIGUOUS_CONTENT = "Company,Date\nAcme,03/04/2025"


@pytest.fixture
def run_import_command(invoke_command, fund, tmp_path):
    async def run_import_command(content, *options, encoding="utf-8"):
        path = tmp_path / "deals.csv"
        path.write_text(content, encoding=encoding)
        return await invoke_command("import-applications", str(path), "--fund", fund.slug, *options)

    return run_import_command


@pytest.mark.parametrize("options", [["--json"], ["--json", "--dry-run"]])
async def test_json_has_the_documented_shape(run_import_command, options):
    content = "Company,Website,Ask\nAcme,acme.example,€1.5M\nAcme,,\n,,5"

    result = await run_import_command(content, *options)

    assert json.loads(result.stdout) == {
        "rowCount": 3,
        "createdCount": 1,
        "duplicateCount": 1,
        "errorCount": 1,
        "applications": [
            {
                "name": "Acme",
                "website": "https://acme.example",
                "askAmount": 1.5e6,
                "currency": "EUR",
            }
        ],
        "rowErrors": [
            {
                "rowNumber": 4,
                "column": "Company",
                "value": "",
                "message": "This row has no company name.",
            }
        ],
    }


async def test_dry_run_stores_nothing(run_import_command, importer):
    await run_import_command("Company\nAcme", "--dry-run")

    assert await importer.list_names() == []


async def test_ambiguous_column_stops_with_the_option_that_settles_it(run_import_command):
    result = await run_import_command(AMBIGUOUS_CONTENT)

    assert result.stderr == (
        "Error: column 'Date' is ambiguous: '03/04/2025' can be read with the day or the month "
        "first; pass --date-order day_first or --date-order month_first\n"
    )


async def test_date_order_option_settles_an_ambiguous_column(run_import_command, importer):
    await run_import_command(AMBIGUOUS_CONTENT, "--date-order", "day_first")

    [application] = await importer.list_applications()
    assert application["createdAt"].startswith("2025-04-03")


async def test_column_option_replaces_the_guess(run_import_command, importer):
    await run_import_command("Name,Venture\nAnn Lee,Acme", "--column", "Venture=name")

    assert await importer.list_names() == ["Acme"]


async def test_ambiguous_encoding_stops_with_each_reading(run_import_command):
    result = await run_import_command("Company\nTřebíč", encoding="cp1250")

    assert "['Tøebíè'] in windows-1252 or ['Třebíč'] in windows-1250" in result.stderr


async def test_encoding_option_settles_an_ambiguous_file(run_import_command, importer):
    await run_import_command("Company\nČapek", "--encoding", "windows-1250", encoding="cp1250")

    assert await importer.list_names() == ["Čapek"]

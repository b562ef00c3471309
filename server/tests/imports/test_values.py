import pytest


@pytest.mark.parametrize(
    ("header", "cell", "expected_amount", "expected_currency"),
    [
        ("Ask", "$1.5M", 1_500_000, "USD"),
        ("Ask", "1.500.000,00 €", 1_500_000, "EUR"),
        ("Ask", "20,00,000", 2_000_000, "CHF"),
        ("Ask", "750,000", 750_000, "CHF"),
        ("Ask", "ca. 500.000,- €", 500_000, "EUR"),
        ("Ask", "500 TEUR", 500_000, "EUR"),
        ("Ask", "N/A", None, "CHF"),
        ("Ask (€M)", "1,5", 1_500_000, "EUR"),
        ("Ask in kUSD", "750", 750_000, "USD"),
        ("Ask (€M)", "£300k", 300_000, "GBP"),
        ("Total funding", "$9M", None, "CHF"),
    ],
)
async def test_ask_is_read_with_its_unit(
    importer, header, cell, expected_amount, expected_currency
):
    content = f"Company;{header}\nAcme;{cell}"

    facts = (await importer.import_application(content, defaultCurrency="CHF"))["facts"]

    assert (facts["askAmount"], facts["currency"]) == (expected_amount, expected_currency)


@pytest.mark.parametrize(
    "cell",
    [
        "2025-03-14",
        "2025/03/14",
        "14/03/2025",
        "3/14/25 9:30 AM",
        "14.03.2025",
        "14 Mar 2025",
        "March 14th, 2025",
        "14. März 2025",
        "14 de marzo de 2025",
        "March 14, 2025 3:00 PM (GMT+1)",
        "45730",
    ],
)
async def test_date_spelling_gives_the_same_day(importer, cell):
    application = await importer.import_application(f"Company;Date added\nAcme;{cell}")

    assert application["createdAt"].startswith("2025-03-14")


@pytest.mark.parametrize(
    ("header", "cell", "expected_facts"),
    [
        ("URL", "www.acme.example", {"website": "https://www.acme.example"}),
        ("Website (required)", "https:/acme.example.", {"website": "https://acme.example"}),
        ("Stage", "Series A", {"round": "series_a"}),
        ("Stage", "Seed round (SAFE)", {"round": "seed"}),
        ("2. What is your country?", "🇩🇪 Germany", {"country": "DE"}),
        ("Country", "U.S.A.", {"country": "US"}),
        ("Location", "Pune, India", {"city": "Pune", "country": "IN"}),
        ("Location", "San Jose, CA", {"city": "San Jose, CA", "country": None}),
        ("Runway", "18 months", {"runwayMonths": 18}),
        ("Currency", "€", {"currency": "EUR"}),
    ],
)
async def test_cell_sets_its_facts(importer, header, cell, expected_facts):
    application = await importer.import_application(f"Company;{header}\nAcme;{cell}")

    assert {key: application["facts"][key] for key in expected_facts} == expected_facts


async def test_founder_list_becomes_the_team(importer):
    content = "Company;Founders\nAcme;Ann Lee (CEO, sales) and Bo Chen"

    team = (await importer.import_application(content))["facts"]["team"]

    assert [(member["name"], member["role"]) for member in team] == [
        ("Ann Lee", "CEO, sales"),
        ("Bo Chen", None),
    ]


async def test_title_after_a_comma_is_not_a_person(importer):
    application = await importer.import_application("Company;Founders\nAcme;Ann Lee, PhD, CEO")

    [member] = application["facts"]["team"]
    assert (member["name"], member["role"]) == ("Ann Lee, PhD", "CEO")


@pytest.mark.parametrize("cell", ["3. Due diligence", "🔍 Due Diligence"])
async def test_stage_is_read_without_its_number_or_emoji(importer, cell):
    application = await importer.import_application(f"Company;Status\nAcme;{cell}")

    assert application["stage"] == "pipeline"


async def test_short_dates_can_begin_with_the_year(importer):
    application = await importer.import_application("Company,Date\nAcme,25-03-02\nBolt,25-04-21")

    assert application["createdAt"].startswith("2025-03-02")


async def test_one_column_can_mix_thousands_separators(importer):
    await importer.import_file("Company;Ask\nAcme;$750,000\nBolt;500.000 €\nCore;1.5M")

    amounts = [application["askAmount"] for application in await importer.list_applications()]
    assert amounts == [750_000, 500_000, 1_500_000]


async def test_one_date_decides_the_order_of_its_column(importer):
    application = await importer.import_application(
        "Company,Date\nAcme,03/04/2025\nBolt,25/04/2025"
    )

    assert application["createdAt"].startswith("2025-04-03")


async def test_one_amount_decides_the_decimal_mark_of_its_column(importer):
    application = await importer.import_application("Company;Ask\nAcme;1,250M\nBolt;2,5M")

    assert application["askAmount"] == 1_250_000


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        ("Company,Date\nAcme,03/04/2025", "import_ambiguous_date"),
        ("Company,Ask\nAcme,1.250", "import_ambiguous_number"),
        ("Company,Ask\nAcme,2.000M", "import_ambiguous_number"),
        ("Company,Ask (€M)\nAcme,2.000", "import_ambiguous_number"),
        ("Sector,Ask\nAI,500", "import_name_missing"),
    ],
)
async def test_preview_is_refused_while_a_question_is_open(importer, content, expected_code):
    response = await importer.request_preview(await importer.analyze_file(content))

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


async def test_chosen_date_order_is_used(importer):
    application = await importer.import_application(
        "Company,Date\nAcme,03/04/2025", column_changes={1: {"dateOrder": "day_first"}}
    )

    assert application["createdAt"].startswith("2025-04-03")


@pytest.mark.parametrize(
    ("header", "cell"),
    [
        ("Ask", "1-2M"),
        ("Ask", "-5"),
        ("Ask", "9e99"),
        ("Ask", "?40,000"),
        ("Website", "coming soon"),
        ("Website", "2018"),
        ("Website", "acme.example,bolt.example"),
        ("Date", "14 March"),
        ("Date", "9999-12-31"),
        ("Date", "0001-01-01T00:00+05:00"),
        ("Email", "ask Sam"),
        ("Runway", "9000"),
        ("Status", "Parked"),
        ("Owner", "Somebody Else"),
        pytest.param("Sector", "AI, " * 99 + "AI", id="long sector"),
    ],
)
async def test_unreadable_cell_is_reported_and_kept_as_text(importer, header, cell):
    url = await importer.import_file(f"Company;{header}\nAcme;{cell}")

    [application] = await importer.list_applications()
    [row] = (await importer.get_json(f"{url}/rows", filter="problems"))["items"]
    assert application["extraFields"] == [{"label": header, "value": cell}]
    assert (row["rowNumber"], row["problems"][0]["column"]) == (2, header)


async def test_amount_in_a_second_currency_is_kept_as_text(importer):
    application = await importer.import_application("Company,Round size,Ask\nAcme,$3M,€1M")

    assert application["extraFields"] == [{"label": "Round size", "value": "$3M"}]


async def test_unmapped_column_is_kept_as_an_extra_field(importer):
    application = await importer.import_application("Company,Met at\nAcme,Slush")

    assert application["extraFields"] == [{"label": "Met at", "value": "Slush"}]


async def test_stage_is_guessed_chosen_or_the_default(importer):
    await importer.import_file(
        "Company,Status\nAcme,due diligence\nBolt,Parked\nCore,",
        stageByValue={"Parked": "passed"},
        defaultStage="in_review",
    )

    stages = [application["stage"] for application in await importer.list_applications()]
    assert stages == ["pipeline", "passed", "in_review"]


@pytest.mark.parametrize("cell", ["Mara Quinn", "mara", "MQ", "mara@alder.example"])
async def test_lead_is_matched_to_a_member(importer, manager_client, cell):
    application = await importer.import_application(f"Company,Owner\nAcme,{cell}")

    assert application["leadManagerId"] == str(manager_client.user.id)


async def test_member_of_another_fund_cannot_become_the_lead(importer, other_fund_client):
    application = await importer.import_application(
        "Company,Owner\nAcme,Otto", leadByValue={"Otto": str(other_fund_client.user.id)}
    )

    assert application["leadManagerId"] is None

from datetime import timedelta

import pytest

from dealwave.core.clock import get_current_time
from dev.settings import EXCHANGE_RATES_URL


def build_day(days_ago=0, usd_rate="1.25"):
    rate_date = get_current_time().date() - timedelta(days=days_ago)
    return f"<Cube time='{rate_date}'><Cube currency='USD' rate='{usd_rate}'/></Cube>"


def build_document(*days):
    namespace = "http://www.ecb.int/vocabulary/2002-08-01/eurofxref"
    return f"<Envelope xmlns='{namespace}'><Cube>{''.join(days)}</Cube></Envelope>"


@pytest.fixture
def refresh_from_source(settings, monkeypatch, run_jobs):
    async def refresh_from_source(source):
        monkeypatch.setattr(settings, "exchange_rates_source", source)
        await run_jobs("currency.refresh_rates")

    return refresh_from_source


@pytest.fixture
def refresh_from_file(refresh_from_source, tmp_path):
    async def refresh_from_file(document):
        path = tmp_path / "rates.xml"
        path.write_text(document)
        await refresh_from_source(str(path))

    return refresh_from_file


async def get_rates(client):
    return (await client.get("/exchange-rates")).json()["rates"]


async def test_rates_are_read_from_a_file(manager_client, refresh_from_file):
    await refresh_from_file(build_document(build_day()))

    assert await get_rates(manager_client) == {"EUR": 1, "USD": 1.25}


async def test_rates_are_read_from_a_url(manager_client, refresh_from_source):
    await refresh_from_source(EXCHANGE_RATES_URL)

    assert (await get_rates(manager_client))["GBP"] == 0.85


async def test_history_file_gives_its_latest_day(manager_client, refresh_from_file):
    await refresh_from_file(build_document(build_day(2, "1.1"), build_day(1, "1.2")))

    assert (await get_rates(manager_client))["USD"] == 1.2


async def test_second_read_of_one_day_replaces_its_rates(manager_client, refresh_from_file):
    await refresh_from_file(build_document(build_day(1, "1.1")))

    await refresh_from_file(build_document(build_day(1, "1.2")))

    assert (await get_rates(manager_client))["USD"] == 1.2


@pytest.mark.parametrize(("days_ago", "is_served"), [(7, True), (8, False)])
async def test_rates_expire_after_a_week(manager_client, refresh_from_file, days_ago, is_served):
    await refresh_from_file(build_document(build_day(days_ago)))

    assert ("USD" in await get_rates(manager_client)) is is_served


async def test_table_is_empty_without_a_source(manager_client, refresh_from_source):
    await refresh_from_source(None)

    assert await get_rates(manager_client) == {}


async def test_table_is_empty_when_the_file_is_missing(
    manager_client, refresh_from_source, tmp_path
):
    await refresh_from_source(str(tmp_path / "missing.xml"))

    assert await get_rates(manager_client) == {}


@pytest.mark.parametrize(
    "document",
    [
        pytest.param("Service unavailable", id="not XML"),
        pytest.param(build_document(), id="no day"),
        pytest.param(build_document(build_day(usd_rate="0")), id="zero rate"),
        pytest.param(build_document(build_day(usd_rate="NaN")), id="NaN rate"),
        pytest.param(build_document(build_day(days_ago=-30)), id="future day"),
    ],
)
async def test_invalid_source_keeps_the_previous_rates(manager_client, refresh_from_file, document):
    await refresh_from_file(build_document(build_day(1, "1.1")))

    await refresh_from_file(document)

    assert (await get_rates(manager_client))["USD"] == 1.1

"""Reading the operator's rate source, a URL or file in the European Central Bank's XML format."""

from datetime import date, timedelta
from decimal import Decimal
from xml.etree import ElementTree

import anyio
import httpx
from pydantic import BaseModel, Field

from dealwave.core.clock import get_current_time
from dealwave.core.integrations import Integrations
from dealwave.core.runtime import Runtime
from dealwave.currency.service import RateTable, store_rates

DOWNLOAD_TIMEOUT_SEC = 20
# A publisher east of UTC can be one calendar day ahead.
MAX_DATE_OFFSET = timedelta(days=1)
READ_ERRORS = (OSError, ValueError, httpx.HTTPError, httpx.InvalidURL, ElementTree.ParseError)


class RateSourceError(Exception):
    """The source is unreachable or does not hold a valid rate table."""


class RateElement(BaseModel):
    currency: str = Field(pattern=r"^[A-Z]{3}$")
    rate: Decimal = Field(gt=0)


def parse_rates(document: bytes) -> RateTable:
    """Return the latest day of `document`; the ECB's history files hold many."""
    days = ElementTree.fromstring(document).findall(".//{*}Cube[@time]")
    if not days:
        raise ValueError("document has no Cube element with a time attribute")
    latest_day = max(days, key=lambda day: day.attrib["time"])
    rate_date = date.fromisoformat(latest_day.attrib["time"])
    if rate_date > get_current_time().date() + MAX_DATE_OFFSET:
        raise ValueError(f"time must not be in the future, got {rate_date}")
    elements = [RateElement.model_validate(element.attrib) for element in latest_day]
    if not elements:
        raise ValueError(f"Cube element for {rate_date} has no rates")
    rates = {element.currency: element.rate for element in elements}
    return RateTable(rate_date, {**rates, "EUR": Decimal(1)})


async def read_source(integrations: Integrations, source: str) -> bytes:
    if not source.startswith(("http://", "https://")):
        return await anyio.Path(source).read_bytes()
    transport = integrations.create_http_transport()
    async with httpx.AsyncClient(transport=transport, timeout=DOWNLOAD_TIMEOUT_SEC) as client:
        response = await client.get(source, follow_redirects=True)
    return response.raise_for_status().content


async def import_rates(runtime: Runtime) -> RateTable:
    """Read the configured source and store its latest day."""
    source = runtime.settings.exchange_rates_source
    if source is None:
        raise RateSourceError("EXCHANGE_RATES_SOURCE must be set to a URL or a file path")
    try:
        table = parse_rates(await read_source(runtime.integrations, source))
    except READ_ERRORS as error:
        raise RateSourceError(f"EXCHANGE_RATES_SOURCE could not be read: {error}") from error
    async with runtime.begin_transaction() as session:
        await store_rates(session, table)
    return table

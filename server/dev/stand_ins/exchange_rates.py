import httpx

from dealwave.core.clock import get_current_time
from dealwave.core.money import REFERENCE_RATES


def serve_exchange_rates() -> httpx.Response:
    """Serve the reference rates, dated today, in the European Central Bank's XML format."""
    rates = "".join(
        f'<Cube currency="{currency}" rate="{rate}"/>'
        for currency, rate in REFERENCE_RATES.items()
        if currency != "EUR"
    )
    document = (
        '<gesmes:Envelope xmlns:gesmes="http://www.gesmes.org/xml/2002-08-01" '
        'xmlns="http://www.ecb.int/vocabulary/2002-08-01/eurofxref">'
        f'<Cube><Cube time="{get_current_time().date()}">{rates}</Cube></Cube></gesmes:Envelope>'
    )
    return httpx.Response(200, text=document, headers={"content-type": "text/xml"})

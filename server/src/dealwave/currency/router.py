from fastapi import APIRouter, Depends

from dealwave.auth.dependencies import get_current_user
from dealwave.core.dependencies import RequestSession
from dealwave.currency.schemas import ExchangeRateTable
from dealwave.currency.service import load_rates

router = APIRouter(dependencies=[Depends(get_current_user)])


@router.get("/exchange-rates")
async def get_exchange_rates(session: RequestSession) -> ExchangeRateTable:
    table = await load_rates(session)
    return ExchangeRateTable(
        rate_date=table.rate_date, valid_until=table.valid_until, rates=table.units_per_eur
    )

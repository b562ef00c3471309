import structlog
from celery.schedules import crontab

from dealwave.core.clock import get_current_time
from dealwave.core.jobs import Job
from dealwave.core.runtime import Runtime
from dealwave.currency.service import load_rates
from dealwave.currency.source import RateSourceError, import_rates

logger = structlog.get_logger()


async def refresh_rates(runtime: Runtime) -> None:
    """Store the source's rates unless today's are stored. A failure keeps the previous table."""
    if runtime.settings.exchange_rates_source is None:
        return
    async with runtime.begin_transaction() as session:
        if (await load_rates(session)).rate_date == get_current_time().date():
            return
    try:
        await import_rates(runtime)
    except RateSourceError as error:
        logger.warning("exchange rate refresh failed", reason=str(error))


# Hourly, because the time of the daily publication is unknown and a failed run must be repeated.
JOBS = [Job("currency.refresh_rates", refresh_rates, schedule=crontab(minute=20))]

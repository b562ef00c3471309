from dealwave.core.runtime import Runtime
from dealwave.currency.source import import_rates


async def run_step(runtime: Runtime) -> None:
    await import_rates(runtime)

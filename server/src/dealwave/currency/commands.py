import typer

from dealwave.core.command_runner import exit_with_error, run_command
from dealwave.currency.source import RateSourceError, import_rates

commands = typer.Typer()


@commands.command("refresh-rates")
def refresh_rates() -> None:
    """Read EXCHANGE_RATES_SOURCE now, instead of waiting for the hourly check."""
    try:
        table = run_command(import_rates)
    except RateSourceError as error:
        exit_with_error(str(error))
    typer.echo(
        f"Stored {len(table.units_per_eur)} rates dated {table.rate_date}, "
        f"valid until {table.valid_until}."
    )

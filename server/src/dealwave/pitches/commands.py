from typing import Annotated
from uuid import UUID

import typer

from dealwave.accounts.models import Startup
from dealwave.core.command_runner import run_command
from dealwave.core.runtime import Runtime
from dealwave.pitches.attempts import grant_credit

commands = typer.Typer()


@commands.command("grant-pitch-credit")
def grant_pitch_credit(
    email: Annotated[str, typer.Option(help="The email of one of the startup's founders.")],
    startup_id: Annotated[
        UUID | None, typer.Option(help="Required for a founder of several startups.")
    ] = None,
) -> None:
    """Give a startup one more video pitch attempt."""

    async def commit_credit(runtime: Runtime) -> Startup:
        async with runtime.begin_transaction() as session:
            return await grant_credit(session, founder_email=email, startup_id=startup_id)

    typer.echo(f"Granted one pitch attempt to {run_command(commit_credit).name}.")

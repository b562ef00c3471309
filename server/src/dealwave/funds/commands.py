from typing import Annotated, Literal

import typer

from dealwave.accounts.models import DEFAULT_CURRENCY, Role
from dealwave.core.command_runner import run_command
from dealwave.core.runtime import Runtime
from dealwave.funds import service
from dealwave.funds.schemas import FundCreate, MemberInvitation

commands = typer.Typer()


@commands.command("create-fund")
def create_fund(
    name: Annotated[str, typer.Option(help="The fund's name.")],
    admin_email: Annotated[str, typer.Option(help="The first administrator's email.")],
    admin_name: Annotated[str | None, typer.Option(help="The administrator's name.")] = None,
    role: Annotated[
        Literal["admin", "director"], typer.Option(help="A director also sees Analytics.")
    ] = "admin",
    slug: Annotated[str | None, typer.Option(help="The last part of the form's link.")] = None,
    currency: Annotated[str, typer.Option(help="The fund's currency.")] = DEFAULT_CURRENCY,
) -> None:
    """Create a fund, invite its first administrator and print the application form's link."""

    async def create_and_get_form_url(runtime: Runtime) -> str:
        administrator = MemberInvitation(email=admin_email, name=admin_name, role=Role(role))
        request = FundCreate(name=name, slug=slug, currency=currency, administrator=administrator)
        async with runtime.begin_transaction() as session:
            fund = await service.create_fund(session, request=request)
        return service.build_form_url(runtime.settings, fund)

    form_url = run_command(create_and_get_form_url)
    typer.echo(f"Created {name} and invited {admin_email}.\nApplication form: {form_url}")

"""A startup's defaults: the name, website and logo that its founders supplied last."""

from collections.abc import Set

from dealwave.accounts.models import Startup
from dealwave.applications.models import Application
from dealwave.core.database import DatabaseSession


async def update_startup_defaults(
    session: DatabaseSession, application: Application, *, fact_fields: Set[str], changes_logo: bool
) -> None:
    """`fact_fields` names the facts that a founder has just set on `application`."""
    startup = await session.get_one(Startup, application.startup_id)
    if "name" in fact_fields:
        startup.name = application.name
    if "website" in fact_fields:
        startup.website = application.website
    if changes_logo:
        startup.logo_id = application.logo_id

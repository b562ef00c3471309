"""What a submission by a known founder can mean."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from dealwave.accounts.models import Fund, Startup
from dealwave.accounts.service import select_startup_ids
from dealwave.applications.models import Application
from dealwave.core.database import DatabaseSession
from dealwave.founder.scope import DECIDED_STAGES


@dataclass(frozen=True)
class SubmissionChoice:
    key: str
    title: str
    description: str
    startup_id: UUID | None = None
    application_id: UUID | None = None


NEW_COMPANY = SubmissionChoice(
    "new-company", "This is another company", "Co-founders of your other companies will not see it."
)


def build_update_choice(application: Application) -> SubmissionChoice:
    return SubmissionChoice(
        key=f"update-{application.id}",
        title=f"Update the application for {application.name}",
        description="Your new answers replace the old ones. Fields left blank stay as they are.",
        startup_id=application.startup_id,
        application_id=application.id,
    )


def build_new_application_choice(startup: Startup, has_applied: bool) -> SubmissionChoice:
    return SubmissionChoice(
        key=f"startup-{startup.id}",
        title=f"This is a new round for {startup.name}"
        if has_applied
        else f"This is {startup.name}",
        description="It is sent as a new application, which your co-founders can follow too.",
        startup_id=startup.id,
    )


async def list_choices(
    session: DatabaseSession, *, fund: Fund, email: str
) -> list[SubmissionChoice]:
    """List the choices for the verified `email`; an unknown founder has only `NEW_COMPANY`."""
    choices = []
    statement = select(Startup).where(Startup.id.in_(select_startup_ids(email)))
    for startup in await session.scalars(statement.order_by(Startup.created_at)):
        own_applications = select(Application).filter_by(
            fund_id=fund.id, startup_id=startup.id, deleted_at=None
        )
        applications = (await session.scalars(own_applications)).all()
        choices += [
            build_update_choice(application)
            for application in applications
            if application.founder_stage not in DECIDED_STAGES
        ]
        choices.append(build_new_application_choice(startup, has_applied=bool(applications)))
    return [*choices, NEW_COMPANY]

from uuid import UUID

from dealwave.accounts.models import User
from dealwave.accounts.permissions import require_founder
from dealwave.applications.models import Application, Stage
from dealwave.applications.scope import get_application
from dealwave.core.database import DatabaseSession

DECIDED_STAGES = (Stage.PORTFOLIO, Stage.PASSED)


def is_decided(application: Application) -> bool:
    return application.founder_stage in DECIDED_STAGES


async def get_own_application(
    session: DatabaseSession, *, user: User, application_id: UUID, for_update: bool = False
) -> Application:
    """As `get_application`, for an action that only founders may take."""
    application = await get_application(
        session, user=user, application_id=application_id, for_update=for_update
    )
    require_founder(user)
    return application

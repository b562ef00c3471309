from typing import Literal
from uuid import UUID

from dealwave.applications.schemas import ApplicationCard
from dealwave.core.events import Event


class ApplicationUpdatedEvent(Event):
    """For the fund: an application was created or changed."""

    type: Literal["application.updated"] = "application.updated"
    application: ApplicationCard


class ApplicationsInvalidatedEvent(Event):
    """For the fund: applications were added in bulk or deleted, so lists must be refetched."""

    type: Literal["applications.invalidated"] = "applications.invalidated"


class FounderApplicationUpdatedEvent(Event):
    """For the startup: something that its founders can see has changed."""

    type: Literal["founder.application.updated"] = "founder.application.updated"
    application_id: UUID

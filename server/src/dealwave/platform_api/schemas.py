from datetime import datetime
from uuid import UUID

from pydantic import ConfigDict

from dealwave.applications.models import Stage
from dealwave.applications.schemas import Assessment, CategoryScores
from dealwave.core.pagination import Page
from dealwave.core.schemas import Email, Name, Schema
from dealwave.scoring.facts import ApplicationFacts


class ApiKeyCreate(Schema):
    name: Name


class ApiKeyItem(Schema):
    id: UUID
    name: str
    secret_suffix: str
    created_at: datetime
    last_used_at: datetime | None


class ApiKeyPage(Page[ApiKeyItem]):
    pass


class CreatedApiKey(Schema):
    id: UUID
    secret: str


class PlatformApplication(ApplicationFacts, Assessment):
    """On an update, an omitted field keeps its value and null clears it."""

    model_config = ConfigDict(extra="forbid")

    contact_email: Email | None = None
    contact_name: Name | None = None


class PlatformApplicationResult(Schema):
    id: UUID
    external_id: str
    contact_email: str | None
    stage: Stage
    score_total: int
    scores: CategoryScores

from uuid import UUID

from pydantic import Field

from dealwave.applications.facts_edits import EditableFacts, FactsEdit
from dealwave.applications.models import Stage
from dealwave.core.schemas import MAX_URL_LENGTH, Email, Name, Schema


class DealUpdate(FactsEdit):
    """An omitted contact field keeps its value, and null clears it."""

    contact_name: Name | None = None
    contact_email: Email | None = None


class DealCreate(DealUpdate):
    id: UUID


class PrivateDeal(EditableFacts):
    contact_name: str | None
    contact_email: str | None
    stage: Stage


class DuplicateQuery(Schema):
    name: Name
    website: str = Field(default="", max_length=MAX_URL_LENGTH)
    excluded_id: UUID | None = None


class DealInvitation(Schema):
    contact_email: Email
    contact_name: Name | None = None

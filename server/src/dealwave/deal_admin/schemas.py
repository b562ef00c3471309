from uuid import UUID

from dealwave.core.schemas import Schema


class LeadUpdate(Schema):
    lead_manager_id: UUID | None

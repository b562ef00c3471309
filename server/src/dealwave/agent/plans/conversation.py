"""What a finished run leaves for the planning of the next prompt."""

from uuid import UUID

from pydantic import BaseModel

from dealwave.agent.plans.calls import ToolCall


class CallRecord(BaseModel):
    """`application_ids` are those shown, in order."""

    call: ToolCall
    application_ids: list[UUID] = []
    needs_clarification: bool = False


class Turn(BaseModel):
    prompt: str
    records: list[CallRecord]
    suggestions: list[str]

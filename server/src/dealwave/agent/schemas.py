from datetime import datetime
from typing import Literal, Self
from uuid import UUID, uuid4

from pydantic import Field, model_validator

from dealwave.agent.models import ActionKind, ActionStatus, RunState
from dealwave.applications.models import Stage
from dealwave.core.pagination import Page, PageQuery
from dealwave.core.schemas import LongText, Schema


class AgentRunCreate(Schema):
    """`replaces_run_id` names a run that this one retries or corrects."""

    id: UUID = Field(default_factory=uuid4)
    conversation_id: UUID = Field(default_factory=uuid4)
    prompt: LongText | None = None
    voice_upload_id: UUID | None = None
    replaces_run_id: UUID | None = None

    @model_validator(mode="after")
    def validate_input(self) -> Self:
        if (self.prompt is None) == (self.voice_upload_id is None):
            raise ValueError("Send either a prompt or a voiceUploadId.")
        return self


class AgentStep(Schema):
    text: str
    done: bool


class AgentThread(Schema):
    id: UUID
    run_id: UUID
    title: str
    steps: list[AgentStep]
    progress: float


class BasePayload(Schema):
    application_id: UUID
    application_name: str


class MoveStagePayload(BasePayload):
    kind: Literal["move_stage"] = "move_stage"
    expected_stage: Stage
    stage: Stage


class SetLeadPayload(BasePayload):
    kind: Literal["set_lead"] = "set_lead"
    expected_lead_id: UUID | None
    lead_manager_id: UUID | None


class RequestDocumentPayload(BasePayload):
    kind: Literal["request_document"] = "request_document"
    document_name: str


ActionPayload = MoveStagePayload | SetLeadPayload | RequestDocumentPayload


class ProposedAction(Schema):
    id: UUID
    run_id: UUID
    kind: ActionKind
    payload: ActionPayload
    status: ActionStatus
    logo_url: str | None
    expires_at: datetime
    is_expired: bool


class AgentRunFields(Schema):
    id: UUID
    version: int
    user_id: UUID
    conversation_id: UUID
    prompt: str
    is_voice: bool
    state: RunState
    threads: list[AgentThread]
    answer_markdown: str | None
    suggestions: list[str]
    error_code: str | None
    created_at: datetime


class AgentRun(AgentRunFields):
    actions: list[ProposedAction]


class AgentRunQuery(PageQuery):
    conversation_id: UUID | None = None


class AgentRunPage(Page[AgentRun]):
    pass


class AgentConversation(Schema):
    """`title` is the first prompt; it is null while no voice prompt has been transcribed."""

    id: UUID
    title: str | None
    run_count: int
    pending_action_count: int
    is_active: bool
    updated_at: datetime


class AgentConversationPage(Page[AgentConversation]):
    pass

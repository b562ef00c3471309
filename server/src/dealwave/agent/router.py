from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from dealwave.agent.runs import actions, conversations, service
from dealwave.agent.schemas import (
    AgentConversationPage,
    AgentRun,
    AgentRunCreate,
    AgentRunPage,
    AgentRunQuery,
    ProposedAction,
)
from dealwave.auth.dependencies import CurrentUser
from dealwave.core.dependencies import RequestSession
from dealwave.core.pagination import PageQuery

router = APIRouter(prefix="/agent")


@router.post("/runs", status_code=HTTPStatus.CREATED, tags=["agentConversations"])
async def create_agent_run(
    body: AgentRunCreate, session: RequestSession, user: CurrentUser
) -> AgentRun:
    return await service.create_run(session, user=user, request=body)


@router.get("/runs", tags=["agentRuns"])
async def list_agent_runs(
    query: Annotated[AgentRunQuery, Query()], session: RequestSession, user: CurrentUser
) -> AgentRunPage:
    return await service.list_runs(session, user=user, query=query)


@router.delete("/runs/active", status_code=HTTPStatus.NO_CONTENT, tags=["agentRuns"])
async def cancel_active_agent_runs(session: RequestSession, user: CurrentUser) -> None:
    await service.cancel_active_runs(session, user=user)


@router.get("/runs/{run_id}", tags=["agentRuns"])
async def get_agent_run(run_id: UUID, session: RequestSession, user: CurrentUser) -> AgentRun:
    return await service.get_run_item(session, user=user, run_id=run_id)


@router.post("/runs/{run_id}/cancel")
async def cancel_agent_run(run_id: UUID, session: RequestSession, user: CurrentUser) -> AgentRun:
    return await service.cancel_run(session, user=user, run_id=run_id)


@router.post("/actions/{action_id}/confirm", tags=["agentRuns"])
async def confirm_agent_action(
    action_id: UUID, session: RequestSession, user: CurrentUser
) -> ProposedAction:
    return await actions.confirm_action(session, user=user, action_id=action_id)


@router.post("/actions/{action_id}/reject", tags=["agentRuns"])
async def reject_agent_action(
    action_id: UUID, session: RequestSession, user: CurrentUser
) -> ProposedAction:
    return await actions.reject_action(session, user=user, action_id=action_id)


@router.get("/conversations", tags=["agentConversations"])
async def list_agent_conversations(
    query: Annotated[PageQuery, Query()], session: RequestSession, user: CurrentUser
) -> AgentConversationPage:
    return await conversations.list_conversations(session, user=user, query=query)


@router.delete(
    "/conversations/{conversation_id}",
    status_code=HTTPStatus.NO_CONTENT,
    tags=["agentConversations", "agentRuns"],
)
async def delete_agent_conversation(
    conversation_id: UUID, session: RequestSession, user: CurrentUser
) -> None:
    await conversations.delete_conversation(session, user=user, conversation_id=conversation_id)

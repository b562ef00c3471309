"""Confirming and rejecting proposals. Nothing else in the agent changes an application."""

from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import select

from dealwave.accounts.models import User
from dealwave.agent.events import AgentActionUpdatedEvent
from dealwave.agent.models import Action, ActionKind, ActionStatus, Run
from dealwave.agent.runs.publishing import publish_run
from dealwave.agent.runs.scope import select_visible_runs
from dealwave.agent.schemas import (
    ActionPayload,
    MoveStagePayload,
    ProposedAction,
    RequestDocumentPayload,
    SetLeadPayload,
)
from dealwave.applications.models import StageChange
from dealwave.applications.schemas import StageUpdate
from dealwave.applications.scope import get_fund_application
from dealwave.applications.stages import update_stage
from dealwave.core.clock import get_current_time
from dealwave.core.database import DatabaseSession
from dealwave.core.errors import ConflictError, NotFoundError
from dealwave.deal_admin.leads import set_lead
from dealwave.documents.schemas import DocumentRequestCreate
from dealwave.documents.service import create_document_request

PAYLOAD_ADAPTER: TypeAdapter[ActionPayload] = TypeAdapter(ActionPayload)


async def lock_action(
    session: DatabaseSession, *, user: User, action_id: UUID
) -> tuple[Action, Run]:
    statement = select_visible_runs(user).join(Action).where(Action.id == action_id)
    run = await session.scalar(statement.with_for_update(of=Run))
    action = await session.get(Action, action_id)
    if run is None or action is None:
        raise NotFoundError(f"proposed action {action_id} not found")
    return action, run


async def apply_action(session: DatabaseSession, user: User, action: Action) -> None:
    application = await get_fund_application(
        session, user=user, application_id=action.application_id, for_update=True
    )
    match PAYLOAD_ADAPTER.validate_python(action.payload):
        case MoveStagePayload(stage=stage, expected_stage=expected_stage):
            update = StageUpdate(stage=stage, expected_stage=expected_stage, change_id=action.id)
            await update_stage(session, user=user, application_id=application.id, update=update)
        case SetLeadPayload(lead_manager_id=lead_id, expected_lead_id=expected_lead_id):
            if application.lead_manager_id not in (expected_lead_id, lead_id):
                raise ConflictError(
                    f"leadManagerId must be {expected_lead_id}, got {application.lead_manager_id}",
                    code="lead_conflict",
                    details={"applicationName": application.name},
                )
            await set_lead(
                session, user=user, application_id=application.id, lead_manager_id=lead_id
            )
        case RequestDocumentPayload(document_name=name):
            request = DocumentRequestCreate(id=action.id, application_id=application.id, name=name)
            await create_document_request(session, user=user, request=request)


async def rebase_lead_proposals(session: DatabaseSession, user: User, action: Action) -> None:
    """Taking a deal assigns its lead, which must not make the same run's lead proposal stale."""
    change = await session.get(StageChange, action.id)
    if change is None or not change.has_assigned_lead:
        return
    siblings = select(Action).filter_by(run_id=action.run_id, application_id=action.application_id)
    for sibling in await session.scalars(siblings.filter_by(status=ActionStatus.PENDING)):
        if sibling.payload["kind"] == ActionKind.SET_LEAD:
            sibling.payload = sibling.payload | {"expected_lead_id": str(user.id)}


async def record_decision(
    session: DatabaseSession, run: Run, action: Action, status: ActionStatus
) -> ProposedAction:
    action.status = status
    action.decided_at = action.decided_at or get_current_time()
    run_item = await publish_run(session, run, AgentActionUpdatedEvent)
    return next(item for item in run_item.actions if item.id == action.id)


async def confirm_action(
    session: DatabaseSession, *, user: User, action_id: UUID
) -> ProposedAction:
    action, run = await lock_action(session, user=user, action_id=action_id)
    if action.is_expired:
        raise ConflictError(f"action expired at {action.expires_at}", code="action_expired")
    if action.status is ActionStatus.REJECTED:
        raise ConflictError("status must be 'pending', got 'rejected'", code="action_decided")
    if action.status is ActionStatus.PENDING:
        await apply_action(session, user, action)
        await rebase_lead_proposals(session, user, action)
    return await record_decision(session, run, action, ActionStatus.CONFIRMED)


async def reject_action(session: DatabaseSession, *, user: User, action_id: UUID) -> ProposedAction:
    action, run = await lock_action(session, user=user, action_id=action_id)
    if action.status is ActionStatus.CONFIRMED:
        raise ConflictError("status must be 'pending', got 'confirmed'", code="action_decided")
    return await record_decision(session, run, action, ActionStatus.REJECTED)

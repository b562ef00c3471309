"""Stage moves, their undo, and pass reasons."""

from uuid import UUID

from sqlalchemy import select

from dealwave.accounts.models import User
from dealwave.accounts.permissions import require_member
from dealwave.applications.cards import build_card, load_card
from dealwave.applications.models import Application, PassReason, Stage, StageChange
from dealwave.applications.publishing import publish_application, publish_card
from dealwave.applications.schemas import ApplicationCard, StageUpdate
from dealwave.applications.scope import get_fund_application
from dealwave.applications.stage_statement import MOVE_APPLICATION
from dealwave.core.clock import get_current_time
from dealwave.core.database import DatabaseSession
from dealwave.core.errors import ConflictError, NotFoundError


async def build_stage_conflict(
    session: DatabaseSession, application: Application, message: str
) -> ConflictError:
    """Describe who decided what, for the member whose write arrived second."""
    details = {"applicationName": application.name, "stage": application.stage.value}
    if application.stage_changed_by_id is not None:
        details["actorName"] = (await session.get_one(User, application.stage_changed_by_id)).name
    return ConflictError(message, code="stage_conflict", details=details)


async def load_unmoved_card(
    session: DatabaseSession, *, user: User, application_id: UUID, update: StageUpdate
) -> ApplicationCard:
    """Return the card for a repeated or empty `update`, or raise the reason for its refusal."""
    application = await get_fund_application(session, user=user, application_id=application_id)
    stored_change = await session.get(StageChange, update.change_id)
    if stored_change is not None and stored_change.application_id != application_id:
        raise ConflictError(f"changeId {update.change_id} belongs to another application")
    is_empty_move = application.stage is update.expected_stage is update.stage
    if stored_change is None and not is_empty_move:
        message = f"expectedStage is '{update.expected_stage}', but stage is '{application.stage}'"
        raise await build_stage_conflict(session, application, message)
    return await load_card(session, application_id=application_id)


async def update_stage(
    session: DatabaseSession, *, user: User, application_id: UUID, update: StageUpdate
) -> ApplicationCard:
    parameters = {
        "target_id": application_id,
        "target_stage": update.stage,
        "expected_stage": update.expected_stage,
        "is_take": update.stage not in (Stage.NEW, Stage.PASSED),
        "change_id": update.change_id,
        "user_id": user.id,
        "user_fund_id": user.fund_id,
        "current_time": get_current_time(),
    }
    await session.flush()
    # `session.execute` would copy the statement and compute its cache key on every call.
    connection = await session.connection()
    row = (await connection.execute(MOVE_APPLICATION, parameters)).one_or_none()
    if row is None:
        return await load_unmoved_card(
            session, user=user, application_id=application_id, update=update
        )
    card = build_card(session.settings, row)
    # Raises for a removed member, which rolls the move back.
    publish_card(session, card, fund_id=require_member(user))
    return card


async def lock_stage_change(
    session: DatabaseSession, *, user: User, change_id: UUID
) -> tuple[StageChange, Application]:
    application_id = await session.scalar(
        select(StageChange.application_id).filter_by(id=change_id, fund_id=user.fund_id)
    )
    if application_id is None:
        raise NotFoundError(f"stage change {change_id} not found")
    application = await get_fund_application(
        session, user=user, application_id=application_id, for_update=True
    )
    return await session.get_one(StageChange, change_id), application


def restore_latest_change(application: Application, change: StageChange | None) -> None:
    application.latest_change_id = change.id if change else None
    application.stage_changed_at = change.created_at if change else application.created_at
    application.stage_changed_by_id = change.actor_id if change else None
    application.pass_reason = change.pass_reason if change else None


async def undo_stage_change(
    session: DatabaseSession, *, user: User, change_id: UUID
) -> ApplicationCard:
    change, application = await lock_stage_change(session, user=user, change_id=change_id)
    if change.actor_id == user.id and change.undone_at is not None:
        return await load_card(session, application_id=application.id)
    if change.actor_id != user.id or application.latest_change_id != change.id:
        message = f"stage change {change_id} must be the caller's own and the application's latest"
        raise await build_stage_conflict(session, application, message)

    previous_change = None
    if change.previous_change_id is not None:
        previous_change = await session.get_one(StageChange, change.previous_change_id)
    change.undone_at = get_current_time()
    application.stage = change.from_stage
    restore_latest_change(application, previous_change)
    if change.has_assigned_lead and application.lead_manager_id == user.id:
        application.lead_manager_id = None
    if application.last_activity_at == change.created_at:
        application.last_activity_at = change.previous_activity_at
    return await publish_application(session, application)


async def set_pass_reason(
    session: DatabaseSession, *, user: User, change_id: UUID, pass_reason: PassReason | None
) -> ApplicationCard:
    change, application = await lock_stage_change(session, user=user, change_id=change_id)
    if change.to_stage is not Stage.PASSED:
        raise ConflictError(f"toStage must be 'passed', got '{change.to_stage}'")
    change.pass_reason = pass_reason
    if application.latest_change_id == change.id:
        application.pass_reason = pass_reason
    return await publish_application(session, application)

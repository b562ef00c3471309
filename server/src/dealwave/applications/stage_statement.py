"""The SQL statement of a stage move.

Every swipe and drag runs it, so it locks, records, updates and reads the card in one round trip.
"""

from sqlalchemy import Boolean, DateTime, Text, Uuid, bindparam, case, select, update
from sqlalchemy.dialects.postgresql import insert

from dealwave.accounts.models import Fund
from dealwave.applications.cards import CARD_COLUMNS
from dealwave.applications.models import Application, StageChange
from dealwave.applications.scope import build_fund_condition

TARGET_STAGE = bindparam("target_stage", type_=Text)
IS_TAKE = bindparam("is_take", type_=Boolean)

# The columns of the new `StageChange`, read from the application before the move.
CHANGE_COLUMNS = {
    "id": bindparam("change_id", type_=Uuid),
    "created_at": bindparam("current_time", type_=DateTime(timezone=True)),
    "application_id": Application.id,
    "fund_id": Application.fund_id,
    "actor_id": bindparam("user_id", type_=Uuid),
    "from_stage": Application.stage,
    "to_stage": TARGET_STAGE,
    "previous_change_id": Application.latest_change_id,
    "previous_activity_at": Application.last_activity_at,
    "has_assigned_lead": bindparam("is_take", type_=Boolean)
    & Application.lead_manager_id.is_(None),
}

SELECT_MOVABLE_APPLICATION = (
    select(*CHANGE_COLUMNS.values())
    .where(
        build_fund_condition(bindparam("user_fund_id")),
        Application.id == bindparam("target_id"),
        Application.stage == bindparam("expected_stage"),
        Application.stage != TARGET_STAGE,
    )
    .with_for_update(key_share=True)
)

INSERTED_CHANGE = (
    insert(StageChange)
    .from_select(list(CHANGE_COLUMNS), SELECT_MOVABLE_APPLICATION)
    .on_conflict_do_nothing()
    .returning(StageChange)
    .cte("inserted_change")
)

# Returns the card, or no row when the move does not apply or its `change_id` is already stored.
MOVE_APPLICATION = (
    update(Application)
    .where(Application.id == INSERTED_CHANGE.c.application_id, Fund.id == Application.fund_id)
    .values(
        stage=INSERTED_CHANGE.c.to_stage,
        stage_changed_at=INSERTED_CHANGE.c.created_at,
        stage_changed_by_id=INSERTED_CHANGE.c.actor_id,
        latest_change_id=INSERTED_CHANGE.c.id,
        pass_reason=None,
        lead_manager_id=case(
            (INSERTED_CHANGE.c.has_assigned_lead, INSERTED_CHANGE.c.actor_id),
            else_=Application.lead_manager_id,
        ),
        last_activity_at=INSERTED_CHANGE.c.created_at,
        updated_at=INSERTED_CHANGE.c.created_at,
        version=Application.version + 1,
    )
    .returning(*CARD_COLUMNS)
)

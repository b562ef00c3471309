"""Telling founders a fund's decision, once it has stood long enough to be deliberate."""

from datetime import timedelta

from sqlalchemy import Select, case, select

from dealwave.accounts.models import Fund
from dealwave.accounts.service import list_founder_user_ids
from dealwave.applications.models import Application, Stage
from dealwave.applications.publishing import publish_application, publish_to_founders
from dealwave.core.clock import get_current_time
from dealwave.core.database import DatabaseSession
from dealwave.founder.models import HAS_UNREVEALED_STAGE
from dealwave.notifications.models import EmailPolicy, NotificationKind
from dealwave.notifications.service import NotificationContent, notify_users

REVEAL_DELAY = timedelta(seconds=30)
PASS_REVEAL_DELAY = timedelta(hours=1)
# title, body
NOTIFICATION_TEMPLATES = {
    Stage.NEW: (
        "{fund} will take another look",
        "{startup} is back among the applications waiting for review.",
    ),
    Stage.IN_REVIEW: (
        "{fund} is reviewing {startup}",
        "The team is taking a closer look at your application.",
    ),
    Stage.PIPELINE: (
        "{startup} is in the pipeline at {fund}",
        "The team is considering an investment.",
    ),
    Stage.PORTFOLIO: (
        "{fund} added {startup} to its portfolio",
        "Congratulations to you and your team.",
    ),
    Stage.PASSED: (
        "An update from {fund}",
        "The team has decided not to move forward with {startup} for now.",
    ),
}


def select_applications_due_for_reveal() -> Select[Application]:
    now = get_current_time()
    latest_change_time = case(
        (Application.stage == Stage.PASSED, now - PASS_REVEAL_DELAY), else_=now - REVEAL_DELAY
    )
    return select(Application).where(
        HAS_UNREVEALED_STAGE, Application.stage_changed_at <= latest_change_time
    )


def build_status_notification(application: Application, fund: Fund) -> NotificationContent:
    title, body = (
        template.format(fund=fund.name, startup=application.name)
        for template in NOTIFICATION_TEMPLATES[application.founder_stage]
    )
    is_pass = application.founder_stage is Stage.PASSED
    return NotificationContent(
        kind=NotificationKind.STATUS_CHANGED,
        title=title,
        body=body,
        link_path=f"applications/{application.id}",
        deduplication_key=f"status:{application.id}:{application.version}",
        application_id=application.id,
        email_policy=EmailPolicy.NONE if is_pass else EmailPolicy.WHEN_UNREAD,
    )


async def reveal_stage(session: DatabaseSession, application: Application) -> None:
    """Show the locked `application`'s stage and pass note to its founders, if it has any."""
    if application.startup_id is None:
        return
    publish_to_founders(session, application)
    if application.founder_stage is application.stage:
        return

    application.founder_stage = application.stage
    if application.stage is not Stage.PASSED and application.pass_note is not None:
        application.pass_note = None
        await publish_application(session, application)
    fund = await session.get_one(Fund, application.fund_id)
    founder_ids = await list_founder_user_ids(session, startup_id=application.startup_id)
    await notify_users(session, build_status_notification(application, fund), user_ids=founder_ids)

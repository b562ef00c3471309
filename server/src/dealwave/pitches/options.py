"""What the pitch form offers: the founder's applications with their prefilled values."""

from sqlalchemy import func

from dealwave.accounts.models import Fund, Startup, User
from dealwave.accounts.permissions import require_founder
from dealwave.applications.models import Application, Stage
from dealwave.applications.scope import select_visible_applications
from dealwave.core.database import DatabaseSession
from dealwave.media.urls import build_image_url
from dealwave.pitches.attempts import CREDIT_COUNT, USED_ATTEMPT_COUNT, classify_next_attempt
from dealwave.pitches.omissions import list_missing_topics, list_undrawable_topics
from dealwave.pitches.schemas import PitchApplication, PitchOptions
from dealwave.scoring.facts import ApplicationFacts

# For a query that joins `Application` with `Startup`.
DEFAULT_LOGO_ID = func.coalesce(Startup.logo_id, Application.logo_id)
DEFAULT_WEBSITE = func.coalesce(Startup.website, Application.website)


async def get_pitch_options(session: DatabaseSession, *, user: User) -> PitchOptions:
    require_founder(user)
    settings = session.settings
    rows = await session.execute(
        select_visible_applications(user)
        .add_columns(Fund, DEFAULT_LOGO_ID, DEFAULT_WEBSITE, USED_ATTEMPT_COUNT, CREDIT_COUNT)
        .join_from(Application, Fund)
        .join_from(Application, Startup)
        .order_by(Application.founder_stage == Stage.PASSED, Application.created_at.desc())
    )
    applications = [
        PitchApplication(
            id=application.id,
            startup_id=application.startup_id,
            name=application.name,
            fund_name=fund.name,
            fund_logo_url=build_image_url(settings, fund.logo_id),
            is_passed=application.founder_stage is Stage.PASSED,
            ask_amount=application.ask_amount,
            currency=application.currency,
            website=website,
            logo_url=build_image_url(settings, logo_id),
            missing_topics=list_missing_topics(ApplicationFacts.model_validate(application)),
            undrawable_topics=list_undrawable_topics(ApplicationFacts.model_validate(application)),
            next_attempt=classify_next_attempt(used_count=used_count, credit_count=credit_count),
        )
        for application, fund, logo_id, website, used_count, credit_count in rows
    ]
    return PitchOptions(
        applications=applications,
        paid_pitch_url=settings.paid_pitch_url,
        support_email=settings.support_email,
    )

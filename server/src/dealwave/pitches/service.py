"""Requesting and reading a startup's pitches."""

from http import HTTPStatus
from uuid import UUID

from sqlalchemy import Select, select

from dealwave.accounts.consent import require_ai_consent
from dealwave.accounts.models import Startup, User
from dealwave.accounts.permissions import require_founder
from dealwave.accounts.service import select_startup_ids
from dealwave.applications.models import Application
from dealwave.core.database import DatabaseSession
from dealwave.core.errors import FieldError, NotFoundError, ServiceError
from dealwave.core.events import publish_event
from dealwave.core.jobs import enqueue_job
from dealwave.core.pagination import Keyset, PageQuery
from dealwave.core.settings import Settings
from dealwave.founder.scope import get_own_application
from dealwave.media.models import FilePurpose, StoredFile
from dealwave.media.service import claim_upload, copy_file
from dealwave.pitches.attempts import CREDIT_COUNT, USED_ATTEMPT_COUNT, classify_next_attempt
from dealwave.pitches.events import PitchStateEvent
from dealwave.pitches.models import PENDING_STATES, PitchState, PitchVideo
from dealwave.pitches.options import DEFAULT_LOGO_ID
from dealwave.pitches.playback import build_playback
from dealwave.pitches.schemas import FounderPitch, FounderPitchPage, PitchAttemptKind, PitchCreate
from dealwave.scoring.facts import ApplicationFacts

GENERATION_JOB_NAME = "media.generate_pitch"
PITCH_KEYSET = Keyset([PitchVideo.created_at, PitchVideo.id])


class PaymentRequiredError(ServiceError):
    status = HTTPStatus.PAYMENT_REQUIRED
    default_code = "pitch_payment_required"


def select_visible_pitches(user: User) -> Select[PitchVideo]:
    return select(PitchVideo).where(PitchVideo.startup_id.in_(select_startup_ids(user.email)))


def get_reported_state(pitch: PitchVideo) -> PitchState:
    return PitchState.PUBLISHED if pitch.publications else pitch.state


def build_founder_pitch(settings: Settings, pitch: PitchVideo) -> FounderPitch:
    facts = ApplicationFacts.model_validate(pitch.facts)
    return FounderPitch(
        id=pitch.id,
        startup_id=pitch.startup_id,
        application_id=pitch.application_id,
        name=facts.name,
        attempt_no=pitch.attempt_no,
        state=get_reported_state(pitch),
        step=pitch.step,
        render_progress=pitch.render_progress,
        error=pitch.error,
        is_website_used=pitch.is_website_used,
        ask_amount=facts.ask_amount,
        currency=facts.currency,
        duration_sec=pitch.duration_sec,
        playback=build_playback(settings, pitch) if pitch.state is PitchState.READY else None,
        published_application_ids=[item.application_id for item in pitch.publications],
        created_at=pitch.created_at,
    )


def publish_state_event(session: DatabaseSession, pitch: PitchVideo) -> None:
    event = PitchStateEvent(pitch_id=pitch.id, state=get_reported_state(pitch))
    publish_event(session, event, audience="startup", audience_id=pitch.startup_id)


async def get_pitch(session: DatabaseSession, *, user: User, pitch_id: UUID) -> PitchVideo:
    pitch = await session.scalar(select_visible_pitches(user).where(PitchVideo.id == pitch_id))
    if pitch is None:
        raise NotFoundError(f"pitch {pitch_id} not found")
    return pitch


async def list_pitches(
    session: DatabaseSession, *, user: User, query: PageQuery
) -> FounderPitchPage:
    require_founder(user)
    result = await session.scalars(PITCH_KEYSET.select_page(select_visible_pitches(user), query))
    pitches, next_cursor = PITCH_KEYSET.split_page(result.all(), query)
    items = [build_founder_pitch(session.settings, pitch) for pitch in pitches]
    return FounderPitchPage(items=items, next_cursor=next_cursor)


async def store_logo(session: DatabaseSession, *, user: User, request: PitchCreate) -> StoredFile:
    default_logo_id = await session.scalar(
        select(DEFAULT_LOGO_ID)
        .join_from(Application, Startup)
        .where(Application.id == request.application_id)
    )
    # A retry names the upload that the failed attempt has claimed, which is now the default.
    if request.logo_upload_id is not None and request.logo_upload_id != default_logo_id:
        return await claim_upload(
            session,
            user=user,
            upload_id=request.logo_upload_id,
            purpose=FilePurpose.IMAGE,
            field="logo",
        )
    if default_logo_id is None:
        raise FieldError({"logo": "Choose your logo."})
    return await copy_file(session, file_id=default_logo_id)


async def request_pitch(
    session: DatabaseSession, *, user: User, request: PitchCreate
) -> PitchVideo:
    """Queue an attempt, or return the startup's attempt that is already pending."""
    application = await get_own_application(
        session, user=user, application_id=request.application_id
    )
    await require_ai_consent(session, user_id=user.id)
    # The lock serialises simultaneous requests, so that the second sees the pitch of the first.
    startup = await session.get_one(
        Startup, application.startup_id, with_for_update={"key_share": True}
    )
    pending_pitch = await session.scalar(
        select(PitchVideo).where(
            PitchVideo.startup_id == startup.id, PitchVideo.state.in_(PENDING_STATES)
        )
    )
    if pending_pitch is not None:
        return pending_pitch

    counts = select(USED_ATTEMPT_COUNT, CREDIT_COUNT).where(Startup.id == startup.id)
    used_count, credit_count = (await session.execute(counts)).one()
    attempt_kind = classify_next_attempt(used_count=used_count, credit_count=credit_count)
    if attempt_kind is PitchAttemptKind.PAYMENT_REQUIRED:
        raise PaymentRequiredError(f"startup {startup.id} has used all {used_count} attempts")

    logo = await store_logo(session, user=user, request=request)
    startup.logo_id, startup.website = logo.id, request.website
    pitch = PitchVideo(
        startup_id=startup.id,
        application_id=application.id,
        requested_by_id=user.id,
        attempt_no=used_count + 1,
        facts=ApplicationFacts.model_validate(application).model_dump(mode="json"),
        website=request.website,
        logo_id=logo.id,
        publications=[],
    )
    session.add(pitch)
    await session.flush()
    enqueue_job(session, GENERATION_JOB_NAME, pitch_id=pitch.id)
    publish_state_event(session, pitch)
    return pitch

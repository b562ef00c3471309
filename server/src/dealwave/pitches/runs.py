"""The state of a pitch while a worker generates it. Each function is one transaction."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

from dealwave.accounts.consent import require_ai_consent
from dealwave.core.clock import get_current_time
from dealwave.core.database import DatabaseSession
from dealwave.core.runtime import Runtime
from dealwave.notifications.models import EmailPolicy, NotificationKind
from dealwave.notifications.service import NotificationContent, notify_users
from dealwave.pitches.models import PitchFailure, PitchState, PitchStep, PitchVideo
from dealwave.pitches.service import publish_state_event

MAX_RUN_COUNT = 3
HEARTBEAT_TIMEOUT = timedelta(minutes=3)


class RunSupersededError(Exception):
    pass


@dataclass(frozen=True)
class PitchRun:
    """One execution of the job; `pitch` is the row as it was when the run started."""

    pitch: PitchVideo
    playback_id: UUID


async def notify_requester(
    session: DatabaseSession, pitch: PitchVideo, *, title: str, body: str
) -> None:
    content = NotificationContent(
        kind=NotificationKind.PITCH,
        title=title,
        body=body,
        link_path="pitch",
        deduplication_key=f"pitch:{pitch.id}",
        email_policy=EmailPolicy.NONE,
    )
    await notify_users(session, content, user_ids=[pitch.requested_by_id])


def discard_output(session: DatabaseSession, pitch: PitchVideo) -> None:
    if pitch.playback_id is not None:
        session.pending_media_deletions.append(pitch.playback_id)
    pitch.playback_id = None


async def mark_failed(session: DatabaseSession, pitch: PitchVideo, failure: PitchFailure) -> None:
    discard_output(session, pitch)
    pitch.state, pitch.error = PitchState.FAILED, failure
    await notify_requester(
        session, pitch, title="Your video pitch was not made", body="The attempt was not counted."
    )


def is_startable(pitch: PitchVideo) -> bool:
    is_abandoned = pitch.heartbeat_at < get_current_time() - HEARTBEAT_TIMEOUT
    return pitch.state is PitchState.QUEUED or (
        pitch.state is PitchState.GENERATING and is_abandoned
    )


async def start_run(runtime: Runtime, pitch_id: UUID) -> PitchRun | None:
    """Return None when the pitch is finished, has a live run or has exceeded `MAX_RUN_COUNT`."""
    async with runtime.begin_transaction() as session:
        pitch = await session.get(PitchVideo, pitch_id, with_for_update=True)
        if pitch is None or not is_startable(pitch):
            return None
        if pitch.run_count >= MAX_RUN_COUNT:
            await mark_failed(session, pitch, PitchFailure.INTERRUPTED)
            publish_state_event(session, pitch)
            return None
        discard_output(session, pitch)
        pitch.playback_id = uuid4()
        pitch.state = PitchState.GENERATING
        pitch.run_count += 1
        pitch.heartbeat_at = get_current_time()
        return PitchRun(pitch, pitch.playback_id)


@asynccontextmanager
async def begin_run_update(
    runtime: Runtime, run: PitchRun
) -> AsyncIterator[tuple[DatabaseSession, PitchVideo]]:
    async with runtime.begin_transaction() as session:
        pitch = await session.get(PitchVideo, run.pitch.id, with_for_update=True)
        if pitch is None or pitch.playback_id != run.playback_id:
            raise RunSupersededError(f"pitch {run.pitch.id} was deleted or has a newer run")
        yield session, pitch
        pitch.heartbeat_at = get_current_time()
        publish_state_event(session, pitch)


async def report_step(
    runtime: Runtime, run: PitchRun, step: PitchStep, render_progress: float = 0
) -> None:
    """Raise `ConsentRequiredError` once the requester has withdrawn consent."""
    async with begin_run_update(runtime, run) as (session, pitch):
        await require_ai_consent(
            session, user_id=pitch.requested_by_id, requested_at=pitch.created_at
        )
        pitch.step, pitch.render_progress = step, render_progress


async def complete_run(
    runtime: Runtime, run: PitchRun, *, duration_sec: float, is_website_used: bool
) -> None:
    async with begin_run_update(runtime, run) as (session, pitch):
        pitch.state, pitch.step = PitchState.READY, None
        pitch.duration_sec, pitch.is_website_used = duration_sec, is_website_used
        await notify_requester(
            session,
            pitch,
            title="Your video pitch is ready",
            body="Watch it and choose who sees it.",
        )


async def fail_run(runtime: Runtime, run: PitchRun, failure: PitchFailure) -> None:
    async with begin_run_update(runtime, run) as (session, pitch):
        await mark_failed(session, pitch, failure)

"""Recordings as list items, details and transcripts."""

from sqlalchemy import and_, func, select
from sqlalchemy.orm import defer

from dealwave.accounts.models import User
from dealwave.accounts.permissions import require_member
from dealwave.applications.cards import load_card
from dealwave.applications.models import Application
from dealwave.applications.scope import build_visibility_condition
from dealwave.audio.playback import build_playback_url
from dealwave.core.database import DatabaseSession
from dealwave.core.pagination import Keyset
from dealwave.media.urls import build_image_url
from dealwave.recordings.models import Recording, RecordingState, TranscriptLine
from dealwave.recordings.schemas import (
    RecordingCounts,
    RecordingDetail,
    RecordingItem,
    RecordingListQuery,
    RecordingPage,
)
from dealwave.recordings.scope import (
    can_delete_recording,
    find_application,
    select_visible_recordings,
)
from dealwave.recordings.summaries import TimedText, parse_summary

NEWEST_FIRST = Keyset([Recording.started_at, Recording.id])


def build_item(
    recording: Recording, *, application_name: str | None, logo_url: str | None
) -> RecordingItem:
    return RecordingItem(
        id=recording.id,
        title=recording.title,
        author_id=recording.author_id,
        meeting_id=recording.meeting_id,
        application_name=application_name,
        logo_url=logo_url,
        started_at=recording.started_at,
        duration_sec=recording.duration_sec,
        state=recording.state,
        progress=recording.progress,
    )


async def list_recordings(
    session: DatabaseSession, *, user: User, query: RecordingListQuery
) -> RecordingPage:
    require_member(user)
    is_linked = and_(Application.id == Recording.application_id, build_visibility_condition(user))
    statement = (
        select_visible_recordings(user)
        .add_columns(Application.name, Application.logo_id)
        .outerjoin(Application, is_linked)
        .options(defer(Recording.summary), defer(Recording.chunk_ends_sec), defer(Recording.notes))
    )
    if query.meeting_id is not None:
        statement = statement.where(Recording.meeting_id == query.meeting_id)
    rows = await session.execute(NEWEST_FIRST.select_page(statement, query))
    items = [
        build_item(
            recording, application_name=name, logo_url=build_image_url(session.settings, logo_id)
        )
        for recording, name, logo_id in rows
    ]
    page_items, next_cursor = NEWEST_FIRST.split_page(items, query)
    return RecordingPage(items=page_items, next_cursor=next_cursor)


async def count_recordings(session: DatabaseSession, *, user: User) -> RecordingCounts:
    require_member(user)
    statement = select_visible_recordings(user).where(Recording.state == RecordingState.PROCESSING)
    counts = await session.scalars(statement.with_only_columns(func.count(Recording.id)))
    return RecordingCounts(processing_count=counts.one())


async def build_detail(
    session: DatabaseSession, *, user: User, recording: Recording
) -> RecordingDetail:
    application = await find_application(
        session, user=user, application_id=recording.application_id
    )
    card = await load_card(session, application_id=application.id) if application else None
    item = build_item(
        recording,
        application_name=card.name if card else None,
        logo_url=card.logo_url if card else None,
    )
    return RecordingDetail(
        **dict(item),
        application=card,
        notes=recording.notes,
        failure=recording.failure,
        playback_url=(
            build_playback_url(session.settings, recording.playback_directory_id)
            if recording.is_playable
            else None
        ),
        levels=recording.levels,
        unreadable_segment_count=recording.unreadable_segment_count,
        is_draft=recording.is_draft,
        summary=parse_summary(recording) if recording.summary else None,
        can_delete=can_delete_recording(user, recording),
    )


async def load_transcript(session: DatabaseSession, recording: Recording) -> list[TimedText]:
    rows = await session.execute(
        select(TranscriptLine.start_sec, TranscriptLine.text)
        .where(TranscriptLine.recording_id == recording.id)
        .order_by(TranscriptLine.start_sec)
    )
    return [TimedText.model_validate(row) for row in rows]

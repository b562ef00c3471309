"""What a member should know about the deal before a meeting."""

from uuid import UUID

from sqlalchemy import select

from dealwave.accounts.models import User
from dealwave.applications.scope import get_fund_application
from dealwave.briefs.schemas import (
    BriefComment,
    BriefRequest,
    MeetingBrief,
    PreviousMeeting,
    PreviousRecording,
)
from dealwave.comments.models import Comment
from dealwave.core.clock import get_current_time
from dealwave.core.database import DatabaseSession
from dealwave.core.errors import NotFoundError
from dealwave.documents.models import DocumentRequest, DocumentStatus
from dealwave.meetings.models import Meeting
from dealwave.meetings.scope import get_fund_meeting, select_visible_meetings
from dealwave.recordings.models import Recording
from dealwave.recordings.summaries import parse_summary, select_summarized_recordings

COMMENT_COUNT = 3


async def find_previous_meeting(
    session: DatabaseSession, *, user: User, meeting: Meeting
) -> PreviousMeeting | None:
    previous_meeting = await session.scalar(
        select_visible_meetings(user)
        .where(
            Meeting.application_id == meeting.application_id,
            Meeting.start_at < min(meeting.start_at, get_current_time()),
        )
        .order_by(Meeting.start_at.desc())
        .limit(1)
    )
    return PreviousMeeting.model_validate(previous_meeting) if previous_meeting else None


async def find_previous_recording(
    session: DatabaseSession, *, user: User, meeting: Meeting
) -> PreviousRecording | None:
    """Find the application's latest earlier recording, made in a scheduled meeting or not."""
    recording = await session.scalar(
        select_summarized_recordings(user)
        .where(
            Recording.application_id == meeting.application_id,
            Recording.meeting_id.is_distinct_from(meeting.id),
            Recording.started_at < meeting.start_at,
        )
        .order_by(Recording.started_at.desc())
        .limit(1)
    )
    if recording is None:
        return None
    return PreviousRecording(
        id=recording.id,
        title=recording.title,
        started_at=recording.started_at,
        is_draft=recording.is_draft,
        summary=parse_summary(recording),
    )


async def get_brief(session: DatabaseSession, *, user: User, meeting_id: UUID) -> MeetingBrief:
    meeting = await get_fund_meeting(session, user=user, meeting_id=meeting_id)
    if meeting.application_id is None:
        raise NotFoundError(f"meeting {meeting_id} has no application")
    application = await get_fund_application(
        session, user=user, application_id=meeting.application_id
    )
    open_requests = await session.scalars(
        select(DocumentRequest)
        .filter_by(application_id=application.id)
        .where(DocumentRequest.status != DocumentStatus.ACCEPTED)
        .order_by(DocumentRequest.created_at)
    )
    comments = await session.scalars(
        select(Comment)
        .filter_by(application_id=application.id)
        .order_by(Comment.created_at.desc())
        .limit(COMMENT_COUNT)
    )
    return MeetingBrief(
        summary=application.summary,
        score_total=application.score_total,
        previous_score_total=application.previous_score_total,
        score_changed_at=application.score_changed_at,
        risks=application.risks,
        open_requests=[BriefRequest.model_validate(request) for request in open_requests],
        comments=[BriefComment.model_validate(comment) for comment in comments],
        previous_meeting=await find_previous_meeting(session, user=user, meeting=meeting),
        previous_recording=await find_previous_recording(session, user=user, meeting=meeting),
    )

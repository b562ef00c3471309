"""An application's history, read from the tables of the features that make it."""

from datetime import datetime
from itertools import chain
from typing import Any
from uuid import UUID

from sqlalchemy import (
    Select,
    SQLColumnExpression,
    Uuid,
    case,
    cast,
    func,
    literal,
    select,
    union_all,
)
from sqlalchemy.dialects.postgresql import JSONB

from dealwave.accounts.models import User
from dealwave.activity.schemas import ActivityPage
from dealwave.applications.models import Application, ApplicationDocument, StageChange
from dealwave.applications.scope import get_fund_application
from dealwave.comments.models import Comment
from dealwave.core.database import DatabaseSession
from dealwave.core.models import JsonObject
from dealwave.core.pagination import Keyset, PageQuery
from dealwave.documents.models import DocumentRequest, DocumentStatus
from dealwave.media.models import StoredFile
from dealwave.recordings.models import Recording

ActivitySelect = Select[UUID, datetime, JsonObject]


def select_items(
    kind: str,
    item_id: SQLColumnExpression[UUID],
    created_at: SQLColumnExpression[Any],
    **fields: SQLColumnExpression[Any],
) -> ActivitySelect:
    """Pack `kind` and `fields` into one JSON column, so that every source has the same columns."""
    keys_and_values = chain.from_iterable({"kind": literal(kind), **fields}.items())
    return select(
        item_id.label("id"),
        created_at.label("created_at"),
        func.jsonb_build_object(*keys_and_values, type_=JSONB).label("fields"),
    )


def select_creation(application_id: UUID) -> ActivitySelect:
    return select_items(
        "creation", Application.id, Application.created_at, source=Application.source
    ).where(Application.id == application_id)


def select_stage_changes(application_id: UUID) -> ActivitySelect:
    return select_items(
        "stage_change",
        StageChange.id,
        StageChange.created_at,
        actor_id=StageChange.actor_id,
        from_stage=StageChange.from_stage,
        to_stage=StageChange.to_stage,
        pass_reason=StageChange.pass_reason,
    ).where(StageChange.application_id == application_id, StageChange.undone_at.is_(None))


def select_comments(application_id: UUID) -> ActivitySelect:
    return select_items(
        "comment",
        Comment.id,
        Comment.created_at,
        application_id=Comment.application_id,
        author_id=Comment.author_id,
        text=Comment.text,
        mentions=Comment.mentions,
        edited_at=Comment.edited_at,
    ).where(Comment.application_id == application_id)


def select_added_documents(application_id: UUID) -> ActivitySelect:
    statement = select_items(
        "document_added",
        ApplicationDocument.id,
        ApplicationDocument.created_at,
        actor_id=case((ApplicationDocument.is_from_fund, StoredFile.uploader_id)),
        name=StoredFile.name,
    )
    return statement.join_from(ApplicationDocument, StoredFile).where(
        ApplicationDocument.application_id == application_id
    )


def select_requested_documents(application_id: UUID) -> ActivitySelect:
    return select_items(
        "document_requested",
        DocumentRequest.id,
        DocumentRequest.created_at,
        actor_id=DocumentRequest.requested_by_id,
        name=DocumentRequest.name,
    ).where(DocumentRequest.application_id == application_id)


def select_accepted_documents(application_id: UUID) -> ActivitySelect:
    # The request's own id identifies its "document_requested" item.
    derived_id = cast(func.md5(func.concat(DocumentRequest.id, ":accepted")), Uuid)
    return select_items(
        "document_accepted",
        derived_id,
        DocumentRequest.accepted_at,
        actor_id=DocumentRequest.accepted_by_id,
        name=DocumentRequest.name,
    ).where(
        DocumentRequest.application_id == application_id,
        DocumentRequest.status == DocumentStatus.ACCEPTED,
    )


def select_recording_summaries(application_id: UUID) -> ActivitySelect:
    return select_items(
        "recording",
        Recording.id,
        Recording.started_at,
        actor_id=Recording.author_id,
        title=Recording.title,
        is_draft=Recording.is_draft,
        summary=Recording.summary,
    ).where(Recording.application_id == application_id, Recording.summary.is_not(None))


ACTIVITY_SOURCES = (
    select_creation,
    select_stage_changes,
    select_comments,
    select_added_documents,
    select_requested_documents,
    select_accepted_documents,
    select_recording_summaries,
)


async def list_activity(
    session: DatabaseSession, *, user: User, application_id: UUID, query: PageQuery
) -> ActivityPage:
    await get_fund_application(session, user=user, application_id=application_id)
    sources = [select_source(application_id) for select_source in ACTIVITY_SOURCES]
    activity = union_all(*sources).subquery()
    keyset = Keyset([activity.c.created_at, activity.c.id])
    result = await session.execute(keyset.select_page(select(activity), query))
    rows, next_cursor = keyset.split_page(result.all(), query)
    return ActivityPage(
        items=[{"id": row.id, "created_at": row.created_at, **row.fields} for row in rows],
        next_cursor=next_cursor,
        total_count=await session.scalar(select(func.count()).select_from(activity)),
    )

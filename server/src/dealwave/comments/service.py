"""The fund's internal comments on an application."""

from itertools import chain
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, select, update

from dealwave.accounts.models import User
from dealwave.accounts.service import select_members
from dealwave.applications.models import Application
from dealwave.applications.publishing import publish_application
from dealwave.applications.scope import get_fund_application
from dealwave.comments.mentions import find_mentions
from dealwave.comments.models import Comment
from dealwave.comments.schemas import ApplicationPageQuery, CommentCreate, CommentPage
from dealwave.core.clock import get_current_time
from dealwave.core.database import DatabaseSession
from dealwave.core.errors import ConflictError, ForbiddenError, NotFoundError
from dealwave.core.pagination import Keyset
from dealwave.notifications.models import Notification, NotificationKind
from dealwave.notifications.service import NotificationContent, build_text_excerpt, notify_users

COMMENT_KEYSET = Keyset([Comment.created_at, Comment.id])


async def list_comments(
    session: DatabaseSession, *, user: User, query: ApplicationPageQuery
) -> CommentPage:
    application = await get_fund_application(
        session, user=user, application_id=query.application_id
    )
    statement = select(Comment).filter_by(application_id=query.application_id)
    rows = await session.scalars(COMMENT_KEYSET.select_page(statement, query))
    comments, next_cursor = COMMENT_KEYSET.split_page(rows.all(), query)
    return CommentPage(
        items=comments, next_cursor=next_cursor, total_count=application.comment_count
    )


def build_mention_key(comment: Comment) -> str:
    return f"mention:{comment.id}"


def match_mention_notifications(comment: Comment) -> ColumnElement[bool]:
    """They quote the comment and are emailed while unread, so they follow its changes."""
    return and_(
        Notification.application_id == comment.application_id,
        Notification.deduplication_key == build_mention_key(comment),
    )


async def record_mentions(
    session: DatabaseSession, comment: Comment, *, author: User, application: Application
) -> None:
    """Store the comment's mentions and notify each colleague once per comment."""
    members = await session.scalars(select_members(application.fund_id))
    member_ids_by_mention = find_mentions(comment.text, members)
    comment.mentions = list(member_ids_by_mention)
    content = NotificationContent(
        kind=NotificationKind.MENTION,
        title=f"{author.name} mentioned you on {application.name}",
        body=build_text_excerpt(comment.text),
        link_path=f"applications/{application.id}?section=activity",
        deduplication_key=build_mention_key(comment),
        application_id=application.id,
    )
    recipient_ids = set(chain.from_iterable(member_ids_by_mention.values())) - {author.id}
    await notify_users(session, content, user_ids=recipient_ids)


async def create_comment(
    session: DatabaseSession, *, user: User, request: CommentCreate
) -> Comment:
    application = await get_fund_application(
        session, user=user, application_id=request.application_id, for_update=True
    )
    if stored_comment := await session.get(Comment, request.id):
        if stored_comment.author_id != user.id or stored_comment.application_id != application.id:
            raise ConflictError(f"id {request.id} belongs to another comment")
        return stored_comment

    comment = Comment(
        id=request.id,
        created_at=get_current_time(),
        application_id=application.id,
        fund_id=application.fund_id,
        author_id=user.id,
        text=request.text,
    )
    session.add(comment)
    await record_mentions(session, comment, author=user, application=application)
    application.comment_count += 1
    application.last_activity_at = max(application.last_activity_at, comment.created_at)
    await publish_application(session, application)
    return comment


async def get_comment(session: DatabaseSession, *, user: User, comment_id: UUID) -> Comment:
    statement = select(Comment).filter_by(id=comment_id, fund_id=user.fund_id)
    comment = await session.scalar(statement.execution_options(populate_existing=True))
    if comment is None:
        raise NotFoundError(f"comment {comment_id} not found")
    return comment


async def lock_own_comment(
    session: DatabaseSession, *, user: User, comment_id: UUID
) -> tuple[Comment, Application]:
    comment = await get_comment(session, user=user, comment_id=comment_id)
    application = await get_fund_application(
        session, user=user, application_id=comment.application_id, for_update=True
    )
    if comment.author_id != user.id:
        raise ForbiddenError(f"user must be the author of comment {comment_id}")
    # The transaction that held the lock may have changed or deleted the comment.
    return await get_comment(session, user=user, comment_id=comment_id), application


async def update_comment(
    session: DatabaseSession, *, user: User, comment_id: UUID, text: str
) -> Comment:
    comment, application = await lock_own_comment(session, user=user, comment_id=comment_id)
    if comment.text != text:
        comment.text = text
        comment.edited_at = get_current_time()
        notifications = update(Notification).where(match_mention_notifications(comment))
        await session.execute(notifications.values(body=build_text_excerpt(text)))
        await record_mentions(session, comment, author=user, application=application)
        await publish_application(session, application)
    return comment


async def delete_comment(session: DatabaseSession, *, user: User, comment_id: UUID) -> None:
    comment, application = await lock_own_comment(session, user=user, comment_id=comment_id)
    await session.delete(comment)
    await session.execute(delete(Notification).where(match_mention_notifications(comment)))
    application.comment_count -= 1
    await publish_application(session, application)

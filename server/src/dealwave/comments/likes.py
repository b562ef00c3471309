"""Members' likes of an application. Both writes are idempotent."""

from uuid import UUID

from sqlalchemy import delete, select

from dealwave.accounts.models import User
from dealwave.applications.cards import load_card
from dealwave.applications.publishing import publish_application
from dealwave.applications.schemas import ApplicationCard
from dealwave.applications.scope import get_fund_application
from dealwave.comments.models import Like
from dealwave.comments.schemas import ApplicationPageQuery, LikePage
from dealwave.core.database import DatabaseSession
from dealwave.core.pagination import Keyset

LIKE_KEYSET = Keyset([Like.created_at, Like.id])


async def list_likes(
    session: DatabaseSession, *, user: User, query: ApplicationPageQuery
) -> LikePage:
    await get_fund_application(session, user=user, application_id=query.application_id)
    statement = select(Like).filter_by(application_id=query.application_id)
    rows = await session.scalars(LIKE_KEYSET.select_page(statement, query))
    likes, next_cursor = LIKE_KEYSET.split_page(rows.all(), query)
    return LikePage(items=likes, next_cursor=next_cursor)


async def add_like(
    session: DatabaseSession, *, user: User, application_id: UUID
) -> ApplicationCard:
    application = await get_fund_application(
        session, user=user, application_id=application_id, for_update=True
    )
    if user.id in application.liker_ids:
        return await load_card(session, application_id=application_id)
    session.add(Like(application_id=application_id, fund_id=application.fund_id, user_id=user.id))
    application.liker_ids = [*application.liker_ids, user.id]
    return await publish_application(session, application)


async def remove_like(
    session: DatabaseSession, *, user: User, application_id: UUID
) -> ApplicationCard:
    application = await get_fund_application(
        session, user=user, application_id=application_id, for_update=True
    )
    if user.id not in application.liker_ids:
        return await load_card(session, application_id=application_id)
    await session.execute(delete(Like).filter_by(application_id=application_id, user_id=user.id))
    application.liker_ids = [liker_id for liker_id in application.liker_ids if liker_id != user.id]
    return await publish_application(session, application)

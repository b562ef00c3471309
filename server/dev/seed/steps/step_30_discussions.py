from datetime import timedelta
from uuid import UUID, uuid4

from pydantic import BaseModel

from dealwave.accounts.models import User
from dealwave.accounts.service import create_founder_user, find_user_by_email
from dealwave.comments.likes import add_like
from dealwave.comments.schemas import CommentCreate
from dealwave.comments.service import create_comment
from dealwave.core.clock import get_current_time
from dealwave.core.database import DatabaseSession
from dealwave.core.runtime import Runtime
from dealwave.documents import service as documents
from dealwave.documents.schemas import DocumentRequestCreate
from dev.seed.artwork import draw_slides, store_pdf
from dev.seed.context import (
    MAIN_FUND_SLUG,
    begin_past_transaction,
    get_seeded_application,
    get_seeded_user,
)
from dev.seed.datasets import load_startups, read_dataset


class SeedAction(BaseModel):
    application: str
    member: str
    days_ago: float


class SeedComment(SeedAction):
    text: str


class SeedRequest(SeedAction):
    name: str
    note: str
    due_in_days: int | None = None
    uploaded_days_ago: float | None = None
    accepted_days_ago: float | None = None


class SeedDiscussions(BaseModel):
    comments: list[SeedComment]
    likes: list[SeedAction]
    requests: list[SeedRequest]


async def resolve_action(session: DatabaseSession, action: SeedAction) -> tuple[User, UUID]:
    user = await get_seeded_user(session, f"{action.member}@{MAIN_FUND_SLUG}.example")
    return user, (await get_seeded_application(session, action.application)).id


async def upload_as_founder(session: DatabaseSession, seed: SeedRequest, request_id: UUID) -> None:
    startup = next(startup for startup in load_startups() if startup.name == seed.application)
    founder = await find_user_by_email(session, email=startup.founder_email)
    if founder is None:
        founder = await create_founder_user(
            session, email=startup.founder_email, name=startup.team[0].name
        )
    content = draw_slides({seed.name: f"Invented figures for {startup.name}."}, startup.color)
    upload = await store_pdf(session, name=seed.name, content=content)
    upload.uploader_id, upload.is_claimed = founder.id, False
    await documents.upload_requested_document(
        session, user=founder, request_id=request_id, upload_id=upload.id
    )


async def replay_request(runtime: Runtime, seed: SeedRequest) -> None:
    async with begin_past_transaction(runtime, days_ago=seed.days_ago) as session:
        user, application_id = await resolve_action(session, seed)
        request = DocumentRequestCreate(
            application_id=application_id, name=seed.name, note=seed.note
        )
        if seed.due_in_days is not None:
            request.due_date = get_current_time().date() + timedelta(days=seed.due_in_days)
        await documents.create_document_request(session, user=user, request=request)
    if seed.uploaded_days_ago is not None:
        async with begin_past_transaction(runtime, days_ago=seed.uploaded_days_ago) as session:
            await upload_as_founder(session, seed, request.id)
    if seed.accepted_days_ago is not None:
        async with begin_past_transaction(runtime, days_ago=seed.accepted_days_ago) as session:
            await documents.accept_document_request(session, user=user, request_id=request.id)


async def run_step(runtime: Runtime) -> None:
    discussions = SeedDiscussions.model_validate(read_dataset("discussions"))
    for seed_request in discussions.requests:
        await replay_request(runtime, seed_request)
    for comment in discussions.comments:
        async with begin_past_transaction(runtime, days_ago=comment.days_ago) as session:
            user, application_id = await resolve_action(session, comment)
            request = CommentCreate(id=uuid4(), application_id=application_id, text=comment.text)
            await create_comment(session, user=user, request=request)
    for like in discussions.likes:
        async with begin_past_transaction(runtime, days_ago=like.days_ago) as session:
            user, application_id = await resolve_action(session, like)
            await add_like(session, user=user, application_id=application_id)

from io import BytesIO
from uuid import UUID, uuid4

from dealwave.accounts.models import StartupFounder, User
from dealwave.accounts.service import create_founder_user, find_user_by_email
from dealwave.applications.models import Application
from dealwave.chats.read_state import mark_messages_read
from dealwave.chats.schemas import MessageCreate, TextMessageContent, UploadMessageContent
from dealwave.chats.sending import send_message
from dealwave.core.database import DatabaseSession
from dealwave.core.runtime import Runtime
from dealwave.core.schemas import Schema
from dealwave.media.models import FilePurpose
from dealwave.media.service import store_file
from dev.seed.artwork import draw_slides
from dev.seed.context import (
    MAIN_FUND_SLUG,
    begin_past_transaction,
    get_seeded_application,
    get_seeded_user,
)
from dev.seed.datasets import read_dataset


class SeedMessage(Schema):
    """`sender` is `founder` or the local part of a member's email."""

    sender: str
    days_ago: float
    text: str = ""
    pdf_name: str | None = None
    is_unread: bool = False


class SeedThread(Schema):
    application: str
    fund: str = MAIN_FUND_SLUG
    messages: list[SeedMessage]


async def get_or_create_founder(session: DatabaseSession, application: Application) -> User:
    founder = await session.get_one(
        StartupFounder, (application.startup_id, application.contact_email)
    )
    user = await find_user_by_email(session, email=founder.email)
    return user or await create_founder_user(session, email=founder.email, name=founder.name)


async def build_content(
    session: DatabaseSession, message: SeedMessage, sender: User
) -> TextMessageContent | UploadMessageContent:
    if message.pdf_name is None:
        return TextMessageContent(kind="text", body=message.text)
    upload = await store_file(
        session,
        content=BytesIO(draw_slides({message.pdf_name: "Invented sample document."})),
        purpose=FilePurpose.DOCUMENT,
        name=f"{message.pdf_name}.pdf",
        content_type="application/pdf",
    )
    upload.uploader_id = sender.id
    await session.flush()
    return UploadMessageContent(kind="file", upload_id=upload.id)


async def replay_message(
    runtime: Runtime, application_id: UUID, message: SeedMessage, users: dict[str, User]
) -> None:
    async with begin_past_transaction(runtime, days_ago=message.days_ago) as session:
        sender = await session.get_one(User, users[message.sender].id)
        request = MessageCreate(id=uuid4(), content=await build_content(session, message, sender))
        await send_message(session, user=sender, application_id=application_id, request=request)
        if message.is_unread:
            return
        for reader in users.values():
            await mark_messages_read(
                session, user=reader, application_id=application_id, message_ids=[request.id]
            )


async def replay_thread(runtime: Runtime, thread: SeedThread) -> None:
    async with runtime.begin_transaction() as session:
        application = await get_seeded_application(session, thread.application, thread.fund)
        users = {"founder": await get_or_create_founder(session, application)}
        for sender in {message.sender for message in thread.messages} - {"founder"}:
            users[sender] = await get_seeded_user(session, f"{sender}@{thread.fund}.example")
    for message in thread.messages:
        await replay_message(runtime, application.id, message, users)


async def run_step(runtime: Runtime) -> None:
    for thread in read_dataset("chats")["threads"]:
        await replay_thread(runtime, SeedThread.model_validate(thread))

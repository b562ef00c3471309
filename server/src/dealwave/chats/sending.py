"""Storing a new message."""

from uuid import UUID

from anyio import to_thread

from dealwave.accounts.models import Role, User
from dealwave.applications.publishing import publish_application
from dealwave.applications.scope import get_application
from dealwave.audio.voice_notes import prepare_voice_note
from dealwave.chats.delivery import deliver_to_founders, deliver_to_members
from dealwave.chats.events import MessageCreatedEvent, publish_to_thread
from dealwave.chats.history import build_message_item
from dealwave.chats.image_previews import write_image_preview
from dealwave.chats.models import ChatThread, Message, MessageKind
from dealwave.chats.participants import get_thread_status
from dealwave.chats.schemas import (
    MessageCreate,
    MessageItem,
    ThreadStatus,
)
from dealwave.core.clock import get_current_time
from dealwave.core.database import DatabaseSession
from dealwave.core.errors import ConflictError, ForbiddenError
from dealwave.media.models import FilePurpose
from dealwave.media.service import claim_upload


async def attach_file(session: DatabaseSession, message: Message, upload_id: UUID) -> None:
    message.file = await claim_upload(
        session, user=message.sender, upload_id=upload_id, purpose=FilePurpose.DOCUMENT
    )
    message.body = message.file.name
    directory = session.storage.get_directory(upload_id)
    message.image_aspect_ratio = await to_thread.run_sync(write_image_preview, directory)


async def attach_voice_note(session: DatabaseSession, message: Message, upload_id: UUID) -> None:
    message.file = await claim_upload(
        session, user=message.sender, upload_id=upload_id, purpose=FilePurpose.VOICE_NOTE
    )
    voice_note = await prepare_voice_note(session.storage, upload_id)
    message.duration_sec = voice_note.duration_sec
    message.levels = voice_note.levels


async def build_message(session: DatabaseSession, user: User, request: MessageCreate) -> Message:
    """Return a message with its content, which is not yet in a thread."""
    content = request.content
    message = Message(
        id=request.id,
        sender=user,
        is_from_founder=user.role is Role.FOUNDER,
        kind=MessageKind(content.kind),
        body="",
        file=None,
    )
    if content.kind == "text":
        message.body = content.body
    elif content.kind == "file":
        await attach_file(session, message, content.upload_id)
    else:
        await attach_voice_note(session, message, content.upload_id)
    return message


async def append_message(session: DatabaseSession, thread: ChatThread, message: Message) -> None:
    """The caller holds the application's lock, which makes `sequence` gapless."""
    thread.last_sequence += 1
    thread.last_message_at = get_current_time()
    if not message.is_from_founder and message.sender.id not in thread.participant_ids:
        thread.participant_ids = [*thread.participant_ids, message.sender.id]
    message.application_id = thread.application_id
    message.sequence = thread.last_sequence
    message.created_at = thread.last_message_at
    session.add_all([thread, message])
    await session.flush()


async def send_message(
    session: DatabaseSession, *, user: User, application_id: UUID, request: MessageCreate
) -> MessageItem:
    application = await get_application(
        session, user=user, application_id=application_id, for_update=True
    )
    if stored_message := await session.get(Message, request.id):
        if stored_message.sender_id != user.id or stored_message.application_id != application_id:
            raise ConflictError(f"id {request.id} belongs to another message")
        return build_message_item(session.settings, stored_message)

    if application.startup_id is None:
        raise ConflictError(f"application {application_id} is private", code="chat_not_invited")
    thread = await session.get(ChatThread, application_id)
    if await get_thread_status(session, user, application, thread) is ThreadStatus.AWAITING_FUND:
        raise ForbiddenError(
            "a founder needs an investment manager or a message from the fund",
            code="chat_awaiting_fund",
        )

    thread = thread or ChatThread(
        application_id=application_id, participant_ids=[], last_sequence=0
    )
    message = await build_message(session, user, request)
    await append_message(session, thread, message)
    item = build_message_item(session.settings, message)
    publish_to_thread(session, application, MessageCreatedEvent(message=item))
    await deliver_to_members(session, message, application=application, thread=thread)
    await deliver_to_founders(
        session, message, startup_id=application.startup_id, fund_id=application.fund_id
    )
    application.last_activity_at = message.created_at
    await publish_application(session, application)
    return item

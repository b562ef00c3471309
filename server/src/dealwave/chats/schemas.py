from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from dealwave.chats.models import MessageKind
from dealwave.core.pagination import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE, Page
from dealwave.core.schemas import MAX_NAME_LENGTH, LongText, Schema
from dealwave.media.schemas import FileLink

MAX_SEQUENCE = 2**31 - 1


class TextMessageContent(Schema):
    kind: Literal["text"]
    body: LongText


class UploadMessageContent(Schema):
    kind: Literal["file", "voice"]
    upload_id: UUID


class MessageCreate(Schema):
    id: UUID
    content: TextMessageContent | UploadMessageContent = Field(discriminator="kind")


class MessageVoice(Schema):
    """`levels` is the waveform, with values from 0 to 1."""

    url: str
    duration_sec: float
    levels: list[float]


class MessageImage(Schema):
    url: str
    aspect_ratio: float


class MessageItem(Schema):
    """The same for both sides, so it holds nothing that is private to the fund."""

    id: UUID
    application_id: UUID
    sequence: int
    sender_id: UUID
    sender_name: str
    is_from_founder: bool
    kind: MessageKind
    body: str
    file: FileLink | None
    image: MessageImage | None
    voice: MessageVoice | None
    read_by: list[UUID]
    is_read: bool
    created_at: datetime


class MessagePageQuery(Schema):
    """`cursor` is a `sequence`; the page holds the messages before it, newest first."""

    cursor: int | None = Field(default=None, ge=1, le=MAX_SEQUENCE)
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class MessagePage(Page[MessageItem]):
    pass


class MessageReadMarks(Schema):
    message_ids: list[UUID] = Field(max_length=MAX_PAGE_SIZE)


class ThreadSummary(Schema):
    """`id` is the application's; `title` and `logo_url` are those of the other side."""

    id: UUID
    title: str
    logo_url: str | None
    application_name: str
    contact_name: str | None
    preview_message: MessageItem | None
    unread_count: int


class ThreadPage(Page[ThreadSummary]):
    pass


class ThreadStatus(StrEnum):
    OPEN = "open"
    AWAITING_FUND = "awaiting_fund"
    FOUNDER_NOT_INVITED = "founder_not_invited"


class ThreadDetail(ThreadSummary):
    status: ThreadStatus
    participant_names: list[str]
    first_unread_sequence: int | None


class ChatSearchQuery(Schema):
    text: Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_NAME_LENGTH)] = ""


class ChatSearchResults(Schema):
    """In `message_matches`, each `preview_message` is a message that matched."""

    name_matches: list[ThreadSummary]
    message_matches: list[ThreadSummary]


class UnreadMessageCount(Schema):
    count: int

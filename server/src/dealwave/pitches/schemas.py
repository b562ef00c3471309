from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from dealwave.applications.schemas import ApplicationCard
from dealwave.core.pagination import MAX_PAGE_SIZE, Page
from dealwave.core.schemas import Amount, Schema, WebUrl
from dealwave.pitches.models import PitchFailure, PitchState, PitchStep
from dealwave.pitches.omissions import PitchTopic


def require_https(url: str) -> str:
    if not url.startswith("https://"):
        raise ValueError("Use an address that starts with https://.")
    return url


class PitchCreate(Schema):
    """Without `logo_upload_id`, the logo that `PitchApplication` offers is used."""

    application_id: UUID
    website: Annotated[WebUrl, AfterValidator(require_https)]
    logo_upload_id: UUID | None = None


class PitchPublicationUpdate(Schema):
    application_ids: list[UUID] = Field(min_length=1, max_length=MAX_PAGE_SIZE)


class PitchPlayback(Schema):
    playlist_url: str
    poster_url: str
    duration_sec: float


class FounderPitch(Schema):
    id: UUID
    startup_id: UUID
    application_id: UUID | None
    name: str
    attempt_no: int
    state: PitchState
    step: PitchStep | None
    render_progress: float
    error: PitchFailure | None
    is_website_used: bool
    ask_amount: Amount | None
    currency: str
    duration_sec: float | None
    playback: PitchPlayback | None
    published_application_ids: list[UUID]
    created_at: datetime


class FounderPitchPage(Page[FounderPitch]):
    pass


class PitchAttemptKind(StrEnum):
    FREE = "free"
    CREDIT = "credit"
    PAYMENT_REQUIRED = "payment_required"


class PitchApplication(Schema):
    """An application that a founder can make a pitch from, or publish one to."""

    id: UUID
    startup_id: UUID
    name: str
    fund_name: str
    fund_logo_url: str | None
    is_passed: bool
    ask_amount: Amount | None
    currency: str
    website: str | None
    logo_url: str | None
    missing_topics: list[PitchTopic]
    undrawable_topics: list[PitchTopic]
    next_attempt: PitchAttemptKind


class PitchOptions(Schema):
    applications: list[PitchApplication]
    paid_pitch_url: str | None
    support_email: str | None


class PublishedPitch(Schema):
    """For fund members; it does not reveal which application the video was made from."""

    application: ApplicationCard
    playback: PitchPlayback

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from dealwave.auth.dependencies import CurrentUser
from dealwave.core.dependencies import RequestSession
from dealwave.core.pagination import PageQuery
from dealwave.pitches import options, publications, service
from dealwave.pitches.schemas import (
    FounderPitch,
    FounderPitchPage,
    PitchCreate,
    PitchOptions,
    PitchPublicationUpdate,
    PublishedPitch,
)

router = APIRouter()


@router.get("/pitch-options", tags=["pitchOptions"])
async def get_pitch_options(session: RequestSession, user: CurrentUser) -> PitchOptions:
    return await options.get_pitch_options(session, user=user)


@router.get("/pitches", tags=["pitches"])
async def list_pitches(
    query: Annotated[PageQuery, Query()], session: RequestSession, user: CurrentUser
) -> FounderPitchPage:
    return await service.list_pitches(session, user=user, query=query)


@router.post("/pitches", tags=["pitches", "pitchOptions"])
async def create_pitch(
    body: PitchCreate, session: RequestSession, user: CurrentUser
) -> FounderPitch:
    pitch = await service.request_pitch(session, user=user, request=body)
    return service.build_founder_pitch(session.settings, pitch)


@router.put("/pitches/{pitch_id}/publications", tags=["pitches"])
async def publish_pitch(
    pitch_id: UUID, body: PitchPublicationUpdate, session: RequestSession, user: CurrentUser
) -> FounderPitch:
    pitch = await publications.set_publications(
        session, user=user, pitch_id=pitch_id, application_ids=body.application_ids
    )
    return service.build_founder_pitch(session.settings, pitch)


@router.delete("/pitches/{pitch_id}/publications", tags=["pitches"])
async def unpublish_pitch(
    pitch_id: UUID, session: RequestSession, user: CurrentUser
) -> FounderPitch:
    pitch = await publications.set_publications(
        session, user=user, pitch_id=pitch_id, application_ids=[]
    )
    return service.build_founder_pitch(session.settings, pitch)


@router.get("/applications/{application_id}/pitch", tags=["feed"])
async def get_published_pitch(
    application_id: UUID, session: RequestSession, user: CurrentUser
) -> PublishedPitch:
    return await publications.get_published_pitch(session, user=user, application_id=application_id)

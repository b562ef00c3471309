from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from dealwave.auth.dependencies import CurrentUser
from dealwave.core.dependencies import RequestSession
from dealwave.recordings import reading, scope, service
from dealwave.recordings.schemas import (
    RecordingCounts,
    RecordingCreate,
    RecordingDetail,
    RecordingListQuery,
    RecordingNotesUpdate,
    RecordingPage,
    RecordingTranscript,
    RecordingUpdate,
)

router = APIRouter()


@router.get("/recordings", tags=["recordings"])
async def list_recordings(
    query: Annotated[RecordingListQuery, Query()], session: RequestSession, user: CurrentUser
) -> RecordingPage:
    return await reading.list_recordings(session, user=user, query=query)


@router.post("/recordings", tags=["recordings"])
async def create_recording(
    body: RecordingCreate, session: RequestSession, user: CurrentUser
) -> RecordingDetail:
    recording = await service.create_recording(session, user=user, request=body)
    return await reading.build_detail(session, user=user, recording=recording)


@router.get("/recording-counts", tags=["recordings"])
async def count_recordings(session: RequestSession, user: CurrentUser) -> RecordingCounts:
    return await reading.count_recordings(session, user=user)


@router.get("/recordings/{recording_id}", tags=["recordings"])
async def get_recording(
    recording_id: UUID, session: RequestSession, user: CurrentUser
) -> RecordingDetail:
    recording = await scope.get_recording(session, user=user, recording_id=recording_id)
    return await reading.build_detail(session, user=user, recording=recording)


@router.get("/recordings/{recording_id}/transcript")
async def get_transcript(
    recording_id: UUID, session: RequestSession, user: CurrentUser
) -> RecordingTranscript:
    recording = await scope.get_recording(session, user=user, recording_id=recording_id)
    return RecordingTranscript(lines=await reading.load_transcript(session, recording))


@router.patch("/recordings/{recording_id}", tags=["recordings"])
async def update_recording(
    recording_id: UUID, body: RecordingUpdate, session: RequestSession, user: CurrentUser
) -> RecordingDetail:
    recording = await service.update_recording(
        session, user=user, recording_id=recording_id, update=body
    )
    return await reading.build_detail(session, user=user, recording=recording)


@router.put("/recordings/{recording_id}/notes", tags=["recordings"])
async def update_recording_notes(
    recording_id: UUID, body: RecordingNotesUpdate, session: RequestSession, user: CurrentUser
) -> RecordingDetail:
    recording = await service.update_notes(
        session, user=user, recording_id=recording_id, update=body
    )
    return await reading.build_detail(session, user=user, recording=recording)


@router.post("/recordings/{recording_id}/transcribe", tags=["recordings"])
async def transcribe_recording(
    recording_id: UUID, session: RequestSession, user: CurrentUser
) -> RecordingDetail:
    recording = await service.request_transcription(session, user=user, recording_id=recording_id)
    return await reading.build_detail(session, user=user, recording=recording)


@router.delete("/recordings/{recording_id}", tags=["recordings"], status_code=HTTPStatus.NO_CONTENT)
async def delete_recording(recording_id: UUID, session: RequestSession, user: CurrentUser) -> None:
    await service.delete_recording(session, user=user, recording_id=recording_id)

from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from dealwave.auth.dependencies import CurrentUser
from dealwave.core.dependencies import RequestSession
from dealwave.core.pagination import PageQuery
from dealwave.imports import service
from dealwave.imports.schemas import (
    ImportCreate,
    ImportDetail,
    ImportEncodingUpdate,
    ImportMapping,
    ImportOptions,
    ImportPage,
    ImportSheetUpdate,
    RowReportPage,
    RowReportQuery,
)

router = APIRouter()


@router.get("/imports", tags=["imports"])
async def list_imports(
    query: Annotated[PageQuery, Query()], session: RequestSession, user: CurrentUser
) -> ImportPage:
    return await service.list_imports(session, user=user, query=query)


@router.post("/imports", tags=["imports"])
async def create_import(
    body: ImportCreate, session: RequestSession, user: CurrentUser
) -> ImportDetail:
    record = await service.create_import(session, user=user, upload_id=body.upload_id)
    return ImportDetail.model_validate(record)


@router.get("/imports/{import_id}")
async def get_import(import_id: UUID, session: RequestSession, user: CurrentUser) -> ImportDetail:
    record = await service.get_import(session, user=user, import_id=import_id)
    return ImportDetail.model_validate(record)


@router.get("/imports/{import_id}/mapping")
async def get_import_mapping(
    import_id: UUID, session: RequestSession, user: CurrentUser
) -> ImportMapping:
    return service.get_mapping(await service.get_import(session, user=user, import_id=import_id))


@router.put("/imports/{import_id}/sheet", tags=["imports"])
async def select_import_sheet(
    import_id: UUID, body: ImportSheetUpdate, session: RequestSession, user: CurrentUser
) -> ImportDetail:
    record = await service.select_sheet(
        session, user=user, import_id=import_id, sheet_name=body.sheet_name
    )
    return ImportDetail.model_validate(record)


@router.put("/imports/{import_id}/encoding", tags=["imports"])
async def select_import_encoding(
    import_id: UUID, body: ImportEncodingUpdate, session: RequestSession, user: CurrentUser
) -> ImportDetail:
    record = await service.select_encoding(
        session, user=user, import_id=import_id, encoding=body.encoding
    )
    return ImportDetail.model_validate(record)


@router.post("/imports/{import_id}/preview", tags=["imports"])
async def preview_import(
    import_id: UUID, body: ImportOptions, session: RequestSession, user: CurrentUser
) -> ImportDetail:
    record = await service.preview_import(session, user=user, import_id=import_id, options=body)
    return ImportDetail.model_validate(record)


@router.post("/imports/{import_id}/start", tags=["imports"])
async def start_import(import_id: UUID, session: RequestSession, user: CurrentUser) -> ImportDetail:
    record = await service.start_import(session, user=user, import_id=import_id)
    return ImportDetail.model_validate(record)


@router.post("/imports/{import_id}/undo", tags=["imports"])
async def undo_import(import_id: UUID, session: RequestSession, user: CurrentUser) -> ImportDetail:
    record = await service.undo_import(session, user=user, import_id=import_id)
    return ImportDetail.model_validate(record)


@router.delete("/imports/{import_id}", tags=["imports"], status_code=HTTPStatus.NO_CONTENT)
async def discard_import(import_id: UUID, session: RequestSession, user: CurrentUser) -> None:
    await service.discard_import(session, user=user, import_id=import_id)


@router.get("/imports/{import_id}/rows", tags=["imports"])
async def list_import_rows(
    import_id: UUID,
    query: Annotated[RowReportQuery, Query()],
    session: RequestSession,
    user: CurrentUser,
) -> RowReportPage:
    return await service.list_rows(session, user=user, import_id=import_id, query=query)

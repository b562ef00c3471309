from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from dealwave.core.dependencies import RequestSession
from dealwave.core.schemas import Schema

router = APIRouter()


class Health(Schema):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health(session: RequestSession) -> Health:
    await session.execute(select(1))
    return Health()

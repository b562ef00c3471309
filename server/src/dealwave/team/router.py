from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from dealwave.auth.dependencies import CurrentUser
from dealwave.core.dependencies import RequestSession
from dealwave.funds.members import build_member
from dealwave.funds.schemas import Member, MemberInvitation
from dealwave.team import service
from dealwave.team.schemas import MemberUpdate

router = APIRouter(prefix="/members", tags=["fund"])


@router.post("")
async def invite_member(
    body: MemberInvitation, session: RequestSession, user: CurrentUser
) -> Member:
    member = await service.invite_member(session, user=user, invitation=body)
    return build_member(session.settings, member)


@router.post("/{member_id}/invitation", status_code=HTTPStatus.NO_CONTENT)
async def resend_invitation(member_id: UUID, session: RequestSession, user: CurrentUser) -> None:
    await service.resend_invitation(session, user=user, member_id=member_id)


@router.patch("/{member_id}")
async def update_member(
    member_id: UUID, body: MemberUpdate, session: RequestSession, user: CurrentUser
) -> Member:
    member = await service.update_member(session, user=user, member_id=member_id, change=body)
    return build_member(session.settings, member)


@router.delete("/{member_id}", status_code=HTTPStatus.NO_CONTENT)
async def remove_member(
    member_id: UUID,
    session: RequestSession,
    user: CurrentUser,
    successor_id: Annotated[UUID | None, Query(alias="successorId")] = None,
) -> None:
    member = await service.get_managed_member(session, user=user, member_id=member_id)
    await service.remove_from_fund(session, member, successor_id=successor_id)

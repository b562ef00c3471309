from collections.abc import AsyncIterator, Callable, Coroutine
from typing import Annotated
from uuid import uuid4

from fastapi import APIRouter, Depends, Form, Request, Response
from fastapi.routing import APIRoute
from limits import RateLimitItemPerHour
from starlette.datastructures import FormData

from dealwave.auth.tokens import generate_token, hash_token
from dealwave.core.dependencies import RequestRuntime, RequestSession
from dealwave.core.errors import NotFoundError, RateLimitError
from dealwave.core.templates import render_page
from dealwave.funds.service import get_fund_by_slug
from dealwave.intake import steps
from dealwave.intake.drafts import find_draft
from dealwave.intake.models import FormDraft
from dealwave.intake.pages import FormVisit

# Bounds the storage that one anonymous address can fill.
FORM_POST_LIMIT = RateLimitItemPerHour(120, namespace="too_many_form_posts")


class PageRoute(APIRoute):
    """Answers a browser with a page instead of the API's JSON error."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[None, None, Response]]:
        handle_request = super().get_route_handler()

        async def handle_page_request(request: Request) -> Response:
            try:
                return await handle_request(request)
            except NotFoundError as error:
                return render_page("intake/not_found.html", status_code=error.status)
            except RateLimitError as error:
                return render_page("intake/rate_limited.html", status_code=error.status)

        return handle_page_request


router = APIRouter(prefix="/apply/{slug}", include_in_schema=False, route_class=PageRoute)


async def start_visit(slug: str, session: RequestSession) -> FormVisit:
    fund = await get_fund_by_slug(session, slug=slug)
    token = generate_token()
    draft = FormDraft(
        id=uuid4(),
        fund_id=fund.id,
        token_hash=hash_token(token),
        answers={"currency": fund.currency},
        files=[],
    )
    return FormVisit(session.settings, fund, draft, token)


async def resume_visit(slug: str, token: str, session: RequestSession) -> FormVisit:
    fund = await get_fund_by_slug(session, slug=slug)
    draft = await find_draft(session, fund=fund, token=token)
    if draft is None:
        raise NotFoundError("form draft not found")
    return FormVisit(session.settings, fund, draft, token)


DraftVisit = Annotated[FormVisit, Depends(resume_visit)]


@router.get("")
async def show_form(visit: Annotated[FormVisit, Depends(start_visit)]) -> Response:
    return visit.render_form()


async def read_form_data(request: Request, runtime: RequestRuntime) -> AsyncIterator[FormData]:
    client_address = request.client.host if request.client else ""
    await runtime.rate_limiter.count_attempt(FORM_POST_LIMIT, client_address)
    async with request.form() as form_data:
        yield form_data


@router.post("")
async def post_answers(
    slug: str,
    # Declared before the session, so that a slow upload holds no request slot.
    form_data: Annotated[FormData, Depends(read_form_data)],
    session: RequestSession,
    runtime: RequestRuntime,
) -> Response:
    visit = await start_visit(slug, session)
    token = str(form_data.get("token", ""))
    draft = await find_draft(session, fund=visit.fund, token=token)
    if draft is not None and not draft.is_submitted:
        visit = FormVisit(session.settings, visit.fund, draft, token)
    return await steps.process_answers(session, runtime.rate_limiter, visit, form_data)


@router.get("/{token}")
async def show_current_step(
    visit: DraftVisit, session: RequestSession, edit: bool = False, resent: bool = False
) -> Response:
    if visit.draft.is_submitted:
        return visit.render_step("receipt")
    if edit:
        return visit.render_form()
    if visit.draft.is_email_verified:
        return await steps.render_choices(session, visit)
    return visit.render_step("code", is_resent=resent)


@router.post("/{token}/code")
async def post_code(
    visit: DraftVisit,
    session: RequestSession,
    runtime: RequestRuntime,
    code: Annotated[str, Form()] = "",
) -> Response:
    if visit.draft.is_email_verified:
        return visit.redirect_to_step()
    return await steps.process_code(session, runtime.rate_limiter, visit, code)


@router.post("/{token}/resend")
async def post_resend(
    visit: DraftVisit, session: RequestSession, runtime: RequestRuntime
) -> Response:
    return await steps.process_resend(session, runtime.rate_limiter, visit)


@router.post("/{token}/choice")
async def post_choice(
    visit: DraftVisit, session: RequestSession, choice: Annotated[str, Form()] = ""
) -> Response:
    return await steps.process_choice(session, visit, choice)

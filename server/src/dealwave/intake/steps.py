"""The steps of the public form: answers, email code, and for a known founder a choice."""

from fastapi import Response
from starlette.datastructures import FormData

from dealwave.auth.codes import consume_code, send_code
from dealwave.auth.schemas import normalize_code
from dealwave.core.database import DatabaseSession
from dealwave.core.errors import FieldError, RateLimitError
from dealwave.core.rate_limits import RateLimiter
from dealwave.intake.answers import validate_answers
from dealwave.intake.choices import NEW_COMPANY, list_choices
from dealwave.intake.drafts import save_draft
from dealwave.intake.pages import FormVisit
from dealwave.intake.submission import submit_draft

TOO_MANY_CODES_MESSAGE = "We can send 5 codes in 15 minutes. Try again in a few minutes."


def get_code_purpose(visit: FormVisit) -> str:
    return f"apply:{visit.draft.id}"


async def send_form_code(
    session: DatabaseSession, rate_limiter: RateLimiter, visit: FormVisit
) -> None:
    answers = await validate_answers(session, visit.answers)
    await send_code(
        session,
        rate_limiter=rate_limiter,
        email=answers.email,
        purpose=get_code_purpose(visit),
        subject=f"Your code to apply to {visit.fund.name}",
    )


async def process_answers(
    session: DatabaseSession, rate_limiter: RateLimiter, visit: FormVisit, form_data: FormData
) -> Response:
    errors = await save_draft(session, visit.draft, form_data)
    try:
        await validate_answers(session, visit.answers)
        if not errors:
            await send_form_code(session, rate_limiter, visit)
    except FieldError as error:
        errors |= error.fields
    except RateLimitError:
        errors["contactEmail"] = TOO_MANY_CODES_MESSAGE
    return visit.render_form(errors) if errors else visit.redirect_to_step()


async def process_resend(
    session: DatabaseSession, rate_limiter: RateLimiter, visit: FormVisit
) -> Response:
    try:
        await send_form_code(session, rate_limiter, visit)
    except FieldError as error:
        return visit.render_form(error.fields)
    except RateLimitError:
        return visit.render_step("code", {"code": TOO_MANY_CODES_MESSAGE})
    return visit.redirect_to_step("?resent=true")


async def process_code(
    session: DatabaseSession, rate_limiter: RateLimiter, visit: FormVisit, code: str
) -> Response:
    try:
        answers = await validate_answers(session, visit.answers)
        await consume_code(
            session,
            rate_limiter=rate_limiter,
            email=answers.email,
            purpose=get_code_purpose(visit),
            code=normalize_code(code),
        )
    except ValueError as error:
        return visit.render_step("code", {"code": str(error)})
    except RateLimitError:
        return visit.render_step(
            "code", {"code": "This code was tried 5 times. Ask for a new one."}
        )
    except FieldError as error:
        is_code_error = "code" in error.fields
        return (
            visit.render_step("code", error.fields)
            if is_code_error
            else visit.render_form(error.fields)
        )
    visit.draft.is_email_verified = True
    if await list_choices(session, fund=visit.fund, email=answers.email) == [NEW_COMPANY]:
        return await process_choice(session, visit, NEW_COMPANY.key)
    return visit.redirect_to_step()


async def render_choices(
    session: DatabaseSession, visit: FormVisit, errors: dict[str, str] | None = None
) -> Response:
    answers = await validate_answers(session, visit.answers)
    choices = await list_choices(session, fund=visit.fund, email=answers.email)
    return visit.render_step("choice", errors, choices=choices)


async def process_choice(session: DatabaseSession, visit: FormVisit, choice_key: str) -> Response:
    if visit.draft.is_submitted or not visit.draft.is_email_verified:
        return visit.redirect_to_step()
    answers = await validate_answers(session, visit.answers)
    choices = await list_choices(session, fund=visit.fund, email=answers.email)
    choice = next((choice for choice in choices if choice.key == choice_key), None)
    if choice is None:
        return await render_choices(session, visit, {"choice": "Choose one of these options."})
    try:
        await submit_draft(
            session, fund=visit.fund, draft=visit.draft, answers=answers, choice=choice
        )
    except FieldError as error:
        return await render_choices(session, visit, error.fields)
    return visit.redirect_to_step()

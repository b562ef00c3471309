"""Turning a verified draft into an application, or into an update of one."""

from uuid import UUID

from dealwave.accounts.models import Fund, User
from dealwave.accounts.service import create_founder_user, find_user_by_email
from dealwave.applications.assessment import rescore_application
from dealwave.applications.creation import NewApplication, create_application, create_startup
from dealwave.applications.editing import attach_document, merge_facts, replace_logo
from dealwave.applications.models import Application, ApplicationSource
from dealwave.applications.scope import lock_application
from dealwave.core.clock import get_current_time
from dealwave.core.database import DatabaseSession
from dealwave.core.errors import FieldError
from dealwave.founder.defaults import update_startup_defaults
from dealwave.founder.editing import delete_unrequested_decks
from dealwave.founder.scope import DECIDED_STAGES
from dealwave.intake.answers import ValidAnswers
from dealwave.intake.choices import SubmissionChoice
from dealwave.intake.drafts import LOGO_FIELD
from dealwave.intake.models import FormDraft
from dealwave.mail.service import EmailContent, build_download_link, enqueue_email
from dealwave.media.models import StoredFile
from dealwave.media.service import claim_file
from dealwave.scoring.facts import ApplicationFacts, DocumentKind
from dealwave.summaries.service import enqueue_automatic_summary


def get_logo_id(draft: FormDraft) -> UUID | None:
    return next((item.file_id for item in draft.files if item.field == LOGO_FIELD), None)


def list_draft_documents(draft: FormDraft) -> list[tuple[DocumentKind, StoredFile]]:
    return [
        (DocumentKind(item.field), item.file) for item in draft.files if item.field != LOGO_FIELD
    ]


async def register_founder(session: DatabaseSession, answers: ValidAnswers) -> User:
    founder = await find_user_by_email(session, email=answers.email)
    founder = founder or await create_founder_user(session, email=answers.email, name=answers.name)
    if answers.ai_consent and founder.ai_consent_at is None:
        founder.ai_consent_at = get_current_time()
    return founder


async def find_open_application(
    session: DatabaseSession, choice: SubmissionChoice
) -> Application | None:
    """The fund may have closed the chosen application without the founder knowing yet."""
    if choice.application_id is None:
        return None
    application = await lock_application(session, application_id=choice.application_id)
    return application if application and application.stage not in DECIDED_STAGES else None


def validate_merged_round(application: Application, facts: ApplicationFacts) -> None:
    """Compare the ask with the round size where one of them is kept from `application`."""
    ask_amount = facts.ask_amount or application.ask_amount
    round_size = facts.round_size or application.round_size
    changes_round = facts.ask_amount or facts.round_size
    if changes_round and ask_amount and round_size and ask_amount > round_size:
        message = (
            "With your earlier answers, the ask would be larger than the round. "
            "Change your answers and give both amounts."
        )
        raise FieldError({"roundSize": message})


async def update_from_draft(
    session: DatabaseSession, application: Application, draft: FormDraft, answers: ValidAnswers
) -> None:
    validate_merged_round(application, answers.facts)
    merge_facts(application, answers.facts)
    if logo_id := get_logo_id(draft):
        await replace_logo(session, application, logo_id=logo_id)
    for kind, stored_file in list_draft_documents(draft):
        if kind is DocumentKind.DECK:
            await delete_unrequested_decks(session, application)
        attach_document(
            session, application, stored_file=stored_file, kind=kind, is_from_fund=False
        )
    await rescore_application(session, application)


async def create_from_draft(
    session: DatabaseSession, startup_id: UUID | None, draft: FormDraft, answers: ValidAnswers
) -> Application:
    if startup_id is None:
        startup = await create_startup(
            session, facts=answers.facts, founder_email=answers.email, founder_name=answers.name
        )
        startup_id = startup.id
    request = NewApplication(
        facts=answers.facts,
        source=ApplicationSource.FORM,
        startup_id=startup_id,
        contact_email=answers.email,
        contact_name=answers.name,
        logo_id=get_logo_id(draft),
    )
    return await create_application(
        session, fund_id=draft.fund_id, request=request, documents=list_draft_documents(draft)
    )


def send_receipt(session: DatabaseSession, fund: Fund, answers: ValidAnswers) -> None:
    content = EmailContent(
        subject=f"{fund.name} received your application",
        paragraphs=[
            f"Thank you for applying with {answers.facts.name}.",
            f"Sign in to the Dealwave app with {answers.email} to follow its status, "
            "see your score and find out how to raise it.",
        ],
        link=build_download_link(session.settings),
    )
    enqueue_email(session, content, recipient=answers.email)


async def submit_draft(
    session: DatabaseSession,
    *,
    fund: Fund,
    draft: FormDraft,
    answers: ValidAnswers,
    choice: SubmissionChoice,
) -> None:
    application = await find_open_application(session, choice)
    if application is None:
        application = await create_from_draft(session, choice.startup_id, draft, answers)
    else:
        await update_from_draft(session, application, draft, answers)
    await update_startup_defaults(
        session,
        application,
        fact_fields=answers.facts.model_fields_set,
        changes_logo=get_logo_id(draft) is not None,
    )
    for item in draft.files:
        await claim_file(session, item.file, field=item.field)
    draft.files = []
    draft.is_submitted = True
    founder = await register_founder(session, answers)
    if answers.ai_consent:
        await enqueue_automatic_summary(session, user=founder, application=application)
    send_receipt(session, fund, answers)

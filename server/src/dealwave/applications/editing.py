"""Changes to the facts, logo and documents of a locked application.

Callers check the user's right to edit, and finish with `rescore_application`.
"""

from uuid import UUID, uuid4

from dealwave.applications.models import Application, ApplicationDocument
from dealwave.core.clock import get_current_time
from dealwave.core.database import DatabaseSession
from dealwave.core.errors import FieldError
from dealwave.core.jobs import enqueue_job
from dealwave.media.models import StoredFile
from dealwave.media.service import delete_files
from dealwave.scoring.facts import ApplicationFacts, DocumentKind

# On the media queue, because a slow PDF from the public form must not delay sign-in codes.
DECK_JOB_NAME = "media.read_deck"
AMOUNT_FIELDS = {"ask_amount", "round_size", "monthly_revenue"}


def set_facts(application: Application, facts: ApplicationFacts) -> None:
    if facts == ApplicationFacts.model_validate(application):
        return
    for field, value in facts.model_dump().items():
        setattr(application, field, value)
    # A model-written summary describes the previous facts.
    application.model_assessment = None
    application.last_activity_at = get_current_time()


def merge_facts(application: Application, facts: ApplicationFacts) -> None:
    """Apply only the fields that are set in `facts`, never relabelling a kept amount's currency."""
    changes = facts.model_dump(exclude_unset=True)
    omitted_fields = AMOUNT_FIELDS - changes.keys()
    keeps_an_amount = any(getattr(application, field) for field in omitted_fields)
    if keeps_an_amount and omitted_fields == AMOUNT_FIELDS:
        changes.pop("currency", None)
    if keeps_an_amount and changes.get("currency", application.currency) != application.currency:
        message = (
            f"The earlier amounts are in {application.currency}. To change the currency, "
            "give the ask, the round size and the monthly revenue again."
        )
        raise FieldError({"currency": message})
    current_values = ApplicationFacts.model_validate(application).model_dump()
    set_facts(application, ApplicationFacts.model_validate(current_values | changes))


async def replace_logo(
    session: DatabaseSession, application: Application, *, logo_id: UUID | None
) -> None:
    previous_logo_id = application.logo_id
    application.logo_id = logo_id
    if previous_logo_id is not None and previous_logo_id != logo_id:
        await delete_files(session, file_ids=[previous_logo_id])


def attach_document(
    session: DatabaseSession,
    application: Application,
    *,
    stored_file: StoredFile,
    kind: DocumentKind,
    is_from_fund: bool,
) -> ApplicationDocument:
    """Attach a claimed file. Deleting the file (`delete_files`) deletes the document."""
    document = ApplicationDocument(
        id=uuid4(),
        application_id=application.id,
        file=stored_file,
        kind=kind,
        is_from_fund=is_from_fund,
    )
    session.add(document)
    application.last_activity_at = get_current_time()
    if kind is DocumentKind.DECK:
        enqueue_job(session, DECK_JOB_NAME, document_id=document.id)
    return document

"""The model's input and instructions for an application's summary."""

from collections.abc import Sequence

from anyio import to_thread

from dealwave.applications.models import Application, ApplicationDocument
from dealwave.core.runtime import Runtime
from dealwave.core.storage import MediaStorage
from dealwave.llm.client import generate_output
from dealwave.media.service import get_file_path
from dealwave.scoring.deck_reader import extract_deck_text
from dealwave.scoring.facts import ApplicationFacts, DocumentKind
from dealwave.summaries.models import SummaryRequest
from dealwave.summaries.schemas import WrittenSummary

# About 3,000 tokens, which leaves room for the application in an 8,000-token context.
MAX_DECK_TEXT_LENGTH = 12_000
INSTRUCTIONS = (
    "You brief a venture investor on a startup's application and pitch deck. Write a summary of "
    "two or three plain sentences: what the company does, for whom, and its traction. Then list "
    "its main strengths and risks, each under ten words. Use only the facts given. Never judge a "
    "person by name, gender, age, nationality or school."
)


def read_latest_deck(storage: MediaStorage, documents: Sequence[ApplicationDocument]) -> str:
    decks = [document for document in documents if document.kind is DocumentKind.DECK]
    deck_text = extract_deck_text(get_file_path(storage, decks[-1].file_id)) if decks else None
    return "\n".join(deck_text.page_texts)[:MAX_DECK_TEXT_LENGTH] if deck_text else ""


async def generate_summary(
    runtime: Runtime,
    request: SummaryRequest,
    application: Application,
    documents: Sequence[ApplicationDocument],
) -> WrittenSummary:
    facts = ApplicationFacts.model_validate(application).model_dump(exclude_none=True)
    deck_text = await to_thread.run_sync(read_latest_deck, runtime.storage, documents)
    return await generate_output(
        runtime,
        WrittenSummary,
        instructions=INSTRUCTIONS,
        data={"application": facts, "deck": deck_text},
        user_id=request.requester_id,
        requested_at=request.created_at,
    )

"""From a voice note to a prompt."""

from uuid import UUID

from dealwave.accounts.models import User
from dealwave.agent.vocabulary.fund_terms import FundTerms, list_member_names
from dealwave.agent.voice.sentences import generate_sentences
from dealwave.agent.voice.spelling import restore_spelling
from dealwave.applications.models import Application, Stage
from dealwave.applications.scope import select_visible_applications
from dealwave.core.database import DatabaseSession
from dealwave.core.errors import ServiceError
from dealwave.core.runtime import Runtime
from dealwave.core.schemas import MAX_TEXT_LENGTH
from dealwave.transcription.service import create_transcriber, transcribe_voice_note

# Each further name makes the built-in recogniser slower and less accurate.
MAX_SPOKEN_NAME_COUNT = 150


async def load_spoken_terms(session: DatabaseSession, user: User) -> FundTerms:
    recent_names = (
        select_visible_applications(user)
        .with_only_columns(Application.name)
        .order_by(Application.stage == Stage.PASSED, Application.last_activity_at.desc())
        .limit(MAX_SPOKEN_NAME_COUNT)
    )
    return FundTerms(
        startup_names=(await session.scalars(recent_names)).all(),
        member_names=await list_member_names(session, user),
    )


async def transcribe_prompt(runtime: Runtime, *, user: User, file_id: UUID) -> str:
    async with runtime.begin_transaction() as session:
        terms = await load_spoken_terms(session, user)
    transcriber = create_transcriber(runtime.settings, example_sentences=generate_sentences(terms))
    text = await transcribe_voice_note(transcriber, runtime.storage, file_id)
    if not text.strip():
        raise ServiceError(f"voice note {file_id} contains no speech", code="no_speech")
    return restore_spelling(text[:MAX_TEXT_LENGTH], terms.build_lexicon())

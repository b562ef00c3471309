"""Has the language model write the script. Figures and people never pass through it."""

import structlog

from dealwave.core.runtime import Runtime
from dealwave.llm.client import generate_output, is_model_configured
from dealwave.llm.errors import ModelError
from dealwave.pitches.models import PitchVideo
from dealwave.pitches.script import (
    MAX_STATEMENT_LENGTH,
    MAX_TAGLINE_LENGTH,
    PitchScript,
    compose_script,
    is_grounded,
)
from dealwave.pitches.video.typography import clean_text
from dealwave.pitches.website import WebsiteSummary
from dealwave.scoring.facts import ApplicationFacts

MAX_SOURCE_LENGTH = 1500
INSTRUCTIONS = f"""Write the on-screen text of a startup's short video pitch to investors.
- tagline: the promise of the product, at most {MAX_TAGLINE_LENGTH} characters.
- description: what it does and for whom, at most {MAX_STATEMENT_LENGTH} characters.
- use_of_funds: what the money is for, at most {MAX_STATEMENT_LENGTH} characters.
Each is one plain sentence in sentence case, in the language of the source. Use only the given
facts, copy numbers and names exactly, and reply with null where the facts say nothing."""

logger = structlog.get_logger()


def collect_sources(facts: ApplicationFacts, website: WebsiteSummary) -> dict[str, str]:
    sources = facts.model_dump(include={"name", "description", "problem", "use_of_funds"}) | {
        "website_title": website.title,
        "website_description": website.description,
    }
    return {key: text[:MAX_SOURCE_LENGTH] for key, text in sources.items() if text}


def validate_line(draft_line: str | None, max_length: int, source_text: str) -> str | None:
    """Return None for a line that is too long or names something that the sources lack."""
    line = clean_text(draft_line)
    return line if line and len(line) <= max_length and is_grounded(line, source_text) else None


def merge_scripts(draft: PitchScript, fallback: PitchScript, source_text: str) -> PitchScript:
    tagline = validate_line(draft.tagline, MAX_TAGLINE_LENGTH, source_text)
    description = validate_line(draft.description, MAX_STATEMENT_LENGTH, source_text)
    use_of_funds = validate_line(draft.use_of_funds, MAX_STATEMENT_LENGTH, source_text)
    return PitchScript(
        tagline=tagline or fallback.tagline,
        description=description or fallback.description,
        use_of_funds=(use_of_funds or fallback.use_of_funds) if fallback.use_of_funds else None,
    )


async def write_script(
    runtime: Runtime, pitch: PitchVideo, facts: ApplicationFacts, website: WebsiteSummary
) -> PitchScript:
    """Without a model, a description to work from or a usable reply, return the excerpts."""
    excerpts = compose_script(facts, website)
    if not is_model_configured(runtime.settings) or excerpts.description is None:
        return excerpts
    sources = collect_sources(facts, website)
    try:
        draft = await generate_output(
            runtime,
            PitchScript,
            instructions=INSTRUCTIONS,
            data=sources,
            user_id=pitch.requested_by_id,
            requested_at=pitch.created_at,
        )
    except ModelError as error:
        logger.warning("model wrote no pitch script", pitch_id=str(pitch.id), failure=error.failure)
        return excerpts
    return merge_scripts(draft, excerpts, " ".join(sources.values()))

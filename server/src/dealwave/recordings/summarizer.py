"""The summary of a transcript, written by the operator's model when there is one."""

from collections.abc import Sequence

import structlog
from sqlalchemy import update

from dealwave.accounts.consent import ConsentRequiredError
from dealwave.core.clock import get_current_time
from dealwave.core.runtime import Runtime
from dealwave.core.schemas import Schema
from dealwave.llm.client import generate_output, is_model_configured
from dealwave.llm.errors import ModelError, ModelFailure
from dealwave.recordings.extraction import MAX_KEY_POINT_COUNT, MAX_NEXT_STEP_COUNT, extract_summary
from dealwave.recordings.models import Recording
from dealwave.recordings.summaries import RecordingNextStep, RecordingSummary, TimedText

# About a quarter of an hour of speech, which fits a context of 8,000 tokens with its reply.
SECTION_CHARACTER_COUNT = 12_000
OUTPUT_RULES = (
    f"Give at most {MAX_KEY_POINT_COUNT} key points, each one sentence with the startSec at which "
    f"it was said, and at most {MAX_NEXT_STEP_COUNT} next steps that were agreed. Set shortcut to "
    "request_document, with documentName, when the startup owes a document, and to schedule for "
    "another meeting. State only what the input supports."
)
SECTION_INSTRUCTIONS = (
    f"Summarise this transcript of a meeting between a venture fund and a startup. {OUTPUT_RULES}"
)
MERGE_INSTRUCTIONS = f"Merge these summaries of consecutive parts of one meeting. {OUTPUT_RULES}"

logger = structlog.get_logger()


class WrittenSummary(Schema):
    key_points: list[TimedText]
    next_steps: list[RecordingNextStep]


def split_into_sections(lines: Sequence[TimedText]) -> list[list[TimedText]]:
    sections: list[list[TimedText]] = [[]]
    character_count = 0
    for line in lines:
        if character_count > SECTION_CHARACTER_COUNT:
            sections.append([])
            character_count = 0
        sections[-1].append(TimedText(start_sec=round(line.start_sec), text=line.text))
        character_count += len(line.text)
    return sections


async def request_summary(
    runtime: Runtime, recording: Recording, instructions: str, data: Sequence[Schema]
) -> WrittenSummary:
    # Several model calls can outlast the stall timeout, so each one counts as progress.
    async with runtime.begin_transaction() as session:
        statement = update(Recording).where(Recording.id == recording.id)
        await session.execute(statement.values(progressed_at=get_current_time()))
    return await generate_output(
        runtime,
        WrittenSummary,
        instructions=instructions,
        data=data,
        user_id=recording.consenting_user_id,
        requested_at=recording.requested_at,
    )


def align_to_transcript(key_point: TimedText, lines: Sequence[TimedText]) -> TimedText:
    nearest_line = min(lines, key=lambda line: abs(line.start_sec - key_point.start_sec))
    return TimedText(start_sec=nearest_line.start_sec, text=key_point.text)


async def write_summary(
    runtime: Runtime, recording: Recording, lines: Sequence[TimedText]
) -> RecordingSummary:
    section_summaries = [
        await request_summary(runtime, recording, SECTION_INSTRUCTIONS, section)
        for section in split_into_sections(lines)
    ]
    summary = section_summaries[0]
    if len(section_summaries) > 1:
        summary = await request_summary(runtime, recording, MERGE_INSTRUCTIONS, section_summaries)
    if not summary.key_points and not summary.next_steps:
        raise ModelError(ModelFailure.EMPTY_REPLY)
    key_points = [align_to_transcript(point, lines) for point in summary.key_points]
    return RecordingSummary(
        is_model_written=True,
        key_points=sorted(key_points[:MAX_KEY_POINT_COUNT], key=lambda point: point.start_sec),
        next_steps=summary.next_steps[:MAX_NEXT_STEP_COUNT],
    )


async def summarize_transcript(
    runtime: Runtime, recording: Recording, lines: Sequence[TimedText]
) -> RecordingSummary:
    """The caller checks consent again before it stores the result."""
    if is_model_configured(runtime.settings):
        try:
            return await write_summary(runtime, recording, lines)
        except (ModelError, ConsentRequiredError) as error:
            logger.warning("model summary failed", recording_id=str(recording.id), error=str(error))
    return extract_summary(lines)

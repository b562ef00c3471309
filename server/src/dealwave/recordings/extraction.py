"""The summary without a model: lines of the transcript, selected by rules and quoted verbatim."""

import re
from collections.abc import Sequence

from dealwave.recordings.summaries import (
    NextStepShortcut,
    RecordingNextStep,
    RecordingSummary,
    TimedText,
)

MAX_KEY_POINT_COUNT = 6
MAX_NEXT_STEP_COUNT = 5
FALLBACK_KEY_POINT_COUNT = 3


def compile_phrases(*alternatives: str) -> re.Pattern[str]:
    return re.compile(rf"\b(?:{'|'.join(alternatives)})\b", re.IGNORECASE)


# In order of importance to an investor.
TOPIC_PATTERNS = [
    compile_phrases("revenues?|sales|margins?|profit(?:s|able)?|arr|mrr"),
    compile_phrases("rais(?:e|ed|ing)|round|valuation|committed|investors?|funding"),
    compile_phrases("customers?|clients?|users?|contracts?|pilots?|signed"),
    compile_phrases("grew|grow(?:s|n|th|ing)?|churn|retention"),
    compile_phrases("risks?|concerns?|regulat(?:ion|ory?)"),
    compile_phrases("runway|burn|cash|break even"),
    compile_phrases("team|hir(?:e|ed|ing)|founders?|engineers?"),
    compile_phrases("markets?|competit(?:ion|ors?)"),
    compile_phrases("products?|launch(?:ed)?|patents?|pric(?:es?|ing)"),
]
FIGURE_PATTERN = compile_phrases(
    r"\d\w*|percent|hundred|thousand|million|billion|half|third|doubled?",
    r"two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|\w{3,5}teen",
    "twenty|thirty|forty|fifty|sixty|seventy|eighty|ninety",
)
# The built-in recogniser writes no question marks.
QUESTION_PATTERN = re.compile(
    r"^(?:how|what|who|why|where|do|does|did|is|are|can|could)\b|\?$", re.IGNORECASE
)
INTENTION = r"will|\w+['’]ll|let['’]s|let us|going to|should|need to|(?:can|could) you|please"
SENDING = "send|share|forward|email|upload|provide"
MEETING = "meet|schedule|call|speak|talk|catch up|visit"
OTHER_ACTIONS = "follow up|introduce|review|prepare|get back|check|confirm|set up"
DOCUMENT_PATTERN = compile_phrases(
    "financial (?:model|statements?)|financials|cap table|(?:pitch )?deck|term sheet",
    "(?:customer )?(?:contracts?|references)|forecast|budget|road ?map|business plan|data room",
)
NEGATION_PATTERN = compile_phrases(r"not|never|\w+n['’]t")


def has_commitment(text: str, verbs: str) -> bool:
    match = compile_phrases(rf"(?:{INTENTION})(?: \w+){{0,2}} (?:{verbs})").search(text)
    return match is not None and not NEGATION_PATTERN.search(text[: match.end()])


def parse_next_step(text: str) -> RecordingNextStep | None:
    document = DOCUMENT_PATTERN.search(text)
    if document and has_commitment(text, SENDING):
        name = document.group().capitalize()
        return RecordingNextStep(
            text=text, shortcut=NextStepShortcut.REQUEST_DOCUMENT, document_name=name
        )
    if has_commitment(text, f"(?:{MEETING})(?! about)"):
        return RecordingNextStep(text=text, shortcut=NextStepShortcut.SCHEDULE, document_name=None)
    if has_commitment(text, f"{SENDING}|{OTHER_ACTIONS}"):
        return RecordingNextStep(text=text, shortcut=None, document_name=None)
    return None


def select_key_points(statements: Sequence[TimedText]) -> list[TimedText]:
    """Take the statement with the most figures on each topic; without topics, the longest ones."""
    key_points: list[TimedText] = []
    for pattern in TOPIC_PATTERNS:
        candidates = [
            line for line in statements if pattern.search(line.text) and line not in key_points
        ]
        if candidates:
            key_points.append(
                max(candidates, key=lambda line: len(FIGURE_PATTERN.findall(line.text)))
            )
    if not key_points:
        key_points = sorted(statements, key=lambda line: len(line.text))[-FALLBACK_KEY_POINT_COUNT:]
    return sorted(key_points[:MAX_KEY_POINT_COUNT], key=lambda line: line.start_sec)


def extract_summary(lines: Sequence[TimedText]) -> RecordingSummary:
    steps_by_text = {line.text: step for line in lines if (step := parse_next_step(line.text))}
    other_lines = [line for line in lines if line.text not in steps_by_text]
    statements = [line for line in other_lines if not QUESTION_PATTERN.search(line.text)]
    return RecordingSummary(
        is_model_written=False,
        key_points=select_key_points(statements or other_lines),
        # Next steps are agreed at the end of a meeting.
        next_steps=list(steps_by_text.values())[-MAX_NEXT_STEP_COUNT:],
    )

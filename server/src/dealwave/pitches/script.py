"""The sentences of a pitch: excerpts of the founder's own text, or the model's rewrite of it."""

import re
from textwrap import shorten

from pydantic import BaseModel

from dealwave.pitches.video.typography import clean_text
from dealwave.pitches.website import WebsiteSummary
from dealwave.scoring.facts import ApplicationFacts

MAX_TAGLINE_LENGTH = 60
MIN_TAGLINE_WORD_COUNT = 3
MIN_STATEMENT_LENGTH = 30
MAX_STATEMENT_LENGTH = 130
TITLE_SEPARATOR = re.compile(r"\s[-–—·•]\s|:\s|\|")
# The lookbehinds exclude abbreviations such as "U.S.", "e.g.", "Dr." and "vs.".
SENTENCE_END = re.compile(r"(?<!\b\w)(?<!\b[A-Z][a-z])(?<!\bvs)[.!?](?= [^a-z])")
WORD_OR_NUMBER = re.compile(r"[$€£]?\d+(?:[.,]\d+)*[\w%]*|\w+")


class PitchScript(BaseModel):
    tagline: str | None
    description: str | None
    use_of_funds: str | None


def extract_opening_sentence(source_text: str | None) -> str:
    text = " ".join((source_text or "").split())
    sentence_end = SENTENCE_END.search(text, MIN_STATEMENT_LENGTH)
    return text[: sentence_end.end()] if sentence_end else text


def extract_statement(source_text: str | None) -> str | None:
    """Return the opening sentence of `source_text`, short enough to read within one scene."""
    sentence = extract_opening_sentence(source_text)
    return clean_text(shorten(sentence, MAX_STATEMENT_LENGTH, placeholder="…"))


def extract_tagline(title: str | None, name: str) -> str | None:
    """Return "Payroll for farms" from a page title such as "Acme | Payroll for farms"."""
    for part in map(clean_text, TITLE_SEPARATOR.split(title or "")):
        if (
            part is not None
            and name.casefold() not in part.casefold()
            and len(part.split()) >= MIN_TAGLINE_WORD_COUNT
            and len(part) <= MAX_TAGLINE_LENGTH
        ):
            return part
    return None


def compose_script(facts: ApplicationFacts, website: WebsiteSummary) -> PitchScript:
    return PitchScript(
        tagline=extract_tagline(website.title, facts.name),
        description=extract_statement(facts.description) or extract_statement(website.description),
        use_of_funds=extract_statement(facts.use_of_funds),
    )


def is_grounded(line: str, source_text: str) -> bool:
    """True when every number and proper noun in `line` also occurs in `source_text`."""
    source_tokens = set(WORD_OR_NUMBER.findall(source_text.casefold()))
    return all(
        token.casefold() in source_tokens
        for index, token in enumerate(WORD_OR_NUMBER.findall(line))
        if not token.isalpha() or (index > 0 and token[0].isupper())
    )

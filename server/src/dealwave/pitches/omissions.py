"""What a pitch would leave out, for the warnings that precede an attempt."""

from enum import StrEnum

from dealwave.pitches.script import extract_opening_sentence
from dealwave.pitches.storyboard import build_ask_scene, build_traction_scene
from dealwave.pitches.video.typography import has_unsupported_letters
from dealwave.scoring.facts import ApplicationFacts


class PitchTopic(StrEnum):
    NAME = "name"
    DESCRIPTION = "description"
    TRACTION = "traction"
    TEAM = "team"
    ASK = "ask"


def list_missing_topics(facts: ApplicationFacts) -> list[PitchTopic]:
    content_by_topic = {
        PitchTopic.DESCRIPTION: facts.description,
        PitchTopic.TRACTION: build_traction_scene(facts),
        PitchTopic.TEAM: facts.team,
        PitchTopic.ASK: build_ask_scene(facts, use_of_funds=None),
    }
    return [topic for topic, content in content_by_topic.items() if not content]


def list_undrawable_topics(facts: ApplicationFacts) -> list[PitchTopic]:
    """Return the topics with text in a script that the font lacks."""
    text_by_topic = {
        PitchTopic.NAME: facts.name,
        PitchTopic.DESCRIPTION: extract_opening_sentence(facts.description),
        PitchTopic.TRACTION: " ".join(f"{item.label} {item.value}" for item in facts.metrics),
        PitchTopic.TEAM: " ".join(f"{member.name} {member.role or ''}" for member in facts.team),
        PitchTopic.ASK: extract_opening_sentence(facts.use_of_funds),
    }
    return [topic for topic, text in text_by_topic.items() if has_unsupported_letters(text)]

"""Sentences from the planner's vocabulary, from which PocketSphinx builds its language model."""

import re
import tomllib
from collections import defaultdict
from collections.abc import Mapping, Sequence
from functools import cache
from importlib.resources import files
from random import Random

from dealwave.agent.grammar.numbers import spell_number
from dealwave.agent.vocabulary.fund_terms import FundTerms
from dealwave.agent.vocabulary.kinds import Kind
from dealwave.agent.vocabulary.lexicon import list_entries, list_paraphrases

SENTENCE_COUNT = 3000
SLOT_PATTERN = re.compile(r"\{(\w+)\}")

Alternatives = Mapping[str, Sequence[str]]


@cache
def load_alternatives() -> Alternatives:
    phrases_by_slot = defaultdict(list)
    for phrase, (kind, value) in list_entries():
        phrases_by_slot[value.field if kind is Kind.VALUE else kind].append(phrase)
    return {
        **phrases_by_slot,
        "count": [spell_number(number) for number in (*range(1, 13), 15, 20)],
        "number": [spell_number(number) for number in (*range(1, 101), *range(5, 101, 5))],
        **tomllib.loads(files(__package__).joinpath("templates.toml").read_text("utf-8")),
    }


def fill_slots(template: str, alternatives: Alternatives, random: Random) -> str:
    return SLOT_PATTERN.sub(
        lambda slot: fill_slots(random.choice(alternatives[slot[1]]), alternatives, random),
        template,
    )


def generate_sentences(terms: FundTerms) -> list[str]:
    """Return likely questions, plus every other phrase once so that it can be recognised too."""
    first_names = [name.split()[0] for name in terms.member_names]
    alternatives = {
        **load_alternatives(),
        "name": terms.startup_names or ["it"],
        "member": [*terms.member_names, *first_names, "me"],
    }
    # A fixed seed gives the same transcript for the same audio.
    random = Random(0)
    questions = [fill_slots("{sentence}", alternatives, random) for _ in range(SENTENCE_COUNT)]
    phrases = [phrase for phrase, _ in (*list_entries(), *list_paraphrases())]
    return [*questions, *phrases, *terms.startup_names]

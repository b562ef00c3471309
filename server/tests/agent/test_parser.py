"""The rule planner's grammar. `benchmarks/agent_quality` holds many more phrasings."""

from datetime import date

import pytest
from hypothesis import given, settings, strategies

from dealwave.agent.grammar.lexer import tokenize_text
from dealwave.agent.grammar.tokens import IncompleteRequestError, NotUnderstoodError
from dealwave.agent.parsing.parser import PromptParser
from dealwave.agent.parsing.refusals import EXAMPLE_PROMPTS, list_suggestions, quote_parts
from dealwave.agent.plans.conversation import CallRecord
from dealwave.agent.vocabulary.fund_terms import FundTerms
from dealwave.agent.vocabulary.lexicon import list_entries, list_paraphrases

WEDNESDAY = date(2026, 3, 18)
LEXICON = FundTerms(["Voltgrid", "Ledgerly"], ["Maya Chen"]).build_lexicon()
PARSER = PromptParser(LEXICON, WEDNESDAY)
FRAGMENTS = [
    *{kind: phrase for phrase, (kind, _) in list_entries()}.values(),
    *[phrase for phrase, _ in list_paraphrases()[:5]],
    *["Voltgrid", "Maya", "0", "75", "1.5", "2026", "9" * 30, "€2M", "-", ",", '" "', "xyzzy"],
]


def list_conditions(call):
    return [
        tuple(item.model_dump(exclude_defaults=True).values()) for item in call.selection.conditions
    ]


def parse_or_suggest(prompt):
    try:
        return PARSER.parse_prompt(prompt)
    except IncompleteRequestError as error:
        return error.reply
    except NotUnderstoodError as error:
        return list_suggestions(PARSER, prompt, error, similar_name=None)


def parse_call(prompt, parser=PARSER):
    [call] = parser.parse_prompt(prompt)
    return call


@pytest.mark.parametrize(
    ("prompt", "expected_conditions"),
    [
        ("deals scoring seventy five or more", [("score", "at_least", 75)]),
        ("over 60 but under 80", [("score", "above", 60), ("score", "below", 80)]),
        ("score below 50 on team", [("team_score", "below", 50)]),
        ("raising €1-2M", [("ask", "at_least", 1e6, "EUR"), ("ask", "at_most", 2e6, "EUR")]),
        ("making more than 50k a month", [("revenue", "above", 50_000)]),
        ("under a year of runway", [("runway", "below", 12)]),
        ("growth below -5%", [("growth", "below", -5)]),
        ("not fintech or health", [("sector", ["Fintech", "Health"], True)]),
        ("Maya's Nordic deals", [("lead", ["Maya"]), ("country", ["Nordics"])]),
        ("startups that don’t have a deck", [("has_deck", False)]),
        ("new and untouched for 2 weeks", [("stage", ["new"]), ("inactive_days", "at_least", 14)]),
    ],
)
def test_conditions_are_parsed(prompt, expected_conditions):
    assert list_conditions(parse_call(prompt)) == expected_conditions


@pytest.mark.parametrize(
    ("prompt", "expected_field", "expected_start", "expected_end"),
    [
        ("applied last week", "applied", date(2026, 3, 9), date(2026, 3, 15)),
        ("applied in the last week", "applied", date(2026, 3, 12), WEDNESDAY),
        ("applied since 5 December", "applied", date(2025, 12, 5), None),
        ("applied before 2026", "applied", None, date(2025, 12, 31)),
        ("passed on Monday", "moved", date(2026, 3, 16), date(2026, 3, 16)),
        ("moved to pipeline in Q1", "moved", date(2026, 1, 1), date(2026, 3, 31)),
    ],
)
def test_periods_are_parsed(prompt, expected_field, expected_start, expected_end):
    condition = parse_call(prompt).selection.conditions[-1]

    assert condition.field == expected_field
    assert (condition.period.start, condition.period.end) == (expected_start, expected_end)


def test_weekday_of_a_meeting_is_the_coming_one():
    assert parse_call("meetings on Monday").period.start == date(2026, 3, 23)


@pytest.mark.parametrize(
    ("follow_up", "expected_conditions"),
    [
        ("only the seed ones", [("sector", ["Fintech"]), ("round", ["seed"])]),
        ("what about health?", [("sector", ["Health"])]),
        ("show seed startups", [("round", ["seed"])]),
    ],
)
def test_follow_up_narrows_varies_or_starts_anew(follow_up, expected_conditions):
    history = [CallRecord(call=parse_call("fintech startups"))]

    call = parse_call(follow_up, PromptParser(LEXICON, WEDNESDAY, history))

    assert list_conditions(call) == expected_conditions


@pytest.mark.parametrize(
    ("prompt", "expected_part"),
    [
        ("profitable fintech startups", "profitable"),
        ("deals that are new or above 80", "or"),
        ("revenue above 20%", "above 20%"),
        ("applied on 31 February", "31 February"),
        ("don't move Voltgrid to pipeline", "don't move"),
        ("show new deals and predict the winner", "predict"),
    ],
)
def test_unusable_part_is_reported(prompt, expected_part):
    with pytest.raises(NotUnderstoodError) as raised:
        PARSER.parse_prompt(prompt)

    assert f"“{expected_part}”" in quote_parts(prompt, raised.value.tokens)


@pytest.mark.parametrize(
    "prompt", ["move it to pipeline", "move Voltgrid", "delete Voltgrid", "hi"]
)
def test_incomplete_request_gets_a_reply(prompt):
    with pytest.raises(IncompleteRequestError):
        PARSER.parse_prompt(prompt)


def test_every_paraphrase_expands_to_known_words():
    tokens = [token for text, _ in list_paraphrases() for token in tokenize_text(text, LEXICON)]

    assert [token.value for token in tokens if token.kind == "unknown"] == []


def test_every_offered_example_is_understood():
    assert all(PARSER.parse_prompt(prompt) for prompt in EXAMPLE_PROMPTS)


@settings(deadline=None, derandomize=True, max_examples=300)
@given(strategies.lists(strategies.sampled_from(FRAGMENTS), min_size=1, max_size=6).map(" ".join))
def test_any_word_sequence_gets_calls_or_suggestions(prompt):
    assert parse_or_suggest(prompt)

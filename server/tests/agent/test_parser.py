"""The rule planner's grammar. `benchmarks/agent_quality` holds many more phrasings."""

from datetime import date
from uuid import uuid4

import pytest
from hypothesis import given, settings, strategies

from dealwave.agent.grammar.lexer import tokenize_text
from dealwave.agent.grammar.tokens import IncompleteRequestError, NotUnderstoodError
from dealwave.agent.parsing.parser import PromptParser
from dealwave.agent.parsing.refusals import EXAMPLE_PROMPTS, list_suggestions, quote_parts
from dealwave.agent.parsing.typos import find_intended_word
from dealwave.agent.plans.conversation import CallRecord
from dealwave.agent.vocabulary.fund_terms import FundTerms
from dealwave.agent.vocabulary.lexicon import list_entries, list_paraphrases

WEDNESDAY = date(2026, 3, 18)
LEXICON = FundTerms(["Voltgrid", "Ledgerly"], ["Maya Chen", "Jordan Lee"]).build_lexicon()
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
        ("raising over €1.1 mil", [("ask", "above", 1.1e6, "EUR")]),
        ("making more than 50k a month", [("revenue", "above", 50_000)]),
        ("under a year of runway", [("runway", "below", 12)]),
        ("growth below -5%", [("growth", "below", -5)]),
        ("not fintech or health", [("sector", ["Fintech", "Health"], True)]),
        ("Maya's Nordic deals", [("lead", ["Maya"]), ("country", ["Nordics"])]),
        ("startups that don’t have a deck", [("has_deck", False)]),
        ("new and untouched for 2 weeks", [("stage", ["new"]), ("inactive_days", "at_least", 14)]),
        ("show US deals", [("country", ["US"])]),
        ("Jordan's deals", [("lead", ["Jordan"])]),
        ("everything but fintech", [("sector", ["Fintech"], True)]),
        ("not fintech but health", [("sector", ["Health"]), ("sector", ["Fintech"], True)]),
        ("rev > 50k", [("revenue", "above", 50_000)]),
        ("why'd we pass on Voltgrid", [("stage", ["passed"]), ("name", ["Voltgrid"])]),
        ("runway < 6m", [("runway", "below", 6)]),
        (
            "team and traction over 80",
            [("team_score", "above", 80), ("traction_score", "above", 80)],
        ),
        ("passed for being off thesis", [("stage", ["passed"]), ("pass_reason", ["thesis"])]),
        ("passed for team", [("stage", ["passed"]), ("pass_reason", ["team"])]),
        ("passed because of the market", [("stage", ["passed"]), ("pass_reason", ["market"])]),
        ("startups mentioning Voltgrid", [("description", ["Voltgrid"])]),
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
        ("applied in the last 7d", "applied", date(2026, 3, 12), WEDNESDAY),
        ("applied from March to date", "applied", date(2026, 3, 1), None),
        ("applied last March", "applied", date(2025, 3, 1), date(2025, 3, 31)),
        ("in review since Monday", "moved", date(2026, 3, 16), None),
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
        ("score ≠ 70", "≠ 70"),
        ("score ~70", "~"),
        ("scores in the 80s", "80s"),
        ("team above 85 but below 80", "above 85 but below 80"),
        ("fintech -seed", "-seed"),
        ("IT companies", "IT"),
        ("deals that look like Voltgrid", "Voltgrid"),
        ("all new deals but fintech", "but fintech"),
        ("how many deals have high growth", "high growth"),
        ("best deal per sector", "best"),
        ("how much have we invested", "how much"),
        ("deals we never met", "never"),
        ("meetings without Maya", "without Maya"),
        ("meetings with Maya or Jordan Lee", "or"),
        ("open cap table requests", "cap table"),
        ("did you move Voltgrid to pipeline", "move"),
        ("pass on Voltgrid, keep Ledgerly", "keep"),
        ("pass on Voltgrid instead of Ledgerly", "instead of"),
        ("pass on Voltgrid or Ledgerly", "Ledgerly"),
        ("move fintech deals to pipeline today", "today"),
        ("pass on new deals with low revenue", "low revenue"),
        ("ask Maya for the deck", "Maya"),
        ("ask Voltgrid for a call", "call"),
    ],
)
def test_unusable_part_is_reported(prompt, expected_part):
    with pytest.raises(NotUnderstoodError) as raised:
        PARSER.parse_prompt(prompt)

    assert f"“{expected_part}”" in quote_parts(prompt, raised.value.tokens)


@pytest.mark.parametrize(
    ("prompt", "expected_arguments"),
    [
        ("Voltgrid -> pipeline", {"stage": "pipeline"}),
        ("take the lead on Voltgrid", {"lead": "me"}),
        ("get the cap table from Voltgrid", {"document_name": "Cap table"}),
        ("ask Voltgrid for their P&L", {"document_name": "P&L"}),
    ],
)
def test_changes_are_parsed(prompt, expected_arguments):
    assert parse_call(prompt).model_dump(exclude={"tool", "selection"}) == expected_arguments


def test_superlative_in_a_follow_up_changes_one_application():
    history = [CallRecord(call=parse_call("new startups"))]

    call = parse_call("take the best of them", PromptParser(LEXICON, WEDNESDAY, history))

    assert call.selection.limit == 1


def test_singular_pronoun_does_not_change_a_whole_list():
    history = [CallRecord(call=parse_call("new startups"), application_ids=[uuid4(), uuid4()])]

    with pytest.raises(IncompleteRequestError):
        PromptParser(LEXICON, WEDNESDAY, history).parse_prompt("pass on it")


@pytest.mark.parametrize(
    ("prompt", "expected_column"),
    [
        ("when did we pass on Voltgrid", "moved"),
        ("who passed on Voltgrid", "moved_by"),
        ("how long has Voltgrid been in review", "days_in_stage"),
    ],
)
def test_question_word_selects_a_column(prompt, expected_column):
    assert parse_call(prompt).columns == [expected_column]


def test_plain_request_for_chats_lists_all_of_them():
    assert parse_call("messages with Voltgrid").status == "any"


@pytest.mark.parametrize(
    ("word", "expected_word"),
    [("reveiw", "review"), ("ledgrly", "ledgerly"), ("paused", None), ("unfunded", None)],
)
def test_only_a_clear_typo_is_corrected(word, expected_word):
    assert find_intended_word(word, LEXICON) == expected_word


@pytest.mark.parametrize(
    "prompt",
    [
        "move it to pipeline",
        "move Voltgrid",
        "move Voltgrid from review",
        "delete Voltgrid",
        "hi",
        "raising under 2",
        "team of 3",
        "compare Voltgrid and the lead",
    ],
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

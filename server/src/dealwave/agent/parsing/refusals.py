"""Naming what was not understood, and offering close questions that are."""

from collections.abc import Sequence
from difflib import get_close_matches

from dealwave.agent.answers.formatting import join_words
from dealwave.agent.grammar.lexer import tokenize_text
from dealwave.agent.grammar.tokens import IncompleteRequestError, NotUnderstoodError, Token
from dealwave.agent.parsing.parser import PromptParser
from dealwave.agent.parsing.splitting import SUBJECTS, has_kind
from dealwave.agent.plans.calls import MAX_SENTENCE_LENGTH
from dealwave.agent.vocabulary.kinds import Kind
from dealwave.agent.vocabulary.words import split_words
from dealwave.core.text import truncate_text

SUGGESTION_COUNT = 3
MAX_QUOTED_PART_COUNT = 3
MAX_QUOTE_LENGTH = 80
MIN_SPELLING_SIMILARITY = 0.8
CONNECTING_KINDS = (
    Kind.FILLER,
    Kind.HAS,
    Kind.AND,
    Kind.OR,
    Kind.NOT,
    Kind.BY,
    Kind.TO,
    Kind.RELATIVE,
    Kind.QUALITY,
)
EXAMPLE_PROMPTS = (
    "Which new applications score above 75?",
    "What needs my attention?",
    "Show the top 5 startups by growth",
    "How many applications are in each stage?",
    "What is the average score by sector?",
    "Which of my deals have been inactive for 14 days?",
    "Which startups are asking for less than 1M?",
    "Which applications came in during the last 7 days?",
    "What are my next 5 meetings?",
    "Summarise the last recorded meeting",
    "Which document requests are still open?",
    "Which chats are waiting for a reply?",
    "Compare the top 3 new applications",
    "Move the best new application to in review",
)


def quote_parts(prompt: str, tokens: Sequence[Token]) -> str:
    """Quote the text of `tokens`; adjacent tokens form one part."""
    spans: list[tuple[int, int]] = []
    for token in tokens:
        is_adjacent = bool(spans) and not prompt[spans[-1][1] : token.start].strip()
        spans.append((spans.pop()[0] if is_adjacent else token.start, token.end))
    parts = [f"“{truncate_text(prompt[start:end], MAX_QUOTE_LENGTH)}”" for start, end in spans]
    return join_words(parts[:MAX_QUOTED_PART_COUNT], "or")


def describe_problem(prompt: str, error: NotUnderstoodError) -> str:
    parts = quote_parts(prompt, error.tokens)
    if error.tokens[0].kind is Kind.UNKNOWN:
        return f"I did not understand {parts}, so I have not answered."
    return f"I could not apply {parts} to this request, so I have not answered."


def correct_spelling(
    parser: PromptParser, prompt: str, tokens: Sequence[Token], similar_name: str | None
) -> list[str]:
    """Offer corrections that are too uncertain for `typos` to apply unasked."""
    known_words = [phrase[0] for phrase in parser.lexicon if len(phrase) == 1]
    unknown_tokens = [token for token in tokens if token.kind is Kind.UNKNOWN]
    corrected = prompt
    for token in reversed(unknown_tokens):
        words = [
            next(
                iter(get_close_matches(word.text, known_words, 1, MIN_SPELLING_SIMILARITY)),
                word.text,
            )
            for word in split_words(token.value)
        ]
        corrected = f"{corrected[: token.start]}{' '.join(words)}{corrected[token.end :]}"
    if similar_name is None:
        return [corrected]
    return [f"{prompt[: tokens[0].start]}{similar_name}{prompt[tokens[0].end :]}", corrected]


def rephrase_without(parser: PromptParser, prompt: str, tokens: Sequence[Token]) -> list[str]:
    """Offer a text search for an unknown word, and the request without the part in question."""
    start, end = tokens[0].start, tokens[-1].end
    all_tokens = tokenize_text(prompt, parser.lexicon)
    leading_tokens = [token for token in all_tokens if token.end <= start]
    if has_kind(leading_tokens, SUBJECTS):
        words = [token for token in leading_tokens if token.kind not in CONNECTING_KINDS]
        remainder = prompt[: words[-1].end]
    elif has_kind(all_tokens, SUBJECTS):
        remainder = " ".join(f"{prompt[:start]} {prompt[end:]}".split()).rstrip("?.!")
    else:
        return []
    is_keyword = tokens[0].kind is Kind.UNKNOWN and not has_kind(leading_tokens, SUBJECTS)
    if is_keyword and len(tokens) == 1 and has_kind(all_tokens, [Kind.APPLICATIONS]):
        return [f"{remainder} mentioning “{tokens[0].value}”", remainder]
    return [remainder]


def is_understood(parser: PromptParser, prompt: str) -> bool:
    try:
        parser.parse_prompt(prompt)
    except (NotUnderstoodError, IncompleteRequestError):
        return False
    return len(prompt) <= MAX_SENTENCE_LENGTH


def list_close_examples(parser: PromptParser, prompt: str) -> list[str]:
    def collect_kinds(text: str) -> set[Kind]:
        kinds = {token.kind for token in tokenize_text(text, parser.lexicon)}
        return kinds.difference(CONNECTING_KINDS, [Kind.WHICH, Kind.OPENER])

    prompt_kinds = collect_kinds(prompt)
    ranked = sorted(EXAMPLE_PROMPTS, key=lambda text: -len(collect_kinds(text) & prompt_kinds))
    return ranked[:SUGGESTION_COUNT]


def list_suggestions(
    parser: PromptParser, prompt: str, error: NotUnderstoodError, similar_name: str | None
) -> list[str]:
    rephrasings = []
    if len(prompt) <= MAX_SENTENCE_LENGTH:
        rephrasings += correct_spelling(parser, prompt, error.tokens, similar_name)
        rephrasings += rephrase_without(parser, prompt, error.tokens)
    understood = [text for text in rephrasings if " " in text and is_understood(parser, text)]
    suggestions: dict[str, str] = {}
    for text in (*understood, *list_close_examples(parser, prompt)):
        suggestions.setdefault(text.casefold(), text)
    return list(suggestions.values())[:SUGGESTION_COUNT]

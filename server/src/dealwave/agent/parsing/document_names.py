"""The free text in "request <document> from Acme" and "ask Acme for <document>"."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import dropwhile, pairwise

from dealwave.agent.grammar.tokens import Token, refuse_tokens
from dealwave.agent.parsing.splitting import find_first_word, split_segments
from dealwave.agent.plans.fields import FlagField, NumberField
from dealwave.agent.vocabulary.kinds import Kind

RECIPIENT_KINDS = (Kind.NAME, Kind.REFERENCE, Kind.VALUE, Kind.MEMBER)
PADDING_KINDS = (Kind.FILLER, Kind.REFERENCE, Kind.AND)
REQUESTABLE_DOCUMENTS = (
    NumberField.DECK_SCORE,
    FlagField.HAS_CAP_TABLE,
    FlagField.HAS_FINANCIAL_MODEL,
)
MEETING_NOUNS = ("meeting", "call")
# A deadline ends the name. Its tokens stay in the clause, where they are reported.
DEADLINE_KINDS = (Kind.BY, Kind.BOUNDARY, Kind.WITHIN, Kind.DAY_OFFSET, Kind.WEEKDAY)


def find_filler_index(tokens: Sequence[Token], word: str) -> int | None:
    matches = (index for index, token in enumerate(tokens) if token.value == word)
    return next(matches, None)


def mark_request_verbs(prompt: str, tokens: Sequence[Token]) -> list[Token]:
    """Tell the verb in "ask Acme for" and "ask for ... from" from a startup's ask."""
    verbs = [
        token
        for token, next_token in pairwise(tokens)
        if token.value is NumberField.ASK
        and prompt[token.start : token.end].lower() == "ask"
        and (
            next_token.kind in RECIPIENT_KINDS
            or (token is find_first_word(tokens) and find_filler_index(tokens, "from"))
        )
    ]
    return [replace(token, kind=Kind.REQUEST) if token in verbs else token for token in tokens]


def mark_fetch_verb(tokens: Sequence[Token]) -> list[Token]:
    """Read "get the cap table from Acme" as a request, and not as a filter on Acme."""
    words = [token for token in tokens if token.kind is not Kind.FILLER or token.value == "from"]
    match words:
        case [Token(value=document), Token(value="from"), Token(Kind.NAME)]:
            if tokens[0].value == "get" and document in REQUESTABLE_DOCUMENTS:
                return [replace(tokens[0], kind=Kind.REQUEST, value="request"), *tokens[1:]]
    return list(tokens)


def strip_padding(tokens: Sequence[Token]) -> list[Token]:
    trailing_removed = list(dropwhile(lambda token: token.kind in PADDING_KINDS, reversed(tokens)))
    return list(dropwhile(lambda token: token.kind in PADDING_KINDS, reversed(trailing_removed)))


def build_name_tokens(prompt: str, tokens: Sequence[Token]) -> list[Token]:
    name_tokens = []
    # "P&L" is one document.
    joined_tokens = [token for token in tokens if token.value != "&"]
    for words in filter(None, map(strip_padding, split_segments(joined_tokens))):
        if words[-1].value in MEETING_NOUNS:
            refuse_tokens(words)
        start, end = words[0].start, words[-1].end
        text = prompt[start:end].strip('"“”')
        name_tokens.append(Token(Kind.DOCUMENT_NAME, text[:1].upper() + text[1:], start, end))
    return name_tokens


def extract_document_names(prompt: str, tokens: Sequence[Token], verb: Token) -> list[Token]:
    start = tokens.index(verb) + 1
    end = find_filler_index(tokens, "from")
    for_index = find_filler_index(tokens, "for")
    has_recipient_first = any(token.kind in RECIPIENT_KINDS for token in tokens[start:for_index])
    if for_index is not None and verb.value != "request" and has_recipient_first:
        start = for_index + 1
        deadlines = (i for i in range(start, len(tokens)) if tokens[i].kind in DEADLINE_KINDS)
        end = next(deadlines, len(tokens))
    end = end or for_index or len(tokens)
    return [
        *tokens[:start],
        *build_name_tokens(prompt, tokens[start:end]),
        *tokens[max(start, end) :],
    ]

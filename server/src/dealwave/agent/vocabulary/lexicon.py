"""The lookup table from phrases to their meaning."""

from collections.abc import Callable, Iterable, Iterator, Mapping
from functools import cache
from typing import Any

from babel.dates import get_day_names, get_month_names

from dealwave.agent.plans.calls import Statistic
from dealwave.agent.plans.fields import DateField, FlagField, NumberField, TextField
from dealwave.agent.plans.regions import CODES_BY_REGION
from dealwave.agent.plans.selection import CURRENT_USER, Comparison, Order, TextCondition
from dealwave.agent.vocabulary.kinds import Kind
from dealwave.agent.vocabulary.words import Phrase, build_phrase, read_table, split_phrases
from dealwave.core.schemas import COUNTRY_NAMES
from dealwave.scoring.facts import COMMON_SECTORS

# A kind with its value, whose type depends on the kind.
Symbol = tuple[Kind, Any]
# A string is a paraphrase, which is looked up in turn.
Lexicon = Mapping[Phrase, Symbol | str]
Entry = tuple[str, Symbol]

SEPARATORS = ",;.?!\n"
DASHES = "-–−"
FIRST_PERSON_PHRASES = ("i", "i'm", "me", "my", "mine", "myself", "my own")


def parse_order(key: str) -> Order:
    return Order(field=key.removeprefix("-"), is_descending=key.startswith("-"))


KEY_PARSERS: dict[Kind, Callable[[str], object]] = {
    Kind.FIELD: NumberField,
    Kind.TEXT_FIELD: TextField,
    Kind.DATE_FIELD: DateField,
    Kind.FLAG: FlagField,
    Kind.COMPARISON: Comparison,
    Kind.STATISTIC: Statistic,
    Kind.DIRECTION: parse_order,
    Kind.MOST: parse_order,
    Kind.ORDER: parse_order,
    Kind.DAY_OFFSET: int,
    Kind.QUARTER: int,
    Kind.POSITION: int,
}


def build_value_symbol(field: TextField, *values: str, kind: Kind = Kind.VALUE) -> Symbol:
    return kind, TextCondition(field=field, values=list(values))


def iterate_generated_entries() -> Iterator[Entry]:
    for code, name in (COUNTRY_NAMES | {region: region for region in CODES_BY_REGION}).items():
        yield name, build_value_symbol(TextField.COUNTRY, code)
    for sector in COMMON_SECTORS:
        yield sector, build_value_symbol(TextField.SECTOR, sector)
    for phrase in FIRST_PERSON_PHRASES:
        yield phrase, build_value_symbol(TextField.LEAD, CURRENT_USER, kind=Kind.MEMBER)
    for width in ("wide", "abbreviated"):
        for number, name in get_month_names(width, locale="en").items():
            yield name, (Kind.MONTH, number)
        for number, name in get_day_names(width, locale="en").items():
            yield name, (Kind.WEEKDAY, number)


def iterate_declared_entries() -> Iterator[Entry]:
    for kind, text in read_table("words").items():
        yield from ((phrase, (Kind(kind), phrase)) for phrase in split_phrases(text))
    for kind, text_by_key in read_table("fields").items():
        for key, text in text_by_key.items():
            symbol = Kind(kind), KEY_PARSERS.get(Kind(kind), str)(key)
            yield from ((phrase, symbol) for phrase in split_phrases(text))
    for field, text_by_key in read_table("values").items():
        for key, text in text_by_key.items():
            symbol = build_value_symbol(TextField(field), *key.split("+"))
            yield from ((phrase, symbol) for phrase in split_phrases(text))


@cache
def list_entries() -> list[Entry]:
    return [*iterate_generated_entries(), *iterate_declared_entries()]


def list_paraphrases() -> list[tuple[str, str]]:
    return [
        (phrase, meaning)
        for meaning, text in read_table("paraphrases").items()
        for phrase in split_phrases(text)
    ]


def index_entries(entries: Iterable[tuple[str, Symbol | str]]) -> dict[Phrase, Symbol | str]:
    """People often leave out apostrophes, so each phrase is indexed in both spellings."""
    return {
        build_phrase(spelling): meaning
        for text, meaning in entries
        for spelling in (text, text.replace("'", ""))
    }


@cache
def load_literal_lexicon() -> Lexicon:
    """The phrases in which paraphrases are written, so that none can expand into itself."""
    return index_entries(list_entries())


@cache
def load_base_lexicon() -> dict[Phrase, Symbol | str]:
    lexicon = index_entries([*list_entries(), *list_paraphrases()])
    lexicon |= {(separator,): (Kind.AND, separator) for separator in SEPARATORS}
    return lexicon | {(dash,): (Kind.DASH, dash) for dash in DASHES}

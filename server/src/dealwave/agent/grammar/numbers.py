"""Numbers in digits ("€1.5M") and, for voice prompts, in words ("seventy five")."""

from collections.abc import Sequence
from dataclasses import dataclass

from dealwave.core.amount_parsing import CURRENCY_BY_WORD, MULTIPLIER_BY_WORD, parse_amount

SMALL_NUMBER_WORDS = (
    "zero", "one", "two", "three", "four", "five", "six", "seven", "eight", "nine", "ten",
    "eleven", "twelve", "thirteen", "fourteen", "fifteen", "sixteen", "seventeen", "eighteen",
    "nineteen",
)  # fmt: skip
TENS_WORDS = ("twenty", "thirty", "forty", "fifty", "sixty", "seventy", "eighty", "ninety")
MAX_NUMBER_WORD_COUNT = 7


@dataclass(frozen=True)
class Quantity:
    """`unit` is "percent" or a calendar unit. `multiplier` is already included in `value`."""

    value: float
    multiplier: int = 1
    currency: str | None = None
    unit: str | None = None

    @property
    def is_plain_integer(self) -> bool:
        return self == Quantity(int(self.value))


def spell_number(number: int, hundreds_joiner: str = " ") -> str:
    """Spell a `number` below 1,000."""
    if number < len(SMALL_NUMBER_WORDS):
        return SMALL_NUMBER_WORDS[number]
    if number < 100:
        leading_words, joiner, remainder = TENS_WORDS[number // 10 - 2], " ", number % 10
    else:
        leading_words = f"{SMALL_NUMBER_WORDS[number // 100]} hundred"
        joiner, remainder = hundreds_joiner, number % 100
    return f"{leading_words}{joiner}{spell_number(remainder)}" if remainder else leading_words


VALUE_BY_SPELLING: dict[str, float] = {
    **{spell_number(number, joiner): number for number in range(1000) for joiner in (" ", " and ")},
    **{
        f"{spell_number(tenths // 10)} point {spell_number(tenths % 10)}": tenths / 10
        for tenths in range(200)
    },
    **{f"{spell_number(number)} and a half": number + 0.5 for number in range(20)},
    "a hundred": 100,
}
# These are numbers only before a multiplier, as in "half a million".
VALUE_BY_ARTICLE = {"a": 1, "half a": 0.5}


def parse_spelled_quantity(words: Sequence[str]) -> Quantity | None:
    number_words = list(words)
    currency = CURRENCY_BY_WORD[number_words.pop()] if words[-1] in CURRENCY_BY_WORD else None
    has_multiplier = bool(number_words) and number_words[-1] in MULTIPLIER_BY_WORD
    multiplier = MULTIPLIER_BY_WORD[number_words.pop()] if has_multiplier else 1
    spelling = " ".join(number_words)
    value = VALUE_BY_SPELLING.get(spelling)
    if has_multiplier:
        value = VALUE_BY_ARTICLE.get(spelling, value)
    return None if value is None else Quantity(value * multiplier, multiplier, currency)


def is_amount_word(word: str) -> bool:
    return word[-1:].isdigit() or word in MULTIPLIER_BY_WORD or word in CURRENCY_BY_WORD


def parse_quantity(words: Sequence[str]) -> Quantity | None:
    """Return None unless all of `words` together are one number."""
    if not all(map(is_amount_word, words)) or words[0] in MULTIPLIER_BY_WORD:
        return parse_spelled_quantity(words)
    try:
        amount = parse_amount(" ".join(words))
    except ValueError:
        return None
    multiplier = max(MULTIPLIER_BY_WORD.get(word, 1) for word in words)
    return Quantity(float(amount.value), multiplier, amount.currency)

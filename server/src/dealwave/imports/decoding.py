"""Finding the text of a CSV file, whose bytes name their encoding only if it is Unicode."""

import codecs
import re
from contextlib import suppress
from dataclasses import dataclass

from dealwave.core.schemas import Schema
from dealwave.imports.code_pages import RARE_WESTERN_SPELLING, CodePage, is_plausible_word
from dealwave.imports.errors import SpreadsheetError

# UTF-32 comes first, because its little-endian mark begins with that of UTF-16.
CODEC_BY_BYTE_ORDER_MARK = {
    codecs.BOM_UTF32_LE: "utf-32",
    codecs.BOM_UTF32_BE: "utf-32",
    codecs.BOM_UTF16_LE: "utf-16",
    codecs.BOM_UTF16_BE: "utf-16",
    codecs.BOM_UTF8: "utf-8-sig",
}
INNER_LINE_BREAK = re.compile(r"[\r\n][^\r\n\x00]")
# No code page uses the excluded bytes as the second half of a character.
WORD_BYTES = re.compile(rb"[^\x00-\x26\x28-\x2d\x2f\x3a-\x3f]+")
SCORED_WORD_COUNT = 2000
MAX_FALLBACK_CHOICE_COUNT = 4
EXAMPLE_COUNT = 3
MAX_EXAMPLE_LENGTH = 24


class EncodingChoice(Schema):
    """`examples` are words of the file that the choices decode differently."""

    encoding: CodePage
    examples: list[str]


@dataclass(frozen=True)
class Reading:
    code_page: CodePage
    words: tuple[str, ...]
    implausible_count: int


def decode_unicode(content: bytes) -> str | None:
    """Return None for text in a code page."""
    for mark, codec in CODEC_BY_BYTE_ORDER_MARK.items():
        if content.startswith(mark):
            return content.decode(codec)
    for codec in ("utf-16-le", "utf-16-be"):
        with suppress(UnicodeDecodeError):
            if INNER_LINE_BREAK.search(text := content.decode(codec)):
                return text
    with suppress(UnicodeDecodeError):
        return content.decode("utf-8")
    return None


def rank_reading(reading: Reading) -> tuple[int, bool]:
    return reading.implausible_count, any(map(RARE_WESTERN_SPELLING.search, reading.words))


def list_readings(content: bytes) -> list[Reading]:
    """Decode the non-ASCII words with each code page; return the distinct results, best first."""
    matches = (match[0] for match in WORD_BYTES.finditer(content))
    encoded_words = dict.fromkeys(word for word in matches if not word.isascii())
    readings = []
    for code_page in CodePage:
        with suppress(UnicodeDecodeError):
            words = tuple(word.decode(code_page) for word in encoded_words)
            count = sum(
                not is_plausible_word(word, code_page) for word in words[:SCORED_WORD_COUNT]
            )
            readings.append(Reading(code_page, words, count))
    reading_by_words: dict[tuple[str, ...], Reading] = {}
    for reading in sorted(readings, key=rank_reading):
        reading_by_words.setdefault(reading.words, reading)
    return list(reading_by_words.values())


def select_plausible_readings(readings: list[Reading]) -> list[Reading]:
    best = readings[0]
    if best.implausible_count > len(best.words[:SCORED_WORD_COUNT]) / 2:
        return readings[:MAX_FALLBACK_CHOICE_COUNT]
    # Most files are Western, so one unusual word does not rule that code page out.
    return [
        reading
        for reading in readings
        if reading.implausible_count - (reading.code_page is CodePage.WESTERN)
        <= best.implausible_count
    ]


def list_encoding_choices(content: bytes) -> list[EncodingChoice]:
    """Return one choice, or several when the bytes do not decide between them."""
    if b"\x00" in content:
        raise SpreadsheetError("the file is neither CSV text nor an XLSX workbook")
    readings = select_plausible_readings(list_readings(content))
    spellings_per_word = zip(*(reading.words for reading in readings), strict=True)
    differing_spellings = [spellings for spellings in spellings_per_word if len(set(spellings)) > 1]
    differing_spellings.sort(key=lambda spellings: len(set(spellings)), reverse=True)
    return [
        EncodingChoice(
            encoding=reading.code_page,
            examples=[
                spellings[index][:MAX_EXAMPLE_LENGTH]
                for spellings in differing_spellings[:EXAMPLE_COUNT]
            ],
        )
        for index, reading in enumerate(readings)
    ]


def decode_content(content: bytes, encoding: CodePage | None) -> tuple[str, list[EncodingChoice]]:
    """Return the text and, if its encoding is ambiguous, the choices. The first is the default."""
    try:
        if (text := decode_unicode(content)) is not None:
            return text, []
        choices = list_encoding_choices(content)
        return content.decode(encoding or choices[0].encoding), choices if len(choices) > 1 else []
    except UnicodeDecodeError as error:
        raise SpreadsheetError(
            f"the byte at offset {error.start} is not valid in {encoding or error.encoding}"
        ) from error

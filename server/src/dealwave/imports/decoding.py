"""The text of a CSV file, and the question to ask when its encoding is not certain."""

import codecs
import re
from contextlib import suppress
from heapq import nlargest

import chardet

from dealwave.core.schemas import Schema
from dealwave.imports.code_pages import CodePage
from dealwave.imports.errors import SpreadsheetError

UNICODE_ENCODINGS = ["utf-8", "utf-8-sig", "utf-16", "utf-16-le", "utf-16-be", "utf-32"]
# No code page uses the excluded bytes as the second half of a character.
WORD_BYTES = re.compile(rb"[^\x00-\x26\x28-\x2d\x2f\x3a-\x3f]+")
MIN_WESTERN_CONFIDENCE_RATIO = 3
EXAMPLE_COUNT = 3
MAX_EXAMPLE_LENGTH = 24


class EncodingChoice(Schema):
    """`examples` are words of the file that the choices decode differently."""

    encoding: CodePage
    examples: list[str]


def rate_code_pages(sample: bytes) -> dict[CodePage, float]:
    """Return chardet's confidence for the first code page of each distinct reading of `sample`."""
    guesses = chardet.detect_all(
        sample, ignore_threshold=True, include_encodings=[*CodePage, "utf-8"], compat_names=False
    )
    confidence_by_codec = {guess["encoding"]: guess["confidence"] for guess in guesses}
    code_page_by_text_hash: dict[int, CodePage] = {}
    confidences: dict[CodePage, float] = {}
    for code_page in CodePage:
        with suppress(UnicodeDecodeError):
            first = code_page_by_text_hash.setdefault(hash(sample.decode(code_page)), code_page)
            confidence = confidence_by_codec.get(codecs.lookup(code_page).name, 0)
            confidences[first] = max(confidence, confidences.get(first, 0))
    return confidences


def select_code_pages(sample: bytes) -> list[CodePage]:
    """Only Windows-1252, the most common, is ever assumed: other guesses are wrong too often."""
    confidences = rate_code_pages(sample)
    western_confidence = confidences.pop(CodePage.WESTERN, None)
    others = sorted(confidences, key=lambda code_page: -confidences[code_page])
    if western_confidence is None:
        return others
    if western_confidence > MIN_WESTERN_CONFIDENCE_RATIO * max(confidences.values(), default=0):
        return [CodePage.WESTERN]
    return [CodePage.WESTERN, *others]


def list_encoding_choices(content: bytes) -> list[EncodingChoice]:
    if b"\x00" in content:
        raise SpreadsheetError("the file is neither CSV text nor an XLSX workbook")
    # The ASCII majority of a spreadsheet would outweigh the few words that show its encoding.
    all_words = (match[0] for match in WORD_BYTES.finditer(content))
    words = dict.fromkeys(word for word in all_words if not word.isascii())
    code_pages = select_code_pages(b" %s " % b" ".join(words))

    def count_spellings(word: bytes) -> int:
        return len({word.decode(code_page) for code_page in code_pages})

    examples = nlargest(EXAMPLE_COUNT, words, key=count_spellings)
    return [
        EncodingChoice(
            encoding=code_page,
            examples=[word.decode(code_page)[:MAX_EXAMPLE_LENGTH] for word in examples],
        )
        for code_page in code_pages
    ]


def decode_content(content: bytes, encoding: CodePage | None) -> tuple[str, list[EncodingChoice]]:
    """Return the text and, if its encoding is ambiguous, the choices. The first is the default."""
    guess = chardet.detect(content, include_encodings=UNICODE_ENCODINGS, no_match_encoding="utf-8")
    with suppress(UnicodeDecodeError):
        return content.decode(guess["encoding"] or "utf-8"), []
    choices = list_encoding_choices(content)
    try:
        return content.decode(encoding or choices[0].encoding), choices if len(choices) > 1 else []
    except UnicodeDecodeError as error:
        message = f"the byte at offset {error.start} is not valid in {encoding}"
        raise SpreadsheetError(message) from error

"""The legacy encodings of CSV files, and whether a word decoded with one is plausible."""

import re
from contextlib import suppress
from enum import StrEnum
from functools import cache
from itertools import pairwise


class CodePage(StrEnum):
    """Python codec names, in the order in which equally plausible readings are offered."""

    WESTERN = "windows-1252"
    CENTRAL_EUROPEAN = "windows-1250"
    TURKISH = "windows-1254"
    MAC_ROMAN = "mac-roman"
    HEBREW = "windows-1255"
    CYRILLIC = "windows-1251"
    GREEK = "windows-1253"
    BALTIC = "windows-1257"
    ARABIC = "windows-1256"
    DOS_WESTERN = "cp850"
    JAPANESE = "cp932"
    KOREAN = "cp949"
    SIMPLIFIED_CHINESE = "gb18030"
    TRADITIONAL_CHINESE = "cp950"


# The non-ASCII letters of one language each, as the contents of a character class.
WESTERN_ALPHABETS = (
    "àâæçéèêëîïôœùûüÿ", "áéíñóúü", "áàâãçéêíóôõúü", "àçéèíìïóòúùü", "äöüßé", "æøåäöé",
    "áæðéíóöúýþ", "äöõüšž",
)  # fmt: skip
ALPHABETS = {
    CodePage.WESTERN: WESTERN_ALPHABETS,
    CodePage.MAC_ROMAN: WESTERN_ALPHABETS,
    CodePage.DOS_WESTERN: WESTERN_ALPHABETS,
    CodePage.CENTRAL_EUROPEAN: (
        "ąćęłńóśźż", "áäčďéěíĺľňóôŕřšťúůýž", "áéíóöőúüű", "ăâîşţ", "čćđšž",
        *WESTERN_ALPHABETS,
    ),
    CodePage.TURKISH: ("âçğıİîöşûü", *WESTERN_ALPHABETS),
    CodePage.BALTIC: ("ąčęėįšųūž", "āčēģīķļņšūž", *WESTERN_ALPHABETS),
    CodePage.CYRILLIC: ("а-яёґєіїў", "а-шђјљњћџѓќѕ"),
    CodePage.GREEK: ("ΐά-ώ",),
    CodePage.HEBREW: ("א-ת",),
    CodePage.ARABIC: ("ء-\u0652پچژکگ",),
}  # fmt: skip
# A codec, and its range of two-byte codes that holds the characters in everyday use.
COMMON_CODE_RANGES = {
    CodePage.JAPANESE: ("cp932", range(0x8140, 0x9873)),
    CodePage.KOREAN: ("euc_kr", range(0xB0A1, 0xC8FF)),
    CodePage.SIMPLIFIED_CHINESE: ("gb2312", range(0xB0A1, 0xF7FF)),
    CodePage.TRADITIONAL_CHINESE: ("big5", range(0xA440, 0xC67F)),
}

LETTER = r"[^\W\d_ªºµ¹²³¼½¾]"
ACCENTED_LETTER = "[À-ÖØ-öø-ž]"
NON_LATIN_LETTER = "[\u0370-\u06ff]"
EAST_ASIAN_LETTER = "[\u3040-\ud7af]"
SYMBOL = rf"(?!{LETTER})[^\x00-\x7f\u3000-\u303f\u30fb\uff01-\uff5e،؛؟־׳״\u200e\u200f]"
INNER_SYMBOL = "[’´–—…•\xa0\xad]"
OUTER_SYMBOL = "[’´–—…•\xa0\xad‘“”„«»¿¡€£¥₪®™©°ªºµ²³×№]"
ONE_LETTER_WORD = "(?i:[àáåéèíøöįавиійкосуяηήοא-תو])"
DECODING_ARTIFACT = re.compile(
    "|".join(
        [
            "[\x80-\x9f\u2200-\u25ca\ue000-\uf8ff\uff61-\uff65]",  # "10◊"
            rf"(?<={LETTER})(?!{INNER_SYMBOL}){SYMBOL}{LETTER}",  # "Wroc³aw"
            rf"(?<={LETTER})(?!{OUTER_SYMBOL}){SYMBOL}",  # "Bogot·"
            rf"(?!{OUTER_SYMBOL}){SYMBOL}{LETTER}",  # "¯abka"
            rf"^(?:{ACCENTED_LETTER}|{SYMBOL}){{3,}}\W*$",  # "âåòåð"
            rf"[A-Za-z]{NON_LATIN_LETTER}|{NON_LATIN_LETTER}[A-Za-z]",  # "Mьller"
            rf"[a-z]{EAST_ASIAN_LETTER}|{EAST_ASIAN_LETTER}[a-z]",  # "India痴"
            rf"(?<!{LETTER})(?!{ONE_LETTER_WORD})(?:{ACCENTED_LETTER}|{NON_LATIN_LETTER})"
            rf"(?!{LETTER}|[.’'])",  # "Ä500"
            rf"[ςךםןףץ]{LETTER}",  # A final form inside a word.
            "ăo|ń[aeiou]",  # "Săo" and "Espańa": Romanian and Polish have no such pairs.
        ]
    )
)
# Plausible, but more often the Western reading of another Latin code page: "Yýlmaz", "Petroviæ".
RARE_WESTERN_SPELLING = re.compile(r"(?i:[ðýþ]|[ìòù]\w|iæ\b)|È[a-z]")
NON_ASCII_LETTERS = re.compile(rf"(?![A-Za-z]){LETTER}")


def decode_code_range(codec: str, codes: range) -> str:
    characters = []
    for code in codes:
        with suppress(UnicodeDecodeError):
            characters.append(code.to_bytes(2).decode(codec))
    return "".join(characters)


@cache
def compile_alphabets(code_page: CodePage) -> re.Pattern[str]:
    """The pattern matches non-ASCII letters that all belong to one language."""
    alphabets = ALPHABETS.get(code_page) or [decode_code_range(*COMMON_CODE_RANGES[code_page])]
    return re.compile("|".join(f"[{alphabet}]*" for alphabet in alphabets), re.IGNORECASE)


def has_misplaced_capital(word: str) -> bool:
    """True for "CafÈ" and "MÅller"."""
    return any(character.islower() and character != "ß" for character in word) and any(
        previous.isalpha() and character.isupper() and not character.isascii()
        for previous, character in pairwise(word)
    )


def is_plausible_word(word: str, code_page: CodePage) -> bool:
    letters = "".join(NON_ASCII_LETTERS.findall(word))
    return (
        compile_alphabets(code_page).fullmatch(letters) is not None
        and not DECODING_ARTIFACT.search(word)
        and not has_misplaced_capital(word)
    )

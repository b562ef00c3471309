"""Glyph coverage, line breaking and text masks for the bundled Inter font."""

import re
import unicodedata
from bisect import bisect_left
from dataclasses import dataclass
from functools import cache, lru_cache
from importlib.resources import files
from typing import Literal

from PIL import Image, ImageDraw
from PIL.ImageFont import FreeTypeFont

FontWeight = Literal["Medium", "SemiBold", "Bold"]

UNASSIGNED_CHARACTER = "\U0010ffff"
# What remains of "for farms 🌾." once the emoji is dropped.
SPACE_BEFORE_PUNCTUATION = re.compile(r" (?=[,.](?!\S))")
COVERAGE_FONT_SIZE_PX = 24
FONT_SIZE_STEP_PX = 2
# A mask is taller than its line, to hold the accents of capitals and the descenders.
MASK_HEIGHT_EM = 1.3
BASELINE_EM = 1.02


@dataclass(frozen=True)
class TextStyle:
    weight: FontWeight
    max_size_px: int
    min_size_px: int
    max_height_px: int
    line_height_em: float = 1.2


@cache
def load_font(weight: FontWeight, size_px: int) -> FreeTypeFont:
    return FreeTypeFont(str(files("dealwave") / f"static/fonts/Inter-{weight}.otf"), size_px)


def draw_text_mask(text: str, font: FreeTypeFont) -> Image.Image:
    width_px = max(font.getlength(text), font.getbbox(text)[2])
    mask = Image.new("L", (round(width_px), round(font.size * MASK_HEIGHT_EM)))
    ImageDraw.Draw(mask).text((0, round(font.size * BASELINE_EM)), text, "white", font, "ls")
    return mask


@lru_cache(maxsize=4096)
def has_glyph(character: str) -> bool:
    font = load_font("Bold", COVERAGE_FONT_SIZE_PX)
    return draw_text_mask(character, font) != draw_text_mask(UNASSIGNED_CHARACTER, font)


def has_unsupported_letters(text: str) -> bool:
    """True when the font lacks a letter, digit or currency sign of `text`."""
    return any(
        not has_glyph(character)
        for character in unicodedata.normalize("NFC", text)
        if character.isalnum() or unicodedata.category(character) == "Sc"
    )


def clean_text(text: str | None) -> str | None:
    """Return `text` on one line, without symbols that the font lacks, such as emoji.

    Return None when no word remains, or when dropping a character would change the meaning.
    """
    characters = unicodedata.normalize("NFC", text or "")
    if not any(map(str.isalnum, characters)) or has_unsupported_letters(characters):
        return None
    drawable_text = "".join(item for item in characters if item.isspace() or has_glyph(item))
    return SPACE_BEFORE_PUNCTUATION.sub("", " ".join(drawable_text.split()))


def wrap_words(text: str, font: FreeTypeFont, width_px: float) -> list[str]:
    lines: list[str] = []
    for word in text.split(" "):
        if lines and font.getlength(f"{lines[-1]} {word}") <= width_px:
            lines[-1] += f" {word}"
        else:
            lines.append(word)
    return lines


def balance_lines(text: str, font: FreeTypeFont, width_px: int) -> list[str]:
    """Wrap at the narrowest width that adds no line, so that no word is left alone at the end."""
    line_count = len(wrap_words(text, font, width_px))
    narrowest_width_px = bisect_left(
        range(width_px), True, key=lambda width: len(wrap_words(text, font, width)) <= line_count
    )
    return wrap_words(text, font, narrowest_width_px)


def truncate_line(line: str, font: FreeTypeFont, width_px: int) -> str:
    while font.getlength(line) > width_px:
        line = line.removesuffix("…")[:-1].rstrip() + "…"
    return line


def fit_text(text: str, style: TextStyle, width_px: int) -> tuple[FreeTypeFont, list[str]]:
    """Wrap `text` at the largest size that fits; at the smallest size, truncate it."""
    for size_px in range(style.max_size_px, style.min_size_px - 1, -FONT_SIZE_STEP_PX):
        font = load_font(style.weight, size_px)
        lines = wrap_words(text, font, width_px)
        max_line_count = max(1, int(style.max_height_px / (size_px * style.line_height_em)))
        if len(lines) <= max_line_count and max(map(font.getlength, lines)) <= width_px:
            return font, balance_lines(text, font, width_px)
    last_index = min(len(lines), max_line_count) - 1
    lines[last_index:] = [" ".join(lines[last_index:])]
    return font, [truncate_line(line, font, width_px) for line in lines]

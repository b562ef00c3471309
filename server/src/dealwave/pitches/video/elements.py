"""The animated parts of a scene. Each draws its own entrance."""

import re
from dataclasses import dataclass
from typing import Protocol

from PIL import Image
from PIL.ImageFont import FreeTypeFont

from dealwave.pitches.video.palette import WHITE, Color
from dealwave.pitches.video.shapes import draw_rounded_mask, paint_mask
from dealwave.pitches.video.typography import draw_text_mask

REVEAL_DURATION_SEC = 0.6
COUNT_DURATION_SEC = 1.1
GROW_DURATION_SEC = 1.1
INITIAL_SCALE = 0.55
OVERSHOOT = 1.7
TRACK_OPACITY = 0.18
NUMBER = re.compile(r"\d+(?:,\d{3})*(?:\.(?P<fraction>\d+))?")


@dataclass(frozen=True)
class DrawState:
    """`elapsed_sec` counts from the element's entrance; `opacity` is that of its scene."""

    left_px: float
    top_px: float
    elapsed_sec: float
    opacity: float


class Element(Protocol):
    def draw_on(self, frame: Image.Image, state: DrawState) -> None: ...


def ease_out(progress: float) -> float:
    return 1 - (1 - min(progress, 1)) ** 4


def ease_out_back(progress: float) -> float:
    remaining = 1 - min(progress, 1)
    return 1 - (OVERSHOOT + 1) * remaining**3 + OVERSHOOT * remaining**2


def scale_number(text: str, factor: float) -> str:
    """Multiply the number in `text`, keeping its format. Text such as "24/7" stays as it is."""
    matches = list(NUMBER.finditer(text))
    if len(matches) != 1 or factor >= 1:
        return text
    [match] = matches
    value = float(match[0].replace(",", "")) * factor
    grouping = "," if "," in match[0] else ""
    return text.replace(match[0], f"{value:{grouping}.{len(match['fraction'] or '')}f}")


@dataclass(frozen=True)
class TextLine:
    """Slides up from behind its own bottom edge."""

    mask: Image.Image
    color: Color

    def draw_on(self, frame: Image.Image, state: DrawState) -> None:
        progress = ease_out(state.elapsed_sec / REVEAL_DURATION_SEC)
        visible_height_px = round(self.mask.height * progress)
        visible_mask = self.mask.crop((0, 0, self.mask.width, visible_height_px))
        position_px = (state.left_px, state.top_px + self.mask.height - visible_height_px)
        paint_mask(frame, self.color, visible_mask, position_px, state.opacity * progress)


@dataclass(frozen=True)
class CountingNumber:
    text: str
    font: FreeTypeFont

    def draw_on(self, frame: Image.Image, state: DrawState) -> None:
        text = scale_number(self.text, ease_out(state.elapsed_sec / COUNT_DURATION_SEC))
        TextLine(draw_text_mask(text, self.font), WHITE).draw_on(frame, state)


@dataclass(frozen=True)
class Sprite:
    """An RGBA image that scales up from its centre with a slight overshoot."""

    image: Image.Image

    def draw_on(self, frame: Image.Image, state: DrawState) -> None:
        progress = state.elapsed_sec / REVEAL_DURATION_SEC
        scale = INITIAL_SCALE + (1 - INITIAL_SCALE) * ease_out_back(progress)
        width_px, height_px = self.image.size
        # Whole-pixel insets keep the centre still while the size changes.
        inset_x, inset_y = (int(length * (1 - scale) / 2) for length in self.image.size)
        image = self.image.resize((width_px - 2 * inset_x, height_px - 2 * inset_y))
        position_px = (state.left_px + inset_x, state.top_px + inset_y)
        opacity = state.opacity * ease_out(progress)
        paint_mask(frame, image, image.getchannel("A"), position_px, opacity)


@dataclass(frozen=True)
class Bar:
    """A translucent track that grows from the left, with `filled_share` of it in `fill_color`."""

    width_px: int
    height_px: int
    filled_share: float = 0
    fill_color: Color = WHITE

    def draw_on(self, frame: Image.Image, state: DrawState) -> None:
        progress = ease_out(state.elapsed_sec / GROW_DURATION_SEC)
        layers = ((WHITE, 1, TRACK_OPACITY), (self.fill_color, self.filled_share, 1))
        for color, share, opacity in layers:
            if length_px := round(self.width_px * share * progress):
                mask = draw_rounded_mask((length_px, self.height_px), self.height_px / 2)
                position_px = (state.left_px, state.top_px)
                paint_mask(frame, color, mask, position_px, state.opacity * opacity)

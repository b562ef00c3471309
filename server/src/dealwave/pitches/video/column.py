"""Stacks the elements of a scene in the content area and staggers their entrances."""

from dataclasses import dataclass

from PIL import Image

from dealwave.pitches.video.elements import CountingNumber, DrawState, Element, TextLine
from dealwave.pitches.video.format import (
    CONTENT_HEIGHT_PX,
    CONTENT_LEFT_PX,
    CONTENT_TOP_PX,
    CONTENT_WIDTH_PX,
)
from dealwave.pitches.video.palette import WHITE, Color
from dealwave.pitches.video.typography import TextStyle, draw_text_mask, fit_text

STAGGER_SEC = 0.07
EXIT_DURATION_SEC = 0.25
EXIT_DISTANCE_PX = 36


@dataclass(frozen=True)
class PositionedElement:
    element: Element
    left_px: int
    top_px: int
    start_sec: float


class Column:
    def __init__(self) -> None:
        self.items: list[PositionedElement] = []
        self.height_px = 0

    def add_space(self, height_px: int) -> None:
        self.height_px += height_px

    def add_element(
        self, element: Element, height_px: int, *, left_px: int = 0, offset_px: int = 0
    ) -> None:
        """Advance by `height_px`; `offset_px` moves the element without affecting the others."""
        start_sec = len(self.items) * STAGGER_SEC
        self.items.append(
            PositionedElement(element, left_px, self.height_px + offset_px, start_sec)
        )
        self.add_space(height_px)

    def add_text(
        self,
        text: str | None,
        style: TextStyle,
        color: Color = WHITE,
        *,
        margin_top_px: int = 0,
        left_px: int = 0,
    ) -> None:
        if text is None:
            return
        self.add_space(margin_top_px)
        font, lines = fit_text(text, style, CONTENT_WIDTH_PX - left_px)
        height_px = round(font.size * style.line_height_em)
        for line in lines:
            mask = draw_text_mask(line, font)
            offset_px = (height_px - mask.height) // 2
            self.add_element(TextLine(mask, color), height_px, left_px=left_px, offset_px=offset_px)

    def add_number(self, text: str, style: TextStyle) -> None:
        font, lines = fit_text(text, style, CONTENT_WIDTH_PX)
        height_px = round(font.size * style.line_height_em)
        for line in lines:
            offset_px = (height_px - draw_text_mask(line, font).height) // 2
            self.add_element(CountingNumber(line, font), height_px, offset_px=offset_px)

    def draw_on(self, frame: Image.Image, *, elapsed_sec: float, remaining_sec: float) -> None:
        exit_progress = max(0, 1 - remaining_sec / EXIT_DURATION_SEC) ** 2
        top_px = CONTENT_TOP_PX + (CONTENT_HEIGHT_PX - self.height_px) // 2
        for item in self.items:
            if elapsed_sec > item.start_sec:
                state = DrawState(
                    left_px=CONTENT_LEFT_PX + item.left_px,
                    top_px=top_px + item.top_px - EXIT_DISTANCE_PX * exit_progress,
                    elapsed_sec=elapsed_sec - item.start_sec,
                    opacity=1 - exit_progress,
                )
                item.element.draw_on(frame, state)

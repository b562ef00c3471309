"""Antialiased masks, and painting through them."""

from PIL import Image, ImageDraw

from dealwave.pitches.video.palette import Color

# Pillow draws shapes without antialiasing, so they are drawn larger and then reduced.
SUPERSAMPLING_FACTOR = 3


def draw_rounded_mask(size_px: tuple[int, int], radius_px: float) -> Image.Image:
    width_px, height_px = (length * SUPERSAMPLING_FACTOR for length in size_px)
    mask = Image.new("L", (width_px, height_px))
    ImageDraw.Draw(mask).rounded_rectangle(
        (0, 0, width_px - 1, height_px - 1), radius_px * SUPERSAMPLING_FACTOR, "white"
    )
    return mask.reduce(SUPERSAMPLING_FACTOR)


def paint_mask(
    frame: Image.Image,
    fill: Color | Image.Image,
    mask: Image.Image,
    position_px: tuple[float, float],
    opacity: float,
) -> None:
    if opacity < 1:
        mask = mask.point(lambda alpha: round(alpha * opacity))
    left_px, top_px = position_px
    frame.paste(fill, (round(left_px), round(top_px)), mask)

"""The moving background: a drifting glow above a ribbon of waves. Both loop seamlessly."""

import math

import numpy as np
from PIL import Image, ImageDraw

from dealwave.pitches.video.format import FRAME_HEIGHT_PX, FRAME_WIDTH_PX
from dealwave.pitches.video.palette import Palette
from dealwave.pitches.video.shapes import SUPERSAMPLING_FACTOR

DRIFT_RADIUS_PX = 60
GRADIENT_END_PX = 1150
GRADIENT_SLOPE = 0.22
GLOW_CENTER_PX = (760, 130)
GLOW_RADIUS_PX = 470
# Noise hides the banding of a dark gradient in 8-bit video.
DITHER_LEVELS = 1.2

WAVE_TOP_PX = 900
WAVE_HEIGHT_PX = 340
WAVE_LINE_COUNT = 14
WAVE_LINE_WIDTH_PX = 2
WAVE_MAX_ALPHA = 44
WAVE_SAMPLE_SPACING_PX = 6
# A whole number, because thin lines judder when their offset is rounded.
WAVE_SPEED_PX_PER_FRAME = 2


def draw_gradient(palette: Palette) -> Image.Image:
    margin_px = 2 * DRIFT_RADIUS_PX
    y, x = np.indices((FRAME_HEIGHT_PX + margin_px, FRAME_WIDTH_PX + margin_px), np.float32)
    depth = np.clip((y + x * GRADIENT_SLOPE) / GRADIENT_END_PX, 0, 1)
    shadow_weight = (np.sin(depth * np.pi / 2) ** 2)[..., np.newaxis]
    glow_distance = np.hypot(x - GLOW_CENTER_PX[0], y - GLOW_CENTER_PX[1]) / GLOW_RADIUS_PX
    glow_weight = np.exp(-(glow_distance**2))[..., np.newaxis]
    upper, lower, glow = np.array(
        [palette.upper_background, palette.lower_background, palette.glow], np.float32
    )
    pixels = upper + (lower - upper) * shadow_weight
    pixels += (glow - pixels) * glow_weight
    pixels += np.random.default_rng(0).uniform(-DITHER_LEVELS, DITHER_LEVELS, glow_weight.shape)
    return Image.fromarray(pixels.round().clip(0, 255).astype(np.uint8))


def draw_wave_mask(period_px: int) -> Image.Image:
    width_px = period_px + FRAME_WIDTH_PX
    mask = Image.new("L", (width_px * SUPERSAMPLING_FACTOR, WAVE_HEIGHT_PX * SUPERSAMPLING_FACTOR))
    x = np.arange(0, width_px + WAVE_SAMPLE_SPACING_PX, WAVE_SAMPLE_SPACING_PX)
    angle = x / period_px * math.tau
    for depth in np.linspace(0.15, 1, WAVE_LINE_COUNT):
        # Two harmonics whose phases shift in opposite directions make the lines twist.
        offset = 0.26 * np.sin(angle + 1.6 * depth) + 0.1 * np.sin(2 * angle - 2.4 * depth)
        y = WAVE_HEIGHT_PX * (0.36 + 0.26 * depth + offset)
        ImageDraw.Draw(mask).line(
            (np.column_stack([x, y]) * SUPERSAMPLING_FACTOR).ravel().tolist(),
            fill=round(WAVE_MAX_ALPHA * depth),
            width=WAVE_LINE_WIDTH_PX * SUPERSAMPLING_FACTOR,
        )
    return mask.reduce(SUPERSAMPLING_FACTOR)


class Backdrop:
    def __init__(self, palette: Palette, frame_count: int) -> None:
        self.frame_count = frame_count
        self.wave_color = palette.accent
        self.gradient = draw_gradient(palette)
        self.wave_mask = draw_wave_mask(frame_count * WAVE_SPEED_PX_PER_FRAME)

    def draw_frame(self, frame_index: int) -> Image.Image:
        angle = frame_index / self.frame_count * math.tau
        left_px = round(DRIFT_RADIUS_PX * (1 + math.sin(2 * angle)))
        top_px = round(DRIFT_RADIUS_PX * (1 + math.cos(angle)))
        frame = self.gradient.crop(
            (left_px, top_px, left_px + FRAME_WIDTH_PX, top_px + FRAME_HEIGHT_PX)
        )
        offset_px = frame_index * WAVE_SPEED_PX_PER_FRAME
        waves = self.wave_mask.crop((offset_px, 0, offset_px + FRAME_WIDTH_PX, WAVE_HEIGHT_PX))
        frame.paste(self.wave_color, (0, WAVE_TOP_PX), waves)
        return frame

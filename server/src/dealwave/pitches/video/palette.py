"""Colours that take their hue from the logo and their luminance from fixed targets.

Contrast depends only on luminance, so it is the same for every logo.
"""

from bisect import bisect_left
from colorsys import hls_to_rgb
from dataclasses import dataclass

import numpy as np
from PIL import Image

Color = tuple[int, int, int]

WHITE: Color = (255, 255, 255)
SAMPLE_SIZE_PX = (64, 64)
HUE_BIN_COUNT = 16
MIN_PIXEL_CHROMA = 0.08
MIN_MEAN_CHROMA = 0.004
NEUTRAL_HUE_DEGREES = 222
NEUTRAL_SATURATION = 0.22
SATURATION_RANGE = (0.4, 0.8)
# Darker tones rotate towards violet; without that, yellow darkens to olive and orange to brown.
SHADOW_HUE_DEGREES = 255
SHADOW_ROTATION_DEGREES = 26
YELLOW_HUE_RANGE_DEGREES = (36, 70)
LIGHTNESS_STEP_COUNT = 1000


@dataclass(frozen=True)
class Palette:
    glow: Color
    upper_background: Color
    lower_background: Color
    accent: Color
    secondary_text: Color


def compute_luminance(color: Color) -> float:
    """Return the WCAG relative luminance."""
    channels = np.array(color) / 255
    linear = np.where(channels <= 0.04045, channels / 12.92, ((channels + 0.055) / 1.055) ** 2.4)
    return float(linear @ (0.2126, 0.7152, 0.0722))


def build_color(hue_degrees: float, saturation: float, *, luminance: float) -> Color:
    def convert_to_rgb(lightness_step: int) -> Color:
        lightness = lightness_step / LIGHTNESS_STEP_COUNT
        red, green, blue = hls_to_rgb(hue_degrees / 360, lightness, saturation)
        return round(red * 255), round(green * 255), round(blue * 255)

    steps = range(LIGHTNESS_STEP_COUNT)
    return convert_to_rgb(
        bisect_left(steps, luminance, key=lambda step: compute_luminance(convert_to_rgb(step)))
    )


def find_brand_color(logo: Image.Image) -> tuple[float, float]:
    """Return the hue, in degrees, and the saturation of the RGBA `logo`'s dominant colour."""
    sample = logo.resize(SAMPLE_SIZE_PX)
    hues, saturations, values = np.asarray(sample.convert("HSV")).reshape(-1, 3).T / 256
    chromas = saturations * values * np.asarray(sample.getchannel("A")).ravel() / 255
    weights = np.where(chromas >= MIN_PIXEL_CHROMA, chromas, 0)
    if weights.mean() < MIN_MEAN_CHROMA:
        return NEUTRAL_HUE_DEGREES, NEUTRAL_SATURATION
    bins = (hues * HUE_BIN_COUNT).astype(int)
    dominant_weights = weights * (bins == np.bincount(bins, weights).argmax())
    saturation = np.clip(np.average(saturations, weights=dominant_weights), *SATURATION_RANGE)
    return float(np.average(hues, weights=dominant_weights)) * 360, float(saturation)


def build_palette(logo: Image.Image) -> Palette:
    hue, saturation = find_brand_color(logo)
    amber_hue, lime_hue = YELLOW_HUE_RANGE_DEGREES
    glow_hue = amber_hue if amber_hue < hue < lime_hue else hue
    distance = (SHADOW_HUE_DEGREES - glow_hue + 180) % 360 - 180
    shadow_hue = glow_hue + np.clip(distance, -SHADOW_ROTATION_DEGREES, SHADOW_ROTATION_DEGREES)
    return Palette(
        glow=build_color(glow_hue, saturation, luminance=0.19),
        upper_background=build_color(shadow_hue, saturation, luminance=0.065),
        lower_background=build_color(shadow_hue, saturation * 0.9, luminance=0.009),
        accent=build_color(hue, saturation * 1.15, luminance=0.68),
        secondary_text=build_color(hue, saturation * 0.4, luminance=0.78),
    )

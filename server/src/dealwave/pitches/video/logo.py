"""Turns any logo into a rounded tile on which it is legible."""

from pathlib import Path

import numpy as np
from PIL import Image, ImageChops, ImageStat

from dealwave.media.images import convert_to_rgba
from dealwave.pitches.video.format import CONTENT_WIDTH_PX
from dealwave.pitches.video.palette import WHITE, Color
from dealwave.pitches.video.shapes import draw_rounded_mask

WORKING_SIZE_PX = (2048, 2048)
TILE_HEIGHT_PX = 200
TILE_PADDING_PX = 32
TILE_RADIUS_RATIO = 0.26
DARK_TILE_COLOR: Color = (13, 17, 28)
MIN_VISIBLE_ALPHA = 16
# An app icon with rounded corners still counts as opaque.
MIN_OPAQUE_MEAN_ALPHA = 240
MIN_LIGHT_GRAY_LEVEL = 190
MIN_LIGHT_PIXEL_SHARE = 0.4
BACKGROUND_TOLERANCE = 14


def load_logo(path: Path) -> Image.Image:
    """Return the logo as RGBA, upright and without its transparent margin."""
    with Image.open(path, formats=["PNG", "JPEG"]) as image:
        # Any other filter first copies an image with alpha, which is 200 MB at 50 megapixels.
        image.thumbnail(WORKING_SIZE_PX, Image.Resampling.NEAREST)
        logo = convert_to_rgba(image)
    return logo.crop(logo.getchannel("A").point(lambda alpha: alpha >= MIN_VISIBLE_ALPHA).getbbox())


def choose_contrasting_color(logo: Image.Image) -> Color:
    gray_levels = np.asarray(logo.convert("L"))[np.asarray(logo.getchannel("A")) > 127]
    light_count = np.count_nonzero(gray_levels >= MIN_LIGHT_GRAY_LEVEL)
    return DARK_TILE_COLOR if light_count > gray_levels.size * MIN_LIGHT_PIXEL_SHARE else WHITE


def find_border_color(logo: Image.Image) -> Color | None:
    """Return the colour of the logo's edge, unless the edge has several."""
    pixels = np.asarray(logo.convert("RGB"))
    border = np.concatenate([pixels[0], pixels[-1], pixels[:, 0], pixels[:, -1]])
    if np.ptp(border, axis=0).max() > BACKGROUND_TOLERANCE:
        return None
    red, green, blue = map(int, np.median(border, axis=0))
    return red, green, blue


def trim_background(logo: Image.Image, color: Color) -> Image.Image:
    difference = ImageChops.difference(logo.convert("RGB"), Image.new("RGB", logo.size, color))
    return logo.crop(difference.point(lambda level: level > BACKGROUND_TOLERANCE).getbbox())


def compose_tile(artwork: Image.Image, color: Color, padding_px: int) -> Image.Image:
    scale = min(
        (CONTENT_WIDTH_PX - 2 * padding_px) / artwork.width,
        (TILE_HEIGHT_PX - 2 * padding_px) / artwork.height,
    )
    width_px, height_px = (max(1, round(length * scale)) for length in artwork.size)
    tile = Image.new("RGBA", (width_px + 2 * padding_px, height_px + 2 * padding_px), color)
    resized_artwork = artwork.resize((width_px, height_px), Image.Resampling.LANCZOS)
    tile.alpha_composite(resized_artwork, (padding_px, padding_px))
    tile.putalpha(draw_rounded_mask(tile.size, min(tile.size) * TILE_RADIUS_RATIO))
    return tile


def build_logo_tile(logo: Image.Image) -> Image.Image:
    if ImageStat.Stat(logo.getchannel("A")).mean[0] < MIN_OPAQUE_MEAN_ALPHA:
        return compose_tile(logo, choose_contrasting_color(logo), TILE_PADDING_PX)
    if border_color := find_border_color(logo):
        return compose_tile(trim_background(logo, border_color), border_color, TILE_PADDING_PX)
    return compose_tile(logo, WHITE, padding_px=0)

"""The downscaled copy that a thread shows of an image file."""

from pathlib import Path

from PIL import Image, ImageOps

from dealwave.media.images import MAX_MEGAPIXELS
from dealwave.media.urls import ORIGINAL_FILE_NAME

PREVIEW_FILE_NAME = "preview.jpg"
PREVIEW_SIZE_PX = (1600, 1600)
PREVIEW_QUALITY = 85
IMAGE_FORMATS = ["JPEG", "PNG", "WEBP", "GIF"]


def write_image_preview(directory: Path) -> float | None:
    """Return the preview's aspect ratio, or None when the original is not a usable image."""
    try:
        with Image.open(directory / ORIGINAL_FILE_NAME, formats=IMAGE_FORMATS) as image:
            if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
                return None
            image.thumbnail(PREVIEW_SIZE_PX)
            foreground = ImageOps.exif_transpose(image).convert("RGBA")
    except (OSError, SyntaxError, ValueError, Image.DecompressionBombError):
        return None
    preview = Image.new("RGB", foreground.size, "white")
    preview.paste(foreground, mask=foreground)
    preview.save(directory / PREVIEW_FILE_NAME, quality=PREVIEW_QUALITY)
    return preview.width / preview.height

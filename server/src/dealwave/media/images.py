"""Validation and downscaling of logos and profile photos."""

from pathlib import Path

from PIL import Image, ImageOps

from dealwave.core.errors import FieldError
from dealwave.media.urls import IMAGE_FILE_NAME, ORIGINAL_FILE_NAME

MAX_MEGAPIXELS = 50
THUMBNAIL_SIZE_PX = (384, 384)


def convert_to_rgba(image: Image.Image) -> Image.Image:
    """Return an upright RGBA copy of `image`."""
    upright_image = ImageOps.exif_transpose(image)
    if upright_image.mode == "I;16":
        # Pillow's conversion clips 16-bit grey levels to white instead of scaling them.
        upright_image = upright_image.point(lambda level: level / 256)
    return upright_image.convert("RGBA")


def write_thumbnail(directory: Path, field: str) -> None:
    """Re-encode the directory's original as a PNG; `field` names the input in a `FieldError`."""
    size_message = f"Choose an image of {MAX_MEGAPIXELS} megapixels or less."
    try:
        with Image.open(directory / ORIGINAL_FILE_NAME, formats=["PNG", "JPEG"]) as image:
            if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
                raise FieldError({field: size_message})
            thumbnail = convert_to_rgba(image)
    except Image.DecompressionBombError as error:
        raise FieldError({field: size_message}) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise FieldError({field: "This file is not a readable PNG or JPG image."}) from error
    thumbnail.thumbnail(THUMBNAIL_SIZE_PX)
    thumbnail.save(directory / IMAGE_FILE_NAME)

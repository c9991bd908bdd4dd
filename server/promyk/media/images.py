"""Stores images upright and without metadata."""

import struct
from pathlib import Path
from typing import Any, BinaryIO

from PIL import Image, ImageOps
from PIL.JpegImagePlugin import JpegImageFile
from PIL.WebPImagePlugin import WebPImageFile

from promyk.errors import PayloadTooLargeError, UnsupportedMediaTypeError
from promyk.media.storage import FileLocation

MAX_PIXEL_COUNT = 52_000_000
THUMBNAIL_SIZE_PX = (640, 640)
RETAINED_INFO_KEYS = {"icc_profile", "transparency"}


def check_pixel_count(width_px: int, height_px: int) -> None:
    if width_px * height_px > MAX_PIXEL_COUNT:
        raise PayloadTooLargeError(f"{width_px}×{height_px} exceeds {MAX_PIXEL_COUNT} pixels")


def save_thumbnail(image: Image.Image, path: Path) -> None:
    image.thumbnail(THUMBNAIL_SIZE_PX)
    # Unless its plugin is imported, the first save imports all of Pillow's and stalls the process.
    image.convert("RGBA").save(path, WebPImageFile.format)


def decode_image(source: BinaryIO) -> Image.Image:
    try:
        image = Image.open(source, formats=["JPEG", "PNG"])
        check_pixel_count(*image.size)
        ImageOps.exif_transpose(image, in_place=True)
    except Image.DecompressionBombError as error:
        raise PayloadTooLargeError(f"The image exceeds {MAX_PIXEL_COUNT} pixels") from error
    # Pillow reports malformed pixel data and malformed EXIF with all of these.
    except (OSError, SyntaxError, ValueError, IndexError, TypeError, struct.error) as error:
        raise UnsupportedMediaTypeError("file is a damaged image") from error
    return image


def get_encoder_options(image: Image.Image) -> dict[str, Any]:
    if not isinstance(image, JpegImageFile):
        return {"format": "PNG"}

    # The source's own tables keep both its quality and its size.
    return {
        "format": "JPEG",
        "qtables": image.quantization,
        "icc_profile": image.info.get("icc_profile"),
    }


def store_image(source: BinaryIO, location: FileLocation) -> None:
    with decode_image(source) as image:
        image.info = {key: value for key, value in image.info.items() if key in RETAINED_INFO_KEYS}
        image.save(location.content_path, **get_encoder_options(image))
        save_thumbnail(image, location.thumbnail_path)

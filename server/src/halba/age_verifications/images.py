"""Turns an uploaded photo into an upright JPEG without metadata."""

import asyncio
import os
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps

from halba.core.errors import DomainError, ErrorCode, FieldError
from halba.core.localization import Message

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_PIXEL_COUNT = 16_000_000
MAX_SIDE_PIXELS = 10_000
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
STORED_SIZE = (1600, 1600)
STORED_QUALITY = 85

FILE_TOO_LARGE = Message(
    en="This photo is over 10 MB. Choose a smaller one.",
    ro="Fotografia are peste 10 MB. Alege una mai mică.",
)
TOO_MANY_PIXELS = Message(
    en="This photo is over 16 megapixels, or 10,000 pixels on a side. Choose a smaller one.",
    ro="Fotografia are peste 16 megapixeli sau 10.000 de pixeli pe o latură. Alege una mai mică.",
)
NOT_AN_IMAGE = Message(
    en="We can't read this file as a photo. Choose a JPEG, PNG or WebP image.",
    ro="Nu putem citi acest fișier ca fotografie. Alege o imagine JPEG, PNG sau WebP.",
)

# With one thread, a process holds one decoded image at a time.
_decoder = ThreadPoolExecutor(max_workers=1, thread_name_prefix="image-decoder")


async def sanitize_image(file: BinaryIO) -> bytes:
    return await asyncio.get_running_loop().run_in_executor(_decoder, _convert_to_jpeg, file)


def _convert_to_jpeg(file: BinaryIO) -> bytes:
    if file.seek(0, os.SEEK_END) > MAX_FILE_BYTES:
        raise FieldError("file", FILE_TOO_LARGE, ErrorCode.PAYLOAD_TOO_LARGE)
    try:
        image = _decode_image(file)
    except DomainError:
        raise
    except Image.DecompressionBombError as error:
        raise FieldError("file", TOO_MANY_PIXELS, ErrorCode.PAYLOAD_TOO_LARGE) from error
    except Exception as error:
        # Pillow's parsers report a corrupt file with many unrelated exception types.
        raise FieldError("file", NOT_AN_IMAGE) from error

    # Only pixels are copied to the new image, so it has no EXIF, XMP, profile or comment.
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(image, mask=image)
    output = BytesIO()
    canvas.save(output, "JPEG", quality=STORED_QUALITY)
    return output.getvalue()


def _decode_image(file: BinaryIO) -> Image.Image:
    # `Image.open` reads the header only; `thumbnail` is the first call that decodes.
    with Image.open(file, formats=ACCEPTED_FORMATS) as image:
        if image.width * image.height > MAX_PIXEL_COUNT or max(image.size) > MAX_SIDE_PIXELS:
            raise FieldError("file", TOO_MANY_PIXELS, ErrorCode.PAYLOAD_TOO_LARGE)
        image.thumbnail(STORED_SIZE, reducing_gap=1.0)
        return ImageOps.exif_transpose(image).convert("RGBA")

"""Decodes untrusted images and encodes them again without metadata. Every function blocks."""

import io
import re
import struct
import subprocess
import tempfile
from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path

from PIL import Image, ImageOps

from rostrum.errors import TooLargeError, UnsupportedMediaError

UPLOAD_FORMATS = ("JPEG", "PNG")
MAX_PIXEL_COUNT = 52_000_000
THUMBNAIL_EDGE = 640
JPEG_QUALITY = 85
HEIC_TIMEOUT_SECONDS = 20
HEIC_SIGNATURE = re.compile(rb"....ftyp(heic|heix|heim|heis|hevc|mif1|msf1)", re.DOTALL)
# The "image spatial extents" box: length, type, version, then width and height.
HEIC_SIZE_BOX = re.compile(rb"\x00\x00\x00\x14ispe\x00\x00\x00\x00(.{8})", re.DOTALL)
DECODING_ERRORS = (OSError, SyntaxError, ValueError, struct.error, subprocess.SubprocessError)


@dataclass(frozen=True)
class EncodedFile:
    mime_type: str
    content: bytes
    thumbnail: bytes | None = None
    width: int | None = None
    height: int | None = None


def require_pixel_limit(width: int, height: int) -> None:
    if width * height > MAX_PIXEL_COUNT:
        raise TooLargeError("too_many_pixels", f"{width}x{height} exceeds {MAX_PIXEL_COUNT} pixels")


def open_image(content: bytes, formats: Sequence[str], max_edge: int) -> Image.Image:
    image = Image.open(io.BytesIO(content), formats=list(formats))
    require_pixel_limit(*image.size)
    image.draft(None, (max_edge, max_edge))
    image.load()
    return image


def convert_heic_to_jpeg(content: bytes) -> bytes:
    for size_box in HEIC_SIZE_BOX.findall(content):
        require_pixel_limit(*struct.unpack(">II", size_box))
    with tempfile.TemporaryDirectory() as directory_name:
        directory = Path(directory_name)
        input_path = directory / "input.heic"
        input_path.write_bytes(content)
        command = ["heif-convert", "-q", "95", str(input_path), str(directory / "output.jpg")]
        try:
            subprocess.run(command, check=True, capture_output=True, timeout=HEIC_TIMEOUT_SECONDS)
        except FileNotFoundError as error:
            raise RuntimeError("heif-convert is not on PATH") from error
        # A file with several images gives output-1.jpg, output-2.jpg and so on.
        return min(directory.glob("output*.jpg")).read_bytes()


def decode_image(content: bytes, formats: Sequence[str], max_edge: int) -> Image.Image:
    """Return upright RGBA pixels, at most `max_edge` wide and high."""
    try:
        if HEIC_SIGNATURE.match(content):
            # heif-convert rotates the pixels but keeps the EXIF orientation, so it is not applied.
            image = open_image(convert_heic_to_jpeg(content), ["JPEG"], max_edge)
        else:
            image = open_image(content, formats, max_edge)
            ImageOps.exif_transpose(image, in_place=True)
    except Image.DecompressionBombError as error:
        raise TooLargeError("too_many_pixels", str(error)) from error
    except DECODING_ERRORS as error:
        message = f"The file is not a complete {', '.join(formats)} or HEIC image"
        raise UnsupportedMediaError("unsupported_media", message) from error
    if image.mode == "I;16":
        # Pillow clips 16-bit samples to 8 bits instead of scaling them.
        image = image.point(lambda sample: sample / 256)
    image = image.convert("RGBA")
    image.thumbnail((max_edge, max_edge))
    image.info = {}
    return image


def encode_image(image: Image.Image, image_format: str) -> bytes:
    buffer = io.BytesIO()
    image.save(buffer, image_format, quality=JPEG_QUALITY)
    return buffer.getvalue()


def convert_to_jpeg(
    content: bytes, max_edge: int, formats: Sequence[str] = UPLOAD_FORMATS
) -> EncodedFile:
    pixels = decode_image(content, formats, max_edge)
    image = Image.new("RGB", pixels.size, "white")
    image.paste(pixels, mask=pixels)
    jpeg = encode_image(image, "JPEG")
    image.thumbnail((THUMBNAIL_EDGE, THUMBNAIL_EDGE))
    return EncodedFile("image/jpeg", jpeg, encode_image(image, "JPEG"), *pixels.size)


def convert_to_png(content: bytes, max_edge: int) -> EncodedFile:
    """Keeps transparency. `max_edge` is small, so the image is its own thumbnail."""
    image = decode_image(content, UPLOAD_FORMATS, max_edge)
    png = encode_image(image, "PNG")
    return EncodedFile("image/png", png, png, *image.size)

import asyncio
import struct
import subprocess
import zlib

import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st
from PIL import ExifTags, Image

from rostrum.errors import TooLargeError, UnsupportedMediaError
from rostrum.media.conversion import convert_to_jpeg
from rostrum.media.uploads import APPLICANT_UPLOADS, MAX_FILE_BYTES, MAX_IMAGE_BYTES
from rostrum.members.models import Status
from tests.support.clients import get_error
from tests.support.uploads import (
    PDF_CONTENT,
    create_png,
    download_image,
    encode_image,
    post_file,
    upload_file,
)

ROTATE_90_CLOCKWISE = 6


def create_camera_jpeg():
    """A 400x200 photo whose left half is white, which is the top half once upright."""
    image = Image.new("RGB", (400, 200), "black")
    image.paste("white", (0, 0, 200, 200))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_90_CLOCKWISE
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (40.0, 26.0, 46.0)}
    return encode_image(image, "JPEG", exif=exif, comment="Taken at home")


@pytest.fixture(scope="module")
def portrait_heic(tmp_path_factory):
    directory = tmp_path_factory.mktemp("heic")
    (directory / "photo.jpg").write_bytes(create_camera_jpeg())
    command = ["heif-enc", "photo.jpg", "-o", "photo.heic"]
    subprocess.run(command, cwd=directory, check=True, capture_output=True)
    # A camera also records the rotation in an irot box. It replaces the optional pixi box here.
    pixi_box = b"pixi\x00\x00\x00\x00\x03\x08\x08\x08"
    irot_box = b"irot\x03".ljust(len(pixi_box), b"\x00")
    return (directory / "photo.heic").read_bytes().replace(pixi_box, irot_box)


def declare_png_size(width, height):
    png = create_png()
    header = b"IHDR" + struct.pack(">II", width, height) + png[24:29]
    return png[:12] + header + struct.pack(">I", zlib.crc32(header)) + png[33:]


def assert_upright_without_metadata(image):
    assert (image.format, image.size) == ("JPEG", (200, 400))
    assert [image.convert("L").getpixel((100, y)) > 128 for y in (50, 350)] == [True, False]
    assert [name for name, _ in image.applist] == ["APP0"]


async def test_jpeg_is_made_upright_and_loses_its_metadata(member):
    upload = await upload_file(member, create_camera_jpeg())

    assert_upright_without_metadata(await download_image(member, upload["url"]))
    assert (upload["width"], upload["height"]) == (200, 400)


async def test_portrait_heic_named_jpg_becomes_an_upright_jpeg(member, portrait_heic):
    upload = await upload_file(member, portrait_heic, name="photo.jpg")

    assert_upright_without_metadata(await download_image(member, upload["url"]))


@pytest.mark.parametrize("kept_fraction", [0.1, 0.5, 0.95])
async def test_truncated_heic_is_refused(member, portrait_heic, kept_fraction):
    response = await post_file(member, portrait_heic[: int(len(portrait_heic) * kept_fraction)])

    assert get_error(response) == (415, "unsupported_media")


async def test_transparent_png_gets_a_white_background(member):
    logo = Image.new("RGBA", (64, 64))
    logo.paste("black", (16, 16, 48, 48))

    upload = await upload_file(member, encode_image(logo))

    image = await download_image(member, upload["url"])
    assert [image.getpixel((2, 2)), image.getpixel((32, 32))] == [(255, 255, 255), (0, 0, 0)]


async def test_16_bit_png_keeps_its_gray_level(member):
    upload = await upload_file(member, encode_image(Image.new("I;16", (8, 8), 0x8000)))

    assert (await download_image(member, upload["url"])).getpixel((4, 4)) == (128, 128, 128)


async def test_large_image_is_scaled_down_and_gets_a_thumbnail(member):
    upload = await upload_file(member, create_png((5120, 1280)))

    assert (await download_image(member, upload["url"])).size == (2560, 640)
    assert (await download_image(member, upload["thumbnailUrl"])).size == (640, 160)


@pytest.mark.parametrize("edge", [8_000, 30_000])
async def test_png_that_declares_too_many_pixels_is_refused(member, edge):
    response = await post_file(member, declare_png_size(edge, edge))

    assert get_error(response) == (413, "too_many_pixels")


async def test_heic_that_declares_too_many_pixels_is_refused(member, portrait_heic):
    offset = portrait_heic.index(b"ispe") + 8
    size = struct.pack(">II", 30_000, 30_000)

    response = await post_file(member, portrait_heic[:offset] + size + portrait_heic[offset + 8 :])

    assert get_error(response) == (413, "too_many_pixels")


async def test_1_gb_body_is_refused_before_it_is_sent(member):
    reader, writer = await asyncio.open_connection(member.base_url.host, member.base_url.port)
    writer.write(f"POST /media HTTP/1.1\r\nHost: test\r\nContent-Length: {2**30}\r\n\r\n".encode())

    status_line = await reader.readline()

    writer.close()
    assert status_line.startswith(b"HTTP/1.1 413")


@pytest.mark.parametrize(
    ("header", "purpose", "max_bytes"),
    [
        (create_png(), "image", MAX_IMAGE_BYTES),
        (create_png(), "file", MAX_FILE_BYTES),
        (PDF_CONTENT, "file", MAX_FILE_BYTES),
    ],
    ids=["image", "image file", "PDF file"],
)
async def test_size_limit_is_exact(member, header, purpose, max_bytes):
    at_limit = await post_file(member, header.ljust(max_bytes), purpose=purpose)
    past_limit = await post_file(member, header.ljust(max_bytes + 1), purpose=purpose)

    assert at_limit.status_code == 201
    assert get_error(past_limit) == (413, "too_large")


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"<svg xmlns='http://www.w3.org/2000/svg'/>",
        encode_image(Image.new("RGB", (8, 8)), "GIF"),
        create_camera_jpeg()[:-200],
        PDF_CONTENT,
    ],
    ids=["empty", "SVG", "GIF", "truncated JPEG", "PDF"],
)
async def test_other_content_is_not_an_image(member, content):
    response = await post_file(member, content, purpose="image")

    assert get_error(response) == (415, "unsupported_media")


async def test_pdf_is_stored_unchanged(member):
    upload = await upload_file(member, PDF_CONTENT)

    response = await member.get(upload["url"])

    assert (response.headers["content-type"], response.content) == ("application/pdf", PDF_CONTENT)


async def test_applicant_uploads_an_avatar(factory):
    applicant = await factory.create_member(status=Status.PENDING)
    upload = await upload_file(applicant)

    profile = (await applicant.patch("/me", json={"avatarId": upload["id"]})).json()

    assert (await download_image(applicant, profile["avatarUrl"])).size == (40, 20)


async def test_applicant_uploads_are_rate_limited(factory):
    applicant = await factory.create_member(status=Status.PENDING)
    for _ in range(APPLICANT_UPLOADS.max_attempts):
        await upload_file(applicant)

    assert get_error(await post_file(applicant, create_png())) == (429, "rate_limited")


async def test_visitor_cannot_upload(visitor):
    assert get_error(await post_file(visitor, create_png())) == (401, "unauthorized")


async def test_suspended_member_cannot_upload(factory):
    suspended = await factory.create_member(status=Status.SUSPENDED)

    assert get_error(await post_file(suspended, create_png())) == (403, "inactive_account")


async def test_upload_cannot_be_attached_by_another_member(member, president):
    upload = await upload_file(president)

    response = await member.patch("/me", json={"avatarId": upload["id"]})

    assert get_error(response) == (422, "upload_not_found")


@pytest.mark.filterwarnings("ignore::UserWarning:PIL")
@seed(1)
@settings(max_examples=300, deadline=None, database=None)
@given(
    original=st.sampled_from([create_png(), create_camera_jpeg()]),
    edits=st.dictionaries(st.integers(0, 200), st.integers(0, 255), min_size=1, max_size=4),
)
def test_corrupted_image_is_converted_or_refused(original, edits):
    content = bytes(edits.get(index, byte) for index, byte in enumerate(original))

    try:
        file = convert_to_jpeg(content, 100)
    except (TooLargeError, UnsupportedMediaError):
        return

    assert max(file.width, file.height) <= 100

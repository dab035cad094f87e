"""Builds image files and uploads them."""

import io

from PIL import Image

PDF_CONTENT = b"%PDF-1.7\n%%EOF\n"


def encode_image(image, image_format="PNG", **options):
    buffer = io.BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def create_png(size=(40, 20)):
    return encode_image(Image.new("RGB", size, "purple"))


async def post_file(client, content, name="photo.jpg", **params):
    return await client.post("/media", params=params, files={"file": (name, content)})


async def upload_file(client, content=None, **params):
    return (await post_file(client, content or create_png(), **params)).raise_for_status().json()


async def upload_image(client, **params):
    """Upload a small image, and return its media id."""
    return (await upload_file(client, **params))["id"]


async def download_image(client, url):
    return Image.open(io.BytesIO((await client.get(url)).raise_for_status().content))

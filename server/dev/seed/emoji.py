from PIL import Image, ImageDraw

from dev.artwork import CELL_SIZE, draw_ballot_cell, encode_png
from dev.seed.demo import Demo
from rostrum.emoji.schemas import CustomEmojiCreate
from rostrum.emoji.service import create_emoji
from rostrum.media.schemas import UploadPurpose
from rostrum.media.uploads import store_upload


def draw_lectern() -> Image.Image:
    image = Image.new("RGB", (CELL_SIZE, CELL_SIZE), "#5C2482")
    draw = ImageDraw.Draw(image)
    draw.polygon([(80, 200), (308, 145), (319, 187), (91, 242)], "white")
    draw.polygon([(152, 210), (247, 188), (230, 320), (170, 320)], "white")
    draw.rounded_rectangle((124, 308, 276, 336), 10, "white")
    draw.arc((110, 82, 276, 260), 250, 360, "white", width=21)
    draw.ellipse((120, 62, 194, 136), "#F4BC45")
    return image


def draw_speech_bubble() -> Image.Image:
    image = Image.new("RGB", (CELL_SIZE, CELL_SIZE), "#64204E")
    draw = ImageDraw.Draw(image)
    draw.rounded_rectangle((60, 70, 340, 330), 120, "#F6D0E4", corners=(True, True, True, False))
    for center_x in (130, 200, 270):
        draw.circle((center_x, 200), 22, "#64204E")
    return image


def round_corners(image: Image.Image) -> Image.Image:
    mask = Image.new("L", image.size)
    ImageDraw.Draw(mask).rounded_rectangle((0, 0, *image.size), 94, 255)
    image.putalpha(mask)
    return image


async def seed_emoji(demo: Demo) -> None:
    images = {
        "rostrum": draw_lectern(),
        "i_voted": draw_ballot_cell("teal", 0),
        "motion_carries": draw_ballot_cell("amber", 0),
        "point_of_order": draw_speech_bubble(),
    }
    async with demo.open_context() as context:
        officer = await demo.get_profile(context, "camille")
        for shortcode, image in images.items():
            file = encode_png(round_corners(image))
            media = await store_upload(context, officer, file, UploadPurpose.EMOJI)
            values = CustomEmojiCreate(shortcode=shortcode, image_id=media.id)
            await create_emoji(context, officer, values)

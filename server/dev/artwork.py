"""Draws the images of the demo data."""

import io

from PIL import Image, ImageDraw

# Background, midtone, highlight and accent.
PALETTES = {
    "plum": ("#43166A", "#7A3FAA", "#DCC2F5", "#F4BC45"),
    "teal": ("#124A47", "#2B8279", "#BFE6DE", "#F4BC45"),
    "amber": ("#F4BC45", "#DD8F2A", "#FFF1CF", "#43166A"),
    "pink": ("#64204E", "#AB4C88", "#F6D0E4", "#F4BC45"),
}
CELL_SIZE = 400
CHECK_MARK = [(120, 205), (180, 265), (285, 140)]


def encode_png(image: Image.Image) -> io.BytesIO:
    file = io.BytesIO()
    image.save(file, "PNG", compress_level=1)
    file.seek(0)
    return file


def draw_ballot_cell(palette_name: str, shape_index: int) -> Image.Image:
    background, midtone, highlight, accent = PALETTES[palette_name]
    cell = Image.new("RGB", (CELL_SIZE, CELL_SIZE), background)
    draw = ImageDraw.Draw(cell)
    bounds = (40, 40, 360, 360)
    if shape_index in (0, 3):
        draw.rounded_rectangle(bounds, 80, accent if shape_index == 0 else highlight)
        draw.line(CHECK_MARK, background, width=40, joint="curve")
    elif shape_index == 1:
        draw.ellipse(bounds, midtone)
    else:
        draw.rounded_rectangle(bounds, 80, outline=midtone, width=36)
    return cell


def draw_poster(palette_name: str, column_count: int = 4, row_count: int = 3) -> io.BytesIO:
    """Return a PNG of ballot boxes, 200 pixels to a column and to a row."""
    image = Image.new("RGB", (column_count * CELL_SIZE, row_count * CELL_SIZE))
    for row in range(row_count):
        for column in range(column_count):
            cell = draw_ballot_cell(palette_name, (column + row * 2) % 5)
            image.paste(cell, (column * CELL_SIZE, row * CELL_SIZE))
    return encode_png(image.reduce(2))

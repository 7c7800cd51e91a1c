"""Draws a listing picture: a trading card in a grading slab, on a transparent background."""

import re
import textwrap
from functools import lru_cache
from io import BytesIO
from pathlib import Path
from typing import NamedTuple

from PIL import Image, ImageDraw, ImageFont, ImageOps

FONT_PATH = Path(__file__).parents[3] / "src" / "assets" / "fonts" / "Inter-Bold.ttf"

# Pillow does not anti-alias shapes, so the canvas is twice the size of the largest output.
CANVAS_SIZE = (1180, 1860)
SLAB_BOX = (60, 80, 1120, 1780)
SLAB_RADIUS = 70
CARD_ORIGIN = (190, 520)
CARD_SIZE = (800, 1140)
JERSEY_POLYGON = [
    (285, 215), (325, 258), (400, 278), (475, 258), (515, 215), (725, 320), (655, 480),
    (580, 450), (592, 880), (208, 880), (220, 450), (145, 480), (75, 320),
]  # fmt: skip
JERSEY_NUMBERS = [17, 23, 12, 8, 99, 24, 7, 34, 10, 42, 3, 15, 30, 5, 21, 88, 9, 27, 11, 44]
GRADE_PATTERN = re.compile(r"(?:Gem Mint|Near Mint|Mint|Excellent) (10|\d(?:\.5)?)\b")


class Palette(NamedTuple):
    light: str
    dark: str
    slab: str


PALETTES = [
    Palette("#3f8bff", "#1b2a8f", "#232d80"),
    Palette("#f5504c", "#8c1226", "#6b1825"),
    Palette("#17c98d", "#055a43", "#0c5040"),
    Palette("#b163fa", "#4a1a9c", "#43207d"),
    Palette("#ffb02e", "#a8430b", "#703514"),
    Palette("#2cd3ee", "#0d5675", "#114b61"),
    Palette("#fa6fb4", "#90154f", "#661a41"),
    Palette("#ecd077", "#7d5c14", "#54431a"),
    Palette("#aebbd0", "#36425a", "#343e52"),
]


@lru_cache(maxsize=256)
def render_picture(listing_number: int, title: str, height: int) -> bytes:
    """Return a PNG whose colours and jersey number derive from `listing_number`."""
    palette = PALETTES[listing_number % len(PALETTES)]
    jersey_number = JERSEY_NUMBERS[listing_number % len(JERSEY_NUMBERS)]

    picture = Image.new("RGB", CANVAS_SIZE, palette.slab)
    _draw_slab(picture, title)
    picture.paste(_draw_card(palette, jersey_number), CARD_ORIGIN)
    picture.putalpha(_draw_slab_mask())
    picture = picture.reduce(2)
    picture.thumbnail((height, height), Image.Resampling.LANCZOS)

    output = BytesIO()
    picture.save(output, "PNG", compress_level=1)
    return output.getvalue()


def _draw_slab_mask() -> Image.Image:
    mask = Image.new("L", CANVAS_SIZE)
    ImageDraw.Draw(mask).rounded_rectangle(SLAB_BOX, SLAB_RADIUS, fill=255)
    return mask


def _draw_slab(picture: Image.Image, title: str) -> None:
    canvas = ImageDraw.Draw(picture, "RGBA")
    canvas.rounded_rectangle(SLAB_BOX, SLAB_RADIUS, fill="#62656fa8")
    canvas.rounded_rectangle(SLAB_BOX, SLAB_RADIUS, outline="#ffffff78", width=9)
    canvas.rounded_rectangle((130, 460, 1050, 1720), 40, fill="#00000038")
    canvas.rounded_rectangle((160, 490, 1020, 1690), 26, fill="#f4f4f1")
    canvas.rounded_rectangle((130, 150, 1050, 410), 26, fill="#f7f7f4")

    label_lines = textwrap.wrap(GRADE_PATTERN.sub("", title).strip(", ").upper(), 20)[:3]
    canvas.multiline_text(
        (175, 280), "\n".join(label_lines), "#3b3b42", _load_font(44), anchor="lm", spacing=18
    )
    grade = GRADE_PATTERN.search(title)
    canvas.text((1010, 280), grade[1] if grade else "A", "#111114", _load_font(150), anchor="rm")


def _draw_card(palette: Palette, jersey_number: int) -> Image.Image:
    card = ImageOps.colorize(Image.linear_gradient("L"), palette.light, palette.dark)
    card = card.resize(CARD_SIZE, Image.Resampling.BILINEAR)
    canvas = ImageDraw.Draw(card, "RGBA")
    canvas.polygon([(0, 830), (800, 130), (800, 340), (0, 1040)], fill="#ffffff26")
    canvas.polygon([(0, 1080), (800, 380), (800, 420), (0, 1120)], fill="#ffffff1a")
    canvas.polygon([(x + 10, y + 18) for x, y in JERSEY_POLYGON], fill="#00000030")
    canvas.polygon(JERSEY_POLYGON, fill="#f8f8fc")
    canvas.rectangle((210, 812, 590, 836), fill=palette.light)
    canvas.text((400, 560), str(jersey_number), palette.dark, _load_font(230), anchor="mm")
    canvas.rounded_rectangle((70, 985, 730, 1075), 24, fill="#00000070")
    canvas.text((400, 1030), "COLLECTOR SERIES", "#ffffffd0", _load_font(42), anchor="mm")
    return card


def _load_font(size: int) -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(FONT_PATH, size)

"""Draws receipts and simulates photos of them, for tests and benchmarks."""

import textwrap
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from io import BytesIO
from random import Random

import numpy as np
from PIL import Image, ImageDraw, ImageFilter, ImageFont, ImageOps

PAPER_WIDTH = 620
PAPER_MARGIN = 40
LINE_HEIGHT = 42
TABLE_GRAY_LEVEL = 95
ITEM_NAMES = ("Espresso", "Soup", "Grilled fish", "Water", "House wine", "Salad", "Tart", "Bread")


@dataclass(frozen=True)
class Sale:
    business_name: str
    address: str
    number: int
    time: datetime
    prices_by_item: dict[str, int]
    total_label: str | None


@dataclass(frozen=True)
class PhotoConditions:
    rotation_degrees: float = 0
    brightness: float = 1
    shadow_strength: float = 0
    blur_radius: float = 0.5
    keystone_fraction: float = 0
    noise_seed: int = 0


def generate_sale(business_name: str, seed: int = 0) -> Sale:
    random = Random(seed)
    item_names = random.sample(ITEM_NAMES, random.randint(2, 6))
    return Sale(
        business_name=business_name,
        address="Rua das Flores 12, Lisboa",
        number=random.randint(1000, 9999),
        time=datetime(2027, 5, 1, tzinfo=UTC) + timedelta(minutes=random.randrange(18_000)),
        prices_by_item={name: random.randrange(120, 2400, 10) for name in item_names},
        total_label=random.choice(["TOTAL", "Total EUR", "Amount due", "Total a pagar"]),
    )


def draw_receipt(sale: Sale, font_name: str | None = None) -> Image.Image:
    """Draw `sale` in the installed font `font_name`, or in the font that Pillow bundles."""

    def load_font(size: int) -> ImageFont.FreeTypeFont | ImageFont.ImageFont:
        return ImageFont.truetype(font_name, size) if font_name else ImageFont.load_default(size)

    title_lines = textwrap.wrap(sale.business_name.upper(), 24)
    rows = _build_rows(sale)
    height = (len(title_lines) + len(rows) + 2) * LINE_HEIGHT
    paper = Image.new("L", (PAPER_WIDTH, height), 245)
    draw = ImageDraw.Draw(paper)
    title_font, body_font = load_font(36), load_font(26)
    for index, line in enumerate(title_lines, start=1):
        draw.text((PAPER_WIDTH / 2, index * LINE_HEIGHT), line, 40, title_font, anchor="mm")
    for index, (label, value) in enumerate(rows, start=len(title_lines) + 1):
        y = index * LINE_HEIGHT
        draw.text((PAPER_MARGIN, y), label, 50, body_font, anchor="lm")
        draw.text((PAPER_WIDTH - PAPER_MARGIN, y), value, 50, body_font, anchor="rm")
    return paper


def _build_rows(sale: Sale) -> list[tuple[str, str]]:
    amounts = dict(sale.prices_by_item)
    if sale.total_label:
        amounts[sale.total_label] = sum(sale.prices_by_item.values())
    return [
        (sale.address, ""),
        (f"No. {sale.number}", f"{sale.time:%d/%m/%Y %H:%M}"),
        ("", ""),
        *((label, f"{amount / 100:.2f}") for label, amount in amounts.items()),
        ("", ""),
        ("Thank you for your visit", ""),
    ]


def simulate_photo(paper: Image.Image, conditions: PhotoConditions) -> Image.Image:
    scene = ImageOps.expand(paper, border=90, fill=TABLE_GRAY_LEVEL)
    width, height = scene.size
    inset = width * conditions.keystone_fraction
    corners = (-inset, 0, 0, height, width, height, width + inset, 0)
    resampling = Image.Resampling.BICUBIC
    scene = (
        scene.transform(
            scene.size, Image.Transform.QUAD, corners, resampling, fillcolor=TABLE_GRAY_LEVEL
        )
        .rotate(conditions.rotation_degrees, resampling, expand=True, fillcolor=TABLE_GRAY_LEVEL)
        .filter(ImageFilter.GaussianBlur(conditions.blur_radius))
    )
    lighting = conditions.brightness * np.linspace(1, 1 - conditions.shadow_strength, scene.width)
    noise = np.random.default_rng(conditions.noise_seed).normal(0, 3, (scene.height, scene.width))
    return Image.fromarray(np.clip(np.asarray(scene) * lighting + noise, 0, 255).astype(np.uint8))


def encode_jpeg(image: Image.Image, quality: int = 80) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=quality)
    return output.getvalue()


def recompress_jpeg(content: bytes, *, quality: int, scale: float) -> bytes:
    return encode_jpeg(ImageOps.scale(Image.open(BytesIO(content)), scale), quality)

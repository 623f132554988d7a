"""Water, parks and district names of the sample cities."""

from collections import defaultdict
from collections.abc import Iterator
from functools import cache
from html import escape
from statistics import median
from typing import NamedTuple

from dev.sample_data import MAP_SHAPES_PATH, PLACE_PATHS, read_rows
from dev.sample_map.tile import PARK_COLOR, WATER_COLOR, Tile, format_path, is_near_tile
from roamlark.core.geometry import Coordinates, HasCoordinates

COLORS_BY_KIND = {"park": PARK_COLOR, "water": WATER_COLOR}
MIN_DISTRICT_ZOOM = 14
MIN_DISTRICT_PLACE_COUNT = 3
MAX_LABEL_HALF_WIDTH = 100


class Shape(NamedTuple):
    color: str
    width_meters: float | None
    """Set on a line, such as a river. A shape without a width is a polygon."""
    positions: list[Coordinates]


def draw_shapes(tile: Tile) -> Iterator[str]:
    for color, width_meters, positions in _load_shapes():
        points = [tile.project_position(position) for position in positions]
        width = tile.convert_to_pixels(width_meters or 0, positions[0].lat)
        if is_near_tile(points, margin=width):
            paint = f'stroke="{color}" stroke-width="{width:.1f}"' if width else f'fill="{color}"'
            yield f'<path d="{format_path(points)}" {paint}/>'


def draw_district_labels(tile: Tile) -> Iterator[str]:
    if tile.zoom >= MIN_DISTRICT_ZOOM:
        yield from (draw_label(tile, name, center) for name, center in _load_districts().items())


def draw_label(tile: Tile, text: str, position: HasCoordinates) -> str:
    x, y = tile.project_position(position)
    if not is_near_tile([(x, y)], margin=MAX_LABEL_HALF_WIDTH):
        return ""
    return f'<text x="{x:.1f}" y="{y:.1f}">{escape(text.upper())}</text>'


@cache
def _load_shapes() -> list[Shape]:
    return [
        Shape(
            color=COLORS_BY_KIND[row["kind"]],
            width_meters=float(row["width_meters"]) if row["width_meters"] else None,
            positions=[Coordinates(*map(float, pair.split())) for pair in row["points"].split(";")],
        )
        for row in read_rows(MAP_SHAPES_PATH)
    ]


@cache
def _load_districts() -> dict[str, Coordinates]:
    rows_by_district = defaultdict(list)
    for path in PLACE_PATHS:
        for row in read_rows(path):
            rows_by_district[row["district"]].append(row)
    return {
        district: Coordinates(
            lat=median(float(row["lat"]) for row in rows),
            lng=median(float(row["lng"]) for row in rows),
        )
        for district, rows in rows_by_district.items()
        if len(rows) >= MIN_DISTRICT_PLACE_COUNT
    }

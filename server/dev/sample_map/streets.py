"""Fictional streets: one rotated and warped grid that continues across tiles and zoom levels."""

import math
import zlib
from collections import defaultdict
from collections.abc import Iterator
from itertools import product
from typing import NamedTuple

from dev.sample_map.tile import PARK_COLOR, TILE_SIZE, Point, Tile, format_path

# One grid unit is one pixel at this zoom.
GRID_ZOOM = 16
BLOCK_SIZE = 32
ROTATION_RADIANS = math.radians(-18)
WARP_WAVELENGTHS = (830, 3_100, 12_700, 53_000)
# The slopes sum to less than 1, so the warp has an inverse that iteration finds.
WARP_SLOPE = 0.2
INVERSION_STEP_COUNT = 40
MISSING_LANE_SHARE = 0.24
GREEN_BLOCK_SHARE = 0.015
GREEN_BLOCK_SIZE = 128
MIN_GREEN_BLOCK_ZOOM = 13


class StreetClass(NamedTuple):
    interval: int
    """The class applies to every grid line whose index is a multiple of this."""
    width: float
    color: str
    casing_color: str


LANE = StreetClass(1, 2, "#FAFBF9", "none")
STREET_CLASSES = (
    LANE,
    StreetClass(4, 4, "#FFFFFF", "none"),
    StreetClass(8, 7, "#FFFFFF", "#DFE2DC"),
    StreetClass(32, 7, "#FFE9AE", "#FFFFFF"),
)


def draw_streets(tile: Tile) -> Iterator[str]:
    block_size = BLOCK_SIZE << max(GRID_ZOOM - tile.zoom, 0)
    paths: dict[StreetClass, str] = defaultdict(str)
    for column, row in _iterate_blocks(tile, block_size):
        for line_index, end in ((column, (column, row + 1)), (row, (column + 1, row))):
            street_class = _classify_line(line_index)
            if street_class != LANE or _hash_to_fraction(column, row, *end) > MISSING_LANE_SHARE:
                paths[street_class] += _format_grid_path(tile, [(column, row), end], block_size)

    width_scale = 1.5 ** max(tile.zoom - GRID_ZOOM, 0)
    for street_class in STREET_CLASSES:
        path, width = paths[street_class], street_class.width * width_scale
        yield f'<path d="{path}" stroke="{street_class.casing_color}" stroke-width="{width + 2}"/>'
    for street_class in STREET_CLASSES:
        path, width = paths[street_class], street_class.width * width_scale
        yield f'<path d="{path}" stroke="{street_class.color}" stroke-width="{width}"/>'


def draw_green_blocks(tile: Tile) -> Iterator[str]:
    if tile.zoom < MIN_GREEN_BLOCK_ZOOM:
        return
    for column, row in _iterate_blocks(tile, GREEN_BLOCK_SIZE):
        if _hash_to_fraction(column, row) < GREEN_BLOCK_SHARE:
            corners = [(column, row), (column + 1, row), (column + 1, row + 1), (column, row + 1)]
            path = _format_grid_path(tile, corners, GREEN_BLOCK_SIZE)
            yield f'<path d="{path}" fill="{PARK_COLOR}"/>'


def _classify_line(line_index: int) -> StreetClass:
    return max(candidate for candidate in STREET_CLASSES if line_index % candidate.interval == 0)


def _hash_to_fraction(*values: int) -> float:
    return zlib.crc32(repr(values).encode()) / 2**32


def _iterate_blocks(tile: Tile, block_size: int) -> Iterator[tuple[int, int]]:
    """Yield the column and row of each block that can touch `tile`."""
    edges = (0, TILE_SIZE / 2, TILE_SIZE)
    grid_points = [_convert_to_grid(tile, point) for point in product(edges, edges)]
    columns, rows = (
        range(int(min(values) // block_size) - 1, int(max(values) // block_size) + 2)
        for values in zip(*grid_points, strict=True)
    )
    return product(columns, rows)


def _format_grid_path(tile: Tile, corners: list[tuple[int, int]], block_size: int) -> str:
    return format_path(
        _convert_to_tile(tile, (column * block_size, row * block_size)) for column, row in corners
    )


def _convert_to_tile(tile: Tile, grid_point: Point) -> Point:
    warp = _compute_warp(grid_point)
    x, y = _rotate_point((grid_point[0] + warp[0], grid_point[1] + warp[1]), ROTATION_RADIANS)
    scale = 2.0 ** (tile.zoom - GRID_ZOOM)
    return x * scale - tile.column * TILE_SIZE, y * scale - tile.row * TILE_SIZE


def _convert_to_grid(tile: Tile, point: Point) -> Point:
    scale = 2.0 ** (GRID_ZOOM - tile.zoom)
    x, y = (tile.column * TILE_SIZE + point[0]) * scale, (tile.row * TILE_SIZE + point[1]) * scale
    grid_point = warped_point = _rotate_point((x, y), -ROTATION_RADIANS)
    for _ in range(INVERSION_STEP_COUNT):
        warp = _compute_warp(grid_point)
        grid_point = (warped_point[0] - warp[0], warped_point[1] - warp[1])
    return grid_point


def _compute_warp(grid_point: Point) -> Point:
    x, y = grid_point
    return _sum_waves(0.45 * x + 0.89 * y), _sum_waves(0.8 * x - 0.6 * y)


def _sum_waves(distance: float) -> float:
    return sum(
        WARP_SLOPE * wavelength / math.tau * math.sin(math.tau * distance / wavelength)
        for wavelength in WARP_WAVELENGTHS
    )


def _rotate_point(point: Point, radians: float) -> Point:
    cosine, sine = math.cos(radians), math.sin(radians)
    return point[0] * cosine - point[1] * sine, point[0] * sine + point[1] * cosine

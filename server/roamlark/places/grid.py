"""Bounding boxes, and the two-level grid that narrows tag and name searches to an area."""

import math
from dataclasses import dataclass
from typing import NamedTuple

from roamlark.core.geometry import EARTH_RADIUS_METERS, Coordinates, HasCoordinates

METERS_PER_DEGREE = math.radians(EARTH_RADIUS_METERS)
MAX_FINE_CELL_COUNT = 56


class BoundingBox(NamedTuple):
    south: float
    west: float
    north: float
    east: float

    @property
    def center(self) -> Coordinates:
        lng = wrap_longitude((self.west + self.unwrapped_east) / 2)
        return Coordinates((self.south + self.north) / 2, lng)

    @property
    def crosses_antimeridian(self) -> bool:
        return self.west > self.east

    @property
    def unwrapped_east(self) -> float:
        return self.east + 360 if self.crosses_antimeridian else self.east


@dataclass(frozen=True)
class Grid:
    cells_per_degree: int
    first_cell_id: int = 0

    def get_cell_id(self, lat: float, lng: float) -> int:
        return self._encode_cell(self._get_row(lat), self._get_column(lng))

    def get_center(self, cell_id: int) -> tuple[float, float]:
        row, column = divmod(cell_id - self.first_cell_id, 360 * self.cells_per_degree)
        lat = (row + 0.5) / self.cells_per_degree - 90
        return lat, (column + 0.5) / self.cells_per_degree - 180

    def list_cell_ids(self, box: BoundingBox) -> list[int]:
        rows, columns = self._get_ranges(box)
        return [self._encode_cell(row, column) for row in rows for column in columns]

    def count_cells(self, box: BoundingBox) -> int:
        rows, columns = self._get_ranges(box)
        return len(rows) * len(columns)

    def _get_ranges(self, box: BoundingBox) -> tuple[range, range]:
        return (
            range(self._get_row(box.south), self._get_row(box.north) + 1),
            range(self._get_column(box.west), self._get_column(box.unwrapped_east) + 1),
        )

    def _get_row(self, lat: float) -> int:
        return int((lat + 90) * self.cells_per_degree)

    def _get_column(self, lng: float) -> int:
        return int((lng + 180) * self.cells_per_degree)

    def _encode_cell(self, row: int, column: int) -> int:
        column_count = 360 * self.cells_per_degree
        return self.first_cell_id + row * column_count + column % column_count


COARSE_GRID = Grid(cells_per_degree=2)
FINE_GRID = Grid(cells_per_degree=50, first_cell_id=1_000_000)


def wrap_longitude(lng: float) -> float:
    return (lng + 180) % 360 - 180


def build_bounding_box(south: float, west: float, north: float, east: float) -> BoundingBox:
    """Return the box with longitudes beyond ±180° wrapped, as a panned map reports them."""
    if east - west >= 360:
        return BoundingBox(south, -180, north, 180)
    return BoundingBox(south, wrap_longitude(west), north, wrap_longitude(east))


def compute_circle_box(center: HasCoordinates, radius_meters: float) -> BoundingBox:
    lat_margin = radius_meters / METERS_PER_DEGREE
    south, north = center.lat - lat_margin, center.lat + lat_margin
    if south <= -90 or north >= 90:
        return BoundingBox(max(south, -90), -180, min(north, 90), 180)
    sine = math.sin(math.radians(lat_margin)) / math.cos(math.radians(center.lat))
    lng_margin = math.degrees(math.asin(min(sine, 1)))
    return build_bounding_box(south, center.lng - lng_margin, north, center.lng + lng_margin)


def list_point_cell_ids(lat: float, lng: float) -> list[int]:
    return [COARSE_GRID.get_cell_id(lat, lng), FINE_GRID.get_cell_id(lat, lng)]


def list_covering_cell_ids(box: BoundingBox) -> list[int]:
    grid = FINE_GRID if FINE_GRID.count_cells(box) <= MAX_FINE_CELL_COUNT else COARSE_GRID
    return grid.list_cell_ids(box)

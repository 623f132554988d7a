import math
from collections.abc import Iterable
from dataclasses import dataclass

from roamlark.core.geometry import EARTH_RADIUS_METERS, Coordinates, HasCoordinates

TILE_SIZE = 256

LAND_COLOR = "#ECEEE9"
PARK_COLOR = "#CDE7D2"
WATER_COLOR = "#BBDEF0"

Point = tuple[float, float]


@dataclass(frozen=True)
class Tile:
    """One XYZ tile. Its points are in pixels from the top left corner."""

    zoom: int
    column: int
    row: int

    @property
    def world_size(self) -> int:
        return TILE_SIZE << self.zoom

    def project_position(self, position: HasCoordinates) -> Point:
        x = (position.lng + 180) / 360
        y = 0.5 - math.asinh(math.tan(math.radians(position.lat))) / math.tau
        return (
            x * self.world_size - self.column * TILE_SIZE,
            y * self.world_size - self.row * TILE_SIZE,
        )

    def unproject_point(self, point: Point) -> Coordinates:
        x = (self.column * TILE_SIZE + point[0]) / self.world_size
        y = (self.row * TILE_SIZE + point[1]) / self.world_size
        lat = math.degrees(math.atan(math.sinh((0.5 - y) * math.tau)))
        return Coordinates(lat, x % 1 * 360 - 180)

    def convert_to_pixels(self, meters: float, lat: float) -> float:
        parallel_meters = math.tau * EARTH_RADIUS_METERS * math.cos(math.radians(lat))
        return meters / parallel_meters * self.world_size


def is_near_tile(points: list[Point], margin: float) -> bool:
    """Return whether the bounding box of `points` is within `margin` pixels of the tile."""
    return all(
        max(values) > -margin and min(values) < TILE_SIZE + margin
        for values in zip(*points, strict=True)
    )


def format_path(points: Iterable[Point]) -> str:
    return "M" + "L".join(f"{x:.1f} {y:.1f}" for x, y in points)

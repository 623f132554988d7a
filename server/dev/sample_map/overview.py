"""Continents and large cities, for the zoom levels that have no streets."""

from collections.abc import Iterator
from functools import cache
from itertools import product

from tzfpy import get_tz

from dev.sample_map.features import draw_label
from dev.sample_map.tile import TILE_SIZE, WATER_COLOR, Point, Tile
from roamlark.places.city_index import City, load_city_index

SAMPLE_SPACING = 4
BLUR_MARGIN = 3 * SAMPLE_SPACING
LABEL_CELL_SIZE = (90, 30)
MIN_LABEL_POPULATION = 100_000

# Blurring and then sharpening the alpha channel turns square samples into a smooth coast.
SMOOTHING_FILTER = (
    '<filter id="smooth" color-interpolation-filters="sRGB"><feGaussianBlur stdDeviation="3"/>'
    '<feComponentTransfer><feFuncA type="linear" slope="10" intercept="-4.5"/>'
    "</feComponentTransfer></filter>"
)


def draw_oceans(tile: Tile) -> Iterator[str]:
    offsets = range(-BLUR_MARGIN, TILE_SIZE + BLUR_MARGIN, SAMPLE_SPACING)
    path = "".join(
        f"M{x} {y}h{SAMPLE_SPACING}v{SAMPLE_SPACING}H{x}"
        for x, y in product(offsets, offsets)
        if _is_ocean(tile, (x, y))
    )
    yield SMOOTHING_FILTER
    yield f'<path d="{path}" fill="{WATER_COLOR}" filter="url(#smooth)"/>'


def draw_city_labels(tile: Tile) -> Iterator[str]:
    return (draw_label(tile, city.name, city) for city in _list_labelled_cities(tile.zoom))


def _is_ocean(tile: Tile, point: Point) -> bool:
    position = tile.unproject_point(point)
    # International waters have the nautical time zones Etc/GMT±N.
    return get_tz(position.lng, position.lat).startswith("Etc/")


@cache
def _list_labelled_cities(zoom: int) -> list[City]:
    """Return the largest cities that have no larger labelled city in an adjacent label cell."""
    origin_tile = Tile(zoom, 0, 0)
    cities_by_cell: dict[tuple[int, int], City] = {}
    for city in sorted(load_city_index().entries_by_id.values(), key=lambda city: -city.population):
        if city.parent_id or city.population < MIN_LABEL_POPULATION:
            continue
        x, y = origin_tile.project_position(city)
        column, row = int(x // LABEL_CELL_SIZE[0]), int(y // LABEL_CELL_SIZE[1])
        adjacent_cells = product(range(column - 1, column + 2), range(row - 1, row + 2))
        if cities_by_cell.keys().isdisjoint(adjacent_cells):
            cities_by_cell[column, row] = city
    return list(cities_by_cell.values())

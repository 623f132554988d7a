"""Chooses the statements of a place search, each shaped for one index.

A circle is searched in rings from the centre outwards. In a dense city the first ring fills a
page, so the cost depends on the page size and not on the radius.
"""

from collections.abc import Iterator
from functools import lru_cache
from itertools import pairwise
from typing import NamedTuple

from sqlalchemy import JSON, ColumnElement, Double, Select, bindparam, column, func, select, true
from sqlalchemy.orm import aliased

from roamlark.places.expressions import (
    DISTANCE,
    HAS_CATEGORY,
    HAS_CATEGORY_UNINDEXED,
    LIMIT,
    OUTER_RADIUS,
    Filters,
    Parameters,
    Scan,
    build_cell_filter,
    get_box_filter,
)
from roamlark.places.grid import BoundingBox, compute_circle_box, list_covering_cell_ids
from roamlark.places.models import Place
from roamlark.places.query import PlaceQuery, PlaceSort
from roamlark.places.score_statements import build_score_scan

RING_RADII_METERS: dict[PlaceSort, tuple[int, ...]] = {
    PlaceSort.DISTANCE: (150, 300, 600, 1_200, 2_500, 5_000, 10_000, 25_000),
    PlaceSort.BEST: (1_000, 2_500, 8_000),
    PlaceSort.TOP: (),
}
# The index of tags resolves cells of about 2 km, so smaller rings would read the same rows again.
TAG_RING_RADII_METERS = RING_RADII_METERS | {PlaceSort.DISTANCE: (800, 4_000)}
# The score that a place loses between the centre and the outer edge of its ring.
DISTANCE_PENALTY = 0.15
# Sorting all places of a smaller circle is faster than finding them in score order.
MIN_SCORE_SCAN_RADIUS_METERS = 1_200
# With more categories, their B-tree costs a tag search more than it saves.
MAX_SELECTIVE_CATEGORY_COUNT = 4

INNER_RADIUS = bindparam("inner_radius", type_=Double)
IN_CELLS = build_cell_filter("cell_ids")
IN_CITY_UNINDEXED = Place.city_id.is_not_distinct_from(bindparam("city_id"))
RING_COLUMN_NAMES = ("inner_radius", "outer_radius", *BoundingBox._fields)
RINGS = (
    func.json_to_recordset(bindparam("rings", type_=JSON))
    .table_valued(*(column(name, Double) for name in RING_COLUMN_NAMES))
    .render_derived(with_types=True)
)
IN_RING_LATITUDES = Place.lat.between(RINGS.c.south, RINGS.c.north)
IN_RING_LONGITUDES = Place.lng.between(RINGS.c.west, RINGS.c.east)


class Ring(NamedTuple):
    inner_radius: float
    outer_radius: float
    box: BoundingBox


def iterate_statements(query: PlaceQuery, filters: Filters) -> Iterator[Scan]:
    """Yield statements whose results, joined and without repeated rows, are in ranking order."""
    if query.sort == PlaceSort.TOP and query.radius_meters >= MIN_SCORE_SCAN_RADIUS_METERS:
        yield build_score_scan(query, filters)
    if query.center is None:
        filters += (IN_CITY_UNINDEXED,)
    rings = _list_rings(query)
    if len(rings) > 1 and not query.has_tags:
        yield _build_circle_scan(query, filters, rings)
    else:
        # The planner needs the size of a ring to combine the index of tags with a B-tree.
        yield from (_build_ring_scan(query, filters, ring) for ring in rings)


def _list_rings(query: PlaceQuery) -> list[Ring]:
    radii_by_sort = TAG_RING_RADII_METERS if query.has_tags else RING_RADII_METERS
    radii = [radius for radius in radii_by_sort[query.sort] if radius < query.radius_meters]
    return [
        Ring(inner_radius, outer_radius, compute_circle_box(query.get_center(), outer_radius))
        for inner_radius, outer_radius in pairwise([0, *radii, query.radius_meters])
    ]


def _bind_ring(ring: Ring) -> Parameters:
    return dict(ring.box._asdict(), inner_radius=ring.inner_radius, outer_radius=ring.outer_radius)


def _build_circle_scan(query: PlaceQuery, filters: Filters, rings: list[Ring]) -> Scan:
    """Search all `rings` on the category B-trees, in one round trip."""
    box = rings[-1].box
    longitude_filter = get_box_filter(box) if box.crosses_antimeridian else IN_RING_LONGITUDES
    filters += (HAS_CATEGORY, IN_RING_LATITUDES, longitude_filter)
    parameters = {**box._asdict(), "rings": [_bind_ring(ring) for ring in rings]}
    return _select_all_rings(filters, query.sort), parameters


def _build_ring_scan(query: PlaceQuery, filters: Filters, ring: Ring) -> Scan:
    """Search `ring` on the category B-trees, the GIN index of tags, or both."""
    parameters = _bind_ring(ring)
    category_filters: Filters = (HAS_CATEGORY, get_box_filter(ring.box))
    if query.has_tags:
        filters += (IN_CELLS,)
        parameters["cell_ids"] = list_covering_cell_ids(ring.box)
        if not 0 < len(query.categories) <= MAX_SELECTIVE_CATEGORY_COUNT:
            category_filters = (HAS_CATEGORY_UNINDEXED,)
    statement = _select_ring(filters + category_filters, query.sort, INNER_RADIUS, OUTER_RADIUS)
    return statement, parameters


@lru_cache(maxsize=512)
def _select_all_rings(filters: Filters, sort: PlaceSort) -> Select[Place]:
    """A lateral join reads the rings in order until LIMIT. An ORDER BY would make it read all."""
    ring_places = _select_ring(filters, sort, RINGS.c.inner_radius, RINGS.c.outer_radius).lateral()
    places = select(aliased(Place, ring_places)).select_from(RINGS).join(ring_places, true())
    return places.limit(LIMIT)


@lru_cache(maxsize=512)
def _select_ring(
    filters: Filters,
    sort: PlaceSort,
    inner_radius: ColumnElement[float],
    outer_radius: ColumnElement[float],
) -> Select[Place]:
    ranks: dict[PlaceSort, ColumnElement[float]] = {
        PlaceSort.DISTANCE: DISTANCE,
        PlaceSort.BEST: DISTANCE * DISTANCE_PENALTY - Place.quality_score * outer_radius,
        PlaceSort.TOP: Place.quality_score.desc(),
    }
    is_in_ring = (inner_radius <= DISTANCE) & (outer_radius > DISTANCE)
    return select(Place).where(*filters, is_in_ring).order_by(ranks[sort], Place.id).limit(LIMIT)

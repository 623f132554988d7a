"""Builds the statements of a place search, each shaped for one index.

A circle is searched in rings from the centre outwards. In a dense city the first ring fills a
page, so the cost depends on the page size and not on the radius.
"""

from collections.abc import Iterator
from functools import lru_cache
from itertools import pairwise

from sqlalchemy import ColumnElement, Double, Select, bindparam, select

from roamlark.places.expressions import (
    DISTANCE,
    HAS_CATEGORY,
    HAS_CATEGORY_UNINDEXED,
    LIMIT,
    OUTER_RADIUS,
    WITHIN_OUTER_RADIUS,
    Filters,
    Parameters,
    build_cell_filter,
    get_box_filter,
)
from roamlark.places.grid import compute_circle_box, list_covering_cell_ids
from roamlark.places.models import Place
from roamlark.places.query import PlaceQuery, PlaceSort
from roamlark.places.score_statements import build_score_scan

RING_RADII_METERS = {
    PlaceSort.DISTANCE: (800, 4_000),
    PlaceSort.BEST: (1_000, 2_500, 8_000),
    PlaceSort.TOP: (),
}
# The score that a place loses between the centre and the outer edge of its ring.
DISTANCE_PENALTY = 0.15
# Sorting all places of a smaller circle is faster than finding them in score order.
MIN_SCORE_SCAN_RADIUS_METERS = 1_200
# With more categories, their B-tree costs a tag search more than it saves.
MAX_SELECTIVE_CATEGORY_COUNT = 4

BEYOND_INNER_RADIUS = bindparam("inner_radius", type_=Double) < DISTANCE
IN_CELLS = build_cell_filter("cell_ids")
IN_CITY_UNINDEXED = Place.city_id.is_not_distinct_from(bindparam("city_id"))
RANKS: dict[PlaceSort, ColumnElement[float]] = {
    PlaceSort.DISTANCE: DISTANCE,
    PlaceSort.BEST: DISTANCE * DISTANCE_PENALTY - Place.quality_score * OUTER_RADIUS,
    PlaceSort.TOP: Place.quality_score.desc(),
}


def iterate_statements(
    query: PlaceQuery, filters: Filters
) -> Iterator[tuple[Select[Place], Parameters]]:
    """Yield statements whose results, joined and without repeated rows, are in ranking order."""
    if query.sort == PlaceSort.TOP and query.radius_meters >= MIN_SCORE_SCAN_RADIUS_METERS:
        yield build_score_scan(query, filters)
    if query.center is None:
        filters += (IN_CITY_UNINDEXED,)
    radii = [radius for radius in RING_RADII_METERS[query.sort] if radius < query.radius_meters]
    for inner_radius, outer_radius in pairwise([0, *radii, query.radius_meters]):
        area_filters, parameters = _describe_area(query, outer_radius)
        area_filters += (WITHIN_OUTER_RADIUS,)
        if inner_radius:
            area_filters += (BEYOND_INNER_RADIUS,)
        parameters.update(inner_radius=inner_radius, outer_radius=outer_radius)
        yield _build_statement(filters + area_filters, query.sort), parameters


def _describe_area(query: PlaceQuery, radius_meters: float) -> tuple[Filters, Parameters]:
    """Return conditions for the category B-trees, the GIN index of tags, or both."""
    box = compute_circle_box(query.get_center(), radius_meters)
    category_filters: Filters = (HAS_CATEGORY, get_box_filter(box))
    if not query.tags and not query.any_tags:
        return category_filters, box._asdict()
    if not 0 < len(query.categories) <= MAX_SELECTIVE_CATEGORY_COUNT:
        category_filters = (HAS_CATEGORY_UNINDEXED,)
    return (IN_CELLS, *category_filters), {**box._asdict(), "cell_ids": list_covering_cell_ids(box)}


@lru_cache(maxsize=512)
def _build_statement(filters: Filters, sort: PlaceSort) -> Select[Place]:
    return select(Place).where(*filters).order_by(RANKS[sort], Place.id).limit(LIMIT)

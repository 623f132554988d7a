"""Builds the statements of a place search, each shaped for one index.

A circle is searched in rings from the centre outwards. In a dense city the first ring fills a
page, so the cost depends on the page size and not on the radius.
"""

from collections.abc import Iterator
from functools import lru_cache
from itertools import pairwise

from sqlalchemy import ColumnElement, Double, Select, bindparam, func, select, true
from sqlalchemy.orm import aliased

from roamlark.places.expressions import (
    CATEGORIES,
    DISTANCE,
    HAS_CATEGORY,
    HAS_CATEGORY_UNINDEXED,
    LIMIT,
    Filters,
    Parameters,
    build_cell_filter,
    get_box_filter,
)
from roamlark.places.grid import compute_circle_box, list_covering_cell_ids
from roamlark.places.models import Place
from roamlark.places.query import PlaceQuery, PlaceSort

RING_RADII_METERS = {
    PlaceSort.DISTANCE: (800, 4_500),
    PlaceSort.BEST: (1_000, 2_500, 8_000),
    PlaceSort.TOP: (),
}
# The score that a place loses between the centre and the outer edge of its ring.
DISTANCE_PENALTY = 0.15
CITY_SEARCH_RADIUS_METERS = 70_000

OUTER_RADIUS = bindparam("outer_radius", type_=Double)
WITHIN_OUTER_RADIUS = DISTANCE <= OUTER_RADIUS
BEYOND_INNER_RADIUS = bindparam("inner_radius", type_=Double) < DISTANCE
IN_CELLS = build_cell_filter("cell_ids")
IN_CITY = Place.city_id == bindparam("city_id")
IN_CITY_UNINDEXED = Place.city_id.is_not_distinct_from(bindparam("city_id"))
HAS_ONLY_CATEGORY = Place.category == bindparam("category")
RANKS: dict[PlaceSort, ColumnElement[float]] = {
    PlaceSort.DISTANCE: DISTANCE,
    PlaceSort.BEST: DISTANCE * DISTANCE_PENALTY - Place.quality_score * OUTER_RADIUS,
    PlaceSort.TOP: Place.quality_score.desc(),
}


def iterate_statements(
    query: PlaceQuery, filters: Filters
) -> Iterator[tuple[Select[Place], Parameters]]:
    """Yield statements whose results, one after another, are in ranking order."""
    if query.center:
        yield from _iterate_rings(query, filters, query.radius_meters)
    elif query.sort == PlaceSort.DISTANCE:
        yield from _iterate_rings(query, (*filters, IN_CITY_UNINDEXED), CITY_SEARCH_RADIUS_METERS)
    elif query.tags or query.any_tags:
        area_filters, parameters = _describe_area(query, CITY_SEARCH_RADIUS_METERS)
        if len(query.categories) == 1:
            # Lets the planner read the city's best first when the tag is common.
            area_filters += (HAS_ONLY_CATEGORY,)
            parameters["category"] = query.categories[0]
        yield _build_statement((*filters, *area_filters, IN_CITY), PlaceSort.TOP), parameters
    else:
        yield _build_city_statement(filters), {}


def _iterate_rings(
    query: PlaceQuery, filters: Filters, radius_meters: float
) -> Iterator[tuple[Select[Place], Parameters]]:
    radii = [radius for radius in RING_RADII_METERS[query.sort] if radius < radius_meters]
    for inner_radius, outer_radius in pairwise([0, *radii, radius_meters]):
        area_filters, parameters = _describe_area(query, outer_radius)
        area_filters += (WITHIN_OUTER_RADIUS,)
        if inner_radius:
            area_filters += (BEYOND_INNER_RADIUS,)
        parameters.update(inner_radius=inner_radius, outer_radius=outer_radius)
        yield _build_statement(filters + area_filters, query.sort), parameters


def _describe_area(query: PlaceQuery, radius_meters: float) -> tuple[Filters, Parameters]:
    """Select the GIN index for a search with tags, and the category B-tree otherwise."""
    box = compute_circle_box(query.get_center(), radius_meters)
    if not query.tags and not query.any_tags:
        return (HAS_CATEGORY, get_box_filter(box)), box._asdict()
    filters: Filters = (IN_CELLS, HAS_CATEGORY_UNINDEXED) if query.categories else (IN_CELLS,)
    return filters, {"cell_ids": list_covering_cell_ids(box)}


@lru_cache(maxsize=256)
def _build_statement(filters: Filters, sort: PlaceSort) -> Select[Place]:
    return select(Place).where(*filters).order_by(RANKS[sort], Place.id).limit(LIMIT)


@lru_cache(maxsize=256)
def _build_city_statement(filters: Filters) -> Select[Place]:
    """The city index orders by score within a category, so merge the best of each category."""
    names = func.unnest(CATEGORIES).table_valued("category").render_derived()
    statement = _build_statement((*filters, IN_CITY), PlaceSort.TOP)
    best_of_category = statement.where(Place.category == names.c.category).lateral()
    place = aliased(Place, best_of_category)
    merged = select(place).select_from(names).join(best_of_category, true())
    return merged.order_by(place.quality_score.desc(), place.id).limit(LIMIT)

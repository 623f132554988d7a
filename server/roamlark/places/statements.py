"""Builds the statements of a place search, each shaped for one index.

A circle is searched in rings from the centre outwards. In a dense city the first ring fills a
page, so the cost depends on the page size and not on the radius.
"""

from collections.abc import Callable, Iterator, Sequence
from functools import partial
from itertools import pairwise

from sqlalchemy import ColumnElement, Select, Text, func, literal, select, true
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import aliased

from roamlark.places.categories import Category
from roamlark.places.expressions import build_box_filter, build_cell_filter, build_distance
from roamlark.places.grid import compute_circle_box
from roamlark.places.models import Place
from roamlark.places.query import Filters, PlaceQuery, PlaceSort

RING_RADII_METERS = {
    PlaceSort.DISTANCE: (700, 2_500, 8_000),
    PlaceSort.BEST: (1_000, 2_500, 8_000),
    PlaceSort.TOP: (),
}
# The score that a place loses between the centre and the outer edge of its ring.
DISTANCE_PENALTY = 0.15
CITY_SEARCH_RADIUS_METERS = 70_000

StatementBuilder = Callable[[int], Select[Place]]
"""Takes the row limit."""


def iterate_statements(query: PlaceQuery, filters: Filters) -> Iterator[StatementBuilder]:
    """Yield builders of statements whose results, one after another, are in ranking order."""
    if query.center is None and query.sort != PlaceSort.DISTANCE:
        yield partial(_build_city_statement, query, filters)
        return
    radius_meters = query.radius_meters if query.center else CITY_SEARCH_RADIUS_METERS
    radii = [radius for radius in RING_RADII_METERS[query.sort] if radius < radius_meters]
    for inner_radius, outer_radius in pairwise([0, *radii, radius_meters]):
        yield partial(_build_ring_statement, query, filters, inner_radius, outer_radius)


def build_unindexed_category_filter(categories: Sequence[Category]) -> ColumnElement[bool]:
    """A plain IN would make the planner add a worldwide index scan of each category."""
    return func.array_position(_build_category_array(categories), Place.category).is_not(None)


def _build_ring_statement(
    query: PlaceQuery, filters: Filters, inner_radius: float, outer_radius: float, limit: int
) -> Select[Place]:
    distance = build_distance(query.get_center())
    filters = [*filters, *_list_area_filters(query, outer_radius), distance <= outer_radius]
    if inner_radius:
        filters.append(distance > inner_radius)
    if query.center is None:
        filters.append(Place.city_id.is_not_distinct_from(query.city_id))
    rank = _build_rank(query.sort, distance, outer_radius)
    return select(Place).where(*filters).order_by(rank, Place.id).limit(limit)


def _build_rank(
    sort: PlaceSort, distance: ColumnElement[float], radius_meters: float
) -> ColumnElement[float]:
    if sort == PlaceSort.DISTANCE:
        return distance
    if sort == PlaceSort.TOP:
        return Place.quality_score.desc()
    return distance * (DISTANCE_PENALTY / radius_meters) - Place.quality_score


def _list_area_filters(query: PlaceQuery, radius_meters: float) -> Filters:
    box = compute_circle_box(query.get_center(), radius_meters)
    if not query.tags and not query.any_tags:
        return [Place.category.in_(query.categories or list(Category)), build_box_filter(box)]
    filters = [build_cell_filter(box), build_box_filter(box)]
    if query.categories:
        filters.append(build_unindexed_category_filter(query.categories))
    return filters


def _build_city_statement(query: PlaceQuery, filters: Filters, limit: int) -> Select[Place]:
    statement = (
        select(Place).where(*filters).order_by(Place.quality_score.desc(), Place.id).limit(limit)
    )
    statement = statement.where(Place.city_id == query.city_id)
    if len(query.categories) == 1:
        statement = statement.where(Place.category == query.categories[0])
    if query.tags or query.any_tags:
        return statement.where(*_list_area_filters(query, CITY_SEARCH_RADIUS_METERS))

    # The index orders by score within a category, so take the best of each and merge them.
    categories = _build_category_array(query.categories or list(Category))
    names = func.unnest(categories).table_valued("category").render_derived()
    best_of_category = statement.where(Place.category == names.c.category).lateral()
    place = aliased(Place, best_of_category)
    merged = select(place).select_from(names).join(best_of_category, true())
    return merged.order_by(place.quality_score.desc(), place.id).limit(limit)


def _build_category_array(categories: Sequence[Category]) -> ColumnElement[Sequence[str]]:
    return literal([category.value for category in categories], ARRAY(Text))

"""Reads the best places of a city or a large circle from an index in score order.

The scan stops at a score cutoff, because a selective filter would otherwise make it read every
place in the area. Its rows are therefore the start of the complete result, and often a full page.
"""

from functools import lru_cache

from sqlalchemy import ARRAY, Integer, ScalarSelect, Select, bindparam, func, select, true
from sqlalchemy.orm import InstrumentedAttribute, aliased
from sqlalchemy.sql import FromClause

from roamlark.places.categories import Category
from roamlark.places.expressions import (
    CATEGORIES,
    DISTANCE,
    IS_VISIBLE,
    LIMIT,
    OUTER_RADIUS,
    Filters,
    Scan,
    get_box_filter,
)
from roamlark.places.grid import COARSE_GRID
from roamlark.places.models import Place
from roamlark.places.query import PlaceQuery

# Without conditions, the only rows that the scan discards are closed or hidden places.
UNFILTERED_ROWS_PER_RESULT = 2
FILTERED_ROWS_PER_RESULT = 10
# With conditions, the cutoff admits at least this many rows, shared among the categories.
MIN_SCANNED_ROW_COUNT = 2_000

AREA_IDS = bindparam("area_ids", type_=ARRAY(Integer))
CUTOFF_OFFSET = bindparam("cutoff_offset", type_=Integer)
WITHIN_OUTER_RADIUS = DISTANCE <= OUTER_RADIUS

AreaColumn = InstrumentedAttribute[int | None]


def build_score_scan(query: PlaceQuery, filters: Filters) -> Scan:
    cutoff_offset = _choose_cutoff_offset(query, filters)
    if query.center is None:
        statement = _build_statement(Place.city_id, (), filters)
        return statement, {"area_ids": [query.city_id], "cutoff_offset": cutoff_offset}
    box = query.compute_box()
    circle_filters = (get_box_filter(box), WITHIN_OUTER_RADIUS)
    return _build_statement(Place.coarse_cell_id, circle_filters, filters), {
        **box._asdict(),
        "area_ids": COARSE_GRID.list_cell_ids(box),
        "outer_radius": query.radius_meters,
        "cutoff_offset": cutoff_offset,
    }


def _choose_cutoff_offset(query: PlaceQuery, filters: Filters) -> int:
    result_count = query.offset + query.limit
    if all(condition is IS_VISIBLE for condition in filters):
        return UNFILTERED_ROWS_PER_RESULT * result_count
    min_offset = MIN_SCANNED_ROW_COUNT // len(query.categories or Category)
    return max(min_offset, FILTERED_ROWS_PER_RESULT * result_count)


@lru_cache(maxsize=256)
def _build_statement(
    area_column: AreaColumn, index_filters: Filters, filters: Filters
) -> Select[Place]:
    """The indexes order by score within an area and a category, so merge the best of each pair."""
    pairs, pair_filters = _build_pairs(area_column)
    is_above_cutoff = Place.quality_score >= _build_cutoff(area_column, index_filters)
    best_of_pair = (
        select(Place)
        .where(*pair_filters, *index_filters, is_above_cutoff, *filters)
        # The indexes lack the id, so ordering by it too would read every row above the cutoff.
        .order_by(Place.quality_score.desc())
        .fetch(LIMIT, with_ties=True)
        .lateral()
    )
    place = aliased(Place, best_of_pair)
    merged = select(place).select_from(pairs).join(best_of_pair, true())
    return merged.order_by(place.quality_score.desc(), place.id).limit(LIMIT)


def _build_cutoff(area_column: AreaColumn, index_filters: Filters) -> ScalarSelect[float]:
    """Return the highest score that any pair has at `CUTOFF_OFFSET`, read from the index alone."""
    pairs, pair_filters = _build_pairs(area_column)
    score_of_pair = (
        select(Place.quality_score)
        .where(*pair_filters, *index_filters)
        .order_by(Place.quality_score.desc())
        .offset(CUTOFF_OFFSET)
        .limit(1)
        .correlate_except(Place)
        .lateral()
    )
    cutoff = func.coalesce(func.max(score_of_pair.c.quality_score), 0)
    return select(cutoff).select_from(pairs).join(score_of_pair, true()).scalar_subquery()


def _build_pairs(area_column: AreaColumn) -> tuple[FromClause, Filters]:
    """Return every pair of an area and a category, and the conditions for a place to be in one."""
    areas = func.unnest(AREA_IDS).table_valued("id").render_derived()
    categories = func.unnest(CATEGORIES).table_valued("name").render_derived()
    pair_filters = (area_column == areas.c.id, Place.category == categories.c.name)
    return areas.join(categories, true()), pair_filters

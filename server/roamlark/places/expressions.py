"""SQL expressions that the place queries share.

They are constants with named parameters, because building a statement takes longer than running
it. Each search builds a statement once per combination of conditions and binds values per call.
"""

from collections.abc import Collection, Iterable
from typing import Any

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Double,
    Integer,
    Select,
    SQLColumnExpression,
    Text,
    any_,
    bindparam,
    func,
    literal,
)

from roamlark.core.geometry import HasCoordinates
from roamlark.places.categories import Category
from roamlark.places.grid import COARSE_GRID, FINE_GRID, BoundingBox
from roamlark.places.models import Place, PlaceState

Filters = tuple[ColumnElement[bool], ...]
Parameters = dict[str, Any]
Scan = tuple[Select[Place], Parameters]

LIMIT = bindparam("limit", type_=Integer)
CATEGORIES = bindparam("categories", type_=ARRAY(Text))
# In metres. The places migration defines the SQL function.
DISTANCE = func.compute_distance_meters(
    Place.lat,
    Place.lng,
    bindparam("lat", type_=Double),
    bindparam("lng", type_=Double),
    type_=Double,
)
OUTER_RADIUS = bindparam("outer_radius", type_=Double)

IS_VISIBLE = Place.state == PlaceState.VISIBLE
HAS_CATEGORY = Place.category == any_(CATEGORIES)
# Beside a GIN condition, HAS_CATEGORY makes the planner also scan each category worldwide.
HAS_CATEGORY_UNINDEXED = func.array_position(CATEGORIES, Place.category).is_not(None)

_IN_LATITUDES = Place.lat.between(bindparam("south"), bindparam("north"))
_IS_EAST_OF_WEST_EDGE = Place.lng >= bindparam("west")
_IS_WEST_OF_EAST_EDGE = Place.lng <= bindparam("east")
_IN_BOX = _IN_LATITUDES & _IS_EAST_OF_WEST_EDGE & _IS_WEST_OF_EAST_EDGE
_IN_ANTIMERIDIAN_BOX = _IN_LATITUDES & (_IS_EAST_OF_WEST_EDGE | _IS_WEST_OF_EAST_EDGE)


def get_box_filter(box: BoundingBox) -> ColumnElement[bool]:
    """The filter's parameters are `box._asdict()`."""
    return _IN_ANTIMERIDIAN_BOX if box.crosses_antimeridian else _IN_BOX


def bind_center(center: HasCoordinates) -> Parameters:
    return {"lat": center.lat, "lng": center.lng}


def bind_categories(categories: Collection[Category]) -> Parameters:
    return {"categories": [category.value for category in categories or Category]}


def build_cell_filter(parameter_name: str) -> ColumnElement[bool]:
    return Place.grid_cell_ids.bool_op("&&")(bindparam(parameter_name, type_=ARRAY(Integer)))


def build_fine_cell_filter(cell_ids: Collection[int]) -> ColumnElement[bool]:
    """Match thousands of fine cells. GIN slows with each key, so it gets only their parents."""
    coarse_ids = {COARSE_GRID.get_cell_id(*FINE_GRID.get_center(cell_id)) for cell_id in cell_ids}
    fine_cell_id: ColumnElement[int] = Place.grid_cell_ids[2]
    is_listed = fine_cell_id == any_(literal(list(cell_ids), ARRAY(Integer)))
    return Place.grid_cell_ids.bool_op("&&")(list(coarse_ids)) & is_listed


def is_any_of(column: SQLColumnExpression[str], values: Iterable[str]) -> ColumnElement[bool]:
    """Like `column.in_(values)`, with one array parameter instead of one parameter per value."""
    return column == any_(literal(list(values), ARRAY(Text)))

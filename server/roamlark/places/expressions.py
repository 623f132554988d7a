"""SQL expressions that the place queries share."""

from collections.abc import Collection, Iterable
from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Double,
    Integer,
    SQLColumnExpression,
    Text,
    any_,
    cast,
    func,
    literal,
)
from tzfpy import get_tz

from roamlark.core.geometry import HasCoordinates
from roamlark.places.grid import COARSE_GRID, FINE_GRID, BoundingBox, list_covering_cell_ids
from roamlark.places.models import Place, PlaceState
from roamlark.places.time_spans import MINUTES_PER_DAY

IS_VISIBLE = Place.state == PlaceState.VISIBLE


def build_distance(center: HasCoordinates) -> ColumnElement[float]:
    """Return metres from `center`. The places migration defines the SQL function."""
    return func.compute_distance_meters(Place.lat, Place.lng, center.lat, center.lng, type_=Double)


def build_box_filter(box: BoundingBox) -> ColumnElement[bool]:
    lat_filter = Place.lat.between(box.south, box.north)
    if box.west <= box.east:
        return lat_filter & Place.lng.between(box.west, box.east)
    return lat_filter & ((Place.lng >= box.west) | (Place.lng <= box.east))


def build_cell_filter(box: BoundingBox) -> ColumnElement[bool]:
    return Place.grid_cell_ids.bool_op("&&")(list_covering_cell_ids(box))


def build_fine_cell_filter(cell_ids: Collection[int]) -> ColumnElement[bool]:
    """Match thousands of fine cells. GIN slows with each key, so it gets only their parents."""
    coarse_ids = {COARSE_GRID.get_cell_id(*FINE_GRID.get_center(cell_id)) for cell_id in cell_ids}
    is_listed: ColumnElement[bool] = Place.grid_cell_ids[2] == any_(
        literal(list(cell_ids), ARRAY(Integer))
    )
    return Place.grid_cell_ids.bool_op("&&")(list(coarse_ids)) & is_listed


def build_possibly_open_filter(moment: datetime, center: HasCoordinates) -> ColumnElement[bool]:
    """Narrow by the weekly index. The caller still evaluates each row's hours for the date."""
    time_zone = get_tz(center.lng, center.lat) or "UTC"
    local_time = moment.astimezone(ZoneInfo(time_zone))
    minute = local_time.weekday() * MINUTES_PER_DAY + local_time.hour * 60 + local_time.minute
    # The minute does not apply to a place across a time zone border.
    is_in_other_zone = Place.open_minutes.is_not(None) & (Place.time_zone != time_zone)
    return Place.open_minutes.bool_op("@>")(cast(minute, Integer)) | is_in_other_zone


def is_any_of(column: SQLColumnExpression[str], values: Iterable[str]) -> ColumnElement[bool]:
    """Like `column.in_(values)`, with one array parameter instead of one parameter per value."""
    return column == any_(literal(list(values), ARRAY(Text)))

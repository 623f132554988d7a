"""SQL conditions that narrow places by their weekly hours, before the date is evaluated."""

from datetime import datetime, timedelta
from itertools import product, starmap
from zoneinfo import ZoneInfo

from sqlalchemy import Integer, bindparam
from tzfpy import get_tz

from roamlark.core.geometry import Coordinates
from roamlark.places.expressions import Filters, Parameters
from roamlark.places.grid import BoundingBox
from roamlark.places.models import HAS_NIGHT_HOURS, NIGHT_MINUTES, Place
from roamlark.places.schedule import get_week_minute
from roamlark.places.time_spans import MINUTES_PER_DAY

HAS_UNKNOWN_HOURS = Place.open_minutes.is_(None)
INCLUDES_FIRST_MINUTE = Place.open_minutes.bool_op("@>")(bindparam("first_minute", type_=Integer))
INCLUDES_LAST_MINUTE = Place.open_minutes.bool_op("@>")(bindparam("last_minute", type_=Integer))
# The minutes are local to the centre of the search, so they cannot narrow places in another zone.
MAY_BE_OPEN = (INCLUDES_FIRST_MINUTE & INCLUDES_LAST_MINUTE) | (
    ~HAS_UNKNOWN_HOURS & (Place.time_zone != bindparam("time_zone"))
)


def describe_open_span(
    box: BoundingBox, start: datetime, end: datetime | None = None
) -> tuple[Filters, Parameters]:
    """Return the conditions for places in `box` that may be open from `start` until `end`."""
    zone = _find_zone(box.center)
    last_moment = max(start, end - timedelta(seconds=1)) if end else start
    parameters = {
        "time_zone": zone.key,
        "first_minute": get_week_minute(start.astimezone(zone)),
        "last_minute": get_week_minute(last_moment.astimezone(zone)),
    }
    if _is_night_throughout(box, start) or (end and _is_night_throughout(box, last_moment)):
        return (MAY_BE_OPEN, HAS_NIGHT_HOURS), parameters
    return (MAY_BE_OPEN,), parameters


def _is_night_throughout(box: BoundingBox, moment: datetime) -> bool:
    corners = starmap(Coordinates, product((box.south, box.north), (box.west, box.east)))
    zones = {_find_zone(position) for position in (box.center, *corners)}
    minutes = (get_week_minute(moment.astimezone(zone)) % MINUTES_PER_DAY for zone in zones)
    return all(minute in NIGHT_MINUTES for minute in minutes)


def _find_zone(position: Coordinates) -> ZoneInfo:
    return ZoneInfo(get_tz(position.lng, position.lat) or "UTC")

"""Reduces a GeoJSON geometry to the position of its pin."""

import math
from typing import Any, NamedTuple

from shapely.errors import ShapelyError
from shapely.geometry import shape

from roamlark.places.grid import METERS_PER_DEGREE


class Footprint(NamedTuple):
    lat: float
    lng: float
    area_square_meters: float = 0


def compute_footprint(geometry: Any) -> Footprint:
    """Raise ValueError if `geometry` is invalid or not in WGS 84 degrees."""
    try:
        footprint = _reduce_geometry(geometry)
    except (ShapelyError, LookupError, TypeError, AttributeError):
        raise ValueError("geometry is missing or invalid") from None
    if not (-90 <= footprint.lat <= 90 and -180 <= footprint.lng <= 180):
        raise ValueError(f"lat={footprint.lat}, lng={footprint.lng} is out of range")
    return footprint


def _reduce_geometry(geometry: Any) -> Footprint:
    if geometry["type"] == "Point":
        return Footprint(float(geometry["coordinates"][1]), float(geometry["coordinates"][0]))
    outline = shape(geometry)
    point = outline.centroid
    if outline.area and not (outline.is_valid and outline.contains(point)):
        point = outline.representative_point()
    area_square_meters = outline.area * METERS_PER_DEGREE**2 * math.cos(math.radians(point.y))
    return Footprint(point.y, point.x, area_square_meters)

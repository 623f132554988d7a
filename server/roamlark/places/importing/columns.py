"""Derives the column values of a place from its record."""

from functools import lru_cache
from typing import Any

from tzfpy import get_tz

from roamlark.places.city_index import compute_edge_distance, find_nearest_city
from roamlark.places.grid import list_point_cell_ids
from roamlark.places.importing.records import PlaceRecord, compute_content_hash
from roamlark.places.kinds import derive_is_indoor, derive_kind, derive_visit_minutes
from roamlark.places.models import PlaceState
from roamlark.places.names import build_search_name
from roamlark.places.schedule import ALWAYS_CLOSED, compute_week_minutes
from roamlark.places.tags import expand_tags

MAX_METERS_OUTSIDE_CITY = 30_000


def derive_columns(record: PlaceRecord) -> dict[str, Any]:
    """Return every column that depends on `record` alone."""
    city = find_nearest_city(record)
    meters_outside_city = compute_edge_distance(record, city)
    search_name = build_search_name(record.name, record.local_name, *record.alternate_names)
    tags = expand_tags(record.tags, record.category, search_name)
    opening_hours = ALWAYS_CLOSED if record.is_closed else record.opening_hours
    is_indoor = record.is_indoor
    return {
        "id": record.id,
        "source": record.source,
        "state": PlaceState.CLOSED if record.is_closed else PlaceState.VISIBLE,
        "name": record.name,
        "local_name": record.local_name,
        "kind": record.kind or derive_kind(record.category, [*record.tags, *tags]),
        "category": record.category,
        "tags": tags,
        "lat": record.lat,
        "lng": record.lng,
        "city_id": city.id if meters_outside_city <= MAX_METERS_OUTSIDE_CITY else None,
        "district": record.district,
        "address": record.address,
        "country_code": city.country_code,
        "time_zone": get_tz(record.lng, record.lat) or city.time_zone,
        "opening_hours": opening_hours,
        "price_level": record.price_level,
        "is_free": bool(record.is_free),
        "admission": record.admission,
        "phone": record.phone,
        "website": record.website,
        "description": record.description,
        "photos": list(record.photos),
        "visit_minutes": record.visit_minutes or derive_visit_minutes(record.category, tags),
        "is_indoor": derive_is_indoor(record.category, tags) if is_indoor is None else is_indoor,
        "quality_score": record.quality_score,
        "search_name": search_name,
        "grid_cell_ids": list_point_cell_ids(record.lat, record.lng),
        "open_minutes": _format_open_minutes(opening_hours),
        "content_hash": compute_content_hash(record),
    }


@lru_cache(maxsize=32768)
def _format_open_minutes(expression: str | None) -> str | None:
    """Return an `int4multirange` literal, or None if the hours are unknown."""
    ranges = compute_week_minutes(expression) if expression else None
    if ranges is None:
        return None
    return "{" + ",".join(f"[{start},{end})" for start, end in ranges) + "}"

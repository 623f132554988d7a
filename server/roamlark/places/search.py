"""Search by category, tags, price and opening time, around a position or in a city."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum

from sqlalchemy import case, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.core.geometry import HasCoordinates
from roamlark.places.categories import Category
from roamlark.places.cities import find_nearest_city, get_city
from roamlark.places.expressions import (
    IS_VISIBLE,
    build_box_filter,
    build_distance,
    build_possibly_open_filter,
)
from roamlark.places.grid import compute_circle_box
from roamlark.places.hours import OpenState, get_open_state
from roamlark.places.models import Place
from roamlark.places.trip_candidates import list_trip_candidates

__all__ = ["PlaceQuery", "PlaceSort", "list_trip_candidates", "search_places"]

PRICE_LEVEL = case(
    (Place.is_free, 0), else_=func.coalesce(Place.price_level, Place.reported_price_level)
)


class PlaceSort(StrEnum):
    BEST = "best"
    DISTANCE = "distance"


@dataclass(frozen=True, kw_only=True)
class PlaceQuery:
    """With `center`, the search covers a circle. With only `city_id`, it covers that city."""

    center: HasCoordinates | None = None
    radius_meters: float = 5_000
    city_id: int | None = None
    categories: Sequence[Category] = ()
    tags: Collection[str] = ()
    """A place must have all of these."""
    any_tags: Collection[str] = ()
    excluded_tags: Collection[str] = ()
    min_price_level: int | None = None
    max_price_level: int | None = None
    """0 asks for free entry."""
    open_at: datetime | None = None
    open_until: datetime | None = None
    """A place must stay open from `open_at` until this time."""
    is_indoor: bool | None = None
    sort: PlaceSort = PlaceSort.BEST
    excluded_ids: Collection[str] = ()
    limit: int = 20
    offset: int = 0


async def search_places(db: AsyncSession, query: PlaceQuery) -> list[Place]:
    """Return known matches first, then places whose hours or price are unknown."""
    center = query.center or get_city(query.city_id or 0)
    statement = select(Place).where(IS_VISIBLE, Place.id.not_in(query.excluded_ids))
    if query.center:
        box = compute_circle_box(center, query.radius_meters)
        statement = statement.where(
            build_box_filter(box), build_distance(center) <= query.radius_meters
        )
    else:
        statement = statement.where(Place.city_id == query.city_id)
    statement = statement.where(
        Place.category.in_(query.categories or list(Category)),
        Place.tags.contains(list(query.tags)),
        ~Place.tags.overlap(list(query.excluded_tags)),
    )
    if query.any_tags:
        statement = statement.where(Place.tags.overlap(list(query.any_tags)))
    if query.is_indoor is not None:
        statement = statement.where(Place.is_indoor == query.is_indoor)
    if query.open_at:
        is_open = build_possibly_open_filter(query.open_at, find_nearest_city(center).time_zone)
        statement = statement.where(is_open.is_not(False)).order_by(is_open.is_(None))
    if query.min_price_level is not None or query.max_price_level is not None:
        highest = 4 if query.max_price_level is None else query.max_price_level
        is_match = PRICE_LEVEL.between(query.min_price_level or 0, highest)
        statement = statement.where(PRICE_LEVEL.is_(None) | is_match)
        statement = statement.order_by(PRICE_LEVEL.is_(None))
    if query.sort == PlaceSort.BEST:
        statement = statement.order_by(Place.quality_score.desc())
    end = query.offset + query.limit
    places = await db.scalars(statement.order_by(build_distance(center), Place.id).limit(2 * end))
    return [
        place
        for place in places
        if not query.open_at
        or get_open_state(place, query.open_at, query.open_until) != OpenState.CLOSED
    ][query.offset : end]

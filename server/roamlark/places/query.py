"""The conditions of a place search, and their translation to SQL."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import NamedTuple

from sqlalchemy import ColumnElement, case, func

from roamlark.core.errors import InvalidRequestError
from roamlark.core.geometry import HasCoordinates
from roamlark.places.categories import Category
from roamlark.places.cities import get_city
from roamlark.places.expressions import IS_VISIBLE, build_possibly_open_filter
from roamlark.places.models import Place

MAX_PRICE_LEVEL = 4
PRICE_LEVEL = case(
    (Place.is_free, 0), else_=func.coalesce(Place.price_level, Place.reported_price_level)
)

Filters = list[ColumnElement[bool]]


class PlaceSort(StrEnum):
    BEST = "best"
    """Good places within a short walk first, then those further out."""
    TOP = "top"
    """By score alone, across the whole area. Suits a district or a map viewport."""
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

    def get_center(self) -> HasCoordinates:
        if self.center:
            return self.center
        if self.city_id is None:
            raise InvalidRequestError("center or city_id is required")
        return get_city(self.city_id)


class Tier(NamedTuple):
    """Places that are equally certain to satisfy the time and price conditions."""

    has_known_hours: bool
    filters: Filters


def list_filters(query: PlaceQuery) -> Filters:
    """Return the conditions other than area, category, time and price."""
    filters = [IS_VISIBLE]
    if query.tags:
        filters.append(Place.tags.contains(list(query.tags)))
    if query.any_tags:
        filters.append(Place.tags.overlap(list(query.any_tags)))
    if query.excluded_tags:
        filters.append(~Place.tags.overlap(list(query.excluded_tags)))
    if query.excluded_ids:
        filters.append(Place.id.not_in(list(query.excluded_ids)))
    if query.is_indoor is not None:
        filters.append(Place.is_indoor == query.is_indoor)
    return filters


def list_tiers(query: PlaceQuery) -> list[Tier]:
    """Return the tiers in ranking order. Known hours count for more than a known price."""
    hours_tiers = [Tier(False, [])]
    if query.open_at:
        is_open = build_possibly_open_filter(query.open_at, query.get_center())
        hours_tiers = [Tier(True, [is_open]), Tier(False, [Place.open_minutes.is_(None)])]
    return [
        Tier(tier.has_known_hours, tier.filters + price_filters)
        for tier in hours_tiers
        for price_filters in _list_price_filters(query)
    ]


def _list_price_filters(query: PlaceQuery) -> list[Filters]:
    if query.min_price_level is None and query.max_price_level is None:
        return [[]]
    max_level = MAX_PRICE_LEVEL if query.max_price_level is None else query.max_price_level
    unknown_filters: Filters = [PRICE_LEVEL.is_(None)]
    if max_level == 0:
        unknown_filters.append(Place.admission.is_(None))
    return [[PRICE_LEVEL.between(query.min_price_level or 0, max_level)], unknown_filters]

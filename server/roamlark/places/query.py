"""The conditions of a place search, and their translation to SQL."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import NamedTuple

from sqlalchemy import ARRAY, Text, all_, any_, bindparam, case, func

from roamlark.core.errors import InvalidRequestError
from roamlark.core.geometry import HasCoordinates
from roamlark.places.categories import Category
from roamlark.places.cities import get_city
from roamlark.places.expressions import (
    IS_VISIBLE,
    Filters,
    Parameters,
    bind_categories,
    bind_center,
)
from roamlark.places.grid import BoundingBox, compute_circle_box
from roamlark.places.hours import OpenState, get_open_state
from roamlark.places.hours_filters import HAS_UNKNOWN_HOURS, describe_open_span
from roamlark.places.models import HAS_PRICE, Place

MAX_PRICE_LEVEL = 4

HAS_ALL_TAGS = Place.tags.contains(bindparam("tags"))
HAS_ANY_TAG = Place.tags.overlap(bindparam("any_tags"))
HAS_NO_EXCLUDED_TAG = ~Place.tags.overlap(bindparam("excluded_tags"))
HAS_NO_EXCLUDED_ID = Place.id != all_(bindparam("excluded_ids", type_=ARRAY(Text)))
HAS_DEMOTED_KIND = Place.kind == any_(bindparam("demoted_kinds", type_=ARRAY(Text)))
HAS_NO_DEMOTED_KIND = Place.kind != all_(bindparam("demoted_kinds", type_=ARRAY(Text)))
HAS_INDOOR_VALUE = Place.is_indoor == bindparam("is_indoor")

PRICE_LEVEL = case(
    (Place.is_free, 0), else_=func.coalesce(Place.price_level, Place.reported_price_level)
)
HAS_MATCHING_PRICE = PRICE_LEVEL.between(bindparam("min_price_level"), bindparam("max_price_level"))
HAS_UNKNOWN_PRICE = PRICE_LEVEL.is_(None)
MAY_BE_FREE = HAS_UNKNOWN_PRICE & Place.admission.is_(None)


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
    demoted_kinds: Collection[str] = ()
    """Places with one of these `kind` labels rank after the others."""
    excluded_ids: Collection[str] = ()
    limit: int = 20
    offset: int = 0

    @property
    def has_tags(self) -> bool:
        return bool(self.tags or self.any_tags)

    def get_center(self) -> HasCoordinates:
        if self.center:
            return self.center
        if self.city_id is None:
            raise InvalidRequestError("center or city_id is required")
        return get_city(self.city_id)

    def compute_box(self) -> BoundingBox:
        return compute_circle_box(self.get_center(), self.radius_meters)


class Tier(NamedTuple):
    """Places that are equally certain to satisfy the time and price conditions."""

    has_known_hours: bool
    filters: Filters
    parameters: Parameters


def list_tiers(query: PlaceQuery) -> list[Tier]:
    """Return the tiers in ranking order. Known hours count for more than a known price."""
    hours_tiers = [Tier(False, (), {})]
    if query.open_at:
        hours_tiers = [
            Tier(True, *describe_open_span(query.compute_box(), query.open_at, query.open_until)),
            Tier(False, (HAS_UNKNOWN_HOURS,), {}),
        ]
    filters, parameters = _list_common_filters(query), _bind_query(query)
    return [
        Tier(
            tier.has_known_hours,
            filters + tier.filters + price_filters + kind_filters,
            parameters | tier.parameters,
        )
        for tier in hours_tiers
        for price_filters in _list_price_filters(query)
        for kind_filters in _list_kind_filters(query)
    ]


def may_satisfy_query(place: Place, query: PlaceQuery) -> bool:
    """Apply the tag, price, time and id conditions to a place that name search returned."""
    min_level, max_level = _get_price_range(query)
    level = place.effective_price_level
    if level is not None and not min_level <= level <= max_level:
        return False
    if query.open_at and get_open_state(place, query.open_at, query.open_until) == OpenState.CLOSED:
        return False
    return (
        place.id not in query.excluded_ids
        and set(query.tags).issubset(place.tags)
        and set(query.excluded_tags).isdisjoint(place.tags)
    )


def _get_price_range(query: PlaceQuery) -> tuple[int, int]:
    max_level = MAX_PRICE_LEVEL if query.max_price_level is None else query.max_price_level
    return query.min_price_level or 0, max_level


def _bind_query(query: PlaceQuery) -> Parameters:
    min_price_level, max_price_level = _get_price_range(query)
    return {
        **bind_center(query.get_center()),
        **bind_categories(query.categories),
        "city_id": query.city_id,
        "tags": list(query.tags),
        "any_tags": list(query.any_tags),
        "excluded_tags": list(query.excluded_tags),
        "excluded_ids": list(query.excluded_ids),
        "demoted_kinds": list(query.demoted_kinds),
        "is_indoor": query.is_indoor,
        "min_price_level": min_price_level,
        "max_price_level": max_price_level,
    }


def _list_common_filters(query: PlaceQuery) -> Filters:
    optional_filters = [
        (HAS_ALL_TAGS, query.tags),
        (HAS_ANY_TAG, query.any_tags),
        (HAS_NO_EXCLUDED_TAG, query.excluded_tags),
        (HAS_NO_EXCLUDED_ID, query.excluded_ids),
        (HAS_INDOOR_VALUE, query.is_indoor is not None),
    ]
    return (IS_VISIBLE, *(condition for condition, is_used in optional_filters if is_used))


def _list_price_filters(query: PlaceQuery) -> list[Filters]:
    if query.min_price_level is None and query.max_price_level is None:
        return [()]
    return [
        (HAS_PRICE, HAS_MATCHING_PRICE),
        (MAY_BE_FREE if query.max_price_level == 0 else HAS_UNKNOWN_PRICE,),
    ]


def _list_kind_filters(query: PlaceQuery) -> list[Filters]:
    return [(HAS_NO_DEMOTED_KIND,), (HAS_DEMOTED_KIND,)] if query.demoted_kinds else [()]

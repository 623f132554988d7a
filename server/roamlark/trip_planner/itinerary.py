"""The immutable values that the planner works on. A draft stores them as JSON."""

import datetime as dt
import math
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass, replace
from enum import StrEnum
from functools import cached_property
from uuid import UUID

from roamlark.core.geometry import EARTH_RADIUS_METERS
from roamlark.places.categories import Category
from roamlark.places.names import build_name_key
from roamlark.trip_planner.minutes import MINUTES_PER_DAY, Span, get_local_minute
from roamlark.trip_planner.requests import TripPreferences


class Role(StrEnum):
    SIGHT = "sight"
    LUNCH = "lunch"
    COFFEE = "coffee"
    DRINK = "drink"
    DINNER = "dinner"
    EVENING = "evening"


MEAL_ROLES = (Role.LUNCH, Role.DINNER)
ROLES_BY_CATEGORY: dict[Category, tuple[Role, ...]] = {
    Category.RESTAURANT: MEAL_ROLES,
    Category.CAFE: (Role.COFFEE,),
    Category.BAR: (Role.DRINK, Role.EVENING),
    Category.NIGHTLIFE: (Role.EVENING,),
    Category.THEATRE: (Role.EVENING,),
    Category.CINEMA: (Role.EVENING,),
}
SERVICE_CATEGORIES = (Category.HOTEL, Category.STATION, Category.DRIVER, Category.PHARMACY)
STOP_CATEGORIES = tuple(category for category in Category if category not in SERVICE_CATEGORIES)


class Point:
    """Measures distances without trigonometry, since a trip needs tens of thousands of them."""

    lat: float
    lng: float

    @cached_property
    def position(self) -> tuple[float, float, float]:
        """Earth-centred coordinates, in metres."""
        lat, lng = math.radians(self.lat), math.radians(self.lng)
        axis_distance = EARTH_RADIUS_METERS * math.cos(lat)
        return (
            axis_distance * math.cos(lng),
            axis_distance * math.sin(lng),
            EARTH_RADIUS_METERS * math.sin(lat),
        )

    def measure_distance(self, others: Iterable["Point"]) -> float:
        """Return the straight-line metres to the nearest of `others`."""
        position = self.position
        return min([math.dist(position, other.position) for other in others])


@dataclass(frozen=True)
class TripCity(Point):
    id: int
    name: str
    lat: float
    lng: float
    time_zone: str


@dataclass(frozen=True)
class TripPlace(Point):
    """The columns of a catalogue place that planning reads."""

    id: str
    name: str
    kind: str
    category: Category
    tags: tuple[str, ...]
    lat: float
    lng: float
    district: str | None
    country_code: str
    time_zone: str
    opening_hours: str | None
    price_level: int | None
    """0 for free entry."""
    has_entry_fee: bool
    visit_minutes: int
    is_indoor: bool | None
    quality_score: float

    @cached_property
    def labels(self) -> frozenset[str]:
        return frozenset([self.category, *self.tags])

    @cached_property
    def name_key(self) -> str:
        """Equal for the branches of a chain and for duplicate records of one place."""
        name = self.name if self.is_sight else self.name.partition(" - ")[0]
        return build_name_key(name) or self.id

    @cached_property
    def name_words(self) -> frozenset[str]:
        return frozenset(self.name_key.split())

    @cached_property
    def roles(self) -> tuple[Role, ...]:
        """In the order of the day."""
        return ROLES_BY_CATEGORY.get(self.category, (Role.SIGHT,))

    @cached_property
    def is_sight(self) -> bool:
        return self.category not in ROLES_BY_CATEGORY


CandidatesByCity = Mapping[int, Sequence[TripPlace]]


def find_nearest_trip_city(place: TripPlace, cities: Sequence[TripCity]) -> TripCity:
    return min(cities, key=lambda city: place.measure_distance([city]))


@dataclass(frozen=True)
class Stop:
    place: TripPlace
    role: Role
    span: Span | None = None
    """Null for a stop that has no time."""
    is_must_see: bool = False
    has_requested_time: bool = False
    item_id: UUID | None = None
    """The PlanItem that the stop was read from."""

    @property
    def key(self) -> tuple[str, UUID | None]:
        """Identifies the stop across revisions. A saved Plan can hold one place twice."""
        return self.place.id, self.item_id


@dataclass(frozen=True)
class FixedItem:
    """A note, ride or hotel of a saved Plan, which the planner keeps and plans around."""

    item_id: UUID
    busy_span: Span | None = None
    is_ride: bool = False


@dataclass(frozen=True)
class Transfer:
    origin_name: str
    destination_name: str
    departure_minute: int
    """On the wall clock of the origin."""
    span: Span
    """The part of the journey that falls on its day, on the wall clock of that day's city."""
    duration_minutes: int
    is_flight: bool
    is_overnight: bool
    """An overnight transfer ends the origin's last day. Any other starts the next city's first."""


@dataclass(frozen=True)
class Day:
    id: int
    """Identifies the day across revisions, which may change its number and date."""
    date: dt.date
    city: TripCity
    title: str | None = None
    hotel: TripPlace | None = None
    stops: tuple[Stop, ...] = ()
    fixed_items: tuple[FixedItem, ...] = ()
    saved_item_ids: tuple[UUID, ...] = ()
    """The order of the stops and fixed items when the day was read from its Plan."""
    cleared_spans: tuple[Span, ...] = ()
    """The times that the traveller keeps free of stops."""
    transfer: Transfer | None = None
    arrival_minute: int | None = None
    """When a transfer that left on an earlier day reaches the city."""
    allows_overnight_transfer: bool = True
    """False if the owner's own times show that they stay for the evening of this day."""
    allows_transfer: bool = True
    """False if the owner's own times show that they reach the city before this day."""
    earliest_minute: int = 0
    latest_minute: int = MINUTES_PER_DAY
    elapsed_minute: int = 0
    """How much of the day has passed. Stops that start earlier are never changed."""
    lacks_sights: bool = False
    lacks_meal: bool = False

    @property
    def is_over(self) -> bool:
        return self.elapsed_minute >= MINUTES_PER_DAY

    @property
    def past_stops(self) -> list[Stop]:
        return [stop for stop in self.stops if stop.span and stop.span.start < self.elapsed_minute]

    @property
    def upcoming_stops(self) -> list[Stop]:
        past_stops = self.past_stops
        return [stop for stop in self.stops if stop not in past_stops]

    @property
    def sights(self) -> list[TripPlace]:
        return [stop.place for stop in self.stops if stop.role == Role.SIGHT]

    def get_minute(self, instant: dt.datetime) -> int:
        """Return `instant` on the day's wall clock, clamped to the day."""
        minute = get_local_minute(instant, self.date, self.city.time_zone)
        return min(max(minute, 0), MINUTES_PER_DAY)

    def has_visited(self, place: TripPlace) -> bool:
        return any(stop.place.id == place.id for stop in self.past_stops)

    def list_stops_absent_from(self, other_day: "Day") -> list[Stop]:
        other_keys = {stop.key for stop in other_day.stops}
        return [stop for stop in self.stops if stop.key not in other_keys]

    def replace_stop(self, old_stop: Stop, new_stop: Stop) -> "Day":
        stops = tuple(new_stop if stop == old_stop else stop for stop in self.stops)
        return replace(self, stops=stops)

    def remove_stops(self, stops: Sequence[Stop]) -> "Day":
        return replace(self, stops=tuple(stop for stop in self.stops if stop not in stops))


@dataclass(frozen=True)
class Itinerary:
    title: str
    days: tuple[Day, ...]
    preferences: TripPreferences
    arrival_time: dt.time | None = None
    departure_time: dt.time | None = None
    rejected_name_keys: tuple[str, ...] = ()
    """The places that the traveller removed or swapped, which are not offered again."""

    @property
    def stops(self) -> list[Stop]:
        return [stop for day in self.days for stop in day.stops]

    @property
    def cities(self) -> list[TripCity]:
        return list({day.city.id: day.city for day in self.days}.values())

    def has_place(self, place: TripPlace) -> bool:
        return any(stop.place.name_key == place.name_key for stop in self.stops)

    def list_names_absent_from(self, other: "Itinerary") -> list[str]:
        other_keys = {stop.key for stop in other.stops}
        return [stop.place.name for stop in self.stops if stop.key not in other_keys]

    def get_day_number(self, day: Day) -> int:
        return [other.id for other in self.days].index(day.id) + 1

    def replace_day(self, new_day: Day) -> "Itinerary":
        days = tuple(new_day if day.id == new_day.id else day for day in self.days)
        return replace(self, days=days)

    def replace_preferences(self, **changes: object) -> "Itinerary":
        return replace(self, preferences=self.preferences.model_copy(update=changes))

    def reject_stops(self, stops: Sequence[Stop]) -> "Itinerary":
        name_keys = (stop.place.name_key for stop in stops)
        return replace(self, rejected_name_keys=(*self.rejected_name_keys, *name_keys))

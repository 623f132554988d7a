"""A small made-up city for the planner's rules, which need no database."""

from dataclasses import replace
from datetime import UTC, date, datetime

from roamlark.places.categories import CATEGORY_DEFAULTS, Category
from roamlark.trip_planner.itinerary import TripCity, TripPlace
from roamlark.trip_planner.minutes import format_minute
from roamlark.trip_planner.new_trip import Stay, build_trip
from roamlark.trip_planner.requests import CityStay, TripPreferences, TripRequest
from roamlark.trip_planner.revising.context import RevisionContext
from roamlark.trip_planner.revising.dispatch import apply_revision
from roamlark.trip_planner.scheduling.day_bounds import apply_day_bounds

NOW = datetime(2027, 5, 14, 12, tzinfo=UTC)
MONDAY = date(2027, 5, 17)
TUESDAY = date(2027, 5, 18)
LISBON = TripCity(1, "Lisbon", 38.71, -9.14, "Europe/Lisbon")
PORTO = TripCity(2, "Porto", 41.15, -8.61, "Europe/Lisbon")
TOKYO = TripCity(3, "Tokyo", 35.69, 139.69, "Asia/Tokyo")
NEW_YORK = TripCity(4, "New York", 40.71, -74.01, "America/New_York")
PLACE_COUNTS = {
    Category.LANDMARK: 6,
    Category.MUSEUM: 8,
    Category.PARK: 5,
    Category.WORSHIP: 5,
    Category.RESTAURANT: 9,
    Category.CAFE: 3,
    Category.BAR: 3,
}


def build_place(name, category=Category.LANDMARK, *, city=LISBON, meters_north=0, **values):
    defaults = CATEGORY_DEFAULTS[category]
    place = TripPlace(
        id=name,
        name=name,
        kind=defaults.kind,
        category=category,
        tags=(),
        lat=city.lat + meters_north / 111_000,
        lng=city.lng,
        district=None,
        country_code="PT",
        time_zone=city.time_zone,
        opening_hours="24/7",
        price_level=None,
        has_entry_fee=False,
        visit_minutes=defaults.visit_minutes,
        is_indoor=defaults.is_indoor,
        quality_score=0.5,
    )
    return replace(place, **values)


def build_city_places(city=LISBON):
    return [
        build_place(
            f"{city.name} {category} {number}", category, city=city, meters_north=40 * number
        )
        for category, place_count in PLACE_COUNTS.items()
        for number in range(1, place_count + 1)
    ]


CITY_PLACES = build_city_places()


def plan_days(places=CITY_PLACES, *, day_count=1, hotel=None, must_sees=(), **values):
    stay = Stay(LISBON, day_count, hotel, tuple(must_sees))
    return plan_stays([stay], {LISBON.id: places}, **values)


def plan_stays(stays, candidates, *, start_date=TUESDAY, **values):
    """`values` are fields of `TripRequest` or `TripPreferences`."""
    preferences = {name: values.pop(name) for name in TripPreferences.model_fields & values.keys()}
    request = TripRequest(
        stays=[CityStay(city_id=stay.city.id) for stay in stays],
        start_date=start_date,
        preferences=TripPreferences(**preferences),
        **values,
    )
    return build_trip(request, stays, candidates, NOW)


def plan_two_cities(second_city, *, first_city=LISBON, **values):
    candidates = {city.id: build_city_places(city) for city in (first_city, second_city)}
    return plan_stays([Stay(first_city, 1), Stay(second_city, 2)], candidates, **values)


def revise_trip(itinerary, revision, places=CITY_PLACES, *, now=NOW, **context_values):
    candidates = {LISBON.id: places, PORTO.id: build_city_places(PORTO)}
    current_itinerary = apply_day_bounds(itinerary, itinerary.days[0].date, now)
    context = RevisionContext(candidates, now, **context_values)
    return apply_revision(current_itinerary, revision, context)


def list_names(stops):
    return [stop.place.name for stop in stops]


def list_categories(stops):
    return [stop.place.category for stop in stops]


def get_start(stop):
    return format_minute(stop.span.start)


def get_end(stop):
    return format_minute(stop.span.end)

"""Tells the traveller which of their conditions an itinerary does not meet."""

from collections.abc import Iterator, Sequence
from datetime import time

from roamlark.places.categories import Category
from roamlark.trip_planner.itinerary import MEAL_ROLES, Day, Itinerary, Role, Stop, TripPlace
from roamlark.trip_planner.minutes import format_minute
from roamlark.trip_planner.requests import TripPreferences
from roamlark.trip_planner.scheduling.eligibility import ADULT_LABELS, suits_diets
from roamlark.trip_planner.scheduling.opening_times import list_known_spans
from roamlark.trip_planner.wording import (
    describe_count,
    describe_day_numbers,
    describe_label,
    join_words,
)

ACCESS_TAGS = ("wheelchair", "no_wheelchair")


def describe_day_shortfall(day: Day) -> str | None:
    if day.lacks_sights:
        return f"A shorter day: I know few other sights in {day.city.name} that fit it."
    if day.lacks_meal:
        return f"A meal is left to you: I know too few places to eat in {day.city.name}."
    return None


def iterate_day_notes(itinerary: Itinerary, days: Sequence[Day]) -> Iterator[str]:
    """Yield what falls short on `days`."""
    if short_days := [day for day in days if day.lacks_sights]:
        yield (
            f"I kept {_describe_days(itinerary, short_days)} short, because I know few other "
            f"sights in {_describe_cities(short_days)} that are nearby and open then."
        )
    if days_without_meal := [day for day in days if day.lacks_meal]:
        yield (
            f"I know too few places to eat in {_describe_cities(days_without_meal)} to fill "
            f"every meal on {_describe_days(itinerary, days_without_meal)}."
        )
    meals = [stop.place for day in days for stop in day.stops if stop.role in MEAL_ROLES]
    preferences = itinerary.preferences
    if unlisted_count := sum(not suits_diets(place, preferences) for place in meals):
        diets = join_words(map(describe_label, preferences.diets))
        yield (
            f"For {describe_count(unlisted_count, 'meal')} I found nowhere nearby that’s listed "
            f"as {diets}, so check the menu first."
        )
    if preferences.needs_wheelchair_access:
        yield from _iterate_access_notes([stop.place for day in days for stop in day.stops])


def iterate_trip_notes(itinerary: Itinerary) -> Iterator[str]:
    yield from iterate_timing_notes(itinerary)
    yield from iterate_day_notes(itinerary, itinerary.days)
    preferences = itinerary.preferences
    yield from iterate_interest_notes(itinerary.stops, preferences.interests, preferences)
    meals = [stop.place for stop in itinerary.stops if stop.role in MEAL_ROLES]
    unpriced_count = sum(place.price_level is None for place in meals)
    if preferences.budget and unpriced_count > len(meals) / 2:
        yield "Most of these restaurants list no prices, so I couldn’t check your budget."
    unknown_count = sum(
        list_known_spans(stop.place, day.date) is None
        for day in itinerary.days
        for stop in day.stops
    )
    if unknown_count:
        yield (
            f"Hours aren’t listed for {describe_count(unknown_count, 'stop')}, "
            "so I went by when such places are usually open."
        )


def iterate_interest_notes(
    stops: Sequence[Stop], interests: Sequence[str], preferences: TripPreferences
) -> Iterator[str]:
    labels = {label for stop in stops for label in stop.place.labels}
    if Category.RESTAURANT in labels:
        labels.add("food")
    if Category.BAR in labels:
        labels.add(Category.NIGHTLIFE)
    if preferences.has_children and not ADULT_LABELS.isdisjoint(interests):
        labels.update(ADULT_LABELS)
        yield "I left out bars and nightlife, since children are coming."
    if missed := [interest for interest in interests if interest not in labels]:
        yield f"I couldn’t fit in anything for {join_words(map(describe_label, missed))}."


def iterate_timing_notes(itinerary: Itinerary) -> Iterator[str]:
    """Yield the time that transfers and the daily finishing time take from the trip."""
    for day in itinerary.days:
        day_name, transfer = _describe_days(itinerary, [day]), day.transfer
        if transfer and transfer.is_overnight:
            yield (
                f"I’ve assumed an overnight flight to {transfer.destination_name}, "
                f"setting off at {format_minute(transfer.departure_minute)} on {day_name}."
            )
        elif not day.stops and (transfer or day.arrival_minute is not None):
            yield f"The journey to {day.city.name} takes all of {day_name}."
    if end_time := find_end_before_dinner(itinerary):
        yield f"You’re back by {end_time:%H:%M}, so I’ve left dinner to you."


def find_end_before_dinner(itinerary: Itinerary) -> time | None:
    """Return the daily finishing time if it leaves the trip without dinners."""
    has_dinner = any(
        stop.role == Role.DINNER for day in itinerary.days for stop in day.upcoming_stops
    )
    return None if has_dinner else itinerary.preferences.latest_end_time


def _iterate_access_notes(places: Sequence[TripPlace]) -> Iterator[str]:
    if names := [place.name for place in places if "no_wheelchair" in place.labels]:
        yield f"I kept {join_words(names)} as you asked, but there’s no wheelchair access."
    if unknown_count := sum(place.labels.isdisjoint(ACCESS_TAGS) for place in places):
        yield (
            f"Wheelchair access isn’t listed for {describe_count(unknown_count, 'stop')} or for "
            "the streets in between, so please check before you go."
        )


def _describe_days(itinerary: Itinerary, days: Sequence[Day]) -> str:
    return describe_day_numbers([itinerary.get_day_number(day) for day in days])


def _describe_cities(days: Sequence[Day]) -> str:
    return join_words(dict.fromkeys(day.city.name for day in days))

"""When a place receives visitors on a date: its listed or usual hours, and daylight."""

from dataclasses import replace
from datetime import date, datetime, time, timedelta
from functools import lru_cache
from zoneinfo import ZoneInfo

from roamlark.places.categories import Category
from roamlark.places.hours import OpenInterval, iterate_open_periods, list_open_intervals
from roamlark.trip_planner.itinerary import TripPlace
from roamlark.trip_planner.minutes import (
    MINUTES_PER_DAY,
    Span,
    get_local_minute,
    intersect_spans,
    parse_spans,
    round_down,
    round_up,
)

DEFAULT_USUAL_HOURS = parse_spans("10:00-18:00")
USUAL_HOURS = {
    Category.RESTAURANT: parse_spans("12:00-15:00,19:00-22:30"),
    Category.CAFE: parse_spans("09:00-18:00"),
    Category.BAR: parse_spans("17:30-24:00"),
    Category.NIGHTLIFE: parse_spans("21:30-24:00"),
    Category.MUSEUM: parse_spans("10:00-17:00"),
    Category.LANDMARK: parse_spans("09:30-18:00"),
    Category.VIEWPOINT: parse_spans("09:00-20:00"),
    Category.PARK: parse_spans("09:00-19:00"),
    Category.BEACH: parse_spans("09:00-19:00"),
    Category.WORSHIP: parse_spans("09:30-17:00"),
    Category.THEATRE: parse_spans("19:30-23:30"),
    Category.CINEMA: parse_spans("14:00-24:00"),
    Category.MARKET: parse_spans("09:00-15:00"),
    Category.SPA: parse_spans("10:00-19:00"),
}
OPEN_AIR_HOURS = parse_spans("09:00-19:00")
NIGHT_MARKET_HOURS = parse_spans("18:00-22:00")
LATE_DINING_COUNTRY_CODES = ("AR", "ES", "UY")
LATE_DINING_HOURS = parse_spans("13:00-16:00,20:00-23:00")
MONDAY = 0
DAYLIGHT_CATEGORIES = (Category.PARK, Category.VIEWPOINT, Category.BEACH)


def list_known_spans(place: TripPlace, local_date: date) -> list[Span] | None:
    """Return the listed opening hours on `local_date`, or None if they are unknown."""
    intervals = list_open_intervals(place, local_date)
    if intervals is None:
        return None
    overnight_intervals = list_open_intervals(place, local_date - timedelta(days=1)) or []
    spans = _convert_intervals([*overnight_intervals, *intervals], local_date, place.time_zone)
    return [span for span in spans if span.end > 0]


@lru_cache(maxsize=8192)
def list_open_spans(place: TripPlace, local_date: date) -> list[Span]:
    spans = list_known_spans(place, local_date)
    if spans is None:
        usual_spans = _list_usual_spans(place, local_date)
        spans = intersect_spans(usual_spans, _list_possible_spans(place, local_date))
    if place.category not in DAYLIGHT_CATEGORIES:
        return spans
    daylight = list_known_spans(replace(place, opening_hours="sunrise-sunset"), local_date)
    return intersect_spans(spans, daylight or [])


def _list_possible_spans(place: TripPlace, local_date: date) -> list[Span]:
    """Return when a place with unknown hours may be open, as in `17:00-23:00 "by request"`."""
    midnight = datetime.combine(local_date, time.min, ZoneInfo(place.time_zone))
    periods = list(iterate_open_periods(place, midnight, day_count=1, is_certain=False))
    return _convert_intervals(periods, local_date, place.time_zone) or [Span(0, MINUTES_PER_DAY)]


def _list_usual_spans(place: TripPlace, local_date: date) -> list[Span]:
    if place.category == Category.MUSEUM and local_date.weekday() == MONDAY:
        return []
    if place.category == Category.RESTAURANT and place.country_code in LATE_DINING_COUNTRY_CODES:
        return LATE_DINING_HOURS
    if "night market" in place.name_key:
        return NIGHT_MARKET_HOURS
    if place.category == Category.LANDMARK and place.is_indoor is False:
        return OPEN_AIR_HOURS
    return USUAL_HOURS.get(place.category, DEFAULT_USUAL_HOURS)


def _convert_intervals(
    intervals: list[OpenInterval], local_date: date, time_zone: str
) -> list[Span]:
    return [
        Span(
            round_up(get_local_minute(interval.start, local_date, time_zone)),
            round_down(get_local_minute(interval.end, local_date, time_zone)),
        )
        for interval in intervals
    ]

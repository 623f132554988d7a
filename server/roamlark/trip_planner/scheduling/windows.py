"""When a place can be visited on a day: its hours, daylight, meal times and the day's bounds."""

from dataclasses import dataclass, replace
from datetime import date, datetime, time, timedelta
from functools import lru_cache
from zoneinfo import ZoneInfo

from roamlark.places.categories import Category
from roamlark.places.hours import OpenInterval, iterate_open_periods, list_open_intervals
from roamlark.places.travel import estimate_travel
from roamlark.trip_planner.itinerary import Day, Role, Stop, TripPlace
from roamlark.trip_planner.minutes import (
    MINUTES_PER_DAY,
    Span,
    convert_to_minute,
    get_local_minute,
    intersect_spans,
    parse_minute,
    parse_spans,
    round_down,
    round_up,
    subtract_span,
    sum_minutes,
)
from roamlark.trip_planner.requests import Pace, TripPreferences

DEFAULT_USUAL_HOURS = "10:00-18:00"
USUAL_HOURS = {
    Category.RESTAURANT: "12:00-15:00,19:00-22:30",
    Category.CAFE: "09:00-18:00",
    Category.BAR: "17:30-24:00",
    Category.NIGHTLIFE: "21:30-24:00",
    Category.MUSEUM: "10:00-17:00",
    Category.LANDMARK: "09:30-18:00",
    Category.VIEWPOINT: "09:00-20:00",
    Category.PARK: "09:00-19:00",
    Category.BEACH: "09:00-19:00",
    Category.WORSHIP: "09:30-17:00",
    Category.THEATRE: "19:30-23:30",
    Category.CINEMA: "14:00-24:00",
    Category.MARKET: "09:00-15:00",
    Category.SPA: "10:00-19:00",
}
OPEN_AIR_HOURS = "09:00-19:00"
NIGHT_MARKET_HOURS = "18:00-22:00"
LATE_DINING_COUNTRY_CODES = ("AR", "ES", "UY")
LATE_DINING_HOURS = "13:00-16:00,20:00-23:00"
MONDAY = 0
DAYLIGHT_CATEGORIES = (Category.PARK, Category.VIEWPOINT, Category.BEACH)

DAY_STARTS = {Pace.RELAXED: "10:30", Pace.BALANCED: "09:30", Pace.PACKED: "09:00"}
NIGHT_END_TIME = time(5)
AFTERNOON_START = parse_minute("13:00")
START_SPANS = {
    Role.SIGHT: parse_spans("00:00-12:55,13:00-18:30"),
    Role.LUNCH: parse_spans("12:30-14:00"),
    Role.COFFEE: parse_spans("15:00-17:45"),
    Role.DRINK: parse_spans("17:30-19:30"),
    Role.DINNER: parse_spans("19:00-21:00"),
    Role.EVENING: parse_spans("20:30-22:30"),
}
FAMILY_START_SPANS = START_SPANS | {
    Role.LUNCH: parse_spans("12:00-13:30"),
    Role.DINNER: parse_spans("18:00-20:00"),
}
SIGHTSEEING_SPANS = parse_spans("10:30-12:30,14:00-17:30")
SIGHTSEEING_MINUTES = sum_minutes(SIGHTSEEING_SPANS)
MIN_MEAL_MINUTES = {Role.LUNCH: 45, Role.DINNER: 60}
MAX_ROLE_MINUTES = {Role.LUNCH: 75, Role.DRINK: 45}
MAX_EXTENSION_MINUTES = 30
MAX_DINNER_DELAY_MINUTES = 60


@dataclass(frozen=True)
class Window:
    """One way to fit a visit: it starts in a range, and may be extended until `latest_end`."""

    role: Role
    earliest_start: int
    latest_start: int
    duration: int
    max_duration: int
    latest_end: int


@lru_cache(maxsize=8192)
def list_known_spans(place: TripPlace, local_date: date) -> list[Span] | None:
    """Return the listed opening hours on `local_date`, or None if they are unknown."""
    intervals = list_open_intervals(place, local_date)
    if intervals is None:
        return None
    overnight_intervals = list_open_intervals(place, local_date - timedelta(days=1)) or []
    return _convert_intervals([*overnight_intervals, *intervals], local_date, place.time_zone)


def list_possible_spans(place: TripPlace, local_date: date) -> list[Span]:
    """Return when a place with unknown hours may be open, as in `17:00-23:00 "by request"`."""
    midnight = datetime.combine(local_date, time.min, ZoneInfo(place.time_zone))
    periods = list(iterate_open_periods(place, midnight, day_count=1, is_certain=False))
    return _convert_intervals(periods, local_date, place.time_zone) or [Span(0, MINUTES_PER_DAY)]


def list_usual_spans(place: TripPlace, local_date: date) -> list[Span]:
    if place.category == Category.MUSEUM and local_date.weekday() == MONDAY:
        return []
    if place.category == Category.RESTAURANT and place.country_code in LATE_DINING_COUNTRY_CODES:
        return parse_spans(LATE_DINING_HOURS)
    if "night market" in place.name_key:
        return parse_spans(NIGHT_MARKET_HOURS)
    if place.category == Category.LANDMARK and place.is_indoor is False:
        return parse_spans(OPEN_AIR_HOURS)
    return parse_spans(USUAL_HOURS.get(place.category, DEFAULT_USUAL_HOURS))


def list_free_spans(day: Day) -> list[Span]:
    spans = [Span(max(day.earliest_minute, day.elapsed_minute), day.latest_minute)]
    for item in day.fixed_items:
        if item.busy_span:
            spans = subtract_span(spans, item.busy_span)
    return spans


def list_visitable_spans(place: TripPlace, day: Day) -> list[Span]:
    spans = list_known_spans(place, day.date)
    if spans is None:
        usual_spans = list_usual_spans(place, day.date)
        spans = intersect_spans(usual_spans, list_possible_spans(place, day.date))
    if place.category in DAYLIGHT_CATEGORIES:
        daylight = list_known_spans(replace(place, opening_hours="sunrise-sunset"), day.date)
        spans = intersect_spans(spans, daylight or [])
    if day.hotel and day.latest_minute < MINUTES_PER_DAY:
        return_minutes = round_up(estimate_travel(place, day.hotel).duration_minutes)
        spans = intersect_spans(spans, [Span(0, day.latest_minute - return_minutes)])
    return intersect_spans(spans, list_free_spans(day))


def get_day_start(preferences: TripPreferences) -> int:
    if preferences.earliest_start_time is not None:
        return round_up(convert_to_minute(preferences.earliest_start_time))
    return parse_minute(DAY_STARTS[preferences.pace])


def get_day_end(preferences: TripPreferences) -> int:
    """No stop lasts beyond midnight, so a limit in the small hours is always met."""
    end_time = preferences.latest_end_time
    if end_time is None or end_time < NIGHT_END_TIME:
        return MINUTES_PER_DAY
    return round_down(convert_to_minute(end_time))


def get_role_start(role: Role, preferences: TripPreferences) -> int:
    return _get_role_spans(role, preferences)[0].start


def list_start_spans(role: Role, preferences: TripPreferences) -> list[Span]:
    return subtract_span(_get_role_spans(role, preferences), Span(0, get_day_start(preferences)))


def compute_sightseeing_share(day: Day, preferences: TripPreferences) -> float:
    """Return how much of the usual sightseeing time is free on `day`, from 0 to 1."""
    spans = intersect_spans(SIGHTSEEING_SPANS, list_start_spans(Role.SIGHT, preferences))
    return sum_minutes(intersect_spans(list_free_spans(day), spans)) / SIGHTSEEING_MINUTES


def get_visit_minutes(place: TripPlace, role: Role) -> int:
    minutes = max(round_up(place.visit_minutes), MIN_MEAL_MINUTES.get(role, 0))
    return min(minutes, MAX_ROLE_MINUTES.get(role, minutes))


def list_windows(
    place: TripPlace, role: Role, day: Day, preferences: TripPreferences
) -> list[Window]:
    duration = get_visit_minutes(place, role)
    start_spans = list_start_spans(role, preferences)
    if role == Role.SIGHT:
        latest_end = get_role_start(Role.DINNER, preferences) + MAX_DINNER_DELAY_MINUTES
        start_spans = intersect_spans(start_spans, [Span(0, latest_end - duration)])
    windows = (
        Window(
            role=role,
            earliest_start=max(open_span.start, start_span.start),
            latest_start=min(open_span.end - duration, start_span.end),
            duration=duration,
            max_duration=duration + min(round_down(duration / 2), MAX_EXTENSION_MINUTES),
            latest_end=open_span.end,
        )
        for open_span in list_visitable_spans(place, day)
        for start_span in start_spans
    )
    return [window for window in windows if window.earliest_start <= window.latest_start]


def is_visitable(place: TripPlace, day: Day, preferences: TripPreferences) -> bool:
    return any(list_windows(place, role, day, preferences) for role in place.roles)


def find_current_window(stop: Stop, day: Day) -> Window | None:
    """Return the window that keeps the time of `stop`, if that time works on `day`."""
    if stop.span is None:
        return None
    # The owner of a saved Plan may know hours that the catalogue lacks.
    is_trusted = stop.item_id and list_known_spans(stop.place, day.date) is None
    spans = list_free_spans(day) if is_trusted else list_visitable_spans(stop.place, day)
    start, end = stop.span
    if not any(span.start <= start and end <= span.end for span in spans):
        return None
    return Window(stop.role, start, start, end - start, end - start, end)


def _get_role_spans(role: Role, preferences: TripPreferences) -> list[Span]:
    return (FAMILY_START_SPANS if preferences.has_children else START_SPANS)[role]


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

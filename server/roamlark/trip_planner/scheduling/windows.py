"""When a place can be visited on a day: its opening times, meal times and the day's bounds."""

from dataclasses import dataclass
from datetime import time

from roamlark.places.travel import estimate_travel
from roamlark.trip_planner.itinerary import MEAL_ROLES, Day, Role, Stop, TripPlace
from roamlark.trip_planner.minutes import (
    MINUTES_PER_DAY,
    Span,
    convert_to_minute,
    intersect_spans,
    parse_minute,
    parse_spans,
    round_down,
    round_up,
    subtract_span,
    sum_minutes,
)
from roamlark.trip_planner.requests import Pace, TripPreferences
from roamlark.trip_planner.scheduling.opening_times import list_known_spans, list_open_spans

DAY_START_TIMES = {Pace.RELAXED: time(10, 30), Pace.BALANCED: time(9, 30), Pace.PACKED: time(9)}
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
MAX_MEAL_EXTENSION_MINUTES = 15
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


def list_free_spans(day: Day) -> list[Span]:
    spans = [Span(max(day.earliest_minute, day.elapsed_minute), day.latest_minute)]
    busy_spans = filter(None, (item.busy_span for item in day.fixed_items))
    for span in [*busy_spans, *day.cleared_spans]:
        spans = subtract_span(spans, span)
    return spans


def list_visitable_spans(place: TripPlace, day: Day) -> list[Span]:
    spans = list_open_spans(place, day.date)
    if day.hotel and day.latest_minute < MINUTES_PER_DAY:
        return_minutes = round_up(estimate_travel(place, day.hotel).duration_minutes)
        spans = intersect_spans(spans, [Span(0, day.latest_minute - return_minutes)])
    return intersect_spans(spans, list_free_spans(day))


def get_day_start(preferences: TripPreferences) -> int:
    start_time = preferences.earliest_start_time or DAY_START_TIMES[preferences.pace]
    return round_up(convert_to_minute(start_time))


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
    max_extension = MAX_MEAL_EXTENSION_MINUTES if role in MEAL_ROLES else MAX_EXTENSION_MINUTES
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
            max_duration=duration + min(round_down(duration / 2), max_extension),
            latest_end=open_span.end,
        )
        for open_span in list_visitable_spans(place, day)
        for start_span in start_spans
    )
    return [window for window in windows if window.earliest_start <= window.latest_start]


def list_requested_windows(stop: Stop, day: Day, start_span: Span, duration: int) -> list[Window]:
    """List the windows that start within `start_span`, even outside the usual times of the role."""
    windows = (
        Window(
            role=stop.role,
            earliest_start=max(open_span.start, start_span.start),
            latest_start=min(open_span.end - duration, start_span.end),
            duration=duration,
            max_duration=duration,
            latest_end=open_span.end,
        )
        for open_span in list_visitable_spans(stop.place, day)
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

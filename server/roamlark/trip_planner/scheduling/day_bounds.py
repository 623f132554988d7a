"""How much of each day remains after the arrival, transfers, the departure and the clock."""

from dataclasses import replace
from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from roamlark.trip_planner.itinerary import Itinerary, TripCity
from roamlark.trip_planner.minutes import (
    MINUTES_PER_DAY,
    build_instant,
    format_minute,
    round_down,
    round_up,
)
from roamlark.trip_planner.outcome import RefusalError
from roamlark.trip_planner.requests import TripPreferences
from roamlark.trip_planner.scheduling.transfers import add_transfers
from roamlark.trip_planner.scheduling.windows import get_day_end, get_day_start

MAX_LEAD_TIME = timedelta(days=3 * 365)
MIN_DAY_MINUTES = 120
ARRIVAL_BUFFER = timedelta(minutes=90)
DEPARTURE_BUFFER = timedelta(hours=3)


def require_start_date(start_date: date, city: TripCity, now: datetime) -> None:
    today = now.astimezone(ZoneInfo(city.time_zone)).date()
    if start_date < today:
        raise RefusalError(f"That date has already passed in {city.name}. When do you start?")
    if start_date > today + MAX_LEAD_TIME:
        raise RefusalError("I can plan up to three years ahead. When do you start?")


def require_daily_hours(preferences: TripPreferences) -> None:
    start_minute, end_minute = get_day_start(preferences), get_day_end(preferences)
    if end_minute < MINUTES_PER_DAY and end_minute - start_minute < MIN_DAY_MINUTES:
        raise RefusalError(
            f"Setting out at {format_minute(start_minute)} and being back by "
            f"{format_minute(end_minute)} leaves too little time. When should the days end?"
        )


def apply_day_bounds(itinerary: Itinerary, start_date: date, now: datetime) -> Itinerary:
    """Date the days from `start_date`, and set their transfers and time bounds."""
    end_date = start_date + timedelta(days=len(itinerary.days) - 1)
    free_from = free_until = None
    if itinerary.arrival_time is not None:
        arrival = build_instant(
            start_date, itinerary.arrival_time, itinerary.days[0].city.time_zone
        )
        free_from = arrival + ARRIVAL_BUFFER
    if itinerary.departure_time is not None:
        departure = build_instant(
            end_date, itinerary.departure_time, itinerary.days[-1].city.time_zone
        )
        free_until = departure - DEPARTURE_BUFFER

    free_time = itinerary.preferences.free_time
    daily_spans = [free_time.span] if free_time else []
    days = []
    for index, undated_day in enumerate(itinerary.days):
        day = replace(undated_day, date=start_date + timedelta(days=index))
        earliest_minute = day.get_minute(free_from) if free_from else 0
        latest_minute = day.get_minute(free_until) if free_until else MINUTES_PER_DAY
        days.append(
            replace(
                day,
                cleared_spans=tuple(dict.fromkeys([*day.cleared_spans, *daily_spans])),
                transfer=None,
                arrival_minute=None,
                earliest_minute=round_up(earliest_minute),
                latest_minute=min(round_down(latest_minute), get_day_end(itinerary.preferences)),
                elapsed_minute=round_up(day.get_minute(now)),
            )
        )
    return replace(itinerary, days=tuple(add_transfers(days, itinerary.preferences)))

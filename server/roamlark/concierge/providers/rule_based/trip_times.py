"""Converts a clause's words about time into the planner's ranges."""

import datetime as dt

from roamlark.adapters.ai import OutlineStop
from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.trip_references import find_stop
from roamlark.concierge.understanding.times import TimeRole
from roamlark.concierge.understanding.trip_clauses import TripClause
from roamlark.trip_planner.minutes import MINUTES_PER_DAY, convert_to_minute, convert_to_time
from roamlark.trip_planner.requests import Meal, TimeRange

# Each key is the name of a phrase.
START_RANGES = {
    "start_first": TimeRange(start=dt.time(8), end=dt.time(10, 30)),
    "start_at_sunset": TimeRange(start=dt.time(18), end=dt.time(21)),
    "start_in_morning": TimeRange(start=dt.time(8), end=dt.time(11, 30)),
    "start_in_afternoon": TimeRange(start=dt.time(13, 30), end=dt.time(17)),
    "start_in_evening": TimeRange(start=dt.time(18), end=dt.time(22, 30)),
}
MEAL_START_RANGES = {
    Meal.LUNCH: TimeRange(start=dt.time(12), end=dt.time(14)),
    Meal.DINNER: TimeRange(start=dt.time(19), end=dt.time(21)),
}
FREE_RANGES = {
    "nap": TimeRange(start=dt.time(14), end=dt.time(16)),
    "start_in_morning": TimeRange(end=dt.time(12)),
    "start_in_afternoon": TimeRange(start=dt.time(14), end=dt.time(18)),
    "start_in_evening": TimeRange(start=dt.time(18)),
}
FIRST_VISIT_HOUR = 8
FIRST_START_HOUR = 7
FIRST_END_HOUR = 12
EARLY_START_TIME = dt.time(8, 30)
LATE_START_TIME = dt.time(11)
EARLY_END_TIME = dt.time(21)
HOURS_BY_DAY_PART = {
    "morning": (None, dt.time(14)),
    "daytime": (None, dt.time(18)),
    "afternoon": (dt.time(13), None),
    "evening": (dt.time(17), None),
    "night": (dt.time(17), None),
}
JOURNEY_ROLES = (TimeRole.ARRIVAL, TimeRole.DEPARTURE, TimeRole.FLIGHT, TimeRole.TRAIN)
DEFAULT_SHIFT_MINUTES = 60
APPOINTMENT_MINUTES = 90
NAP_MINUTES = 120
EVENT_MINUTES = 180
HALF_DAY_MINUTES = MINUTES_PER_DAY // 2
MAX_ANCHOR_GAP_MINUTES = 150


def read_start_range(
    clause: TripClause, state: DialogueState, stop: OutlineStop | None = None
) -> TimeRange | None:
    """`stop` is the one that "later" and "earlier" count from."""
    utterance = clause.utterance
    if clause.times:
        # "From 7 to 8" also names the time that the stop has.
        times = [time.resolve(first_hour=FIRST_VISIT_HOUR) for time in clause.times]
        time = min(
            times,
            key=lambda time: stop is not None and convert_to_minute(time) == stop.start_minute,
        )
        minute = convert_to_minute(time)
        is_lower_bound = utterance.contains("earliest_start") and not clause.anchor
        is_upper_bound = utterance.contains("latest_start") and not (
            is_lower_bound or clause.anchor
        )
        return _build_range(
            minute - DEFAULT_SHIFT_MINUTES * is_upper_bound,
            minute + DEFAULT_SHIFT_MINUTES * is_lower_bound,
        )
    anchor = find_stop(clause.anchor, clause, state)
    if anchor and clause.anchor and (start := anchor.start_minute) is not None:
        if utterance.has_prefix(clause.anchor.span[0], "following_prefix"):
            return _build_range(
                start + anchor.visit_minutes, start + anchor.visit_minutes + MAX_ANCHOR_GAP_MINUTES
            )
        if utterance.has_prefix(clause.anchor.span[0], "preceding_prefix"):
            return _build_range(start - MAX_ANCHOR_GAP_MINUTES, start - DEFAULT_SHIFT_MINUTES // 2)
    if name := next(filter(utterance.contains, START_RANGES), None):
        return START_RANGES[name]
    direction = utterance.contains("later_start") - utterance.contains("earlier_start")
    if not (direction and stop and stop.start_minute is not None):
        return None
    shifts = [clause.visit_minutes] if clause.visit_minutes else [DEFAULT_SHIFT_MINUTES]
    if "sight" in stop.labels and not clause.visit_minutes:
        shifts.append(MINUTES_PER_DAY)
    minutes = [stop.start_minute + direction * shift for shift in shifts]
    return _build_range(min(minutes), max(minutes))


def read_daily_hours(clause: TripClause) -> tuple[dt.time | None, dt.time | None]:
    """Return when a day starts and ends."""
    utterance, times = clause.utterance, list(clause.times)
    is_journey = any(time.role in JOURNEY_ROLES for time in times) and not utterance.contains(
        "day_start_word"
    )
    if is_journey or any(subject.meal or subject.stops for subject in clause.subjects):
        return None, None
    match = utterance.restore().find_match("only_day_part")
    if match and not utterance.contains("some_time"):
        return HOURS_BY_DAY_PART[match["part"]]
    start = end = None
    # "Meetings from 9 until 1" and "9 is too early" name no start.
    is_range = (
        len(times) > 1
        or utterance.find_match("hour_range")
        or utterance.contains("stated_hour_range")
    )
    is_other_time = utterance.contains("free_time" if is_range else "time_complaint")
    if times and utterance.contains("day_start_word") and not is_other_time:
        start = times.pop(0).resolve(first_hour=FIRST_START_HOUR)
    elif utterance.contains_any("late_start", "early_start"):
        start = LATE_START_TIME if utterance.contains("late_start") else EARLY_START_TIME
    if times and utterance.contains("day_end_word"):
        end = times[-1].resolve(first_hour=FIRST_END_HOUR)
    elif utterance.contains("early_finish"):
        end = EARLY_END_TIME
    return start, end


def read_free_range(clause: TripClause) -> TimeRange:
    """Return the hours, or the part of the day, that `clause` names. Otherwise, the whole day."""
    if len(clause.times) > 1:
        start, end = (time.resolve(first_hour=FIRST_VISIT_HOUR) for time in clause.times[:2])
        return TimeRange(start=start, end=end)
    if clause.times:
        minute = convert_to_minute(clause.times[0].resolve(first_hour=FIRST_VISIT_HOUR))
        match = clause.utterance.restore().find_match("stated_hour_range")
        if match and (minute - 60 * int(match["start"])) % HALF_DAY_MINUTES == 0:
            duration_minutes = (60 * int(match["end"]) - minute) % HALF_DAY_MINUTES
            return _build_range(minute, minute + (duration_minutes or HALF_DAY_MINUTES))
        if match := clause.utterance.find_match("hour_range"):
            return _build_range(
                minute - (minute - 60 * int(match["start"])) % HALF_DAY_MINUTES, minute
            )
        if clause.utterance.contains("commitment"):
            return _build_range(minute, minute + (clause.visit_minutes or APPOINTMENT_MINUTES))
        if clause.utterance.contains("own_plan"):
            return _build_range(minute, minute + (clause.visit_minutes or EVENT_MINUTES))
        return _build_range(minute, MINUTES_PER_DAY)
    if match := clause.utterance.find_match("bare_hour_range"):
        hours = (int(match[group]) for group in ("start", "end"))
        return _build_range(
            *(60 * hour + HALF_DAY_MINUTES * (hour < FIRST_VISIT_HOUR) for hour in hours)
        )
    if clause.anchor and clause.anchor.meal == Meal.LUNCH:
        minute = convert_to_minute(FREE_RANGES["nap"].start)
        return _build_range(minute, minute + (clause.visit_minutes or NAP_MINUTES))
    names = filter(clause.utterance.contains, FREE_RANGES)
    return next((FREE_RANGES[name] for name in names), TimeRange())


def _build_range(start_minute: int, end_minute: int) -> TimeRange:
    start, end = (
        convert_to_time(min(max(minute, 0), MINUTES_PER_DAY - 1))
        for minute in (start_minute, end_minute)
    )
    return TimeRange(start=start, end=end)

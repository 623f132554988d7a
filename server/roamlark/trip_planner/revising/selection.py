"""Finds the days and stops that a revision refers to."""

from collections.abc import Sequence
from datetime import date

from rapidfuzz import fuzz

from roamlark.places.names import build_name_key
from roamlark.trip_planner.itinerary import Day, Itinerary, Stop
from roamlark.trip_planner.outcome import RefusalError
from roamlark.trip_planner.revisions import DayReference, StopSelector
from roamlark.trip_planner.wording import describe_count, describe_date, describe_label

LAST = -1
MIN_NAME_SIMILARITY = 85
MAX_SUGGESTION_COUNT = 5


def select_day(itinerary: Itinerary, reference: DayReference) -> Day:
    days = itinerary.days
    if isinstance(reference, date):
        number = (reference - days[0].date).days + 1
    else:
        number = len(days) if reference == LAST else reference
    if not 1 <= number <= len(days):
        raise RefusalError(
            f"That day isn’t part of this trip, which has {describe_count(len(days), 'day')} "
            f"from {describe_date(days[0].date)}."
        )
    if days[number - 1].is_over:
        raise RefusalError(f"Day {number} is already over.")
    return days[number - 1]


def select_days(itinerary: Itinerary, reference: DayReference | None) -> list[Day]:
    """Return the referenced day, or without a reference every day that is not over."""
    if reference is not None:
        return [select_day(itinerary, reference)]
    if days := [day for day in itinerary.days if not day.is_over]:
        return days
    raise RefusalError("This trip is already over.")


def select_one_day(itinerary: Itinerary, reference: DayReference | None, template: str) -> Day:
    """Return the only matching day, or ask. `template` turns a day number into a suggestion."""
    days = select_days(itinerary, reference)
    if len(days) > 1:
        numbers = [itinerary.get_day_number(day) for day in days[:MAX_SUGGESTION_COUNT]]
        raise RefusalError("Which day?", [template.format(number) for number in numbers])
    return days[0]


def select_stops(itinerary: Itinerary, selector: StopSelector) -> list[tuple[Day, Stop]]:
    """Return the matching stops, of which there is at least one."""
    matches = [
        (day, stop)
        for day in select_days(itinerary, selector.day)
        for stop in day.upcoming_stops
        if _matches_selector(day, stop, selector)
    ]
    if selector.name:
        matches = _filter_by_name(matches, selector.name)
    if not matches:
        raise RefusalError(_explain_absence(itinerary, selector))
    return matches


def select_stop(
    itinerary: Itinerary, selector: StopSelector, prefix: str, suffix: str = ""
) -> tuple[Day, Stop]:
    """Return the only matching stop, or ask. A suggestion is `prefix`, a name and `suffix`."""
    matches = select_stops(itinerary, selector)
    if len(matches) == 1:
        return matches[0]
    names = [stop.place.name for _, stop in matches]
    choices = [
        f"{name} on day {itinerary.get_day_number(day)}" if names.count(name) > 1 else name
        for (day, _), name in zip(matches, names, strict=True)
    ]
    suggestions = [f"{prefix} {choice} {suffix}".strip() for choice in choices]
    raise RefusalError("Which one?", suggestions[:MAX_SUGGESTION_COUNT])


def _explain_absence(itinerary: Itinerary, selector: StopSelector) -> str:
    days = select_days(itinerary, selector.day)
    scope = (
        "in this trip" if selector.day is None else f"on day {itinerary.get_day_number(days[0])}"
    )
    if any(day.past_stops for day in itinerary.days):
        scope = f"still to come {scope}"
    if selector.name:
        return f"I don’t see “{selector.name}” {scope}."
    subject = selector.meal or (describe_label(selector.label) if selector.label else "such stop")
    return f"I see no {subject} {scope}."


def _matches_selector(day: Day, stop: Stop, selector: StopSelector) -> bool:
    position = len(day.stops) if selector.position == LAST else selector.position
    return (
        (selector.label is None or selector.label in stop.place.labels)
        and (selector.meal is None or selector.meal.value == stop.role.value)
        and (position is None or position == day.stops.index(stop) + 1)
    )


def _filter_by_name(matches: Sequence[tuple[Day, Stop]], name: str) -> list[tuple[Day, Stop]]:
    """Keep the stops whose names are the most similar to `name`."""
    name_key = build_name_key(name)
    if exact_matches := [match for match in matches if match[1].place.name_key == name_key]:
        return exact_matches
    scores = [
        fuzz.partial_ratio(f" {name_key}", f" {stop.place.name_key}".ljust(len(name_key) + 1))
        for _, stop in matches
    ]
    threshold = max([MIN_NAME_SIMILARITY, *scores])
    return [match for match, score in zip(matches, scores, strict=True) if score >= threshold]

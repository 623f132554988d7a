"""Revisions of a trip's dates and length."""

from dataclasses import replace
from datetime import date

from roamlark.trip_planner.itinerary import Day, Itinerary, Role
from roamlark.trip_planner.new_trip import require_day_count
from roamlark.trip_planner.outcome import Outcome, RefusalError
from roamlark.trip_planner.revising.context import RevisionContext
from roamlark.trip_planner.revising.selection import select_day
from roamlark.trip_planner.revisions import AddDays, MoveDates, RemoveDay, SwapDays
from roamlark.trip_planner.scheduling.day_bounds import apply_day_bounds, require_start_date
from roamlark.trip_planner.scheduling.filling import fill_day
from roamlark.trip_planner.scheduling.opening_times import list_known_spans
from roamlark.trip_planner.scheduling.quotas import build_quota, count_usage
from roamlark.trip_planner.scheduling.windows import find_current_window
from roamlark.trip_planner.wording import (
    describe_date,
    describe_day_numbers,
    describe_stays,
    summarize_names,
)


def add_days(itinerary: Itinerary, revision: AddDays, context: RevisionContext) -> Outcome:
    """Lengthen the trip's last stay in the city, or append a stay if it has none there."""
    require_day_count(len(itinerary.days) + revision.day_count)
    city = context.added_city or itinerary.days[-1].city
    city_days = [day for day in itinerary.days if day.city.id == city.id]
    last_day = (city_days or itinerary.days)[-1]
    hotel = last_day.hotel if city_days else None
    first_id = max(day.id for day in itinerary.days) + 1
    new_days = [
        Day(id=day_id, date=last_day.date, city=city, hotel=hotel)
        for day_id in range(first_id, first_id + revision.day_count)
    ]
    added = "a day" if revision.day_count == 1 else f"{revision.day_count} days"
    summary = f"I added {added} in {city.name}."
    index = itinerary.get_day_number(last_day)
    days = [*itinerary.days[:index], *new_days, *itinerary.days[index:]]
    return _reschedule(itinerary, days, itinerary.days[0].date, context, summary)


def remove_day(itinerary: Itinerary, revision: RemoveDay, context: RevisionContext) -> Outcome:
    removed_day = select_day(itinerary, revision.day)
    last_number = itinerary.get_day_number(removed_day)
    numbers = list(range(max(last_number - revision.day_count, 0) + 1, last_number + 1))
    removed_days = [select_day(itinerary, number) for number in numbers]
    days = [day for day in itinerary.days if day not in removed_days]
    if not days:
        raise RefusalError("That would leave the trip with no days.", ["Redo day 1"])

    # Notes, rides and the hotel move to the nearest day, in the same city if there is one.
    target_day = min(
        days, key=lambda day: (day.city.id != removed_day.city.id, abs(day.date - removed_day.date))
    )
    moved_items = (
        replace(item, busy_span=None) for day in removed_days for item in day.fixed_items
    )
    days[days.index(target_day)] = replace(
        target_day, fixed_items=(*target_day.fixed_items, *moved_items)
    )
    summary = f"I removed {describe_day_numbers(numbers)}, which leaves {describe_stays(days)}."
    return _reschedule(itinerary, days, days[0].date, context, summary)


def swap_days(itinerary: Itinerary, revision: SwapDays, context: RevisionContext) -> Outcome:
    first_day = select_day(itinerary, revision.first_day)
    second_day = select_day(itinerary, revision.second_day)
    _require_swappable(itinerary, first_day, second_day)
    swapped_days_by_id = {
        first_day.id: _copy_contents(first_day, source=second_day),
        second_day.id: _copy_contents(second_day, source=first_day),
    }
    days = [swapped_days_by_id.get(day.id, day) for day in itinerary.days]
    numbers = sorted(map(itinerary.get_day_number, [first_day, second_day]))
    summary = f"I swapped {describe_day_numbers(numbers)}."
    return _reschedule(itinerary, days, days[0].date, context, summary)


def move_dates(itinerary: Itinerary, revision: MoveDates, context: RevisionContext) -> Outcome:
    start_date = revision.start_date
    if start_date == itinerary.days[0].date:
        raise RefusalError(f"The trip already starts on {describe_date(start_date)}.")
    require_start_date(start_date, itinerary.days[0].city, context.now)
    summary = f"Here’s the trip from {describe_date(start_date)}."
    return _reschedule(itinerary, list(itinerary.days), start_date, context, summary)


def _require_swappable(itinerary: Itinerary, first_day: Day, second_day: Day) -> None:
    if first_day.id == second_day.id:
        raise RefusalError("Those are the same day. Which two should I swap?")
    if first_day.city.id != second_day.city.id:
        raise RefusalError(
            f"One of those days is in {first_day.city.name} and the other in "
            f"{second_day.city.name}. I can swap two days in the same city."
        )
    for day in (first_day, second_day):
        if day.past_stops:
            raise RefusalError(f"Day {itinerary.get_day_number(day)} has already started.")


def _copy_contents(day: Day, *, source: Day) -> Day:
    """Give `day` the stops of `source`. Its notes, rides and hotel belong to its date, and stay."""
    return replace(
        day,
        id=source.id,
        title=source.title,
        stops=source.stops,
        lacks_sights=source.lacks_sights,
        lacks_meal=source.lacks_meal,
    )


def _reschedule(
    itinerary: Itinerary, days: list[Day], start_date: date, context: RevisionContext, summary: str
) -> Outcome:
    """Date `days` from `start_date`, fill the new ones and repair those that no longer work."""
    old_days_by_id = {day.id: day for day in itinerary.days}
    revised = apply_day_bounds(replace(itinerary, days=tuple(days)), start_date, context.now)
    repaired_numbers = []
    closed_names: list[str] = []
    for number, day in enumerate(revised.days, start=1):
        old_day = old_days_by_id.get(day.id)
        if old_day is None or has_more_time(day, old_day):
            new_day = fill_day(revised, day, context.candidates)
        elif _has_new_date_or_less_time(day, old_day):
            new_day = _repair_day(revised, day, context)
        else:
            continue
        revised = revised.replace_day(new_day)
        if old_day and new_day.stops != day.stops:
            repaired_numbers.append(number)
            closed_names += [
                place.name for place in day.sights if list_known_spans(place, day.date) == []
            ]

    notes = []
    if repaired_numbers:
        notes.append(
            f"I adjusted {describe_day_numbers(repaired_numbers)} to fit the opening hours "
            "and the time you have."
        )
    if closed_names:
        notes.append(f"{summarize_names(closed_names)} would be closed on the new date.")
    return Outcome(revised, summary, notes)


def has_more_time(day: Day, old_day: Day) -> bool:
    return (
        day.earliest_minute < old_day.earliest_minute or day.latest_minute > old_day.latest_minute
    )


def _has_new_date_or_less_time(day: Day, old_day: Day) -> bool:
    return day.date != old_day.date or has_more_time(old_day, day)


def _repair_day(itinerary: Itinerary, day: Day, context: RevisionContext) -> Day:
    """Move or replace the stops that no longer fit, without making the day fuller."""
    if all(find_current_window(stop, day) for stop in day.upcoming_stops if stop.span):
        return day
    usage = count_usage(day.stops)
    quota = build_quota(usage[Role.SIGHT], itinerary.preferences)
    quota.update({role: usage[role] for role in Role})
    return fill_day(itinerary, day, context.candidates, quota=quota)

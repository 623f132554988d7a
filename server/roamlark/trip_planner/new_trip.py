"""Plans a new trip, one day after another."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import datetime

from roamlark.trip_planner.itinerary import (
    CandidatesByCity,
    Day,
    Itinerary,
    Stop,
    TripCity,
    TripPlace,
)
from roamlark.trip_planner.notes import iterate_trip_notes
from roamlark.trip_planner.outcome import Outcome, RefusalError
from roamlark.trip_planner.requests import MAX_TRIP_DAY_COUNT, TripRequest
from roamlark.trip_planner.scheduling.day_bounds import (
    apply_day_bounds,
    require_daily_hours,
    require_start_date,
)
from roamlark.trip_planner.scheduling.eligibility import is_unsuitable_for_children
from roamlark.trip_planner.scheduling.filling import fill_trip
from roamlark.trip_planner.scheduling.insertion import insert_on_best_day
from roamlark.trip_planner.scheduling.opening_times import list_known_spans
from roamlark.trip_planner.titles import build_trip_title, retitle_day
from roamlark.trip_planner.wording import describe_count, describe_date, join_words

DEFAULT_STAY_DAY_COUNT = 3


@dataclass(frozen=True)
class Stay:
    city: TripCity
    day_count: int
    hotel: TripPlace | None = None
    must_sees: tuple[TripPlace, ...] = ()
    avoided_places: tuple[TripPlace, ...] = ()


def allocate_days(request: TripRequest) -> list[int]:
    """Return the day count of each stay. Earlier stays get the days that do not divide evenly."""
    day_counts = [stay.day_count or 0 for stay in request.stays]
    open_indexes = [index for index, day_count in enumerate(day_counts) if day_count == 0]
    spare_count = DEFAULT_STAY_DAY_COUNT * len(open_indexes)
    if request.day_count:
        spare_count = request.day_count - sum(day_counts)
    if open_indexes and spare_count < len(open_indexes):
        raise RefusalError("That’s too few days for those cities. Add a day, or drop a city.")
    for rank, index in enumerate(open_indexes):
        share, remainder = divmod(spare_count, len(open_indexes))
        day_counts[index] = share + (rank < remainder)
    require_day_count(sum(day_counts))
    return day_counts


def require_day_count(day_count: int) -> None:
    if day_count > MAX_TRIP_DAY_COUNT:
        raise RefusalError(
            f"A trip can be {MAX_TRIP_DAY_COUNT} days at most, and that makes {day_count}. "
            "You could split it in two."
        )


def build_trip(
    request: TripRequest, stays: Sequence[Stay], candidates: CandidatesByCity, now: datetime
) -> Outcome:
    itinerary = _build_empty_itinerary(request, stays, now)
    must_sees = [(stay.city.id, place) for stay in stays for place in stay.must_sees]
    must_sees_by_city = {
        stay.city.id: [
            place
            for place in stay.must_sees
            if not is_unsuitable_for_children(place, request.preferences)
        ]
        for stay in stays
    }
    itinerary = fill_trip(itinerary, candidates, must_sees_by_city)

    notes = []
    for city_id, place in must_sees:
        days = [day for day in itinerary.days if day.city.id == city_id]
        if is_unsuitable_for_children(place, request.preferences):
            notes.append(f"I left out {place.name}, since children are coming.")
        elif not itinerary.has_place(place):
            stop = Stop(place, place.roles[0], is_must_see=True)
            if changed_day := insert_on_best_day(stop, days, request.preferences):
                itinerary = itinerary.replace_day(changed_day)
            else:
                notes.append(explain_misfit(place, days))

    if not itinerary.stops:
        raise RefusalError("Nothing that I know of fits those dates and times. Try another day.")
    for day in itinerary.days:
        itinerary = retitle_day(itinerary, day)
    itinerary = replace(itinerary, title=build_trip_title(itinerary))
    return Outcome(itinerary, _summarize_trip(itinerary), [*notes, *iterate_trip_notes(itinerary)])


def explain_misfit(place: TripPlace, days: Sequence[Day]) -> str:
    if all(list_known_spans(place, day.date) == [] for day in days):
        when = f"on {describe_date(days[0].date)}" if len(days) == 1 else "on those days"
        return f"{place.name} is closed {when}."
    return f"I couldn’t fit {place.name} into the time you have."


def _build_empty_itinerary(request: TripRequest, stays: Sequence[Stay], now: datetime) -> Itinerary:
    require_start_date(request.start_date, stays[0].city, now)
    require_daily_hours(request.preferences)
    day_stays = [stay for stay in stays for _ in range(stay.day_count)]
    itinerary = Itinerary(
        title="",
        days=tuple(
            Day(id=day_id, date=request.start_date, city=stay.city, hotel=stay.hotel)
            for day_id, stay in enumerate(day_stays, start=1)
        ),
        preferences=request.preferences,
        arrival_time=request.arrival_time,
        departure_time=request.departure_time,
        rejected_name_keys=tuple(place.name_key for stay in stays for place in stay.avoided_places),
    )
    return apply_day_bounds(itinerary, request.start_date, now)


def _summarize_trip(itinerary: Itinerary) -> str:
    cities = join_words(city.name for city in itinerary.cities)
    return (
        f"Here’s a first draft: {describe_count(len(itinerary.days), 'day')} in {cities} "
        f"{'on' if len(itinerary.days) == 1 else 'from'} {describe_date(itinerary.days[0].date)}."
    )

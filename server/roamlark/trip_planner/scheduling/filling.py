"""Fills days with new places."""

from collections.abc import Sequence
from itertools import islice

from roamlark.trip_planner.itinerary import CandidatesByCity, Day, Itinerary, Point, Role, TripPlace
from roamlark.trip_planner.requests import TripPreferences
from roamlark.trip_planner.scheduling.allocation import allocate_quota, list_later_days
from roamlark.trip_planner.scheduling.breaks import add_breaks
from roamlark.trip_planner.scheduling.eligibility import is_famous_sight, list_offered_places
from roamlark.trip_planner.scheduling.highlights import HighlightsByDayId, assign_highlights
from roamlark.trip_planner.scheduling.quotas import (
    ORDINARY_SIGHT_EFFORT,
    Quota,
    count_usage,
    get_daily_effort,
)
from roamlark.trip_planner.scheduling.ranking import is_destination
from roamlark.trip_planner.scheduling.rearranging import FIRM_TIME_SCORE, list_kept_options
from roamlark.trip_planner.scheduling.routing import Option, get_search_length, route_day
from roamlark.trip_planner.scheduling.shortfalls import mark_shortfalls
from roamlark.trip_planner.scheduling.shortlist import Shortlister
from roamlark.trip_planner.scheduling.windows import is_visitable

FURTHER_SIGHT_COUNT = 4
MAX_FURTHER_SIGHT_METERS = 8000


def fill_trip(
    itinerary: Itinerary, candidates: CandidatesByCity, must_sees: CandidatesByCity
) -> Itinerary:
    """Fill the empty days of `itinerary` in date order."""
    highlights: HighlightsByDayId = {}
    places: list[TripPlace] = []
    for day in itinerary.days:
        must_see_ids = {place.id for place in must_sees[day.city.id]}
        if day.id not in highlights:
            places = _list_places(itinerary, day, candidates, must_sees[day.city.id])
            highlights = assign_highlights(itinerary, day, places, must_see_ids)
        later_days = list_later_days(itinerary, day)
        later_highlights = [
            place for later_day in later_days for place in highlights.get(later_day.id, [])
        ]
        quota = allocate_quota(itinerary, day, places, get_daily_effort(itinerary.preferences, day))
        new_day = _route_places(
            Shortlister(itinerary, day, quota, must_see_ids),
            _exclude_places(places, later_highlights),
            highlights[day.id],
        )
        new_day = add_breaks(itinerary, new_day, candidates, quota)
        itinerary = itinerary.replace_day(new_day)
        places = _exclude_places(places, [stop.place for stop in new_day.stops])

        missed_places = _exclude_places(highlights[day.id], new_day.sights)
        has_later_division = any(other.id not in highlights for other in later_days)
        if any(map(is_famous_sight, missed_places)) and not has_later_division:
            # The next day divides the sights again, with the missed ones among them.
            highlights = {}
    return itinerary


def fill_day(
    itinerary: Itinerary,
    day: Day,
    candidates: CandidatesByCity,
    *,
    quota: Quota | None = None,
    time_score: int = FIRM_TIME_SCORE,
) -> Day:
    """Add the best unused places to the stops of `day`, up to `quota` or the trip's pace."""
    preferences = itinerary.preferences
    places = list_offered_places(itinerary, day, candidates)
    quota = quota or allocate_quota(itinerary, day, places, get_daily_effort(preferences, day))
    usage, past_usage = count_usage(day.upcoming_stops), count_usage(day.past_stops)
    quota = {key: max(limit - past_usage[key], usage[key]) for key, limit in quota.items()}
    new_day = _route_places(
        Shortlister(itinerary, day, quota),
        places,
        [] if day.sights else assign_highlights(itinerary, day, places)[day.id],
        list_kept_options(day, preferences, time_score),
    )
    return add_breaks(itinerary, new_day, candidates, quota)


def _route_places(
    shortlister: Shortlister,
    places: Sequence[TripPlace],
    highlights: Sequence[TripPlace],
    kept_options: Sequence[Option] = (),
) -> Day:
    """Route the day through `highlights`, and again with further sights if it comes out short."""
    day, quota, preferences = shortlister.day, shortlister.quota, shortlister.itinerary.preferences

    def route_sights(sights: Sequence[TripPlace]) -> Day:
        options = [*kept_options, *shortlister.list_options(places, sights)]
        search_length = get_search_length(shortlister.itinerary)
        new_day = route_day(day, options, quota, preferences, search_length=search_length)
        return mark_shortfalls(new_day, preferences)

    new_day = route_sights(highlights)
    spare_effort = quota[Role.SIGHT] - count_usage(new_day.upcoming_stops)[Role.SIGHT]
    is_underfilled = new_day.lacks_sights and spare_effort >= ORDINARY_SIGHT_EFFORT
    if is_underfilled and (further_sights := _list_further_sights(new_day, places, preferences)):
        return route_sights([*highlights, *further_sights])
    return new_day


def _list_places(
    itinerary: Itinerary, day: Day, candidates: CandidatesByCity, must_sees: Sequence[TripPlace]
) -> list[TripPlace]:
    pending_places = [place for place in must_sees if not itinerary.has_place(place)]
    offered_places = list_offered_places(itinerary, day, candidates)
    return pending_places + _exclude_places(offered_places, pending_places)


def _exclude_places(places: Sequence[TripPlace], excluded: Sequence[TripPlace]) -> list[TripPlace]:
    name_keys = {place.name_key for place in excluded}
    return [place for place in places if place.name_key not in name_keys]


def _list_further_sights(
    day: Day, places: Sequence[TripPlace], preferences: TripPreferences
) -> list[TripPlace]:
    """List the nearest open sights that `day` lacks."""
    route: Sequence[Point] = day.sights or [day.city]
    sights = [
        place
        for place in _exclude_places(places, day.sights)
        if place.is_sight
        and is_destination(place, preferences)
        and place.measure_distance(route) <= MAX_FURTHER_SIGHT_METERS
    ]
    sights.sort(key=lambda place: place.measure_distance(route))
    open_sights = (place for place in sights if is_visitable(place, day, preferences))
    return list(islice(open_sights, FURTHER_SIGHT_COUNT))

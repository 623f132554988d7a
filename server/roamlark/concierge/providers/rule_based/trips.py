"""Builds the arguments of `plan_trip` for a new trip."""

import datetime as dt

from roamlark.concierge.providers.rule_based.schedules import build_day_input
from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.trip_preferences import (
    find_trip_time,
    update_preferences,
)
from roamlark.concierge.providers.rule_based.trip_references import list_clauses
from roamlark.concierge.providers.rule_based.trip_times import read_daily_hours, read_free_range
from roamlark.concierge.providers.rule_based.visits import read_city_answer
from roamlark.concierge.providers.rule_based.wording import Reply, get_fixed_reply
from roamlark.concierge.tools.schedule import DayInput
from roamlark.concierge.tools.trips import (
    MAX_MUST_SEE_COUNT,
    MAX_STAY_COUNT,
    Stay,
    TripQuery,
)
from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.concierge.understanding.times import TimeRole
from roamlark.trip_planner.requests import MAX_TRIP_DAY_COUNT, TripPreferences


def build_trip_query(request: ParsedRequest, state: DialogueState) -> TripQuery | Reply:
    is_answer = state.problem is not None and state.last_query is state.trip
    # "5 days in Rome instead" keeps the dates and conditions of the Rome draft.
    is_draft = state.outline is not None and not state.outline.is_saved
    is_same_trip = is_draft and _names_only_trip_cities(request, state)
    base = state.trip if is_answer or is_same_trip else None
    return apply_request(base or TripQuery(), request, state)


def refine_trip_query(request: ParsedRequest, state: DialogueState) -> TripQuery | Reply | None:
    """Plan the last trip again with the detail that it lacked."""
    if state.trip is None:
        return None
    if state.is_awaiting_city and (city := read_city_answer(request)):
        if len(request.trip.destinations) > 1:
            return apply_request(state.trip, request, state)
        return state.trip.model_copy(update={"stays": [Stay(destination=city)]})
    has_change = (
        request.timing.date or request.place.location.area or read_day_count(request, state)
    )
    is_pending = state.problem or (state.is_revision_refused and state.last_query is state.trip)
    if is_pending and has_change and not request.place.unparsed_words:
        return apply_request(state.trip, request, state)
    return None


def _names_only_trip_cities(request: ParsedRequest, state: DialogueState) -> bool:
    names = request.trip.list_city_names()
    trip_names = state.outline.city_names_by_date.values() if state.outline else []
    is_restart = request.utterance.contains("restart")
    return bool(names) and all(name in trip_names for name in names) and not is_restart


def apply_request(
    base: TripQuery, request: ParsedRequest, state: DialogueState
) -> TripQuery | Reply:
    trip = request.trip
    day_count = read_day_count(request, state)
    if day_count and day_count > MAX_TRIP_DAY_COUNT:
        return get_fixed_reply("trip_too_long", subject=str(MAX_TRIP_DAY_COUNT))
    unsplit_stays = [Stay(destination=stay.destination) for stay in base.stays]
    departure_time = find_trip_time(request, TimeRole.DEPARTURE, TimeRole.FLIGHT, TimeRole.TRAIN)
    return TripQuery(
        stays=list_stays(request) or (unsplit_stays if day_count else base.stays),
        start_date=build_day_input(request.timing.date, state) or _get_start(base, request, state),
        day_count=day_count or base.day_count,
        preferences=_apply_daily_hours(
            update_preferences(base.preferences, request), request, state
        ),
        must_see_names=[*base.must_see_names, *trip.must_see_names][:MAX_MUST_SEE_COUNT],
        arrival_time=find_trip_time(request, TimeRole.ARRIVAL) or base.arrival_time,
        departure_time=departure_time or base.departure_time,
        hotel_name=trip.hotel_name or base.hotel_name,
    )


def _apply_daily_hours(
    preferences: TripPreferences, request: ParsedRequest, state: DialogueState
) -> TripPreferences:
    for clause in list_clauses(request, state):
        start, end = read_daily_hours(clause)
        is_free = clause.utterance.contains("daily_free_time")
        changes = {
            "earliest_start_time": start,
            "latest_end_time": end,
            "free_time": read_free_range(clause) if is_free else None,
        }
        preferences = preferences.model_copy(
            update={name: value for name, value in changes.items() if value}
        )
    return preferences


def read_day_count(request: ParsedRequest, state: DialogueState) -> int | None:
    """A number alone is a length only in "make it 5", or as the answer to a question."""
    if (
        (dates := request.timing.date)
        and dates.start
        and dates.end
        and request.utterance.contains("single_day_request")
    ):
        return (dates.end - dates.start).days + 1
    is_length = state.problem or request.utterance.contains("continuation")
    return request.day_count or (request.bare_number if is_length else None)


def _get_start(base: TripQuery, request: ParsedRequest, state: DialogueState) -> DayInput:
    """A weekend with no date is the next one that ends on a Sunday."""
    if not request.utterance.contains("weekend"):
        return base.start_date
    today = state.local_time.date()
    return today + dt.timedelta(days=(-(request.day_count or 2) - today.weekday() - 1) % 7 + 1)


def list_stays(request: ParsedRequest) -> list[Stay]:
    return [
        Stay(
            destination=item.name,
            day_count=item.day_count and min(item.day_count, MAX_TRIP_DAY_COUNT),
        )
        for item in request.trip.destinations[:MAX_STAY_COUNT]
    ]
